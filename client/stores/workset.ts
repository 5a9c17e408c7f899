import type { Firm } from "@tjd/core/contracts/workset";
import { use, useState } from "react";
import { shallow } from "zustand/shallow";
import { useStoreWithEqualityFn } from "zustand/traditional";
import type { SyncState } from "@/sync/engine";
import type { Workset } from "@/sync/operation";
import { useSyncState } from "./engine";
import { ShownSyncContext } from "./screen-sync";

/** Draws again only when the selection changes. Screens that outlive a sign-out keep the last. */
function useRecords<Records, Selected>(
  pick: (state: SyncState) => Records | null,
  select: (records: Records) => Selected,
): Selected {
  const shown = use(ShownSyncContext).store;
  const [store] = useState(() => {
    let known: Records | null = null;
    function getState(): Records {
      known = pick(shown.getState()) ?? known;
      if (known === null) throw new Error("This hook needs a user whose records have loaded");
      return known;
    }
    const subscribe = shown.subscribe as () => () => void;
    return { getState, getInitialState: getState, subscribe };
  });
  return useStoreWithEqualityFn(store, select, shallow);
}

/** Reads the driver's last pull with their outbox replayed over it. Use it under `WorksetGate`. */
export function useWorkset<Selected>(select: (workset: Workset) => Selected): Selected {
  return useRecords((state) => state.workset, select);
}

/** Reads the firm's records, for drivers and the office alike. Use it under `WorksetGate`. */
export function useFirm<Selected>(select: (firm: Firm) => Selected): Selected {
  return useRecords((state) => state.workset ?? state.firm, select);
}

/** Null before the first pull and after a sign-out, but not while a sign-in has merely expired. */
export function getWorkset(): Workset | null {
  return useSyncState.getState().workset;
}

/** Null too for a deactivated driver, whose open shift keeps its break warnings and nothing else. */
export function getActiveWorkset(): Workset | null {
  return useSyncState.getState().shutOut ? null : getWorkset();
}

export function onWorksetChange(listener: (workset: Workset | null) => void): () => void {
  return useSyncState.subscribe(({ workset, shutOut }, before) => {
    if (workset !== before.workset || shutOut !== before.shutOut) listener(workset);
  });
}
