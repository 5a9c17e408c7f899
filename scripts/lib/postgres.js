import { execFile } from "node:child_process";
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { promisify } from "node:util";
import { findProgram } from "./paths.js";
import { freePort } from "./ports.js";

const DEBIAN_VERSIONS = "/usr/lib/postgresql";
const NOBODY = 65534;

/** The folder of PostgreSQL's server programs, when it is installed. */
export function findPostgres() {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const folders = versions.map((version) => join(DEBIAN_VERSIONS, version, "bin")).reverse();
  const initdb = findProgram(["initdb"], folders);
  return initdb && dirname(initdb);
}

/**
 * Starts a throw-away cluster on loopback. `stop` deletes it.
 * @param {Record<string, string>} settings Lines for postgresql.conf.
 */
export async function startPostgres(settings = {}) {
  const programs = findPostgres();
  if (!programs) throw new Error("PostgreSQL is not installed: initdb is not on PATH");
  const folder = mkdtempSync(join(tmpdir(), "tjd-postgres-"));
  // PostgreSQL refuses to run as root.
  const account = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : undefined;
  if (account) chownSync(folder, account.uid, account.gid);
  const call = (name, ...args) =>
    promisify(execFile)(join(programs, name), ["-D", "data", ...args], { cwd: folder, ...account });

  const port = await freePort();
  const options = { listen_addresses: "127.0.0.1", port, unix_socket_directories: "", ...settings };
  const flags = Object.entries(options).map(([name, value]) => `-c ${name}=${value}`);
  await call("initdb", "--auth=trust", "--username=postgres", "--encoding=UTF8", "--no-sync");
  await call("pg_ctl", "start", "--wait", "--log=log", "-o", flags.join(" "));
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    async stop() {
      await call("pg_ctl", "stop", "--mode=immediate");
      rmSync(folder, { recursive: true });
    },
  };
}
