import { accountsApi, Session } from "@tjd/core/contracts/accounts";
import { isRefusal, type Refusal } from "@tjd/core/refusals";
import { SECOND } from "@tjd/core/time/units";
import type { FastifyReply, FastifyRequest } from "fastify";
import { publicRoute, route, type Route } from "../http/route";
import { transact } from "../http/transact";
import { deleteSignInsOf } from "./credential-queries";
import { adoptLostToken } from "./lost-tokens";
import { hashOfSecret } from "./secrets";
import { REFRESH_LIFETIME, refreshSession, type SignIn } from "./sessions";
import { acceptInvite, changePassword, signIn } from "./sign-in";
import { endSignInByRef, whySignedOut } from "./sign-in-refs";
import { publicConfig, register } from "./sign-up";
import { amongNewPasswords, amongSignIns } from "./signed-out-share";

const COOKIE = "tjd_session";
const COOKIE_OPTIONS = { path: "/api/auth", httpOnly: true, sameSite: "strict" } as const;

function cookieTokenOf(request: FastifyRequest): string | undefined {
  return request.server.parseCookie(request.headers.cookie ?? "")[COOKIE];
}

function setCookie(reply: FastifyReply, token: string | undefined): void {
  const secure = reply.request.headers.origin?.startsWith("https:");
  const maxAge = token ? REFRESH_LIFETIME / SECOND : 0;
  reply.header(
    "set-cookie",
    reply.server.serializeCookie(COOKIE, token ?? "", { ...COOKIE_OPTIONS, secure, maxAge }),
  );
}

/** A sign-in that does not ask to be kept clears the cookie, which may be the last person's. */
function withCookie(reply: FastifyReply, outcome: SignIn | Refusal): Session | Refusal {
  if (!isRefusal(outcome)) setCookie(reply, outcome.cookieToken);
  return outcome;
}

export const authRoutes: Route[] = [
  publicRoute(accountsApi.config, {
    handle: publicConfig,
  }),
  publicRoute(accountsApi.register, {
    handle: async (scope, { body, reply }) =>
      withCookie(reply, await amongNewPasswords(() => register(scope, body))),
  }),
  publicRoute(accountsApi.login, {
    handle: async (scope, { body, reply }) =>
      withCookie(reply, await amongSignIns(() => signIn(scope, body))),
  }),
  publicRoute(accountsApi.acceptInvite, {
    handle: async (scope, { body, reply }) =>
      withCookie(reply, await amongNewPasswords(() => acceptInvite(scope, body))),
  }),
  publicRoute(accountsApi.refresh, {
    async handle(scope, { body, request, reply }) {
      const isCookie = !body.refreshToken;
      const token = body.refreshToken || cookieTokenOf(request);
      const outcome = token && (await refreshSession(scope, token, isCookie));
      if (!outcome || isRefusal(outcome)) return whySignedOut(scope, body.signInRef);
      return isCookie ? withCookie(reply, outcome) : outcome;
    },
  }),
  publicRoute(accountsApi.logout, {
    async handle(scope, { body, request, reply }) {
      if (body.signInRef) await endSignInByRef(scope, body.signInRef);
      // A reference alone is a sign-out that comes late, when the cookie may be the next person's.
      if (body.signInRef && !body.refreshToken) return { ok: true as const };
      const { refreshToken } = body;
      if (refreshToken) await transact(scope, (work) => adoptLostToken(work, refreshToken));
      const tokens = [body.refreshToken, cookieTokenOf(request)].filter(
        (token) => token !== undefined,
      );
      await deleteSignInsOf(scope.db, tokens.map(hashOfSecret));
      setCookie(reply, undefined);
      return { ok: true as const };
    },
  }),
  route(accountsApi.changePassword, {
    access: "signedIn",
    handle: (read, { body }) => changePassword(read, body),
  }),
];
