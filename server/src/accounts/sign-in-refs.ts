import { refuse, type Refusal } from "@tjd/core/refusals";
import { timingSafeEqual } from "node:crypto";
import type { Row } from "../db/schema";
import type { Env, Scope } from "../http/context";
import { deleteSignIn, isSignInLive } from "./credential-queries";
import { userRowBy } from "./queries";
import { derivedBytes } from "./secrets";

type Named = Pick<Row<"refreshTokens">, "userId" | "signInId">;

/** Signed, so that it still names its person once their tokens are gone. */
export function refOfSignIn(env: Env, { userId, signInId }: Named): string {
  const named = `${userId}.${signInId}`;
  return `${named}.${derivedBytes(env, `sign-in ${named}`).toString("base64url")}`;
}

function namedBy(env: Env, ref: string): Named | null {
  const [userId = "", signInId = ""] = ref.split(".");
  const [given, ours] = [Buffer.from(ref), Buffer.from(refOfSignIn(env, { userId, signInId }))];
  return given.length === ours.length && timingSafeEqual(given, ours) ? { userId, signInId } : null;
}

/** Why a device gets no new tokens, which decides what it may go on doing without them. */
export async function whySignedOut(scope: Scope, ref = ""): Promise<Refusal> {
  const named = namedBy(scope.env, ref);
  const user = named && (await userRowBy(scope.db, "id", named.userId));
  if (!user) return refuse("not_signed_in");
  if (user.deactivatedAt !== null) return refuse("account_deactivated");
  return refuse((await isSignInLive(scope, named.signInId)) ? "password_needed" : "not_signed_in");
}

export async function endSignInByRef({ db, env }: Scope, ref: string): Promise<void> {
  const named = namedBy(env, ref);
  if (named) await deleteSignIn(db, named.signInId);
}
