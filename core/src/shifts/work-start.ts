import { atField, refuse, type Refusal } from "../refusals";
import { DAY, HOUR, MINUTE } from "../time/units";

/** A checklist that has been open for longer may have been left, so its driver is asked. */
export const ASK_WHEN_WORK_BEGAN_AFTER = 30 * MINUTE;
const LONGEST_LEAD = 2 * DAY;

/** `at` is when work began, for a shift whose checklist was sent at `startAt`. */
export function checkWorkStart(field: string, at: number, startAt: number): Refusal | null {
  return startAt - at > LONGEST_LEAD
    ? atField(field, refuse("work_starts_too_early", LONGEST_LEAD / HOUR))
    : null;
}
