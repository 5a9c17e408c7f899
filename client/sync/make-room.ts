import type { KeyValueStore } from "./ports";
import { createRecords, type Records } from "./records";
import { CACHES, cacheOwner, storageKeys } from "./storage-keys";

/** Whose caches can go, first to last: those who signed out, then the longest unused. */
async function evictionOrder(records: Records, cached: string[]): Promise<string[]> {
  const read = <Value>(key: string): Promise<Value | undefined> =>
    records.read<Value>(key).catch(() => undefined);
  // Only the last person to sign in can open the app with no signal. Anyone else will pull afresh.
  const lastUser = await records.read<string>(storageKeys.lastUser);
  const owners = await Promise.all(
    [...new Set(cached.map(cacheOwner))].map(async (id) => ({
      id,
      signedIn: Number((await read(storageKeys.profile(id))) !== undefined),
      pulledAt: (await read<{ pulledAt?: number }>(storageKeys.cache(id, "stamp")))?.pulledAt ?? 0,
    })),
  );
  return owners
    .filter(({ id }) => id !== lastUser)
    .sort((a, b) => a.signedIn - b.signedIn || a.pulledAt - b.pulledAt)
    .map(({ id }) => id);
}

/** A draft of the first release has no checklist but the cached one, until its owner returns. */
async function draftsNeedFirm(records: Records, userId: string): Promise<boolean> {
  if (await records.read(storageKeys.draftsUpgraded(userId))) return false;
  return (await records.keys(storageKeys.draft(userId, ""))).length > 0;
}

/** False when there is nothing left to drop. */
async function evictOneCache(records: Records): Promise<boolean> {
  const cached = await records.keys(CACHES);
  for (const userId of await evictionOrder(records, cached)) {
    const needed = (await draftsNeedFirm(records, userId)) && storageKeys.cache(userId, "firm");
    const doomed = cached.filter((key) => cacheOwner(key) === userId && key !== needed);
    await records.remove(doomed);
    if (doomed.length > 0) return true;
  }
  return false;
}

/** A store in which other people's cached pulls give way to any write that does not fit. */
export function makingRoom(store: KeyValueStore, newId: () => string): KeyValueStore {
  const records = createRecords(store, newId);
  let evicting: Promise<boolean> | undefined;

  async function setItem(key: string, value: string): Promise<void> {
    try {
      await store.setItem(key, value);
    } catch (error) {
      // Shared, or a write would find nothing to drop because another had just dropped it.
      evicting ??= evictOneCache(records).finally(() => (evicting = undefined));
      if (!(await evicting)) throw error;
      await setItem(key, value);
    }
  }

  return {
    setItem,
    getItem: (key) => store.getItem(key),
    getAllKeys: () => store.getAllKeys(),
    multiGet: (keys) => store.multiGet(keys),
    multiRemove: (keys) => store.multiRemove(keys),
  };
}
