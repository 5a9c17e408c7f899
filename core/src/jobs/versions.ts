import type { JobStatus } from "./states";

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
export const JOB_ASPECTS = Object.keys(ASPECT_TERMS) as [JobAspect, ...JobAspect[]];
type Aspects = Record<(typeof ASPECT_TERMS)[JobAspect][number], unknown>;

/** Putting a pin on an address, or taking it off, leaves the place the same. Moving one does not. */
function differs(term: keyof Aspects, from: unknown, to: unknown): boolean {
  const isUnpinned = /(Lat|Lng)$/.test(term) && (from === null || to === null);
  return !isUnpinned && JSON.stringify(from) !== JSON.stringify(to);
}

export function aspectsChanged(from: Aspects, to: Aspects): JobAspect[] {
  return JOB_ASPECTS.filter((aspect) =>
    ASPECT_TERMS[aspect].some((term) => differs(term, from[term], to[term])),
  );
}

/** What each step vouches for. Whatever lies ahead of it, the driver gets in the same sync. */
const STEP_ASPECTS: Partial<Record<JobStatus, JobAspect[]>> = {
  at_pickup: ["pickup", "crew", "carrier"],
  in_transit: ["pickup", "crew", "carrier", "load"],
  at_drop: ["drop", "crew", "carrier"],
};

/** Of the changes between the version that a step's driver had and today's, those that affect it. */
export function changesAffectingStep(step: JobStatus, had: Aspects, today: Aspects): JobAspect[] {
  return aspectsChanged(had, today).filter((aspect) => STEP_ASPECTS[step]?.includes(aspect));
}

/** "the change of pickup and load", to end a sentence. */
export function missedChangesText(aspects: JobAspect[]): string {
  const words = aspects.map((aspect) => (aspect === "crew" ? "truck or trailers" : aspect));
  return `the change of ${words.join(" and ")}`;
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
