import { mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { buffer } from "node:stream/consumers";
import { afterAll, expect, test } from "vitest";
import { staffedFirm } from "../accounts/testing";
import { lastMigrationOf } from "../db/migrate";
import { TABLES } from "../db/schema";
import { withTruck } from "../jobs/test-firm";
import { openStorage } from "../open-server";
import { RESTORED_FROM } from "../restores/epoch";
import { readSettings } from "../settings";
import { startShift } from "../shifts/testing";
import { serverForFile } from "../testing/server-for-file";
import { scratchDatabase } from "../testing/test-database";
import { backUp } from "./back-up";
import { rowsOf } from "./queries";
import { restore } from "./restore";

const server = await serverForFile();
const source = { db: server.db, ...server.env };
const folder = await mkdtemp(join(tmpdir(), "tjd-backup-"));
const path = join(folder, "backup.tar");
const cleanUps = [() => rm(folder, { recursive: true })];
afterAll(async () => {
  for (const cleanUp of cleanUps.reverse()) await cleanUp();
});

async function emptyStorage(clusterUrl) {
  const scratch = clusterUrl && (await scratchDatabase(clusterUrl));
  const storage = await openStorage(
    readSettings({ DATA_DIR: await mkdtemp(join(folder, "data-")), DATABASE_URL: scratch?.url }),
  );
  cleanUps.push(() => storage.db.destroy().then(() => scratch?.drop()));
  return storage;
}

async function everything({ db, files }) {
  const found = {};
  for (const [name, table] of Object.entries(TABLES)) {
    for await (const rows of rowsOf(db, name, table)) (found[name] ??= []).push(...rows);
  }
  found.serverFacts = found.serverFacts.filter(({ name }) => name !== RESTORED_FROM);
  for (const { key, sha256 } of found.media) found[key] = await buffer(await files.open(sha256));
  return found;
}

const people = await staffedFirm(server);
const firm = await withTruck(people);
const shift = await startShift(people.driver, firm.truck);
await people.driver.post("/gps-batches", {
  shiftId: shift.id,
  points: [{ at: shift.startAt, lat: -27.47, lng: 153.02 }],
});
await firm.jobAt("delivered");
const before = await everything(source);
const report = await backUp(source, path, server.now());

test("a backup restores every row and file, into either database", async () => {
  expect(report).toMatchObject({ files: before.media.length, lostFiles: [] });
  expect(await everything(await restored())).toEqual(before);
  if (process.env.TEST_DATABASE_URL)
    expect(await everything(await restored(process.env.TEST_DATABASE_URL))).toEqual(before);

  async function restored(clusterUrl) {
    const target = await emptyStorage(clusterUrl);
    await restore(target, path);
    return target;
  }
});

test("an admin sees when the last backup was taken", async () => {
  expect(Date.parse((await people.admin.get("/backup-status")).lastBackupAt)).toBe(server.now());
});

test("a restore refuses a database in use, and a backup never overwrites a file", async () => {
  await expect(restore(source, path)).rejects.toThrow("already holds an organisation");
  await expect(backUp(source, path, 0)).rejects.toThrow("exists already");
  await expect(backUp(await emptyStorage(), join(folder, "none.tar"), 0)).rejects.toThrow(
    "nothing here to back up",
  );
});

test("a changed, cut or foreign file is refused before anything is written", async () => {
  const whole = await readFile(path);
  const changed = Buffer.from(whole);
  changed[whole.indexOf("tables/users/") + 520] ^= 1;
  const target = await emptyStorage();
  for (const bytes of [
    changed,
    whole.subarray(0, whole.length - 2_048),
    whole.subarray(0, 1_700),
    "not a backup",
    "",
  ]) {
    await writeFile(join(folder, "damaged.tar"), bytes);
    await expect(restore(target, join(folder, "damaged.tar"))).rejects.toThrow(
      "cannot be read as a whole backup",
    );
  }
  expect(await lastMigrationOf(target.db)).toBeUndefined();
});

test("a file that the store has damaged is named, and the rest is still backed up", async () => {
  const [{ key, sha256 }] = before.media;
  await source.files.put(sha256, Buffer.from("rot"));
  expect((await backUp(source, join(folder, "partial.tar"), 0)).lostFiles).toEqual([key]);
});

test("a restore names that damaged file, and never puts it over a whole copy", async () => {
  const [{ key, sha256 }] = before.media;
  const partial = join(folder, "partial.tar");
  expect((await restore(await emptyStorage(), partial)).lostFiles).toEqual([sha256]);
  const target = await emptyStorage();
  await target.files.put(sha256, before[key]);
  expect((await restore(target, partial)).lostFiles).toEqual([]);
  expect(await buffer(await target.files.open(sha256))).toEqual(before[key]);
});
