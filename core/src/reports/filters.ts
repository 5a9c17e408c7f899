import { parseDate } from "../fields/dates";
import { clean, problem, type Parsed } from "../fields/parsed";
import { parseName } from "../fields/text";
import { daysBetween, type CalendarDate } from "../time/calendar";
import { formatDate } from "../time/format";
import type { NamedField } from "./catalogue";
import type { CellValue, ReportField } from "./fields";

/** Both ends are included, and either may be left out. */
export interface Range<End> {
  from?: End;
  to?: End;
}

/** Text to contain, choices to be among, a yes or no, or a range of numbers or of days. */
export type FilterValue = string | string[] | boolean | Range<number> | Range<CalendarDate>;

type Test =
  | { test: "contains"; value: string }
  | { test: "among"; value: string[] }
  | { test: "is"; value: boolean }
  | { test: "between"; value: Range<number> }
  | { test: "during"; value: Range<CalendarDate> };

export type Filter = Test & { field: NamedField };

/** The most days of work and rest that one report or PDF covers. */
const MOST_WORK_DAYS = 366;

export function rangeProblem({ from, to }: Range<number | CalendarDate>): string | undefined {
  const isBackwards = from !== undefined && to !== undefined && from > to;
  return isBackwards ? "The range ends before it starts" : undefined;
}

export function workDaysProblem({ from, to }: Range<CalendarDate>): string | undefined {
  if (!from || !to) return "Give both a first and a last day";
  if (daysBetween(from, to) >= MOST_WORK_DAYS) return `Choose at most ${MOST_WORK_DAYS} days`;
  return rangeProblem({ from, to });
}

function readRange<End extends number | CalendarDate>(
  given: unknown,
  readEnd: (end: unknown) => Parsed<End>,
): Parsed<Range<End>> {
  const ends =
    typeof given === "object"
      ? Object.entries(given!)
      : [
          ["from", given],
          ["to", given],
        ];
  const range: Range<End> = {};
  for (const [side, end] of ends) {
    if (side !== "from" && side !== "to") return problem("A range has only “from” and “to”");
    if (end === null || end === undefined) continue;
    const parsed = readEnd(end);
    if (!parsed.ok) return parsed;
    range[side as keyof Range<End>] = parsed.value;
  }
  if (Object.keys(range).length === 0) return problem("Give “from”, “to” or both");
  const fault = rangeProblem(range);
  return fault ? problem(fault) : clean(range);
}

const readNumber = (end: unknown): Parsed<number> =>
  typeof end === "number" ? clean(end) : problem("Must be a number");

const readDate = (end: unknown): Parsed<CalendarDate> =>
  typeof end === "string" ? parseDate(end) : problem("Must be a date");

function readChoices(given: unknown, choices: readonly string[]): Parsed<string[]> {
  const asked: unknown[] = [given].flat();
  const isKnown = asked.length > 0 && asked.every((one) => choices.includes(one as string));
  return isKnown
    ? clean(choices.filter((one) => asked.includes(one)))
    : problem(`Choose from ${choices.join(", ")}`);
}

function named<Name, Value>(
  test: Name,
  parsed: Parsed<Value>,
): Parsed<{ test: Name; value: Value }> {
  return parsed.ok ? clean({ test, value: parsed.value }) : parsed;
}

/** One number or date stands for a range of just that. */
export function readTest(field: ReportField, given: unknown): Parsed<Test> {
  switch (field.type) {
    case "text":
      return typeof given === "string"
        ? named("contains" as const, parseName(given))
        : problem("Must be text");
    case "choice":
      return named("among" as const, readChoices(given, field.choices ?? []));
    case "flag":
      return typeof given === "boolean"
        ? clean({ test: "is", value: given })
        : problem("Must be true or false");
    case "number":
      return named("between" as const, readRange(given, readNumber));
    default:
      return named("during" as const, readRange(given, readDate));
  }
}

/** For rows that are worked out rather than stored. They hold no instants. */
export function passes(filter: Filter, cell: CellValue): boolean {
  if (cell === null) return false;
  switch (filter.test) {
    case "contains":
      return String(cell).toLowerCase().includes(filter.value.toLowerCase());
    case "among":
      return filter.value.includes(String(cell));
    case "is":
      return cell === filter.value;
    default:
      return cell >= (filter.value.from ?? cell) && cell <= (filter.value.to ?? cell);
  }
}

export function describeRange<End>({ from, to }: Range<End>, write: (end: End) => string): string {
  if (from === undefined) return `up to ${write(to!)}`;
  return to === undefined ? `from ${write(from)}` : `${write(from)} to ${write(to)}`;
}

export const describeDays = (days: Range<CalendarDate>): string => describeRange(days, formatDate);
