import { ROLES, type Role } from "@tjd/core/access/roles";
import { addPerson, staffedFirm } from "../../accounts/testing";
import { publishChecklist } from "../../checklists/testing";
import { withTruck, type JobFirm } from "../../jobs/test-firm";
import { ApiClient, type Person, type Site } from "../person";

/** Each firm is named for what it is to "own", whose records the requests aim at. */
const FIRM_NAMES = ["own", "partner", "revoked", "stranger"] as const;
export type FirmName = (typeof FIRM_NAMES)[number];

export const OFFICE: Role[] = ["dispatcher", "compliance", "admin"];
export const DISPATCH: Role[] = ["dispatcher", "admin"];
export const COMPLY: Role[] = ["compliance", "admin"];

export type ActorName = `${FirmName | "deactivated"} ${Role}` | "own second driver" | "no token";

export const at = (firm: FirmName, ...roles: Role[]): ActorName[] =>
  roles.map((role) => `${firm} ${role}` as const);

/** The holders of these roles in every firm, for a request that stays within the caller's own. */
export function every(...roles: Role[]): ActorName[] {
  const second: ActorName[] = roles.includes("driver") ? ["own second driver"] : [];
  return [...FIRM_NAMES.flatMap((firm) => at(firm, ...roles)), ...second];
}

export const ALL_SIGNED_IN = every(...ROLES);
export const OWN_STAFF: ActorName[] = [...at("own", ...ROLES), "own second driver"];
export const OWN_OFFICE = at("own", ...OFFICE);
export const DRIVER_AND_OFFICE = at("own", ...ROLES);

export interface Actor {
  name: ActorName;
  firm: JobFirm;
  client: ApiClient;
}

export interface Cast {
  firms: Record<FirmName, JobFirm>;
  secondDriver: Person;
  actors: Actor[];
  deactivatedAt: number;
}

async function newFirm(site: Site, name: string): Promise<JobFirm> {
  const firm = await withTruck(await staffedFirm(site, { organisation: { name } }));
  await publishChecklist(firm.admin, "shift", [{ id: "brakes", text: "Brakes", critical: true }]);
  await publishChecklist(firm.admin, "load", [{ id: "restraint", text: "Restraint" }]);
  return firm;
}

export async function assembleCast(site: Site): Promise<Cast> {
  const firms = {} as Cast["firms"];
  const actors: Actor[] = [];
  for (const name of FIRM_NAMES) {
    const firm = (firms[name] = await newFirm(site, name));
    for (const role of ROLES) actors.push({ name: `${name} ${role}`, firm, client: firm[role] });
  }
  const { own: firm } = firms;
  for (const role of ROLES) {
    const client = await addPerson(firm.admin, role);
    await firm.admin.patch(`/users/${client.id}`, { active: false });
    actors.push({ name: `deactivated ${role}`, firm, client });
  }
  const secondDriver = await addPerson(firm.admin, "driver");
  actors.push(
    { name: "own second driver", firm, client: secondDriver },
    { name: "no token", firm, client: new ApiClient(site) },
  );
  return { firms, secondDriver, actors, deactivatedAt: site.now() };
}
