import { MINUTE } from "../time/units";
import { limitOf, type Limit } from "./breaches";
import { earliestRestart, limitsAhead, timeLeft } from "./next-limit";
import { rulebooksAt, HISTORY_NEEDED, workUntil, type FatigueRecord } from "./record";
import { settingsAt } from "./settings";
import { clipSpans, firstCovered, type Span } from "./spans";

/** In order of urgency, with how long before the limit each begins. */
export const STAGE_LEAD = {
  "30min": 30 * MINUTE,
  "10min": 10 * MINUTE,
  reached: 0,
  exceeded: -MINUTE,
} as const;
type Stage = keyof typeof STAGE_LEAD;
const STAGES = Object.keys(STAGE_LEAD) as [Stage, ...Stage[]];

/** Given ahead of the limit, while there is still time to stop. */
export const isWarningStage = (stage: Stage): boolean => STAGE_LEAD[stage] > 0;

/**
 * The limit that one unbroken piece of work runs towards. It is fixed when the work starts, so the
 * device and the server name the same instant whenever each of them looks.
 */
export interface Countdown {
  limit: Limit;
  /** When time left reaches nothing. */
  limitAt: number;
  /** When the legal rulebook would stop the same work. */
  legalAt: number;
  work: Span;
  /** The law's limit, behind an earlier one: it gets an alert but no warnings of its own. */
  isSecond: boolean;
}

export interface Notice {
  countdown: Countdown;
  stage: Stage;
  at: number;
}

export function isWorkingAt(record: FatigueRecord, now: number): boolean {
  return firstCovered(record.work, now) === now;
}

/** When the firm's limits changed or the written diary was switched, in order. */
function rulebookChanges(record: FatigueRecord): number[] {
  const switches = record.formerSettings.flatMap(({ until, writtenDiary }) =>
    writtenDiary === settingsAt(record, until).writtenDiary ? [] : until,
  );
  return [...record.company.map(({ from }) => from), ...switches].sort((a, b) => a - b);
}

function countdownsOfWork(record: FatigueRecord, done: Span[], piece: Span): Countdown[] {
  const changes = rulebookChanges(record);
  const starts = [piece.start, ...changes.filter((at) => piece.start < at && at < piece.end)];
  return starts.flatMap((start, index) => {
    const work = { start, end: starts[index + 1] ?? piece.end };
    const before = clipSpans(done, start - HISTORY_NEEDED, start);
    const limits = limitsAhead(
      { settings: record, work: before, rulebooks: rulebooksAt(record, start) },
      start,
    );
    const first = limits[0]!;
    const legal = limits.find(({ rulebook }) => rulebook.basis === "law")!;
    const instantOf = (limit: typeof first): number => piece.start + timeLeft(limit, piece.start);
    return [...new Set([first, legal])].map((limit) => ({
      limit: limitOf(record, limit),
      limitAt: instantOf(limit),
      legalAt: instantOf(legal),
      work,
      isSecond: limit !== first,
    }));
  });
}

/** The countdowns of all work that had not ended before `since`, oldest first. */
export function countdownsSince(record: FatigueRecord, since: number, now: number): Countdown[] {
  const done = workUntil(record, now);
  const pieces = [...done];
  if (isWorkingAt(record, now)) {
    const lastEnd = done[done.length - 1]?.end ?? -Infinity;
    pieces.push({ start: now - lastEnd < MINUTE ? pieces.pop()!.start : now, end: Infinity });
  }
  return pieces
    .filter(({ end }) => end >= since)
    .flatMap((piece) => countdownsOfWork(record, done, piece));
}

/** Every notice of a countdown. Of several that are due as the work starts, only the last is kept. */
export function noticesOf(countdown: Countdown): Notice[] {
  const { limitAt, work, isSecond } = countdown;
  return STAGES.filter((stage) => !isSecond || !isWarningStage(stage))
    .map((stage) => ({ countdown, stage, at: Math.max(limitAt - STAGE_LEAD[stage], work.start) }))
    .filter(({ at }, index, all) => at <= work.end && at !== all[index + 1]?.at);
}

/** The most urgent notice that is due for each limit instant, as the latest work has it. */
export function dueNotices(countdowns: readonly Countdown[], now: number): Notice[] {
  const mostUrgent = new Map<number, Notice>();
  for (const notice of countdowns.flatMap(noticesOf)) {
    const known = mostUrgent.get(notice.countdown.limitAt);
    if (notice.at <= now && (!known || STAGE_LEAD[notice.stage] <= STAGE_LEAD[known.stage])) {
      mostUrgent.set(notice.countdown.limitAt, notice);
    }
  }
  return [...mostUrgent.values()];
}

interface RestAfter {
  /** Infinity while the work goes on. */
  endAt: number;
  /** Work began again before there was time left. */
  isCutShort: boolean;
}

/** The rest that follows a countdown's work, until the driver has time left again. */
export function restAfter(record: FatigueRecord, { work: { end } }: Countdown): RestAfter {
  if (end === Infinity) return { endAt: Infinity, isCutShort: false };
  const work = clipSpans(record.work, end - HISTORY_NEEDED, end);
  const rulebooks = rulebooksAt(record, end);
  const restedAt = earliestRestart({ settings: record, work, rulebooks }, end).at;
  const resumedAt = firstCovered(record.work, end) ?? Infinity;
  return { endAt: Math.min(restedAt, resumedAt), isCutShort: resumedAt < restedAt };
}

/** Reaching a limit and passing it are one event, so they share a key. */
export function noticeKey(limitAt: number, stage: Stage): string {
  return `${limitAt}:${isWarningStage(stage) ? stage : "limit"}`;
}
