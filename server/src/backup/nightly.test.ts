import { DAY, HOUR, MINUTE } from "@tjd/core/time/units";
import { copyFile, mkdtemp, readdir, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { basename, join } from "node:path";
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { staffedFirm } from "../accounts/testing";
import { lastMigrationOf } from "../db/migrate";
import { pathInStore } from "../media/disk-store";
import { sweepLooseFiles } from "../media/loose-files";
import { filesByKey } from "../media/queries";
import { fileForm, makePhoto } from "../media/testing";
import { assembleServer, openStorage } from "../open-server";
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

const startOn = (storage) => assembleServer(storage, server.env.settings, server.now);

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

test("a restore leaves no file on no record without its bytes, so that a device is asked for it", async () => {
  const { open } = server.env.files;
  vi.spyOn(server.env.files, "open")
    .mockResolvedValueOnce(null)
    .mockImplementationOnce(async (name) => {
      server.clock.advance(31 * DAY);
      await server.sweep();
      return open(name);
    });
  const target = await emptyStorage();
  expect((await restore(target, (await backUp()).path)).lostFiles).toEqual([]);
  await startOn(target);
  expect(await filesByKey(target.db, [photo.key])).toEqual([]);
});

test("a restored file is never swept, as a record made after the backup may name it", async () => {
  const target = await emptyStorage();
  await restore(target, (await backUp()).path);
  const restored = await startOn(target);
  server.clock.advance(31 * DAY);
  await sweepLooseFiles({ ...restored, now: server.now() });
  expect(isWhole(await bytesIn(target.files, photo.sha256, "full"), photo.sha256)).toBe(true);
});

function makePhotoUnreadable() {
  const { open } = server.env.files;
  return vi
    .spyOn(server.env.files, "open")
    .mockImplementation((name) =>
      name === photo.sha256 ? Promise.reject(new Error("I/O error")) : open(name),
    );
}

test("one unreadable file stops no backup, and both it and its restore name the file", async () => {
  makePhotoUnreadable();
  const { path, lostFiles } = await backUp();
  expect(lostFiles).toEqual([photo.key]);
  expect((await restore(await emptyStorage(), path)).lostFiles).toEqual([photo.sha256]);
});

test("a file that one backup missed is restored with it once a later one has copied it", async () => {
  const unreadable = makePhotoUnreadable();
  const { path } = await backUp();
  unreadable.mockRestore();
  server.clock.advance(DAY);
  await backUp();
  const target = await emptyStorage();
  await restore(target, path);
  expect(isWhole(await bytesIn(target.files, photo.sha256, "full"), photo.sha256)).toBe(true);
});

test("a store that is down fails the backup, which is then still due", async () => {
  vi.spyOn(server.env.files, "open").mockRejectedValue(new Error("The store is down"));
  await expect(backUp()).rejects.toThrow("The store is down");
  expect(await readdir(folder)).toEqual(["files"]);
});

test("a server that was set up afresh never deletes the backups of the one before it", async () => {
  const { path } = await backUp();
  await server.close();
  server = await startTestServer({ now: "2027-03-11T09:00:00+10:00" });
  await staffedFirm(server);
  for (let day = 0; day < 3; day++) {
    server.clock.advance(DAY);
    await backUp();
  }
  expect((await readdir(folder)).sort()).toEqual([
    "files",
    basename(path),
    "tjd-2027-03-12T230000Z.tar",
    "tjd-2027-03-13T230000Z.tar",
  ]);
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
