import { FURTHEST_AHEAD } from "../time/device-clock";
import { DAY, MINUTE } from "../time/units";
import {
  HISTORY_NEEDED,
  HISTORY_TO_CONFIRM,
  isHistoryConfirmed,
  type FatigueRecord,
} from "./record";
import { LEGAL_RULEBOOK } from "./rules";
import type { Entry, EntryKind } from "./timeline";

interface Unconfirmed {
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
    ...record.shifts.filter(({ start }) => start <= now + FURTHEST_AHEAD).map(({ end }) => end),
    ...declarations.map(({ endAt }) => endAt ?? -Infinity),
  );
  return now - accountedUntil >= LEGAL_RULEBOOK.restBlock
    ? since("between_shifts", accountedUntil)
    : null;
}

type Declared<Part extends { endAt: unknown }> = Part & {
  kind: EntryKind;
  source: "declared";
  madeAt: Part["endAt"];
};

/** A declaration goes on record as one rest, followed by the work that was listed within it. */
export function declaredEntries<Part extends { endAt: number | string }>(
  rest: Part,
  work: readonly Part[],
): [Declared<Part>, ...Declared<Part>[]] {
  const entry = (part: Part, kind: EntryKind): Declared<Part> => ({
    ...part,
    kind,
    source: "declared",
    madeAt: rest.endAt,
  });
  return [entry(rest, "rest"), ...work.map((part) => entry(part, "work"))];
}
