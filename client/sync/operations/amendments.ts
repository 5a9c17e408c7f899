import type { ShiftAmendment } from "@tjd/core/contracts/fatigue";
import { replacedBy } from "@tjd/core/fatigue/amendments";
import { breachKey, extentOf, findBreaches, type Breach } from "@tjd/core/fatigue/breaches";
import { DRIVER_CORRECTS_WITHIN } from "@tjd/core/shifts/states";
import { iso, parseIso } from "@tjd/core/time/iso";
import { logFrom } from "../fatigue-log";
import type { Workset } from "../operation";

type Entered = Pick<ShiftAmendment, "shiftId" | "edge" | "fromAt" | "toAt" | "reason" | "madeAt">;

/** Keeps the breaches that a queued amendment removes or lessens, as the server will. */
export function keepingBreaches(before: Workset, amended: Workset, madeAt: string): Workset {
  if (amended === before) return before;
  const at = Date.parse(madeAt);
  const foundIn = (workset: Workset): Breach[] =>
    findBreaches(logFrom(workset).record, at, at - DRIVER_CORRECTS_WITHIN);
  const left = new Map(foundIn(amended).map((breach) => [breachKey(breach), extentOf(breach)]));
  const cleared = foundIn(before)
    .filter((breach) => (left.get(breachKey(breach)) ?? -Infinity) < extentOf(breach))
    .map(({ period, ...breach }) => ({
      ...breach,
      id: `${breachKey({ ...breach, period })} ${madeAt}`,
      driverId: before.user.id,
      at: iso(breach.at),
      periodStart: iso(period.start),
      periodEnd: iso(period.end),
      foundAt: madeAt,
      clearedAt: madeAt,
      clearedBy: "amendment" as const,
    }));
  const breaches = [...amended.fatigue.breaches, ...cleared];
  return { ...amended, fatigue: { ...amended.fatigue, breaches } };
}

/** Call this before changing the shift, whose present times are what the amendment replaces. */
export function withShiftAmendment(workset: Workset, entered: Entered): Workset {
  const { shiftId, edge, fromAt, toAt, madeAt } = entered;
  const change = {
    edge,
    fromAt: parseIso(fromAt),
    toAt: Date.parse(toAt),
    madeAt: Date.parse(madeAt),
  };
  const { record, entries } = logFrom(workset);
  const inShift = entries.filter(({ stored }) => stored.shiftId === shiftId);
  const amendment = {
    ...entered,
    ...replacedBy(change, record, inShift),
    id: `${shiftId} ${edge} ${madeAt}`,
    byName: workset.user.name,
    selfApproved: false,
  };
  const shiftAmendments = [...(workset.fatigue.shiftAmendments ?? []), amendment];
  return { ...workset, fatigue: { ...workset.fatigue, shiftAmendments } };
}
