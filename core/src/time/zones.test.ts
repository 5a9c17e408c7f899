import { expect, test } from "vitest";
import { dateIn, instantAt, minuteOfDay, plusMonths } from "./calendar";
import { formatDayTime, formatDuration } from "./format";
import { DAY, HOUR, MINUTE } from "./units";
import { ZONES, zoneOffset } from "./zones";

test.each(ZONES)("%s agrees with Intl from 2024 to 2030", (zone) => {
  const format = new Intl.DateTimeFormat("en", { timeZone: zone, timeZoneName: "longOffset" });
  const intlOffset = (at) => {
    const [, hours, minutes] = /\+(\d+):(\d+)/.exec(format.format(at));
    return hours * HOUR + minutes * MINUTE;
  };
  const differing = [];
  for (let day = Date.UTC(2024, 0, 1); day < Date.UTC(2031, 0, 1); day += DAY) {
    const step = intlOffset(day) === intlOffset(day + DAY) ? DAY : 15 * MINUTE;
    for (let at = day; at <= day + DAY; at += step)
      if (zoneOffset(zone, at) !== intlOffset(at)) differing.push(at);
  }
  expect(differing).toEqual([]);
});

test("a clock time that comes twice is the first, and a skipped one lands after the change", () => {
  const at = (date, minutes) =>
    new Date(instantAt("Australia/Sydney", date, minutes)).toISOString();
  expect(at("2027-04-04", 150)).toBe("2027-04-03T15:30:00.000Z");
  expect(at("2027-04-04", 180)).toBe("2027-04-03T17:00:00.000Z");
  expect(at("2027-10-03", 150)).toBe("2027-10-02T16:30:00.000Z");
  expect(at("2027-10-03", 180)).toBe("2027-10-02T16:00:00.000Z");
});

test("dates and times are read on the zone's clock", () => {
  const at = Date.parse("2027-01-05T13:35:00Z");
  expect([dateIn("Australia/Adelaide", at), minuteOfDay("Australia/Adelaide", at)]).toEqual([
    "2027-01-06",
    5,
  ]);
  expect(formatDayTime("Australia/Perth", at)).toBe("Tue 5 Jan, 21:35");
  expect([45, 305, 420].map(formatDuration)).toEqual(["45 min", "5 h 05 min", "7 h"]);
});

test("adding months stops at the month's end", () => {
  expect([
    plusMonths("2027-01-31", 1),
    plusMonths("2028-01-31", 1),
    plusMonths("2028-02-29", 12),
  ]).toEqual(["2027-02-28", "2028-02-29", "2029-02-28"]);
});
