import { hash, verify } from "@node-rs/argon2";
import type { Passwords } from "../http/services";

export const argonPasswords: Passwords = { hash, verify };
