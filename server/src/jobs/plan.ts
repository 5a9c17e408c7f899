import { can } from "@tjd/core/access/roles";
import { formatNumber } from "@tjd/core/fields/numbers";
import { dayOf } from "@tjd/core/jobs/start";
import { LIMITS } from "@tjd/core/limits";
import { atField, refuse, type Refusal } from "@tjd/core/refusals";
import { instantAt, plusDays } from "@tjd/core/time/calendar";
import { isPowered } from "@tjd/core/vehicles/types";
import { findUser } from "../accounts/queries";
import { lockRow } from "../db/lock";
import { fromJson } from "../db/table";
import type { Write } from "../http/context";
import { findVehicles } from "../vehicles/queries";
import { countJobsStarting, type JobRow } from "./queries";

/** Takes the locks that come ahead of the job's own, so that two plans cannot both pass. */
export async function lockCrew(
  write: Write,
  { driverId, vehicleId }: Partial<Pick<JobRow, "driverId" | "vehicleId">>,
): Promise<void> {
  if (driverId) await lockRow(write, "users", driverId);
  if (vehicleId) await lockRow(write, "vehicles", vehicleId);
}

async function checkDriver({ db }: Write, job: JobRow, driverId: string): Promise<Refusal | null> {
  const driver = await findUser(db, job.assigneeOrgId, driverId);
  if (!driver) return atField("driverId", refuse("not_found", "Driver"));
  return driver.active && can(driver, "drive")
    ? null
    : atField("driverId", refuse("driver_unavailable"));
}

async function checkUnits(
  { db }: Write,
  job: JobRow,
  field: "vehicleId" | "trailerIds",
  ids: string[],
): Promise<Refusal | null> {
  const units = await findVehicles(db, job.assigneeOrgId, ids);
  if (units.length < ids.length) return atField(field, refuse("not_found", "Vehicle"));
  const retired = units.find((unit) => !unit.active);
  if (retired) return atField(field, refuse("job_vehicle_retired", retired.rego));
  const wantsPower = field === "vehicleId";
  if (units.every((unit) => isPowered(unit) === wantsPower)) return null;
  return atField(field, refuse(wantsPower ? "job_vehicle_unpowered" : "job_trailer_powered"));
}

export async function checkDailyLimits(
  write: Write,
  job: JobRow,
  before?: JobRow,
): Promise<Refusal | null> {
  const { timezone } = write.caller;
  const date = dayOf(job, timezone);
  const day = {
    from: instantAt(timezone, date),
    to: instantAt(timezone, plusDays(date, 1)),
    exceptId: job.id,
  };
  const isNewDay = !before || dayOf(before, timezone) !== date;
  const { assigneeOrgId, driverId } = job;
  if (
    isNewDay &&
    (await countJobsStarting(write.db, { assigneeOrgId }, day)) >= LIMITS.jobsPerDay
  ) {
    return refuse("limit_reached", `${formatNumber(LIMITS.jobsPerDay)} jobs a day`);
  }
  if (!driverId || (!isNewDay && driverId === before.driverId)) return null;
  return (await countJobsStarting(write.db, { assigneeOrgId, driverId }, day)) >=
    LIMITS.jobsPerDriverPerDay
    ? refuse("limit_reached", `${LIMITS.jobsPerDriverPerDay} jobs per driver a day`)
    : null;
}

/** Whether the job may be saved with its driver, vehicles and day. Only what changed is checked. */
export async function checkPlan(
  write: Write,
  job: JobRow,
  before?: JobRow,
): Promise<Refusal | null> {
  const { driverId, vehicleId } = job;
  const newVehicles = vehicleId && vehicleId !== before?.vehicleId ? [vehicleId] : [];
  const hitched = before ? fromJson(before.trailerIds) : [];
  const newTrailers = fromJson(job.trailerIds).filter((id) => !hitched.includes(id));
  return (
    (driverId && driverId !== before?.driverId ? await checkDriver(write, job, driverId) : null) ??
    (await checkUnits(write, job, "vehicleId", newVehicles)) ??
    (await checkUnits(write, job, "trailerIds", newTrailers)) ??
    (await checkDailyLimits(write, job, before))
  );
}
