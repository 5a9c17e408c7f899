import { readLog, type ReadLog } from "@tjd/core/fatigue/log";
import type { Workset } from "@/sync/operation";

const readLogs = new WeakMap<Workset, ReadLog>();

/** The driver's work and rest, with the shifts that they have started or ended since the pull. */
export function fatigueLogOf(workset: Workset): ReadLog {
  const known = readLogs.get(workset);
  if (known) return known;

  const shifts = new Map(workset.fatigue.shifts.map((shift) => [shift.id, shift]));
  for (const { id, workStartAt, endAt, vehicleId } of workset.shifts) {
    const vehicle = workset.vehicles.find((candidate) => candidate.id === vehicleId);
    shifts.set(id, { id, workStartAt, endAt, lightVehicle: vehicle?.type === "light" });
  }
  const log = readLog({
    ...workset,
    fatigue: { ...workset.fatigue, shifts: [...shifts.values()] },
  });
  readLogs.set(workset, log);
  return log;
}
