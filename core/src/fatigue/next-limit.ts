import { HOUR, MINUTE } from "../time/units";
import { failureOf, type Failure } from "./failures";
import { ledgerOf, periodStarts, type Ledger } from "./ledger";
import { nightRestsIn } from "./night-rests";
import type { Rulebook, Rule } from "./rules";
import { settingsAt, type SettingsHistory } from "./settings";
import { joinSpans, widenToQuarterHours, type Span } from "./spans";
import { instantPast, totalUntil } from "./tally";

/** Work done, and how it is counted. */
export interface Worked {
  settings: SettingsHistory;
  work: readonly Span[];
  rulebooks: readonly Rulebook[];
}

// Longer than the law lets anyone work unbroken, so that some limit is always found.
const LOOK_AHEAD = 6 * HOUR;
const NIGHT_REST_HORIZON = 15 * 24 * HOUR;

const asRecorded = (work: readonly Span[], rulebook: Rulebook): readonly Span[] =>
  rulebook.basis === "diary" ? widenToQuarterHours(work) : work;

/** The latest window that is already full at `at`: it may start in the middle of work. */
function fullWindowStart({ stretches }: Ledger, rule: Rule, at: number): number | null {
  const spare = totalUntil(stretches, at) - rule.amount;
  return spare < 0 ? null : instantPast(stretches, spare);
}

function limitsOfRule(ledger: Ledger, rulebook: Rulebook, rule: Rule, at: number): Failure[] {
  const rests = ledger.restsOf(rule.rest);
  const lastRested = rests[rests.length - 1]!.end;
  const failures: Failure[] = [];
  for (const start of periodStarts(ledger, rule, lastRested - rule.period)) {
    const isOver = start + rule.period <= at;
    // Of the periods that are over, one is enough to say that the rest is owed.
    if (isOver && failures.length > 0) continue;
    const failure = failureOf(ledger, rulebook, rule, start);
    if (failure && (!isOver || failure.at >= (rule.owed ? lastRested : at))) failures.push(failure);
  }
  const windowStart = rule.rolling ? fullWindowStart(ledger, rule, at) : null;
  const window = windowStart === null ? null : failureOf(ledger, rulebook, rule, windowStart);
  return window && window.period.end > at ? [...failures, window] : failures;
}

/**
 * Every limit that unbroken work from `at` would pass, soonest first. One dated before `at` has
 * been passed already, and either its period is still open or its rest is still owed.
 */
export function limitsAhead({ settings, work, rulebooks }: Worked, at: number): Failure[] {
  const imagined = joinSpans([...work, { start: at, end: at + LOOK_AHEAD }]);
  return rulebooks
    .flatMap((rulebook) => {
      const ledger = ledgerOf(asRecorded(imagined, rulebook), rulebook, settings);
      return rulebook.rules.flatMap((rule) => limitsOfRule(ledger, rulebook, rule, at));
    })
    .sort((a, b) => Math.max(a.at, at) - Math.max(b.at, at));
}

export function timeLeft(limit: Failure, at: number): number {
  return Math.max(0, limit.at - at);
}

/** When each rest that could lift this limit is complete, for a driver who stays stopped. */
export function restMilestones({ settings, work }: Worked, { rulebook, rule }: Failure): number[] {
  const stoppedAt = asRecorded(work.slice(-1), rulebook)[0]?.end;
  if (stoppedAt === undefined) return [];
  const { zone } = settingsAt(settings, stoppedAt);
  const longRests =
    rule.rest === "night"
      ? nightRestsIn(zone, stoppedAt, stoppedAt + NIGHT_REST_HORIZON).map((rest) => rest.at)
      : [stoppedAt + rule.rest];
  return [stoppedAt + rulebook.restBlock, ...longRests];
}

interface Restart {
  at: number;
  /** The limit that work from then would reach first. */
  limit: Failure;
}

/**
 * The first instant from `from` at which a driver who rests until then has a minute of work.
 * Time left can fall during a rest, so this steps between the instants at which a limit can lift.
 */
export function earliestRestart(worked: Worked, from: number): Restart {
  let at = from;
  for (;;) {
    const limits = limitsAhead(worked, at);
    const blocking = limits.filter((limit) => timeLeft(limit, at) < MINUTE);
    if (blocking.length === 0) return { at, limit: limits[0]! };
    const tried = at;
    for (const limit of blocking) {
      const lifts = [limit.period.end, ...restMilestones(worked, limit)].filter((t) => t > tried);
      at = Math.max(at, Math.min(...lifts));
    }
  }
}
