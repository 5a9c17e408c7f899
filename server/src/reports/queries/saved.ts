import type { Page } from "@tjd/core/contracts/common";
import type { SavedReport } from "@tjd/core/contracts/reports";
import { iso } from "@tjd/core/time/iso";
import type { SelectQueryBuilder } from "kysely";
import { readPage } from "../../db/paging";
import type { Db, NewRow, Row, RowChange, Schema } from "../../db/schema";
import { fromJson } from "../../db/table";
import type { Read } from "../../http/context";

function present({ archivedAt: _archivedAt, ...row }: Row<"savedReports">): SavedReport {
  return {
    ...row,
    fields: fromJson(row.fields),
    filters: fromJson(row.filters),
    createdAt: iso(row.createdAt),
  };
}

function firmsReports({
  db,
  caller,
}: Read): SelectQueryBuilder<Schema, "savedReports", Row<"savedReports">> {
  return db
    .selectFrom("savedReports")
    .selectAll()
    .where("orgId", "=", caller.orgId)
    .where("archivedAt", "is", null);
}

export function listReports(
  read: Read,
  page: { cursor?: string; limit: number },
): Promise<Page<SavedReport>> {
  const order = { by: "savedReports.name", direction: "asc", isText: true } as const;
  return readPage(firmsReports(read), order, page, present);
}

export async function findReport(read: Read, id: string): Promise<SavedReport | undefined> {
  const row = await firmsReports(read).where("id", "=", id).executeTakeFirst();
  return row && present(row);
}

/** Undefined when the id is taken. */
export async function insertReport(
  db: Db,
  values: NewRow<"savedReports">,
): Promise<SavedReport | undefined> {
  const row = await db
    .insertInto("savedReports")
    .values(values)
    .onConflict((clash) => clash.doNothing())
    .returningAll()
    .executeTakeFirst();
  return row && present(row);
}

/** Undefined when someone else changed that version first. */
export async function updateReport(
  db: Db,
  { id, version }: SavedReport,
  change: RowChange<"savedReports">,
): Promise<SavedReport | undefined> {
  const row = await db
    .updateTable("savedReports")
    .set({ ...change, version: version + 1 })
    .where("id", "=", id)
    .where("version", "=", version)
    .returningAll()
    .executeTakeFirst();
  return row && present(row);
}
