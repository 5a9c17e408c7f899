import {
  Invite,
  InvitedUser,
  NewUser,
  Organisation,
  OrganisationPatch,
  ProfilePatch,
  SignUpLink,
  User,
  UserPatch,
  UserQuery,
} from "@tjd/core/contracts/accounts";
import { IdParams, pageOf } from "@tjd/core/contracts/common";
import { route, writeRoute, type Route } from "../http/route";
import { transact } from "../http/transact";
import { issueSignUpLink, reinvite } from "./invites";
import { changeOrganisation } from "./organisation";
import { organisationOf } from "./organisation-queries";
import { addUser, changeUser } from "./people";
import { findUser, listUsers } from "./queries";

// Routes that answer with a code take no receipt, as a receipt would store the code unhashed.
export const accountRoutes: Route[] = [
  route({
    method: "GET",
    url: "/organisation",
    summary: "The caller's organisation",
    access: "signedIn",
    answer: Organisation,
    handle: ({ db, caller }) => organisationOf(db, caller.orgId),
  }),
  writeRoute({
    method: "PATCH",
    url: "/organisation",
    summary: "Change the organisation's settings",
    access: ["administer"],
    body: OrganisationPatch,
    answer: Organisation,
    handle: (write, { body }) => changeOrganisation(write, body),
  }),
  route({
    method: "POST",
    url: "/sign-up-links",
    summary: "Make a single-use code with which another firm can sign up",
    access: ["administer"],
    answer: SignUpLink,
    handle: issueSignUpLink,
  }),
  route({
    method: "GET",
    url: "/me",
    summary: "The caller",
    access: "signedIn",
    answer: User,
    handle: ({ db, caller }) => findUser(db, caller.orgId, caller.id),
  }),
  writeRoute({
    method: "PATCH",
    url: "/me",
    summary: "Change one's name or phone number",
    access: "signedIn",
    body: ProfilePatch,
    answer: User,
    handle: (write, { body }) => changeUser(write, write.caller.id, body),
  }),
  route({
    method: "GET",
    url: "/users",
    summary: "The organisation's people, by name",
    access: ["watch"],
    query: UserQuery,
    answer: pageOf(User),
    handle: (read, { query }) => listUsers(read, query),
  }),
  route({
    method: "GET",
    url: "/users/:id",
    summary: "One person",
    access: ["watch"],
    params: IdParams,
    answer: User,
    handle: ({ db, caller }, { params }) => findUser(db, caller.orgId, params.id),
  }),
  route({
    method: "POST",
    url: "/users",
    summary: "Invite a person. A repeat with the same id gives a fresh code",
    access: ["administer"],
    body: NewUser,
    answer: InvitedUser,
    handle: (read, { body }) => transact(read, (write) => addUser(write, body)),
  }),
  writeRoute({
    method: "PATCH",
    url: "/users/:id",
    summary: "Change a person's details or roles, or deactivate them",
    access: ["administer"],
    params: IdParams,
    body: UserPatch,
    answer: User,
    handle: (write, { params, body }) => changeUser(write, params.id, body),
  }),
  route({
    method: "POST",
    url: "/users/:id/invite",
    summary: "Make a new invite (7 days) or password reset (24 hours)",
    access: ["administer"],
    params: IdParams,
    answer: Invite,
    handle: (read, { params }) => reinvite(read, params.id),
  }),
];
