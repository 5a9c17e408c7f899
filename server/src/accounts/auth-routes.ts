import {
  AcceptInviteRequest,
  LoginRequest,
  PasswordChange,
  PublicConfig,
  RefreshRequest,
  RegisterRequest,
  Session,
} from "@tjd/core/contracts/accounts";
import { Done } from "@tjd/core/contracts/common";
import { isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import { SECOND } from "@tjd/core/time/units";
import type { FastifyReply, FastifyRequest } from "fastify";
import { publicRoute, route, type Route } from "../http/route";
import { deleteSignInsOf } from "./credential-queries";
import { hashOfSecret } from "./secrets";
import { REFRESH_LIFETIME, refreshSession, type SignIn } from "./sessions";
import { acceptInvite, changePassword, signIn } from "./sign-in";
import { publicConfig, register } from "./sign-up";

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
  publicRoute({
    method: "GET",
    url: "/config",
    summary: "What the app needs before anyone signs in",
    answer: PublicConfig,
    handle: publicConfig,
  }),
  publicRoute({
    method: "POST",
    url: "/auth/register",
    summary: "Create an organisation and its first admin",
    body: RegisterRequest,
    answer: Session,
    handle: async (scope, { body, reply }) => withCookie(reply, await register(scope, body)),
  }),
  publicRoute({
    method: "POST",
    url: "/auth/login",
    summary: "Sign in",
    body: LoginRequest,
    answer: Session,
    handle: async (scope, { body, reply }) => withCookie(reply, await signIn(scope, body)),
  }),
  publicRoute({
    method: "POST",
    url: "/auth/accept-invite",
    summary: "Set a password with an invite or reset code, and sign in",
    body: AcceptInviteRequest,
    answer: Session,
    handle: async (scope, { body, reply }) => withCookie(reply, await acceptInvite(scope, body)),
  }),
  publicRoute({
    method: "POST",
    url: "/auth/refresh",
    summary: "Get new tokens with a refresh token, or with the browser's cookie",
    body: RefreshRequest,
    answer: Session,
    async handle(scope, { body, request, reply }) {
      if (body.refreshToken) return refreshSession(scope, body.refreshToken, false);
      const cookieToken = cookieTokenOf(request);
      return cookieToken
        ? withCookie(reply, await refreshSession(scope, cookieToken, true))
        : refuse("not_signed_in");
    },
  }),
  publicRoute({
    method: "POST",
    url: "/auth/logout",
    summary: "End the sign-in that a refresh token or the cookie belongs to",
    body: RefreshRequest,
    answer: Done,
    async handle({ db }, { body, request, reply }) {
      const tokens = [body.refreshToken, cookieTokenOf(request)].filter(
        (token) => token !== undefined,
      );
      await deleteSignInsOf(db, tokens.map(hashOfSecret));
      setCookie(reply, undefined);
      return { ok: true as const };
    },
  }),
  route({
    method: "POST",
    url: "/me/password",
    summary: "Change one's password, which ends every other sign-in",
    access: "signedIn",
    body: PasswordChange,
    answer: Session,
    handle: (read, { body }) => changePassword(read, body),
  }),
];
