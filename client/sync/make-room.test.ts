import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { androidStorage } from "@/testing/android-storage";
import { makingRoom } from "./make-room";
import { createRecords } from "./records";
import { CACHES, cacheOwner, storageKeys } from "./storage-keys";

// Over the size of one piece.
const PULL = "x".repeat(410_000);

function device() {
  const disk = androidStorage();
  const records = createRecords(makingRoom(disk, randomUUID), randomUUID);
  let pulledAt = 0;
  return {
    records,
    fill: () => (disk.limit = disk.used()),
    cached: async () => [...new Set((await records.keys(CACHES)).map(cacheOwner))],
    signOut: (id) => records.remove([storageKeys.profile(id)]),
    async signIn(id) {
      await records.write(storageKeys.lastUser, id);
      await records.write(storageKeys.draftsUpgraded(id), true);
      await records.write(storageKeys.profile(id), { id });
      await records.write(storageKeys.cache(id, "own"), PULL);
      await records.write(storageKeys.cache(id, "firm"), "checklists");
      await records.write(storageKeys.cache(id, "stamp"), { pulledAt: ++pulledAt });
      await records.write(`${storageKeys.outbox(id)}item`, id);
      await records.write(storageKeys.draft(id, "load"), id);
    },
  };
}

test("35 drivers share a device, and each keeps their outbox and drafts", async () => {
  const { records, signIn, cached } = device();
  const drivers = Array.from({ length: 35 }, (_, index) => `driver${index}`);
  for (const id of drivers) await signIn(id);
  const kept = await cached();
  expect(kept.length).toBeGreaterThan(10);
  expect(kept).toEqual(drivers.slice(-kept.length));
  expect((await records.readAll("outbox/")).values).toEqual(drivers);
  expect((await records.readAll("draft/")).values).toEqual(drivers);
});

test("someone who signed out gives way first, and the person at the device never does", async () => {
  const { records, signIn, signOut, fill, cached } = device();
  for (const id of ["closedTab", "signedOut", "present"]) await signIn(id);
  await signOut("signedOut");
  const save = () => (fill(), records.write(storageKeys.outbox("present") + randomUUID(), "tap"));

  await save();
  expect(await cached()).toEqual(["closedTab", "present"]);
  await Promise.all([save(), save()]);
  await expect(save()).rejects.toThrow();
  expect(await cached()).toEqual(["present"]);
});

test("the checklists stay for a draft that was saved without its own", async () => {
  const { records, signIn, fill } = device();
  for (const id of ["earlier", "present"]) await signIn(id);
  await records.remove([storageKeys.draftsUpgraded("earlier")]);
  fill();
  await expect(records.write("large", PULL + PULL)).rejects.toThrow();
  expect(await records.keys(storageKeys.cache("earlier", ""))).toEqual([
    storageKeys.cache("earlier", "firm"),
  ]);
});
