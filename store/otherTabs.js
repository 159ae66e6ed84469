// On a phone, nothing but the app writes to its storage.
export const isStorageShared = false;

export const watchStorage = () => undefined;
