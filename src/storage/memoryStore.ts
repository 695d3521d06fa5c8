import type { KeyValueStore } from './keyValueStore';

export interface MemoryStore extends KeyValueStore {
  contents: Map<string, string>;
  /** The calls that throw, until they are taken out again. */
  failing: Set<keyof KeyValueStore>;
}

export function createMemoryStore(initial: Record<string, string> = {}): MemoryStore {
  const contents = new Map(Object.entries(initial));
  const failing = new Set<keyof KeyValueStore>();
  async function attempt<Value>(call: keyof KeyValueStore, action: () => Value): Promise<Value> {
    await Promise.resolve();
    if (failing.has(call)) throw new Error(`Storage refused to ${call}`);
    return action();
  }
  return {
    contents,
    failing,
    get: (key) => attempt('get', () => contents.get(key) ?? null),
    set: (key, value) => attempt('set', () => void contents.set(key, value)),
    remove: (key) => attempt('remove', () => void contents.delete(key)),
  };
}
