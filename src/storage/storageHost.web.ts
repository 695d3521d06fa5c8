import type { StorageHost } from './keyValueStore';

// Each tab has its own cache of localStorage, which hears of a write later than the lock is handed over.
const HANDOVER_MS = 100;

let hasAskedToKeep = false;

/** Over plain HTTP, a browser has neither `navigator.locks` nor `navigator.storage`. */
export const storageHost: StorageHost = {
  exclusively(task) {
    if (!navigator.locks) return task();
    return new Promise((resolve, reject) => {
      const runAndLinger = async (): Promise<void> => {
        await task().then(resolve, reject);
        await new Promise((done) => setTimeout(done, HANDOVER_MS));
      };
      navigator.locks.request('economics-problem-solver', runAndLinger).catch(reject);
    });
  },
  onChangeElsewhere(key, listener) {
    addEventListener('storage', (event) => event.key === key && listener());
  },
  askToKeep() {
    // Firefox would prompt, and the app asks for no permissions. Other browsers decide silently.
    if (hasAskedToKeep || navigator.userAgent.includes('Firefox/')) return;
    hasAskedToKeep = true;
    navigator.storage?.persist().catch(() => undefined);
  },
};
