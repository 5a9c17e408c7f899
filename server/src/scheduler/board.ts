import type { Board, BoardQuery } from "@tjd/core/contracts/scheduler";
import { LIMITS } from "@tjd/core/limits";
import { driverFlags, inductionFlags, unitFlags } from "@tjd/core/scheduler/crew-flags";
import type { Facts, PlannedJob } from "@tjd/core/scheduler/facts";
import { worstFirst } from "@tjd/core/scheduler/flags";
import { outlooksOf, type Outlook } from "@tjd/core/scheduler/outlook";
import { endOf, projectionsOf } from "@tjd/core/scheduler/projections";
import { dateIn, instantAt, plusDays } from "@tjd/core/time/calendar";
import { isPowered } from "@tjd/core/vehicles/types";
import { setImmediate as nextTurn } from "node:timers/promises";
import type { z } from "zod";
import { isActiveDriver } from "../accounts/queries";
import type { Read } from "../http/context";
import { inductionGaps } from "../inductions/grid";
import { factsAbout, planBegins, plannedJobOf } from "./facts";
import { presentBoardJob } from "./present";
import { deliveredJobs, earliestDrafts, peopleOf, plannedJobs, unitsOf } from "./queries";

const JOBS_PER_TURN = 25;

/** Projecting a large fleet's week takes long enough that other requests must not wait for it. */
async function inTurns<Value>(pending: Iterable<[string, Value]>): Promise<Map<string, Value>> {
  const byJob = new Map<string, Value>();
  for (const [id, value] of pending) {
    if (byJob.set(id, value).size % JOBS_PER_TURN === 0) await nextTurn();
  }
  return byJob;
}

/** A job that runs past the period's end, `to`, may overlap one that starts after it. */
async function outlooksUntil(
  { db, caller }: Read,
  to: number,
  jobs: PlannedJob[],
  facts: Facts,
): Promise<Map<string, Outlook>> {
  const projections = await inTurns(projectionsOf(jobs, facts));
  const lastEnd = jobs.reduce((last, job) => Math.max(last, endOf(job, projections)), to);
  const next = lastEnd > to ? await plannedJobs(db, caller.orgId, { from: to, to: lastEnd }) : [];
  return inTurns(outlooksOf([...jobs, ...next.map(plannedJobOf)], facts, projections));
}

export async function readBoard(read: Read, query: z.output<typeof BoardQuery>): Promise<Board> {
  const {
    db,
    now,
    caller: { orgId, timezone },
  } = read;
  const from = instantAt(timezone, query.from);
  const to = instantAt(timezone, plusDays(query.from, query.days));
  const planned = await plannedJobs(db, orgId, { from: planBegins(now, from), to });
  const delivered = await deliveredJobs(db, orgId, { from, to });
  const drafts = await earliestDrafts(db, orgId, LIMITS.pageItems + 1);

  // Someone who has left, or a retired truck, keeps a row for as long as jobs are on it.
  const inUse = new Set([...planned, ...delivered].flatMap((job) => [job.driverId, job.vehicleId]));
  const drivers = (await peopleOf(db, orgId)).filter(
    (row) => isActiveDriver(row) || inUse.has(row.id),
  );
  const units = await unitsOf(db, orgId);
  const facts = await factsAbout(read, drivers, units);
  const outlooks = await outlooksUntil(read, to, planned.map(plannedJobOf), facts);
  const today = dateIn(timezone, now);
  const gaps = await inductionGaps(read, today);
  const days = { today, lastDay: today };

  const inPeriod = planned.filter(
    (job) => job.plannedStart >= from || (outlooks.get(job.id)?.endAt ?? 0) > from,
  );
  return {
    drivers: [...facts.drivers].map(([id, driver]) => ({
      id,
      name: driver.name,
      active: driver.active,
      flags: worstFirst([
        ...driverFlags(driver, days),
        ...inductionFlags(driver.name, gaps.get(id)),
      ]),
    })),
    vehicles: units
      .filter((unit) => isPowered(unit) && (unit.active || inUse.has(unit.id)))
      .map(({ id, rego, active }) => ({
        id,
        name: rego,
        active: active === 1,
        flags: worstFirst(unitFlags(facts.units.get(id)!, days)),
      })),
    jobs: [...inPeriod, ...delivered, ...drafts.slice(0, LIMITS.pageItems)].map((job) =>
      presentBoardJob(job, outlooks.get(job.id)),
    ),
    moreDrafts: drafts.length > LIMITS.pageItems,
  };
}
