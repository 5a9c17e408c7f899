import { readLog, type ReadLog } from "@tjd/core/fatigue/log";
import { shallow } from "zustand/shallow";
import type { Workset } from "./operation";

type Sources = Pick<Workset, "workRest" | "fatigue" | "shifts" | "vehicles">;

const readLogs = new WeakMap<Workset, ReadLog>();
let latest: { sources: Sources; log: ReadLog } | undefined;

/** The same object for as long as the work and rest are the same, whatever happens to the jobs. */
export function fatigueLogOf(workset: Workset): ReadLog {
  const known = readLogs.get(workset);
  if (known) return known;
  const { workRest, fatigue, shifts, vehicles } = workset;
  const sources = { workRest, fatigue, shifts, vehicles };
  if (!latest || !shallow(latest.sources, sources)) latest = { sources, log: logFrom(sources) };
  readLogs.set(workset, latest.log);
  return latest.log;
}

/** The driver's work and rest, with the shifts that they have started or ended since the pull. */
export function logFrom(workset: Sources): ReadLog {
  const shifts = new Map(workset.fatigue.shifts.map((shift) => [shift.id, shift]));
  for (const { id, workStartAt, endAt, vehicleId } of workset.shifts) {
    const vehicle = workset.vehicles.find((candidate) => candidate.id === vehicleId);
    const pulled = shifts.get(id);
    const countsUntil = pulled?.endAt === endAt ? pulled.countsUntil : undefined;
    shifts.set(id, {
      id,
      workStartAt,
      endAt,
      countsUntil,
      lightVehicle: pulled?.lightVehicle ?? vehicle?.type === "light",
    });
  }
  return readLog({
    ...workset,
    fatigue: { ...workset.fatigue, shifts: [...shifts.values()] },
  });
}
