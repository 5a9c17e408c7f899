import { createHmac, randomBytes, timingSafeEqual } from "node:crypto";
import { lockRow } from "../db/lock";
import type { Env, Work } from "../http/context";
import { holderOfSignIn, insertRefreshToken, takeTokensOlderThan } from "./credential-queries";
import { hashOfSecret } from "./secrets";

function sealed({ secret }: Env, text: string): string {
  return `${text}.${createHmac("sha256", secret).update(`refresh token ${text}`).digest("base64url")}`;
}

/** The seal lets a restored server know a token that its backup never saw. */
export function newRefreshToken(env: Env, signInId: string, expiresAt: number): string {
  return sealed(env, [signInId, expiresAt, randomBytes(32).toString("base64url")].join("."));
}

/**
 * A phone swaps its token every 15 minutes, so no backup holds its present one. That token takes the
 * place of its sign-in's stored ones if it is newer than them all, which only a restore brings about.
 * A sign-in that has ended has none, and stays ended.
 */
export async function adoptLostToken(work: Work, token: string): Promise<void> {
  const { db, env } = work;
  if (!env.epoch.backup) return;
  const [signInId = "", expiry, random] = token.split(".");
  const genuine = sealed(env, [signInId, expiry, random].join("."));
  const hash = hashOfSecret(token);
  if (!timingSafeEqual(Buffer.from(hash), Buffer.from(hashOfSecret(genuine)))) return;
  const userId = await holderOfSignIn(db, signInId);
  if (!userId) return;
  await lockRow(work, "users", userId);
  const expiresAt = Number(expiry);
  const [older] = await takeTokensOlderThan(db, signInId, expiresAt);
  if (older) await insertRefreshToken(db, { ...older, hash, parentHash: null, expiresAt });
}
