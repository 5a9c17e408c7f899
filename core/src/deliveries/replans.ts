import { dateIn } from "../time/calendar";
import type { Zone } from "../time/zones";

interface DeliveryPlan {
  dropAddress: string;
  windowStart: number;
  deliverFrom: number | null;
  windowEnd: number;
  timezone: Zone;
}

const PLAN = ["dropAddress", "windowStart", "deliverFrom", "windowEnd"] as const;

/** A new window or drop is the office's answer to a failed delivery. */
export function isReplan(before: DeliveryPlan, after: DeliveryPlan): boolean {
  return PLAN.some((field) => before[field] !== after[field]);
}

/**
 * Of a job's versions from the one that a driver had, the one that answered their failed attempt
 * before it synced. A window that changed beforehand, and that the attempt still met, answers nothing.
 */
export function answerAmong<Version extends DeliveryPlan & { at: number }>(
  versions: Version[],
  attemptAt: number,
): Version | undefined {
  const [had, ...later] = versions;
  const last = later.filter((version, index) => isReplan(versions[index]!, version)).at(-1);
  if (!had || !last || !isReplan(had, last)) return undefined;
  const dayOf = (at: number): string => dateIn(last.timezone, at);
  const isPutOff =
    (last.deliverFrom ?? last.windowStart) > attemptAt ||
    dayOf(last.windowEnd) > dayOf(Math.max(attemptAt, had.windowEnd));
  return last.at >= attemptAt || isPutOff || had.dropAddress !== last.dropAddress
    ? last
    : undefined;
}
