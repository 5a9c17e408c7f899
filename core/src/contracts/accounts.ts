import { z } from "zod";
import { ROLES } from "../access/roles";
import { parseAbn, parseCode, parseEmail, parsePassword, parsePhone } from "../fields/identifiers";
import { LIMITS } from "../limits";
import { Id, IsoTime, Name, PageQuery, TimeZone, Version, parsedBy } from "./common";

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
  version: z.number(),
});
export type User = z.infer<typeof User>;

export const Session = z.object({ accessToken: z.string(), refreshToken: z.string(), user: User });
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
export type AcceptInviteRequest = z.input<typeof AcceptInviteRequest>;

export const RefreshRequest = z.object({ refreshToken: z.string().max(200).optional() });

export const PasswordChange = z.object({ currentPassword: TypedPassword, password: NewPassword });
export type PasswordChange = z.input<typeof PasswordChange>;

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
export type OrganisationPatch = z.input<typeof OrganisationPatch>;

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
export type ProfilePatch = z.input<typeof ProfilePatch>;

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
export type UserPatch = z.input<typeof UserPatch>;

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
