import { formatDayTime } from "@tjd/core/time/format";
import { expect, test } from "vitest";
import { dropTargetAt } from "./drop-target";
import { placeRows } from "./lanes";
import { crewAfterDrop } from "./pairing";
import { hourMarks, hoursIn, periodOf, startAfterDrop } from "./period";

const zone = "Australia/Sydney";
const metrics = { width: 960, nameWidth: 100, nameHeight: 0, chipHeight: 50, minChipWidth: 80 };
const at = (time) => Date.parse(`2027-03-${time}:00+11:00`);
const day = periodOf(zone, "day", "2027-03-10");

const job = (number, start, end, more = {}) => ({
  id: `job-${number}`,
  number,
  status: "scheduled",
  driverId: "mei",
  vehicleId: "truck",
  workMinutes: null,
  plannedStart: new Date(at(start)).toISOString(),
  endAt: end && new Date(at(end)).toISOString(),
  ...more,
});
const boardOf = (...jobs) => ({
  drivers: [
    { id: "mei", name: "Mei" },
    { id: "raj", name: "Raj" },
  ],
  vehicles: [],
  jobs,
});

test("a week runs from Monday, and a day with a clock change has 23 or 25 hours", () => {
  expect(periodOf(zone, "week", "2027-04-01").days.map(hoursIn)).toEqual([
    24, 24, 24, 24, 24, 24, 25,
  ]);
  const hoursOf = (date) =>
    hourMarks(periodOf(zone, "day", date), 1)
      .map(({ hour }) => hour)
      .slice(0, 4);
  expect([hoursOf("2027-04-04"), hoursOf("2027-10-03")]).toEqual([
    [0, 1, 2, 2],
    [0, 1, 3, 4],
  ]);
});

test("a job moved across a clock change keeps its time on the clock", () => {
  const start = startAfterDrop(
    periodOf(zone, "week", "2027-04-01"),
    Date.parse("2027-04-02T08:00+11:00"),
    0.99,
  );
  expect(start).toBe(Date.parse("2027-04-04T08:00+10:00"));
});

test("in a day a drop lands on a quarter hour inside it, and a wobble moves nothing", () => {
  const dropped = (...pointer) =>
    formatDayTime(zone, startAfterDrop(day, at("10T08:07"), ...pointer));
  expect([dropped(0.51), dropped(2), dropped(0.605, 0.6), dropped(0.6 + 1 / 24, 0.6)]).toEqual([
    "Wed 10 Mar, 12:15",
    "Wed 10 Mar, 23:45",
    "Wed 10 Mar, 08:07",
    "Wed 10 Mar, 09:00",
  ]);
});

test("jobs never cover each other or leave the grid, and one from last night still shows", () => {
  const board = boardOf(
    job(1, "09T22:00", "10T03:00"),
    job(2, "10T02:00", null),
    job(3, "10T23:50", "11T04:00"),
    job(4, "11T00:00", null),
  );
  const [mei, raj] = placeRows(board, "drivers", "", day, metrics);
  expect(mei.jobs.map(({ job, left, top }) => [job.number, left, top])).toEqual([
    [1, 0, 4],
    [2, 80, 58],
    [3, 880, 4],
  ]);
  expect(raj.top).toBe(mei.height);
});

test("a drop finds its row through the scroll, and only a scheduled job can go back to the list", () => {
  const planned = job(1, "10T08:00", null);
  const rows = placeRows(boardOf(planned), "drivers", "", day, metrics);
  const scene = {
    rows,
    metrics,
    period: day,
    scrollTop: 40,
    tray: { x: 0, y: 0, width: 200, height: 500 },
    grid: { x: 220, y: 44, width: 1060, height: 456 },
  };
  const drop = (dragged, x, y) => dropTargetAt(scene, dragged, { x: 650, y: 50 }, { x, y });
  expect(drop(planned, 250, 70).slot).toEqual({ row: rows[1].row, startAt: at("10T08:00") });
  expect(drop(planned, 100, 70)).toEqual({ outline: scene.tray });
  expect([drop({ ...planned, status: "draft" }, 100, 70), drop(planned, 650, 400)]).toEqual([
    undefined,
    undefined,
  ]);
});

test("a job dropped on a driver keeps its truck, and takes that driver's only if it has none", () => {
  const board = boardOf(
    job(1, "10T08:00", null, { driverId: "raj", vehicleId: "near" }),
    job(2, "12T08:00", null, { driverId: "raj", vehicleId: "far" }),
  );
  const truckOf = (more) =>
    crewAfterDrop(board, job(3, "10T10:00", null, more), "drivers", {
      row: { id: "raj" },
      startAt: at("10T10:00"),
    }).vehicleId;
  expect(
    [{}, { status: "draft", vehicleId: null }, { status: "draft" }, { status: "loaded" }].map(
      truckOf,
    ),
  ).toEqual(["truck", "near", "truck", "truck"]);
});

test("a job dropped on a truck keeps its driver", () => {
  const board = boardOf(job(1, "10T08:00", null, { driverId: "raj", vehicleId: "spare" }));
  const slot = { row: { id: "spare" }, startAt: at("10T10:00") };
  expect(crewAfterDrop(board, job(2, "10T10:00", null), "vehicles", slot)).toEqual({
    driverId: "mei",
    vehicleId: "spare",
  });
});
