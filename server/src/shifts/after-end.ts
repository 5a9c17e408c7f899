import { formatDayTime } from "@tjd/core/time/format";
import { iso } from "@tjd/core/time/iso";
import { audit } from "../audit/audit";
import { lastResumedAt } from "../fatigue/entry-queries";
import { recheckFatigue } from "../fatigue/recheck";
import type { Write } from "../http/context";
import { contradictEnd } from "./activity";
import { alertAbout, setFlag } from "./flags";
import { takeReading } from "./odometer";
import { lastJobStepAt, type NamedShiftRow } from "./queries";

interface ShiftEnded {
  before: NamedShiftRow;
  shift: NamedShiftRow;
  endAt: number;
  /** Given with an end that was typed afterwards. */
  reason?: string | undefined;
  /** A shift is starting, and rechecks the driver's hours once it is stored. */
  isPartOfStart?: boolean;
}

/** Gives the shift if it changed it. */
type Step = (write: Write, ended: ShiftEnded) => Promise<NamedShiftRow | void>;

const clearStaleFlag: Step = (write, { shift }) => setFlag(write, shift, "stale", false);

const takeEndReading: Step = async (write, { before, shift }) => {
  if (shift.endOdometer !== before.endOdometer) return takeReading(write, shift, "end_odometer");
};

const auditTypedEnd: Step = async (write, { before, shift, endAt, reason }) => {
  if (!reason) return;
  await audit(write, {
    action: "end time entered",
    subjectKind: "shift",
    subjectId: shift.id,
    before: { endAt: iso(before.endAt) },
    after: { endAt: iso(endAt), reason },
  });
};

/** The office's end closes earlier disputes, and is told to the driver. */
const followOfficeEnd: Step = async (write, { shift, endAt, reason }) => {
  const { id, name, timezone } = write.caller;
  if (shift.driverId === id || !reason) return;
  const undisputed = await setFlag(write, shift, "conflict", false);
  await alertAbout(write, shift, {
    kind: "shift_changed",
    occasion: `end ${endAt}`,
    audience: "driver",
    message: `${name} ended your shift at ${formatDayTime(timezone, endAt)}: ${reason}`,
  });
  return undisputed;
};

const holdTypedEndAgainstLaterWork: Step = async (write, { shift, endAt, reason }) => {
  if (!reason) return;
  const workedAt = Math.max(
    (await lastJobStepAt(write.db, shift)) ?? endAt,
    (await lastResumedAt(write.db, shift.id)) ?? endAt,
  );
  if (workedAt > endAt) return contradictEnd(write, shift, workedAt);
};

/** A typed end is rechecked as the amendment that it is. */
const recheckHours: Step = async (write, { before, shift, endAt, reason, isPartOfStart }) => {
  if (isPartOfStart || reason) return;
  await recheckFatigue(write, shift.driverId, Math.min(endAt, before.endAt ?? endAt));
};

/** All that follows a shift's end, or a correction of it, in order. */
const AFTER_AN_END: Step[] = [
  clearStaleFlag,
  takeEndReading,
  auditTypedEnd,
  followOfficeEnd,
  holdTypedEndAgainstLaterWork,
  recheckHours,
];

export async function followEnd(write: Write, ended: ShiftEnded): Promise<NamedShiftRow> {
  let { shift } = ended;
  for (const step of AFTER_AN_END) shift = (await step(write, { ...ended, shift })) ?? shift;
  return shift;
}
