// In a browser, every tab of the site writes to the same storage.
export const isStorageShared = true;

// Storage cannot show that a change was a restore, so the tab that made it says so.
const restores = new BroadcastChannel('restores');

export const announceRestore = () => restores.postMessage(null);

/** A page that was frozen or in the back-and-forward cache has missed its `storage` events. */
export function watchStorage(onChange, onRestore) {
  const listening = new AbortController();
  for (const event of ['storage', 'visibilitychange'])
    window.addEventListener(event, onChange, { signal: listening.signal });
  restores.addEventListener('message', onRestore, { signal: listening.signal });
  return () => listening.abort();
}
