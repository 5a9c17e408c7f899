import { isFinished, type JobStatus } from "@tjd/core/jobs/states";
import type { Db, Row } from "../db/schema";

interface Progress {
  status: JobStatus;
  /** When the driver last did something that applied. */
  at: number;
}

/** How far the job had got with a proof's driver, leaving out moves that they had not heard of. */
export async function progressBefore(db: Db, proof: Row<"proofs">): Promise<Progress> {
  const events = await db
    .selectFrom("jobEvents")
    .select(["status", "at", "byUserId"])
    .where("jobId", "=", proof.jobId)
    .where("driverId", "=", proof.byUserId)
    .where("jobVersion", "<=", proof.jobVersion)
    .orderBy("sequence")
    .execute();
  const held = events.filter(({ status }) => status !== "draft" && !isFinished(status));
  return {
    status: held.at(-1)?.status ?? "scheduled",
    at: held.findLast(({ byUserId }) => byUserId === proof.byUserId)?.at ?? 0,
  };
}

/** What a proof's driver made for its job from then on and had refused, oldest first. */
export function refusedSince(
  db: Db,
  proof: Row<"proofs">,
  at: number,
): Promise<Row<"refusedRecords">[]> {
  return db
    .selectFrom("refusedRecords")
    .selectAll()
    .where("jobId", "=", proof.jobId)
    .where("orgId", "=", proof.orgId)
    .where("userId", "=", proof.byUserId)
    .where("at", ">=", at)
    .orderBy("at")
    .orderBy("receivedAt")
    .orderBy("id")
    .execute();
}
