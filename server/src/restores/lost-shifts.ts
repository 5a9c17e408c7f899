import { isRefusal, type RefusalCode } from "@tjd/core/refusals";
import { formatDateTime } from "@tjd/core/time/format";
import { raiseAlert } from "../alerts/raise";
import { logEntry } from "../fatigue/entries";
import type { Write } from "../http/context";
import type { Evidence, Input } from "../http/route";
import { wasStartRefused } from "./queries";

const NAMES_WHAT_IS_LOST: RefusalCode[] = ["not_found", "not_a_powered_vehicle", "not_a_trailer"];

interface ShiftTimes {
  workStartAt?: number;
  previousEndAt?: number | null;
}

/** A shift that a restore has left without its truck or checklist was still worked. */
export async function countLostShift(
  write: Write,
  { kind, at = write.now, shiftId }: Evidence,
  { body }: Input,
  outcome: unknown,
): Promise<void> {
  if (!isRefusal(outcome) || !NAMES_WHAT_IS_LOST.includes(outcome.code) || !shiftId) return;
  const { workStartAt = at, previousEndAt } = body as ShiftTimes;

  if (kind === "shift_checklist") {
    const { id: driverId, orgId, name, timezone } = write.caller;
    await logEntry(write, { kind: "work", startAt: workStartAt });
    await raiseAlert(write, {
      kind: "shift_lost",
      orgId,
      refId: shiftId,
      audience: "both",
      driverId,
      message:
        `${name}'s shift of ${formatDateTime(timezone, at)} could not be put back after the restore ` +
        `(${outcome.reason}). Its hours still count. If it has not ended, a new shift must be started.`,
    });
  }
  if (kind === "shift_end" && (await wasStartRefused(write, shiftId))) {
    // The end that this one corrects has already stopped the count.
    if (previousEndAt && previousEndAt < at)
      await logEntry(write, { kind: "work", startAt: previousEndAt, endAt: at });
    else await logEntry(write, { kind: "rest", startAt: at });
  }
}
