import { expect, test } from "vitest";
import { rosterRecord } from "../fatigue/record";
import { HOUR, MINUTE } from "../time/units";
import { assess, checkAssessment } from "./assignment";
import { outlooksOf } from "./outlook";

const zone = "Australia/Sydney";
const at = (time) => Date.parse(`2027-03-${time}:00+11:00`);
const now = at("10T06:00");

const document = (kind, expiresAt, more = {}) => ({
  kind,
  expiresAt,
  title: "",
  status: "current",
  licenceClass: null,
  dueOdometerKm: null,
  ...more,
});
const licence = (expiresAt, licenceClass = "HR") =>
  document("licence", expiresAt, { licenceClass });

const job = (number, start, workMinutes, more = {}) => ({
  id: `job-${number}`,
  number,
  status: "scheduled",
  driverId: "mei",
  vehicleId: "truck",
  trailerIds: [],
  plannedStart: at(start),
  workMinutes,
  ...more,
});

function facts({ driver = {}, truck = {}, trailer = {}, work = [] } = {}) {
  const unit = {
    active: true,
    odometerKm: 100_000,
    payloadKg: null,
    licenceClass: null,
    documents: [],
    criticalDefects: [],
  };
  const mei = {
    name: "Mei",
    active: true,
    documents: [licence("2030-01-01")],
    fatigue: rosterRecord(zone, work),
    ...driver,
  };
  return {
    now,
    zone,
    drivers: new Map([["mei", mei]]),
    units: new Map([
      ["truck", { ...unit, type: "rigid", rego: "XQ42KD", ...truck }],
      ["trailer", { ...unit, type: "trailer", rego: "T1", ...trailer }],
    ]),
  };
}

const kinds = (outlook) => outlook.flags.map((flag) => flag.kind);
const morning = job(1, "10T08:00", 120);

test("a rested, licensed driver in a sound truck raises no flag", () => {
  const assessment = assess(morning, [], facts());
  expect(assessment).toMatchObject({ flags: [], breaks: [], endAt: at("10T10:00") });
  expect(checkAssessment(assessment, undefined)).toBeNull();
});

test("a licence that expired yesterday refuses whatever the reason, and today's does not", () => {
  const check = (expiresAt) =>
    checkAssessment(
      assess(morning, [], facts({ driver: { documents: [licence(expiresAt)] } })),
      "Urgent",
    );
  expect(check("2027-03-09")).toMatchObject({ code: "driver_licence_expired", status: 409 });
  expect(check("2027-03-10")).toBeNull();
});

test.each([
  ["licence_expiring", job(1, "10T23:00", 61), { driver: { documents: [licence("2027-03-10")] } }],
  [
    "document_expired",
    morning,
    { driver: { documents: [licence("2030-01-01"), document("dangerous_goods", "2027-03-09")] } },
  ],
  [
    "document_expired",
    job(1, "12T08:00", 60),
    { truck: { documents: [document("registration", "2027-03-11")] } },
  ],
  [
    "document_expired",
    morning,
    { truck: { documents: [document("maintenance", null, { dueOdometerKm: 100_000 })] } },
  ],
  [
    "critical_defect",
    { ...morning, trailerIds: ["trailer"] },
    { trailer: { criticalDefects: ["Brakes"] } },
  ],
  ["inactive", morning, { truck: { active: false } }],
  ["fatigue", job(1, "10T08:00", 13 * 60), {}],
])("%s is red, and goes ahead only with a reason", (kind, planned, changes) => {
  const assessment = assess(planned, [], facts(changes));
  expect(kinds(assessment)).toEqual([kind]);
  expect(checkAssessment(assessment, "")).toMatchObject({
    code: "assignment_flagged",
    field: "assignmentReason",
  });
  expect(checkAssessment(assessment, "Agreed with the manager")).toBeNull();
});

test.each([
  ["no_licence", morning, { driver: { documents: [] } }],
  ["licence_class", morning, { truck: { licenceClass: "HC" } }],
  [
    "licence_class",
    morning,
    { truck: { licenceClass: "C" }, driver: { documents: [licence("2030-01-01", null)] } },
  ],
  ["overweight", { ...morning, weightKg: 8_001 }, { truck: { payloadKg: 8_000 } }],
  ["outside_window", { ...morning, windowEnd: at("10T09:59") }, {}],
  ["outside_window", { ...morning, windowStart: at("10T08:01") }, {}],
  ["fatigue_unchecked", job(1, "10T08:00", null), {}],
  [
    "fatigue_partial",
    morning,
    { driver: { fatigue: { ...rosterRecord(zone, []), knownSince: null } } },
  ],
])("%s warns without stopping the assignment", (kind, planned, changes) => {
  const assessment = assess(planned, [], facts(changes));
  expect(kinds(assessment)).toEqual([kind]);
  expect(checkAssessment(assessment, undefined)).toBeNull();
});

test("a job that ends at midnight on a licence's last day is not flagged", () => {
  const expiring = facts({ driver: { documents: [licence("2027-03-10")] } });
  expect(kinds(assess(job(1, "10T23:00", 60), [], expiring))).toEqual([]);
});

test("a long job shows the break that it needs, and is not flagged for it", () => {
  expect(assess(job(1, "10T08:00", 6 * 60), [], facts())).toMatchObject({
    flags: [],
    breaks: [{ start: at("10T13:15"), end: at("10T13:30") }],
    endAt: at("10T14:15"),
  });
});

test("a projected breach names its limit, and the start that it offers passes", () => {
  const work = [
    { start: at("09T18:00"), end: at("09T23:00") },
    { start: at("10T00:00"), end: at("10T05:00") },
  ];
  const tired = facts({ work });
  const late = job(1, "10T06:00", 4 * 60);
  const { flags, earliestStart } = assess(late, [], tired);
  expect(flags).toEqual([
    { kind: "fatigue", text: expect.stringContaining("12 h of work in 24 h") },
  ]);
  expect(kinds(assess({ ...late, plannedStart: earliestStart }, [], tired))).toEqual([]);
  expect(kinds(assess({ ...late, plannedStart: earliestStart - MINUTE }, [], tired))).toEqual([
    "fatigue",
  ]);
});

test("a job answers for the breach that it causes in a later one, but not for one already there", () => {
  const caused = assess(job(1, "10T07:00", 5 * 60), [job(2, "10T13:00", 8 * 60)], facts());
  expect(caused.flags).toEqual([{ kind: "fatigue", text: expect.stringMatching(/during job 2$/) }]);
  expect(kinds(assess(morning, [job(2, "15T06:00", 13 * 60)], facts()))).toEqual([]);
});

test("a job that is moved is not counted twice", () => {
  const long = job(1, "10T08:00", 8 * 60);
  expect(kinds(assess({ ...long, plannedStart: at("10T09:00") }, [long], facts()))).toEqual([]);
});

test("a job under way counts only the work that is left", () => {
  const underWay = job(1, "10T02:00", 5 * 60, { status: "in_transit" });
  const working = facts({ work: [{ start: at("10T02:00"), end: Infinity }] });
  expect(new Map(outlooksOf([underWay], working)).get("job-1")).toMatchObject({
    endAt: now + HOUR,
    flags: [],
  });
});

test("a neighbouring job with no duration leaves fatigue only partly checked", () => {
  expect(kinds(assess(morning, [job(2, "10T12:00", null)], facts()))).toEqual(["fatigue_partial"]);
});

test("jobs that overlap are both flagged, and one that starts as their work ends is not", () => {
  const jobs = [
    job(1, "10T08:00", 180),
    job(2, "10T08:30", 30),
    job(3, "10T10:00", 60),
    job(4, "10T12:30", 30),
  ];
  const outlooks = new Map(outlooksOf(jobs, facts()));
  expect(jobs.map(({ id }) => kinds(outlooks.get(id)))).toEqual([
    ["overlap"],
    ["overlap"],
    ["overlap"],
    [],
  ]);
});

test("a vehicle that another driver has at the time is flagged", () => {
  const { flags } = assess(morning, [job(2, "10T09:00", 60, { driverId: "raj" })], facts());
  expect(flags).toEqual([{ kind: "overlap", text: "Another driver has the vehicle for job 2" }]);
});
