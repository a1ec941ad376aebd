export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface StoredValue<Value> {
  readValue: () => Promise<Value | null>;
  writeValue: (value: Value) => Promise<void>;
  removeValue: () => Promise<void>;
}

/** One JSON value, stored with its format version. Another version is an error, so it is never overwritten. */
export function createStoredValue<Value>(
  storage: KeyValueStorage,
  { key, formatVersion }: { key: string; formatVersion: number },
): StoredValue<Value> {
  return {
    async readValue() {
      const json = await storage.getItem(key);
      if (json === null) return null;
      const record = JSON.parse(json) as { formatVersion: number; value: Value };
      if (record.formatVersion !== formatVersion) {
        throw new Error(`${key} must have formatVersion ${formatVersion}, received ${record.formatVersion}`);
      }
      return record.value;
    },
    writeValue: (value) => storage.setItem(key, JSON.stringify({ formatVersion, value })),
    removeValue: () => storage.removeItem(key),
  };
}

/** A view of `storage` whose keys belong to `userId` alone. */
export function createUserStorage(storage: KeyValueStorage, userId: string): KeyValueStorage {
  const keyPrefix = `users.${userId}.`;
  return {
    getItem: (key) => storage.getItem(keyPrefix + key),
    setItem: (key, value) => storage.setItem(keyPrefix + key, value),
    removeItem: (key) => storage.removeItem(keyPrefix + key),
  };
}
