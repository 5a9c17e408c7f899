import type { Invite, SignUpLink } from "@tjd/core/contracts/accounts";
import { refuse, type Refusal } from "@tjd/core/refusals";
import { iso } from "@tjd/core/time/iso";
import { DAY } from "@tjd/core/time/units";
import { audit, type Actor } from "../audit/audit";
import type { Row } from "../db/schema";
import type { Read, Scope, Work } from "../http/context";
import { transact } from "../http/transact";
import { deletePasswordCodes, insertCode } from "./credential-queries";
import { userRowBy } from "./queries";
import { CODE_LENGTH, hashOfSecret, randomCode } from "./secrets";
import { endSignIns } from "./sign-out";

const INVITE_LIFETIME = 7 * DAY;
const RESET_LIFETIME = DAY;

/** An invite for someone with no password yet, otherwise a reset. It replaces any earlier code. */
export async function issuePasswordCode(actor: Actor & Work, user: Row<"users">): Promise<Invite> {
  const isReset = user.passwordHash !== null;
  const inviteCode = randomCode(CODE_LENGTH);
  const expiresAt = actor.now + (isReset ? RESET_LIFETIME : INVITE_LIFETIME);
  if (isReset) await endSignIns(actor, user.id);
  await deletePasswordCodes(actor.db, user.id);
  await insertCode(actor.db, {
    hash: hashOfSecret(inviteCode),
    purpose: "password",
    userId: user.id,
    expiresAt,
  });
  await audit(actor, {
    action: isReset ? "issued a password reset" : "issued an invite",
    subjectKind: "user",
    subjectId: user.id,
  });
  return { inviteCode, inviteExpiresAt: iso(expiresAt) };
}

export function reinvite(read: Read, userId: string): Promise<Invite | Refusal> {
  return transact(read, async (write) => {
    const user = await userRowBy(write.db, "id", userId);
    if (user?.orgId !== write.caller.orgId) return refuse("not_found", "Person");
    return issuePasswordCode(write, user);
  });
}

export function resetPasswordAsOperator(scope: Scope, email: string): Promise<string> {
  return transact(scope, async (work) => {
    const user = await userRowBy(work.db, "email", email.trim().toLowerCase());
    if (!user) throw new Error(`Nobody has the email ${email}`);
    if (user.deactivatedAt !== null)
      throw new Error(`${email} is deactivated. An admin can reactivate them`);
    const { inviteCode } = await issuePasswordCode(
      { ...work, caller: { id: null, orgId: user.orgId } },
      user,
    );
    return inviteCode;
  });
}

export async function issueSignUpLink(read: Read): Promise<SignUpLink | Refusal> {
  if (read.env.settings.SIGN_UP === "closed") return refuse("sign_up_closed");
  const signUpCode = randomCode(CODE_LENGTH);
  const expiresAt = read.now + INVITE_LIFETIME;
  await transact(read, async (write) => {
    await insertCode(write.db, {
      hash: hashOfSecret(signUpCode),
      purpose: "sign_up",
      userId: write.caller.id,
      expiresAt,
    });
    await audit(write, {
      action: "issued a sign-up link",
      subjectKind: "organisation",
      subjectId: write.caller.orgId,
    });
  });
  return { signUpCode, expiresAt: iso(expiresAt) };
}
