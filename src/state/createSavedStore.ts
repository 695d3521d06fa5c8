import { create, type StoreApi, type UseBoundStore } from 'zustand';

import type { Problem } from '../solver';
import type { KeyValueStore, StorageHost } from '../storage/keyValueStore';
import { wholeRecordsIn } from '../storage/salvage';
import { adding, amending, type Change, clearing, moving, removing, unchanged } from '../storage/savedChanges';
import { isTooLarge } from '../storage/savedFile';
import { merging, updating } from '../storage/savedMerges';
import {
  entriesFrom,
  findRecord,
  problemOf,
  type SavedEntry,
  type SavedProblem,
  titlesOf,
} from '../storage/savedRecords';
import type { Locale } from '../text/locale';
import { type Phrase, specialise } from '../text/phrase';
import { recoveryText, savingText as text, transferText } from '../text/strings/saving';
import { shellText } from '../text/strings/shell';
import { copyTitle } from '../text/titles';
import { createPendingRemovals } from './pendingRemovals';
import { createSavedWriter } from './savedWriter';
import { showFailure, showToast, showWriteFailure, type Toast } from './toasts';

/** An action changes `entries` at once, unless it is refused, and resolves to whether storage now holds its change. */
export interface SavedState {
  /** Without the rows whose delete can still be undone. */
  entries: SavedEntry[];
  access: 'pending' | 'read' | 'failed';
  /** Storage holds corrupt text that has been neither recovered nor discarded. */
  isDamaged: boolean;
  hasUnwritten: boolean;
  /** Reads storage: at launch, and after another browser tab has written. */
  load: () => Promise<void>;
  /** The caller brings the id, so that a double tap makes one record. */
  add: (id: string, title: string, problem: Problem) => Promise<boolean>;
  duplicate: (original: SavedProblem) => Promise<boolean>;
  update: (key: string, title: string, problem: Problem) => Promise<boolean>;
  rename: (key: string, title: string) => Promise<boolean>;
  move: (key: string, side: 'before' | 'after', neighbourKey: string) => Promise<boolean>;
  remove: (key: string) => void;
  undoRemovals: () => void;
  removeAll: () => Promise<boolean>;
  paste: (pasted: SavedEntry[]) => Promise<boolean>;
  recover: () => Promise<boolean>;
  discardDamage: () => Promise<boolean>;
  retry: () => Promise<unknown>;
}

export type SavedStore = UseBoundStore<StoreApi<SavedState>>;

export interface Device {
  store: KeyValueStore;
  host: StorageHost;
  newId: () => string;
  locale: () => Locale;
}

/** What to say once a change is written, which can depend on what it met in storage. */
type Confirmation = Phrase | ((written: SavedEntry[]) => Toast);

function now(): string {
  return new Date().toISOString();
}

function creating(id: string, title: string, fields: Problem): Change {
  const createdAt = now();
  return adding({ ...fields, id, title: title.trim(), createdAt, updatedAt: createdAt });
}

export function createSavedStore({ store, host, newId, locale }: Device): SavedStore {
  const writer = createSavedWriter(store, host);

  return create<SavedState>((set, get) => {
    // A deleted row stays in storage, and in its place, until its own timer runs out.
    const removals = createPendingRemovals(
      (key) => void apply(removing(key)),
      () => undoRemovals(),
    );

    function publish(): void {
      set({
        entries: writer.entries().filter(({ key }) => !removals.has(key)),
        isDamaged: writer.damage().length > 0,
        ...(writer.hasRead() && { access: 'read' }),
      });
    }

    async function flush(success?: Confirmation): Promise<boolean> {
      const outcome = await writer.flush();
      publish();
      set({ hasUnwritten: outcome === 'failed' });
      if (outcome === 'failed') showWriteFailure(() => void flush(success ?? text.saved));
      else if (outcome === 'newer') showFailure(shellText.newerData);
      else if (success) showToast(typeof success === 'function' ? success(writer.entries()) : { message: success });
      return outcome === 'written';
    }

    function refusesToWrite(): boolean {
      if (writer.isReadOnly()) showFailure(shellText.newerData);
      return writer.isReadOnly();
    }

    async function apply(
      change: Change,
      success?: Confirmation,
      dropped?: (text: string) => boolean,
    ): Promise<boolean> {
      if (refusesToWrite()) return false;
      writer.record(change, dropped);
      publish();
      return flush(success);
    }

    const applyIfRoom: typeof apply = async (change, ...rest) => {
      if (isTooLarge(change(writer.entries()))) {
        showFailure(text.full);
        return false;
      }
      host.askToKeep();
      return apply(change, ...rest);
    };

    function undoRemovals(keys?: string[]): void {
      removals.cancel(keys);
      publish();
    }

    return {
      entries: [],
      access: 'pending',
      isDamaged: false,
      hasUnwritten: false,
      async load() {
        const isFirstRead = !writer.hasRead();
        const outcome = await writer.load();
        publish();
        if (!writer.hasRead()) set({ access: 'failed' });
        if (isFirstRead && outcome !== 'read') showFailure(text.unreadable);
        else if (outcome === 'corrupt' && get().entries.length > 0) await apply(unchanged);
      },
      add: (id, title, problem) => applyIfRoom(creating(id, title, problemOf(problem)), text.saved),
      duplicate(original) {
        const title = copyTitle(original.title, titlesOf(writer.entries()), locale());
        return applyIfRoom(creating(newId(), title, original), text.duplicated);
      },
      update(key, title, problem) {
        const seen = findRecord(get().entries, key)!;
        const copyId = newId();
        const change = updating(key, { seen, title: title.trim(), problem, at: now(), copyId, locale: locale() });
        return applyIfRoom(change, (written) => ({
          message: findRecord(written, copyId) ? text.copiedInstead : text.updated,
        }));
      },
      rename: (key, title) =>
        apply(amending(key, { title: title.trim(), updatedAt: now() }), (written) =>
          findRecord(written, key) ? { message: text.renamed } : { message: text.gone, isFailure: true },
        ),
      move: (key, side, neighbourKey) => apply(moving(key, side, neighbourKey), text.moved),
      remove(key) {
        if (removals.has(key) || refusesToWrite()) return;
        removals.start(key);
        publish();
      },
      undoRemovals,
      removeAll() {
        removals.cancel();
        return apply(clearing, text.deletedAll, () => true);
      },
      paste(pasted) {
        undoRemovals(pasted.map(({ key }) => key));
        const { change, added } = merging(pasted, { newId, locale: locale() });
        return applyIfRoom(change, () => ({
          message: specialise(transferText.pasted, { added: added(), skipped: pasted.length - added() }),
        }));
      },
      recover() {
        const damage = writer.damage();
        const found = damage.flatMap((corrupt) => entriesFrom(wholeRecordsIn(corrupt)));
        const { change, added } = merging(found, { newId, locale: locale(), skipsOutdated: true });
        const nothing = found.length > 0 ? recoveryText.noneMissing : recoveryText.noneWhole;
        const success = (): Toast => ({
          message: added() > 0 ? specialise(recoveryText.recovered, { count: added() }) : nothing,
        });
        return applyIfRoom(change, success, (corrupt) => damage.includes(corrupt));
      },
      discardDamage() {
        const damage = writer.damage();
        return apply(unchanged, recoveryText.discarded, (corrupt) => damage.includes(corrupt));
      },
      retry: () => (get().hasUnwritten ? flush(text.saved) : get().load()),
    };
  });
}
