import { limitName } from "@tjd/core/fatigue/explain";
import { STANDARD_VERSION, type LimitsVersion } from "@tjd/core/fatigue/record";
import { companyRulebook, RULE_IDS } from "@tjd/core/fatigue/rules";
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

/** Every set of limits that was in force during the diary's days. */
export function limitFacts({ record, start, end }: WorkDiary): Fact[] {
  const inForce = record.company.filter(
    ({ from }, place) => from < end && (record.company[place + 1]?.from ?? Infinity) > start,
  );
  return [
    ["Standard hours, solo driver", STANDARD_HOURS_CHECKED],
    ...inForce.map((version) => companyFact(version, record.zone)),
    [
      "Written diary",
      record.writtenDiary ? "Standard hours again, as a written diary rounds them" : null,
    ],
  ];
}
