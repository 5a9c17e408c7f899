import { nameOf } from "../db/names";
import { fromJson } from "../db/table";
import type { Read } from "../http/context";

/** The audit entry that keeps the flags which a dispatcher saw, and their reason for going ahead. */
export const DESPITE_RED_FLAGS = "scheduled despite red flags";

interface AnsweredFlags {
  at: number;
  byName: string;
  flags: string[];
  reason: string;
}

/** Those of the caller's firm for one job, oldest first. */
export async function redFlagsAnswered(
  { db, caller }: Read,
  jobId: string,
): Promise<AnsweredFlags[]> {
  const entries = await db
    .selectFrom("auditEntries")
    .select(["at", "after", nameOf("auditEntries.userId", "at").as("byName")])
    .where("subjectId", "=", jobId)
    .where("orgId", "=", caller.orgId)
    .where("action", "=", DESPITE_RED_FLAGS)
    .orderBy("at")
    .orderBy("id")
    .execute();
  return entries.map(({ after, ...made }) => ({ ...fromJson(after!), ...made }) as AnsweredFlags);
}
