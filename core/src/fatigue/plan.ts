import { MINUTE } from "../time/units";
import { limitOf, type Limit } from "./breaches";
import type { Failure } from "./failures";
import { workedBy } from "./gauge";
import { earliestRestart, limitsAhead, restMilestones, type Worked } from "./next-limit";
import { HISTORY_NEEDED, type FatigueRecord } from "./record";
import { isShortRule } from "./rules";
import { joinSpans, type Span } from "./spans";

export interface PlannedWork {
  id: string;
  startAt: number;
  workMin: number;
}

export interface JobProjection {
  id: string;
  /** Later than planned when that is in the past, or the job before is not over. */
  startAt: number;
  /** With its breaks. */
  endAt: number;
  breaks: Span[];
  /** The first limit passed that no break on the job would avoid. */
  limit: Limit | null;
  /** With a limit: the first start that passes none. Null when the job is too long for any. */
  earliestStart: number | null;
}

interface Run {
  worked: Worked;
  endAt: number;
  breaks: Span[];
  passed: Failure | null;
}

const isShort = (limit: Failure): boolean => isShortRule(limit.rule.id);

const adding = (worked: Worked, span: Span): Worked => ({
  ...worked,
  work: joinSpans([...worked.work, span]),
});

/** Works the job through, taking each short break as late and as briefly as the rules allow. */
function run(before: Worked, startAt: number, duration: number, stopAtLimit: boolean): Run {
  const breaks: Span[] = [];
  let worked = before;
  let passed: Failure | null = null;
  let at = startAt;
  let remaining = duration;
  while (remaining > 0) {
    const limits = limitsAhead(worked, at);
    const stopAt = Math.min(at + remaining, Math.max(at, limits.find(isShort)!.at));
    const long = limits.find((limit) => !isShort(limit));
    if (!passed && long && stopAt > Math.max(at, long.at)) {
      passed = { ...long, at: Math.max(at, long.at) };
      if (stopAtLimit) break;
    }
    worked = adding(worked, { start: at, end: stopAt });
    remaining -= stopAt - at;
    at = stopAt;
    if (remaining > 0) {
      at = earliestRestart(shortRulesOf(worked), stopAt).at;
      breaks.push({ start: stopAt, end: at });
    }
  }
  return { worked, endAt: at, breaks, passed };
}

function shortRulesOf(worked: Worked): Worked {
  const rulebooks = worked.rulebooks.map((rulebook) => ({
    ...rulebook,
    rules: rulebook.rules.filter((rule) => isShortRule(rule.id)),
  }));
  return { ...worked, rulebooks };
}

function earliestStart(before: Worked, planned: number, duration: number): number | null {
  if (run({ ...before, work: [] }, planned, duration, true).passed) return null;
  let startAt = planned;
  while (startAt <= planned + HISTORY_NEEDED) {
    const { passed } = run(before, startAt, duration, true);
    if (!passed) return startAt;
    // No earlier start can help: the limit's period must end first, or a rest must be complete.
    const outlastsPeriod = startAt + passed.period.end - passed.at;
    const lifts = [outlastsPeriod, ...restMilestones(before, passed)].filter((at) => at > startAt);
    startAt = Math.ceil(Math.min(...lifts) / MINUTE) * MINUTE;
  }
  return null;
}

/** Plays a driver's planned jobs out after their actual work, counting the gaps as rest. */
export function projectPlan(
  record: FatigueRecord,
  jobs: readonly PlannedWork[],
  now: number,
): JobProjection[] {
  let worked = workedBy(record, now);
  let freeAt = now;
  return [...jobs]
    .sort((a, b) => a.startAt - b.startAt)
    .map(({ id, startAt: planned, workMin }) => {
      const before = worked;
      const startAt = Math.max(planned, freeAt);
      const {
        worked: after,
        endAt,
        breaks,
        passed,
      } = run(before, startAt, workMin * MINUTE, false);
      worked = after;
      freeAt = endAt;
      return {
        id,
        startAt,
        endAt,
        breaks,
        limit: passed && limitOf(record, passed),
        earliestStart: passed && earliestStart(before, startAt, workMin * MINUTE),
      };
    });
}
