import { DAY, MINUTE } from "../time/units";
import {
  HISTORY_NEEDED,
  HISTORY_TO_CONFIRM,
  isHistoryConfirmed,
  type FatigueRecord,
} from "./record";
import { LEGAL_COUNT } from "./rules";
import type { Entry } from "./timeline";

export interface Unconfirmed {
  /** A new driver's last 14 days, or the time since the last shift. */
  kind: "history" | "between_shifts";
  from: number;
}

/** The time that is being counted as rest without the driver having said so. */
export function unconfirmedRest(
  record: FatigueRecord,
  entries: readonly Entry[],
  now: number,
): Unconfirmed | null {
  const since = (kind: Unconfirmed["kind"], at: number): Unconfirmed => ({
    kind,
    from: Math.floor(at / MINUTE) * MINUTE,
  });
  if (!isHistoryConfirmed(record, now)) return since("history", now - HISTORY_TO_CONFIRM);

  const declarations = entries.filter(
    ({ source, kind }) => source === "declared" && kind === "rest",
  );
  const accountedUntil = Math.max(
    // Short of the longest span allowed, which leaves time to fill in the form.
    now - HISTORY_NEEDED + DAY,
    ...record.shifts.map(({ end }) => end),
    ...declarations.map(({ endAt }) => endAt ?? -Infinity),
  );
  return now - accountedUntil >= LEGAL_COUNT.restBlock
    ? since("between_shifts", accountedUntil)
    : null;
}
