import { spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { fromRoot } from "../../scripts/lib/paths.js";
import { freePort } from "../../scripts/lib/ports.js";
import { startPostgres } from "../../scripts/lib/postgres.js";

export type DatabaseKind = "sqlite" | "postgres";
export type Variables = Record<string, string | undefined>;
export type Command = [program: string, ...args: string[]];

export interface ServerProcess {
  /** Such as `http://127.0.0.1:41234`. The API is under `/api`. */
  url: string;
  dataDir: string;
  databaseUrl: string | undefined;
  /** Its whole environment, for running another command on the same data. */
  env: Variables;
  pid: () => number | undefined;
  isRunning: () => boolean;
  /** Ends the process, keeping its data, and gives its exit code. */
  end: (signal: NodeJS.Signals) => Promise<number | null>;
  /** Ends the process, and starts another on the same data and port. */
  restart: (signal?: NodeJS.Signals) => Promise<void>;
  /** Ends the process and deletes its data. */
  stop: () => Promise<void>;
}

interface Launch {
  /** What `serve` is added to. It must become the server's process, not start another. */
  command?: Command;
  /** Takes all that it prints. Default: only its standard error is shown. */
  onOutput?: (text: string) => void;
}

export const TJD: Command = [process.execPath, fromRoot("bin/tjd.js")];

const POSTGRES_SETTINGS = { shared_buffers: "512MB", max_wal_size: "4GB" };
const START_WITHIN_MS = 60_000;

const hasEnded = (child: ChildProcess) => child.exitCode !== null || child.signalCode !== null;

/** Waits until a child answers at `probe`. It never outlives this process. */
export async function awaitListening(child: ChildProcess, probe: string): Promise<ChildProcess> {
  const killChild = () => child.kill("SIGKILL");
  process.once("exit", killChild);
  child.once("exit", () => process.off("exit", killChild));
  const deadline = Date.now() + START_WITHIN_MS;
  while (!(await fetch(probe).catch(() => undefined))?.ok) {
    if (hasEnded(child) || Date.now() > deadline) throw new Error(`${probe} never answered`);
    await sleep(25);
  }
  return child;
}

export async function endProcess(
  child: ChildProcess,
  signal: NodeJS.Signals,
): Promise<number | null> {
  if (!hasEnded(child)) {
    child.kill(signal);
    await once(child, "exit");
  }
  return child.exitCode;
}

function launch(url: string, env: Variables, options: Launch): Promise<ChildProcess> {
  const { command: [program, ...args] = TJD, onOutput } = options;
  const child = spawn(program, [...args, "serve"], {
    env,
    stdio: onOutput ? ["ignore", "pipe", "pipe"] : ["ignore", "ignore", "inherit"],
  });
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding("utf8").on("data", onOutput!);
  }
  return awaitListening(child, `${url}/api/health`);
}

/**
 * Starts the built server, as an operator would, on throw-away data with sign-up open.
 * For "postgres" it starts a cluster too, unless the settings name a database.
 */
export async function startServerProcess(
  database: DatabaseKind = "sqlite",
  settings: Variables = {},
  options: Launch = {},
): Promise<ServerProcess> {
  const scratch = await mkdtemp(join(tmpdir(), "tjd-bench-"));
  const needsCluster = database === "postgres" && !settings.DATABASE_URL;
  const cluster = needsCluster ? await startPostgres(POSTGRES_SETTINGS) : undefined;
  const port = await freePort();
  const url = `http://127.0.0.1:${port}`;
  // The caller's own settings are left out: they may name a real database or file store.
  const env = {
    DATA_DIR: scratch,
    // A killed server leaves its half-received uploads here.
    TMPDIR: scratch,
    DATABASE_URL: cluster?.url,
    SIGN_UP: "open",
    REQUESTS_PER_MINUTE: "1000000000",
    ...settings,
    PORT: String(port),
  };
  async function cleanUp(): Promise<void> {
    await cluster?.stop();
    await rm(scratch, { recursive: true });
  }
  let child = await launch(url, env, options).catch(async (error: unknown) => {
    await cleanUp();
    throw error;
  });
  return {
    url,
    env,
    dataDir: env.DATA_DIR,
    databaseUrl: env.DATABASE_URL,
    pid: () => child.pid,
    isRunning: () => !hasEnded(child),
    end: (signal) => endProcess(child, signal),
    async restart(signal = "SIGTERM") {
      await endProcess(child, signal);
      child = await launch(url, env, options);
    },
    async stop() {
      await endProcess(child, "SIGTERM");
      await cleanUp();
    },
  };
}
