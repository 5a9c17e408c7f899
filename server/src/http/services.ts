import type { Readable } from "node:stream";

/** Names are ours, never a user's: a SHA-256 in hex, with or without a suffix. */
export interface FileStore {
  /** Resolves only once the bytes would survive a power cut. */
  put(name: string, bytes: Uint8Array): Promise<void>;
  /** Null when there is no such file. */
  open(name: string): Promise<Readable | null>;
  /** Does nothing when there is no such file, or the store's key may not delete. */
  remove(name: string): Promise<void>;
  /** For a store in which a kill can leave half-written files. */
  sweepLeftovers?(): Promise<void>;
}

export interface TokenHolder {
  id: string;
  passwordNumber: number;
}

export interface AccessTokens {
  issue(holder: TokenHolder): Promise<string>;
  /** Null when the token is forged or out of date. */
  read(token: string): Promise<TokenHolder | null>;
}

export interface Passwords {
  hash(password: string): Promise<string>;
  verify(stored: string, password: string): Promise<boolean>;
}
