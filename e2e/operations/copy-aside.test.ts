import { restore } from "@tjd/server/backup/restore";
import { lastMigrationOf, migrate, newestMigration } from "@tjd/server/db/migrate";
import { openServer } from "@tjd/server/open-server";
import { readSettings } from "@tjd/server/settings";
import Database from "better-sqlite3";
import { sql } from "kysely";
import { cp, readdir, readFile, rename, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { expect, test } from "vitest";
import { inspectStorage, runProgram, withCleanUp } from "../server-rig/rig";
import { startServerProcess, TJD } from "../server-rig/server-process";
import { backupOf, sqlite } from "./databases";

const RECORDS = "records.sqlite";
const COPY = "records.before-0002-index-names.sqlite";

const start = async (data) => (await openServer(readSettings(data))).db.destroy();
const filesIn = async ({ DATA_DIR }) => (await readdir(DATA_DIR)).sort();

/** Its schema and every row. */
function contentsOf(path) {
  const db = new Database(path, { fileMustExist: true });
  const contents = db
    .prepare("select type, name, sql from sqlite_schema order by name")
    .all()
    .map((each) => [each, each.type === "table" && db.prepare(`select * from ${each.name}`).all()]);
  db.close();
  return contents;
}

const withReleasedData = (work) => () =>
  withCleanUp(async (keep) => {
    const data = await sqlite.releasedData(keep, "0.1.0");
    await work(data, (name) => join(data.DATA_DIR, name), keep);
  });

test(
  "the copy holds the data as it was, with what a killed server left in the log",
  withReleasedData(async (data, at, keep) => {
    const killed = await sqlite.releasedData(keep, "0.1.0");
    const writer = new Database(join(killed.DATA_DIR, RECORDS));
    writer.exec("insert into serverFacts values ('last write', 'only in the log')");
    await cp(join(killed.DATA_DIR, `${RECORDS}-wal`), at(`${RECORDS}-wal`));
    writer.close();
    const before = contentsOf(join(killed.DATA_DIR, RECORDS));

    await start(data);
    expect(await filesIn(data)).toEqual(["files", COPY, RECORDS]);
    expect((await stat(at(COPY))).mode & 0o777).toBe(0o600);
    expect(contentsOf(at(RECORDS))).not.toEqual(before);
    await rename(at(COPY), at(RECORDS));
    expect(contentsOf(at(RECORDS))).toEqual(before);
  }),
);

test("a new, a current and a restored database are not copied", () =>
  withCleanUp(async (keep) => {
    const data = await sqlite.emptyData(keep);
    await start(data);
    await start(data);
    await inspectStorage(data, (storage) => restore(storage, backupOf("0.1.0")));
    await start(data);
    expect(await filesIn(data)).toEqual(["files", RECORDS]);
  }));

test(
  "a copy that a crash cut short, and one from an earlier try, are replaced",
  withReleasedData(async (data, at) => {
    const before = contentsOf(at(RECORDS));
    await writeFile(at(`${COPY}.part`), (await readFile(at(RECORDS))).subarray(0, 20_000));
    await writeFile(at(COPY), "out of date");
    await start(data);
    expect(await filesIn(data)).toEqual(["files", COPY, RECORDS]);
    expect(contentsOf(at(COPY))).toEqual(before);
  }),
);

test(
  "of servers that start together, one makes the copy",
  withReleasedData(async (data, at, keep) => {
    const before = contentsOf(at(RECORDS));
    let output = "";
    const onOutput = (text) => (output += text);
    await Promise.all([1, 2, 3].map(() => keep(startServerProcess("sqlite", data, { onOutput }))));
    expect(output.match(/Copying the records/g)).toHaveLength(1);
    expect(contentsOf(at(COPY))).toEqual(before);
  }),
);

test(
  "a process outwaits another's migration, however long SQLite itself would wait",
  withReleasedData((data, at) =>
    inspectStorage(data, async ({ db, dialect }) => {
      await sql`pragma busy_timeout = 1`.execute(db);
      const other = new Database(at(RECORDS)).exec("begin immediate");
      await Promise.all([migrate(db, dialect), sleep(300).then(() => other.close())]);
      expect(await lastMigrationOf(db)).toBe(newestMigration());
    }),
  ),
);

test(
  "with no room for the copy, the server says so and changes nothing",
  withReleasedData(async (data, at) => {
    const before = await readFile(at(RECORDS));
    const cramped = ["-c", 'ulimit -f 200 && exec "$@"', "sh", ...TJD, "serve"];
    const env = { ...data, PORT: "0" };
    await expect(runProgram("/bin/sh", cramped, { env, timeout: 30_000 })).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/were not migrated.*unchanged.*Make room/),
    });
    expect((await readFile(at(RECORDS))).equals(before)).toBe(true);
    expect((await filesIn(data)).filter((name) => name.includes("before"))).toEqual([]);
  }),
);
