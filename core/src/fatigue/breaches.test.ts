import fc from "fast-check";
import { expect, it } from "vitest";
import { MINUTE } from "../time/units";
import { findBreaches } from "./breaches";
import { explainBreach } from "./explain";
import { rosterRecord, STANDARD_VERSION } from "./record";
import { riskOf } from "./risk";
import { STANDARD_LIMITS } from "./rules";
import { at, clock, driver, TWELVE_HOUR_DAY } from "./testing/days";
import { countByEngine, rosters } from "./testing/rosters";

const summary = (...args: Parameters<typeof findBreaches>) =>
  findBreaches(...args).map((breach) => `${breach.basis} ${breach.rule} ${clock(breach.at)}`);

const tightenedAt = (time: string) => ({
  company: [
    STANDARD_VERSION,
    { from: at(time), limits: { ...STANDARD_LIMITS, workIn5h30Min: 240 } },
  ],
});

it("lists a legal breach once, though the company count finds it too", () => {
  const [breach, ...others] = findBreaches(driver(["06:00-11:25"]), at("12:00"));
  expect(others).toEqual([]);
  expect(breach).toMatchObject({ basis: "law", risk: "minor", provisional: false });
  expect(explainBreach(breach!, "Australia/Sydney")).toBe(
    "The 5.5 h from Mon 7 Jun, 06:00 held 5 h 25 min of work and short stops, passing the limit of 5 h 15 min at Mon 7 Jun, 11:15.",
  );
});

it("grades a missed rest by the longest that is still possible", () => {
  const record = driver(["06:00-10:00", "14:00-18:00", "21:00-"]);
  const gradeAt = (time: string) => findBreaches(record, at(time))[0];
  expect(gradeAt("23:30")).toMatchObject({ rule: "24h-rest", measured: 390, risk: "minor" });
  expect(gradeAt("Tue 00:31")).toMatchObject({ measured: 329, risk: "critical" });
  expect(explainBreach(gradeAt("23:30")!, "Australia/Sydney")).toBe(
    "Work at Mon 7 Jun, 23:00 left no room for 7 h of unbroken rest in the 24 h from Mon 7 Jun, 06:00, where the longest is 6 h 30 min.",
  );
});

it.each([
  ["11h", 45, "minor"],
  ["11h", 46, "substantial"],
  ["24h-work", 75, "substantial"],
  ["24h-work", 90, "severe"],
  ["24h-work", 91, "critical"],
  ["7d-work", 90, "minor"],
  ["14d-work", 181, "critical"],
  ["14d-night-rests", 0, null],
] as const)("grades %s passed by %i min as %s", (rule, minutes, risk) => {
  expect(riskOf(rule, minutes * MINUTE)).toBe(risk);
});

it("marks long-period findings provisional while history is unknown", () => {
  const record = driver([...TWELVE_HOUR_DAY, "Tue 03:00-Tue 03:10"], { knownSince: at("06:00") });
  const legal = findBreaches(record, at("Tue 04:00")).filter(({ basis }) => basis === "law");
  expect(legal).toMatchObject([{ rule: "24h-work", provisional: true }]);
});

it("gives a company breach no risk category", () => {
  expect(findBreaches(driver(["06:00-10:30"], tightenedAt("05:00")), at("12:00"))).toMatchObject([
    { basis: "company", at: at("10:00"), risk: null },
  ]);
});

it("applies changed limits from then on, and never to the past", () => {
  expect(summary(driver(["06:00-10:30"], tightenedAt("10:45")), at("12:00"))).toEqual([]);
  expect(summary(driver(["06:00-10:30"], tightenedAt("10:15")), at("12:00"))).toEqual([
    "company 5.5h 10:15",
  ]);
});

it("lists, for each rule, the same first breach as the roster check", () => {
  fc.assert(
    fc.property(rosters, (roster) => {
      const work = roster.work.map(([start, end]) => ({
        start: start * MINUTE,
        end: end * MINUTE,
      }));
      const record = rosterRecord(
        roster.zone,
        work,
        roster.counting === "spec" ? [STANDARD_VERSION] : [],
      );
      const firsts = findBreaches(record, roster.now * MINUTE)
        .filter(({ rule }, index, all) => all.findIndex((other) => other.rule === rule) === index)
        .map(({ rule, at: instant }) => ({ rule, at: instant / MINUTE }));
      expect(firsts).toEqual(countByEngine(roster).breaches);
    }),
    { seed: 11, numRuns: 300, endOnFailure: true },
  );
}, 60_000);
