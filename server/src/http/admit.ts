import { mayStillUpload } from "@tjd/core/access/deactivation";
import { can } from "@tjd/core/access/roles";
import { refuse } from "@tjd/core/refusals";
import type { FastifyRequest } from "fastify";
import type { Caller, Server } from "./context";
import { hook } from "./hook";
import { RefusalError } from "./refusal-error";
import type { Route } from "./route";

export const whoHoldsToken = hook<[server: Server, token: string], Caller | undefined>();
export const heardFromField = hook<[server: Server, caller: Caller]>();

type GuardedRoute = Exclude<Route, { kind: "public" }>;

function takesOutbox(route: GuardedRoute): boolean {
  return Boolean(route.kind === "plain" ? route.takesOutbox : route.evidence);
}

/** Runs before the body is read, so that a stranger cannot make the server parse anything. */
export async function admit(
  server: Server,
  route: GuardedRoute,
  request: FastifyRequest,
): Promise<Caller> {
  const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? "")?.[1];
  const [caller] = token ? await whoHoldsToken(server, token) : [];
  if (!caller) throw new RefusalError(refuse("not_signed_in"));
  if (
    caller.deactivatedAt !== null &&
    !(takesOutbox(route) && mayStillUpload(caller, server.env.clock()))
  ) {
    throw new RefusalError(refuse("account_deactivated"));
  }
  if (route.access !== "signedIn" && !route.access.some((right) => can(caller, right))) {
    throw new RefusalError(refuse("not_allowed"));
  }
  const isFieldWork = !can(caller, "watch") || String(route.access) === "drive";
  if (isFieldWork) await heardFromField(server, caller);
  return caller;
}
