// In a browser, every tab of the site writes to the same storage.
export const isStorageShared = true;

/** A page that was frozen or in the back-and-forward cache has missed its `storage` events. */
export function watchStorage(onChange) {
  const listening = new AbortController();
  for (const event of ['storage', 'visibilitychange'])
    window.addEventListener(event, onChange, { signal: listening.signal });
  return () => listening.abort();
}
