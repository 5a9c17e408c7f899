import { MINUTE } from "@tjd/core/time/units";
import { jwtVerify, SignJWT } from "jose";
import { subtle } from "node:crypto";

const LIFETIME = 15 * MINUTE;

export interface TokenHolder {
  id: string;
  passwordNumber: number;
}

export interface AccessTokens {
  issue(holder: TokenHolder): Promise<string>;
  /** Null when the token is forged or out of date. */
  read(token: string): Promise<TokenHolder | null>;
}

export async function signedAccessTokens(
  secret: Uint8Array<ArrayBuffer>,
  clock: () => number,
): Promise<AccessTokens> {
  const key = await subtle.importKey("raw", secret, { name: "HMAC", hash: "SHA-256" }, false, [
    "sign",
    "verify",
  ]);
  return {
    issue: ({ id, passwordNumber }) =>
      new SignJWT({ passwordNumber })
        .setProtectedHeader({ alg: "HS256" })
        .setSubject(id)
        .setExpirationTime(new Date(clock() + LIFETIME))
        .sign(key),
    read: (token) =>
      jwtVerify<{ sub: string; passwordNumber: number }>(token, key, {
        algorithms: ["HS256"],
        currentDate: new Date(clock()),
      }).then(
        ({ payload }) => ({ id: payload.sub, passwordNumber: payload.passwordNumber }),
        () => null,
      ),
  };
}
