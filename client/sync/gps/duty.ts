import { readLog } from "@tjd/core/fatigue/log";
import { NOTICE_VERSION } from "@tjd/core/gps/tracking";
import { currentShift } from "@tjd/core/shifts/states";
import type { Workset } from "../operation";
import type { Duty } from "./tracker";

function readDuty(workset: Workset): Duty | null {
  const shift = currentShift(workset.shifts);
  if (shift?.status !== "open") return null;
  const { lastChange } = workset.tracking;
  const workEnd = readLog(workset).record.work.at(-1)?.end ?? Infinity;
  return {
    userId: workset.user.id,
    shiftId: shift.id,
    startAt: Date.parse(shift.startAt),
    breakSince: Number.isFinite(workEnd) ? workEnd : null,
    lastChange:
      lastChange?.shiftId === shift.id ? { ...lastChange, at: Date.parse(lastChange.at) } : null,
  };
}

// Fixes come every second, and reading the work log is too slow for that.
const duties = new WeakMap<Workset, Duty | null>();

/** Null between shifts and while a shift is blocked: nothing is logged then. */
export function dutyOf(workset: Workset | null): Duty | null {
  if (!workset) return null;
  if (!duties.has(workset)) duties.set(workset, readDuty(workset));
  return duties.get(workset) ?? null;
}

/** An answer to an older wording no longer counts. */
export function noticeStanding({
  tracking: { notice },
}: Workset): "accepted" | "declined" | "unanswered" {
  if (!notice || notice.version < NOTICE_VERSION) return "unanswered";
  return notice.accepted ? "accepted" : "declined";
}
