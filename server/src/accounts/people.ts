import { can, type Role } from "@tjd/core/access/roles";
import type { InvitedUser, NewUser, User, UserPatch } from "@tjd/core/contracts/accounts";
import { formatNumber } from "@tjd/core/fields/numbers";
import { LIMITS } from "@tjd/core/limits";
import { atField, checkVersion, refuse, type Refusal } from "@tjd/core/refusals";
import type { z } from "zod";
import { audit } from "../audit/audit";
import { newId } from "../db/ids";
import { lockRow } from "../db/lock";
import { keepFormerName } from "../db/names";
import type { Row } from "../db/schema";
import { toJson } from "../db/table";
import type { Write } from "../http/context";
import { hook } from "../http/hook";
import { deleteCodesOf } from "./credential-queries";
import { issuePasswordCode } from "./invites";
import { isPartyIdTaken } from "./party-id-queries";
import {
  countUsers,
  holdersOf,
  insertUser,
  isActiveDriver,
  presentUser,
  updateUser,
  userRowBy,
} from "./queries";
import { endSignIns } from "./sign-out";

export const userDeactivated = hook<[write: Write, userId: string]>();
/** A driver was deactivated, or lost that role. */
export const stoppedDriving = hook<[write: Write, userId: string]>();
export const checkReactivation = hook<[write: Write, userId: string], Refusal | null>();

const EMAIL_TAKEN = atField("email", refuse("email_taken"));

async function checkRoomForUser({ db, caller }: Write): Promise<Refusal | null> {
  const isFull = (await countUsers(db, caller.orgId)) >= LIMITS.users;
  return isFull ? refuse("limit_reached", `${formatNumber(LIMITS.users)} active people`) : null;
}

function storedExtraRoles(
  role: Role,
  extraRoles: readonly Role[] = [],
): Row<"users">["extraRoles"] {
  return toJson([...new Set(extraRoles)].filter((extra) => extra !== role));
}

/** An invite keeps no receipt, as its answer holds a secret, so the person's row stands for one. */
function isRepeatOf(row: Row<"users">, request: z.output<typeof NewUser>): boolean {
  const { name, email, phone = "", role } = request;
  const asked = {
    name,
    email,
    phone,
    role,
    extraRoles: storedExtraRoles(role, request.extraRoles),
  };
  return Object.entries(asked).every(
    ([field, value]) => row[field as keyof typeof asked] === value,
  );
}

export async function addUser(
  write: Write,
  request: z.output<typeof NewUser>,
): Promise<InvitedUser | Refusal> {
  const earlier = request.id && (await userRowBy(write.db, "id", request.id));
  if (earlier && earlier.orgId === write.caller.orgId) {
    if (!isRepeatOf(earlier, request)) return refuse("key_reused");
    return { ...presentUser(earlier), ...(await issuePasswordCode(write, earlier)) };
  }
  if (request.id && (await isPartyIdTaken(write.db, request.id))) return refuse("id_taken");
  const refusal = await checkRoomForUser(write);
  if (refusal) return refusal;

  const row = await insertUser(write.db, {
    ...request,
    id: request.id ?? newId(),
    orgId: write.caller.orgId,
    extraRoles: storedExtraRoles(request.role, request.extraRoles),
    createdAt: write.now,
  });
  if (!row) return EMAIL_TAKEN;
  const user = presentUser(row);
  await audit(write, { action: "created", subjectKind: "user", subjectId: user.id, after: user });
  return { ...user, ...(await issuePasswordCode(write, row)) };
}

/** Locks every admin, in id order, so that two of them cannot each remove the other. */
async function lockAdmins(write: Write): Promise<User[]> {
  const admins = await holdersOf(write.db, write.caller.orgId, "administer");
  for (const id of admins.map((admin) => admin.id).sort()) await lockRow(write, "users", id);
  return holdersOf(write.db, write.caller.orgId, "administer");
}

export async function changeUser(
  write: Write,
  id: string,
  patch: z.output<typeof UserPatch>,
): Promise<User | Refusal> {
  const admins = await lockAdmins(write);
  const row = await lockRow(write, "users", id);
  if (row?.orgId !== write.caller.orgId) return refuse("not_found", "Person");
  const before = presentUser(row);
  const stale = checkVersion(patch.version, before);
  if (stale) return stale;

  const wanted = { ...before, ...patch };
  const staysAdmin = wanted.active && can(wanted, "administer");
  if (!staysAdmin && !admins.some((admin) => admin.id !== id && !admin.invited))
    return refuse("last_admin");
  if (wanted.email !== before.email && (await userRowBy(write.db, "email", wanted.email)))
    return EMAIL_TAKEN;
  const isReturning = wanted.active && !before.active;
  const refusal =
    isReturning &&
    ((await checkRoomForUser(write)) ?? (await checkReactivation(write, id)).find(Boolean));
  if (refusal) return refusal;

  const { name, phone, email, role, active } = wanted;
  const extraRoles = storedExtraRoles(role, wanted.extraRoles);
  const deactivatedAt = active ? null : (row.deactivatedAt ?? write.now);
  const change = { name, phone, email, role, extraRoles, deactivatedAt };
  // Their old tokens were left alive only to upload, and to be told of the deactivation.
  const after = presentUser(
    isReturning
      ? await endSignIns(write, id, { ...change, graceEndedAt: null })
      : await updateUser(write, id, change),
  );
  await keepFormerName(write, id, before.name, after.name);
  await audit(write, { action: "changed", subjectKind: "user", subjectId: id, before, after });
  if (before.active && !active) {
    await deleteCodesOf(write.db, id);
    await userDeactivated(write, id);
  }
  if (isActiveDriver(row) && !isActiveDriver({ role, extraRoles, deactivatedAt }))
    await stoppedDriving(write, id);
  return after;
}
