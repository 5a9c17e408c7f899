import fc from "fast-check";
import { expect, it } from "vitest";
import { MINUTE } from "../time/units";
import { findBreaches } from "./breaches";
import { projectPlan } from "./plan";
import { rosterRecord } from "./record";
import { subtractSpans } from "./spans";
import { at, driver, spanText, TWELVE_HOUR_DAY } from "./testing/days";
import { rosters } from "./testing/rosters";

const job = (start: string, workMin: number) => ({ id: start, startAt: at(start), workMin });

it("shows the breaks that a long job needs", () => {
  const [day] = projectPlan(driver([]), [job("06:00", 720)], at("05:00"));
  expect(day!.breaks.map(spanText)).toEqual(["11:15-11:30", "13:45-14:00", "16:30-17:00"]);
  expect(day).toMatchObject({ endAt: at("19:00"), limit: null, earliestStart: null });
});

it("counts the gaps between jobs as rest", () => {
  const plan = projectPlan(driver([]), [job("12:00", 300), job("06:00", 300)], at("05:00"));
  expect(plan).toMatchObject([
    { id: "06:00", breaks: [] },
    { id: "12:00", breaks: [] },
  ]);
});

it("moves a job that would start in the past or inside the one before", () => {
  const plan = projectPlan(driver([]), [job("06:00", 60), job("07:30", 60)], at("07:00"));
  expect(plan.map(({ startAt }) => startAt)).toEqual([at("07:00"), at("08:00")]);
});

it("gives the first limit passed and the earliest start that passes none", () => {
  const [early] = projectPlan(driver(TWELVE_HOUR_DAY), [job("Tue 04:00", 120)], at("20:00"));
  expect(early).toMatchObject({
    limit: { rule: "24h-work", basis: "law", at: at("Tue 04:00") },
    earliestStart: at("Tue 06:00"),
  });
});

it("offers no start for a job that is longer than a day allows", () => {
  const [long] = projectPlan(driver([]), [job("06:00", 780)], at("05:00"));
  expect(long).toMatchObject({ limit: { rule: "24h-work", at: at("19:00") }, earliestStart: null });
});

it("finds a start from which the job, worked as planned, adds no breach", () => {
  fc.assert(
    fc.property(
      rosters,
      fc.integer({ min: 1, max: 720 }),
      ({ zone, work, now: nowMin }, workMin) => {
        const now = nowMin * MINUTE;
        const done = work.map(([s, e]) => ({ start: s * MINUTE, end: Math.min(e * MINUTE, now) }));
        const record = rosterRecord(zone, done);
        const from = (startAt: number) =>
          projectPlan(record, [{ id: "", startAt, workMin }], now)[0]!;
        const { limit, earliestStart } = from(now);
        const plan = from(limit ? earliestStart! : now);
        expect(plan.limit).toBeNull();
        if (limit) expect(from(plan.startAt - MINUTE).limit).not.toBeNull();

        const planned = subtractSpans([{ start: plan.startAt, end: plan.endAt }], plan.breaks);
        const breaches = findBreaches(rosterRecord(zone, [...done, ...planned]), plan.endAt);
        expect(breaches.filter((breach) => breach.at >= now)).toEqual([]);
      },
    ),
    { seed: 7, numRuns: 200, endOnFailure: true },
  );
}, 60_000);
