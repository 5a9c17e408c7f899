import { expect, test } from "vitest";
import { DAY, HOUR, SECOND } from "../time/units";
import { fixAt, fixesEvery, START } from "./testing";
import { NO_ANCHORS, thin } from "./thinning";

const seconds = (points) => points.map(({ at }) => (at - START) / SECOND);
const keep = (fixes, now = START + HOUR) => thin(fixes, NO_ANCHORS, now).kept;

test("a parked truck logs a point each minute", () => {
  expect(keep(fixesEvery(1, 0, 600))).toHaveLength(11);
});

test("a moving truck logs a point each 200 m", () => {
  expect(seconds(keep(fixesEvery(1, 0, 30, (s) => s * 26)))).toEqual([0, 8, 16, 24]);
});

test("fixes that the system held back keep their own times", () => {
  const held = fixesEvery(60, 60, 720);
  expect(keep(held, START + 720 * SECOND)).toEqual(held);
});

test("an old fix is never repeated as new", () => {
  expect(seconds(keep([fixAt(100), fixAt(100, 500), fixAt(0, 900), fixAt(160)]))).toEqual([
    100, 160,
  ]);
});

test("a fix dated far from the device's clock is kept marked and never anchors the thinning", () => {
  const rolledOver = fixAt(0, 0, { at: START - 1024 * 7 * DAY });
  const kept = keep([fixAt(0), rolledOver, fixAt(DAY / SECOND), fixAt(30), fixAt(60)]);
  expect(kept.map(({ misdated }) => misdated)).toEqual([false, true, true, false]);
});

test("poor fixes are kept once a minute however they scatter, and displace no good fix", () => {
  const poor = fixesEvery(1, 1, 119, (s) => (s % 2) * 900).map((fix) => ({
    ...fix,
    accuracyM: 800,
  }));
  const fixes = [fixAt(0), ...poor, fixAt(62)].sort((a, b) => a.at - b.at);
  expect(seconds(keep(fixes))).toEqual([0, 1, 61, 62]);
});

test("logging carries on after the clock is set back", () => {
  const { kept } = thin([fixAt(0)], { good: fixAt(3600), faultyAt: null }, START);
  expect(kept).toHaveLength(1);
});
