import { hmac } from "@noble/hashes/hmac.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { hexToBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import { clean, problem, type Parser } from "../fields/parsed";

/**
 * With no data signal, a driver reads a request number to an approver, who reads back a code.
 * Both come from a key that the driver's device and the server share, so the device can verify
 * the code alone. The key cannot stop a tampered device, which is why the server later checks
 * that an approver really issued the code.
 */

/** The first digit of a request number, which tells the approver what they are agreeing to. */
export const READ_BACK_PURPOSES = ["load", "load_with_failures", "shift"] as const;
export type ReadBackPurpose = (typeof READ_BACK_PURPOSES)[number];

const CODE_DIGITS = 6;
const TRIES_PER_REQUEST = 5;
const SUBJECT_DIGITS = 6;
const CHECK_DIGITS = 2;
const REQUEST_DIGITS = 1 + SUBJECT_DIGITS + CHECK_DIGITS;

interface CodeRequest {
  purpose: ReadBackPurpose;
  /** The load check or shift that the code is for. */
  subjectId: string;
  /** Counts from 0; a used code, or a run of wrong tries, starts a new request. */
  round: number;
}

function keyedDigits(key: string, message: string, count: number): string {
  const digest = hmac(sha256, hexToBytes(key), utf8ToBytes(message));
  const value = new DataView(digest.buffer, digest.byteOffset).getUint32(0);
  return String(value % 10 ** count).padStart(count, "0");
}

const checkDigits = (key: string, body: string): string =>
  keyedDigits(key, `check:${body}`, CHECK_DIGITS);

export function requestNumberFor(key: string, { purpose, subjectId, round }: CodeRequest): string {
  const subject = keyedDigits(key, `request:${subjectId}:${round}`, SUBJECT_DIGITS);
  const body = `${READ_BACK_PURPOSES.indexOf(purpose) + 1}${subject}`;
  return body + checkDigits(key, body);
}

/** What a request number asks for, or null when it was misheard or is another driver's. */
export function purposeOfRequest(key: string, requestNumber: string): ReadBackPurpose | null {
  const body = requestNumber.slice(0, -CHECK_DIGITS);
  if (requestNumber !== body + checkDigits(key, body)) return null;
  return READ_BACK_PURPOSES[Number(body[0]) - 1] ?? null;
}

/** A round ends only on a used code or five wrong ones, so nobody gets further than this. */
const ROUNDS_SEARCHED = 10;

/** Whether a request number was made for this check. */
export function isRequestFor(
  key: string,
  requestNumber: string,
  request: Omit<CodeRequest, "round">,
): boolean {
  return Array.from({ length: ROUNDS_SEARCHED }).some(
    (_, round) => requestNumberFor(key, { ...request, round }) === requestNumber,
  );
}

export function codeFor(key: string, requestNumber: string): string {
  return keyedDigits(key, `code:${requestNumber}`, CODE_DIGITS);
}

/** The request that stands after some wrong tries, and the tries left on it. */
export function roundAfter(wrongTries: number): { round: number; triesLeft: number } {
  return {
    round: Math.floor(wrongTries / TRIES_PER_REQUEST),
    triesLeft: TRIES_PER_REQUEST - (wrongTries % TRIES_PER_REQUEST),
  };
}

/** People type a number as they hear it, with spaces or dashes. */
function digitsParser(count: number): Parser<string> {
  return (typed) => {
    const digits = typed.replace(/[\s.-]/g, "");
    return digits.length === count && /^\d+$/.test(digits)
      ? clean(digits)
      : problem(`Enter all ${count} digits`);
  };
}

export const parseRequestNumber = digitsParser(REQUEST_DIGITS);
export const parseReadBackCode = digitsParser(CODE_DIGITS);

/** "123456789" as "123 456 789", for reading aloud. */
export function inThrees(digits: string): string {
  return digits.replace(/(\d{3})(?=\d)/g, "$1 ");
}
