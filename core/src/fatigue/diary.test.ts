import { expect, it } from "vitest";
import { DAY, HOUR } from "../time/units";
import { findBreaches } from "./breaches";
import { unconfirmedRest } from "./declarations";
import { diaryDays, groupBreaches } from "./diary";
import { at, driver, span, spanText } from "./testing/days";

it("splits a day into work, rest, short stops and the unknown", () => {
  const record = driver(["06:00-09:00", "09:14-10:00", "22:00-"], { knownSince: at("06:00") });
  const [monday, tuesday] = diaryDays(record, ["2027-06-07", "2027-06-08"], at("Tue 01:00"));
  expect(monday!.parts.map((part) => `${part.kind} ${spanText(part)}`)).toEqual([
    "unknown 00:00-06:00",
    "work 06:00-09:00",
    "pause 09:00-09:14",
    "work 09:14-10:00",
    "rest 10:00-22:00",
    "work 22:00-Tue 00:00",
  ]);
  expect([monday, tuesday]).toMatchObject([
    { workMin: 346, restMin: 720 },
    { workMin: 60, restMin: 0 },
  ]);
});

it("has 23 hours in the day when the clocks go forward", () => {
  const [day] = diaryDays(driver([]), ["2027-10-03"], Date.parse("2027-10-05T00:00Z"));
  expect(day!.restMin).toBe(23 * 60);
});

it("groups the overlapping periods of one rule", () => {
  const groups = groupBreaches(findBreaches(driver(["06:00-06:30", "06:45-15:00"]), at("16:00")));
  expect(groups.map((group) => `${group[0].rule} × ${group.length}`)).toEqual([
    "5.5h × 1",
    "8h × 2",
  ]);
});

it("asks a new driver for 14 days, and then for the time between shifts", () => {
  const shifts = [{ ...span("06:00-14:00"), lightVehicle: false }];
  const now = at("Tue 06:00");
  const record = driver(["06:00-14:00"], { shifts, knownSince: at("06:00") });
  expect(unconfirmedRest(record, [], now)).toEqual({ kind: "history", from: now - 14 * DAY });

  const known = { ...record, knownSince: now - 14 * DAY };
  expect(unconfirmedRest(known, [], now)).toEqual({ kind: "between_shifts", from: at("14:00") });
  const declared = {
    kind: "rest",
    source: "declared",
    startAt: at("14:00"),
    endAt: now,
    madeAt: now,
  } as const;
  expect(unconfirmedRest(known, [declared], now)).toBeNull();
  expect(unconfirmedRest(known, [declared], now + HOUR)?.from).toBe(now);
});
