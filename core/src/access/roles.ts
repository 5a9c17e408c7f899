export const ROLES = ["driver", "dispatcher", "compliance", "admin"] as const;
export type Role = (typeof ROLES)[number];

const OFFICE = ["dispatcher", "compliance", "admin"] as const;

const HOLDERS = {
  /** Work one's own shift, rest log, jobs, load checks, deliveries and inductions. */
  drive: ["driver"],
  /** Create, schedule, cancel and offer jobs; settle conflicts; see pricing notes. */
  dispatch: ["dispatcher", "admin"],
  /** See the firm's jobs, map, trails, work and rest, and expiry status; run reports. */
  watch: OFFICE,
  /** Decide loads, override and close shifts, issue codes, acknowledge alerts. */
  decide: OFFICE,
  /** Edit vehicles, register, templates and limits; review, amend and audit; open documents. */
  comply: ["compliance", "admin"],
  /** Users, roles, partner links and organisation settings. */
  administer: ["admin"],
} as const satisfies Record<string, readonly Role[]>;

export type Right = keyof typeof HOLDERS;

/** `role` picks the home screen; extra roles only add rights. */
export interface RoleHolder {
  role: Role;
  extraRoles: readonly Role[];
}

export function can(person: RoleHolder, right: Right): boolean {
  const holders: readonly Role[] = HOLDERS[right];
  return holders.includes(person.role) || person.extraRoles.some((role) => holders.includes(role));
}
