import { isPowered } from "@tjd/core/vehicles/types";
import { useEffect } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useUnitOptions } from "@/hooks/vehicles/use-unit-options";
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

/** On a poor signal, a truck that was just added reaches the device after the form has opened. */
export function useLateCrew(
  { getValues, reset }: UseFormReturn<JobValues>,
  { driverId, vehicleId }: Partial<JobValues>,
): void {
  useEffect(() => {
    const isChosen = getValues(["driverId", "vehicleId", "partnerOrgId"]).some(Boolean);
    if (!driverId || !vehicleId || isChosen) return;
    // A reset, so that it is not saved as a draft that nobody typed.
    reset({ ...getValues(), driverId, vehicleId }, { keepDefaultValues: true, keepErrors: true });
  }, [driverId, vehicleId, getValues, reset]);
}
