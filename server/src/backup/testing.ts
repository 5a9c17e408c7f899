import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { forgetCallers } from "../accounts/callers";
import type { Server } from "../http/context";
import { transact } from "../http/transact";
import { openEpoch } from "../restores/epoch";
import { backUp } from "./back-up";
import { dropTables, prepareToLoad } from "./queries";
import { restore } from "./restore";

async function withPath<Result>(use: (path: string) => Promise<Result>): Promise<Result> {
  const folder = await mkdtemp(join(tmpdir(), "tjd-restore-"));
  return use(join(folder, "backup.tar")).finally(() => rm(folder, { recursive: true }));
}

/** Takes a real backup. Gives the means to wipe the running server's records and restore it there. */
export async function backUpToRestore(server: Server): Promise<() => Promise<void>> {
  const { db, env } = server;
  const storage = { db, ...env };
  const backup = await withPath((path) =>
    backUp(storage, path, env.clock()).then(() => readFile(path)),
  );
  return async () => {
    await db.transaction().execute(async (wiping) => {
      await prepareToLoad(wiping, env.dialect);
      await dropTables(wiping, env.dialect);
    });
    await withPath((path) => writeFile(path, backup).then(() => restore(storage, path)));
    await transact({ db, env, now: env.clock() }, async (work) => forgetCallers(work));
    env.epoch = await openEpoch({ db, env });
  };
}
