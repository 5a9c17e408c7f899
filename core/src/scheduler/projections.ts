import { projectPlan, type JobProjection, type PlannedWork } from "../fatigue/plan";
import { clipSpans, totalOf } from "../fatigue/spans";
import { groupBy } from "../group-by";
import { byStart } from "../jobs/start";
import { hasReached } from "../jobs/states";
import { MINUTE } from "../time/units";
import type { DriverFacts, Facts, PlannedJob } from "./facts";

/** By job id. A job has none without a work duration, or if its driver is not among the facts. */
export type Projections = ReadonlyMap<string, JobProjection>;

/** A job under way has only the rest of its duration still to do. */
function workToDo(job: PlannedJob, { fatigue }: DriverFacts, now: number): PlannedWork[] {
  const { id, plannedStart, workMinutes } = job;
  if (workMinutes === null) return [];
  if (!hasReached(job.status, "at_pickup"))
    return [{ id, startAt: plannedStart, workMin: workMinutes }];
  const doneMin = Math.floor(
    totalOf(clipSpans(fatigue.work, Math.min(plannedStart, now), now)) / MINUTE,
  );
  return [
    { id, startAt: Math.min(plannedStart, now), workMin: Math.max(0, workMinutes - doneMin) },
  ];
}

/** Plays out each driver's jobs, one driver at a time as they are asked for. */
export function* projectionsOf(
  jobs: readonly PlannedJob[],
  { drivers, now }: Facts,
): Generator<[string, JobProjection]> {
  for (const [driverId, own] of groupBy(jobs, (job) => job.driverId)) {
    const driver = drivers.get(driverId);
    if (!driver) continue;
    const work = own.sort(byStart).flatMap((job) => workToDo(job, driver, now));
    for (const projection of projectPlan(driver.fatigue, work, now))
      yield [projection.id, projection];
  }
}

/** Until when a job holds its driver, truck and trailers. With no projection, for its first minute. */
export function endOf(job: PlannedJob, projections: Projections): number {
  return projections.get(job.id)?.endAt ?? job.plannedStart + MINUTE;
}
