import { refuse, atField, type Refusal } from "../refusals";
import { DAY } from "../time/units";
import type { Zone } from "../time/zones";
import { findBreaches } from "./breaches";
import { readGauge } from "./gauge";
import { rosterRecord, STANDARD_VERSION } from "./record";
import type { RuleId } from "./rules";
import type { Span } from "./spans";

export const MOST_ROSTER_DAYS = 400;

export interface Roster {
  zone: Zone;
  work: Span[];
  now: number;
  /** The legal count alone, or with the company count at its standard values. */
  counting: "law" | "spec";
}

export interface RosterResult {
  /** The first breach of each rule, earliest first. */
  breaches: { rule: RuleId; at: number }[];
  workLeftMin: number;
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

  const firsts = new Map<RuleId, number>();
  for (const { rule, at } of findBreaches(record, now)) if (!firsts.has(rule)) firsts.set(rule, at);

  return {
    breaches: [...firsts].map(([rule, at]) => ({ rule, at })),
    workLeftMin: readGauge(record, now).workLeftMin,
  };
}
