import { Readable } from "node:stream";
import type { AccessTokens, FileStore, Passwords } from "../http/services";

// Nothing in the shipped server imports these, so no setting can turn them on.

export function memoryStore(): FileStore {
  const files = new Map<string, Buffer>();
  return {
    put: async (name, bytes) => void files.set(name, Buffer.from(bytes)),
    remove: async (name) => void files.delete(name),
    open: async (name) =>
      files.has(name) ? Readable.from([files.get(name)], { objectMode: false }) : null,
  };
}

/** Each user's token is always the same, and never runs out. */
export const fixedTokens: AccessTokens = {
  issue: async ({ id, passwordNumber }) => `fixed.${id}.${passwordNumber}`,
  async read(token) {
    const [, id, passwordNumber] = /^fixed\.([\w-]+)\.(\d+)$/.exec(token) ?? [];
    return id ? { id, passwordNumber: Number(passwordNumber) } : null;
  },
};

export const plainPasswords: Passwords = {
  hash: async (password) => `plain ${JSON.stringify(password)}`,
  verify: async (stored, password) => stored === `plain ${JSON.stringify(password)}`,
};
