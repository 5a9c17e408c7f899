import { expect, it } from "vitest";
import { describeNotice } from "./explain";
import type { FatigueRecord } from "./record";
import { at, clock, driver } from "./testing/days";
import { countdownsSince, dueNotices, noticeKey, noticesOf, type Notice } from "./warnings";

const label = (notice: Notice) => `${notice.stage} ${clock(notice.at)}`;
const ahead = (record: FatigueRecord, now: string) =>
  countdownsSince(record, at(now), at(now)).flatMap(noticesOf).map(label);
const due = (record: FatigueRecord, now: string) =>
  dueNotices(countdownsSince(record, -Infinity, at(now)), at(now));

it("warns at 4:45 and 5:05 of unbroken work, and alerts at 5:15", () => {
  const notices = ["30min 10:45", "10min 11:05", "reached 11:15", "exceeded 11:16"];
  for (const now of ["06:00", "11:00", "12:00"])
    expect(ahead(driver(["06:00-"]), now)).toEqual(notices);
});

it("has nothing ahead for a driver who is resting", () => {
  expect(ahead(driver(["06:00-10:00"]), "10:05")).toEqual([]);
});

it("gives only the most urgent of several that are due", () => {
  expect(due(driver(["06:00-"]), "11:10").map(label)).toEqual(["10min 11:05"]);
  expect(ahead(driver(["06:00-10:55", "11:09-"]), "11:09")[0]).toBe("10min 11:09");
});

it("keeps a warning's key across a stop that earns nothing", () => {
  const keys = (work: string[], now: string) =>
    due(driver(work), now).map(({ countdown, stage }) => noticeKey(countdown.limitAt, stage));
  expect(keys(["06:00-10:50", "10:55-"], "10:56")).toEqual(keys(["06:00-"], "10:46"));
});

it("counts down to the written diary's limit from when it is switched on during work", () => {
  const record = driver(["06:11-"]);
  const formerSettings = [{ zone: record.zone, writtenDiary: false, until: at("09:00") }];
  expect(ahead({ ...record, writtenDiary: true, formerSettings }, "09:00")).toEqual([
    "30min 10:45",
    "10min 11:05",
    "reached 11:15",
    "exceeded 11:16",
    // The law's limit follows.
    "reached 11:26",
    "exceeded 11:27",
  ]);
});

it("gives a warning to the work under way, after a short stop or a change of limits", () => {
  const record = driver(["06:00-"]);
  const company = [...record.company, { ...record.company[0]!, from: at("10:50") }];
  for (const going of [driver(["06:00-10:50", "10:55-"]), { ...record, company }])
    expect(due(going, "10:56")).toMatchObject([{ countdown: { work: { end: Infinity } } }]);
});

it("stays at reached for a driver who stops on the limit", () => {
  expect(due(driver(["06:00-11:15"]), "13:00").map(label)).toEqual(["reached 11:15"]);
});

it("alerts for the company's limit, and again when the law's follows", () => {
  const record = driver(["06:00-07:00", "13:00-18:00", "18:15-20:45", "21:00-23:00", "Tue 06:00-"]);
  const [company, law] = due(record, "Tue 11:15").slice(-2);
  expect(describeNotice(company!, record.zone).body).toBe(
    "Rest due at 08:30: 12 h of work in 24 h. This is a company limit, not an HVNL breach. Standard hours allowed 2 h 45 min more.",
  );
  expect(describeNotice(law!, record.zone)).toEqual({
    title: "Work limit reached",
    body: "Break due at 11:15: 5 h 15 min of work in 5.5 h.",
  });
});
