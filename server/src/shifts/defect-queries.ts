import { can } from "@tjd/core/access/roles";
import type { Page } from "@tjd/core/contracts/common";
import type { Defect, DefectQuery } from "@tjd/core/contracts/shifts";
import type { FaultName } from "@tjd/core/shifts/blocks";
import { iso } from "@tjd/core/time/iso";
import type { SelectQueryBuilder } from "kysely";
import type { z } from "zod";
import { nameOf, regoOf } from "../db/names";
import { readPage } from "../db/paging";
import { prepared } from "../db/prepared";
import type { Db, NewRow, Row, Schema } from "../db/schema";
import { fromJson } from "../db/table";
import type { Read, Write } from "../http/context";

type DefectRow = Row<"defects"> & Pick<Defect, "vehicleRego" | "openedByName" | "clearedByName">;

function presentDefect(row: DefectRow): Defect {
  return {
    ...row,
    critical: row.critical === 1,
    photoKeys: fromJson(row.photoKeys),
    openedAt: iso(row.openedAt),
    clearedAt: iso(row.clearedAt),
  };
}

function defectsOf(db: Db, orgId: string): SelectQueryBuilder<Schema, "defects", DefectRow> {
  return db
    .selectFrom("defects")
    .selectAll()
    .select([
      regoOf("vehicleId", "openedAt", "receivedAt").as("vehicleRego"),
      nameOf("openedBy", "openedAt", "receivedAt").as("openedByName"),
      nameOf<string | null>("clearedBy", "clearedAt").as("clearedByName"),
    ])
    .where("orgId", "=", orgId);
}

/** A driver sees the defects that they opened. The rest reach them, without names, in the pull. */
function visibleDefects({ db, caller }: Read): ReturnType<typeof defectsOf> {
  const defects = defectsOf(db, caller.orgId);
  return can(caller, "watch") ? defects : defects.where("openedBy", "=", caller.id);
}

export async function findDefect(read: Read, id: string): Promise<Defect | undefined> {
  const row = await visibleDefects(read).where("id", "=", id).executeTakeFirst();
  return row && presentDefect(row);
}

export function listDefects(
  read: Read,
  query: z.output<typeof DefectQuery>,
): Promise<Page<Defect>> {
  let defects = visibleDefects(read);
  if (query.open !== undefined)
    defects = defects.where("clearedAt", query.open ? "is" : "is not", null);
  for (const field of ["vehicleId", "shiftId"] as const) {
    if (query[field]) defects = defects.where(field, "=", query[field]);
  }
  return readPage(defects, { by: "defects.openedAt", direction: "desc" }, query, presentDefect);
}

export async function openDefects(db: Db, orgId: string): Promise<Defect[]> {
  const rows = await defectsOf(db, orgId)
    .where("clearedAt", "is", null)
    .orderBy("openedAt")
    .orderBy("id")
    .execute();
  return rows.map(presentDefect);
}

/** The open defects that these units already had at that instant. */
export async function defectsOpenAt(
  db: Db,
  orgId: string,
  vehicleIds: readonly string[],
  at: number,
): Promise<Defect[]> {
  if (vehicleIds.length === 0) return [];
  const rows = await defectsOf(db, orgId)
    .where("vehicleId", "in", vehicleIds)
    .where((where) => where.or([where("openedAt", "<=", at), where("receivedAt", "<=", at)]))
    .where("clearedAt", "is", null)
    .orderBy("openedAt")
    .execute();
  return rows.map(presentDefect);
}

/** These units' open defects that the server had heard of by then. */
export async function openDefectsHeardBy(
  db: Db,
  orgId: string,
  vehicleIds: readonly string[],
  at: number,
): Promise<Defect[]> {
  if (vehicleIds.length === 0) return [];
  const rows = await defectsOf(db, orgId)
    .where("vehicleId", "in", vehicleIds)
    .where("receivedAt", "<=", at)
    .where("clearedAt", "is", null)
    .execute();
  return rows.map(presentDefect);
}

/** The defects that these units had at any time in a period, cleared since or not. */
export async function defectsDuring(
  db: Db,
  orgId: string,
  vehicleIds: readonly string[],
  { from, to }: { from: number; to: number },
): Promise<Defect[]> {
  if (vehicleIds.length === 0) return [];
  const rows = await defectsOf(db, orgId)
    .where("vehicleId", "in", vehicleIds)
    .where("openedAt", "<=", to)
    .where((where) => where.or([where("clearedAt", "is", null), where("clearedAt", ">=", from)]))
    .orderBy("openedAt")
    .orderBy("id")
    .execute();
  return rows.map(presentDefect);
}

const newDefect = prepared((db, values: NewRow<"defects">) =>
  db.insertInto("defects").values(values),
);

export async function insertDefect(db: Db, values: NewRow<"defects">): Promise<void> {
  await newDefect.send(db, values);
}

/** False when it has been cleared already. */
export async function markCleared(
  { db, caller, now }: Write,
  id: string,
  clearedNote: string,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable("defects")
    .set({ clearedAt: now, clearedBy: caller.id, clearedNote })
    .where("id", "=", id)
    .where("clearedAt", "is", null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows === 1n;
}

export interface Clearance extends FaultName {
  byUserId: string;
  byName: string;
  note: string;
  at: number;
}

export function lastClearance(
  db: Db,
  vehicleId: string,
  text: string,
): Promise<Clearance | undefined> {
  return db
    .selectFrom("defects")
    .select([
      "vehicleId",
      "text",
      "clearedBy as byUserId",
      "clearedNote as note",
      "clearedAt as at",
    ])
    .select(nameOf("clearedBy", "clearedAt").as("byName"))
    .where("vehicleId", "=", vehicleId)
    .where("text", "=", text)
    .where("critical", "=", 1)
    .where("clearedAt", "is not", null)
    .orderBy("clearedAt", "desc")
    .limit(1)
    .$castTo<Clearance>()
    .executeTakeFirst();
}

/** The driver's own open defects that the server had not received by then. */
export function defectsSentSince(
  db: Db,
  { orgId, driverId }: { orgId: string; driverId: string },
  at: number,
): Promise<FaultName[]> {
  return db
    .selectFrom("defects")
    .select(["vehicleId", "text"])
    .where("orgId", "=", orgId)
    .where("clearedAt", "is", null)
    .where("openedBy", "=", driverId)
    .where("receivedAt", ">", at)
    .execute();
}

export async function markDropped(
  db: Db,
  trailerIds: string[],
  droppedNote: string,
): Promise<void> {
  await db
    .updateTable("defects")
    .set({ droppedNote })
    .where("vehicleId", "in", trailerIds)
    .where("critical", "=", 1)
    .where("clearedAt", "is", null)
    .returning("id")
    .execute();
}
