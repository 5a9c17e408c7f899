import { sql } from "kysely";
import type { Db, Row } from "../db/schema";

/** A smaller file, or a placeholder, counts as this much, which bounds their number too. */
export const LEAST_COUNTED_BYTES = 50_000;

const IS_ATTACHED = sql<boolean>`exists (select 1 from attachments where attachments.key = media.key)`;
const IS_LOOSE = sql<boolean>`"looseSince" >= 0 and not ${IS_ATTACHED}`;
const LEAST = sql.lit(LEAST_COUNTED_BYTES);
const COUNTED_BYTES = sql<number>`coalesce(sum(case when bytes > ${LEAST} then bytes else ${LEAST} end), 0)`;

/** Of a person's files that no record names or, given `since`, of all that they have sent since. */
export async function bytesSentBy(db: Db, userId: string, since: number | null): Promise<number> {
  const own = db.selectFrom("media").where("uploaderId", "=", userId);
  const counted = since === null ? own.where(IS_LOOSE) : own.where("receivedAt", ">=", since);
  return (await counted.select(COUNTED_BYTES.as("total")).executeTakeFirstOrThrow()).total;
}

/** Takes attached files out of the sweep's sight for good, and gives how many. */
export async function settleAttached(db: Db, most: number): Promise<number> {
  const attached = await db
    .selectFrom("media")
    .select("key")
    .where(sql<boolean>`"looseSince" >= 0 and ${IS_ATTACHED}`)
    .limit(most)
    .execute();
  const keys = attached.map(({ key }) => key);
  if (keys.length > 0)
    await db.updateTable("media").set({ looseSince: null }).where("key", "in", keys).execute();
  return keys.length;
}

export interface Staleness {
  before: number;
  uploaderId?: string;
}

export async function staleKeys(
  db: Db,
  { before, uploaderId }: Staleness,
  most: number,
): Promise<string[]> {
  const rows = await db
    .selectFrom("media")
    .select("key")
    .where("looseSince", "<", before)
    .where(IS_LOOSE)
    .$if(uploaderId !== undefined, (all) => all.where("uploaderId", "=", uploaderId!))
    .limit(most)
    .execute();
  return rows.map(({ key }) => key);
}

/** Gives its hash. Should a record attach it meanwhile, the foreign key fails one of the two. */
export async function deleteIfLoose(db: Db, key: string): Promise<string | null | undefined> {
  const deleted = db.deleteFrom("media").where("key", "=", key).where(IS_LOOSE);
  return (await deleted.returning("sha256").executeTakeFirst())?.sha256;
}

/** Placeholders left out. */
export function looseFiles(db: Db): Promise<{ key: string; sha256: string }[]> {
  return db
    .selectFrom("media")
    .select(["key", "sha256"])
    .where(IS_LOOSE)
    .where("sha256", "is not", null)
    .$narrowType<{ sha256: string }>()
    .execute();
}

/** Takes all that is stored now out of the sweep's sight for good. */
export async function keepEveryFile(db: Db): Promise<void> {
  await db
    .updateTable("media")
    .set({ looseSince: null })
    .where("looseSince", "is not", null)
    .execute();
  await db.deleteFrom("fileRemovals").execute();
}

/** In any firm. */
export async function isHashInUse(db: Db, sha256: string): Promise<boolean> {
  const users = db.selectFrom("media").select("key").where("sha256", "=", sha256);
  return (await users.limit(1).executeTakeFirst()) !== undefined;
}

type Removal = Row<"fileRemovals">;

export function findRemoval(db: Db, sha256: string): Promise<Removal | undefined> {
  return db.selectFrom("fileRemovals").selectAll().where("sha256", "=", sha256).executeTakeFirst();
}

export function removalsBefore(db: Db, before: number, most: number): Promise<Removal[]> {
  const old = db.selectFrom("fileRemovals").selectAll().where("startedAt", "<", before);
  return old.limit(most).execute();
}

export async function saveRemoval(db: Db, removal: Removal): Promise<void> {
  await db
    .insertInto("fileRemovals")
    .values(removal)
    .onConflict((clash) => clash.column("sha256").doUpdateSet(removal))
    .execute();
}

/** False when another process has taken it. */
export async function takeRemoval(db: Db, { sha256, startedAt }: Removal): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom("fileRemovals")
    .where("sha256", "=", sha256)
    .where("startedAt", "=", startedAt)
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}
