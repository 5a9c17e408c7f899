import type { LoadDecision } from "@tjd/core/contracts/loads";
import { iso } from "@tjd/core/time/iso";
import { firmOf, nameOf } from "../db/names";
import type { Db, NewRow, Row, RowChange } from "../db/schema";
import { fromJson } from "../db/table";

export type CheckRow = Row<"loadChecks"> & { driverName: string; firmName: string };

/** Each job's attempts, oldest first. */
export async function checkRowsOf(db: Db, jobIds: readonly string[]): Promise<CheckRow[]> {
  if (jobIds.length === 0) return [];
  return db
    .selectFrom("loadChecks")
    .selectAll()
    .select(nameOf("driverId", "submittedAt", "receivedAt").as("driverName"))
    .select(firmOf("loadChecks.orgId", "submittedAt", "receivedAt").as("firmName"))
    .where("jobId", "in", jobIds)
    .orderBy("jobId")
    .orderBy("attempt")
    .execute();
}

const LAST_CHECKS = 20;

/** Newest first. */
export function lastChecksBy(
  db: Db,
  { orgId, driverId }: { orgId: string; driverId: string },
  since: number,
): Promise<Row<"loadChecks">[]> {
  return db
    .selectFrom("loadChecks")
    .selectAll()
    .where("orgId", "=", orgId)
    .where("submittedAt", ">=", since)
    .where("driverId", "=", driverId)
    .orderBy("submittedAt", "desc")
    .limit(LAST_CHECKS)
    .execute();
}

export type QueuedCheck = Pick<CheckRow, "id" | "queue">;

export function queuesOf(db: Db, checkIds: string[]): Promise<QueuedCheck[]> {
  return db.selectFrom("loadChecks").select(["id", "queue"]).where("id", "in", checkIds).execute();
}

export async function insertCheck(db: Db, check: NewRow<"loadChecks">): Promise<void> {
  await db.insertInto("loadChecks").values(check).execute();
}

export async function updateCheck(
  db: Db,
  id: string,
  change: Pick<RowChange<"loadChecks">, "state" | "queue">,
): Promise<void> {
  await db.updateTable("loadChecks").set(change).where("id", "=", id).execute();
}

export async function insertDecision(db: Db, decision: NewRow<"loadDecisions">): Promise<void> {
  await db.insertInto("loadDecisions").values(decision).execute();
}

export async function decisionsOf(db: Db, jobIds: readonly string[]): Promise<LoadDecision[]> {
  if (jobIds.length === 0) return [];
  const rows = await db
    .selectFrom("loadDecisions")
    .selectAll()
    .select(nameOf<string | null>("byUserId", "at", "receivedAt").as("byName"))
    .where("jobId", "in", jobIds)
    .orderBy("receivedAt")
    // Within one millisecond, "approved" sorts ahead of all that can follow it.
    .orderBy("outcome")
    .execute();
  return rows.map((row) => ({
    ...row,
    changes: fromJson(row.changes),
    withdrawn: row.withdrawn === 1,
    at: iso(row.at),
  }));
}

export function lastVoidingOf(db: Db, { id, jobId }: CheckRow): Promise<Row<"loadDecisions">> {
  return db
    .selectFrom("loadDecisions")
    .selectAll()
    .where("jobId", "=", jobId)
    .where("checkId", "=", id)
    .where("outcome", "=", "voided")
    .orderBy("receivedAt", "desc")
    .limit(1)
    .executeTakeFirstOrThrow();
}

/** The dangerous goods licences of one driver and of the firm's vehicles. */
export function goodsLicencesOf(
  db: Db,
  orgId: string,
  driverId: string,
): Promise<{ subjectId: string; expiresAt: string }[]> {
  return db
    .selectFrom("complianceItems")
    .select(["subjectId", "sortDate as expiresAt"])
    .where("orgId", "=", orgId)
    .where("status", "=", "current")
    .where("kind", "=", "dangerous_goods")
    .where((where) =>
      where.or([where("subjectType", "=", "vehicle"), where("subjectId", "=", driverId)]),
    )
    .execute();
}

/** The firm's unfinished jobs that this driver or this vehicle is booked for. */
export function openJobsSharing(
  db: Db,
  orgId: string,
  driverId: string,
  vehicleId: string | null,
): Promise<Row<"jobs">[]> {
  return (
    db
      .selectFrom("jobs")
      .selectAll()
      .where("assigneeOrgId", "=", orgId)
      .where("finishedAt", "is", null)
      // Every job passes this. It leads SQLite to the index of unfinished jobs.
      .where("windowStart", ">=", 0)
      .where((where) =>
        where.or([where("driverId", "=", driverId), where("vehicleId", "=", vehicleId)]),
      )
      .execute()
  );
}
