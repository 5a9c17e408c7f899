import Database from "better-sqlite3";
import type { FastifyInstance } from "fastify";
import { buildApp } from "../app";
import { openPostgres } from "../db/postgres";
import type { Db } from "../db/schema";
import { sqliteOver } from "../db/sqlite";
import type { Server } from "../http/context";
import { assembleServer, type Storage } from "../open-server";
import { readSettings } from "../settings";
import { sweepOnce } from "../sweep/sweep";
import { ApiClient, type Site } from "./person";
import { fixedTokens, memoryStore, plainPasswords } from "./stand-ins";
import { testClock, type TestClock } from "./test-clock";
import { scratchDatabase } from "./test-database";
import { injectedTransport } from "./transport";

export interface TestServerOptions {
  /** Where the clock starts. Default: the real time. */
  now?: number | string;
  /** Default: the clock stands still until a test moves it. */
  ticking?: boolean;
  /** Real password hashes, and signed tokens that run out. */
  realSignIn?: boolean;
  webRoot?: string;
  /** As environment variables. Sign-up is open unless these say otherwise. */
  settings?: Record<string, string>;
}

export interface TestServer extends Server, Site {
  app: FastifyInstance;
  clock: TestClock;
  anonymous: ApiClient;
  sweep(): Promise<void>;
  /** Listens on a free loopback port, and gives the origin. */
  listen(): Promise<string>;
  close(): Promise<void>;
}

function onPostgres(url: string): Omit<Storage, "files"> {
  return { db: openPostgres(url), connectApart: () => openPostgres(url), dialect: "postgres" };
}

function inMemory(): Omit<Storage, "files"> {
  const memory = new Database(":memory:");
  // A database in memory takes no second connection, so a reader gets a copy.
  const connectApart = (): Db => sqliteOver(new Database(memory.serialize()));
  return { db: sqliteOver(memory), connectApart, dialect: "sqlite" };
}

/** The real server on an in-memory database and file store; on PostgreSQL when TEST_DATABASE_URL is set. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const clock = testClock(options.now ?? Date.now(), options.ticking ?? false);
  const clusterUrl = process.env.TEST_DATABASE_URL;
  const scratch = clusterUrl ? await scratchDatabase(clusterUrl) : undefined;
  const storage = { ...(scratch ? onPostgres(scratch.url) : inMemory()), files: memoryStore() };
  // A test gets through days of requests in a real minute.
  const settings = readSettings({
    SIGN_UP: "open",
    REQUESTS_PER_MINUTE: "1000000000",
    ...options.settings,
  });
  const server = await assembleServer(storage, settings, clock.now);
  if (!options.realSignIn)
    Object.assign(server.env, { accessTokens: fixedTokens, passwords: plainPasswords });

  const app = await buildApp(server, { webRoot: options.webRoot, logger: { level: "error" } });
  const site: Site = { transport: injectedTransport(app), now: clock.now };
  return {
    ...server,
    ...site,
    app,
    clock,
    anonymous: new ApiClient(site),
    sweep: () => sweepOnce(server),
    listen: () => app.listen({ host: "127.0.0.1", port: 0 }),
    async close() {
      app.server.closeAllConnections();
      await app.close();
      await server.db.destroy();
      await scratch?.drop();
    },
  };
}
