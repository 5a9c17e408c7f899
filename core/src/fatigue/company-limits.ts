import { checkRange, numberParser, type NumberRule } from "../fields/numbers";
import { problem, type Parser } from "../fields/parsed";
import { formatDuration } from "../time/format";
import { STANDARD_LIMITS, type CompanyLimits } from "./rules";

type LimitField = Exclude<keyof CompanyLimits, "rolling24h">;

const minutes = (min: number, max: number): NumberRule => ({ whole: true, min, max });

/** Each work limit leaves room in its period for at least a minute of rest. */
export const LIMIT_RANGES: Record<LimitField, NumberRule> = {
  workIn5h30Min: minutes(60, 329),
  workIn8hMin: minutes(60, 479),
  workIn11hMin: minutes(60, 659),
  workIn24hMin: minutes(60, 1_439),
  restIn24hMin: minutes(120, 1_200),
  restBlockMin: minutes(5, 60),
};

export const LIMIT_FIELDS = Object.keys(LIMIT_RANGES) as LimitField[];

/** Looser values are allowed with a reason, and never loosen the legal rulebook. */
export function areLooserThanStandard(limits: CompanyLimits): boolean {
  return LIMIT_FIELDS.some((field) =>
    field.startsWith("work")
      ? limits[field] > STANDARD_LIMITS[field]
      : limits[field] < STANDARD_LIMITS[field],
  );
}

const HOURS_AND_MINUTES =
  /^(\d{1,2})\s*(?::|h|hrs?|hours?)\s*([0-5]\d|\d(?=\s*m))\s*(?:m|mins?|minutes?)?$/;
const parseWithUnit = numberParser({
  units: { h: 60, hr: 60, hrs: 60, hour: 60, hours: 60, m: 1, min: 1, mins: 1, minutes: 1 },
  max: 100_000,
});

/** Reads "5 h 15 min", "5:15", "5.25 h" and "315 min" alike. A bare number is in the field's usual unit. */
export function limitParser(field: LimitField): Parser<number> {
  const range = LIMIT_RANGES[field];
  return (typed) => {
    const text = typed.trim().toLowerCase();
    const [, hours, extra] = HOURS_AND_MINUTES.exec(text) ?? [];
    const isBareHours = field !== "restBlockMin" && /^[\d.]+$/.test(text) && Number(text) <= 24;
    const parsed = parseWithUnit(
      hours ? String(Number(hours) * 60 + Number(extra)) : isBareHours ? `${text} h` : text,
    );
    if (!parsed.ok) return text ? problem("Enter a time such as 5 h 15 min or 5:15") : parsed;
    return checkRange(parsed.value, range).ok
      ? parsed
      : problem(
          `Enter whole minutes from ${formatDuration(range.min!)} to ${formatDuration(range.max)}`,
        );
  };
}
