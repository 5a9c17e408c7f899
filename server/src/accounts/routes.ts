import { accountsApi } from "@tjd/core/contracts/accounts";
import { backupApi } from "@tjd/core/contracts/backup";
import { readServerFact } from "../db/server-facts";
import { route, writeRoute, type Route } from "../http/route";
import { transact } from "../http/transact";
import { issueSignUpLink, reinvite } from "./invites";
import { changeOrganisation } from "./organisation";
import { organisationOf } from "./organisation-queries";
import { addUser, changeUser } from "./people";
import { findUser, listUsers } from "./queries";
import { signOutEverywhere } from "./sign-out";

// Routes that answer with a code take no receipt, as a receipt would store the code unhashed.
export const accountRoutes: Route[] = [
  route(accountsApi.getOrganisation, {
    access: "signedIn",
    handle: ({ db, caller }) => organisationOf(db, caller.orgId),
  }),
  writeRoute(accountsApi.editOrganisation, {
    access: ["administer"],
    handle: (write, { body }) => changeOrganisation(write, body),
  }),
  route(accountsApi.createSignUpLink, {
    access: ["administer"],
    handle: issueSignUpLink,
  }),
  route(accountsApi.getProfile, {
    access: "signedIn",
    handle: ({ db, caller }) => findUser(db, caller.orgId, caller.id),
  }),
  writeRoute(accountsApi.editProfile, {
    access: "signedIn",
    handle: (write, { body }) => changeUser(write, write.caller.id, body),
  }),
  route(accountsApi.listUsers, {
    access: ["watch"],
    handle: (read, { query }) => listUsers(read, query),
  }),
  route(accountsApi.getUser, {
    access: ["watch"],
    handle: ({ db, caller }, { params }) => findUser(db, caller.orgId, params.id),
  }),
  route(accountsApi.inviteUser, {
    access: ["administer"],
    handle: (read, { body }) => transact(read, (write) => addUser(write, body)),
  }),
  writeRoute(accountsApi.editUser, {
    access: ["administer"],
    handle: (write, { params, body }) => changeUser(write, params.id, body),
  }),
  writeRoute(accountsApi.signOutUser, {
    access: ["administer"],
    handle: (write, { params }) => signOutEverywhere(write, params.id),
  }),
  route(accountsApi.reissueInvite, {
    access: ["administer"],
    handle: (read, { params }) => reinvite(read, params.id),
  }),
  route(backupApi.status, {
    access: ["administer"],
    handle: async ({ db }) => ({
      lastBackupAt: (await readServerFact(db, "lastBackupAt")) ?? null,
    }),
  }),
];
