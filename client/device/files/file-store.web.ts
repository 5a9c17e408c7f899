import { createStore, delMany, get, keys, set } from "idb-keyval";
import type { FileStore } from "./types";
import { makeViewable } from "./viewing";

/** Bytes rather than a Blob, which Safari refuses to store in a private window. */
interface Entry {
  type: string;
  bytes: ArrayBuffer;
}

const store = createStore("files", "files");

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

  // Each viewer has its own address, as the file may be sent and removed while it is being drawn.
  async view(key) {
    const entry = await get<Entry>(key, store);
    return entry ? makeViewable(new Uint8Array(entry.bytes), entry.type) : null;
  },

  async part({ key }) {
    const entry = await get<Entry>(key, store);
    return entry ? new Blob([entry.bytes], { type: entry.type }) : null;
  },

  remove: (doomed) => delMany(doomed, store),

  keys: () => keys<string>(store),

  async freeBytes() {
    if (!isSecureContext) return null;
    const { quota, usage = 0 } = await navigator.storage.estimate();
    return quota === undefined ? null : quota - usage;
  },

  makeLasting: async () => isSecureContext && navigator.storage.persist(),
};
