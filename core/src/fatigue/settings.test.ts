import { expect, it } from "vitest";
import { DAY, HOUR } from "../time/units";
import { findBreaches } from "./breaches";
import { readGauge } from "./gauge";
import { rosterRecord } from "./record";

const [BRISBANE, PERTH] = ["Australia/Brisbane", "Australia/Perth"] as const;
const START = Date.parse("2027-06-07T06:00:00+10:00");
const DAYS_OFF = [4, 10];
// From 04:00 in Perth, where only a day off then gives a night rest.
const work = Array.from({ length: 15 }, (_, day) => ({
  start: START + day * DAY,
  end: START + day * DAY + HOUR,
})).filter((_, day) => !DAYS_OFF.includes(day));
const now = START + 15 * DAY;
const movedOn = (day, from, to) => ({
  ...rosterRecord(to, work),
  formerSettings: [{ zone: from, writtenDiary: false, until: START + day * DAY }],
});

it("keeps the night rests that were taken at an earlier base", () => {
  const record = movedOn(13.5, BRISBANE, PERTH);
  expect(findBreaches(record, now)).toEqual([]);
  expect(readGauge(record, now).workLeftMin).toBe(315);
});

it("keeps a want of night rests at an earlier base as it was found", () => {
  const found = findBreaches(rosterRecord(PERTH, work), now);
  expect(found[0]).toMatchObject({ rule: "14d-night-rests", basis: "company" });
  expect(findBreaches(movedOn(14.5, PERTH, BRISBANE), now)).toEqual(found);
});
