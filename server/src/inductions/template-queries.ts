import { can } from "@tjd/core/access/roles";
import type { Induction } from "@tjd/core/contracts/inductions";
import { isRequiredOf } from "@tjd/core/inductions/progress";
import type { Db, NewRow, Row, RowChange } from "../db/schema";
import { fromJson } from "../db/table";
import type { Read } from "../http/context";

type Current = Row<"inductions"> & Row<"inductionVersions">;

function presentInduction(row: Current, withKey: boolean): Induction {
  const { id, orgId, title, version, validMonths, redoBeforeVersion } = row;
  const { pages, pageFiles, questions } = fromJson(row.material);
  const slots = fromJson(row.slots);
  const key = withKey ? fromJson(row.answerKey) : null;
  return {
    id,
    orgId,
    title,
    version,
    validMonths,
    redoBeforeVersion,
    pages,
    pageFiles,
    slots,
    questions: key
      ? questions.map((question, place) => ({ ...question, answer: key[place] }))
      : questions,
    uploadsRequired: slots.filter((slot) => slot.required).length,
    driverIds: row.driverIds && fromJson(row.driverIds),
    active: row.active === 1,
  };
}

function currentRows(db: Db, orgId: string, id?: string): Promise<Current[]> {
  return db
    .selectFrom("inductions")
    .innerJoin("inductionVersions", (join) =>
      join
        .onRef("inductionId", "=", "id")
        .onRef("inductionVersions.version", "=", "inductions.version"),
    )
    .selectAll()
    .where("orgId", "=", orgId)
    .$if(!!id, (found) => found.where("id", "=", id!))
    .orderBy("createdAt")
    .orderBy("id")
    .execute();
}

/** The active inductions, without their answer keys. */
export async function activeInductions(db: Db, orgId: string, id?: string): Promise<Induction[]> {
  return (await currentRows(db, orgId, id))
    .filter((row) => row.active)
    .map((row) => presentInduction(row, false));
}

export async function requiredOfCaller({ db, caller }: Read, id?: string): Promise<Induction[]> {
  if (!can(caller, "drive")) return [];
  const required = (await activeInductions(db, caller.orgId, id)).filter((induction) =>
    isRequiredOf(induction, caller.id),
  );
  return required.map((induction) => ({
    ...induction,
    driverIds: induction.driverIds && [caller.id],
  }));
}

/** The office sees them all, and compliance their keys too. A driver sees those required of them. */
export async function visibleInductions(read: Read, id?: string): Promise<Induction[]> {
  const { db, caller } = read;
  if (!can(caller, "watch")) return requiredOfCaller(read, id);
  return (await currentRows(db, caller.orgId, id)).map((row) =>
    presentInduction(row, can(caller, "comply")),
  );
}

/** Default: the current version. */
export function findVersion(
  { db, caller }: Read,
  inductionId: string,
  version?: number,
): Promise<Row<"inductionVersions"> | undefined> {
  return db
    .selectFrom("inductionVersions")
    .innerJoin("inductions", "id", "inductionId")
    .selectAll("inductionVersions")
    .where("id", "=", inductionId)
    .where("orgId", "=", caller.orgId)
    .where((where) =>
      where("inductionVersions.version", "=", version ?? where.ref("inductions.version")),
    )
    .executeTakeFirst();
}

/** The version that a paper counts as: the current one, unless a redo was ordered after it was done. */
export async function versionOfPaper(
  db: Db,
  current: Row<"inductionVersions">,
  completedAt: number,
): Promise<Pick<Row<"inductionVersions">, "version" | "validMonths">> {
  const [redo, ...earlier] = await db
    .selectFrom("inductionVersions as published")
    .innerJoin("inductions", "id", "inductionId")
    .select(["published.version", "validMonths", "publishedAt"])
    .where("id", "=", current.inductionId)
    .whereRef("published.version", "<=", "redoBeforeVersion")
    .orderBy("published.version", "desc")
    .execute();
  if (redo!.publishedAt <= completedAt) return current;
  return earlier.find(({ publishedAt }) => publishedAt <= completedAt) ?? earlier.at(-1) ?? current;
}

export async function insertInduction(db: Db, induction: NewRow<"inductions">): Promise<void> {
  await db.insertInto("inductions").values(induction).execute();
}

export async function updateInduction(
  db: Db,
  id: string,
  change: RowChange<"inductions">,
): Promise<void> {
  await db.updateTable("inductions").set(change).where("id", "=", id).execute();
}

export async function insertVersion(db: Db, version: NewRow<"inductionVersions">): Promise<void> {
  await db.insertInto("inductionVersions").values(version).execute();
}

export async function arePeopleOf(db: Db, orgId: string, userIds: string[]): Promise<boolean> {
  if (userIds.length === 0) return true;
  const found = await db
    .selectFrom("users")
    .select("id")
    .where("orgId", "=", orgId)
    .where("id", "in", userIds)
    .execute();
  return found.length === new Set(userIds).size;
}
