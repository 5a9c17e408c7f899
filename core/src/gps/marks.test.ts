import fc from "fast-check";
import { expect, test } from "vitest";
import { DAY, HOUR } from "../time/units";
import { impliedKmh } from "./geometry";
import { FASTEST_KMH, goodPoints, markPoints } from "./marks";
import { packPoints, POINT_BYTES, unpackPoints } from "./packing";
import { readPoint } from "./point";
import { fixAt, fixesEvery, START } from "./testing";

const shift = { startAt: START, endAt: START + 12 * HOUR };
const marksOf = (points) => markPoints(points, shift, START + DAY).map(({ mark }) => mark);

test.each([
  ["accuracy of 100 m", { accuracyM: 100 }, null],
  ["unknown accuracy", { accuracyM: null }, null],
  ["accuracy worse than 100 m", { accuracyM: 100.1 }, "inaccurate"],
  ["a mock provider", { mocked: true }, "mocked"],
  ["a position of 0,0", { lat: 0, lng: 0 }, "no_fix"],
  ["a time before the shift", { at: START - 1 }, "outside_shift"],
  ["a time after the shift", { at: shift.endAt + 1, accuracyM: 500 }, "outside_shift"],
  ["a date from before a week rollover", { at: Date.UTC(2007, 6, 25), misdated: true }, "misdated"],
])("a point with %s gets its mark", (_, extra, mark) => {
  expect(marksOf([fixAt(0, 0, extra)])).toEqual([mark]);
});

test("one fix 40 km from a parked truck is marked, and later fixes are kept", () => {
  expect(marksOf([fixAt(0), fixAt(60, 40_000), fixAt(120), fixAt(180)])).toEqual([
    null,
    "jump",
    null,
    null,
  ]);
});

test("a wild first fix is the one marked", () => {
  expect(marksOf([fixAt(0, 40_000), ...fixesEvery(60, 60, 180)])).toEqual([
    "jump",
    null,
    null,
    null,
  ]);
});

test("a wild fix straight after a long silence is the one marked", () => {
  const points = [fixAt(0), fixAt(3600, 40_000), ...fixesEvery(60, 3660, 3720)];
  expect(marksOf(points)).toEqual([null, "jump", null, null]);
});

test("a short run of wild fixes does not outvote a longer true one", () => {
  const points = [...fixesEvery(60, 0, 240), ...fixesEvery(60, 300, 420, () => 90_000), fixAt(480)];
  expect(marksOf(points).filter(Boolean)).toHaveLength(3);
  expect(marksOf(points).at(-1)).toBeNull();
});

test("300 km after 4 hours without signal is travel", () => {
  expect(marksOf([fixAt(0), fixAt(4 * 3600, 300_000)])).toEqual([null, null]);
});

test("a repeat counts once, but another position at the same time is kept and marked", () => {
  expect(marksOf([fixAt(0), fixAt(0), fixAt(0, 30)])).toEqual([null, "jump"]);
});

test("no two neighbouring good points ever imply an impossible speed", () => {
  const fix = fc
    .tuple(fc.nat(900), fc.constantFrom(0, 100, 3_000, 9_000, 40_000))
    .map(([s, m]) => fixAt(s, m));
  fc.assert(
    fc.property(fc.array(fix, { maxLength: 60, size: "max" }), (points) => {
      const good = goodPoints(markPoints(points, shift, START));
      return good.slice(1).every((point, i) => impliedKmh(good[i], point) <= FASTEST_KMH);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("anything at all reads as a point that packs, and packing it again changes nothing", () => {
  const stored = (point) => unpackPoints(packPoints([point], new Uint8Array(POINT_BYTES)))[0];
  const field = fc.oneof(fc.anything(), fc.double({ min: -200, max: 200 }));
  const sent = fc.oneof(
    fc.anything(),
    fc.record({ at: field, lat: field, lng: field, speedKmh: field, accuracyM: field }),
  );
  fc.assert(
    fc.property(sent, (anything) => {
      const point = stored(readPoint(anything));
      expect(stored(point)).toEqual(point);
      expect(() => new Date(point.at).toISOString()).not.toThrow();
    }),
    { seed: 2, numRuns: 300 },
  );
});

test("an unknown speed is empty, not zero", () => {
  expect([-1, null, undefined, 0].map((speedKmh) => readPoint({ speedKmh }).speedKmh)).toEqual([
    null,
    null,
    null,
    0,
  ]);
});
