import type { OwnShift } from "@tjd/core/contracts/shifts";
import { currentShift } from "@tjd/core/shifts/states";
import { useWorkset } from "@/stores/workset";

/** The shift that the driver is on, open or blocked. */
export function useCurrentShift(): OwnShift | null {
  return useWorkset((workset) => currentShift(workset.shifts));
}
