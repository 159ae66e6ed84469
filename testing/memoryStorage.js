// An in-memory AsyncStorage that can fail or stall on demand.
export function createMemoryStorage() {
  const texts = new Map();
  let traps = [];

  /** `effect` still happens after a failure that `leaks`, as a failed write does on iOS. */
  async function call(method, key, effect) {
    const trap = traps.find((one) => one.method === method && (one.key ?? key) === key);
    if (trap && --trap.times === 0) traps = traps.filter((one) => one !== trap);
    if (trap?.wait) await trap.wait;
    if (!trap || trap.wait) return effect();
    if (trap.leaks) effect();
    throw new Error(trap.message);
  }

  const storage = {
    writeCount: 0,
    getItem: (key) => call('getItem', key, () => texts.get(key) ?? null),
    setItem(key, text) {
      storage.writeCount++;
      return call('setItem', key, () => void texts.set(key, text));
    },
    removeItem: (key) => call('removeItem', key, () => void texts.delete(key)),

    /** Strings are stored as they are, and anything else as JSON. */
    fill(saved) {
      texts.clear();
      traps = [];
      storage.writeCount = 0;
      for (const [key, value] of Object.entries(saved)) {
        texts.set(key, typeof value === 'string' ? value : JSON.stringify(value));
      }
    },
    texts: () => Object.fromEntries(texts),
    values: () => Object.fromEntries([...texts].map(([key, text]) => [key, JSON.parse(text)])),
    fail: (method, { key, times = 1, leaks = false, message = `${method} failed` } = {}) =>
      traps.push({ method, key, times, leaks, message }),
    heal: () => (traps = []),
    /** Holds the next such call until the returned function is called. */
    stall(method) {
      let release;
      traps.push({ method, times: 1, wait: new Promise((resolve) => (release = resolve)) });
      return release;
    },
  };
  return storage;
}
