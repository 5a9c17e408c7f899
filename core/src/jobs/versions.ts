/** The owner's booking. Its pricing notes are no part of a version, so no history can show them. */
const BOOKING = [
  "customer",
  "reference",
  "pickupAddress",
  "pickupLat",
  "pickupLng",
  "pickupContactName",
  "pickupContactPhone",
  "dropAddress",
  "dropLat",
  "dropLng",
  "dropContactName",
  "dropContactPhone",
  "timezone",
  "windowStart",
  "pickupBy",
  "deliverFrom",
  "windowEnd",
  "loadDesc",
  "weightKg",
  "expectedItemCount",
  "dangerousGoods",
  "instructions",
] as const;

/** The carrier's plan. */
export const PLAN = ["driverId", "vehicleId", "trailerIds", "plannedStart", "workMinutes"] as const;

/** What each version of a job holds. */
export const JOB_TERMS = [...BOOKING, "assigneeOrgId", ...PLAN] as const;
export type JobTerm = (typeof JOB_TERMS)[number];

const ASPECT_TERMS = {
  pickup: ["pickupAddress", "pickupLat", "pickupLng"],
  drop: ["dropAddress", "dropLat", "dropLng"],
  crew: ["driverId", "vehicleId", "trailerIds"],
  carrier: ["assigneeOrgId"],
  load: ["loadDesc", "weightKg", "expectedItemCount", "dangerousGoods"],
  window: ["windowStart", "pickupBy", "deliverFrom", "windowEnd"],
} as const satisfies Record<string, readonly JobTerm[]>;

/** What a change can affect in a record that was made without knowing of it. */
export type JobAspect = keyof typeof ASPECT_TERMS;
type Aspects = Record<(typeof ASPECT_TERMS)[JobAspect][number], unknown>;

export function aspectsChanged(from: Aspects, to: Aspects): JobAspect[] {
  return (Object.keys(ASPECT_TERMS) as JobAspect[]).filter((aspect) =>
    ASPECT_TERMS[aspect].some((term) => JSON.stringify(from[term]) !== JSON.stringify(to[term])),
  );
}

interface Holders {
  ownerOrgId: string;
  assigneeOrgId: string;
  driverId: string | null;
  vehicleId: string | null;
}

/** Who made a record: a driver, or with no `driverId` a firm's office. */
export interface Maker {
  orgId: string;
  driverId: string | null;
}

/** A phone gets a job only while its driver has it with a truck, and a carrier while it carries it. */
export function couldHaveHad(maker: Maker, version: Holders): boolean {
  return maker.driverId
    ? version.driverId === maker.driverId && version.vehicleId !== null
    : [version.ownerOrgId, version.assigneeOrgId].includes(maker.orgId);
}

/** Of versions in order, the last that was made by `at`, or else the first. */
export function inForceAt<Version extends { at: number }>(
  versions: Version[],
  at: number,
): Version | undefined {
  return versions.filter((version) => version.at <= at).at(-1) ?? versions[0];
}
