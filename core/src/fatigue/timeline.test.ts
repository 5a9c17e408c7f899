import { describe, expect, it } from "vitest";
import { DAY } from "../time/units";
import { checkAmendment, checkDeclaration } from "./entry-checks";
import { at, span, spanText } from "./testing/days";
import { workFrom, type Entry, type EntryKind, type EntrySource } from "./timeline";

function entry(
  kind: EntryKind,
  text: string,
  source: EntrySource = "logged",
  made = "20:00",
): Entry {
  const { start, end } = span(text);
  return { kind, source, startAt: start, endAt: end === Infinity ? null : end, madeAt: at(made) };
}

const work = (entries: Entry[], shifts: string[]) =>
  workFrom(entries, shifts.map(span)).map(spanText);

describe("work", () => {
  it("goes on through rest that was entered ahead of time", () => {
    const ahead = entry("rest", "09:00-23:00", "logged", "09:28");
    expect(work([ahead], ["06:00-"])).toEqual(["06:00-09:00", "09:30-"]);
  });

  it("is an open shift, except on a break", () => {
    expect(work([], ["06:00-"])).toEqual(["06:00-"]);
    const entries = [
      entry("work", "09:30-"),
      entry("rest", "09:00-"),
      entry("rest", "11:00-11:20"),
    ];
    expect(work(entries, ["06:00-"])).toEqual(["06:00-09:00", "09:30-11:00", "11:20-"]);
  });

  it("ends with the shift, and starts again with the next though a break was never ended", () => {
    expect(work([entry("rest", "09:00-")], ["06:00-10:00", "14:00-15:00"])).toEqual([
      "06:00-09:00",
      "14:00-15:00",
    ]);
  });

  it("runs on across a change of vehicle, and while a second shift is open", () => {
    expect(work([], ["08:00-12:00", "06:00-08:00", "11:00-13:00"])).toEqual(["06:00-13:00"]);
  });

  it("needs no shift, and wins an overlap with rest", () => {
    const entries = [entry("work", "06:00-09:00"), entry("rest", "08:00-10:00")];
    expect(work(entries, [])).toEqual(["06:00-09:00"]);
  });

  it("is not removed by declaring a rest", () => {
    expect(work([entry("rest", "05:00-12:00", "declared")], ["06:00-09:00"])).toEqual([
      "06:00-09:00",
    ]);
  });
});

describe("an amendment", () => {
  const rested = entry("rest", "08:00-08:30", "amended");

  it("overrides what was there, and yields to a later one", () => {
    const entered = entry("work", "06:00-10:00");
    expect(work([entered, rested], [])).toEqual(["06:00-08:00", "08:30-10:00"]);
    expect(work([entered, rested, entry("work", "08:15-08:30", "amended")], [])).toEqual([
      "06:00-08:00",
      "08:15-10:00",
    ]);
  });

  it("with no end, holds until the next switch after it was made", () => {
    const entries = [entry("work", "09:30-"), entry("rest", "09:00-", "amended", "10:00")];
    expect(work(entries, ["06:00-"])).toEqual(["06:00-09:00"]);
    expect(work([...entries, entry("work", "10:30-")], ["06:00-"])).toEqual([
      "06:00-09:00",
      "10:30-",
    ]);
  });

  it("reaches back seven days for a driver and any time for compliance", () => {
    expect(checkAmendment(rested, at("08:00") + 7 * DAY, false)).toBeNull();
    expect(checkAmendment(rested, at("08:01") + 7 * DAY, false)?.code).toBe("amendment_too_old");
    expect(checkAmendment(rested, at("08:00") + 90 * DAY, true)).toBeNull();
  });

  it("cannot rewrite the future", () => {
    expect(checkAmendment(rested, at("08:10"), true)).toMatchObject({
      code: "span_in_future",
      field: "endAt",
    });
  });
});

it("keeps declared work inside the time being confirmed", () => {
  const between = { startAt: at("06:00"), endAt: at("12:00") };
  expect(checkDeclaration(between, [{ startAt: at("07:00"), endAt: at("12:01") }])).toMatchObject({
    code: "work_outside_declaration",
    field: "work.0.endAt",
  });
});
