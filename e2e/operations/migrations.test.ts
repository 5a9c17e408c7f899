import { lastMigrationOf, migrate } from "@tjd/server/db/migrate";
import { sql } from "kysely";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { inspectStorage, tjd, withCleanUp } from "../server-rig/rig";
import { startServerProcess } from "../server-rig/server-process";
import { bothDatabases } from "./databases";

describe.each(await bothDatabases())("on $database", ({ database, emptyData }) => {
  test("servers that start together on no data all come up, and migrate it once", () =>
    withCleanUp(async (keep) => {
      const data = await emptyData(keep);
      const starts = await Promise.allSettled(
        [1, 2, 3].map(() => keep(startServerProcess(database, data))),
      );
      expect(starts.map(({ status }) => status)).toEqual(Array(3).fill("fulfilled"));
      const { rows } = await inspectStorage(data, ({ db }) =>
        sql`select name from kysely_migration`.execute(db),
      );
      expect(rows).toHaveLength(new Set(rows.map(({ name }) => name)).size);
    }));

  test("a migration that fails near its end leaves nothing, and can be run again", () =>
    withCleanUp(async (keep) =>
      inspectStorage(await emptyData(keep), async ({ db, dialect }) => {
        const inTheWay = "savedReports";
        await db.schema.createTable(inTheWay).addColumn("id", "text").execute();
        await expect(migrate(db, dialect)).rejects.toThrow("already exists");
        expect((await db.introspection.getTables()).map(({ name }) => name)).toEqual([inTheWay]);

        await db.schema.dropTable(inTheWay).execute();
        await migrate(db, dialect);
        expect(await lastMigrationOf(db)).toBeDefined();
      }),
    ));

  test("data from a newer release is neither served nor backed up", () =>
    withCleanUp(async (keep) => {
      const data = await emptyData(keep);
      await inspectStorage(data, async ({ db, dialect }) => {
        await migrate(db, dialect);
        await sql`insert into kysely_migration values ('9999-later', '2099')`.execute(db);
      });
      for (const command of [["serve"], ["backup", join(data.DATA_DIR, "backup.tar")]]) {
        await expect(tjd({ ...data, PORT: "0" }, ...command)).rejects.toMatchObject({
          code: 1,
          stderr: expect.stringContaining("written by a newer release (9999-later)"),
        });
      }
    }));
});
