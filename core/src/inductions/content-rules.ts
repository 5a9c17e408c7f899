import type { NumberRule } from "../fields/numbers";
import { refuse, type Refusal } from "../refusals";

export const VALID_MONTHS: NumberRule = {
  units: { months: 1, month: 1, years: 12, year: 12 },
  whole: true,
  min: 1,
  max: 120,
};
export const OPTIONS_PER_QUESTION = { least: 2, most: 8 };
export const FILES_PER_PAGE = 5;

interface Content {
  pages: readonly string[];
  pageFiles: readonly (readonly unknown[])[];
  questions: readonly unknown[];
  slots: readonly unknown[];
}

export function checkContent({ pages, pageFiles, questions, slots }: Content): Refusal | null {
  const parts = [pages.filter((text) => text.trim()), pageFiles.flat(), questions, slots];
  return parts.some((part) => part.length > 0) ? null : refuse("induction_empty");
}
