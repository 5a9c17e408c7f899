import { can } from "@tjd/core/access/roles";
import { positionOf } from "@tjd/core/contracts/common";
import type { NewFailedDelivery } from "@tjd/core/contracts/deliveries";
import { checkAssignee } from "@tjd/core/jobs/rights";
import { isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import type { z } from "zod";
import { newId } from "../db/ids";
import { toFlag, toJson } from "../db/table";
import type { Write } from "../http/context";
import { receiptOf } from "../http/device-receipt";
import { lockOwnJob, type HeldJob } from "../jobs/access";
import { versionHad } from "../jobs/versions";
import { shiftForActivity } from "../shifts/activity";
import { findVehicles } from "../vehicles/queries";
import type { CaptureRow } from "./present";

type CaptureRequest = Omit<z.output<typeof NewFailedDelivery>, "reason">;

/** A device says which, as its shift's start, swaps and end can arrive on either side of a record. */
async function ownUnits(
  { db, caller }: Write,
  { vehicleId, trailerIds }: NonNullable<CaptureRequest["units"]>,
): Promise<Pick<CaptureRow, "vehicleId" | "trailerIds"> | Refusal> {
  const unitIds = [vehicleId, ...trailerIds];
  const found = await findVehicles(db, caller.orgId, unitIds);
  if (found.length < unitIds.length) return refuse("not_found", "Vehicle");
  return { vehicleId, trailerIds: toJson(trailerIds) };
}

/** Locks the job that a record from its drop is about, and fills the columns that all such have. */
export async function beginCapture(
  write: Write,
  request: CaptureRequest,
): Promise<(HeldJob & { capture: CaptureRow }) | Refusal> {
  const { caller, now } = write;
  const at = request.at ?? now;
  const shift = can(caller, "drive") ? await shiftForActivity(write, caller.id, at) : undefined;
  const held = await lockOwnJob(write, request.jobId);
  if (isRefusal(held)) return held;
  const isDriver = held.rights.drives || held.rights.drove;
  const refusal = isDriver ? null : checkAssignee(held.rights);
  if (refusal) return refusal;
  const sent = request.units && (await ownUnits(write, request.units));
  if (isRefusal(sent)) return sent;
  const units = sent ?? (isDriver ? shift : undefined);
  const capture = {
    id: request.id ?? newId(),
    jobId: request.jobId,
    orgId: caller.orgId,
    byUserId: caller.id,
    enteredByOffice: toFlag(!isDriver),
    vehicleId: units?.vehicleId ?? null,
    trailerIds: units?.trailerIds ?? null,
    photoKeys: toJson([...new Set(request.photoKeys)]),
    note: request.note ?? "",
    at,
    ...(await versionHad(write, held, request)),
    ...positionOf(request),
    ...receiptOf(write, at),
  };
  return { ...held, capture };
}
