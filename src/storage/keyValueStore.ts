export interface KeyValueStore {
  get: (key: string) => Promise<string | null>;
  set: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
}

/** What the place that holds the storage does for it, beyond reading and writing. */
export interface StorageHost {
  /** Runs the task while no other copy of the app runs one. */
  exclusively: <Value>(task: () => Promise<Value>) => Promise<Value>;
  onChangeElsewhere: (key: string, listener: () => void) => void;
  /** Asks that the storage is not erased for lack of room or of visits. */
  askToKeep: () => void;
}

/** The parsed text, or undefined where it is not JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}
