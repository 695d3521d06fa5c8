import type { Draft } from '../../state/draft';
import type { DraftStore } from '../../state/drafts';
import { dismissToast, showToast, type Toast, useToasts } from '../../state/toasts';
import type { Phrase } from '../../text/phrase';
import { shellText } from '../../text/strings/shell';

let offer: Toast | undefined;

/** Replaces the whole form. If that drops anything typed, a toast offers it back. */
export function replaceDraft(drafts: DraftStore, next: Draft, message: Phrase): void {
  const { draft: previous, change } = drafts.getState();
  change(next);
  if (!Object.values(previous.texts).some((text) => text.trim())) return;
  offer = { message, action: { label: shellText.undo, run: () => change(previous) } };
  showToast(offer);
}

/** The offer makes no sense away from its form. */
export function withdrawOffer(): void {
  if (offer && useToasts.getState().current === offer) dismissToast();
}
