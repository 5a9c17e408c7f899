import { can } from "@tjd/core/access/roles";
import { seesRecordsBy } from "@tjd/core/jobs/rights";
import type { Read } from "../http/context";
import { findVisibleJob } from "../jobs/access";
import { originOf } from "./queries";

/** Whoever made a record may read it, as may their office and the office that owns its job. */
export async function mayRead(
  read: Read,
  table: "proofs" | "failedDeliveries",
  id: string,
): Promise<boolean> {
  const { caller } = read;
  const origin = await originOf(read.db, table, id);
  if (!origin) return false;
  if (!can(caller, "watch")) return origin.byUserId === caller.id;
  if (origin.orgId === caller.orgId) return true;
  const job = await findVisibleJob(read, origin.jobId);
  return job !== undefined && seesRecordsBy(origin.orgId, job, caller);
}
