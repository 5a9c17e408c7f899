import type { TokenStore } from "@/sync/ports";

/** In memory only: no script can find a token in this browser's storage. */
const held = new Map<string, string>();

export const tokens: TokenStore = {
  hasCookies: true,
  read: async (userId) => held.get(userId) ?? null,
  write: async (userId, token) => void held.set(userId, token),
  clear: async (userId) => void held.delete(userId),
};
