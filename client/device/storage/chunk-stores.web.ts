import { createStore, del, get, keys, set } from "idb-keyval";
import type { ChunkStore } from "@/sync/gps/point-queue";

function chunksIn(database: string): ChunkStore {
  const chunks = createStore(database, "chunks");
  return {
    names: () => keys<string>(chunks),
    read: (name) => get<string>(name, chunks),
    write: (name, text) => set(name, text, chunks),
    remove: (name) => del(name, chunks),
  };
}

export const pointStore = chunksIn("tjd-gps");
export const sentStore = chunksIn("tjd-sent");
