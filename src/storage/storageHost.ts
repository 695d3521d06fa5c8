import type { StorageHost } from './keyValueStore';

/** A phone runs one copy of the app, and keeps its data until the app is removed. The web twin has work to do. */
export const storageHost: StorageHost = {
  exclusively: (task) => task(),
  onChangeElsewhere() {},
  askToKeep() {},
};
