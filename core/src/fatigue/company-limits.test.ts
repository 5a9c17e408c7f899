import { expect, it } from "vitest";
import { areLooserThanStandard, limitParser } from "./company-limits";
import { STANDARD_LIMITS } from "./rules";

it.each(["5 h 15 min", "5h15", "5:15", "5.25", "5.25 h", "315", "315 min"])(
  "reads %s as 315 minutes",
  (typed) => {
    expect(limitParser("workIn5h30Min")(typed)).toEqual({ ok: true, value: 315 });
  },
);

it("reads a bare break length as minutes", () => {
  expect(limitParser("restBlockMin")("20")).toEqual({ ok: true, value: 20 });
});

it.each([
  ["5 h 30 min", "Enter whole minutes from 1 h to 5 h 29 min"],
  ["5:75", "Enter a time such as 5 h 15 min or 5:15"],
  ["", "Required"],
])("refuses %j", (typed, problem) => {
  expect(limitParser("workIn5h30Min")(typed)).toEqual({ ok: false, problem });
});

it("calls more work or less rest looser, and the reverse not", () => {
  expect(areLooserThanStandard({ ...STANDARD_LIMITS, workIn24hMin: 721 })).toBe(true);
  expect(areLooserThanStandard({ ...STANDARD_LIMITS, restBlockMin: 14 })).toBe(true);
  expect(areLooserThanStandard({ ...STANDARD_LIMITS, workIn8hMin: 400, restIn24hMin: 600 })).toBe(
    false,
  );
});
