import { groupBy } from "../group-by";
import { MINUTE } from "../time/units";
import { nameOf, type PlannedJob } from "./facts";
import type { Flag } from "./flags";

/** A job with no duration takes up only its first minute. */
const plannedEnd = (job: PlannedJob): number => job.plannedStart + (job.workMinutes ?? 1) * MINUTE;

/** For each job that overlaps another, one such other. Found in one pass in order of start. */
function clashes(jobs: PlannedJob[]): Map<PlannedJob, PlannedJob> {
  const found = new Map<PlannedJob, PlannedJob>();
  let longest: PlannedJob | undefined;
  for (const job of jobs.sort((a, b) => a.plannedStart - b.plannedStart)) {
    if (longest && job.plannedStart < plannedEnd(longest)) {
      found.set(job, longest);
      if (!found.has(longest)) found.set(longest, job);
    }
    if (!longest || plannedEnd(job) > plannedEnd(longest)) longest = job;
  }
  return found;
}

/** By job id: a driver, or a vehicle, that is wanted in two places at once. */
export function overlapFlags(jobs: readonly PlannedJob[]): Map<string, Flag[]> {
  const flags = new Map<string, Flag[]>();
  for (const own of groupBy(jobs, (job) => job.driverId).values()) {
    for (const [job, other] of clashes(own))
      flags.set(job.id, [{ kind: "overlap", text: `It overlaps ${nameOf(other)}` }]);
  }
  for (const [vehicleId, own] of groupBy(jobs, (job) => job.vehicleId)) {
    if (vehicleId === null) continue;
    for (const [job, other] of clashes(own)) {
      if (other.driverId === job.driverId) continue;
      const flag: Flag = {
        kind: "overlap",
        text: `Another driver has the vehicle for ${nameOf(other)}`,
      };
      flags.set(job.id, [...(flags.get(job.id) ?? []), flag]);
    }
  }
  return flags;
}
