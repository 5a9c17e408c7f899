import { randomUUID } from "node:crypto";
import { fixAt, fixesEvery } from "@tjd/core/gps/testing";
import { iso } from "@tjd/core/time/iso";
import { expect, test } from "vitest";
import { PointQueue } from "./point-queue";
import { memoryDisk } from "./testing";

const dana = { userId: "dana", shiftId: "monday" };

function device() {
  const disk = memoryDisk();
  const open = (store = disk.store) => new PointQueue(store, randomUUID);
  const add = (points, owner = dana) => open().add(owner, { points, changes: [] });
  async function drain(userId = "dana") {
    const batches = [];
    await open().upload(userId, async (batch) => {
      batches.push(batch);
      return { received: batch.points.length };
    });
    return batches;
  }
  return { ...disk, open, add, drain };
}

const timesIn = (batches) => batches.flatMap(({ points }) => points.map(({ at }) => at)).sort();

test("15,000 points logged offline survive in small chunks and go newest first", async () => {
  const { chunks, add, drain } = device();
  const points = fixesEvery(10, 0, 149_990);
  for (const point of points) await add([point]);
  expect(chunks.size).toBeLessThan(60);
  expect(Math.max(...[...chunks.values()].map((text) => text.length))).toBeLessThan(100_000);

  const batches = await drain();
  expect(batches[0].points.at(-1).at).toBe(iso(points.at(-1).at));
  expect(Math.max(...batches.map((batch) => batch.points.length))).toBeLessThanOrEqual(1000);
  expect(timesIn(batches)).toEqual(points.map(({ at }) => iso(at)));
  expect(chunks.size).toBe(0);
});

test("one delivery of more than a batch is split, with its end first", async () => {
  const { add, drain } = device();
  await add(fixesEvery(60, 1, 60 * 2500));
  expect((await drain()).map(({ points }) => points.length)).toEqual([500, 1000, 1000]);
});

test.each([
  ["no signal or an unreadable token", () => Promise.reject(new Error("Not now"))],
  ["a Wi-Fi sign-in page", async () => "<html>Welcome</html>"],
  ["an empty answer", async () => null],
])("points stay queued after %s, and go later", async (_, send) => {
  const { open, add, drain } = device();
  await add([fixAt(0)]);
  await expect(open().upload("dana", send)).rejects.toThrow();
  expect(timesIn(await drain())).toHaveLength(1);
});

test("a point logged during an upload is not lost", async () => {
  const { open, add, drain } = device();
  for (const point of fixesEvery(60, 60, 1200)) await add([point]);
  await open().upload("dana", async ({ points }) => {
    await add([fixAt(9000)]);
    return { received: points.length };
  });
  expect(timesIn(await drain())).toContain(iso(fixAt(9000).at));
});

test("a merge that cannot be written fails aloud and loses nothing", async () => {
  const { store, open, add, drain } = device();
  for (const point of fixesEvery(60, 60, 1200)) await add([point]);
  const full = { ...store, write: () => Promise.reject(new Error("Disk full")) };
  await expect(open(full).add(dana, { points: [fixAt(9000)], changes: [] })).rejects.toThrow(
    "Disk full",
  );
  expect(timesIn(await drain())).toHaveLength(20);
});

test("an unreadable chunk is left alone and holds nothing back", async () => {
  const { chunks, add, drain } = device();
  await add([fixAt(0)]);
  const [spoiled] = chunks.keys();
  chunks.set(spoiled, '{"poi');
  for (const point of fixesEvery(60, 60, 1800)) await add([point]);
  expect(timesIn(await drain())).toHaveLength(30);
  expect([...chunks]).toEqual([[spoiled, '{"poi']]);
});

test("a batch holds one shift, and goes only under its own driver's sign-in", async () => {
  const { add, drain } = device();
  await add([fixAt(0)]);
  await add([fixAt(60)], { userId: "sam", shiftId: "tuesday" });
  await add([fixAt(120)], { userId: "dana", shiftId: "friday" });
  expect((await drain()).map(({ shiftId }) => shiftId)).toEqual(["friday", "monday"]);
  expect((await drain("sam")).map(({ shiftId }) => shiftId)).toEqual(["tuesday"]);
});
