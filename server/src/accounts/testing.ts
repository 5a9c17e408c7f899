import type { Role } from "@tjd/core/access/roles";
import type { InvitedUser, NewUser, RegisterRequest, Session } from "@tjd/core/contracts/accounts";
import { randomUUID } from "node:crypto";
import { ApiClient, PASSWORD, Person, type Site } from "../testing/person";

const NAMES: Record<Role, string> = {
  driver: "Dana Driver",
  dispatcher: "Des Dispatcher",
  compliance: "Connie Compliance",
  admin: "Ada Admin",
};

const freshEmail = (role: Role): string => `${role}-${randomUUID().slice(0, 8)}@example.com`;

type FirmDetails = Partial<Omit<RegisterRequest, "organisation">> & {
  organisation?: Partial<RegisterRequest["organisation"]>;
};

/** Signs up a new organisation, and gives its admin. */
export async function signUpFirm(site: Site, details: FirmDetails = {}): Promise<Person> {
  const session = await new ApiClient(site).post<Session>("/auth/register", {
    name: NAMES.admin,
    email: freshEmail("admin"),
    password: PASSWORD,
    ...details,
    organisation: {
      name: "Test Freight",
      abn: "51 824 753 556",
      timezone: "Australia/Brisbane",
      ...details.organisation,
    },
  });
  return new Person(site, session);
}

/** Invites someone to the admin's organisation and signs them in. */
export async function addPerson(
  admin: Person,
  role: Role,
  details: Partial<NewUser> = {},
): Promise<Person> {
  const { inviteCode } = await admin.post<InvitedUser>("/users", {
    name: NAMES[role],
    email: freshEmail(role),
    role,
    ...details,
  });
  const session = await new ApiClient(admin.site).post<Session>("/auth/accept-invite", {
    code: inviteCode,
    password: PASSWORD,
  });
  return new Person(admin.site, session);
}

/** A new organisation with one person in each role. */
export async function staffedFirm(
  site: Site,
  details?: FirmDetails,
): Promise<Record<Role, Person>> {
  const admin = await signUpFirm(site, details);
  return {
    admin,
    driver: await addPerson(admin, "driver"),
    dispatcher: await addPerson(admin, "dispatcher"),
    compliance: await addPerson(admin, "compliance"),
  };
}
