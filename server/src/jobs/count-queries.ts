import { JOB_STATUSES, type JobStatus } from "@tjd/core/jobs/states";
import { dateIn, instantAt } from "@tjd/core/time/calendar";
import type { SelectQueryBuilder } from "kysely";
import type { Db, Schema } from "../db/schema";
import type { Read } from "../http/context";

type Jobs = SelectQueryBuilder<Schema, "jobs", object>;

export function startOfToday({ caller: { timezone }, now }: Read): number {
  return instantAt(timezone, dateIn(timezone, now));
}

/** Those that a firm carries, and those that it gave to a partner. Each side has its own indexes. */
function jobsOf(db: Db, orgId: string): Jobs[] {
  const jobs = db.selectFrom("jobs");
  return [
    jobs.where("assigneeOrgId", "=", orgId),
    jobs.where("ownerOrgId", "=", orgId).whereRef("ownerOrgId", "<>", "assigneeOrgId"),
  ];
}

export function finishedJobs(db: Db, orgId: string, from: number): Jobs[] {
  return jobsOf(db, orgId).map((side) => side.where("finishedAt", ">=", from));
}

function unfinishedJobs(db: Db, orgId: string): Jobs[] {
  // Every job passes the second test. It leads SQLite to the index of unfinished jobs.
  return jobsOf(db, orgId).map((side) =>
    side.where("finishedAt", "is", null).where("windowStart", ">=", 0),
  );
}

/** The jobs of the views "unfinished" and "finished_today", by status. History costs nothing. */
export async function countJobs(read: Read): Promise<Record<JobStatus, number>> {
  const { db, caller } = read;
  const parts = await [
    ...unfinishedJobs(db, caller.orgId),
    ...finishedJobs(db, caller.orgId, startOfToday(read)),
  ]
    .map((jobs) =>
      jobs.select((rows) => ["status", rows.fn.countAll<number>().as("count")]).groupBy("status"),
    )
    .reduce((all, part) => all.unionAll(part))
    .execute();
  const counts = Object.fromEntries(JOB_STATUSES.map((status) => [status, 0])) as Record<
    JobStatus,
    number
  >;
  for (const { status, count } of parts) counts[status] += count;
  return counts;
}
