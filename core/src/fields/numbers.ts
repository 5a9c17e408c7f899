import { clean, problem, type Parser } from "./parsed";

/** "1,250.5". */
export function formatNumber(value: number): string {
  return String(value).replace(/^-?\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ","));
}

/** "1,250.5 kg", to a tenth. */
export function formatKg(kg: number): string {
  return `${formatNumber(Math.round(kg * 10) / 10)} kg`;
}

export function formatKm(km: number): string {
  return `${formatNumber(km)} km`;
}

export interface NumberRule {
  /** Each suffix that may follow the number, with what it multiplies by: `{ kg: 1, t: 1000 }`. */
  units?: Record<string, number>;
  whole?: boolean;
  min?: number;
  /** The value must be more than this. */
  above?: number;
  max: number;
}

const PLAIN_OR_GROUPED = /^-?(\d+|\d{1,3}([, ]\d{3})+)?(\.\d+)?$/;

export function checkRange(value: number, rule: NumberRule): ReturnType<Parser<number>> {
  if (rule.whole && !Number.isInteger(value)) return problem("Enter a whole number");
  if (rule.above !== undefined && value <= rule.above)
    return problem(`Must be greater than ${rule.above}`);
  if (value < (rule.min ?? 0)) return problem(`Must be at least ${formatNumber(rule.min ?? 0)}`);
  return value > rule.max ? problem(`Must be at most ${formatNumber(rule.max)}`) : clean(value);
}

/** Reads "1,250", "1 250" and "1250 kg" alike, and will not guess at "1,25". */
export function numberParser(rule: NumberRule): Parser<number> {
  return (typed) => {
    const text = typed.trim().toLowerCase().replace(/\s+/g, " ");
    if (text === "") return problem("Required");
    const unitAt = text.search(/[a-z]/);
    const digits = (unitAt < 0 ? text : text.slice(0, unitAt)).trim();
    const unit = Object.entries(rule.units ?? {}).find(([name]) => name === text.slice(unitAt));
    if (!/\d/.test(digits)) return problem("Enter a number");
    if (unitAt >= 0 && !unit) {
      const usual = Object.keys(rule.units ?? {})[0];
      return problem(usual ? `Enter a number in ${usual}` : "Enter a number");
    }
    if (!PLAIN_OR_GROUPED.test(digits)) {
      return problem(
        `"${digits.slice(0, 20)}" is unclear. Write thousands as 1,250 and decimals as 12.5`,
      );
    }
    const value = Number(digits.replace(/[, ]/g, "")) * (unit?.[1] ?? 1);
    return checkRange(Number(value.toFixed(6)), rule);
  };
}

export const WEIGHT_KG: NumberRule = {
  units: { kg: 1, kgs: 1, t: 1_000, tonne: 1_000, tonnes: 1_000 },
  above: 0,
  max: 1_000_000,
};
export const ODOMETER_KM: NumberRule = { units: { km: 1, kms: 1 }, whole: true, max: 9_999_999 };

export const parseWeightKg = numberParser(WEIGHT_KG);
export const parseOdometerKm = numberParser(ODOMETER_KM);
