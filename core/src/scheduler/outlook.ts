import { describeLimit } from "../fatigue/explain";
import type { JobProjection } from "../fatigue/plan";
import { isHistoryConfirmed } from "../fatigue/record";
import type { Span } from "../fatigue/spans";
import { formatKg } from "../fields/numbers";
import { groupBy } from "../group-by";
import { payloadLimitKg } from "../loads/weight";
import { dateIn } from "../time/calendar";
import { formatDayTime } from "../time/format";
import { DAY } from "../time/units";
import { classFlags, driverFlags, unitFlags } from "./crew-flags";
import { nameOf, type DriverFacts, type Facts, type PlannedJob, type UnitFacts } from "./facts";
import { worstFirst, type Flag } from "./flags";
import { overlapFlags } from "./overlaps";
import { projectionsOf, type Projections } from "./projections";

export interface Outlook {
  endAt: number | null;
  breaks: Span[];
  flags: Flag[];
  earliestStart: number | null;
}

function fatigueFlags(
  job: PlannedJob,
  projection: JobProjection | undefined,
  driver: DriverFacts,
  untimed: PlannedJob[],
  facts: Facts,
): Flag[] {
  if (!projection)
    return [
      { kind: "fatigue_unchecked", text: "Fatigue not checked: the job has no work duration" },
    ];
  const { limit, earliestStart } = projection;
  if (limit) {
    const tooLong = earliestStart === null ? ", and the job is too long for any start" : "";
    const at = formatDayTime(facts.zone, limit.at);
    return [
      {
        kind: "fatigue",
        text: `${driver.name} would pass the limit of ${describeLimit(limit)} on ${at}${tooLong}`,
      },
    ];
  }
  const uncounted = untimed.find((other) => Math.abs(job.plannedStart - other.plannedStart) < DAY);
  const gap = uncounted
    ? `${nameOf(uncounted)} has no work duration`
    : !isHistoryConfirmed(driver.fatigue, facts.now) &&
      `${driver.name}'s work history is incomplete`;
  return gap ? [{ kind: "fatigue_partial", text: `Fatigue partly checked: ${gap}` }] : [];
}

function bookingFlags(
  { plannedStart, windowStart, windowEnd, weightKg }: PlannedJob,
  endAt: number,
  limitKg: number | null,
): Flag[] {
  const flags: Flag[] = [];
  if (weightKg !== undefined && limitKg !== null && weightKg > limitKg) {
    flags.push({
      kind: "overweight",
      text: `${formatKg(weightKg)} is over the payload limit of ${formatKg(limitKg)}`,
    });
  }
  if (windowEnd !== undefined && endAt > windowEnd)
    flags.push({ kind: "outside_window", text: "It would end after the latest delivery" });
  else if (windowStart !== undefined && plannedStart < windowStart)
    flags.push({ kind: "outside_window", text: "It starts before the earliest pickup" });
  return flags;
}

function outlookOf(
  job: PlannedJob,
  projection: JobProjection | undefined,
  driver: DriverFacts,
  facts: Facts,
): Outlook {
  const endAt = projection?.endAt ?? job.plannedStart;
  // With no duration, the job may run until its latest delivery.
  const lastAt = projection ? endAt - 1 : Math.max(endAt, job.windowEnd ?? endAt);
  const days = {
    today: dateIn(facts.zone, facts.now),
    lastDay: dateIn(facts.zone, Math.max(facts.now, lastAt)),
  };
  const units = [job.vehicleId ?? "", ...job.trailerIds].flatMap(
    (id): UnitFacts | [] => facts.units.get(id) ?? [],
  );
  return {
    endAt: projection?.endAt ?? null,
    breaks: projection?.breaks ?? [],
    earliestStart: projection?.earliestStart ?? null,
    flags: [
      ...driverFlags(driver, days),
      ...units.flatMap((unit) => unitFlags(unit, days)),
      ...classFlags(driver, units, days.today),
      ...bookingFlags(job, endAt, payloadLimitKg(units)),
    ],
  };
}

/**
 * Each job's id and outlook, worked out as they are asked for. A job whose driver is not among
 * the facts only counts for overlaps.
 */
export function* outlooksOf(
  jobs: readonly PlannedJob[],
  facts: Facts,
  projections: Projections = new Map(projectionsOf(jobs, facts)),
): Generator<[string, Outlook]> {
  const overlaps = overlapFlags(jobs, projections, facts);
  for (const [driverId, own] of groupBy(jobs, (job) => job.driverId)) {
    const driver = facts.drivers.get(driverId);
    if (!driver) continue;
    const untimed = own.filter((job) => job.workMinutes === null);
    for (const job of own) {
      const projection = projections.get(job.id);
      const outlook = outlookOf(job, projection, driver, facts);
      const flags = [
        ...outlook.flags,
        ...fatigueFlags(job, projection, driver, untimed, facts),
        ...(overlaps.get(job.id) ?? []),
      ];
      yield [job.id, { ...outlook, flags: worstFirst(flags) }];
    }
  }
}
