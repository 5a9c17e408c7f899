import type { DeliveryProblem } from "@tjd/core/deliveries/outcomes";
import type { JobEventKind, JobStatus, LoadApproval } from "@tjd/core/jobs/states";
import type { JobAspect } from "@tjd/core/jobs/versions";
import type { Zone } from "@tjd/core/time/zones";
import {
  flag,
  instant,
  integer,
  json,
  nullable,
  real,
  ref,
  table,
  text,
  withDefault,
} from "../table";
import { madeOnColumns, positionColumns, receiptColumns } from "./columns";

const UNFINISHED = '"finishedAt" is null';
const CANCELLED = '"cancelledAt" is not null';
const NEEDS_ACTION = `("hasConflict" = 1 or "deliveryProblem" = 'not_delivered')`;
const SUBCONTRACTED = '"ownerOrgId" <> "assigneeOrgId"';

const bookingAndPlan = {
  vehicleId: nullable(text()),
  trailerIds: json<string[]>(),
  plannedStart: instant(),
  workMinutes: nullable(integer()),
  customer: text(),
  reference: text(),
  pickupAddress: text(),
  pickupLat: nullable(real()),
  pickupLng: nullable(real()),
  pickupContactName: text(),
  pickupContactPhone: text(),
  dropAddress: text(),
  dropLat: nullable(real()),
  dropLng: nullable(real()),
  dropContactName: text(),
  dropContactPhone: text(),
  timezone: text<Zone>(),
  windowStart: instant(),
  pickupBy: nullable(instant()),
  deliverFrom: nullable(instant()),
  windowEnd: instant(),
  loadDesc: text(),
  weightKg: real(),
  expectedItemCount: nullable(integer()),
  dangerousGoods: flag(),
  instructions: text(),
};

export const jobsTables = {
  jobs: table({
    id: text(),
    number: integer(),
    ownerOrgId: ref("organisations"),
    assigneeOrgId: ref("organisations"),
    /** Set while the draft waits for a partner's answer. */
    offeredToOrgId: nullable(text()),
    status: text<JobStatus>(),
    loadApproval: withDefault(text<LoadApproval>(), "none"),
    driverId: nullable(ref("users")),
    ...bookingAndPlan,
    pricingNotes: text(),
    /** Lower case, and never the pricing notes. */
    searchText: text(),
    deliveryProblem: nullable(text<DeliveryProblem>()),
    /** When its last failed delivery was made. */
    failedAt: nullable(instant()),
    hasConflict: withDefault(flag(), 0),
    /** The proof of delivery that completed the job. */
    proofId: nullable(text()),
    /** Was ever scheduled or offered, so it may not be deleted. */
    wasDispatched: withDefault(flag(), 0),
    createdAt: instant(),
    /** The proof's original time, or when the job was cancelled. Null until then. */
    finishedAt: nullable(instant()),
    cancelledAt: nullable(instant()),
    eventCount: withDefault(integer(), 0),
    version: withDefault(integer(), 1),
    driverSeenVersion: withDefault(integer(), 0),
    /** When the latest version was made, once there are two. It spares a step from reading them. */
    versionAt: nullable(instant()),
  })
    // No index names `status`, so a driver's step rewrites the row alone. To find jobs by
    // status, add "finishedAt is null", or "cancelledAt is not null".
    .unique("byOwnerNumber", ["ownerOrgId", "number"])
    .index("byWindow", ["assigneeOrgId", "windowStart", "id"])
    .index("unfinished", ["assigneeOrgId", "windowStart", "id"], UNFINISHED)
    .index("cancelled", ["assigneeOrgId", "windowStart", "id"], CANCELLED)
    .index("needingAction", ["assigneeOrgId", "windowStart", "id"], NEEDS_ACTION)
    .index("subcontracted", ["ownerOrgId", "windowStart", "id"], SUBCONTRACTED)
    .index(
      "subcontractedUnfinished",
      ["ownerOrgId", "windowStart", "id"],
      `${SUBCONTRACTED} and ${UNFINISHED}`,
    )
    .index(
      "subcontractedCancelled",
      ["ownerOrgId", "windowStart", "id"],
      `${SUBCONTRACTED} and ${CANCELLED}`,
    )
    .index(
      "subcontractedNeedingAction",
      ["ownerOrgId", "windowStart", "id"],
      `${SUBCONTRACTED} and ${NEEDS_ACTION}`,
    )
    .index("byPlannedStart", ["assigneeOrgId", "plannedStart"])
    .index("byFinish", ["assigneeOrgId", "finishedAt"], '"finishedAt" is not null')
    .index("byDriverFinish", ["driverId", "finishedAt"], '"driverId" is not null')
    .index("byDriver", ["driverId", "windowStart", "id"], '"driverId" is not null')
    .index("byVehicle", ["vehicleId", "windowStart", "id"], '"vehicleId" is not null')
    .index("subcontractedByFinish", ["ownerOrgId", "finishedAt", "id"], SUBCONTRACTED)
    .index("byNumber", ["number"]),
  /** Keyed by the job's number, which is never given again. A deleted draft's id can be. */
  jobVersions: table({
    ownerOrgId: text(),
    number: integer(),
    version: integer(),
    assigneeOrgId: text(),
    driverId: nullable(text()),
    ...bookingAndPlan,
    at: instant(),
    /** Null where an upgrade could not tell who made it. `at` is then a guess, and never shown. */
    byUserId: nullable(text()),
    byOrgId: nullable(text()),
  })
    .keyedBy("ownerOrgId", "number", "version")
    .appendOnly(),
  /** An index of each job's `searchText`, for its owner and for each firm that has carried it. */
  jobWords: table({ orgId: text(), word: text(), jobId: text() }).keyedBy("orgId", "word", "jobId"),
  /** The last job number that each organisation gave out. */
  jobCounters: table({ orgId: ref("organisations"), lastNumber: integer() }).keyedBy("orgId"),
  jobEvents: table({
    id: text(),
    jobId: ref("jobs"),
    /** The order in which a job's events were applied, whatever their clocks said. */
    sequence: integer(),
    /** The firm that carried the job at the time. */
    orgId: text(),
    kind: text<JobEventKind>(),
    status: text<JobStatus>(),
    at: instant(),
    ...positionColumns,
    byUserId: text(),
    /** Who held the job once this had happened, or who gave it up. */
    driverId: nullable(text()),
    reason: nullable(text()),
    enteredByOffice: flag(),
    ...madeOnColumns,
    /** The changes that affect this step and that its driver did not have, if there were any. */
    missedChanges: nullable(json<JobAspect[]>()),
    ...receiptColumns,
  })
    .appendOnly()
    .unique("byJob", ["jobId", "sequence"])
    .index("byTime", ["orgId", "at", "id"])
    .index("byDriver", ["driverId", "at", "id"]),
  /** Each driver who has lost a job, with the last version of it that was theirs. */
  formerDrivers: table({
    jobId: ref("jobs"),
    driverId: ref("users"),
    jobVersion: integer(),
    /** When the server learnt that the freight was on their truck. Null if it was not. */
    hadFreightAt: nullable(instant()),
  })
    .keyedBy("jobId", "driverId")
    .index("byDriver", ["driverId", "hadFreightAt"]),
  /** Each address that an organisation's jobs have named, for the job form to offer again. */
  jobPlaces: table({
    orgId: ref("organisations"),
    searchText: text(),
    address: text(),
    lat: nullable(real()),
    lng: nullable(real()),
    usedAt: instant(),
  })
    .keyedBy("orgId", "searchText")
    .index("byLastUse", ["orgId", "usedAt"]),
};
