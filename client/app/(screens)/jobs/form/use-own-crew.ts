import { isPowered } from "@tjd/core/vehicles/types";
import { useUnitOptions } from "@/app/(screens)/shifts/use-unit-options";
import { useSyncState } from "@/stores/engine";
import { useUser } from "@/stores/session";
import type { JobValues } from "./values";

/** A one-truck owner-driver's new job is their own, unless they choose otherwise. */
export function useOwnCrew(): Partial<JobValues> {
  const { id } = useUser();
  const isOwnOffice = useSyncState((state) => state.workset?.soleDecider);
  const [truck, another] = useUnitOptions(isPowered);
  return isOwnOffice && truck && !another ? { driverId: id, vehicleId: truck.value } : {};
}
