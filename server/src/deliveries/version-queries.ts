import { groupBy } from "@tjd/core/group-by";
import type { Db } from "../db/schema";
import type { VersionRow } from "../jobs/version-queries";

/** By job, at least the versions that these records name. */
export async function versionsOfJobs(
  db: Db,
  records: { jobId: string; jobVersion: number }[],
): Promise<Map<string, VersionRow[]>> {
  const rows = await db
    .selectFrom("jobs")
    .innerJoin("jobVersions as v", (join) =>
      join.onRef("v.ownerOrgId", "=", "jobs.ownerOrgId").onRef("v.number", "=", "jobs.number"),
    )
    .selectAll("v")
    .select("jobs.id as jobId")
    .where("jobs.id", "in", [...new Set(records.map(({ jobId }) => jobId))])
    .where("v.version", "in", [...new Set(records.map(({ jobVersion }) => jobVersion))])
    .execute();
  return groupBy(rows, ({ jobId }) => jobId);
}
