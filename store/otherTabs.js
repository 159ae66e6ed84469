// On a phone, nothing but the app writes to its storage.
export const isStorageShared = false;

export const withLock = (job) => job();

export function announceRestore() {}

export const watchStorage = () => undefined;
