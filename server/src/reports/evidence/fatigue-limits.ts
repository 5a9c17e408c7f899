import { limitName } from "@tjd/core/fatigue/explain";
import { STANDARD_VERSION, type LimitsVersion } from "@tjd/core/fatigue/record";
import { companyRulebook, RULE_IDS } from "@tjd/core/fatigue/rules";
import { settingsOver } from "@tjd/core/fatigue/settings";
import { mergeSpans } from "@tjd/core/fatigue/spans";
import { formatDateTime } from "@tjd/core/time/format";
import { MINUTE } from "@tjd/core/time/units";
import type { Zone } from "@tjd/core/time/zones";
import type { Fact } from "../pdf/content";
import type { WorkDiary } from "../work-diary";

export const STANDARD_HOURS_CHECKED = RULE_IDS.map((rule) => limitName(rule)).join("; ");

function companyFact({ from, limits }: LimitsVersion, zone: Zone): Fact {
  const { rules } = companyRulebook(limits, from);
  const since = from === STANDARD_VERSION.from ? "" : ` from ${formatDateTime(zone, from)}`;
  const names = rules.map(({ id, amount }) => limitName(id, amount / MINUTE));
  return [
    `Company limits${since}`,
    `${names.join("; ")}; rest in blocks of ${limits.restBlockMin} min`,
  ];
}

function writtenDiaryText({ record, zone, start, end }: WorkDiary): string | null {
  const kept = settingsOver(record, { start, end }).filter(({ writtenDiary }) => writtenDiary);
  if (kept.length === 0) return null;
  const times = mergeSpans(kept).map(
    (span) =>
      (span.start > start ? ` from ${formatDateTime(zone, span.start)}` : "") +
      (span.end < end ? ` until ${formatDateTime(zone, span.end)}` : ""),
  );
  return `Standard hours again${times.join(" and")}, as a written diary rounds them`;
}

/** Every set of limits that was in force during the diary's days. */
export function limitFacts(diary: WorkDiary): Fact[] {
  const { record, zone, start, end } = diary;
  const inForce = record.company.filter(
    ({ from }, place) => from < end && (record.company[place + 1]?.from ?? Infinity) > start,
  );
  return [
    ["Standard hours, solo driver", STANDARD_HOURS_CHECKED],
    ...inForce.map((version) => companyFact(version, zone)),
    ["Written diary", writtenDiaryText(diary)],
  ];
}
