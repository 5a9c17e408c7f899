import { mayStillUpload } from "@tjd/core/access/deactivation";
import type {
  AcceptInviteRequest,
  LoginRequest,
  PasswordChange,
} from "@tjd/core/contracts/accounts";
import { atField, isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import { MINUTE } from "@tjd/core/time/units";
import type { z } from "zod";
import { audit } from "../audit/audit";
import type { Row } from "../db/schema";
import type { Read, Scope, Work } from "../http/context";
import { forgiveTries, spendTry } from "../db/throttle";
import { rehearse, transact } from "../http/transact";
import { deletePasswordCodes, takeCode } from "./credential-queries";
import { userRowBy, withRoles } from "./queries";
import { hashOfSecret } from "./secrets";
import { startSession, type SignIn } from "./sessions";
import { endSignIns } from "./sign-out";

/** Each counts its own tries, so that a stranger's guesses stop nothing for someone signed in. */
const USES = ["sign-in", "password change"] as const;
type Use = (typeof USES)[number];

const throttleId = (use: Use, email: string): string => `${use} ${email}`;

/** An unknown email is counted, and takes as long, as a known one, so that neither can be told apart. */
async function checkPassword(
  scope: Scope,
  use: Use,
  email: string,
  password: string,
): Promise<Row<"users"> | Refusal> {
  const { waitMin, isLast } = await spendTry(scope, throttleId(use, email), {
    tries: scope.env.settings.SIGN_IN_TRIES,
    withinMs: 15 * MINUTE,
  });
  if (waitMin > 0) return refuse("sign_in_paused", waitMin);
  const { passwords } = scope.env;
  const user = await userRowBy(scope.db, "email", email);
  if (!user?.passwordHash) return passwords.hash(password).then(() => refuse("wrong_password"));
  if (await passwords.verify(user.passwordHash, password)) {
    await forgiveTries(scope, throttleId(use, email));
    return user;
  }
  if (isLast) {
    await audit(
      { ...scope, caller: { id: null, orgId: user.orgId } },
      { action: `${use} paused by wrong passwords`, subjectKind: "user", subjectId: user.id },
    );
  }
  return refuse("wrong_password");
}

export async function signIn(
  scope: Scope,
  request: z.output<typeof LoginRequest>,
): Promise<SignIn | Refusal> {
  const user = await checkPassword(scope, "sign-in", request.email, request.password);
  if (isRefusal(user)) return user;
  const isAdmitted =
    user.deactivatedAt === null ||
    (request.onlyToUpload && mayStillUpload(withRoles(user), scope.now));
  return isAdmitted
    ? startSession(scope, user, request.keepSignedIn)
    : refuse("account_deactivated");
}

/** A new password ends every other sign-in, and lifts any pause. */
async function setPassword(
  work: Work,
  user: Row<"users">,
  passwordHash: string,
): Promise<Row<"users">> {
  const changed = await endSignIns(work, user.id, { passwordHash });
  await deletePasswordCodes(work.db, user.id);
  for (const use of USES) await forgiveTries(work, throttleId(use, user.email));
  await audit(
    { ...work, caller: user },
    { action: "set a password", subjectKind: "user", subjectId: user.id },
  );
  return changed;
}

export async function acceptInvite(
  scope: Scope,
  request: z.output<typeof AcceptInviteRequest>,
): Promise<SignIn | Refusal> {
  const invalid = atField("code", refuse("invite_invalid"));
  const spendCode = (work: Work): Promise<string | undefined> =>
    takeCode(work, "password", hashOfSecret(request.code));
  if (!(await rehearse(scope, spendCode))) return invalid;
  const passwordHash = await scope.env.passwords.hash(request.password);
  return transact(scope, async (work) => {
    const userId = await spendCode(work);
    const user = userId && (await userRowBy(work.db, "id", userId));
    if (!user || user.deactivatedAt !== null) return invalid;
    return startSession(work, await setPassword(work, user, passwordHash), request.keepSignedIn);
  });
}

export async function changePassword(
  read: Read,
  request: z.output<typeof PasswordChange>,
): Promise<SignIn | Refusal> {
  const { email } = (await userRowBy(read.db, "id", read.caller.id))!;
  const user = await checkPassword(read, "password change", email, request.currentPassword);
  if (isRefusal(user)) {
    return user.code === "wrong_password"
      ? atField("currentPassword", refuse("wrong_current_password"))
      : user;
  }
  const passwordHash = await read.env.passwords.hash(request.password);
  return transact(read, async (write) =>
    startSession(write, await setPassword(write, user, passwordHash)),
  );
}
