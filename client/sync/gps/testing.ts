import type { ChunkStore } from "./point-queue";
import type { TrackerParts } from "./tracker";

export function chunkStoreOn(chunks: Map<string, string>): ChunkStore {
  return {
    names: async () => [...chunks.keys()],
    read: async (name) => chunks.get(name),
    write: async (name, text) => void chunks.set(name, text),
    remove: async (name) => void chunks.delete(name),
  };
}

/** A device's lasting storage, which a test keeps while it throws the app away. */
export function memoryDisk(): {
  chunks: Map<string, string>;
  store: ChunkStore;
  storage: TrackerParts["storage"];
} {
  const chunks = new Map<string, string>();
  const values = new Map<string, string>();
  return {
    chunks,
    store: chunkStoreOn(chunks),
    storage: {
      getItem: async (key) => values.get(key) ?? null,
      setItem: async (key, value) => void values.set(key, value),
    },
  };
}
