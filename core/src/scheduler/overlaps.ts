import { groupBy } from "../group-by";
import { byStart } from "../jobs/start";
import { unitIdsOf } from "../loads/assessment";
import { nameOf, type Facts, type PlannedJob } from "./facts";
import type { Flag } from "./flags";
import { endOf, type Projections } from "./projections";

/** For each job that overlaps a rival, the first such rival. */
function clashes(
  jobs: PlannedJob[],
  projections: Projections,
  areRivals: (a: PlannedJob, b: PlannedJob) => boolean = () => true,
): Map<PlannedJob, PlannedJob> {
  const found = new Map<PlannedJob, PlannedJob>();
  let running: PlannedJob[] = [];
  for (const job of jobs.sort(byStart)) {
    running = running.filter((other) => endOf(other, projections) > job.plannedStart);
    for (const other of running.filter((one) => areRivals(job, one))) {
      if (!found.has(job)) found.set(job, other);
      if (!found.has(other)) found.set(other, job);
    }
    running.push(job);
  }
  return found;
}

/** By job id: a driver, a truck or a trailer that is wanted in two places at once. */
export function overlapFlags(
  jobs: readonly PlannedJob[],
  projections: Projections,
  { units }: Facts,
): Map<string, Flag[]> {
  const flags = new Map<string, Flag[]>();
  const flag = ({ id }: PlannedJob, text: string): void =>
    void flags.set(id, [...(flags.get(id) ?? []), { kind: "overlap", text }]);

  for (const own of groupBy(jobs, (job) => job.driverId).values()) {
    for (const [job, other] of clashes(own, projections)) flag(job, `It overlaps ${nameOf(other)}`);
  }
  const uses = jobs.flatMap((job) => unitIdsOf(job).map((unitId) => ({ unitId, job })));
  for (const [unitId, ofUnit] of groupBy(uses, (use) => use.unitId)) {
    const sharing = ofUnit.map(({ job }) => job);
    for (const [job, other] of clashes(sharing, projections, (a, b) => a.driverId !== b.driverId)) {
      const rego = units.get(unitId)?.rego;
      const trailer = rego ? `trailer ${rego}` : "a trailer";
      const unit = unitId === job.vehicleId ? "the vehicle" : trailer;
      flag(job, `Another driver has ${unit} for ${nameOf(other)}`);
    }
  }
  return flags;
}
