import { LIMITS } from "../limits";
import { clean, problem, type Parsed } from "./parsed";
import { parseName } from "./text";

const ABN_WEIGHTS = [10, 1, 3, 5, 7, 9, 11, 13, 15, 17, 19];

/** Checks the modulus 89 checksum only: it does not show that the ABN is registered. */
export function parseAbn(typed: string): Parsed<string> {
  const digits = typed.replace(/abn:?|[\s-]/gi, "");
  if (!/^\d{11}$/.test(digits)) return problem("An ABN has 11 digits");
  const sum = ABN_WEIGHTS.reduce(
    (total, weight, place) => total + weight * Number(digits[place]),
    -10,
  );
  return sum % 89 === 0 ? clean(digits) : problem("That is not a valid ABN. Check each digit");
}

export function formatAbn(abn: string): string {
  return abn.replace(/^(\d{2})(\d{3})(\d{3})/, "$1 $2 $3 ");
}

export function parseEmail(typed: string): Parsed<string> {
  const line = parseName(typed.toLowerCase());
  if (!line.ok || /^[^\s@]+@[^\s@]+\.[^\s@.]+$/.test(line.value)) return line;
  return problem("Enter an email such as name@example.com");
}

/** May be blank. An Australian number is kept in its national form. */
export function parsePhone(typed: string): Parsed<string> {
  const digits = typed.replace(/[\s().-]/g, "").replace(/^\+610?/, "0");
  return /^(\+?\d{6,15})?$/.test(digits)
    ? clean(digits)
    : problem("Enter a phone number such as 0412 345 678");
}

export function formatPhone(phone: string): string {
  return phone
    .replace(/^(04\d{2}|1[38]00)(\d{3})(\d{3})$/, "$1 $2 $3")
    .replace(/^(0\d)(\d{4})(\d{4})$/, "$1 $2 $3");
}

export function parseRego(typed: string): Parsed<string> {
  const rego = typed.toUpperCase().replace(/[\s.·-]/g, "");
  if (rego === "") return problem("Required");
  return /^[A-Z0-9]{1,10}$/.test(rego)
    ? clean(rego)
    : problem("A rego has up to 10 letters and digits");
}

export function parsePassword(typed: string): Parsed<string> {
  const { passwordMinChars: least, passwordMaxChars: most } = LIMITS;
  const fits = typed.length >= least && typed.length <= most;
  return fits ? clean(typed) : problem(`Use ${least} to ${most} characters`);
}

/** No 0, O, 1, I or L, which are mistaken for each other when read out. */
export const CODE_ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789";

/** An invite, sign-up or organisation code, in any case and with any spacing, or its link. */
export function parseCode(typed: string): Parsed<string> {
  const code = (typed.trim().split(/[/=]/).pop() ?? "").toUpperCase().replace(/[\s-]/g, "");
  if (code === "") return problem("Required");
  return /^[A-Z0-9]{1,40}$/.test(code)
    ? clean(code)
    : problem("A code has only letters and digits");
}
