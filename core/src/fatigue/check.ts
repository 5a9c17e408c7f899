import { refuse, atField, type Refusal } from "../refusals";
import { DAY } from "../time/units";
import type { Zone } from "../time/zones";
import { breachOf } from "./failures";
import { readGauge } from "./gauge";
import { ledgerOf, periodStarts } from "./ledger";
import {
  rulebooksAt,
  rosterRecord,
  STANDARD_VERSION,
  workUntil,
  type FatigueRecord,
} from "./record";
import { RULE_IDS, type RuleId } from "./rules";
import type { Span } from "./spans";

const MOST_ROSTER_DAYS = 400;

interface Roster {
  zone: Zone;
  work: Span[];
  now: number;
  /** The legal rulebook alone, or with the company rulebook at its standard values. */
  counting: "law" | "spec";
}

interface RosterResult {
  /** The first breach of each rule, earliest first. */
  breaches: { rule: RuleId; at: number }[];
  workLeftMin: number;
}

function firstBreaches(record: FatigueRecord, now: number): RosterResult["breaches"] {
  const work = workUntil(record, now);
  const firsts = new Map(RULE_IDS.map((id) => [id, Infinity]));
  for (const rulebook of rulebooksAt(record, now)) {
    const ledger = ledgerOf(work, rulebook, record);
    for (const rule of rulebook.rules) {
      for (const start of periodStarts(ledger, rule, -Infinity)) {
        const first = firsts.get(rule.id)!;
        if (start >= first) break;
        firsts.set(rule.id, Math.min(first, breachOf(ledger, rulebook, rule, start)?.at ?? first));
      }
    }
  }
  return [...firsts]
    .map(([rule, at]) => ({ rule, at }))
    .filter(({ at }) => at < Infinity)
    .sort((a, b) => a.at - b.at);
}

export function checkRoster({ zone, work, now, counting }: Roster): RosterResult | Refusal {
  const backwards = work.findIndex(({ start, end }) => end < start);
  if (backwards >= 0)
    return atField(`work.${backwards}`, refuse("roster_backwards", backwards + 1));

  const record = rosterRecord(zone, work, counting === "spec" ? [STANDARD_VERSION] : []);
  const length = (record.work[record.work.length - 1]?.end ?? 0) - (record.work[0]?.start ?? 0);
  if (length > MOST_ROSTER_DAYS * DAY) {
    return atField("work", refuse("roster_too_long", MOST_ROSTER_DAYS));
  }

  return {
    breaches: firstBreaches(record, now),
    workLeftMin: readGauge(record, now).workLeftMin,
  };
}
