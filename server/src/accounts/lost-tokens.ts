import { createHmac, randomBytes, timingSafeEqual } from "node:crypto";
import { lockRow } from "../db/lock";
import type { Row } from "../db/schema";
import type { Env, Work } from "../http/context";
import {
  holderOfRefreshToken,
  holderOfSignIn,
  insertRefreshToken,
  takeTokensOlderThan,
} from "./credential-queries";
import { hashOfSecret } from "./secrets";

export type Lineage = Pick<Row<"refreshTokens">, "userId" | "signInId" | "parentHash">;

function sealed({ secret }: Env, text: string): string {
  return `${text}.${createHmac("sha256", secret).update(`refresh token ${text}`).digest("base64url")}`;
}

/** The seal lets a restored server know a token that its backup never saw. */
export function newRefreshToken(env: Env, lineage: Lineage, expiresAt: number): string {
  const random = randomBytes(32).toString("base64url");
  return sealed(env, [lineage.signInId, expiresAt, lineage.parentHash, random].join("."));
}

/**
 * A phone swaps its token every 15 minutes, so no backup holds its present one. That token takes the
 * place of its sign-in's stored ones if it is newer than them all, which only a restore brings about.
 * A sign-in that has ended has none, and stays ended.
 */
export async function adoptLostToken(work: Work, token: string): Promise<void> {
  const { db, env } = work;
  if (!env.epoch.backup) return;
  const [signInId = "", expiry, parentHash, random] = token.split(".");
  const genuine = sealed(env, [signInId, expiry, parentHash, random].join("."));
  const hash = hashOfSecret(token);
  if (!timingSafeEqual(Buffer.from(hash), Buffer.from(hashOfSecret(genuine)))) return;
  const userId = await holderOfSignIn(db, signInId);
  if (!userId) return;
  await lockRow(work, "users", userId);
  const expiresAt = Number(expiry);
  const [older] = await takeTokensOlderThan(db, signInId, expiresAt);
  if (older) return insertRefreshToken(db, { ...older, hash, parentHash: null, expiresAt });
  // A repeat of the request that it answered may have come first. Such twins stand until one is used.
  const hasParent = parentHash && (await holderOfRefreshToken(db, parentHash));
  if (hasParent && !(await holderOfRefreshToken(db, hash)))
    await insertRefreshToken(db, { userId, signInId, parentHash, hash, expiresAt });
}
