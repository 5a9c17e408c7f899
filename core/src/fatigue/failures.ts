import { MINUTE } from "../time/units";
import type { Ledger } from "./ledger";
import { nightRestsLostAt } from "./night-rests";
import type { Rulebook, Rule } from "./rules";
import { settingsOver } from "./settings";
import { clipSpans, firstCovered, firstEndingAfter, type Span } from "./spans";
import { instantPast, totalBetween, totalUntil } from "./tally";

/** A period that cannot pass, and the first worked instant that made it so. */
export interface Failure {
  rulebook: Rulebook;
  rule: Rule;
  period: Span;
  at: number;
}

/** Work is judged by the nights still to come at the base that the driver then had. */
function nightRestsFailFrom({ settings, work, nightRests }: Ledger, period: Span): number {
  if (settings.formerSettings.length === 0)
    return nightRestsLostAt(settings.zone, work.spans, nightRests, period);
  const atEachBase = settingsOver(settings, period).map(({ zone, start, end }) =>
    nightRestsLostAt(zone, clipSpans(work.spans, start, end), nightRests, period),
  );
  return Math.min(...atEachBase);
}

/** From when any more work fails the period. Infinity, or past its end, when it passes. */
function failsFrom(ledger: Ledger, rule: Rule, period: Span): number {
  switch (rule.test) {
    case "work":
    case "work-and-pauses": {
      const tally = rule.test === "work" ? ledger.work : ledger.stretches;
      return instantPast(tally, totalUntil(tally, period.start) + rule.amount);
    }
    case "unbroken-rest": {
      const rests = ledger.restsOf(rule.rest);
      const lastChance = period.end - rule.amount;
      const restStart = rests[firstEndingAfter(rests, period.start)]?.start ?? Infinity;
      return restStart <= lastChance ? Infinity : firstCovered(ledger.work.spans, lastChance);
    }
    case "night-rests":
      return nightRestsFailFrom(ledger, period);
  }
}

export function failureOf(
  ledger: Ledger,
  rulebook: Rulebook,
  rule: Rule,
  start: number,
): Failure | null {
  const period = { start, end: start + rule.period };
  const from = Math.max(failsFrom(ledger, rule, period), rulebook.from);
  if (from >= period.end) return null;
  // A pause can use up the last of a period; the breach then begins when work resumes.
  const tally = rule.test === "work-and-pauses" ? ledger.stretches : ledger.work;
  if (firstCovered(tally.spans, from) >= period.end) return null;
  return { rulebook, rule, period, at: firstCovered(ledger.work.spans, from) };
}

/** As `failureOf`, but only once a whole minute has been worked past the limit. */
export function breachOf(
  ledger: Ledger,
  rulebook: Rulebook,
  rule: Rule,
  start: number,
): Failure | null {
  const failure = failureOf(ledger, rulebook, rule, start);
  if (!failure) return null;
  const { at, period } = failure;
  return totalBetween(ledger.work, at, Math.max(period.end, at + MINUTE)) >= MINUTE
    ? failure
    : null;
}
