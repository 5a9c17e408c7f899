import type { JobStatus } from "@tjd/core/jobs/states";
import type { Db, Row } from "../db/schema";
import type { OfferRow } from "./offer-queries";

/** The last offer of a job that a firm had accepted, and that went back to its owner. */
export function lastReturnedBy(
  db: Db,
  jobId: string,
  carrierId: string,
): Promise<OfferRow | undefined> {
  return db
    .selectFrom("jobOffers")
    .selectAll()
    .where("jobId", "=", jobId)
    .where("toOrgId", "=", carrierId)
    .where("status", "=", "returned")
    .orderBy("createdAt", "desc")
    .orderBy("id", "desc")
    .limit(1)
    .executeTakeFirst();
}

/** How far a job had got when this driver last held it. */
export async function lastStatusWith(db: Db, jobId: string, driverId: string): Promise<JobStatus> {
  const event = await db
    .selectFrom("jobEvents")
    .select("status")
    .where("jobId", "=", jobId)
    .where("driverId", "=", driverId)
    .where("status", "<>", "draft")
    .orderBy("sequence", "desc")
    .limit(1)
    .executeTakeFirst();
  return event?.status ?? "draft";
}

/** A driver's steps that reached the server after their firm's offer ended, oldest first. */
export function stepsRefusedSince(
  db: Db,
  offer: OfferRow,
  driverId: string,
): Promise<Row<"refusedRecords">[]> {
  return db
    .selectFrom("refusedRecords")
    .selectAll()
    .where("jobId", "=", offer.jobId)
    .where("orgId", "=", offer.toOrgId)
    .where("userId", "=", driverId)
    .where("kind", "=", "job_event")
    .where("receivedAt", ">=", offer.changedAt)
    .orderBy("at")
    .orderBy("id")
    .execute();
}
