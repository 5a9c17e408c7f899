import { expect, test } from "vitest";
import { MINUTE } from "../time/units";
import { movedDuring } from "./movement";
import { fixAt, fixesEvery, START } from "./testing";
import { signalOf } from "./tracking";
import { buildTrail } from "./trail";

const at = (minutes) => START + minutes * MINUTE;
const trailOf = (points, minutes, changes = []) =>
  buildTrail(points, changes, { startAt: START, endAt: at(minutes) }, at(1000));
const driving = (from, to) => fixesEvery(10, from * 60, to * 60, (s) => s * 20);

test("5 minutes without a point is no gap, and anything longer is", () => {
  expect(trailOf([fixAt(0), fixAt(300)], 5)).toMatchObject({ gaps: [], coveragePercent: 100 });
  expect(trailOf([fixAt(0), fixAt(301)], 6).gaps).toHaveLength(1);
});

test("a gap counts as its straight line and lowers the coverage", () => {
  expect(trailOf([...driving(0, 10), ...driving(20, 40)], 40)).toMatchObject({
    distanceKm: 48,
    coveragePercent: 75,
    gaps: [{ startAt: at(10), endAt: at(20), distanceKm: 12, cause: null }],
  });
});

test("silence at either end of the shift is a gap, and a shift with no points is not covered", () => {
  expect(trailOf(driving(10, 20), 40).gaps).toMatchObject([{ endAt: at(10) }, { startAt: at(20) }]);
  expect(trailOf([], 2).coveragePercent).toBe(0);
});

test("a gap names its cause, and no GPS lasts only while it was true", () => {
  const changes = [
    { at: at(0), state: "logging" },
    { at: at(11), state: "permission_off" },
    { at: at(20), state: "logging" },
    { at: at(30), state: "app_stopped" },
    { at: at(40), state: "logging" },
  ];
  const poor = fixAt(55 * 60, 0, { accuracyM: 900 });
  const trail = trailOf(
    [...driving(0, 10), ...driving(20, 30), ...driving(40, 50), poor],
    60,
    changes,
  );
  expect(trail.gaps.map(({ cause }) => cause)).toEqual(["permission_off", "app_stopped", "no_fix"]);
  expect(trail.noGps).toEqual([{ startAt: at(11), endAt: at(20), cause: "permission_off" }]);
  expect(trail.marked).toEqual({ inaccurate: 1 });
});

test("no GPS from one device ends where another's points begin", () => {
  const { noGps } = trailOf(driving(10, 60), 60, [{ at: at(0), state: "permission_off" }]);
  expect(noGps).toMatchObject([{ startAt: at(0), endAt: at(10) }]);
});

test("a parked truck's drift is a stop, not distance", () => {
  expect(
    trailOf(
      fixesEvery(60, 0, 3600, (s) => (s % 120) / 3),
      60,
    ),
  ).toMatchObject({
    distanceKm: 0,
    stops: [{ startAt: at(0), endAt: at(60) }],
  });
});

test("points after the shift's end are not even counted", () => {
  const trail = trailOf(driving(0, 20), 10);
  expect(trail.points.at(-1).at).toBe(at(10));
  expect(trail.marked).toEqual({});
});

test.each([
  ["3 minutes above 15 km/h", fixesEvery(30, 0, 180, (s) => s * 4.5), at(0)],
  ["less than 3 minutes", fixesEvery(10, 0, 170, (s) => s * 20), null],
  ["a brisk walk", fixesEvery(60, 0, 900, (s) => s * 2), null],
  [
    "two short moves with a halt between",
    fixesEvery(60, 0, 300, (s) => (s > 120 ? s - 60 : s) * 20),
    null,
  ],
  [
    "driving either side of it",
    [...driving(-10, 1), ...fixesEvery(10, 840, 1500, (s) => (s - 780) * 20)],
    null,
  ],
])("a break with %s is judged by when the vehicle moved", (_, points, movedAt) => {
  expect(movedDuring(points, { startAt: at(0), endAt: at(15) })).toBe(movedAt);
});

test.each([
  ["a fix 5 minutes old is live", 5, 5, "logging", { kind: "live" }],
  ["an older fix from a silent phone is no contact", 5.1, 5.1, "logging", { kind: "no_contact" }],
  [
    "a phone last heard just after its fix is no contact",
    5.5,
    4.5,
    "logging",
    { kind: "no_contact" },
  ],
  ["a phone heard with no new fix is no GPS", 9, 1, "logging", { kind: "no_gps", cause: "no_fix" }],
  [
    "permission off is no GPS at once",
    1,
    1,
    "permission_off",
    { kind: "no_gps", cause: "permission_off" },
  ],
  ["a phone never heard is no contact", null, null, null, { kind: "no_contact" }],
])("%s", (_, fixAge, contactAge, state, signal) => {
  const ago = (minutes) => (minutes === null ? null : at(-minutes));
  expect(signalOf({ fixAt: ago(fixAge), contactAt: ago(contactAge), state }, START)).toEqual(
    signal,
  );
});
