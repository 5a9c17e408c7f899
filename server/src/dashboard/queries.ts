import type { JobStatus } from "@tjd/core/jobs/states";
import type { Db } from "../db/schema";

interface StatusCount {
  status: JobStatus;
  count: number;
}

/** A status may come more than once. */
export function countJobs(db: Db, orgId: string, finishedSince: number): Promise<StatusCount[]> {
  const counts = db
    .selectFrom("jobs")
    .select((rows) => ["status", rows.fn.countAll<number>().as("count")])
    .groupBy("status");
  const carried = counts.where("assigneeOrgId", "=", orgId);
  const subcontracted = counts
    .where("ownerOrgId", "=", orgId)
    .whereRef("ownerOrgId", "<>", "assigneeOrgId");
  // Each part reads an index of only the jobs that it counts, so history costs nothing.
  return [carried, subcontracted]
    .flatMap((jobs) => [
      // Every job passes the second test. It leads SQLite to the index of unfinished jobs.
      jobs.where("finishedAt", "is", null).where("windowStart", ">=", 0),
      jobs.where("finishedAt", ">=", finishedSince),
    ])
    .reduce((all, part) => all.unionAll(part))
    .execute();
}

export async function hasAny(
  db: Db,
  table: "vehicles" | "checklistTemplates" | "jobCounters",
  orgId: string,
): Promise<boolean> {
  return (
    (await db
      .selectFrom(table)
      .select("orgId")
      .where("orgId", "=", orgId)
      .limit(1)
      .executeTakeFirst()) !== undefined
  );
}
