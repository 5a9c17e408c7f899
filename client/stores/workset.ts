import type { Firm } from "@tjd/core/contracts/workset";
import { useLastKnown } from "@/hooks/use-last-known";
import type { Workset } from "@/sync/operation";
import { useSyncState } from "./engine";

/** Reads the driver's last pull with their outbox replayed over it. Use it under `WorksetGate`. */
export function useWorkset<Selected>(select: (workset: Workset) => Selected): Selected {
  return select(useLastKnown(useSyncState((state) => state.workset)));
}

/** Reads the firm's records, for drivers and the office alike. Use it under `WorksetGate`. */
export function useFirm<Selected>(select: (firm: Firm) => Selected): Selected {
  return select(useLastKnown(useSyncState((state) => state.workset ?? state.firm)));
}

/** Null before the first pull and after a sign-out, but not while a sign-in has merely expired. */
export function getWorkset(): Workset | null {
  return useSyncState.getState().workset;
}

export function onWorksetChange(listener: (workset: Workset | null) => void): () => void {
  return useSyncState.subscribe(({ workset }, before) => {
    if (workset !== before.workset) listener(workset);
  });
}
