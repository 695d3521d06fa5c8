import { type KeyValueStore, parseJson } from './keyValueStore';
import { entriesFrom, type SavedEntry } from './savedRecords';

const SAVED_KEY = 'saved';

/** Android cannot read back a value of about 2 MB. */
const MAX_BYTES = 900_000;

export interface SavedFile {
  text: string | null;
  entries: SavedEntry[];
  isCorrupt: boolean;
}

export const EMPTY_FILE: SavedFile = { text: null, entries: [], isCorrupt: false };

/** Reads the list. While the text is still that of `known`, it is not parsed and checked again. */
export async function readSavedFile(store: KeyValueStore, known: SavedFile): Promise<SavedFile> {
  const text = await store.get(SAVED_KEY);
  if (text === known.text) return known;
  const items = parseJson(text ?? '[]');
  return Array.isArray(items)
    ? { text, entries: entriesFrom(items), isCorrupt: false }
    : { text, entries: [], isCorrupt: true };
}

function serialise(entries: SavedEntry[]): string {
  return JSON.stringify(entries.map(({ stored }) => stored));
}

export function isTooLarge(entries: SavedEntry[]): boolean {
  return new TextEncoder().encode(serialise(entries)).length > MAX_BYTES;
}

function copyKey(index: number): string {
  return `saved-corrupt-${index + 1}`;
}

async function readCorruptCopies(store: KeyValueStore): Promise<string[]> {
  const copies: string[] = [];
  for (;;) {
    const copy = await store.get(copyKey(copies.length));
    if (copy === null) return copies;
    copies.push(copy);
  }
}

/** Last first, so that a failure halfway leaves no gap in the numbering. */
export async function removeCorruptCopies(store: KeyValueStore): Promise<void> {
  for (let index = (await readCorruptCopies(store)).length - 1; index >= 0; index--) await store.remove(copyKey(index));
}

/** Replaces the file that was just read, keeping a copy of its text if that was corrupt. */
export async function writeSavedFile(store: KeyValueStore, read: SavedFile, entries: SavedEntry[]): Promise<SavedFile> {
  if (read.isCorrupt && read.text) {
    const copies = await readCorruptCopies(store);
    if (!copies.includes(read.text)) await store.set(copyKey(copies.length), read.text);
  }
  const text = serialise(entries);
  await store.set(SAVED_KEY, text);
  return { text, entries, isCorrupt: false };
}
