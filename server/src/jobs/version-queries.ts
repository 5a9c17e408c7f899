import { JOB_TERMS, type JobTerm } from "@tjd/core/jobs/versions";
import type { Db, Row } from "../db/schema";
import type { Caller, Scope } from "../http/context";

export type VersionRow = Row<"jobVersions">;
export type JobTerms = Pick<VersionRow, JobTerm>;

export function termsOf(source: JobTerms): JobTerms {
  return Object.fromEntries(JOB_TERMS.map((term) => [term, source[term]])) as JobTerms;
}

/** Only `insertJob` and `updateJob` call this, so no change to a job can miss it. */
export async function insertVersion(
  { db, now, caller }: Scope & { caller?: Caller },
  job: Row<"jobs">,
): Promise<void> {
  const { ownerOrgId, number, version } = job;
  const made = { at: now, byUserId: caller?.id ?? null, byOrgId: caller?.orgId ?? null };
  await db
    .insertInto("jobVersions")
    .values({ ownerOrgId, number, version, ...termsOf(job), ...made })
    .execute();
}

/** Oldest first. They hold every carrier's plan: check what the reader may see. */
export function versionsOf(
  db: Db,
  job: Pick<VersionRow, "ownerOrgId" | "number">,
): Promise<VersionRow[]> {
  return db
    .selectFrom("jobVersions")
    .selectAll()
    .where("ownerOrgId", "=", job.ownerOrgId)
    .where("number", "=", job.number)
    .orderBy("version")
    .execute();
}
