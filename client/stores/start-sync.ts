import { focusManager, onlineManager } from "@tanstack/react-query";
import { currentShift } from "@tjd/core/shifts/states";
import { HOUR, MINUTE } from "@tjd/core/time/units";
import { AppState } from "react-native";
import { credentials } from "@/config/api";
import { queryClient } from "@/config/query-client";
import { clock, now } from "@/device/clock";
import { fileStore } from "@/device/files/file-store";
import { onNetworkChange } from "@/device/network";
import { records } from "@/device/storage";
import { onOtherTabWrite } from "@/device/storage/other-tabs";
import { coalesce } from "@/sync/coalesce";
import { storageKeys } from "@/sync/storage-keys";
import { sweepFiles } from "@/sync/sweep";
import { currentEngine, reloadEngine, reportFault, useSyncState } from "./engine";
import { syncNow } from "./outbox";
import { sentLog } from "./queues";
import { rememberUser, restoreSession, signOut, updateUser, useSession } from "./session";

const PULL_EVERY_MS = MINUTE;

/** Late enough to stay out of the way of the first screen. */
const SWEEP_AFTER_MS = MINUTE;
const SWEEP_EVERY_MS = HOUR;

function sweep(): void {
  sweepFiles({ records, files: fileStore, sentLog, now }).catch(reportFault);
}

function saveClock(): void {
  const { workset } = useSyncState.getState();
  // Between shifts no countdown is running, so the time is free to move.
  if (!workset || !currentShift(workset.shifts)) clock.release();
  records.write(storageKeys.clock, clock.memory()).catch(reportFault);
}

function followSession(): void {
  useSession.subscribe(({ status, user }, before) => {
    if (user && user !== before.user) void rememberUser(user);
    if (status === "expired" && before.status !== status) void reloadEngine();
    if (status === "signedIn" && (before.status !== status || user?.id !== before.user?.id)) {
      void syncNow();
    }
  });
  useSyncState.subscribe(({ online, workset }) => {
    onlineManager.setOnline(online);
    const shown = useSession.getState().user;
    if (workset && shown && workset.user.version > shown.version) updateUser(workset.user);
  });
}

/** Asks at the first unsent item, when a browser that prompts has a reason to show. */
function protectUnsentItems(): void {
  const stop = useSyncState.subscribe(({ items, online }) => {
    if (online || items.length === 0) return;
    stop();
    fileStore.makeLasting().catch(reportFault);
  });
}

function followOtherTabs(): void {
  const reload = coalesce(async () => currentEngine().load());
  onOtherTabWrite((key, removed) => {
    const userId = useSession.getState().user?.id;
    if (!userId) return;
    if (key === storageKeys.profile(userId) && removed) void signOut();
    if (key === storageKeys.outboxRevision(userId) || key === storageKeys.cache(userId, "stamp")) {
      reload().catch(reportFault);
    }
  });
}

function keepReportingSignOuts(): void {
  const report = (): void => void credentials.reportSignOuts();
  onNetworkChange(report);
  setInterval(report, PULL_EVERY_MS);
  report();
}

/** Restores the session, then keeps the outbox moving for as long as the app runs. */
export function startSync(): void {
  queryClient.mount();
  followSession();
  followOtherTabs();
  protectUnsentItems();
  void restoreSession().then(() => {
    keepReportingSignOuts();
    onNetworkChange(() => void syncNow());
    // At once, since the app may be restarted with no signal before the next minute.
    clock.subscribe(saveClock);
    saveClock();
    AppState.addEventListener("change", (state) => {
      focusManager.setFocused(state === "active");
      saveClock();
      if (state === "active") void syncNow();
    });
    setInterval(() => {
      saveClock();
      void syncNow();
    }, PULL_EVERY_MS);
    setTimeout(sweep, SWEEP_AFTER_MS);
    setInterval(sweep, SWEEP_EVERY_MS);
    void syncNow();
  });
}
