import { MINUTE, SECOND } from "@tjd/core/time/units";
import { jwtVerify, SignJWT } from "jose";
import { LRUCache } from "lru-cache";
import { subtle } from "node:crypto";
import type { AccessTokens } from "../http/services";

const LIFETIME = 15 * MINUTE;

interface Claims {
  sub: string;
  exp: number;
  passwordNumber: number;
}

export async function signedAccessTokens(
  secret: Uint8Array<ArrayBuffer>,
  clock: () => number,
): Promise<AccessTokens> {
  const key = await subtle.importKey("raw", secret, { name: "HMAC", hash: "SHA-256" }, false, [
    "sign",
    "verify",
  ]);
  // A signature that was good stays good, so only the expiry needs another look.
  const verified = new LRUCache<string, Claims>({ max: 20_000 });
  async function verify(token: string): Promise<Claims | undefined> {
    const options = { algorithms: ["HS256"], currentDate: new Date(clock()) };
    const result = await jwtVerify<Claims>(token, key, options).catch(() => undefined);
    if (result) verified.set(token, result.payload);
    return result?.payload;
  }
  return {
    issue: ({ id, passwordNumber }) =>
      new SignJWT({ passwordNumber })
        .setProtectedHeader({ alg: "HS256" })
        .setSubject(id)
        .setExpirationTime(new Date(clock() + LIFETIME))
        .sign(key),
    async read(token) {
      const claims = verified.get(token) ?? (await verify(token));
      if (!claims || claims.exp * SECOND <= clock()) return null;
      return { id: claims.sub, passwordNumber: claims.passwordNumber };
    },
  };
}
