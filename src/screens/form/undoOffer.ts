import type { Hand, Work } from '../../state/problemInHand';
import { dismissToast, showToast, type Toast, useToasts } from '../../state/toasts';
import type { Phrase } from '../../text/phrase';
import { shellText } from '../../text/strings/shell';

let offer: Toast | undefined;

/** If a change to the form dropped something, a toast offers it back. */
export function offerUndo(hand: Hand, dropped: Work | undefined, message: Phrase): void {
  if (!dropped) return;
  offer = { message, action: { label: shellText.undo, run: () => hand.getState().resume(dropped) } };
  showToast(offer);
}

/** The offer makes no sense away from its form. */
export function withdrawOffer(): void {
  if (offer && useToasts.getState().current === offer) dismissToast();
}
