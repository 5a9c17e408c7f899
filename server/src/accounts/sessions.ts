import { mayStillUpload } from "@tjd/core/access/deactivation";
import type { Session } from "@tjd/core/contracts/accounts";
import { refuse, type Refusal } from "@tjd/core/refusals";
import { DAY } from "@tjd/core/time/units";
import { newId } from "../db/ids";
import { lockRow } from "../db/lock";
import type { Row } from "../db/schema";
import type { Scope } from "../http/context";
import { transact } from "../http/transact";
import {
  extendRefreshToken,
  holderOfRefreshToken,
  insertRefreshToken,
  retireRefreshToken,
  trimSuccessors,
} from "./credential-queries";
import { adoptLostToken, newRefreshToken, type Lineage } from "./lost-tokens";
import { presentUser, withRoles } from "./queries";
import { hashOfSecret } from "./secrets";
import { refOfSignIn } from "./sign-in-refs";

export const REFRESH_LIFETIME = 60 * DAY;
/** Each lost reply and each reload leaves a token that nobody holds. Open tabs hold the newest. */
export const UNUSED_TOKENS_KEPT = 50;

export interface SignIn extends Session {
  /** For the browser's cookie. It is never rotated, so that tabs cannot spoil it for each other. */
  cookieToken?: string;
}

async function issueRefreshToken({ db, env, now }: Scope, lineage: Lineage): Promise<string> {
  const expiresAt = now + REFRESH_LIFETIME;
  const token = newRefreshToken(env, lineage, expiresAt);
  await insertRefreshToken(db, { ...lineage, hash: hashOfSecret(token), expiresAt });
  return token;
}

async function sessionFor(scope: Scope, user: Row<"users">, lineage: Lineage): Promise<Session> {
  return {
    accessToken: await scope.env.accessTokens.issue(user),
    refreshToken: await issueRefreshToken(scope, lineage),
    signInRef: refOfSignIn(scope.env, lineage),
    user: presentUser(user),
  };
}

export async function startSession(
  scope: Scope,
  user: Row<"users">,
  keepSignedIn = false,
): Promise<SignIn> {
  const lineage = { userId: user.id, signInId: newId(), parentHash: null };
  const cookieToken = keepSignedIn ? await issueRefreshToken(scope, lineage) : undefined;
  return { ...(await sessionFor(scope, user, lineage)), cookieToken };
}

/** The old token works until its successor is first used, so a lost reply signs nobody out. */
export function refreshSession(
  scope: Scope,
  token: string,
  isCookie: boolean,
): Promise<SignIn | Refusal> {
  return transact(scope, async (work) => {
    await adoptLostToken(work, token);
    const hash = hashOfSecret(token);
    const userId = await holderOfRefreshToken(work.db, hash);
    const user = userId && (await lockRow(work, "users", userId));
    if (!user || !mayStillUpload(withRoles(user), work.now)) return refuse("not_signed_in");
    const used = await extendRefreshToken(work, hash, work.now + REFRESH_LIFETIME);
    if (!used) return refuse("not_signed_in");
    if (used.parentHash) await retireRefreshToken(work.db, used, used.parentHash);
    const lineage = {
      userId: user.id,
      signInId: used.signInId,
      parentHash: isCookie ? null : used.hash,
    };
    await trimSuccessors(work.db, used, lineage.parentHash, UNUSED_TOKENS_KEPT - 1);
    return {
      ...(await sessionFor(work, user, lineage)),
      cookieToken: isCookie ? token : undefined,
    };
  });
}
