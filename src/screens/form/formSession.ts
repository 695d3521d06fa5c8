import { createContext, type RefCallback, use } from 'react';
import { Keyboard, type ScrollView, type TextInput, type View } from 'react-native';
import { createStore, useStore } from 'zustand';

import type { Hand, ProblemInHand } from '../../state/problemInHand';
import { space } from '../../theme/tokens';

// Room for the field's label above it, and for its message beneath.
const ROOM_ABOVE = space.xl;
const ROOM_BELOW = space.xxl;

/** One open form: its problem, which field is in use, and keeping that field clear of the keyboard. */
export class FormSession {
  /** The number field that the extra keys type into. It stays set after a blur, so that the layout holds still. */
  readonly active = createStore<{ key?: string }>(() => ({}));
  private readonly inputs = new Map<string, TextInput>();
  private scroller: ScrollView | null = null;
  private content: View | null = null;
  private view = { top: 0, height: 0 };

  constructor(readonly hand: Hand) {}

  readonly attachScroller: RefCallback<ScrollView> = (scroller) => void (this.scroller = scroller);
  readonly attachContent: RefCallback<View> = (content) => void (this.content = content);

  attachInput(key: string): RefCallback<TextInput> {
    return (input) => void (input ? this.inputs.set(key, input) : this.inputs.delete(key));
  }

  scrolledTo(top: number): void {
    this.view.top = top;
  }

  resizedTo(height: number): void {
    const hasShrunk = height < this.view.height;
    this.view.height = height;
    if (!hasShrunk) return;
    for (const [key, input] of this.inputs) if (input.isFocused()) this.revealField(key);
  }

  /** By key, because in a browser an input does not count as focused until its `onFocus` has run. */
  revealField(key: string): void {
    const input = this.inputs.get(key);
    if (input) this.reveal(input, ROOM_BELOW);
  }

  reveal(part: TextInput | View, roomBelow: number): void {
    if (!this.content || this.view.height === 0) return;
    part.measureLayout(this.content, (_left, top, _width, height) => {
      const lowest = top + height + roomBelow - this.view.height;
      const y = Math.min(Math.max(this.view.top, lowest), top - ROOM_ABOVE);
      if (y !== this.view.top) this.scroller?.scrollTo({ y: Math.max(0, y), animated: false });
    });
  }

  focus(key: string): void {
    this.inputs.get(key)?.focus();
  }

  focusAfter(key: string): void {
    const { order } = this.hand.getState().reading;
    const next = order[order.indexOf(key) + 1];
    if (next) this.focus(next);
    else this.finishTyping();
  }

  finishTyping(): void {
    Keyboard.dismiss();
    this.active.setState({ key: undefined });
  }
}

export const SessionContext = createContext<FormSession | undefined>(undefined);

export function useSession(): FormSession {
  return use(SessionContext)!;
}

/** Each part of the form follows only its own slice, so a keystroke renders one field. */
export function useHand<Slice>(select: (state: ProblemInHand) => Slice): Slice {
  return useStore(useSession().hand, select);
}
