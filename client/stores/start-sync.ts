import { focusManager, onlineManager } from "@tanstack/react-query";
import { MINUTE } from "@tjd/core/time/units";
import { AppState } from "react-native";
import { queryClient } from "@/config/query-client";
import { clock } from "@/device/clock";
import { onNetworkChange } from "@/device/network";
import { onOtherTabWrite } from "@/device/other-tabs";
import { records } from "@/device/storage";
import { coalesce } from "@/sync/coalesce";
import { storageKeys } from "@/sync/storage-keys";
import { currentEngine, reportFault, useSyncState } from "./engine";
import { syncNow } from "./outbox";
import { rememberUser, restoreSession, signOut, updateUser, useSession } from "./session";

const PULL_EVERY_MS = MINUTE;

function saveClock(): void {
  records.write(storageKeys.clock, clock.memory()).catch(reportFault);
}

function followSession(): void {
  useSession.subscribe(({ status, user }, before) => {
    if (user && user !== before.user) void rememberUser(user);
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

/** Restores the session, then keeps the outbox moving for as long as the app runs. */
export function startSync(): void {
  queryClient.mount();
  followSession();
  followOtherTabs();
  void restoreSession().then(() => {
    onNetworkChange(() => void syncNow());
    AppState.addEventListener("change", (state) => {
      focusManager.setFocused(state === "active");
      saveClock();
      if (state === "active") void syncNow();
    });
    setInterval(() => {
      saveClock();
      void syncNow();
    }, PULL_EVERY_MS);
    void syncNow();
  });
}
