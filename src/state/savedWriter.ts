import { keepCorruptCopy, readCorruptCopies, removeCorruptCopies } from '../storage/corruptCopies';
import type { KeyValueStore, StorageHost } from '../storage/keyValueStore';
import { type Change, unchanged } from '../storage/savedChanges';
import { EMPTY_FILE, readSavedFile, writeSavedFile } from '../storage/savedFile';
import type { SavedEntry } from '../storage/savedRecords';
import { serially } from '../storage/serially';
import { readSettingsFile } from '../storage/settingsFile';

export type WriteOutcome = 'written' | 'failed' | 'newer';

export interface SavedWriter {
  /** What storage held when it was last read whole, with the changes that it does not hold yet. */
  entries: () => SavedEntry[];
  /** The corrupt texts that storage holds, newest first. */
  damage: () => string[];
  hasRead: () => boolean;
  isReadOnly: () => boolean;
  load: () => Promise<'read' | 'corrupt' | 'failed'>;
  /** `dropsDamage` picks the corrupt texts that are of no more use once the change is written. */
  record: (change: Change, dropsDamage?: (text: string) => boolean) => void;
  flush: () => Promise<WriteOutcome>;
}

interface Unwritten {
  change: Change;
  dropsDamage?: (text: string) => boolean;
}

/**
 * Never overwrites what it has not read: each write reads the list again and replays the unwritten changes on it.
 * That one rule covers a failed read at launch, a save during launch, and a second browser tab.
 */
export function createSavedWriter(store: KeyValueStore, host: StorageHost): SavedWriter {
  const inTurn = serially();
  let file = EMPTY_FILE;
  let copies: string[] = [];
  let unwritten: Unwritten[] = [];
  let hasRead = false;
  let isNewer = false;

  const entries = (): SavedEntry[] => unwritten.reduce((list, { change }) => change(list), file.entries);
  const corruptText = (): string[] => (file.isCorrupt && file.text ? [file.text] : []);

  async function read(): Promise<void> {
    file = await readSavedFile(store, file);
    ({ isNewer } = await readSettingsFile(store));
    copies = await readCorruptCopies(store);
    hasRead = true;
  }

  async function write(): Promise<WriteOutcome> {
    await read();
    if (isNewer) return 'newer';
    const batch = unwritten;
    const changed = entries();
    const isDropped = (text: string): boolean => batch.some(({ dropsDamage }) => dropsDamage?.(text));
    for (const text of corruptText()) if (!isDropped(text)) copies = await keepCorruptCopy(store, copies, text);
    file = await writeSavedFile(store, changed);
    // Should the copies fail to go, a retry has only that left to do.
    unwritten = unwritten.map((each, index) => (index < batch.length ? { ...each, change: unchanged } : each));
    if (copies.every(isDropped)) {
      await removeCorruptCopies(store, copies);
      copies = [];
    }
    unwritten = unwritten.slice(batch.length);
    return 'written';
  }

  return {
    entries,
    damage: () => [...copies, ...corruptText()].reverse(),
    hasRead: () => hasRead,
    isReadOnly: () => isNewer,
    load: () =>
      inTurn(read).then(
        () => (file.isCorrupt ? 'corrupt' : 'read'),
        () => 'failed',
      ),
    record(change, dropsDamage) {
      unwritten = [...unwritten, { change, dropsDamage }];
    },
    flush: () => inTurn(async () => (unwritten.length > 0 ? host.exclusively(write) : 'written')).catch(() => 'failed'),
  };
}
