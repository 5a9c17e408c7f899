import { can } from "@tjd/core/access/roles";
import type { Page } from "@tjd/core/contracts/common";
import type { Shift, ShiftQuery } from "@tjd/core/contracts/shifts";
import { JOB_STATUSES, hasReached } from "@tjd/core/jobs/states";
import { shiftStatus } from "@tjd/core/shifts/blocks";
import { odometerInForce, type OdometerInForce } from "@tjd/core/shifts/readings";
import type { ShiftFlag } from "@tjd/core/shifts/states";
import type { CalendarDate } from "@tjd/core/time/calendar";
import { iso } from "@tjd/core/time/iso";
import type { Zone } from "@tjd/core/time/zones";
import { sql, type SelectQueryBuilder } from "kysely";
import type { z } from "zod";
import { nameOf, regoOf } from "../db/names";
import { readPage } from "../db/paging";
import { prepared } from "../db/prepared";
import type { Db, NewRow, Row, Schema } from "../db/schema";
import { fromJson, toJson } from "../db/table";
import type { Read } from "../http/context";
import { presentReceipt } from "../http/device-receipt";

export type ShiftRow = Row<"shifts">;
export type NamedShiftRow = ShiftRow & { driverName: string; vehicleRego: string };

const WORKED_STATUSES = JOB_STATUSES.filter((status) => hasReached(status, "at_pickup"));

export function presentShift(row: NamedShiftRow): Shift {
  return {
    ...row,
    ...presentReceipt(row),
    trailerIds: fromJson(row.trailerIds),
    startAt: iso(row.startAt),
    workStartAt: iso(row.workStartAt),
    endAt: iso(row.endAt),
    blocks: fromJson(row.blocks),
    override: row.override === null ? null : fromJson(row.override),
    flags: fromJson(row.flags),
    wrongReadings: fromJson(row.wrongReadings),
  };
}

export function namedShifts(db: Db): SelectQueryBuilder<Schema, "shifts", NamedShiftRow> {
  return db
    .selectFrom("shifts")
    .selectAll()
    .select([
      nameOf("driverId", "startAt", "receivedAt").as("driverName"),
      regoOf("vehicleId", "startAt", "receivedAt").as("vehicleRego"),
    ]);
}

/** The office sees its firm's shifts, and a driver their own. */
function visibleShifts({ db, caller }: Read): ReturnType<typeof namedShifts> {
  return can(caller, "watch")
    ? namedShifts(db).where("orgId", "=", caller.orgId)
    : namedShifts(db).where("driverId", "=", caller.id);
}

export function findVisibleShift(read: Read, id: string): Promise<NamedShiftRow | undefined> {
  return visibleShifts(read).where("id", "=", id).executeTakeFirst();
}

export function findShift(db: Db, id: string): Promise<NamedShiftRow | undefined> {
  return namedShifts(db).where("id", "=", id).executeTakeFirst();
}

export function listShifts(read: Read, query: z.output<typeof ShiftQuery>): Promise<Page<Shift>> {
  let shifts = visibleShifts(read);
  for (const field of ["status", "driverId", "vehicleId"] as const) {
    if (query[field]) shifts = shifts.where(field, "=", query[field]);
  }
  return readPage(shifts, { by: "shifts.startAt", direction: "desc" }, query, presentShift);
}

/** Shifts from two devices can overlap, so the newest alone may not be the one that is running. */
const OVERLAPPING_AT_MOST = 3;

const lastShifts = prepared((db, { driverId, at }: { driverId: string; at: number }) =>
  db
    .selectFrom("shifts")
    .selectAll()
    .where("driverId", "=", driverId)
    .where("startAt", "<=", at)
    .orderBy("startAt", "desc")
    .orderBy("id", "desc")
    .limit(OVERLAPPING_AT_MOST),
);

/** The driver's last few shifts to have started by then, newest first. */
export function shiftsStartedBy(db: Db, driverId: string, at: number): Promise<ShiftRow[]> {
  return lastShifts.rows(db, { driverId, at });
}

/** At the instant that one shift hands over to the next, it is the one still running. */
export function shiftCovering(newestFirst: ShiftRow[], at: number): ShiftRow | undefined {
  return (
    newestFirst.find(({ endAt }) => endAt === null || endAt > at) ??
    newestFirst.find(({ endAt }) => endAt === at)
  );
}

/** The shift that the driver was on at that instant, open, blocked or since closed. */
export async function shiftAt(db: Db, driverId: string, at: number): Promise<ShiftRow | undefined> {
  return shiftCovering(await shiftsStartedBy(db, driverId, at), at);
}

const endingAfter = prepared((db, { driverId, at }: { driverId: string; at: number }) =>
  namedShifts(db).where((where) =>
    where.or([
      where.and([where("driverId", "=", driverId), where("endAt", "is", null)]),
      where.and([where("driverId", "=", driverId), where("endAt", ">", at)]),
    ]),
  ),
);

/** The driver's shifts that are unfinished, or that ended after the instant. Oldest first. */
export async function shiftsEndingAfter(
  db: Db,
  driverId: string,
  at: number,
): Promise<NamedShiftRow[]> {
  const rows = await endingAfter.rows(db, { driverId, at });
  return rows.sort((a, b) => a.startAt - b.startAt);
}

/** The driver's last job step from this shift's start until their next one's. */
export async function lastJobStepAt(db: Db, shift: ShiftRow): Promise<number | null> {
  const { driverId, startAt } = shift;
  const { nextStart } = await db
    .selectFrom("shifts")
    .select(({ fn }) => fn.min<number | null>("workStartAt").as("nextStart"))
    .where("driverId", "=", driverId)
    .where("startAt", ">", startAt)
    .executeTakeFirstOrThrow();
  const step = await db
    .selectFrom("jobEvents")
    .select("at")
    .where("driverId", "=", driverId)
    .where("byUserId", "=", driverId)
    .where("at", ">=", startAt)
    .$if(nextStart !== null, (events) => events.where("at", "<", nextStart!))
    // A job can be accepted from home, so that is no sign of work.
    .where("status", "in", WORKED_STATUSES)
    .orderBy("at", "desc")
    .limit(1)
    .executeTakeFirst();
  return step?.at ?? null;
}

export type RunningShift = NamedShiftRow & { timezone: Zone };

/** Every organisation's unfinished shifts that lack a flag. */
function runningWithout(
  db: Db,
  flag: ShiftFlag,
): SelectQueryBuilder<Schema, "shifts", RunningShift> {
  return namedShifts(db)
    .select(({ selectFrom }) =>
      selectFrom("organisations")
        .select("timezone")
        .whereRef("organisations.id", "=", "orgId")
        .$asScalar()
        .$notNull()
        .as("timezone"),
    )
    .where("endAt", "is", null)
    .where("flags", "not like", `%"${flag}"%` as never);
}

export function unflaggedShiftsBegunBy(db: Db, at: number): Promise<RunningShift[]> {
  return runningWithout(db, "stale").where("startAt", "<=", at).execute();
}

/** Those whose driver has a licence on file, and no current one that lasts until `date`. */
export function unflaggedShiftsInDoubt(db: Db, date: CalendarDate): Promise<RunningShift[]> {
  const licences = db
    .selectFrom("complianceItems")
    .select("subjectId")
    .where("subjectId", "=", sql.ref<string>("shifts.driverId"))
    .where("kind", "=", "licence");
  const lasting = licences.where("status", "=", "current").where("expiresAt", ">=", date);
  return runningWithout(db, "licence_expired")
    .where(({ not, exists }) => not(exists(lasting)).and(exists(licences)))
    .execute();
}

/** In the order in which their drivers are locked. */
export function blockedShifts(db: Db, orgId: string): Promise<NamedShiftRow[]> {
  return namedShifts(db)
    .where("orgId", "=", orgId)
    .where("status", "=", "blocked")
    .orderBy("driverId")
    .execute();
}

type Derived = OdometerInForce & Pick<ShiftRow, "status">;
type Source = Pick<
  ShiftRow,
  "endAt" | "blocks" | "startOdometer" | "endOdometer" | "flags" | "wrongReadings"
>;
export type NewShiftRow = Omit<NewRow<"shifts">, keyof Derived>;

/** Stored so that lists and reports can filter and sort by what core says. */
function derivedFrom(row: Source): Derived {
  const [flags, wrongReadings] = [fromJson(row.flags), fromJson(row.wrongReadings)];
  return {
    ...odometerInForce({ ...row, flags, wrongReadings }),
    status: shiftStatus({ endAt: row.endAt, blocks: fromJson(row.blocks) }),
  };
}

export async function insertShift(db: Db, values: NewShiftRow): Promise<NamedShiftRow> {
  const row = { ...values, endAt: null, endOdometer: null, wrongReadings: toJson([]) };
  await db
    .insertInto("shifts")
    .values({ ...row, ...derivedFrom(row) })
    .execute();
  return (await findShift(db, values.id))!;
}

/** Gives the row as it now stands. The caller holds the driver's lock. */
export async function updateShift<Held extends ShiftRow>(
  db: Db,
  shift: Held,
  change: Partial<Omit<ShiftRow, keyof Derived>>,
): Promise<Held> {
  const row = await db
    .updateTable("shifts")
    .set({ ...change, ...derivedFrom({ ...shift, ...change }) })
    .where("id", "=", shift.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...shift, ...row };
}
