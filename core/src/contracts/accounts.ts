import { z } from "zod";
import { ROLES } from "../access/roles";
import { parseAbn, parseCode, parseEmail, parsePassword, parsePhone } from "../fields/identifiers";
import { LIMITS } from "../limits";
import {
  Done,
  Id,
  IdParams,
  IsoTime,
  Name,
  pageOf,
  PageQuery,
  parsedBy,
  TimeZone,
  Version,
} from "./common";
import type { Endpoints } from "./endpoint";

const Role = z.enum(ROLES);
const Email = parsedBy(parseEmail);
const Phone = parsedBy(parsePhone);
const Abn = parsedBy(parseAbn);
const Code = parsedBy(parseCode);
const NewPassword = parsedBy(parsePassword);
const TypedPassword = z.string().max(LIMITS.passwordMaxChars);
const ExtraRoles = z.array(Role).max(ROLES.length);
/** Also sets the HttpOnly cookie that lets a browser stay signed in. */
const keepSignedIn = z.boolean().optional();

export const Organisation = z.object({
  id: z.string(),
  name: z.string(),
  abn: z.string(),
  code: z.string(),
  timezone: TimeZone,
  /** The number that drivers ring when they have no data signal. */
  phone: z.string(),
  loadAutoApprove: z.boolean(),
  version: z.number(),
});
export type Organisation = z.infer<typeof Organisation>;

export const User = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  phone: z.string(),
  email: z.string(),
  role: Role,
  extraRoles: z.array(Role),
  active: z.boolean(),
  /** Has not chosen a password yet. */
  invited: z.boolean(),
  /** Until when a deactivated driver may sign in to upload. */
  uploadsUntil: IsoTime.optional(),
  version: z.number(),
});
export type User = z.infer<typeof User>;

export const Session = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  /** Names the sign-in and opens nothing, so a device may store it where it would store no token. */
  signInRef: z.string().optional(),
  user: User,
});
export type Session = z.infer<typeof Session>;

export const Invite = z.object({ inviteCode: z.string(), inviteExpiresAt: IsoTime });
export type Invite = z.infer<typeof Invite>;

export const InvitedUser = User.extend(Invite.shape);
export type InvitedUser = z.infer<typeof InvitedUser>;

export const SignUpLink = z.object({ signUpCode: z.string(), expiresAt: IsoTime });
export type SignUpLink = z.infer<typeof SignUpLink>;

export const PublicConfig = z.object({
  googleMapsKey: z.string().nullable(),
  /** "first" while the server has no organisation; "link" when one needs a sign-up link. */
  signUp: z.enum(["first", "open", "link", "closed"]),
  /** A link's code, or for the first sign-up the one that the server prints. */
  signUpNeedsCode: z.boolean().optional(),
});
export type PublicConfig = z.infer<typeof PublicConfig>;

export const RegisterRequest = z.object({
  organisation: z.object({ name: Name, abn: Abn, timezone: TimeZone, phone: Phone.default("") }),
  name: Name,
  email: Email,
  password: NewPassword,
  /** An owner-driver holds all four roles. */
  drives: z.boolean().default(false),
  signUpCode: Code.optional(),
  keepSignedIn,
});
export type RegisterRequest = z.input<typeof RegisterRequest>;

export const LoginRequest = z.object({
  email: Email,
  password: TypedPassword,
  keepSignedIn,
  /** Lets a deactivated user in, only to send what their device still holds. */
  onlyToUpload: z.boolean().optional(),
});
export type LoginRequest = z.input<typeof LoginRequest>;

export const AcceptInviteRequest = z.object({ code: Code, password: NewPassword, keepSignedIn });

export const RefreshRequest = z.object({
  refreshToken: z.string().max(200).optional(),
  signInRef: z.string().max(200).optional(),
});

export const PasswordChange = z.object({ currentPassword: TypedPassword, password: NewPassword });

export const OrganisationPatch = z
  .object({
    name: Name,
    abn: Abn,
    timezone: TimeZone,
    phone: Phone,
    loadAutoApprove: z.boolean(),
    version: Version,
  })
  .partial();

export const NewUser = z.object({
  id: Id.optional(),
  name: Name,
  email: Email,
  phone: Phone.default(""),
  role: Role,
  extraRoles: ExtraRoles.default([]),
});
export type NewUser = z.input<typeof NewUser>;

export const ProfilePatch = z.object({ name: Name, phone: Phone }).partial();

export const UserPatch = ProfilePatch.extend(
  z
    .object({
      email: Email,
      role: Role,
      extraRoles: ExtraRoles,
      active: z.boolean(),
      version: Version,
    })
    .partial().shape,
);

/** The page may hold the whole firm, so that a picker needs one call. */
export const UserQuery = PageQuery.extend({
  role: Role.optional(),
  active: z.stringbool().optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.users).default(LIMITS.users),
});

export const accountsOwnWork = {
  user: User,
  /** No other active person may decide loads and overrides, so this driver may decide their own. */
  soleDecider: z.boolean(),
};
export const accountsFirm = { organisation: Organisation };

export const accountsApi = {
  config: {
    method: "GET",
    path: "/config",
    summary: "What the app needs before anyone signs in",
    answer: PublicConfig,
  },
  register: {
    method: "POST",
    path: "/auth/register",
    summary: "Create an organisation and its first admin",
    body: RegisterRequest,
    answer: Session,
  },
  login: {
    method: "POST",
    path: "/auth/login",
    summary: "Sign in",
    body: LoginRequest,
    answer: Session,
  },
  acceptInvite: {
    method: "POST",
    path: "/auth/accept-invite",
    summary: "Set a password with an invite or reset code, and sign in",
    body: AcceptInviteRequest,
    answer: Session,
  },
  refresh: {
    method: "POST",
    path: "/auth/refresh",
    summary: "Get new tokens with a refresh token, or with the browser's cookie",
    body: RefreshRequest,
    fieldsSince: { signInRef: 2 },
    answer: Session,
  },
  logout: {
    method: "POST",
    path: "/auth/logout",
    summary: "End the sign-in that a refresh token, a reference or the cookie belongs to",
    body: RefreshRequest,
    fieldsSince: { signInRef: 2 },
    answer: Done,
  },
  changePassword: {
    method: "POST",
    path: "/me/password",
    summary: "Change one's password, which ends every other sign-in",
    body: PasswordChange,
    answer: Session,
  },
  getOrganisation: {
    method: "GET",
    path: "/organisation",
    summary: "The caller's organisation",
    answer: Organisation,
  },
  editOrganisation: {
    method: "PATCH",
    path: "/organisation",
    summary: "Change the organisation's settings",
    body: OrganisationPatch,
    answer: Organisation,
  },
  createSignUpLink: {
    method: "POST",
    path: "/sign-up-links",
    summary: "Make a single-use code with which another firm can sign up",
    answer: SignUpLink,
  },
  getProfile: {
    method: "GET",
    path: "/me",
    summary: "The caller",
    answer: User,
  },
  editProfile: {
    method: "PATCH",
    path: "/me",
    summary: "Change one's name or phone number",
    body: ProfilePatch,
    answer: User,
  },
  listUsers: {
    method: "GET",
    path: "/users",
    summary: "The organisation's people, by name",
    query: UserQuery,
    answer: pageOf(User),
  },
  getUser: {
    method: "GET",
    path: "/users/:id",
    summary: "One person",
    params: IdParams,
    answer: User,
  },
  inviteUser: {
    method: "POST",
    path: "/users",
    summary: "Invite a person. A repeat with the same id gives a fresh code",
    body: NewUser,
    answer: InvitedUser,
  },
  editUser: {
    method: "PATCH",
    path: "/users/:id",
    summary: "Change a person's details or roles, or deactivate them",
    params: IdParams,
    body: UserPatch,
    answer: User,
  },
  signOutUser: {
    method: "POST",
    path: "/users/:id/sign-out",
    summary: "End every sign-in of a person, and a deactivated driver's time to upload",
    params: IdParams,
    answer: User,
    since: 2,
  },
  reissueInvite: {
    method: "POST",
    path: "/users/:id/invite",
    summary: "Make a new invite (7 days) or a password reset (24 hours), which ends every sign-in",
    params: IdParams,
    answer: Invite,
  },
} as const satisfies Endpoints;
