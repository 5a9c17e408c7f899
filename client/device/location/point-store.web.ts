import { createStore, del, get, keys, set } from "idb-keyval";
import type { ChunkStore } from "@/sync/gps/point-queue";

const chunks = createStore("tjd-gps", "chunks");

export const pointStore: ChunkStore = {
  names: () => keys<string>(chunks),
  read: (name) => get<string>(name, chunks),
  write: (name, text) => set(name, text, chunks),
  remove: (name) => del(name, chunks),
};
