import fc from "fast-check";
import { expect, test } from "vitest";
import {
  READ_BACK_PURPOSES,
  codeFor,
  inThrees,
  parseReadBackCode,
  parseRequestNumber,
  purposeOfRequest,
  requestNumberFor,
  roundAfter,
} from "./code";

const KEY = "a1".repeat(32);
const OTHER_KEY = "b2".repeat(32);
const request = { purpose: "load", subjectId: "check-1", round: 0 };

test("a request number says what it is for, and survives being read aloud in threes", () => {
  const requests = fc.record({
    purpose: fc.constantFrom(...READ_BACK_PURPOSES),
    subjectId: fc.uuid(),
    round: fc.nat(50),
  });
  fc.assert(
    fc.property(requests, (asked) => {
      const number = requestNumberFor(KEY, asked);
      const code = codeFor(KEY, number);
      expect(purposeOfRequest(KEY, number)).toBe(asked.purpose);
      expect(parseRequestNumber(inThrees(number))).toEqual({ ok: true, value: number });
      expect(parseReadBackCode(inThrees(code))).toEqual({ ok: true, value: code });
    }),
    { seed: 6 },
  );
});

test("a code is for one driver, check, purpose and round", () => {
  const codeOf = (key, change) => codeFor(key, requestNumberFor(key, { ...request, ...change }));
  const codes = [
    codeOf(KEY, {}),
    codeOf(OTHER_KEY, {}),
    codeOf(KEY, { subjectId: "check-2" }),
    codeOf(KEY, { purpose: "shift" }),
    codeOf(KEY, { round: 1 }),
  ];
  expect(new Set(codes).size).toBe(codes.length);
});

test("a misheard digit, or the wrong driver, is nearly always noticed", () => {
  const number = requestNumberFor(KEY, request);
  const misheard = [...number].flatMap((digit, at) =>
    [..."0123456789"]
      .filter((other) => other !== digit)
      .map((other) => number.slice(0, at) + other + number.slice(at + 1)),
  );
  const unnoticed = misheard.filter((heard) => purposeOfRequest(KEY, heard) !== null);
  expect(unnoticed.length / misheard.length).toBeLessThan(0.05);
  expect(purposeOfRequest(OTHER_KEY, number)).toBeNull();
});

test("five wrong tries start a new request", () => {
  expect([0, 4, 5, 9, 10].map(roundAfter)).toEqual([
    { round: 0, triesLeft: 5 },
    { round: 0, triesLeft: 1 },
    { round: 1, triesLeft: 5 },
    { round: 1, triesLeft: 1 },
    { round: 2, triesLeft: 5 },
  ]);
});

test.each(["", "12345", "1234567", "12a456"])("%j is not a code", (typed) => {
  expect(parseReadBackCode(typed)).toEqual({ ok: false, problem: "Enter all 6 digits" });
});
