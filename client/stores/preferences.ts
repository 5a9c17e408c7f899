import AsyncStorage from "@react-native-async-storage/async-storage";
import type { AlertsRead } from "@tjd/core/alerts/status";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export type Area = "driver" | "office";

export type NoticeLevel = "all" | "urgent" | "none";

interface Preferences extends AlertsRead {
  /** Where someone who both drives and works in the office was last. */
  area?: Area;
  notices?: NoticeLevel;
  /** Reassigned jobs whose freight is off this driver's truck, at the versions that they had. */
  handedOver?: { id: string; version: number }[];
}

const NONE_CHOSEN: Preferences = {};

// By user, as drivers share phones.
const useStore = create<Record<string, Preferences>>()(
  persist(() => ({}), {
    name: "preferences",
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export async function restorePreferences(): Promise<void> {
  await useStore.persist.rehydrate();
}

export function usePreferences(userId: string): Preferences {
  return useStore((byUser) => byUser[userId] ?? NONE_CHOSEN);
}

export function setPreferences(userId: string, changes: Preferences): void {
  useStore.setState((byUser) => ({ [userId]: { ...byUser[userId], ...changes } }));
}

/** As many as a pull holds. */
const MOST_IDS_KEPT = 100;

export function markAlertRead(userId: string, alertId: string): void {
  const { alertIdsRead = [] } = useStore.getState()[userId] ?? NONE_CHOSEN;
  if (alertIdsRead.includes(alertId)) return;
  setPreferences(userId, { alertIdsRead: [...alertIdsRead, alertId].slice(-MOST_IDS_KEPT) });
}
