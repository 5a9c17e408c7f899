import { expect, it } from "vitest";
import { odometerDoubt } from "./odometer";

it.each([
  [120_000, 120_000, null],
  [119_999, 120_000, "below_last"],
  [122_000, 120_000, null],
  [122_001, 120_000, "far_above_last"],
  [480_000, 0, null],
])("a reading of %i km after one of %i km gives the doubt %s", (reading, last, doubt) => {
  expect(odometerDoubt(reading, last)).toBe(doubt);
});
