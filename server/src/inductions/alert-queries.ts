import type { Zone } from "@tjd/core/time/zones";
import type { Identified, Subject, Watch } from "../alerts/causes";
import type { Db, Row } from "../db/schema";

export type RecordFacts = Row<"inductionRecords"> &
  Pick<Row<"inductions">, "active" | "driverIds" | "redoBeforeVersion"> &
  Pick<Row<"users">, "name" | "role" | "extraRoles" | "deactivatedAt"> & {
    title: string;
    timezone: Zone;
  };

const liveRecords = (db: Db) =>
  db.selectFrom("inductionRecords as record").where("record.overtaken", "=", 0);

const recordsBy =
  (column: "userId" | "orgId"): Watch["bearsOn"] =>
  (db, ids) =>
    liveRecords(db).select("id").where(column, "in", ids).execute();

function recordsOfInductions(db: Db, ids: string[]): Promise<Identified[]> {
  return liveRecords(db)
    .select("id")
    .where("orgId", "in", db.selectFrom("inductions").select("orgId").where("id", "in", ids))
    .where("inductionId", "in", ids)
    .execute();
}

/** With the same drivers' other attempts, as only one of them governs. */
async function withOtherAttempts(db: Db, ids: string[]): Promise<Identified[]> {
  const drivers = db.selectFrom("inductionRecords").select("userId").where("id", "in", ids);
  const others = await liveRecords(db).select("id").where("userId", "in", drivers).execute();
  return [...ids.map((id) => ({ id })), ...others];
}

export const RECORD: Subject<RecordFacts> = {
  name: "induction record",
  owns: ({ subject }) => subject === "induction",
  watches: {
    inductionRecords: { columns: ["stage", "overtaken", "expiresAt"], bearsOn: withOtherAttempts },
    inductions: {
      columns: ["active", "driverIds", "redoBeforeVersion"],
      bearsOn: recordsOfInductions,
    },
    users: { columns: ["deactivatedAt", "role", "extraRoles"], bearsOn: recordsBy("userId") },
    organisations: { columns: ["timezone"], bearsOn: recordsBy("orgId") },
  },
  load: (db, ids) =>
    db
      .selectFrom("inductionRecords as record")
      .innerJoin("users", "users.id", "userId")
      .innerJoin("organisations", "organisations.id", "record.orgId")
      .innerJoin("inductions", "inductions.id", "record.inductionId")
      .innerJoin("inductionVersions as taken", (join) =>
        join
          .onRef("taken.inductionId", "=", "record.inductionId")
          .onRef("taken.version", "=", "inductionVersion"),
      )
      .selectAll("record")
      .select(["inductions.active", "driverIds", "redoBeforeVersion", "title", "timezone"])
      .select(["users.name", "role", "extraRoles", "deactivatedAt"])
      .where("record.id", "in", ids)
      .execute(),
};

/** The attempts that bear on this one's driver and induction, oldest first. */
export function attemptsBeside(
  db: Db,
  { userId, inductionId }: RecordFacts,
): Promise<Row<"inductionRecords">[]> {
  return liveRecords(db)
    .selectAll()
    .where("userId", "=", userId)
    .where("inductionId", "=", inductionId)
    .orderBy("completedAt")
    .orderBy("id")
    .execute();
}
