import { readArchive } from "@tjd/server/backup/archive";
import { TABLE_PARTS, unpackRows } from "@tjd/server/backup/format";
import { restore } from "@tjd/server/backup/restore";
import { pagesOf, ROWS_A_PAGE } from "@tjd/server/db/any-table";
import { lastMigrationOf, migrate, newestMigration } from "@tjd/server/db/migrate";
import { MIGRATIONS } from "@tjd/server/db/migrations/index";
import { TABLES } from "@tjd/server/db/schema";
import { SchemaEditor } from "@tjd/server/db/schema-editor";
import { integer, nullable, ref, table, text, withDefault } from "@tjd/server/db/table";
import { sql } from "kysely";
import { readdirSync } from "node:fs";
import { describe, expect, onTestFinished, test } from "vitest";
import { fromRoot } from "../../scripts/lib/paths.js";
import { inspectStorage, withCleanUp } from "../server-rig/rig";
import { catalogueOf } from "./catalogue";
import { backupOf, bothDatabases, RELEASES, sqlite } from "./databases";

const using = (dataFrom, look) =>
  withCleanUp(async (keep) => inspectStorage(await dataFrom(keep), look));

function addMigration(up) {
  MIGRATIONS["9000-trial"] = async () => ({ up });
  onTestFinished(() => delete MIGRATIONS["9000-trial"]);
}

async function migrated(storage, options) {
  await migrate(storage.db, storage.dialect, options);
  return catalogueOf(storage);
}

test("every migration's file is listed under its name, and they are numbered with no gap or tie", () => {
  const names = Object.keys(MIGRATIONS);
  const files = readdirSync(fromRoot("server/src/db/migrations")).sort();
  expect(files).toEqual([...names, "index"].map((name) => `${name}.ts`));
  expect(names.map((name) => Number(name.slice(0, 4)))).toEqual(names.map((_, place) => place + 1));
});

test("a backup's page of the widest table fits one SQLite statement", () => {
  const widths = Object.values(TABLES).map(({ columns }) => Object.keys(columns).length);
  expect(Math.max(...widths) * ROWS_A_PAGE).toBeLessThanOrEqual(32_766);
});

test.each(RELEASES)("the migrations of release %s still make what they made then", (version) =>
  using(
    (keep) => sqlite.releasedData(keep, version),
    async (released) => {
      const upTo = await lastMigrationOf(released.db);
      const today = await using(sqlite.emptyData, (storage) => migrated(storage, { upTo }));
      expect(today).toEqual(await catalogueOf(released));
    },
  ),
);

describe.each(await bothDatabases())("on $database", ({ emptyData, releasedData }) => {
  /** Made straight from a description, with no migration. */
  const described = (tables) =>
    using(emptyData, async (storage) => {
      if (storage.dialect === "postgres") {
        await sql`create function refuse_change() returns trigger language plpgsql
          as $$ begin raise exception 'append-only table'; end $$`.execute(storage.db);
      }
      await new SchemaEditor(storage.db, storage.dialect).createTables(tables);
      return catalogueOf(storage);
    });

  test("the migrations make the tables that db/tables describes", async () => {
    expect(await using(emptyData, migrated)).toEqual(await described(TABLES));
  });

  test.each(RELEASES)(
    "release %s's data, migrated, has a fresh database's schema",
    async (version) => {
      const upgraded = await using((keep) => releasedData(keep, version), migrated);
      expect(upgraded).toEqual(await using(emptyData, migrated));
    },
  );

  test.each(RELEASES)("release %s's append-only rows keep every value, migrated", (version) =>
    using(
      (keep) => releasedData(keep, version),
      async ({ db, dialect }) => {
        await migrate(db, dialect);
        expect.hasAssertions();
        for await (const entry of readArchive(backupOf(version))) {
          if (!entry.name.startsWith(TABLE_PARTS)) continue;
          const part = unpackRows(entry);
          if (!TABLES[part.table]?.isAppendOnly) continue;
          const kept = await db.selectFrom(part.table).select(Object.keys(part.rows[0])).execute();
          expect(kept).toEqual(expect.arrayContaining(part.rows));
        }
      },
    ),
  );

  test("no migration puts a row in an empty database, where a restore would load it again", () =>
    using(emptyData, async ({ db, dialect }) => {
      await migrate(db, dialect);
      for (const name of Object.keys(TABLES)) {
        expect(await db.selectFrom(name).selectAll().execute(), name).toEqual([]);
      }
    }));

  test("the comparison sees each kind of difference", async () => {
    const columns = { id: text(), size: integer(), parent: text() };
    const plain = table(columns);
    const variants = [
      plain,
      plain.with({ more: text() }),
      plain.with({ size: text() }),
      plain.with({ size: nullable(integer()) }),
      plain.with({ size: withDefault(integer(), 0) }),
      plain.with({ size: withDefault(integer(), 1) }),
      plain.with({ parent: ref("things") }),
      plain.keyedBy("id", "size"),
      plain.keyedBy("size", "id"),
      plain.appendOnly(),
      plain.index("bySize", ["size"]),
      plain.index("byWeight", ["size"]),
      plain.index("bySize", ["size", "id"]),
      plain.index("bySize", ["size"], '"size" > 0'),
      plain.unique("bySize", ["size"]),
    ];
    const seen = new Set();
    for (const things of variants) seen.add(String(await described({ things })));
    expect(seen.size).toBe(variants.length);
  });

  test.each(RELEASES)(
    "release %s's backup restores through a migration of every kind",
    (version) => {
      const trials = table({ id: text(), jobId: ref("jobs") })
        .appendOnly()
        .unique("byJob", ["jobId"]);
      addMigration(async (schema) => {
        await schema.createTables({ trials });
        await sql`insert into trials (id, "jobId") select id, id from jobs`.execute(schema.db);
        await schema.addColumn("jobs", "trialId", nullable(ref("trials")));
        await schema.addIndex("jobs", "byTrial", ["trialId"], '"trialId" is not null');
        await schema.addColumn("users", "trialMood", withDefault(text(), "calm"));
        await schema.addColumn("jobEvents", "trialLabel", nullable(text()));
        await schema.whileUpdatable("jobEvents", async () => {
          for await (const page of pagesOf(schema.db, "jobEvents", ["kind"])) {
            for (const { id, kind } of page) {
              const values = { trialLabel: `${kind} ${id}` };
              await schema.db.updateTable("jobEvents").set(values).where("id", "=", id).execute();
            }
          }
        });
        await schema.requireColumn("jobEvents", "trialLabel");
        await schema.addUnique("jobEvents", "byTrialLabel", ["trialLabel"]);
        await schema.addIndex("users", "byTrialMood", ["trialMood"]);
        await schema.dropIndex("users", "byTrialMood");
      });
      return using(emptyData, async (storage) => {
        await restore(storage, backupOf(version));
        expect(await catalogueOf(storage)).toEqual(
          await described({
            ...TABLES,
            trials,
            jobs: TABLES.jobs
              .with({ trialId: nullable(ref("trials")) })
              .index("byTrial", ["trialId"], '"trialId" is not null'),
            users: TABLES.users.with({ trialMood: withDefault(text(), "calm") }),
            jobEvents: TABLES.jobEvents
              .with({ trialLabel: text() })
              .unique("byTrialLabel", ["trialLabel"]),
          }),
        );
        const { db } = storage;
        const events = await db.selectFrom("jobEvents").selectAll().execute();
        expect(events.length).toBeGreaterThan(0);
        for (const { id, kind, trialLabel } of events) expect(trialLabel).toBe(`${kind} ${id}`);
        expect(await db.selectFrom("trials").select("id").execute()).not.toEqual([]);
        const moods = await db.selectFrom("users").select("trialMood").distinct().execute();
        expect(moods).toEqual([{ trialMood: "calm" }]);
        const edit = db.updateTable("jobEvents").set({ reason: "Edited" });
        await expect(edit.execute()).rejects.toThrow("append-only table");
      });
    },
  );

  test("an older backup restores where a newer server has only been started", () =>
    using(emptyData, async (storage) => {
      const fresh = await migrated(storage);
      await storage.db.insertInto("serverFacts").values({ name: "secret", value: "" }).execute();
      await restore(storage, backupOf("0.1.0"));
      expect(await catalogueOf(storage)).toEqual(fresh);
      expect(await storage.db.selectFrom("jobs").select("id").execute()).toHaveLength(4);
      await expect(restore(storage, backupOf("0.1.0"))).rejects.toThrow("already holds");
    }));

  test.each([
    ["a default", (schema) => schema.addColumn("jobs", "trial", text())],
    ["over 63", (schema) => schema.addIndex("jobs", "long".repeat(15), ["id"])],
  ])(
    "a change that would go wrong only later fails on no data too, and is undone: %s",
    (hint, change) =>
      using(emptyData, async (storage) => {
        const before = [await migrated(storage), newestMigration()];
        addMigration(async (schema) => {
          await schema.addColumn("users", "trialMood", nullable(text()));
          await change(schema);
        });
        await expect(migrated(storage)).rejects.toThrow(hint);
        expect([await catalogueOf(storage), await lastMigrationOf(storage.db)]).toEqual(before);
      }),
  );
});
