import { LIMITS } from "../limits";
import { formatNumber } from "./numbers";
import { clean, problem, type Parsed } from "./parsed";

// PostgreSQL cannot store NUL or half of a surrogate pair.
const UNSTORABLE = /\0|\p{Surrogate}/u;

function withinLength(text: string, most: number): Parsed<string> {
  if (text.length > most) return problem(`Use at most ${formatNumber(most)} characters`);
  return UNSTORABLE.test(text)
    ? problem("This holds a character that cannot be stored")
    : clean(text);
}

/** One line that may be blank. */
export function parseLine(typed: string): Parsed<string> {
  return withinLength(typed.trim().replace(/\s+/g, " "), LIMITS.nameChars);
}

/** One line that must be filled in. */
export function parseName(typed: string): Parsed<string> {
  return typed.trim() === "" ? problem("Required") : parseLine(typed);
}

/** Several lines that may be blank. */
export function parseNote(typed: string): Parsed<string> {
  return withinLength(typed.trim(), LIMITS.noteChars);
}

/** Several lines that must be filled in. */
export function parseReason(typed: string): Parsed<string> {
  return typed.trim() === "" ? problem("Required") : parseNote(typed);
}
