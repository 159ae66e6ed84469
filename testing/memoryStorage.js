// An in-memory AsyncStorage that can fail or stall on demand, and show what a kill would leave.
export function createMemoryStorage() {
  const texts = new Map();
  let traps = [];
  let moments = null;

  function change(key, text) {
    if (text === null) texts.delete(key);
    else texts.set(key, text);
    moments?.push(Object.fromEntries(texts));
  }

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
      return call('setItem', key, () => change(key, text));
    },
    removeItem: (key) => call('removeItem', key, () => change(key, null)),

    /** Strings are stored as they are, and anything else as JSON. */
    fill(saved) {
      texts.clear();
      traps = [];
      moments = null;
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
    /** Returns a list that gains the texts after each later write or removal, as a kill leaves them. */
    record: () => (moments = []),
    /** Holds the next such call until the returned function is called. */
    stall(method) {
      let release;
      traps.push({ method, times: 1, wait: new Promise((resolve) => (release = resolve)) });
      return release;
    },
  };
  return storage;
}
