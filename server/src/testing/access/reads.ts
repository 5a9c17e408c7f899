import { iso } from "@tjd/core/time/iso";
import {
  ALL_SIGNED_IN,
  at,
  COMPLY,
  DISPATCH,
  DRIVER_AND_OFFICE,
  every,
  OFFICE,
  OWN_OFFICE,
  OWN_STAFF,
  type ActorName,
} from "./cast";
import type { Guarded } from "./shared-jobs";
import { PRICING_REPORT, type World } from "./world";

/** One request, and exactly the people who get an answer to it. */
export interface Reading {
  id?: string;
  query?: string;
  body?: object;
  readers: ActorName[];
}

type Readings = (world: World) => Reading[];

const OFFICES = every(...OFFICE);

const plain =
  (readers: ActorName[], query?: string): Readings =>
  () => [{ readers, query }];
const one =
  (pick: (world: World) => { id: string }, readers: ActorName[]): Readings =>
  (world) => [{ id: pick(world).id, readers }];
const officesOnly = (records: Guarded[]): Reading[] =>
  records.map(({ id, readers }) => ({
    id,
    readers: readers.filter((name) => OFFICES.includes(name)),
  }));

/** Anyone's own list, plain and then filtered by each of the own firm's ids in turn. */
const list =
  (readers: ActorName[], ...filters: (keyof ReturnType<typeof idsOf>)[]): Readings =>
  (world) => [
    { readers },
    ...filters.map((field) => ({ readers, query: `${field}=${idsOf(world)[field]}` })),
  ];

function idsOf({
  firms: { own },
  shift,
  jobs,
  induction,
}: World): Record<
  "driverId" | "userId" | "subjectId" | "vehicleId" | "shiftId" | "jobId" | "inductionId",
  string
> {
  const { id } = own.driver;
  return {
    ...{ driverId: id, userId: id, subjectId: id, vehicleId: own.truck.id },
    ...{ shiftId: shift.id, jobId: jobs[1]!.id, inductionId: induction.id },
  };
}

const ofEachJob: Readings = ({ jobs }) =>
  jobs.map(({ id, readers }) => ({ query: `jobId=${id}`, readers }));
const jobRecords: Readings = (world) => [{ readers: ALL_SIGNED_IN }, ...ofEachJob(world)];
const ofTheShift = one(({ shift }) => shift, DRIVER_AND_OFFICE);
const eachFile: Readings = ({ secrets }) =>
  secrets.files.map(({ text: id, readers }) => ({ id, readers }));

/** Every route that changes nothing. */
export const READS: Record<string, Readings> = {
  "GET /organisation": plain(ALL_SIGNED_IN),
  "GET /me": plain(ALL_SIGNED_IN),
  "GET /me/firm": plain(ALL_SIGNED_IN),
  "GET /me/workset": plain(every("driver")),
  "GET /users": plain(OFFICES),
  "GET /users/:id": one(({ firms }) => firms.own.driver, OWN_OFFICE),
  "GET /alerts": list(ALL_SIGNED_IN, "driverId", "jobId", "shiftId"),
  "GET /alerts/:id": one(({ alert }) => alert, OWN_OFFICE),
  "GET /audit-entries": list(every(...COMPLY), "subjectId", "userId"),
  "GET /audit-entries.csv": list(every(...COMPLY), "subjectId"),
  "GET /held-records": list(every(...COMPLY), "userId"),
  "GET /refused-records": list(ALL_SIGNED_IN, "jobId", "userId"),
  "GET /backup-status": plain(every("admin")),
  "GET /dashboard": plain(OFFICES),

  "GET /vehicles": plain(ALL_SIGNED_IN),
  "GET /vehicles/:id": one(({ vehicle }) => vehicle, OWN_STAFF),
  "GET /checklist-templates": plain(ALL_SIGNED_IN),
  "GET /checklist-templates/:id": one(({ checklist }) => checklist, OWN_STAFF),
  "GET /checklist-templates/current": plain(ALL_SIGNED_IN, "kind=shift"),
  "GET /defects": list(ALL_SIGNED_IN, "vehicleId", "shiftId"),
  "GET /shifts": list(ALL_SIGNED_IN, "driverId", "vehicleId"),
  "GET /shifts/:id": ofTheShift,
  "GET /shifts/:id/trail": ofTheShift,
  "GET /shifts/:id/trail.csv": ofTheShift,
  "GET /shifts/:id/gps-coverage": ofTheShift,
  "GET /live-positions": plain(ALL_SIGNED_IN),
  "GET /code-requests": ({ firms, requestNumber }) => [
    {
      query: `driverId=${firms.own.driver.id}&requestNumber=${requestNumber}`,
      readers: OWN_OFFICE,
    },
  ],

  "GET /work-rest-entries": list(ALL_SIGNED_IN, "driverId", "shiftId"),
  "GET /fatigue/breaches": list(ALL_SIGNED_IN, "driverId"),
  "GET /fatigue/limits": plain(ALL_SIGNED_IN),
  "GET /fatigue/drivers": plain(OFFICES),
  "GET /fatigue/drivers/:id": one(({ firms }) => firms.own.driver, DRIVER_AND_OFFICE),
  "POST /fatigue/check": () => [
    { body: { timezone: "Australia/Perth", work: [], now: iso(0) }, readers: ALL_SIGNED_IN },
  ],

  "GET /compliance-items": list(ALL_SIGNED_IN, "subjectId"),
  "GET /compliance-items/:id": ({ licence, insurance }) => [
    { id: licence.id, readers: DRIVER_AND_OFFICE },
    { id: insurance.id, readers: OWN_OFFICE },
  ],
  "GET /inductions": plain(ALL_SIGNED_IN),
  "GET /inductions/:id": one(({ induction }) => induction, OWN_STAFF),
  "GET /induction-grid": plain(OFFICES),
  "GET /induction-records": list(ALL_SIGNED_IN, "userId", "inductionId"),
  "GET /induction-records/:id": one(({ attempt }) => attempt, DRIVER_AND_OFFICE),

  "GET /media": ({ secrets }) => [
    { query: `keys=${secrets.files.map(({ text }) => text)}`, readers: ALL_SIGNED_IN },
  ],
  "GET /media/:key": eachFile,
  "GET /media/:key/thumbnail": eachFile,

  "GET /jobs": (world) => [
    ...list(ALL_SIGNED_IN, "driverId", "vehicleId")(world),
    { query: "search=%231", readers: ALL_SIGNED_IN },
  ],
  "GET /jobs/:id": ({ jobs }) => jobs,
  "GET /jobs/:id/load-history": ({ jobs }) => jobs,
  "GET /jobs/:id/position": ({ jobs }) => officesOnly(jobs),
  "GET /jobs/:id/changes": ({ jobs }) => officesOnly(jobs),
  "GET /job-places": plain(every(...DISPATCH), "search=rd"),
  "GET /job-events": jobRecords,
  "GET /failed-deliveries": jobRecords,
  "GET /proofs-of-delivery": jobRecords,
  "GET /proofs-of-delivery/:id": ({ proofs }) => proofs,
  "GET /load-decisions": ofEachJob,
  "GET /checklist-responses": (world) => [
    ...jobRecords(world),
    { query: `shiftId=${world.shift.id}`, readers: DRIVER_AND_OFFICE },
  ],
  "GET /checklist-responses/:id": ofTheShift,
  "GET /load-queue": plain(OFFICES),
  "GET /load-queue/counts": plain(OFFICES),
  "GET /schedule": ({ days }) => [{ query: `from=${days.from}`, readers: OFFICES }],
  "GET /schedule/check": ({ firms: { own }, days }) => [
    { query: `driverId=${own.driver.id}&plannedStart=${days.to}T00:00:00Z`, readers: OWN_OFFICE },
  ],

  "GET /partner-links": plain(every(...DISPATCH)),
  "GET /job-offers": list(OFFICES, "jobId"),
  "GET /job-offers/:id": ({ offers }) => offers,

  "GET /reports": plain(OFFICES),
  "GET /reports/:id": one(({ reports }) => reports[0]!, OWN_OFFICE),
  "POST /reports/run": ({ definitions }) => [
    ...definitions.map((body) => ({ body, readers: OFFICES })),
    { body: PRICING_REPORT, readers: every(...DISPATCH) },
  ],
  "POST /reports/export": ({ definitions }) => [
    ...definitions.map((body) => ({ body: { ...body, name: "Unsaved" }, readers: OFFICES })),
    { body: { ...PRICING_REPORT, name: "Unsaved" }, readers: every(...DISPATCH) },
  ],
  "GET /reports/:id/export": ({ reports }) => [
    ...reports.map(({ id, readers }) => ({ id, readers, query: "format=csv" })),
    ...reports
      .filter(({ entity }) => entity === "jobs")
      .map(({ id, readers }) => ({ id, readers, query: "format=pdf" })),
  ],
  "GET /jobs/:id/evidence": ({ jobs }) => officesOnly(jobs),
  "GET /jobs/:id/defects": ({ jobs }) => officesOnly(jobs),
  // The PDF describes the job too, so a firm that has lost the job keeps only the proof itself.
  "GET /proofs-of-delivery/:id/pdf": ({ proofs }) => [
    ...officesOnly(proofs.slice(0, -1)),
    { id: proofs.at(-1)!.id, readers: OWN_OFFICE },
  ],
  "GET /fatigue/drivers/:id/evidence": ({ firms, days }) => [
    {
      id: firms.own.driver.id,
      query: `from=${days.from}&to=${days.to}`,
      readers: at("own", ...COMPLY),
    },
  ],
};
