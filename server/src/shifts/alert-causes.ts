import type { ShiftEvent } from "@tjd/core/contracts/shifts";
import { formatKm } from "@tjd/core/fields/numbers";
import type { Block } from "@tjd/core/shifts/gate";
import { standingBlocks } from "@tjd/core/shifts/standing-blocks";
import {
  ODOMETER_FLAGS,
  queriedReading,
  STALE_AFTER,
  type ShiftFlag,
} from "@tjd/core/shifts/states";
import { formatDayTime } from "@tjd/core/time/format";
import { organisationOf } from "../accounts/organisation-queries";
import type { Cause, Ending, TrueAlert } from "../alerts/causes";
import type { Db } from "../db/schema";
import { fromJson } from "../db/table";
import type { Scope } from "../http/context";
import { nextShift, SHIFT, type ShiftFacts } from "./alert-queries";
import { openDefectsHeardBy } from "./defect-queries";
import { eventsOf } from "./event-queries";
import { describeBlocks } from "./inspection";
import { regosAt } from "./regos";

const isFlagged = (shift: ShiftFacts, flag: ShiftFlag): boolean =>
  fromJson(shift.flags).includes(flag);

function about({ id, orgId, driverId }: ShiftFacts, alert: Omit<TrueAlert, "orgId">): TrueAlert {
  return { ...alert, orgId, shiftId: id, driverId };
}

async function lastBlocking(db: Db, shiftId: string): Promise<ShiftEvent | undefined> {
  return (await eventsOf(db, shiftId)).findLast(({ kind }) => kind === "blocked");
}

async function blocksLeft(
  db: Db,
  closed: ShiftFacts,
  nextUnitIds: string[] | null,
): Promise<Block[]> {
  const blocks = fromJson(closed.blocks);
  const unitIds = blocks.flatMap((block) => block.vehicleId ?? []);
  // Its check may have arrived after its end, which can also be moved.
  const blocking = await lastBlocking(db, closed.id);
  const heardBy = Math.max(
    closed.endAt!,
    blocking ? Date.parse(blocking.receivedAt) : closed.receivedAt,
  );
  return standingBlocks(
    blocks,
    await openDefectsHeardBy(db, closed.orgId, unitIds, heardBy),
    nextUnitIds,
  );
}

async function blocksOf(db: Db, shift: ShiftFacts): Promise<Block[]> {
  const blocks = fromJson(shift.blocks);
  if (shift.endAt === null || blocks.length === 0) return blocks;
  const next = await nextShift(db, shift);
  return blocksLeft(db, shift, next ? [next.vehicleId, ...fromJson(next.trailerIds)] : null);
}

async function blockedAlert(scope: Scope, shift: ShiftFacts, blocks: Block[]): Promise<TrueAlert> {
  const blocking = await lastBlocking(scope.db, shift.id);
  const occurredAt = blocking ? Date.parse(blocking.at) : shift.startAt;
  const regos = await regosAt(
    scope,
    blocks.flatMap((block) => block.vehicleId ?? []),
    occurredAt,
  );
  const state =
    shift.endAt === null
      ? "is blocked by a critical fail"
      : "left a shift with a critical fail that still stands";
  return about(shift, {
    occasion: shift.checkId,
    occurredAt,
    message: `${shift.driverName} ${state}: ${describeBlocks(blocks, regos)}`,
  });
}

async function howUnblocked(db: Db, shift: ShiftFacts, checkId: string): Promise<string> {
  if (checkId !== shift.checkId) return "A later check follows";
  if (fromJson(shift.blocks).length > 0) {
    const isTakenOver = (await blocksLeft(db, shift, null)).length > 0;
    return isTakenOver ? "A later check follows" : "The shift has ended, with no defect open";
  }
  return shift.override ? `Overridden: ${fromJson(shift.override).byName}` : "No longer blocked";
}

export const shiftBlocked: Cause<"critical_fail", ShiftFacts> = {
  kind: "critical_fail",
  subject: SHIFT,
  isReworded: true,
  async find(shift, scope) {
    const blocks = await blocksOf(scope.db, shift);
    return {
      alerts: blocks.length > 0 ? [await blockedAlert(scope, shift, blocks)] : [],
      otherwise: ({ occasion }) => howUnblocked(scope.db, shift, occasion),
    };
  },
};

export const shiftStale: Cause<"shift_stale", ShiftFacts> = {
  kind: "shift_stale",
  subject: SHIFT,
  async find(shift, { db }) {
    async function otherwise(): Promise<string> {
      const closing = (await eventsOf(db, shift.id)).findLast(({ kind }) => kind === "closed");
      return closing ? `Ended by ${closing.byName}` : "Its start was corrected";
    }
    if (!isFlagged(shift, "stale")) return { alerts: [], otherwise };
    const { driverName, vehicleRego, startAt } = shift;
    const began = formatDayTime((await organisationOf(db, shift.orgId)).timezone, startAt);
    const message = `${driverName}'s shift in ${vehicleRego} has been open since ${began}`;
    return { alerts: [about(shift, { message, occurredAt: startAt + STALE_AFTER })], otherwise };
  },
};

export const readingQueried: Cause<"odometer_flag", ShiftFacts> = {
  kind: "odometer_flag",
  subject: SHIFT,
  find: (shift, { db }) => ({
    alerts: ODOMETER_FLAGS.filter((which) => isFlagged(shift, which)).map((which) =>
      about(shift, {
        occasion: which,
        occurredAt: (which === "end_odometer" ? shift.endAt : null) ?? shift.startAt,
        message: `${shift.driverName} read ${formatKm(queriedReading(shift, which))} on ${shift.vehicleRego}, whose last reading was ${formatKm(shift.vehicleKm)}`,
      }),
    ),
    async otherwise() {
      const events = await eventsOf(db, shift.id);
      return (
        events.findLast(({ kind }) => kind.startsWith("odometer_"))?.summary ?? "No longer queried"
      );
    },
  }),
};

export const conflictSettled: Ending<ShiftFacts> = {
  kind: "shift_conflict",
  subject: SHIFT,
  resolution(shift, { occasion }) {
    if (!isFlagged(shift, "conflict")) return "End time entered by the office";
    const disputesAnOldEnd = occasion.startsWith("after ") && occasion !== `after ${shift.endAt}`;
    return disputesAnOldEnd ? "The end time was changed" : null;
  },
};

export const overrideOvertaken: Ending<ShiftFacts> = {
  kind: "shift_changed",
  subject: SHIFT,
  resolution: ({ checkId, endAt }, { occasion, createdAt }) =>
    occasion.startsWith(checkId) && endAt !== null && createdAt < endAt
      ? "The shift has ended"
      : null,
};
