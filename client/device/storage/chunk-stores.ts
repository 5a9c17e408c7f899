import { Directory, File, Paths } from "expo-file-system";
import type { ChunkStore } from "@/sync/gps/point-queue";

function chunksIn(folderName: string): ChunkStore {
  const folder = (): Directory => new Directory(Paths.document, folderName);
  return {
    names: async () => (folder().exists ? folder().list() : []).map(({ name }) => name),
    read: (name) => new File(folder(), name).text(),
    async write(name, text) {
      const file = new File(folder(), name);
      file.create({ intermediates: true });
      file.write(text);
    },
    async remove(name) {
      const file = new File(folder(), name);
      if (file.exists) file.delete();
    },
  };
}

export const pointStore = chunksIn("gps");
export const sentStore = chunksIn("sent");
