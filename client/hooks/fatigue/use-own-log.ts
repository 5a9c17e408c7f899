import type { ReadLog } from "@tjd/core/fatigue/log";
import { SECOND } from "@tjd/core/time/units";
import { useNow } from "@/hooks/time/use-now";
import { useFatigue } from "@/stores/fatigue";
import { useWorkset } from "@/stores/workset";
import { fatigueLogOf } from "@/sync/fatigue-log";

/** The signed-in driver's work and rest, and the time. It also draws again as a warning fires. */
export function useOwnLog(): ReadLog & { now: number } {
  useFatigue((state) => state.notice?.at);
  return { ...useWorkset(fatigueLogOf), now: useNow(10 * SECOND) };
}
