import { randomBytes } from "node:crypto";
import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import { signedAccessTokens } from "./accounts/access-tokens";
import { argonPasswords } from "./accounts/passwords";
import { migrate } from "./db/migrate";
import { openPostgres } from "./db/postgres";
import type { Db } from "./db/schema";
import { settleServerFact } from "./db/server-facts";
import { openSqlite } from "./db/sqlite";
import { FEATURES } from "./features";
import type { Env, Server } from "./http/context";
import { diskStore } from "./media/disk-store";
import type { Settings } from "./settings";

/** Migrates the database and builds the rest of the server round it. */
export async function assembleServer(
  db: Db,
  parts: Pick<Env, "settings" | "dialect" | "files" | "clock">,
): Promise<Server> {
  await migrate(db, parts.dialect);
  const secret = Buffer.from(
    await settleServerFact(db, "secret", randomBytes(32).toString("hex")),
    "hex",
  );
  const accessTokens = await signedAccessTokens(secret, parts.clock);
  return {
    db,
    env: { ...parts, secret, accessTokens, passwords: argonPasswords, features: FEATURES },
  };
}

export async function openServer(
  settings: Settings,
  clock: () => number = Date.now,
): Promise<Server> {
  const { DATA_DIR, DATABASE_URL } = settings;
  await mkdir(DATA_DIR, { recursive: true, mode: 0o700 });
  const files = await diskStore(join(DATA_DIR, "files"));
  const db = DATABASE_URL
    ? openPostgres(DATABASE_URL)
    : openSqlite(join(DATA_DIR, "records.sqlite"));
  return assembleServer(db, {
    settings,
    dialect: DATABASE_URL ? "postgres" : "sqlite",
    files,
    clock,
  });
}
