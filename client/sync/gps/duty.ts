import { NOTICE_VERSION } from "@tjd/core/gps/tracking";
import { currentShift } from "@tjd/core/shifts/states";
import { fatigueLogOf } from "../fatigue-log";
import type { Workset } from "../operation";
import type { Duty } from "./tracker";

/** Null between shifts and while a shift is blocked: nothing is logged then. */
export function dutyOf(workset: Workset | null): Duty | null {
  const shift = workset && currentShift(workset.shifts);
  if (!workset || shift?.status !== "open") return null;
  const { lastChange } = workset.tracking;
  const workEnd = fatigueLogOf(workset).record.work.at(-1)?.end ?? Infinity;
  return {
    userId: workset.user.id,
    shiftId: shift.id,
    startAt: Date.parse(shift.startAt),
    breakSince: Number.isFinite(workEnd) ? workEnd : null,
    lastChange:
      lastChange?.shiftId === shift.id ? { ...lastChange, at: Date.parse(lastChange.at) } : null,
  };
}

/** An answer to an older wording no longer counts. */
export function noticeAnswerOf({
  tracking: { notice },
}: Workset): "accepted" | "declined" | "unanswered" {
  if (!notice || notice.version < NOTICE_VERSION) return "unanswered";
  return notice.accepted ? "accepted" : "declined";
}
