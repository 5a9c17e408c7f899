import { formatDayTime, formatDuration, formatTime } from "../time/format";
import { MINUTE } from "../time/units";
import type { Zone } from "../time/zones";
import type { Breach, Limit } from "./breaches";
import { isShortRule, LEGAL_RULEBOOK, type RuleId } from "./rules";
import { isWarningStage, type Notice } from "./warnings";

export const NOT_A_WORK_DIARY =
  "Not an NHVR-approved electronic work diary: keep your official work diary where the law requires one.";

const PERIOD_NAMES: Record<RuleId, string> = {
  "5.5h": "5.5 h",
  "8h": "8 h",
  "11h": "11 h",
  "24h-work": "24 h",
  "24h-rest": "24 h",
  "7d-work": "7 days",
  "7d-rest": "7 days",
  "14d-work": "14 days",
  "14d-night-rests": "14 days",
};

const needsUnbrokenRest = (rule: RuleId): boolean => rule.endsWith("-rest");

/** "12 h of work in 24 h", at the law's value unless the minutes are given. */
export function limitName(rule: RuleId, allowedMin?: number): string {
  if (rule === "14d-night-rests") return "4 night rests in 14 days, 2 of them in a row";
  const minutes = allowedMin ?? LEGAL_RULEBOOK.rules.find(({ id }) => id === rule)!.amount / MINUTE;
  const what = needsUnbrokenRest(rule) ? "unbroken rest" : "work";
  return `${formatDuration(minutes)} of ${what} in ${PERIOD_NAMES[rule]}`;
}

/** The name of a limit, saying whose it is when it is not the law's. */
export function describeLimit({
  rule,
  allowed,
  basis,
}: Pick<Limit, "rule" | "allowed" | "basis">): string {
  const whose = { law: "", company: " (company limit)", diary: " (written diary)" }[basis];
  return limitName(rule, allowed) + whose;
}

/** One sentence that a driver could check against their own diary. */
export function explainBreach(breach: Breach, zone: Zone): string {
  const { rule, measured, allowed } = breach;
  const period = `${PERIOD_NAMES[rule]} from ${formatDayTime(zone, breach.period.start)}`;
  const at = formatDayTime(zone, breach.at);
  if (rule === "14d-night-rests") {
    const room =
      measured < allowed
        ? `only ${measured} of the ${allowed} night rests`
        : "no 2 night rests in a row";
    return `Work at ${at} left room for ${room} in the ${period}.`;
  }
  if (needsUnbrokenRest(rule)) {
    return `Work at ${at} left no room for ${formatDuration(allowed)} of unbroken rest in the ${period}, where the longest is ${formatDuration(measured)}.`;
  }
  const countsPauses = isShortRule(rule) || (rule === "24h-work" && breach.basis === "company");
  const counted = countsPauses ? "work and short stops" : "work";
  return `The ${period} held ${formatDuration(measured)} of ${counted}, passing the limit of ${formatDuration(allowed)} at ${at}.`;
}

interface NoticeText {
  title: string;
  body: string;
}

/** The same words on the driver's phone and in the office's feed. */
export function describeNotice({ countdown, stage, at }: Notice, zone: Zone): NoticeText {
  const { limit, limitAt, legalAt } = countdown;
  const rest = isShortRule(limit.rule) ? "Break" : "Rest";
  const name = describeLimit(limit);
  if (isWarningStage(stage)) {
    const minutes = Math.floor((limitAt - at) / MINUTE);
    return {
      title: `${rest} due in ${minutes} min`,
      body: `Stop work by ${formatTime(zone, limitAt)}: ${name}.`,
    };
  }
  const legalLeftMin = Math.floor((legalAt - limitAt) / MINUTE);
  const legalLeft =
    legalLeftMin > 0 ? ` Standard hours allowed ${formatDuration(legalLeftMin)} more.` : "";
  const caveat = limit.basis === "company" ? " This is a company limit, not an HVNL breach." : "";
  return {
    title: stage === "reached" ? "Work limit reached" : "Work limit exceeded",
    body: `${rest} due at ${formatTime(zone, limitAt)}: ${limit.basis === "diary" ? name : limitName(limit.rule, limit.allowed)}.${caveat}${legalLeft}`,
  };
}
