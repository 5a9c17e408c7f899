import type { AuditEntry, AuditFilter, AuditQuery } from "@tjd/core/contracts/audit";
import type { Page } from "@tjd/core/contracts/common";
import { instantAt, plusDays } from "@tjd/core/time/calendar";
import { sql, type SelectQueryBuilder } from "kysely";
import { newId } from "../db/ids";
import { readPage, type PageOrder } from "../db/paging";
import type { Db, NewRow, Row, Schema } from "../db/schema";
import { fromJson } from "../db/table";
import type { Read } from "../http/context";
import { holdsPhrases } from "../jobs/search-queries";

export type StoredEntry = Omit<AuditEntry, "at" | "userName" | "about" | "names"> & {
  at: number;
  orgId: string;
};

export const NEWEST_FIRST: PageOrder = { by: "auditEntries.at", direction: "desc" };

export function parsed({ before, after, ...row }: Row<"auditEntries">): StoredEntry {
  return { ...row, before: before && fromJson(before), after: after && fromJson(after) };
}

function filtered(
  { db, caller }: Read,
  { from, to, cursor, ...filter }: Omit<AuditQuery, "limit">,
): SelectQueryBuilder<Schema, "auditEntries", object> {
  let entries = db.selectFrom("auditEntries").where("orgId", "=", caller.orgId);
  for (const field of ["subjectKind", "subjectId", "userId"] as const) {
    if (filter[field]) entries = entries.where(field, "=", filter[field]);
  }
  if (from) entries = entries.where("at", ">=", instantAt(caller.timezone, from));
  // A cursor is the nearer bound, and given both, a database may scan from the further one.
  if (to && !cursor)
    entries = entries.where("at", "<", instantAt(caller.timezone, plusDays(to, 1)));
  return entries;
}

/** By every filter but `search`. */
export function storedEntries(read: Read, query: AuditQuery): Promise<Page<StoredEntry>> {
  return readPage(filtered(read, query).selectAll(), NEWEST_FIRST, query, parsed);
}

/** The ids, within one page of the log, of entries whose text holds a phrase of each list or is not stored yet. */
export async function candidateIds(
  read: Read,
  query: AuditQuery,
  phrases: string[][],
): Promise<Page<string>> {
  const holdsEach = phrases.map(
    (anyOf) =>
      sql`(${sql.join(
        anyOf.map((phrase) => holdsPhrases([phrase])),
        sql` or `,
      )})`,
  );
  const isRuledOut = sql<1 | null>`(select 1 from "auditTexts"
    where "auditTexts".id = "auditEntries".id and not (${sql.join(holdsEach, sql` and `)}))`;
  const entries = filtered(read, query).select(["id", "at", isRuledOut.as("isRuledOut")]);
  const page = await readPage(entries, NEWEST_FIRST, query, (row) => row);
  return { ...page, items: page.items.filter((row) => !row.isRuledOut).map(({ id }) => id) };
}

export async function entriesById(db: Db, ids: string[]): Promise<StoredEntry[]> {
  const rows = await db
    .selectFrom("auditEntries")
    .selectAll()
    .where("id", "in", ids)
    .orderBy("at", "desc")
    .orderBy("id", "desc")
    .execute();
  return rows.map(parsed);
}

export async function holdsMoreThan(
  read: Read,
  filter: AuditFilter,
  most: number,
): Promise<boolean> {
  const next = filtered(read, filter).select("id").limit(1).offset(most);
  return (await next.executeTakeFirst()) !== undefined;
}

/** Of all firms. Ids rise with time, and one from a clock that ran ahead is passed over until then. */
export async function entriesAfterLastText(
  db: Db,
  afterId: string,
  limit: number,
): Promise<Row<"auditEntries">[]> {
  const present = newId();
  const last = await db
    .selectFrom("auditTexts")
    .select("id")
    .where("id", "<", present)
    .orderBy("id", "desc")
    .limit(1)
    .executeTakeFirst();
  return db
    .selectFrom("auditEntries")
    .selectAll()
    .where("id", ">", last && last.id > afterId ? last.id : afterId)
    .where("id", "<", present)
    .orderBy("id")
    .limit(limit)
    .execute();
}

export async function insertTexts(db: Db, texts: NewRow<"auditTexts">[]): Promise<void> {
  await db
    .insertInto("auditTexts")
    .values(texts)
    .onConflict((clash) => clash.doNothing())
    .execute();
}
