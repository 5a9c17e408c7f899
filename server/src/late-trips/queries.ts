import { isFinished, type JobStatus } from "@tjd/core/jobs/states";
import type { Db, Row } from "../db/schema";

/** One driver's work on a job, up to the version that they had. */
type Trip = Pick<Row<"proofs">, "jobId" | "orgId" | "byUserId" | "jobVersion">;

interface Progress {
  status: JobStatus;
  /** When the driver last did something that applied. */
  at: number;
}

/** How far the job had got with a trip's driver, leaving out moves that they had not heard of. */
export async function progressBefore(db: Db, trip: Trip): Promise<Progress> {
  const events = await db
    .selectFrom("jobEvents")
    .select(["status", "at", "byUserId"])
    .where("jobId", "=", trip.jobId)
    .where("driverId", "=", trip.byUserId)
    .where("jobVersion", "<=", trip.jobVersion)
    .orderBy("sequence")
    .execute();
  const held = events.filter(({ status }) => status !== "draft" && !isFinished(status));
  return {
    status: held.at(-1)?.status ?? "scheduled",
    at: held.findLast(({ byUserId }) => byUserId === trip.byUserId)?.at ?? 0,
  };
}

/** What a trip's driver made for its job from then on and had refused, oldest first. */
export function refusedSince(db: Db, trip: Trip, at: number): Promise<Row<"refusedRecords">[]> {
  return db
    .selectFrom("refusedRecords")
    .selectAll()
    .where("jobId", "=", trip.jobId)
    .where("orgId", "=", trip.orgId)
    .where("userId", "=", trip.byUserId)
    .where("at", ">=", at)
    .orderBy("at")
    .orderBy("receivedAt")
    .orderBy("id")
    .execute();
}
