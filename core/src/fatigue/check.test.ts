import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { checkRoster } from "./check";
import cases from "./fatigue-cases.json";
import { countByMinute } from "./testing/minute-count";
import { countByEngine, rosters } from "./testing/rosters";
import type { Zone } from "../time/zones";

const minute = (time: string) => Date.parse(time) / 60_000;

describe.each(["law", "spec"] as const)("counting %s", (counting) => {
  it.each(cases)("$name: $why", ({ input, expected, expectedSpec }) => {
    const roster = {
      zone: input.timezone as Zone,
      work: input.work.map(([start, end]): [number, number] => [minute(start!), minute(end!)]),
      now: minute(input.now),
      counting,
    };
    const { breaches, workLeftMin } = (counting === "spec" && expectedSpec) || expected;
    const result = { workLeftMin, breaches: breaches.map((b) => ({ ...b, at: minute(b.at) })) };
    expect(countByEngine(roster)).toEqual(result);
    expect(countByMinute(roster)).toEqual(result);
  });
});

it("agrees with a count by the minute on first breaches and time left", () => {
  fc.assert(
    fc.property(rosters, (roster) => {
      expect(countByEngine(roster)).toEqual(countByMinute(roster));
    }),
    { seed: 3, numRuns: 200, endOnFailure: true },
  );
}, 120_000);

describe("a roster", () => {
  const HOUR = 3_600_000;
  const check = (work: [number, number][], now: number) =>
    checkRoster({
      zone: "Australia/Sydney",
      counting: "law",
      work: work.map(([start, end]) => ({ start: start * HOUR, end: end * HOUR })),
      now: now * HOUR,
    });

  it("may be unsorted and overlapping", () => {
    expect(
      check(
        [
          [2, 5],
          [0, 3],
          [4, 4],
        ],
        5,
      ),
    ).toEqual({ breaches: [], workLeftMin: 15 });
  });

  it("is refused for an entry that ends before it starts", () => {
    expect(
      check(
        [
          [0, 1],
          [3, 2],
        ],
        5,
      ),
    ).toMatchObject({
      status: 400,
      reason: "Work entry 2 ends before it starts",
    });
  });

  it("may cover 400 days and no more", () => {
    expect(
      check(
        [
          [0, 1],
          [9599, 9600],
        ],
        9600,
      ),
    ).toMatchObject({ workLeftMin: 255 });
    expect(
      check(
        [
          [0, 1],
          [9600, 9601],
        ],
        9601,
      ),
    ).toMatchObject({ code: "roster_too_long" });
  });

  it("rounds time left down, and finds a breach only after a whole minute past the limit", () => {
    const seconds = (count: number) => count / 3600;
    expect(check([[0, 6]], 5 + seconds(1))).toEqual({ breaches: [], workLeftMin: 14 });
    expect(check([[0, 6]], 5.25 + seconds(59))).toEqual({ breaches: [], workLeftMin: 0 });
  });

  it("ignores work of under a minute inside a rest", () => {
    expect(
      check(
        [
          [0, 5.25],
          [5.375, 5.38],
        ],
        5.5,
      ),
    ).toEqual({ breaches: [], workLeftMin: 135 });
  });
});
