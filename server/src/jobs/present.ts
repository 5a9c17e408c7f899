import { can } from "@tjd/core/access/roles";
import type { Job, JobEvent, JobSummary } from "@tjd/core/contracts/jobs";
import { isOnDriverPhone } from "@tjd/core/jobs/assignment";
import { iso } from "@tjd/core/time/iso";
import { namesOf, type Names } from "../db/names";
import type { Row } from "../db/schema";
import { fromJson } from "../db/table";
import type { Caller, Read } from "../http/context";
import { presentReceipt } from "../http/device-receipt";
import type { JobRow } from "./queries";
import { presentMadeOn } from "./versions";

export const SUMMARY_COLUMNS = [
  "id",
  "number",
  "ownerOrgId",
  "assigneeOrgId",
  "offeredToOrgId",
  "driverId",
  "vehicleId",
  "customer",
  "pickupAddress",
  "pickupLat",
  "pickupLng",
  "dropAddress",
  "dropLat",
  "dropLng",
  "windowStart",
  "windowEnd",
  "plannedStart",
  "loadDesc",
  "weightKg",
  "status",
  "loadApproval",
  "deliveryProblem",
  "hasConflict",
  "version",
  "driverSeenVersion",
  "finishedAt",
  "pricingNotes",
] as const;

export type SummaryRow = Pick<JobRow, (typeof SUMMARY_COLUMNS)[number]> &
  Pick<JobSummary, "driverName" | "vehicleRego">;

export function presentSummary(row: SummaryRow, caller: Caller): JobSummary {
  const seesPricing = row.ownerOrgId === caller.orgId && can(caller, "dispatch");
  return {
    id: row.id,
    number: row.number,
    ownerOrgId: row.ownerOrgId,
    assigneeOrgId: row.assigneeOrgId,
    driverId: row.driverId,
    driverName: row.driverName,
    vehicleId: row.vehicleId,
    vehicleRego: row.vehicleRego,
    customer: row.customer,
    pickup: { address: row.pickupAddress, lat: row.pickupLat, lng: row.pickupLng },
    drop: { address: row.dropAddress, lat: row.dropLat, lng: row.dropLng },
    windowStart: iso(row.windowStart),
    windowEnd: iso(row.windowEnd),
    plannedStart: iso(row.plannedStart),
    finishedAt: iso(row.finishedAt),
    loadDesc: row.loadDesc,
    weightKg: row.weightKg,
    status: row.status,
    loadApproval: row.loadApproval,
    deliveryProblem: row.deliveryProblem,
    hasConflict: row.hasConflict === 1,
    onDriverPhone: isOnDriverPhone(row),
    ...(row.offeredToOrgId !== null && { offered: true }),
    ...(seesPricing && { pricingNotes: row.pricingNotes }),
  };
}

function presentNamed(row: JobRow, names: Names, caller: Caller): Job {
  const nameOf = (id: string | null): string | null => names(id, row.finishedAt);
  const trailerIds = fromJson(row.trailerIds);
  const driverName = nameOf(row.driverId);
  const vehicleRego = nameOf(row.vehicleId);
  // Every pull does this, and V8 is slow to add fields after a spread.
  return Object.assign(presentSummary({ driverName, vehicleRego, ...row }, caller), {
    version: row.version,
    ownerName: nameOf(row.ownerOrgId)!,
    assigneeName: nameOf(row.assigneeOrgId)!,
    reference: row.reference,
    pickupContactName: row.pickupContactName,
    pickupContactPhone: row.pickupContactPhone,
    dropContactName: row.dropContactName,
    dropContactPhone: row.dropContactPhone,
    instructions: row.instructions,
    timezone: row.timezone,
    pickupBy: iso(row.pickupBy),
    deliverFrom: iso(row.deliverFrom),
    workMinutes: row.workMinutes,
    trailerIds,
    trailerRegos: trailerIds.map((id) => nameOf(id)!),
    expectedItemCount: row.expectedItemCount,
    dangerousGoods: row.dangerousGoods === 1,
    wasDispatched: row.wasDispatched === 1,
    failedAt: iso(row.failedAt),
  });
}

/** Whole jobs as the caller may see them, with one query for all of their names. */
export async function presentJobs({ db, caller }: Read, rows: JobRow[]): Promise<Job[]> {
  if (rows.length === 0) return [];
  const ids = rows.flatMap((row) => [
    row.ownerOrgId,
    row.assigneeOrgId,
    row.driverId,
    row.vehicleId,
    ...fromJson(row.trailerIds),
  ]);
  const names = await namesOf(db, ids);
  return rows.map((row) => presentNamed(row, names, caller));
}

export async function presentJob(read: Read, row: JobRow): Promise<Job> {
  return (await presentJobs(read, [row]))[0]!;
}

export function presentEvent(row: Row<"jobEvents">): JobEvent {
  const { id, jobId, kind, status, lat, lng, accuracyM, byUserId, reason } = row;
  return {
    id,
    jobId,
    kind,
    status,
    lat,
    lng,
    accuracyM,
    byUserId,
    reason,
    at: iso(row.at),
    enteredByOffice: row.enteredByOffice === 1,
    missedChanges: row.missedChanges ? fromJson(row.missedChanges) : [],
    ...presentMadeOn(row),
    ...presentReceipt(row),
  };
}
