import { createContext, use } from "react";
import { createStore, type StoreApi } from "zustand";
import { shallow } from "zustand/shallow";
import { useStoreWithEqualityFn } from "zustand/traditional";
import type { SyncState } from "@/sync/engine";
import { useSyncState } from "./engine";

/** A covered screen waits for this much quiet, so a save, its sending and the pull draw as one. */
const COVERED_LAG_MS = 1_000;

/** The engine's state as one screen shows it. */
interface ShownSync {
  store: StoreApi<SyncState>;
  /** Runs a save that may end by leaving the screen, without drawing the screen again on the way. */
  whileLeaving(save: () => Promise<void>): Promise<void>;
}

interface ScreenSync extends ShownSync {
  /** Follows the engine until the function that it gives is called. */
  follow(): () => void;
  catchUp(): void;
}

/** A screen in view follows at once. A covered one lags, so that a tap draws only one screen. */
export function createScreenSync(isInView: () => boolean): ScreenSync {
  const store = createStore(useSyncState.getState);
  let isLeaving = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function catchUp(): void {
    clearTimeout(timer);
    store.setState(useSyncState.getState(), true);
  }

  function onChange(): void {
    if (isInView() && !isLeaving) return catchUp();
    clearTimeout(timer);
    timer = setTimeout(catchUp, COVERED_LAG_MS);
  }

  return {
    store,
    catchUp,
    follow() {
      const stop = useSyncState.subscribe(onChange);
      catchUp();
      return () => {
        stop();
        clearTimeout(timer);
      };
    },
    async whileLeaving(save) {
      isLeaving = true;
      try {
        await save();
      } finally {
        isLeaving = false;
        if (isInView()) catchUp();
      }
    },
  };
}

/** Outside any screen, as in a phone's sheets, it is the engine's state itself. */
export const ShownSyncContext = createContext<ShownSync>({
  store: useSyncState,
  whileLeaving: (save) => save(),
});

/** Draws again only when the selection changes. */
export function useShownSync<Selected>(select: (state: SyncState) => Selected): Selected {
  return useStoreWithEqualityFn(use(ShownSyncContext).store, select, shallow);
}

export function useWhileLeaving(): ShownSync["whileLeaving"] {
  return use(ShownSyncContext).whileLeaving;
}
