import { MINUTE } from "../time/units";
import { limitOf, type Limit } from "./breaches";
import { earliestRestart, limitsAhead, timeLeft, type Worked } from "./next-limit";
import {
  rulebooksAt,
  HISTORY_NEEDED,
  isHistoryConfirmed,
  workUntil,
  type FatigueRecord,
} from "./record";
import { clipSpans, covers, joinSpans, totalOf } from "./spans";
import { isWorkingAt, STAGE_LEAD } from "./warnings";

export const DUTY_STATES = ["working", "break", "off"] as const;
type DutyState = (typeof DUTY_STATES)[number];

/** "unknown" takes the place of "ok" until the driver's history is confirmed. */
export const GAUGE_LEVELS = ["ok", "unknown", "warning", "limit"] as const;
export type GaugeLevel = (typeof GAUGE_LEVELS)[number];

interface Gauge {
  state: DutyState;
  /** When the present work or rest began; null for a driver with no work on record. */
  since: number | null;
  level: GaugeLevel;
  /** Under whichever rulebook leaves least, as if work went on or resumed now. */
  workLeftMin: number;
  legalLeftMin: number;
  /** The limit that comes next. */
  limit: Limit;
  /** Work done so far in that limit's period. */
  workedMin: number;
  /** The shortest stop that earns rest under every rulebook. */
  restBlockMin: number;
  historyConfirmed: boolean;
}

const wholeMinutes = (duration: number): number => Math.floor(duration / MINUTE);

export function workedBy(record: FatigueRecord, now: number): Worked {
  const work = workUntil(record, now);
  // No limit outlasts a rest this long, and leaving it out spares counting its nights.
  const isRested = now - (work[work.length - 1]?.end ?? now) > HISTORY_NEEDED;
  return { settings: record, work: isRested ? [] : work, rulebooks: rulebooksAt(record, now) };
}

export function dutyStateAt(record: FatigueRecord, now: number): DutyState {
  if (isWorkingAt(record, now)) return "working";
  return record.shifts.some((shift) => covers(shift, now)) ? "break" : "off";
}

function levelOf(left: number, historyConfirmed: boolean): GaugeLevel {
  if (left <= 0) return "limit";
  if (left <= STAGE_LEAD["30min"]) return "warning";
  return historyConfirmed ? "ok" : "unknown";
}

export function readGauge(record: FatigueRecord, now: number): Gauge {
  const worked = workedBy(record, now);
  const limits = limitsAhead(worked, now);
  const next = limits[0]!;
  const legal = limits.find(({ rulebook }) => rulebook.basis === "law")!;
  const state = dutyStateAt(record, now);
  const last = worked.work[worked.work.length - 1];
  const workingSince = last?.end === now ? last.start : now;
  const historyConfirmed = isHistoryConfirmed(record, now);
  const counted =
    next.rule.test === "work-and-pauses"
      ? joinSpans(worked.work, next.rulebook.restBlock)
      : worked.work;
  return {
    state,
    since: state === "working" ? workingSince : (last?.end ?? null),
    level: levelOf(timeLeft(next, now), historyConfirmed),
    workLeftMin: wholeMinutes(timeLeft(next, now)),
    legalLeftMin: wholeMinutes(timeLeft(legal, now)),
    limit: limitOf(record, next),
    workedMin: wholeMinutes(totalOf(clipSpans(counted, next.period.start, now))),
    restBlockMin: Math.max(...worked.rulebooks.map((rulebook) => rulebook.restBlock)) / MINUTE,
    historyConfirmed,
  };
}

/** When a rest ends, and the work that is available then. */
interface RestOutcome {
  at: number;
  /** The rest still to take, rounded up. */
  restMin: number;
  workLeftMin: number;
}

function outcomeAt(at: number, left: number, now: number): RestOutcome {
  return { at, restMin: Math.ceil((at - now) / MINUTE), workLeftMin: wholeMinutes(left) };
}

/** When a driver who rests from now can next work. */
export function nextStart(record: FatigueRecord, now: number): RestOutcome {
  const { at, limit } = earliestRestart(workedBy(record, now), now);
  return outcomeAt(at, timeLeft(limit, at), now);
}

const USUAL_RESTS_MIN = [30, 60, 7 * 60, 24 * 60];

/**
 * What resting buys: for each usual length of rest, counted from when work stopped, the work that
 * is available after it. A rest that buys no more than a shorter one is left out.
 */
export function restOptions(record: FatigueRecord, now: number): RestOutcome[] {
  const worked = workedBy(record, now);
  const stoppedAt = worked.work[worked.work.length - 1]?.end;
  if (stoppedAt === undefined) return [];
  const ends = [
    ...worked.rulebooks.map((rulebook) => stoppedAt + rulebook.restBlock),
    ...USUAL_RESTS_MIN.map((minutes) => stoppedAt + minutes * MINUTE),
    earliestRestart(worked, now).at,
  ];
  const leftAt = (at: number): number => timeLeft(limitsAhead(worked, at)[0]!, at);

  const options: RestOutcome[] = [];
  let bestMin = wholeMinutes(leftAt(now));
  for (const at of ends.filter((end) => end > now).sort((a, b) => a - b)) {
    const outcome = outcomeAt(at, leftAt(at), now);
    if (outcome.workLeftMin <= bestMin) continue;
    options.push(outcome);
    bestMin = outcome.workLeftMin;
  }
  return options;
}
