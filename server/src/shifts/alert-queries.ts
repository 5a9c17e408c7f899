import { sql } from "kysely";
import type { Identified, Subject } from "../alerts/causes";
import { nameOf, regoOf } from "../db/names";
import type { Db, Row } from "../db/schema";
import { namedShifts, type NamedShiftRow, type ShiftRow } from "./queries";

export type ShiftFacts = NamedShiftRow & { vehicleKm: number };

/** With the shift before each, whose blocks a new check may take over. */
async function withPrevious(db: Db, ids: string[]): Promise<Identified[]> {
  const previousId = sql<string | null>`(select id from shifts earlier
    where earlier."driverId" = shifts."driverId" and (earlier."startAt", earlier.id) < (shifts."startAt", shifts.id)
    order by earlier."startAt" desc, earlier.id desc limit 1)`;
  const rows = await db
    .selectFrom("shifts")
    .select(previousId.as("previousId"))
    .where("id", "in", ids)
    .execute();
  return [...ids, ...rows.flatMap((row) => row.previousId ?? [])].map((id) => ({ id }));
}

/** Any defect of the firm's may be what blocks them. */
function blockedInFirmOf(db: Db, defectIds: string[]): Promise<Identified[]> {
  const firms = db
    .selectFrom("defects")
    .select("orgId")
    .where("id", "in", defectIds)
    .where("clearedAt", "is not", null);
  return db
    .selectFrom("alerts")
    .select("refId as id")
    .where("orgId", "in", firms)
    .where("kind", "=", "critical_fail")
    .where("resolvedAt", "is", null)
    .whereRef("refId", "=", "shiftId")
    .execute();
}

export const SHIFT: Subject<ShiftFacts> = {
  name: "shift",
  owns: ({ defectId, heldRecordId }) => !defectId && !heldRecordId,
  watches: {
    shifts: { columns: ["endAt", "checkId", "blocks", "flags"], bearsOn: withPrevious },
    defects: { columns: ["clearedAt"], bearsOn: blockedInFirmOf },
  },
  load: (db, ids) =>
    namedShifts(db)
      .select(
        sql<number>`(select "odometerKm" from vehicles where vehicles.id = "vehicleId")`.as(
          "vehicleKm",
        ),
      )
      .where("id", "in", ids)
      .execute(),
};

export function nextShift(
  db: Db,
  { id, driverId, startAt }: ShiftRow,
): Promise<ShiftRow | undefined> {
  return db
    .selectFrom("shifts")
    .selectAll()
    .where("driverId", "=", driverId)
    .where(sql<boolean>`("startAt", id) > (${startAt}, ${id})`)
    .orderBy("startAt")
    .orderBy("id")
    .limit(1)
    .executeTakeFirst();
}

export type DefectFacts = Row<"defects"> & {
  rego: string;
  openedByName: string;
  clearedByName: string | null;
  /** How many checks of its shift were blocked at the instant that it was opened. */
  checksBlocked: number;
};

const CHECKS_BLOCKED = sql<number>`(select count(*) from "shiftEvents"
  where "shiftEvents"."shiftId" = defects."shiftId" and kind = 'blocked' and at = "openedAt")`;

export const DEFECT: Subject<DefectFacts> = {
  name: "defect",
  owns: ({ defectId }) => !!defectId,
  watches: { defects: { columns: ["clearedAt", "droppedNote"] } },
  load: (db, ids) =>
    db
      .selectFrom("defects")
      .selectAll()
      .select([
        regoOf("vehicleId", "openedAt", "receivedAt").as("rego"),
        nameOf("openedBy", "openedAt", "receivedAt").as("openedByName"),
        nameOf<string | null>("clearedBy").as("clearedByName"),
        CHECKS_BLOCKED.as("checksBlocked"),
      ])
      .where("id", "in", ids)
      .execute(),
};
