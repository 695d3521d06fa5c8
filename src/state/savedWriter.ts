import type { KeyValueStore } from '../storage/keyValueStore';
import { type Change, clearing } from '../storage/savedChanges';
import { EMPTY_FILE, readSavedFile, removeCorruptCopies, writeSavedFile } from '../storage/savedFile';
import type { SavedEntry } from '../storage/savedRecords';
import { serially } from '../storage/serially';
import { readSettingsFile } from '../storage/settingsFile';

export type WriteOutcome = 'written' | 'failed' | 'newer';

export interface SavedWriter {
  /** What storage held when it was last read, with the changes that it does not hold yet. */
  entries: () => SavedEntry[];
  load: () => Promise<'read' | 'unreadable'>;
  isReadOnly: () => boolean;
  record: (change: Change) => void;
  flush: () => Promise<WriteOutcome>;
}

/**
 * Never overwrites what it has not read: each write reads the list again and replays the unwritten changes on it.
 * That one rule covers a failed read at launch, a save during launch, and a second browser tab.
 */
export function createSavedWriter(store: KeyValueStore): SavedWriter {
  const inTurn = serially();
  let file = EMPTY_FILE;
  let unwritten: Change[] = [];
  let isNewer = false;

  const entries = (): SavedEntry[] => unwritten.reduce((list, change) => change(list), file.entries);

  async function read(): Promise<void> {
    file = await readSavedFile(store, file);
    ({ isNewer } = await readSettingsFile(store));
  }

  async function write(): Promise<WriteOutcome> {
    if (unwritten.length === 0) return 'written';
    await read();
    if (isNewer) return 'newer';
    const batch = unwritten;
    // With everything deleted there is no corrupt text worth a copy.
    const isCleared = batch.includes(clearing);
    const changed = entries();
    if (isCleared) await removeCorruptCopies(store);
    file = await writeSavedFile(store, isCleared ? EMPTY_FILE : file, changed);
    unwritten = unwritten.slice(batch.length);
    return 'written';
  }

  return {
    entries,
    load: () =>
      inTurn(read).then(
        () => (file.isCorrupt ? 'unreadable' : 'read'),
        () => 'unreadable',
      ),
    isReadOnly: () => isNewer,
    record(change) {
      unwritten = [...unwritten, change];
    },
    flush: () => inTurn(write).catch(() => 'failed'),
  };
}
