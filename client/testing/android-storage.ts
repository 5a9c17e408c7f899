import type { KeyValueStore } from "../sync/ports";

const MEGABYTE = 1024 * 1024;
const ROW_LIMIT = 2 * MEGABYTE;

interface AndroidStorage extends KeyValueStore {
  entries: Map<string, string>;
  /** The most that it holds. Android's default is 6 MB. */
  limit: number;
  used(): number;
}

/** The key is stored twice, in its row and in the index, and each row has a small header. */
const sizeOf = (key: string, value: string | undefined): number =>
  value === undefined ? 0 : 2 * Buffer.byteLength(key) + Buffer.byteLength(value) + 16;

/** AsyncStorage with Android's limits: a write fails when it is full, but a big row only on reading. */
export function androidStorage(): AndroidStorage {
  const entries = new Map<string, string>();
  let used = 0;

  function read(key: string): string | null {
    const value = entries.get(key);
    if (
      value !== undefined &&
      value.length * 3 > ROW_LIMIT &&
      Buffer.byteLength(value) > ROW_LIMIT
    ) {
      throw new Error("Row too big to fit into CursorWindow");
    }
    return value ?? null;
  }

  const storage: AndroidStorage = {
    entries,
    limit: 6 * MEGABYTE,
    used: () => used,
    getItem: async (key) => read(key),
    multiGet: async (keys) => keys.map((key) => [key, read(key)] as const),
    getAllKeys: async () => [...entries.keys()],
    async setItem(key, value) {
      const growth = sizeOf(key, value) - sizeOf(key, entries.get(key));
      if (growth > 0 && used + growth > storage.limit) throw new Error("database or disk is full");
      used += growth;
      entries.set(key, Buffer.from(value).toString());
    },
    async multiRemove(keys) {
      for (const key of keys) {
        used -= sizeOf(key, entries.get(key));
        entries.delete(key);
      }
    },
  };
  return storage;
}
