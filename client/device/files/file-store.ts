import { Directory, File, Paths } from "expo-file-system";
import type { StoredFileType } from "@/sync/stored-file";
import type { FileStore } from "./types";

const EXTENSIONS: Record<StoredFileType, string> = {
  "image/jpeg": "jpg",
  "image/png": "png",
  "application/pdf": "pdf",
};

/** Looked up each time and never stored, as an iOS update can move the app's folders. */
function folder(): Directory {
  const directory = new Directory(Paths.document, "files");
  directory.create({ idempotent: true });
  return directory;
}

const fileFor = (key: string, type: StoredFileType): File =>
  new File(folder(), `${key}.${EXTENSIONS[type]}`);

function find(key: string): File | undefined {
  const types = Object.keys(EXTENSIONS) as StoredFileType[];
  return types.map((type) => fileFor(key, type)).find((file) => file.exists);
}

export const fileStore: FileStore = {
  async copyIn(key, type, uri) {
    const file = fileFor(key, type);
    if (uri.startsWith("data:"))
      file.write(uri.slice(uri.indexOf(",") + 1), { encoding: "base64" });
    else await new File(uri).copy(file);
    return file.size;
  },
  write: async (key, type, bytes) => fileFor(key, type).write(bytes),
  async view(key) {
    const file = find(key);
    return file ? { uri: file.uri, release: () => undefined } : null;
  },
  async part({ key, type }) {
    const file = find(key);
    return file ? { uri: file.uri, name: file.name, type } : null;
  },
  remove: async (keys) => keys.forEach((key) => find(key)?.delete()),
  keys: async () =>
    folder()
      .list()
      .map(({ name }) => name.replace(/\.\w+$/, "")),
  freeBytes: async () => Paths.availableDiskSpace,
  makeLasting: async () => true,
};
