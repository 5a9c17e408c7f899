import { MINUTE } from "../time/units";
import { breachOf, type Failure } from "./failures";
import { ledgerOf, periodStarts, type Ledger } from "./ledger";
import { nightRestsBetween, nightRestsIn } from "./night-rests";
import { basisAt, isHistoryConfirmed, workUntil, type FatigueRecord } from "./record";
import { riskOf, type Risk } from "./risk";
import {
  companyRulebook,
  isShortRule,
  LEGAL_RULEBOOK,
  RULE_IDS,
  type Basis,
  type Rulebook,
  type Rule,
  type RuleId,
} from "./rules";
import { settingsAt } from "./settings";
import { firstEndingAfter, type Span } from "./spans";
import { totalBetween } from "./tally";

/** A limit and the period in which it is counted. */
export interface Limit {
  rule: RuleId;
  basis: Basis;
  at: number;
  period: Span;
  /** The most work or least rest in minutes; for night rests, how many. */
  allowed: number;
}

/** An apparent breach: defences and exemptions are not modelled. */
export interface Breach extends Limit {
  /** In the unit of `allowed`: the work counted, or the most rest that is still possible. */
  measured: number;
  risk: Risk | null;
  /** A finding over 24 hours or more, made without the work that went before. */
  provisional: boolean;
}

export function limitOf(record: FatigueRecord, { rulebook, rule, period, at }: Failure): Limit {
  const allowed = rule.test === "night-rests" ? rule.amount : rule.amount / MINUTE;
  return { rule: rule.id, basis: basisAt(record, rulebook, at), at, period, allowed };
}

function longestRestPossible({ spans }: Ledger["stretches"], period: Span): number {
  let longest = 0;
  let index = firstEndingAfter(spans, period.start);
  for (; index < spans.length && spans[index]!.end < period.end; index++) {
    const restEnd = Math.min(spans[index + 1]?.start ?? Infinity, period.end);
    longest = Math.max(longest, restEnd - spans[index]!.end);
  }
  return longest;
}

/** `excess` is real work over the cap, so a breach caused only by pauses is minor. */
function measure(ledger: Ledger, { rule, period }: Failure): { measured: number; excess: number } {
  if (rule.test === "night-rests") {
    const stoppedAt = ledger.work.spans[ledger.work.spans.length - 1]!.end;
    const taken = nightRestsBetween(ledger.nightRests, period.start, period.end);
    const ahead = nightRestsIn(settingsAt(ledger.settings, stoppedAt).zone, stoppedAt, period.end);
    return { measured: taken.length + ahead.length, excess: 0 };
  }
  if (rule.test === "unbroken-rest") {
    const longest = longestRestPossible(ledger.stretches, period);
    return { measured: Math.floor(longest / MINUTE), excess: rule.amount - longest };
  }
  const worked = totalBetween(ledger.work, period.start, period.end);
  const counted =
    rule.test === "work" ? worked : totalBetween(ledger.stretches, period.start, period.end);
  return { measured: Math.ceil(counted / MINUTE), excess: worked - rule.amount };
}

function breachesUnder(
  record: FatigueRecord,
  work: Span[],
  rulebook: Rulebook,
  since: number,
): Breach[] {
  const ledger = ledgerOf(work, rulebook, record);
  const failuresOf = (rule: Rule): Failure[] =>
    periodStarts(ledger, rule, since - rulebook.restBlock - rule.period).flatMap(
      (start) => breachOf(ledger, rulebook, rule, start) ?? [],
    );
  return rulebook.rules.flatMap(failuresOf).map((failure) => {
    const limit = limitOf(record, failure);
    const { measured, excess } = measure(ledger, failure);
    return {
      ...limit,
      measured,
      risk: limit.basis === "law" ? riskOf(limit.rule, excess) : null,
      provisional: !isShortRule(limit.rule) && !isHistoryConfirmed(record, limit.at),
    };
  });
}

/**
 * One breach for each rule and failed period, earliest first, leaving out periods that were over
 * well before `since`. A period that fails under the law is not listed again as the firm's.
 */
export function findBreaches(record: FatigueRecord, now: number, since = -Infinity): Breach[] {
  const work = workUntil(record, now);
  const company = record.company.flatMap(({ from, limits }, index) => {
    const until = record.company[index + 1]?.from ?? Infinity;
    const breaches = breachesUnder(record, work, companyRulebook(limits, from), since);
    return breaches.filter((breach) => breach.at < until);
  });

  const found = new Map<string, Breach>();
  for (const breach of [...breachesUnder(record, work, LEGAL_RULEBOOK, since), ...company]) {
    const legal = found.get(breachKey({ ...breach, basis: "law" }));
    const same = found.get(breachKey(breach));
    if ([legal, same].every((other) => !other || breach.at < other.at)) {
      found.set(breachKey(breach), breach);
    }
  }
  return [...found.values()].sort(
    (a, b) => a.at - b.at || RULE_IDS.indexOf(a.rule) - RULE_IDS.indexOf(b.rule),
  );
}

/** How far work is over its limit, or rest short of it. */
export function extentOf({ allowed, measured }: Pick<Breach, "allowed" | "measured">): number {
  return Math.abs(measured - allowed);
}

/** Stays the same however often, and wherever, the breach is found. */
export function breachKey({
  basis,
  rule,
  period,
}: Pick<Limit, "basis" | "rule" | "period">): string {
  return `${basis}:${rule}:${period.start}`;
}
