import type { ShiftEnding } from "@tjd/core/shifts/states";
import { formatDateTime } from "@tjd/core/time/format";
import { amendShiftTime } from "../fatigue/amendments";
import type { Write } from "../http/context";
import { followEnd } from "./after-end";
import { recordEvent } from "./event-queries";
import { updateShift, type NamedShiftRow } from "./queries";

interface Closing {
  endAt: number;
  ending: ShiftEnding;
  endOdometer?: number | null | undefined;
  /** Given with an end that was typed afterwards. */
  typed?: { reason: string; madeAt: number; selfApproved?: boolean } | undefined;
  isPartOfStart?: boolean;
}

const SUMMARIES: Record<ShiftEnding, string> = {
  ended: "Ended",
  entered: "End time entered afterwards",
  abandoned: "Abandoned while blocked",
  vehicle_changed: "Ended to change vehicle",
  access_ended: "Ended with the driver's access",
};

/** Closes a shift, or moves the end of a closed one. The earlier end stays in its history. */
export async function closeShift(
  write: Write,
  before: NamedShiftRow,
  { endAt, ending, endOdometer, typed, isPartOfStart }: Closing,
): Promise<NamedShiftRow> {
  const { caller, now } = write;
  const reason = typed?.reason;
  const store = (): Promise<NamedShiftRow> =>
    updateShift(write.db, before, {
      endAt,
      ending,
      endEnteredAt: ending === "entered" ? now : null,
      countsUntil: null,
      endOdometer: before.endOdometer ?? endOdometer ?? null,
    });
  const { id: shiftId, driverId, endAt: fromAt } = before;
  const change = { shiftId, driverId, edge: "end" as const, fromAt, toAt: endAt };
  const shift = await (typed ? amendShiftTime(write, { ...change, ...typed }, store) : store());

  const when = (at: number): string => formatDateTime(caller.timezone, at);
  const by = { byUserId: caller.id, note: reason };
  await recordEvent(
    write,
    shift,
    before.endAt === null
      ? { ...by, kind: "closed", at: endAt, summary: SUMMARIES[ending] }
      : {
          ...by,
          kind: "end_corrected",
          at: now,
          summary: `End moved from ${when(before.endAt)} to ${when(endAt)}`,
        },
  );
  return followEnd(write, { before, shift, endAt, reason, isPartOfStart });
}
