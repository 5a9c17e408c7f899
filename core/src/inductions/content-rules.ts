import type { NumberRule } from "../fields/numbers";

export const VALID_MONTHS: NumberRule = {
  units: { months: 1, month: 1, years: 12, year: 12 },
  whole: true,
  min: 1,
  max: 120,
};
export const OPTIONS_PER_QUESTION = { least: 2, most: 8 };
export const FILES_PER_PAGE = 5;
