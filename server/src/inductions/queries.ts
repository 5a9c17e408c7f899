import type { Upload } from "@tjd/core/inductions/attempts";
import type { Attempt } from "@tjd/core/inductions/progress";
import type { CalendarDate } from "@tjd/core/time/calendar";
import { newId } from "../db/ids";
import type { Db, NewRow, Row, RowChange } from "../db/schema";

type Record = Row<"inductionRecords">;
type FileChange = Pick<RowChange<"inductionFiles">, "status" | "reason">;

export async function insertRecord(db: Db, record: NewRow<"inductionRecords">): Promise<void> {
  await db.insertInto("inductionRecords").values(record).execute();
}

export async function updateRecord(
  db: Db,
  id: string,
  change: RowChange<"inductionRecords">,
): Promise<void> {
  await db
    .updateTable("inductionRecords")
    .set((row) => ({ ...change, version: row("version", "+", 1) }))
    .where("id", "=", id)
    .execute();
}

export async function insertFiles(
  db: Db,
  recordId: string,
  files: (Upload & Required<FileChange>)[],
): Promise<void> {
  if (files.length === 0) return;
  await db
    .insertInto("inductionFiles")
    .values(files.map((file) => ({ ...file, recordId, id: newId() })))
    .execute();
}

export async function updateFiles(
  db: Db,
  recordId: string,
  keys: string[],
  change: RowChange<"inductionFiles">,
): Promise<void> {
  if (keys.length === 0) return;
  await db
    .updateTable("inductionFiles")
    .set(change)
    .where("recordId", "=", recordId)
    .where("key", "in", keys)
    .execute();
}

export async function insertReview(db: Db, review: NewRow<"inductionReviews">): Promise<void> {
  await db.insertInto("inductionReviews").values(review).execute();
}

/** Marks the earlier, decided attempts that this approval outlasts, and gives their ids. */
export async function overtakeEarlier(
  db: Db,
  approved: Pick<
    Record,
    "id" | "userId" | "inductionId" | "inductionVersion" | "completedAt" | "expiresAt"
  >,
): Promise<string[]> {
  const rows = await db
    .updateTable("inductionRecords")
    .set({ overtaken: 1 })
    .where("userId", "=", approved.userId)
    .where("inductionId", "=", approved.inductionId)
    .where("id", "<>", approved.id)
    .where("overtaken", "=", 0)
    .where("stage", "<>", "pending")
    .where("completedAt", "<=", approved.completedAt)
    .where("inductionVersion", "<=", approved.inductionVersion)
    .where((where) => where("stage", "<>", "approved").or("expiresAt", "<=", approved.expiresAt))
    .returning("id")
    .execute();
  return rows.map(({ id }) => id);
}

/** Makes one driver's attempts at one induction count again, and gives them newest first. */
export async function reviveAttempts(
  db: Db,
  { userId, inductionId }: Pick<Record, "userId" | "inductionId">,
): Promise<Record[]> {
  const rows = await db
    .updateTable("inductionRecords")
    .set({ overtaken: 0 })
    .where("userId", "=", userId)
    .where("inductionId", "=", inductionId)
    .where("stage", "<>", "withdrawn")
    .returningAll()
    .execute();
  return rows.sort(
    (one, other) => other.completedAt - one.completedAt || other.id.localeCompare(one.id),
  );
}

export type CountedAttempt = Attempt & Pick<Record, "id" | "userId" | "inductionId">;

/** Oldest first. `lapsingBy` skips the drivers who have nothing that ends by then or must be redone. */
export function attemptsThatCount(
  db: Db,
  orgId: string,
  lapsingBy?: CalendarDate,
): Promise<CountedAttempt[]> {
  const counted = db
    .selectFrom("inductionRecords")
    .where("inductionRecords.orgId", "=", orgId)
    .where("overtaken", "=", 0);
  const inDoubt = (date: CalendarDate) =>
    counted
      .innerJoin("inductions", "inductions.id", "inductionId")
      .select("userId")
      .where((where) =>
        where("expiresAt", "<=", date).or("inductionVersion", "<", where.ref("redoBeforeVersion")),
      );
  return counted
    .select(["id", "userId", "inductionId", "stage", "inductionVersion", "expiresAt"])
    .$if(!!lapsingBy, (attempts) => attempts.where("userId", "in", inDoubt(lapsingBy!)))
    .orderBy("completedAt")
    .orderBy("id")
    .execute();
}
