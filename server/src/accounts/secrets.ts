import { CODE_ALPHABET } from "@tjd/core/fields/identifiers";
import { hash, randomInt } from "node:crypto";

/** Easy to read out and to type. */
export function randomCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join("");
}

/** Codes and refresh tokens are stored only as hashes, so that a copy of the database opens nothing. */
export function hashOfSecret(secret: string): string {
  return hash("sha256", secret, "base64url");
}
