import { DAY, HOUR, MINUTE } from "@tjd/core/time/units";
import { copyFile, mkdtemp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { staffedFirm } from "../accounts/testing";
import { lastMigrationOf } from "../db/migrate";
import { pathInStore } from "../media/disk-store";
import { fileForm, makePhoto } from "../media/testing";
import { openStorage } from "../open-server";
import { readSettings } from "../settings";
import { startTestServer } from "../testing/test-server";
import { backUpToFolder } from "./folder";
import { watchBackupAge } from "./overdue";
import { restore } from "./restore";
import { backUpIfDue } from "./schedule";
import { bytesIn, isWhole } from "./stored-files";

let server, firm, scratch, folder, photo;
beforeEach(async () => {
  server = await startTestServer({ now: "2027-03-10T09:00:00+10:00" });
  firm = await staffedFirm(server);
  await firm.driver.post("/media", fileForm(await makePhoto()));
  photo = await server.db.selectFrom("media").selectAll().executeTakeFirst();
  scratch = await mkdtemp(join(tmpdir(), "tjd-nightly-"));
  folder = join(scratch, "backups");
});
afterEach(() => Promise.all([server.close(), rm(scratch, { recursive: true })]));

const backUp = () => backUpToFolder({ db: server.db, ...server.env }, folder, 2, server.now);
const pooledPhoto = () => pathInStore(join(folder, "files"), photo.sha256);

async function emptyStorage() {
  const storage = await openStorage(readSettings({ DATA_DIR: join(scratch, "restored") }));
  onTestFinished(() => storage.db.destroy());
  return storage;
}

test("one process backs up at once and then each night, and only the newest are kept", async () => {
  const run = vi.fn(backUp);
  for (let hour = 0; hour < 48; hour++) {
    await Promise.all([backUpIfDue(server, folder, run), backUpIfDue(server, folder, run)]);
    if (hour === 0) {
      for (const name of ["tjd-2020-01-01.tar", "tjd-2020-01-01T000000Z.tar.part"])
        await writeFile(join(folder, name), "");
    }
    server.clock.advance(HOUR);
  }
  expect(run).toHaveBeenCalledTimes(3);
  expect((await readdir(folder)).sort()).toEqual([
    "files",
    "tjd-2020-01-01.tar",
    "tjd-2027-03-10T160000Z.tar",
    "tjd-2027-03-11T160000Z.tar",
  ]);
});

test("a failed backup is tried again after an hour", async () => {
  const run = vi.fn(backUp).mockRejectedValueOnce(new Error("Disk full"));
  await expect(backUpIfDue(server, folder, run)).rejects.toThrow("Disk full");
  for (const [minutes, calls] of [
    [59, 1],
    [1, 2],
  ]) {
    server.clock.advance(minutes * MINUTE);
    await backUpIfDue(server, folder, run);
    expect(run).toHaveBeenCalledTimes(calls);
  }
});

test("a file is copied once, and a later backup restores it with its thumbnail", async () => {
  await backUp();
  const open = vi.spyOn(server.env.files, "open");
  server.clock.advance(DAY);
  const { path } = await backUp();
  expect(open).not.toHaveBeenCalled();
  const target = await emptyStorage();
  expect((await restore(target, path)).lostFiles).toEqual([]);
  for (const size of ["full", "thumbnail"] as const)
    expect(await bytesIn(target.files, photo.sha256, size)).toEqual(
      await bytesIn(server.env.files, photo.sha256, size),
    );
});

test("a copy that has rotted is named by a restore, which loads the rest, and is mended in time", async () => {
  const { path } = await backUp();
  await writeFile(pooledPhoto(), Buffer.alloc(photo.bytes));
  const target = await emptyStorage();
  expect((await restore(target, path)).lostFiles).toEqual([photo.sha256]);
  expect(await target.db.selectFrom("users").select("id").execute()).toHaveLength(4);
  for (let day = 0; day < 32; day++) {
    server.clock.advance(DAY);
    await backUp();
  }
  expect(isWhole(await readFile(pooledPhoto()), photo.sha256)).toBe(true);
});

test("a backup that was moved without its files is refused before anything is written", async () => {
  const alone = join(scratch, "alone.tar");
  await copyFile((await backUp()).path, alone);
  const target = await emptyStorage();
  await expect(restore(target, alone)).rejects.toThrow('the "files" folder');
  expect(await lastMigrationOf(target.db)).toBeUndefined();
});

test("a file that is swept away during a backup is no loss", async () => {
  vi.spyOn(server.env.files, "open")
    .mockResolvedValueOnce(null)
    .mockImplementation(() =>
      server.db
        .deleteFrom("media")
        .execute()
        .then(() => null),
    );
  expect(await backUp()).toMatchObject({ files: 1, lostFiles: [] });
});

test("only admins are alerted, once, while the last good backup is over 2 days old", async () => {
  async function resolutionsAfter(ms, reader = firm.admin) {
    server.clock.advance(ms);
    await watchBackupAge({ ...server, now: server.now() });
    return (await reader.list("/alerts?kind=backup_overdue")).map(({ resolution }) => resolution);
  }
  expect(await resolutionsAfter(2 * DAY)).toEqual([]);
  expect(await resolutionsAfter(MINUTE)).toEqual([null]);
  expect(await resolutionsAfter(0, firm.dispatcher)).toEqual([]);
  expect(await resolutionsAfter(0, firm.driver)).toEqual([]);

  const lost = vi.spyOn(server.env.files, "open").mockResolvedValue(null);
  expect((await backUp()).lostFiles).toEqual([photo.key]);
  expect(await resolutionsAfter(MINUTE)).toEqual([null]);
  lost.mockRestore();
  await backUp();
  expect(await resolutionsAfter(2 * DAY)).toEqual(["Backed up"]);
  expect(await resolutionsAfter(MINUTE)).toEqual([null, "Backed up"]);
});
