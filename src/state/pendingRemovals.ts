import { specialise } from '../text/phrase';
import { savingText as text } from '../text/strings/saving';
import { shellText } from '../text/strings/shell';
import { dismissToast, UNDO_MS, useToasts } from './toasts';

export interface PendingRemovals {
  has: (key: string) => boolean;
  start: (key: string) => void;
  /** Stops the given ones, or all. */
  cancel: (keys?: string[]) => void;
}

/** Deletes that can still be undone, and the toast that offers it. Each runs out on a timer of its own. */
export function createPendingRemovals(onExpiry: (key: string) => void, onUndo: () => void): PendingRemovals {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();

  function offerUndo(): void {
    const count = timers.size;
    const message = count === 1 ? text.deletedOne : specialise(text.deletedMany, { count });
    useToasts.setState({ undo: count > 0 ? { message, action: { label: shellText.undo, run: onUndo } } : undefined });
  }

  function cancel(keys = [...timers.keys()]): void {
    for (const key of keys) {
      clearTimeout(timers.get(key));
      timers.delete(key);
    }
    offerUndo();
  }

  return {
    has: (key) => timers.has(key),
    start(key) {
      const expire = (): void => {
        cancel([key]);
        onExpiry(key);
      };
      timers.set(key, setTimeout(expire, UNDO_MS));
      dismissToast();
      offerUndo();
    },
    cancel,
  };
}
