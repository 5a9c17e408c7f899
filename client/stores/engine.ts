import { replaceEqualDeep } from "@tanstack/react-query";
import { can } from "@tjd/core/access/roles";
import { create } from "zustand";
import { apiFor } from "@/config/api";
import { useSession } from "@/config/session-state";
import { clock, now } from "@/device/clock";
import { fileStore } from "@/device/files/file-store";
import { newId } from "@/device/ids";
import { records } from "@/device/storage";
import { withLock } from "@/device/storage/locks";
import { ApiError } from "@/sync/api-error";
import { createSyncEngine, type SyncEngine, type SyncState } from "@/sync/engine";
import { NO_ITEMS } from "@/sync/outbox/item";
import { allOperations } from "@/sync/registry";
import { upgradeDrafts } from "@/sync/upgrade-drafts";
import { reportFault } from "@/utils/report-fault";
import { pointQueue, sentLog } from "./queues";

const NOBODY: SyncState = {
  items: [],
  counts: NO_ITEMS,
  awaitingUpgrade: [],
  unreadable: 0,
  firm: null,
  workset: null,
  pulledAt: null,
  pullUnsaved: false,
  online: true,
  problem: null,
  shutOut: false,
};

/** The signed-in user's outbox and cached records, as the engine last reported them. */
export const useSyncState = create<SyncState>(() => NOBODY);

/** How much of each file that is going up has gone, from 0 to 1. */
export const useUploads = create<Record<string, number>>(() => ({}));

let open: { userId: string; engine: SyncEngine } | null = null;
let alarm: { at: number; timer: ReturnType<typeof setTimeout> } | null = null;

export { reportFault };

export function currentEngine(): SyncEngine {
  if (!open) throw new ApiError("signedOut");
  return open.engine;
}

/** Undefined once someone else's has been opened. */
export function engineOf(userId: string): SyncEngine | undefined {
  return open?.userId === userId ? open.engine : undefined;
}

/** Sends whatever can be sent. It does nothing until someone is signed in, and never rejects. */
export async function runSync(pull: boolean): Promise<void> {
  if (useSession.getState().status === "signedIn") await open?.engine.sync({ pull });
}

function wakeIn(delayMs: number): void {
  const at = performance.now() + delayMs;
  if (alarm && alarm.at <= at) return;
  clearTimeout(alarm?.timer);
  const timer = setTimeout(() => {
    alarm = null;
    void runSync(false);
  }, delayMs);
  alarm = { at, timer };
}

function showProgress(key: string, fraction: number | null): void {
  const { [key]: _, ...others } = useUploads.getState();
  useUploads.setState(fraction === null ? others : { ...others, [key]: fraction }, true);
}

export function closeEngine(): void {
  open = null;
  useSyncState.setState(NOBODY);
}

/** Takes up what was stored from outside the engine, such as word of a deactivation. */
export async function reloadEngine(): Promise<void> {
  await open?.engine.load().catch(reportFault);
}

export async function openEngine(userId: string): Promise<void> {
  if (open?.userId === userId) return reloadEngine();
  closeEngine();
  const engine: SyncEngine = createSyncEngine({
    userId,
    drives() {
      const { user } = useSession.getState();
      return user !== null && can(user, "drive");
    },
    api: apiFor(userId),
    records,
    files: fileStore,
    sentLog,
    resendPoints: async (from) =>
      pointQueue.putBack(userId, await sentLog.read("points", { userId, from })),
    operations: allOperations,
    withLock,
    now,
    clock,
    newId,
    random: Math.random,
    wakeIn,
    keepUnchanged: replaceEqualDeep,
    // An answer that arrives after a sign-out must not show on the next person's screens.
    onState: (state) => open?.engine === engine && useSyncState.setState(state),
    onProgress: showProgress,
    onFault: reportFault,
  });
  open = { userId, engine };
  await upgradeDrafts(records, userId).catch(reportFault);
  // Every later use of the outbox reads it again first, so a failure here overwrites nothing.
  await engine.load().catch(reportFault);
}
