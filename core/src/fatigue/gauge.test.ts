import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { DAY, MINUTE } from "../time/units";
import { nextStart, readGauge, restOptions } from "./gauge";
import { rosterRecord, STANDARD_VERSION } from "./record";
import { STANDARD_LIMITS } from "./rules";
import { at, clock, driver, span, TWELVE_HOUR_DAY } from "./testing/days";
import { rosters } from "./testing/rosters";

const withLimits = (changes: object, from = -Infinity) => ({
  company: [STANDARD_VERSION, { from, limits: { ...STANDARD_LIMITS, ...changes } }],
});
const shift = (text: string, lightVehicle = false) => ({
  shifts: [{ ...span(text), lightVehicle }],
});

describe("the gauge", () => {
  it("names the next limit and the work done towards it", () => {
    expect(readGauge(driver(["06:00-11:00", "11:15-"]), at("12:00"))).toMatchObject({
      state: "working",
      since: at("11:15"),
      level: "ok",
      workLeftMin: 105,
      workedMin: 345,
      limit: { rule: "8h", basis: "law", at: at("13:45") },
    });
  });

  it.each([
    ["10:44", "ok"],
    ["10:45", "warning"],
    ["11:14", "warning"],
    ["11:15", "limit"],
  ])("at %s, after work since 06:00, is %s", (time, level) => {
    expect(readGauge(driver(["06:00-"]), at(time)).level).toBe(level);
  });

  it("tells a break in a shift from time off", () => {
    const record = driver(["06:00-09:00"], shift("06:00-10:00"));
    expect(readGauge(record, at("09:30")).state).toBe("break");
    expect(readGauge(record, at("10:00")).state).toBe("off");
  });

  it("is never green before 14 days are known, but still warns", () => {
    const record = driver(["06:00-"], { knownSince: at("07:00") - 14 * DAY });
    expect(readGauge(record, at("06:59")).level).toBe("unknown");
    expect(readGauge(record, at("07:00")).level).toBe("ok");
    expect(readGauge({ ...record, knownSince: null }, at("10:50")).level).toBe("warning");
  });

  it("follows a tighter company limit and shows the legal time beside it", () => {
    const record = driver(["06:00-"], withLimits({ workIn5h30Min: 240 }));
    expect(readGauge(record, at("09:00"))).toMatchObject({
      workLeftMin: 60,
      legalLeftMin: 135,
      limit: { basis: "company", allowed: 240 },
    });
  });

  it("is not loosened by a looser company limit", () => {
    const record = driver(["06:00-11:15"], withLimits({ workIn5h30Min: 329, restBlockMin: 5 }));
    expect(readGauge(record, at("11:25")).workLeftMin).toBe(0);
  });

  it("drops the rolling window when the firm switches it off", () => {
    const work = ["06:00-07:00", "13:00-18:00", "18:15-20:45", "21:00-23:00", "Tue 06:00-"];
    expect(readGauge(driver(work), at("Tue 08:00")).workLeftMin).toBe(30);
    const fixed = driver(work, withLimits({ rolling24h: false }));
    expect(readGauge(fixed, at("Tue 08:00")).workLeftMin).toBe(195);
  });

  it("rounds as a written diary does, for a driver who keeps one", () => {
    const writtenDiary = { writtenDiary: true };
    expect(readGauge(driver(["06:10-"], writtenDiary), at("11:00"))).toMatchObject({
      workLeftMin: 15,
      legalLeftMin: 25,
      limit: { basis: "diary" },
    });
    const stopped = driver(["06:00-11:05"], writtenDiary);
    expect(clock(nextStart(stopped, at("11:16")).at)).toBe("11:30");
  });

  it.each([
    ["a WA base", { zone: "Australia/Perth" as const }],
    ["a light vehicle", shift("06:00-", true)],
  ])("calls every limit the company's for %s", (_, changes) => {
    expect(readGauge(driver(["06:00-"], changes), at("07:00"))).toMatchObject({
      workLeftMin: 255,
      limit: { basis: "company" },
    });
  });
});

describe("the next start", () => {
  it.each([
    { work: ["06:00-11:15"], now: "11:20", starts: "11:30", restMin: 10, workLeftMin: 135 },
    { work: TWELVE_HOUR_DAY, now: "20:00", starts: "Tue 06:00", restMin: 600, workLeftMin: 315 },
    {
      work: ["06:00-10:00", "14:00-18:00"],
      now: "22:00",
      starts: "22:00",
      restMin: 0,
      workLeftMin: 60,
    },
    {
      work: ["06:00-10:00", "14:00-18:00"],
      now: "23:00",
      starts: "Tue 01:00",
      restMin: 120,
      workLeftMin: 240,
    },
  ])("after $work is $starts, asked at $now", ({ work, now, starts, restMin, workLeftMin }) => {
    expect(nextStart(driver(work), at(now))).toEqual({ at: at(starts), restMin, workLeftMin });
  });

  it("is the first minute with time left, on any roster", () => {
    fc.assert(
      fc.property(rosters, fc.boolean(), ({ zone, work, now: nowMin }, writtenDiary) => {
        const now = nowMin * MINUTE;
        const spans = work.map(([s, e]) => ({ start: s * MINUTE, end: Math.min(e * MINUTE, now) }));
        const record = { ...rosterRecord(zone, spans.slice(-40)), writtenDiary };
        const start = nextStart(record, now);
        expect(readGauge(record, start.at).workLeftMin).toBe(start.workLeftMin);
        expect(start.workLeftMin).toBeGreaterThan(0);
        const step = Math.ceil(start.restMin / 60) * MINUTE;
        for (let earlier = start.at - MINUTE; earlier >= now; earlier -= step) {
          expect(readGauge(record, earlier).workLeftMin).toBe(0);
        }
      }),
      { seed: 5, numRuns: 150, endOnFailure: true },
    );
  }, 60_000);
});

describe("what a rest buys", () => {
  it("lists only the rests that buy more than a shorter one", () => {
    const options = restOptions(driver(["06:00-11:15"]), at("11:20"));
    expect(options.map((option) => [clock(option.at), option.workLeftMin])).toEqual([
      ["11:30", 135],
      ["11:45", 285],
      ["12:15", 315],
    ]);
  });

  it("is nothing for a driver who is fully rested", () => {
    expect(restOptions(driver(["06:00-07:00"]), at("Tue 07:00"))).toEqual([]);
  });
});
