import { namesOf } from "../db/names";
import type { Db } from "../db/schema";
import { fromJson, toJson } from "../db/table";
import type { JobTerms } from "../jobs/version-queries";
import type { CaptureRow, Named } from "./present";
import { versionsOfJobs } from "./version-queries";

type Crew = Pick<JobTerms, "assigneeOrgId" | "driverId" | "vehicleId" | "trailerIds">;

/** Who had the freight when a record was made. `had` is the version of the job that it names. */
export function crewOf(capture: CaptureRow, had: JobTerms): Crew {
  const driverId = capture.enteredByOffice ? had.driverId : capture.byUserId;
  // Another driver's plan says nothing about this one's truck.
  const units = capture.vehicleId === null && had.driverId === driverId ? had : capture;
  return {
    assigneeOrgId: capture.orgId,
    driverId,
    vehicleId: units.vehicleId,
    trailerIds: units.trailerIds ?? toJson<string[]>([]),
  };
}

const unitsOf = ({ vehicleId, trailerIds }: Crew): string[] =>
  vehicleId ? [vehicleId, ...fromJson(trailerIds)] : [];

/** Gives each record the booking that its maker had, and its crew under their names of the time. */
export async function withConsignments<Stored extends CaptureRow>(
  db: Db,
  rows: Stored[],
): Promise<Named<Stored>[]> {
  if (rows.length === 0) return [];
  const versions = await versionsOfJobs(db, rows);
  const records = rows.map((row) => {
    const had = versions.get(row.jobId)!.find(({ version }) => version === row.jobVersion)!;
    return { row, had, crew: crewOf(row, had) };
  });
  const names = await namesOf(
    db,
    records.flatMap(({ row, had, crew }) => [
      row.byUserId,
      had.ownerOrgId,
      crew.assigneeOrgId,
      crew.driverId,
      ...unitsOf(crew),
    ]),
  );
  return records.map(({ row, had, crew }) => {
    const nameOf = (id: string | null): string | null =>
      names(id, Math.min(row.at, row.receivedAt));
    const { customer, reference, pickupAddress, dropAddress, loadDesc, weightKg } = had;
    const consignment = {
      ...{ customer, reference, pickupAddress, dropAddress, loadDesc, weightKg },
      expectedItemCount: had.expectedItemCount,
      dangerousGoods: had.dangerousGoods === 1,
      ownerName: had.ownerOrgId === crew.assigneeOrgId ? null : nameOf(had.ownerOrgId),
      carrierName: nameOf(crew.assigneeOrgId)!,
      driverName: nameOf(crew.driverId),
      regos: unitsOf(crew).map((id) => nameOf(id)!),
    };
    return { ...row, byName: nameOf(row.byUserId)!, consignment };
  });
}
