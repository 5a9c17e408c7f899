import type { FileFacts } from "@tjd/core/contracts/media";
import { iso } from "@tjd/core/time/iso";
import type { Db, NewRow, Row } from "../db/schema";

export function presentFile(row: Row<"media">): FileFacts {
  return {
    ...row,
    missing: row.sha256 === null,
    takenAt: iso(row.takenAt),
    uploadedAt: iso(row.receivedAt),
    passwordProtected: row.passwordProtected === 1,
  };
}

/** With no check of who may read them. */
export async function filesByKey(db: Db, keys: readonly string[]): Promise<Row<"media">[]> {
  if (keys.length === 0) return [];
  return db.selectFrom("media").selectAll().where("key", "in", keys).execute();
}

/** Adds a file, or fills its uploader's placeholder. A stored file is never replaced. */
export async function saveFile(db: Db, file: NewRow<"media">): Promise<Row<"media">> {
  await db
    .insertInto("media")
    .values(file)
    .onConflict((clash) =>
      clash
        .column("key")
        .doUpdateSet(file)
        .where("media.sha256", "is", null)
        .where("media.uploaderId", "=", file.uploaderId),
    )
    .execute();
  return db.selectFrom("media").selectAll().where("key", "=", file.key).executeTakeFirstOrThrow();
}

export async function attachmentsOf(
  db: Db,
  keys: readonly string[],
): Promise<Row<"attachments">[]> {
  if (keys.length === 0) return [];
  return db.selectFrom("attachments").selectAll().where("key", "in", keys).execute();
}

export async function insertAttachments(db: Db, rows: Row<"attachments">[]): Promise<void> {
  if (rows.length === 0) return;
  await db
    .insertInto("attachments")
    .values(rows)
    .onConflict((clash) => clash.doNothing())
    .execute();
}

/** Of these keys, those that the user uploaded or that the record already holds. */
export async function keysHeldBy(
  db: Db,
  keys: readonly string[],
  uploaderId: string,
  record: Omit<Row<"attachments">, "key">,
): Promise<string[]> {
  if (keys.length === 0) return [];
  const rows = await db
    .selectFrom("media")
    .select("key")
    .where("key", "in", keys)
    .where((where) =>
      where.or([
        where("uploaderId", "=", uploaderId),
        where.exists(
          where
            .selectFrom("attachments")
            .select("attachments.key")
            .whereRef("attachments.key", "=", "media.key")
            .where("subjectKind", "=", record.subjectKind)
            .where("subjectId", "=", record.subjectId),
        ),
      ]),
    )
    .execute();
  return rows.map((row) => row.key);
}

/** Of these keys, those whose bytes the same firm has attached to another record of this kind. */
export async function keysUsedElsewhere(
  db: Db,
  keys: readonly string[],
  record: Omit<Row<"attachments">, "key">,
): Promise<string[]> {
  const rows = await db
    .selectFrom("media")
    .select("key")
    .where("key", "in", keys)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom("media as twin")
          .innerJoin("attachments", "attachments.key", "twin.key")
          .select("twin.key")
          .whereRef("twin.orgId", "=", "media.orgId")
          .whereRef("twin.sha256", "=", "media.sha256")
          .where("subjectKind", "=", record.subjectKind)
          .where("subjectId", "<>", record.subjectId),
      ),
    )
    .execute();
  return rows.map((row) => row.key);
}
