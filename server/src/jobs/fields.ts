import { positionOf } from "@tjd/core/contracts/common";
import type { JobEdit, Place } from "@tjd/core/contracts/jobs";
import { windowProblems } from "@tjd/core/jobs/fields";
import { atField, refuse, type Refusal } from "@tjd/core/refusals";
import type { z } from "zod";
import { toFlag, toJson } from "../db/table";
import type { JobRow } from "./queries";
import { searchable } from "./search-queries";

export type JobFields = Omit<
  z.output<typeof JobEdit>,
  "version" | "assignmentReason" | "status" | "reason"
>;

/** The job as it would be with these fields. Whatever is left out stays as it is. */
export function withFields(job: JobRow, fields: JobFields): JobRow {
  const { pickup, drop, trailerIds, dangerousGoods, plannedStart, ...plain } = fields;
  const next = { ...job, ...plain };
  if (pickup) {
    const { lat, lng } = positionOf(pickup);
    Object.assign(next, { pickupAddress: pickup.address, pickupLat: lat, pickupLng: lng });
  }
  if (drop) {
    const { lat, lng } = positionOf(drop);
    Object.assign(next, { dropAddress: drop.address, dropLat: lat, dropLng: lng });
  }
  if (trailerIds) next.trailerIds = toJson(trailerIds);
  if (dangerousGoods !== undefined) next.dangerousGoods = toFlag(dangerousGoods);
  // A start that was never set apart from the window's moves with it.
  const follows = plannedStart === null || job.plannedStart === job.windowStart;
  next.plannedStart = plannedStart ?? (follows ? next.windowStart : job.plannedStart);
  next.searchText = searchTextOf(next);
  return next;
}

export function searchTextOf(job: JobRow): string {
  const { number, customer, reference, pickupAddress, dropAddress, loadDesc } = job;
  return searchable(
    [`#${number}`, customer, reference, pickupAddress, dropAddress, loadDesc].join("\n"),
  );
}

export function stopsOf(job: Pick<JobRow, `${"pickup" | "drop"}${"Address" | "Lat" | "Lng"}`>): {
  pickup: Place;
  drop: Place;
} {
  return {
    pickup: { address: job.pickupAddress, lat: job.pickupLat, lng: job.pickupLng },
    drop: { address: job.dropAddress, lat: job.dropLat, lng: job.dropLng },
  };
}

export function placesOf(job: JobRow): Place[] {
  return Object.values(stopsOf(job));
}

export function checkWindow(job: JobRow): Refusal | null {
  const [field, problem] = Object.entries(windowProblems(job))[0] ?? [];
  return field ? atField(field, refuse("invalid_input", `${field}: ${problem}`)) : null;
}
