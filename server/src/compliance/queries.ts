import { can } from "@tjd/core/access/roles";
import { documentState } from "@tjd/core/compliance/expiry";
import type { Page } from "@tjd/core/contracts/common";
import type {
  ComplianceItem,
  ComplianceItemQuery,
  HeldDocument,
} from "@tjd/core/contracts/compliance";
import { dateIn } from "@tjd/core/time/calendar";
import type { Zone } from "@tjd/core/time/zones";
import { sql, type SelectQueryBuilder } from "kysely";
import type { z } from "zod";
import { firmOf, nameOf, regoOf } from "../db/names";
import { readPage } from "../db/paging";
import { prepared } from "../db/prepared";
import type { Db, NewRow, Row, RowChange, Schema } from "../db/schema";
import { fromJson } from "../db/table";
import type { Read } from "../http/context";
import { documentStateOf, dueOrderOf } from "./status-queries";

type ItemRow = Row<"complianceItems">;
export type NamedItemRow = ItemRow & {
  subjectName: string;
  odometerKm: number | null;
  timezone: Zone;
};

const ODOMETER = sql<number | null>`(select "odometerKm" from "vehicles" where "id" = "subjectId")`;
const SUBJECT_NAME = sql<string>`coalesce(
  ${nameOf("subjectId")}, ${regoOf("subjectId")}, ${firmOf("subjectId")})`;
const TIMEZONE = sql<Zone>`(select "timezone" from "organisations" where "id" = "orgId")`;
// Nobody needs telling that a former driver's licence, or a sold truck's service, has lapsed.
export const SUBJECT_IS_ACTIVE = sql<boolean>`not exists (select 1 from "users" where "id" = "subjectId" and "deactivatedAt" is not null)
  and not exists (select 1 from "vehicles" where "id" = "subjectId" and "active" = 0)`;

export function namedItems(db: Db): SelectQueryBuilder<Schema, "complianceItems", NamedItemRow> {
  return db
    .selectFrom("complianceItems")
    .selectAll()
    .select([SUBJECT_NAME.as("subjectName"), ODOMETER.as("odometerKm"), TIMEZONE.as("timezone")]);
}

function presentDocument(row: ItemRow): HeldDocument {
  return { ...row, fileKeys: fromJson(row.fileKeys), selfApproved: row.selfApproved === 1 };
}

export function mayOpenFiles(
  { caller }: Read,
  item: Pick<ItemRow, "subjectId" | "subjectType" | "status">,
): boolean {
  return (
    can(caller, "comply") ||
    // A withdrawn item may hold somebody else's papers.
    (item.subjectId === caller.id && item.status !== "withdrawn") ||
    (item.subjectType !== "user" && can(caller, "watch"))
  );
}

function presentItem(read: Read, row: NamedItemRow): ComplianceItem {
  const { orgId, subjectName, odometerKm, replacedById } = row;
  const state = documentState(row, dateIn(row.timezone, read.now), odometerKm);
  const document = presentDocument(row);
  return {
    ...document,
    orgId,
    subjectName,
    odometerKm,
    state,
    replacedById,
    fileKeys: mayOpenFiles(read, row) ? document.fileKeys : [],
  };
}

function visibleItems({
  db,
  caller,
}: Read): SelectQueryBuilder<Schema, "complianceItems", NamedItemRow> {
  const items = namedItems(db).where("orgId", "=", caller.orgId);
  return can(caller, "watch") ? items : items.where("subjectId", "=", caller.id);
}

export async function findItem(read: Read, id: string): Promise<ComplianceItem | undefined> {
  const row = await visibleItems(read).where("id", "=", id).executeTakeFirst();
  return row && presentItem(read, row);
}

/** The other current items of this one's kind and owner. */
export async function othersInForce(read: Read, item: ComplianceItem): Promise<ComplianceItem[]> {
  const rows = await visibleItems(read)
    .where("subjectId", "=", item.subjectId)
    .where("status", "=", "current")
    .where("kind", "=", item.kind)
    .where("id", "<>", item.id)
    .execute();
  return rows.map((row) => presentItem(read, row));
}

export async function itemsReplacedBy(read: Read, item: ComplianceItem): Promise<ComplianceItem[]> {
  const rows = await visibleItems(read)
    .where("subjectId", "=", item.subjectId)
    .where("status", "=", "archived")
    .where("replacedById", "=", item.id)
    .execute();
  return rows.map((row) => presentItem(read, row));
}

/** From when one licence was entered until the next was. */
export interface LicenceSpell {
  driverId: string;
  from: number;
  until: number;
  /** What would have governed in that time, had it never been entered. */
  licences: HeldDocument[];
}

export async function licencesButFor(db: Db, mistake: ComplianceItem): Promise<LicenceSpell> {
  const rows = await db
    .selectFrom("complianceItems")
    .selectAll()
    .where("subjectId", "=", mistake.subjectId)
    .where("kind", "=", "licence")
    .where((where) => where("status", "in", ["current", "archived"]).or("id", "=", mistake.id))
    .orderBy("createdAt")
    .orderBy("id")
    .execute();
  const place = rows.findIndex(({ id }) => id === mistake.id);
  const displaced = rows
    .filter(({ replacedById }) => replacedById === mistake.id)
    .map((row): ItemRow => ({ ...row, status: "current" }));
  return {
    driverId: mistake.subjectId,
    from: rows[place]!.createdAt,
    until: rows[place + 1]?.createdAt ?? Infinity,
    licences: [...displaced, ...rows.slice(0, place)].map(presentDocument),
  };
}

export function listItems(
  read: Read,
  query: z.output<typeof ComplianceItemQuery>,
): Promise<Page<ComplianceItem>> {
  let items = visibleItems(read).where("status", "=", query.status);
  if (query.kind) items = items.where("kind", "=", query.kind);
  if (query.subjectId) items = items.where("subjectId", "=", query.subjectId);
  const today = dateIn(read.caller.timezone, read.now);
  if (query.due) {
    items = items
      .where(documentStateOf("complianceItems", today), "<>", "current")
      .where(SUBJECT_IS_ACTIVE);
  }
  // The archive only grows, so it keeps the index's order.
  const order =
    query.status === "current" ? dueOrderOf("complianceItems", today) : sql.ref<string>("sortDate");
  return readPage(
    read.db.selectFrom(items.select(order.as("dueOrder")).as("items")).selectAll(),
    { by: "items.dueOrder", direction: "asc", isText: true },
    query,
    (row) => presentItem(read, row),
  );
}

const countingDocuments = (db: Db) =>
  db
    .selectFrom("complianceItems")
    .selectAll()
    .where((where) =>
      where("status", "=", "current").or(
        where("status", "=", "archived").and("kind", "=", "licence"),
      ),
    );

/** What governs these people and vehicles: current items, and deleted licences, which may still block. */
export async function documentsOf(db: Db, subjectIds: readonly string[]): Promise<HeldDocument[]> {
  if (subjectIds.length === 0) return [];
  const rows = await countingDocuments(db).where("subjectId", "in", subjectIds).execute();
  return rows.map(presentDocument);
}

const documentsHeldBy = prepared((db, { userId }: { userId: string }) =>
  db
    .selectFrom("complianceItems")
    .selectAll()
    .where("subjectId", "=", userId)
    .where((where) => where("status", "=", "current").or("kind", "=", "licence"))
    .where("status", "<>", "withdrawn")
    .orderBy("createdAt", "desc")
    .orderBy("id", "desc"),
);

/** The driver's own, newest first, renewals included. */
export async function ownDocuments({ db, caller }: Read): Promise<HeldDocument[]> {
  const rows = await documentsHeldBy.rows(db, { userId: caller.id });
  return rows.map(presentDocument);
}

export async function insertItem(db: Db, item: NewRow<"complianceItems">): Promise<void> {
  await db.insertInto("complianceItems").values(item).execute();
}

export async function updateItem(
  db: Db,
  id: string,
  change: RowChange<"complianceItems">,
): Promise<void> {
  await db
    .updateTable("complianceItems")
    .set((row) => ({ ...change, version: row("version", "+", 1) }))
    .where("id", "=", id)
    .execute();
}

export async function subjectExists(
  { db, caller }: Read,
  type: ItemRow["subjectType"],
  id: string,
): Promise<boolean> {
  if (type === "org") return id === caller.orgId;
  const table = type === "user" ? "users" : "vehicles";
  return !!(await db
    .selectFrom(table)
    .select("id")
    .where("id", "=", id)
    .where("orgId", "=", caller.orgId)
    .executeTakeFirst());
}
