import { runOf } from "@tjd/core/jobs/run";
import { currentShift, latestShift } from "@tjd/core/shifts/states";
import { iso } from "@tjd/core/time/iso";
import { isPowered } from "@tjd/core/vehicles/types";
import type { Workset } from "@/sync/operation";
import type { AnswersByVehicle } from "./check-answers";
import type { WorkStartValues } from "./work-start-values";

export interface StartValues extends WorkStartValues {
  vehicleId: string | null;
  trailerIds: string[];
  startOdometer: number | null;
  previousOdometer: number | null;
  answers: AnswersByVehicle;
}

/** Offers the next job's combination, else the last one driven, else the firm's only truck. */
function likelyCombination(
  workset: Workset,
  now: number,
): Pick<StartValues, "vehicleId" | "trailerIds"> {
  const inService = workset.vehicles.filter((vehicle) => vehicle.active);
  const isInService = (id: string | null): boolean => inService.some((unit) => unit.id === id);
  const leaving = currentShift(workset.shifts)?.vehicleId;
  const powered = inService.filter(isPowered);
  const likely = [
    ...runOf(workset.jobs, workset.organisation.timezone, now).current,
    latestShift(workset.shifts),
    powered.length === 1 ? { vehicleId: powered[0]!.id, trailerIds: [] } : null,
  ].find((one) => one && one.vehicleId !== leaving && isInService(one.vehicleId));
  return {
    vehicleId: likely?.vehicleId ?? null,
    trailerIds: likely?.trailerIds.filter(isInService) ?? [],
  };
}

export function blankStart(workset: Workset, now: number): StartValues {
  return {
    ...likelyCombination(workset, now),
    openedAt: iso(now),
    workStartAt: null,
    startOdometer: null,
    previousOdometer: null,
    answers: {},
  };
}
