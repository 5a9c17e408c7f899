import fc from "fast-check";
import { expect, test } from "vitest";
import { iso } from "./iso";

test("an instant is written exactly as toISOString writes it", () => {
  const instants = fc.oneof(
    fc.integer({ min: -8.64e15, max: 8.64e15 }),
    fc.double({ min: -4e12, max: 4e12, noNaN: true }),
  );
  fc.assert(
    fc.property(instants, (at) => iso(at) === new Date(at).toISOString()),
    { seed: 1, numRuns: 20_000 },
  );
  expect(() => iso(NaN)).toThrow(RangeError);
});
