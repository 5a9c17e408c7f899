import { MINUTE } from "@tjd/core/time/units";
import { randomBytes } from "node:crypto";
import { mkdir } from "node:fs/promises";
import { join } from "node:path";
import { signedAccessTokens } from "./accounts/access-tokens";
import { argonPasswords } from "./accounts/passwords";
import { copyAside } from "./copy-aside";
import { migrate } from "./db/migrate";
import { openPostgres } from "./db/postgres";
import type { Db } from "./db/schema";
import { claimServerFact } from "./db/server-facts";
import { openSqlite } from "./db/sqlite";
import { HOOKS } from "./features";
import { calculateInPlace } from "./http/calculation";
import type { Env, Server } from "./http/context";
import { SweepRecord } from "./http/sweep-record";
import { diskStore } from "./media/disk-store";
import { NEVER_RESTORED, openEpoch } from "./restores/epoch";
import type { Settings } from "./settings";

/** For one statement of an export, which may sort years of rows. */
const LONG_READ_DEADLINE = 5 * MINUTE;

/** Where records and files are kept. */
export interface Storage extends Pick<Env, "dialect" | "connectApart" | "files"> {
  db: Db;
  /** Keeps the records as they are before that migration, where they are a file of ours. */
  beforeUpgrade?: (migration: string) => Promise<void>;
}

export async function openStorage({ DATA_DIR, DATABASE_URL, S3_URL }: Settings): Promise<Storage> {
  // The S3 library is large, and most servers never need it.
  const files = S3_URL
    ? (await import("./media/s3-store")).s3Store(S3_URL)
    : await diskStore(join(DATA_DIR, "files"));
  if (!DATABASE_URL) await mkdir(DATA_DIR, { recursive: true, mode: 0o700 });
  const records = join(DATA_DIR, "records.sqlite");
  const connect = (deadlineMs?: number): Db =>
    DATABASE_URL ? openPostgres(DATABASE_URL, deadlineMs) : openSqlite(records);
  const keepCopy = (migration: string): Promise<void> =>
    copyAside(records, join(DATA_DIR, `records.before-${migration}.sqlite`));
  return {
    db: connect(),
    connectApart: () => connect(LONG_READ_DEADLINE),
    dialect: DATABASE_URL ? "postgres" : "sqlite",
    files,
    beforeUpgrade: DATABASE_URL ? undefined : keepCopy,
  };
}

/** Migrates the database and builds the rest of the server round it. */
export async function assembleServer(
  { db, dialect, connectApart, files, beforeUpgrade }: Storage,
  settings: Settings,
  clock: () => number,
): Promise<Server> {
  await migrate(db, dialect, { beforeUpgrade });
  const secret = Buffer.from(
    await claimServerFact(db, "secret", randomBytes(32).toString("hex")),
    "hex",
  );
  const accessTokens = await signedAccessTokens(secret, clock);
  const server: Server = {
    db,
    env: {
      settings,
      dialect,
      connectApart,
      files,
      clock,
      sweeps: new SweepRecord(clock()),
      secret,
      accessTokens,
      passwords: argonPasswords,
      calculate: calculateInPlace,
      epoch: NEVER_RESTORED,
      hooks: HOOKS,
    },
  };
  server.env.epoch = await openEpoch(server);
  return server;
}

export async function openServer(
  settings: Settings,
  clock: () => number = Date.now,
): Promise<Server> {
  return assembleServer(await openStorage(settings), settings, clock);
}
