import type { StoredFile } from "./stored-file";

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Runs `task` once every earlier holder of `name`, in any tab, has finished. */
export type WithLock = <Result>(name: string, task: () => Promise<Result>) => Promise<Result>;

/** A file as `FormData` takes it: its bytes on the web, its address on a phone. */
export type FilePart = Blob | { uri: string; name: string; type: string };

export interface FileSource {
  /** Null when the file is no longer on the device. */
  part(file: StoredFile): Promise<FilePart | null>;
  remove(keys: string[]): Promise<void>;
}

export interface TokenStore {
  /** Whether the server's HttpOnly cookie can stand in for a stored token. */
  hasCookies: boolean;
  /** Rejects when the store cannot be read just now, which is not the same as holding no token. */
  read(userId: string): Promise<string | null>;
  write(userId: string, refreshToken: string): Promise<void>;
  clear(userId: string): Promise<void>;
}
