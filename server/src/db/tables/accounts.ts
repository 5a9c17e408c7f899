import type { Role } from "@tjd/core/access/roles";
import type { Former } from "@tjd/core/fatigue/settings";
import type { Zone } from "@tjd/core/time/zones";
import { flag, instant, integer, json, nullable, ref, table, text, withDefault } from "../table";

export const accountsTables = {
  organisations: table({
    id: text(),
    name: text(),
    abn: text(),
    code: text(),
    timezone: text<Zone>(),
    /** Oldest first. Drivers' hours stay in the zone in which they were worked. */
    formerZones: nullable(json<Former<{ timezone: Zone }>[]>()),
    phone: text(),
    loadAutoApprove: withDefault(flag(), 0),
    /** When auto-approval was last switched off: a device may not have heard yet. */
    loadAutoApproveOffAt: nullable(instant()),
    createdAt: instant(),
    version: withDefault(integer(), 1),
  }).unique("byCode", ["code"]),
  users: table({
    id: text(),
    orgId: ref("organisations"),
    name: text(),
    phone: text(),
    email: text(),
    role: text<Role>(),
    extraRoles: json<Role[]>(),
    deactivatedAt: nullable(instant()),
    /** When an admin cut short a deactivated driver's time to upload. */
    graceEndedAt: nullable(instant()),
    /** When the driver's device was last heard from, to within half a minute. */
    lastContactAt: nullable(instant()),
    passwordHash: nullable(text()),
    /** Rises whenever all sign-ins end, as on a new password, and voids older access tokens. */
    passwordNumber: withDefault(integer(), 0),
    createdAt: instant(),
    version: withDefault(integer(), 1),
  })
    .unique("byEmail", ["email"])
    .index("byName", ["orgId", "name", "id"]),
  refreshTokens: table({
    hash: text(),
    userId: ref("users"),
    /** Shared by every token that descends from one sign-in. */
    signInId: text(),
    parentHash: nullable(text()),
    expiresAt: instant(),
  })
    .keyedBy("hash")
    .index("byUser", ["userId"])
    .index("bySignIn", ["signInId"])
    .index("byExpiry", ["expiresAt"]),
  /** Invites, password resets and sign-up links. */
  oneTimeCodes: table({
    hash: text(),
    purpose: text<"password" | "sign_up">(),
    /** Whose password it sets, or the admin who made the sign-up link. */
    userId: ref("users"),
    expiresAt: instant(),
  })
    .keyedBy("hash")
    .index("byUser", ["userId"]),
};
