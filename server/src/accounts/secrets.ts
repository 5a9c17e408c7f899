import { CODE_ALPHABET } from "@tjd/core/fields/identifiers";
import { createHmac, hash, randomInt } from "node:crypto";
import type { Env } from "../http/context";

/** Of an invite, reset or sign-up code. */
export const CODE_LENGTH = 12;

/** Easy to read out and to type. */
export function randomCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join("");
}

/** Codes and refresh tokens are stored only as hashes, so that a copy of the database opens nothing. */
export function hashOfSecret(secret: string): string {
  return hash("sha256", secret, "base64url");
}

/** The same in every process, and unknowable without the server's secret. */
export function derivedBytes({ secret }: Env, purpose: string): Buffer {
  return createHmac("sha256", secret).update(purpose).digest();
}

export function derivedCode(env: Env, purpose: string): string {
  const bytes = derivedBytes(env, purpose).subarray(0, CODE_LENGTH);
  return Array.from(bytes, (byte) => CODE_ALPHABET[byte % CODE_ALPHABET.length]).join("");
}
