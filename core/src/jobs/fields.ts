import { numberParser, type NumberRule } from "../fields/numbers";

export const ITEM_COUNT: NumberRule = { whole: true, max: 1_000_000 };
export const WORK_MINUTES: NumberRule = {
  units: { min: 1, mins: 1, minutes: 1, m: 1, h: 60, hr: 60, hrs: 60, hour: 60, hours: 60 },
  whole: true,
  above: 0,
  max: 7 * 24 * 60,
};

export const parseItemCount = numberParser(ITEM_COUNT);

const parseMinutes = numberParser(WORK_MINUTES);
const HOURS_AND_MINUTES = /^(\d{1,3}) ?(?::|h|hrs?|hours?) ?([0-5]?\d) ?(?:m|mins?|minutes)?$/i;

/** "90", "90 min", "1.5 h", "1:30" and "1 h 30 min" are all 90 minutes. */
export const parseWorkMinutes: typeof parseMinutes = (typed) => {
  const [, hours, minutes] = HOURS_AND_MINUTES.exec(typed.trim()) ?? [];
  return parseMinutes(hours ? String(Number(hours) * 60 + Number(minutes)) : typed);
};

export interface JobWindow {
  windowStart: number;
  windowEnd: number;
  pickupBy: number | null;
  deliverFrom: number | null;
}

/** What is wrong with each of a job's times, by field. */
export function windowProblems(window: JobWindow): Partial<Record<keyof JobWindow, string>> {
  if (window.windowEnd <= window.windowStart) {
    return { windowEnd: "The latest delivery must be after the earliest pickup" };
  }
  const outside = (["pickupBy", "deliverFrom"] as const).filter((field) => {
    const at = window[field];
    return at !== null && (at < window.windowStart || at > window.windowEnd);
  });
  const problem = "Must be between the earliest pickup and the latest delivery";
  return Object.fromEntries(outside.map((field) => [field, problem]));
}
