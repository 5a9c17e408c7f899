import type { Job, NewJob } from "@tjd/core/contracts/jobs";
import { isCrewed } from "@tjd/core/jobs/assignment";
import type { Refusal } from "@tjd/core/refusals";
import type { z } from "zod";
import { audit } from "../audit/audit";
import { newId } from "../db/ids";
import { toJson } from "../db/table";
import type { Write } from "../http/context";
import { RefusalError } from "../http/refusal-error";
import { checkAssignment } from "../scheduler/assignment";
import { checkWindow, placesOf, withFields } from "./fields";
import { tellDrivers } from "./alerts";
import { checkPlan, lockCrew } from "./plan";
import { presentJob } from "./present";
import { insertJob, takeJobNumber, type JobRow } from "./queries";
import { recordEvent } from "./record-move";
import { rememberPlaces } from "./search-queries";

/** A draft that holds each optional field's default. The required ones are always replaced. */
export function blankJob(
  owner: Pick<Write["caller"], "orgId" | "timezone">,
  identity: Pick<JobRow, "id" | "number" | "createdAt">,
): JobRow {
  return {
    ...identity,
    ownerOrgId: owner.orgId,
    assigneeOrgId: owner.orgId,
    offeredToOrgId: null,
    timezone: owner.timezone,
    status: "draft",
    loadApproval: "none",
    driverId: null,
    vehicleId: null,
    trailerIds: toJson<string[]>([]),
    plannedStart: 0,
    workMinutes: null,
    customer: "",
    reference: "",
    pickupAddress: "",
    pickupLat: null,
    pickupLng: null,
    pickupContactName: "",
    pickupContactPhone: "",
    dropAddress: "",
    dropLat: null,
    dropLng: null,
    dropContactName: "",
    dropContactPhone: "",
    windowStart: 0,
    pickupBy: null,
    deliverFrom: null,
    windowEnd: 0,
    loadDesc: "",
    weightKg: 0,
    expectedItemCount: null,
    dangerousGoods: 0,
    instructions: "",
    pricingNotes: "",
    searchText: "",
    deliveryProblem: null,
    failedAt: null,
    hasConflict: 0,
    proofId: null,
    wasDispatched: 0,
    finishedAt: null,
    cancelledAt: null,
    eventCount: 0,
    version: 1,
    driverSeenVersion: 0,
    versionAt: null,
  };
}

export async function createJob(
  write: Write,
  body: z.output<typeof NewJob>,
): Promise<Job | Refusal> {
  const { db, caller, now } = write;
  const { id = newId(), assignmentReason, ...fields } = body;
  const number = await takeJobNumber(db, caller.orgId);
  const draft = withFields(blankJob(caller, { id, number, createdAt: now }), fields);
  const planned: JobRow = isCrewed(draft)
    ? { ...draft, status: "scheduled", wasDispatched: 1, eventCount: 1 }
    : draft;

  await lockCrew(write, planned);
  const refusal =
    checkWindow(planned) ??
    (await checkPlan(write, planned)) ??
    (await checkAssignment(write, planned, assignmentReason));
  // Thrown, so that the number goes back and the sequence has no gap.
  if (refusal) throw new RefusalError(refusal);

  const row = await insertJob(write, planned);
  if (row.status === "scheduled") await recordEvent(write, row, { status: row.status });
  await rememberPlaces(write, placesOf(row));
  await tellDrivers(write, undefined, row, null);
  const job = await presentJob(write, row);
  await audit(write, { action: "created", subjectKind: "job", subjectId: id, after: job });
  return job;
}
