import { create, type StoreApi, type UseBoundStore } from 'zustand';

import type { Problem } from '../solver';
import type { KeyValueStore } from '../storage/keyValueStore';
import { adding, amending, type Change, clearing, moving, removing } from '../storage/savedChanges';
import { isTooLarge } from '../storage/savedFile';
import { problemOf, type SavedEntry, type SavedProblem } from '../storage/savedRecords';
import { type Phrase, specialise } from '../text/phrase';
import { savingText as text } from '../text/strings/screens';
import { shellText } from '../text/strings/shell';
import { createSavedWriter } from './savedWriter';
import { dismissToast, showFailure, showToast, showWriteFailure, UNDO_MS, useToasts } from './toasts';

/** Each action resolves to whether storage now holds its change. */
export interface SavedState {
  /** Without the rows whose delete can still be undone. */
  entries: SavedEntry[];
  isLoaded: boolean;
  hasUnwritten: boolean;
  load: () => Promise<void>;
  /** The caller brings the id, so that a double tap makes one record. */
  add: (id: string, title: string, problem: Problem) => Promise<boolean>;
  duplicate: (id: string, original: SavedProblem) => Promise<boolean>;
  update: (key: string, title: string, problem: Problem) => Promise<boolean>;
  rename: (key: string, title: string) => Promise<boolean>;
  move: (key: string, side: 'before' | 'after', neighbourKey: string) => Promise<boolean>;
  remove: (key: string) => void;
  undoRemovals: () => void;
  removeAll: () => Promise<boolean>;
  retry: () => Promise<boolean>;
}

function now(): string {
  return new Date().toISOString();
}

function creating(id: string, title: string, fields: Problem): Change {
  const createdAt = now();
  return adding({ ...fields, id, title: title.trim(), createdAt, updatedAt: createdAt });
}

export function createSavedStore(store: KeyValueStore): UseBoundStore<StoreApi<SavedState>> {
  const writer = createSavedWriter(store);
  // A deleted row stays in storage, and in its place, until its own timer runs out.
  const removals = new Map<string, ReturnType<typeof setTimeout>>();

  return create<SavedState>((set) => {
    const publish = (): void => set({ entries: writer.entries().filter(({ key }) => !removals.has(key)) });

    async function flush(success?: Phrase): Promise<boolean> {
      const outcome = await writer.flush();
      publish();
      set({ hasUnwritten: outcome === 'failed' });
      if (outcome === 'failed') showWriteFailure(() => void flush(success ?? text.saved));
      else if (outcome === 'newer') showFailure(shellText.newerData);
      else if (success) showToast({ message: success });
      return outcome === 'written';
    }

    function refusesToWrite(): boolean {
      if (writer.isReadOnly()) showFailure(shellText.newerData);
      return writer.isReadOnly();
    }

    async function apply(change: Change, success?: Phrase): Promise<boolean> {
      if (refusesToWrite()) return false;
      writer.record(change);
      publish();
      return flush(success);
    }

    async function applyIfRoom(change: Change, success: Phrase): Promise<boolean> {
      if (!isTooLarge(change(writer.entries()))) return apply(change, success);
      showFailure(text.full);
      return false;
    }

    function offerUndo(): void {
      const count = removals.size;
      const message = count === 1 ? text.deletedOne : specialise(text.deletedMany, { count });
      useToasts.setState({
        undo: count > 0 ? { message, action: { label: shellText.undo, run: undoRemovals } } : undefined,
      });
    }

    function endRemovals(keys: string[]): void {
      for (const key of keys) {
        clearTimeout(removals.get(key));
        removals.delete(key);
      }
      offerUndo();
    }

    function undoRemovals(): void {
      endRemovals([...removals.keys()]);
      publish();
    }

    return {
      entries: [],
      isLoaded: false,
      hasUnwritten: false,
      async load() {
        if ((await writer.load()) === 'unreadable') showFailure(text.unreadable);
        publish();
        set({ isLoaded: true });
      },
      add: (id, title, problem) => applyIfRoom(creating(id, title, problemOf(problem)), text.saved),
      duplicate: (id, original) => applyIfRoom(creating(id, original.title, original), text.duplicated),
      update(key, title, problem) {
        endRemovals([key]);
        // A problem that has been deleted meanwhile, in another browser tab, comes back as a new one.
        const restore = creating(key, title, problemOf(problem));
        const amend = amending(key, { ...problemOf(problem), title: title.trim(), updatedAt: now() });
        return applyIfRoom((entries) => amend(restore(entries)), text.updated);
      },
      rename: (key, title) => apply(amending(key, { title: title.trim(), updatedAt: now() }), text.renamed),
      move: (key, side, neighbourKey) => apply(moving(key, side, neighbourKey), text.moved),
      remove(key) {
        if (removals.has(key) || refusesToWrite()) return;
        const expire = (): void => {
          endRemovals([key]);
          void apply(removing(key));
        };
        removals.set(key, setTimeout(expire, UNDO_MS));
        dismissToast();
        offerUndo();
        publish();
      },
      undoRemovals,
      removeAll() {
        endRemovals([...removals.keys()]);
        return apply(clearing, text.deletedAll);
      },
      retry: () => flush(text.saved),
    };
  });
}
