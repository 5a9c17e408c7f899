import type { JobRevision } from "@tjd/core/contracts/jobs";
import { formatCoordinates } from "@tjd/core/fields/position";
import { CHANGED_FIELDS, type ChangedField, type FieldValue } from "@tjd/core/jobs/changes";
import { couldHaveHad } from "@tjd/core/jobs/versions";
import { iso } from "@tjd/core/time/iso";
import { namesOf, type Names } from "../db/names";
import { fromJson } from "../db/table";
import type { Read } from "../http/context";
import type { JobRow } from "./queries";
import { versionsOf, type VersionRow } from "./version-queries";

const pinOf = (lat: number | null, lng: number | null): string | null =>
  lat === null || lng === null ? null : formatCoordinates({ lat, lng });

function valuesOf(
  row: VersionRow,
  name: (id: string | null) => string | null = (id) => id,
): Record<ChangedField, FieldValue> {
  return {
    ...row,
    pickupCoordinates: pinOf(row.pickupLat, row.pickupLng),
    dropCoordinates: pinOf(row.dropLat, row.dropLng),
    windowStart: iso(row.windowStart),
    pickupBy: iso(row.pickupBy),
    deliverFrom: iso(row.deliverFrom),
    windowEnd: iso(row.windowEnd),
    plannedStart: iso(row.plannedStart),
    dangerousGoods: row.dangerousGoods === 1,
    assigneeName: name(row.assigneeOrgId),
    driverName: name(row.driverId),
    vehicleRego: name(row.vehicleId),
    trailerRegos: fromJson(row.trailerIds).map(name).join(", "),
  };
}

/** Compared by id, as two drivers can share a name and a renamed one is no change to the job. */
function changesBetween(from: VersionRow, to: VersionRow, names: Names): JobRevision["changes"] {
  const nameThen = (id: string | null): string | null => names(id, to.at);
  const [was, is] = [valuesOf(from), valuesOf(to)];
  const [wasNamed, isNamed] = [valuesOf(from, nameThen), valuesOf(to, nameThen)];
  return CHANGED_FIELDS.filter((field) => was[field] !== is[field]).map((field) => ({
    field,
    from: wasNamed[field],
    to: isNamed[field],
  }));
}

/** For an office. A carrier sees only what changed while it had the job. */
export async function listRevisions({ db, caller }: Read, job: JobRow): Promise<JobRevision[]> {
  if (job.version === 1) return [];
  const versions = await versionsOf(db, job);
  const parties = versions.flatMap((row) => [
    ...[row.byUserId, row.byOrgId, row.assigneeOrgId, row.driverId, row.vehicleId],
    ...fromJson(row.trailerIds),
  ]);
  const names = await namesOf(db, parties);
  const reader = { orgId: caller.orgId, driverId: null };
  return versions.flatMap((row, place) => {
    const previous = versions[place - 1];
    const isSeen = previous && couldHaveHad(reader, previous) && couldHaveHad(reader, row);
    const changes = isSeen ? changesBetween(previous, row, names) : [];
    if (changes.length === 0) return [];
    return {
      version: row.version,
      at: row.byUserId && iso(row.at),
      byName: names(row.byUserId, row.at),
      byFirmName: row.byOrgId === caller.orgId ? null : names(row.byOrgId, row.at),
      changes,
    };
  });
}
