import fc from "fast-check";
import { isRefusal } from "../../refusals";
import { MINUTE } from "../../time/units";
import { ZONES, type Zone } from "../../time/zones";
import { checkRoster } from "../check";
import type { MinuteResult, MinuteRoster } from "./minute-count";

const HOUR = 60;
const DAY = 24 * HOUR;
const MOST_DAYS = 28;

/** The small hours of the days on which the clocks go forward and back, and two plain days. */
export const CLOCK_CHANGES = ["2026-10-03T16:00Z", "2027-04-03T16:00Z"].map(toMinute);
const LANDMARKS = [...CLOCK_CHANGES, ...["2027-01-20T14:00Z", "2027-06-20T14:00Z"].map(toMinute)];

function toMinute(time: string): number {
  return Date.parse(time) / MINUTE;
}

// Uniform, where fast-check would favour small values and so short rosters.
const between = (min: number, max: number) => fc.noBias(fc.integer({ min, max }));
const near = (...marks: number[]) =>
  fc
    .tuple(fc.constantFrom(...marks), fc.constantFrom(0, 0, 0, 0, -1, 1))
    .map(([mark, nudge]) => mark + nudge);

/** Minutes of work and rest by turns, starting and ending with work. */
const dayOfWork = fc.oneof(
  fc.tuple(near(315), near(15), near(135), near(15), near(150), near(30), near(120)),
  fc.tuple(near(300), near(30), near(300), near(30), near(120)),
  fc.tuple(near(240), near(240), near(240), near(180), near(120)),
  fc.tuple(between(30, 315), between(1, 90), between(30, 315)),
  fc.tuple(between(60, 200), between(1, 14), between(60, 200), near(15, 30), between(1, 300)),
  fc.tuple(between(1, 700)),
);
const lightDay = fc.tuple(between(5, 300));
const fullDay = fc.tuple(fc.constant(300), near(30), fc.constant(300), near(30), near(120));

const sum = (values: readonly number[]): number => values.reduce((a, b) => a + b, 0);

/** The same start each day, give or take, with a day off now and then. */
const routine = (day: fc.Arbitrary<number[]>, drift: number, daysOn: number) =>
  fc.tuple(day, between(-drift, drift), between(0, daysOn)).map(([turns, late, lot]) => {
    const cycle = lot === 0 ? 2 * DAY : DAY;
    return [...turns, cycle - sum(turns) + late];
  });

const anyRest = fc.oneof(near(7 * HOUR, 11 * HOUR, DAY, 2 * DAY), between(15, 30 * HOUR));
const irregular = fc.tuple(dayOfWork, anyRest).map(([turns, rest]) => [...turns, rest]);

const month = (day: fc.Arbitrary<number[]>) =>
  fc.array(day, { minLength: MOST_DAYS, maxLength: MOST_DAYS });

const turns = fc.oneof(
  month(irregular),
  month(routine(dayOfWork, 60, 5)),
  month(routine(fullDay, 1, 6)),
  month(routine(lightDay, 45, 5)),
  month(routine(lightDay, 2, 9)),
);

interface SampleRoster extends MinuteRoster {
  zone: Zone;
}

/** Up to 28 days that keep close to the limits, half of them round a change of the clocks. */
export const rosters: fc.Arbitrary<SampleRoster> = fc
  .record({
    zone: fc.constantFrom(...ZONES),
    counting: fc.constantFrom("law" as const, "spec" as const),
    landmark: fc.constantFrom(...LANDMARKS),
    daysBefore: between(0, 20),
    // Mostly round the small hours, where night rests are won and lost.
    time: fc.oneof(between(0, DAY), between(-6 * HOUR, 2 * HOUR)),
    turns,
    length: between(0, MOST_DAYS * DAY),
    afterStopping: fc.option(fc.oneof(near(1, 15, 7 * HOUR, DAY), between(0, 40)), { freq: 3 }),
  })
  .map(({ zone, counting, landmark, daysBefore, time, turns: days, length, afterStopping }) => {
    const origin = landmark - daysBefore * DAY + time;
    const work: [number, number][] = [];
    let at = origin;
    for (const [index, minutes] of days.flat().entries()) {
      if (index % 2 === 0 && at < origin + length) work.push([at, at + minutes]);
      at += minutes;
    }
    const stoppedAt = work[work.length - 1]?.[1] ?? origin;
    const now = afterStopping === null ? origin + length : stoppedAt + afterStopping;
    return { zone, counting, work, now: Math.min(now, origin + MOST_DAYS * DAY) };
  });

/** The engine's answer, in the units of the count by minutes. */
export function countByEngine({ zone, work, now, counting }: SampleRoster): MinuteResult {
  const spans = work.map(([start, end]) => ({ start: start * MINUTE, end: end * MINUTE }));
  const result = checkRoster({ zone, work: spans, now: now * MINUTE, counting });
  if (isRefusal(result)) throw new Error(result.reason);
  return {
    ...result,
    breaches: result.breaches.map(({ rule, at }) => ({ rule, at: at / MINUTE })),
  };
}
