// In a browser, every tab of the site writes to the same storage.
export const isStorageShared = true;

const POLL_MS = 20;
const LONGEST_LAG_MS = 3000;

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

function storageChecksum() {
  const text = Object.entries(localStorage).sort().join();
  let sum = 0;
  for (let at = 0; at < text.length; at++) sum = (sum * 31 + text.charCodeAt(at)) | 0;
  return sum;
}

/**
 * Runs a job while no other tab can. Chromium can hand over a lock before the last holder's writes have
 * reached this tab's copy of storage. So each holder leaves a note of its turn and of what storage
 * then held, as the name of another lock, and the next waits until it sees the same.
 */
export const withLock = (job) =>
  navigator.locks.request('storage', async () => {
    const { held } = await navigator.locks.query();
    const notes = held.map(({ name }) => name.split(' ')).filter(([kind]) => kind === 'left');
    const [, turn = 0, checksum] = notes.sort((a, b) => b[1] - a[1])[0] ?? [];
    const isBehind = () => checksum && Number(checksum) !== storageChecksum();
    // The wait has an end, since storage that the user has cleared would never match.
    for (let ms = 0; ms < LONGEST_LAG_MS && isBehind(); ms += POLL_MS) await pause(POLL_MS);

    const result = await job();
    await new Promise((onHeld) => {
      const note = `left ${Number(turn) + 1} ${storageChecksum()}`;
      const hold = () => {
        onHeld();
        return pause(LONGEST_LAG_MS);
      };
      navigator.locks.request(note, hold).catch(onHeld);
    });
    return result;
  });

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
