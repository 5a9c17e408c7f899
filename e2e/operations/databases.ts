import { restore } from "@tjd/server/backup/restore";
import { scratchDatabase } from "@tjd/server/testing/test-database";
import { readdirSync } from "node:fs";
import { cp } from "node:fs/promises";
import { afterAll } from "vitest";
import { fromRoot } from "../../scripts/lib/paths.js";
import { findPostgres, startPostgres } from "../../scripts/lib/postgres.js";
import { inspectStorage, scratchFolder, type Keep } from "../server-rig/rig";
import type { DatabaseKind } from "../server-rig/server-process";

type Data = { DATA_DIR: string; DATABASE_URL?: string };

interface Database {
  database: DatabaseKind;
  emptyData(keep: Keep): Promise<Data>;
  /** SQLite's is a copy of the release's folder, not yet migrated. PostgreSQL's is its backup, restored. */
  releasedData(keep: Keep, version: string): Promise<Data>;
}

export const RELEASES = readdirSync(fromRoot("e2e/released/versions"));

export const backupOf = (version: string): string =>
  fromRoot("e2e/released/versions", version, "backup.tar");

export const sqlite: Database = {
  database: "sqlite",
  emptyData: async (keep) => ({ DATA_DIR: (await keep(scratchFolder())).path }),
  async releasedData(keep, version) {
    const data = await sqlite.emptyData(keep);
    await cp(fromRoot("e2e/released/versions", version, "data"), data.DATA_DIR, {
      recursive: true,
    });
    return data;
  },
};

/** SQLite, and where PostgreSQL is installed, a cluster that lasts as long as the test file. */
export async function bothDatabases(): Promise<Database[]> {
  if (!findPostgres()) return [sqlite];
  const cluster = await startPostgres({ fsync: "off" });
  afterAll(() => cluster.stop());
  const postgres: Database = {
    database: "postgres",
    emptyData: async (keep) => ({
      ...(await sqlite.emptyData(keep)),
      DATABASE_URL: (await scratchDatabase(cluster.url)).url,
    }),
    async releasedData(keep, version) {
      const data = await postgres.emptyData(keep);
      await inspectStorage(data, (storage) => restore(storage, backupOf(version)));
      return data;
    },
  };
  return [sqlite, postgres];
}
