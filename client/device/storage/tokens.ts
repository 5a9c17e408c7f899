import * as SecureStore from "expo-secure-store";
import type { TokenStore } from "@/sync/ports";

// The default cannot be read on a locked iPhone, which is where GPS uploads run.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const keyFor = (userId: string): string => `refresh-token.${userId}`;

export const tokens: TokenStore = {
  hasCookies: false,
  read: (userId) => SecureStore.getItemAsync(keyFor(userId), options),
  write: (userId, token) => SecureStore.setItemAsync(keyFor(userId), token, options),
  clear: (userId) => SecureStore.deleteItemAsync(keyFor(userId), options),
};
