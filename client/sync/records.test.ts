import { DAY } from "@tjd/core/time/units";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { androidStorage } from "../testing/android-storage";
import { createRecords } from "./records";
import { storageKeys } from "./storage-keys";
import { chunkStoreOn } from "./gps/testing";
import { createSentLog } from "./restore/sent-log";
import { sweepFiles } from "./sweep";

function setUp() {
  const storage = androidStorage();
  return { storage, records: createRecords(storage, randomUUID) };
}

test("a value too big for one Android row comes back whole, with no emoji cut in half", async () => {
  const { storage, records } = setUp();
  const notes = "🚚".repeat(600_000);
  await records.write("big", notes);
  expect(await records.read("big")).toBe(notes);

  await records.write("big", "small now");
  expect([...storage.entries.keys()]).toEqual(["big"]);
});

test("a big write that runs out of room leaves the old value, and no pieces", async () => {
  const { storage, records } = setUp();
  await records.write("big", "a".repeat(3_000_000));
  const used = storage.used();
  await expect(records.write("big", "b".repeat(4_000_000))).rejects.toThrow("full");
  expect(await records.read("big")).toBe("a".repeat(3_000_000));
  expect(storage.used()).toBe(used);

  await records.remove(["big"]);
  expect(storage.used()).toBe(0);
});

test("an entry that cannot be read is counted and left in place", async () => {
  const { storage, records } = setUp();
  await records.write("outbox/1", { id: 1 });
  await storage.setItem("outbox/2", '{"id":');
  expect(await records.readAll("outbox/")).toEqual({ values: [{ id: 1 }], unreadable: 1 });
  expect(storage.entries.get("outbox/2")).toBe('{"id":');
});

test("only files that nobody's outbox, draft or pull has named for a day are swept", async () => {
  const { storage, records } = setUp();
  const [queued, drafted, cached, dropped] = Array.from({ length: 4 }, () => randomUUID());
  const stored = new Set([queued, drafted, cached, dropped]);
  const files = {
    keys: async () => [...stored],
    remove: async (keys) => keys.forEach((key) => stored.delete(key)),
  };
  const sweepOn = (day) =>
    sweepFiles({
      records,
      files: { ...files, freeBytes: async () => null },
      sentLog: createSentLog(chunkStoreOn(new Map()), String),
      now: () => day * DAY,
    });
  await records.write(`${storageKeys.outbox("signed-out-driver")}1`, { photos: [{ key: queued }] });
  await records.write(storageKeys.draft("driver", "pod"), { signature: { key: drafted } });
  await records.write(storageKeys.cache("driver", "firm"), { pages: [cached] });

  await sweepOn(0);
  expect(stored.size).toBe(4);

  await storage.setItem(`${storageKeys.outbox("driver")}2`, "{damaged");
  await sweepOn(1);
  expect(stored.size).toBe(4);

  await records.remove([`${storageKeys.outbox("driver")}2`]);
  await sweepOn(1);
  expect([...stored]).toEqual([queued, drafted, cached]);
});
