import { expect, test } from "vitest";
import { activeJobOf, runOf } from "./run";
import type { JobStatus } from "./states";

const job = (number: number, status: JobStatus, start: string, finished?: string) => ({
  number,
  status,
  plannedStart: `2027-03-${start}:00+10:00`,
  finishedAt: finished ? `2027-03-${finished}:00+10:00` : null,
  deliveryProblem: null as string | null,
  windowStart: `2027-03-${start}:00+10:00`,
  deliverFrom: null as string | null,
  windowEnd: "2027-03-10T17:00:00+10:00",
});
const inHand = (jobs: ReturnType<typeof job>[], at = "10T09:00") =>
  activeJobOf(jobs, "Australia/Brisbane", Date.parse(`2027-03-${at}:00+10:00`));
const numbers = (jobs: { number: number }[]) => jobs.map(({ number }) => number);

test("a run keeps earlier days' jobs at the top, by the firm's calendar", () => {
  const jobs = [
    job(1, "scheduled", "10T23:30"),
    job(2, "scheduled", "11T00:30"),
    job(3, "accepted", "09T08:00"),
    job(4, "loaded", "12T08:00"),
    job(5, "delivered", "09T08:00", "10T01:00"),
    job(6, "delivered", "09T08:00", "09T23:00"),
  ];
  const run = runOf(jobs, "Australia/Brisbane", Date.parse("2027-03-10T06:00:00+10:00"));
  expect(numbers(run.current)).toEqual([3, 1, 4]);
  expect(run.carriedOver).toBe(1);
  expect(numbers(run.later)).toEqual([2]);
  expect(numbers(run.finishedToday)).toEqual([5]);
});

test("the job in hand is where the truck stands, and a failed delivery steps aside", () => {
  const failed = { ...job(1, "at_drop", "10T06:00"), deliveryProblem: "not_delivered" };
  const [onBoard, collecting] = [job(2, "in_transit", "10T07:00"), job(3, "at_pickup", "10T08:00")];
  expect(inHand([failed, onBoard, collecting])).toBe(collecting);
  expect(inHand([failed, onBoard])).toBe(onBoard);
  expect(inHand([failed])).toBe(failed);
});

test("a replanned delivery waits for its day, and then follows the others on board", () => {
  const retry = {
    ...job(1, "in_transit", "10T06:00"),
    failedAt: "2027-03-10T08:00:00+10:00",
    windowEnd: "2027-03-11T17:00:00+10:00",
  };
  const [onBoard, next] = [job(2, "in_transit", "10T07:00"), job(3, "scheduled", "10T13:00")];
  expect(inHand([retry, next])).toBe(next);
  expect(inHand([retry, next], "11T06:00")).toBe(retry);
  expect(inHand([retry, onBoard], "11T06:00")).toBe(onBoard);
  expect(inHand([{ ...retry, deliverFrom: "2027-03-11T14:00:00+10:00" }, next], "11T06:00")).toBe(
    next,
  );
});
