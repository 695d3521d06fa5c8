import type { KeyValueStore } from './keyValueStore';

function copyKey(index: number): string {
  return `saved-corrupt-${index + 1}`;
}

/** The corrupt texts that were copied before they were overwritten, oldest first. */
export async function readCorruptCopies(store: KeyValueStore): Promise<string[]> {
  const copies: string[] = [];
  for (;;) {
    const copy = await store.get(copyKey(copies.length));
    if (copy === null) return copies;
    copies.push(copy);
  }
}

/** Adds a text to the copies that were just read. */
export async function keepCorruptCopy(store: KeyValueStore, copies: string[], text: string): Promise<string[]> {
  if (copies.includes(text)) return copies;
  await store.set(copyKey(copies.length), text);
  return [...copies, text];
}

/** Last first, so that a failure halfway leaves no gap in the numbering. */
export async function removeCorruptCopies(store: KeyValueStore, copies: string[]): Promise<void> {
  for (let index = copies.length - 1; index >= 0; index--) await store.remove(copyKey(index));
}
