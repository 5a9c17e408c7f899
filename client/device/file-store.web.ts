import { createStore, delMany, get, keys, set } from "idb-keyval";
import type { FileStore } from "./file-store-types";

/** Bytes rather than a Blob, which Safari refuses to store in a private window. */
interface Entry {
  type: string;
  bytes: ArrayBuffer;
}

const store = createStore("files", "files");
const addresses = new Map<string, string>();

async function blobFor(key: string): Promise<Blob | null> {
  const entry = await get<Entry>(key, store);
  return entry ? new Blob([entry.bytes], { type: entry.type }) : null;
}

/** `fetch` could read this too, but the page's content security policy forbids it. */
function bytesOfDataUri(uri: string): ArrayBuffer {
  const binary = atob(uri.slice(uri.indexOf(",") + 1));
  return Uint8Array.from(binary, (character) => character.charCodeAt(0)).buffer;
}

export const fileStore: FileStore = {
  async copyIn(key, type, uri) {
    const bytes = uri.startsWith("data:")
      ? bytesOfDataUri(uri)
      : await (await fetch(uri)).arrayBuffer();
    await set(key, { type, bytes } satisfies Entry, store);
    return bytes.byteLength;
  },

  write: (key, type, bytes) => set(key, { type, bytes: bytes.slice().buffer }, store),

  async uri(key) {
    const blob = addresses.has(key) ? null : await blobFor(key);
    if (blob && !addresses.has(key)) addresses.set(key, URL.createObjectURL(blob));
    return addresses.get(key) ?? null;
  },

  part: ({ key }) => blobFor(key),

  async remove(doomed) {
    await delMany(doomed, store);
    for (const key of doomed) {
      const address = addresses.get(key);
      if (address) URL.revokeObjectURL(address);
      addresses.delete(key);
    }
  },

  keys: () => keys<string>(store),

  async freeBytes() {
    if (!isSecureContext) return null;
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? null : quota - usage;
  },

  makeLasting: async () => isSecureContext && navigator.storage.persist(),
};
