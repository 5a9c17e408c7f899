import { can } from "@tjd/core/access/roles";
import { DUE_WITHIN_DAYS, DUE_WITHIN_KM, documentState } from "@tjd/core/compliance/expiry";
import type { Page } from "@tjd/core/contracts/common";
import type {
  ComplianceItem,
  ComplianceItemQuery,
  HeldDocument,
} from "@tjd/core/contracts/compliance";
import { dateIn, plusDays, type CalendarDate } from "@tjd/core/time/calendar";
import type { Zone } from "@tjd/core/time/zones";
import { sql, type SelectQueryBuilder } from "kysely";
import type { z } from "zod";
import { firmOf, nameOf, regoOf } from "../db/names";
import { readPage } from "../db/paging";
import type { Db, NewRow, Row, RowChange, Schema } from "../db/schema";
import { fromJson } from "../db/table";
import type { Read } from "../http/context";

type ItemRow = Row<"complianceItems">;
export type NamedItemRow = ItemRow & {
  subjectName: string;
  odometerKm: number | null;
  timezone: Zone;
};

const ODOMETER = sql<number | null>`(select "odometerKm" from "vehicles" where "id" = "subjectId")`;
const KM_LEFT = sql<number | null>`"dueOdometerKm" - ${ODOMETER}`;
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
  item: Pick<ItemRow, "subjectId" | "subjectType">,
): boolean {
  return (
    can(caller, "comply") ||
    item.subjectId === caller.id ||
    (item.subjectType !== "user" && can(caller, "watch"))
  );
}

function presentItem(read: Read, row: NamedItemRow): ComplianceItem {
  const { orgId, subjectName, odometerKm } = row;
  const state = documentState(row, dateIn(row.timezone, read.now), odometerKm);
  const document = presentDocument(row);
  return {
    ...document,
    orgId,
    subjectName,
    odometerKm,
    state,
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

/** An item's place in the register: its date, unless the odometer has made it due sooner. */
const dueOrder = (today: CalendarDate) =>
  sql<string>`case when "dueOdometerKm" is null then "sortDate"
    when ${KM_LEFT} <= 0 then ''
    when ${KM_LEFT} <= ${DUE_WITHIN_KM} and "sortDate" > ${today} then ${today}
    else "sortDate" end`;

export function listItems(
  read: Read,
  query: z.output<typeof ComplianceItemQuery>,
): Promise<Page<ComplianceItem>> {
  let items = visibleItems(read).where("status", "=", query.status);
  if (query.kind) items = items.where("kind", "=", query.kind);
  if (query.subjectId) items = items.where("subjectId", "=", query.subjectId);
  const today = dateIn(read.caller.timezone, read.now);
  if (query.due) {
    const dueBy = plusDays(today, DUE_WITHIN_DAYS);
    items = items
      .where(sql<boolean>`("sortDate" <= ${dueBy} or ${KM_LEFT} <= ${DUE_WITHIN_KM})`)
      .where(SUBJECT_IS_ACTIVE);
  }
  // The archive only grows, so it keeps the index's order.
  const order = query.status === "current" ? dueOrder(today) : sql.ref<string>("sortDate");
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

/** The driver's own, newest first, renewals included. */
export async function ownDocuments({ db, caller }: Read): Promise<HeldDocument[]> {
  const rows = await db
    .selectFrom("complianceItems")
    .selectAll()
    .where("subjectId", "=", caller.id)
    .where((where) => where("status", "=", "current").or("kind", "=", "licence"))
    .orderBy("createdAt", "desc")
    .orderBy("id", "desc")
    .execute();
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
