import { expect, test } from "vitest";
import { parseWorkMinutes, windowProblems } from "./fields";

test.each(["90", "90 min", "1.5 h", "1:30", "1 h 30 min", "1h30", " 1.5 Hours "])(
  "%j is 90 minutes of work",
  (typed) => expect(parseWorkMinutes(typed)).toEqual({ ok: true, value: 90 }),
);

test.each(["0", "-5", "1:75", "1.5", "two hours", "200 h"])("%j is not a work time", (typed) =>
  expect(parseWorkMinutes(typed).ok).toBe(false),
);

test.each([
  [{}, []],
  [{ windowEnd: 10 }, ["windowEnd"]],
  [{ pickupBy: 10, deliverFrom: 20 }, []],
  [{ pickupBy: 9, deliverFrom: 21 }, ["pickupBy", "deliverFrom"]],
])("a window from 10 to 20 with %o has problems at %j", (change, fields) => {
  const window = { windowStart: 10, windowEnd: 20, pickupBy: null, deliverFrom: null };
  expect(Object.keys(windowProblems({ ...window, ...change }))).toEqual(fields);
});
