import { randomUUID } from "node:crypto";
import { pathMetres } from "@tjd/core/gps/geometry";
import { goodPoints, markPoints } from "@tjd/core/gps/marks";
import { START } from "@tjd/core/gps/testing";
import { iso } from "@tjd/core/time/iso";
import { MINUTE } from "@tjd/core/time/units";
import { staffedFirm } from "@tjd/server/accounts/testing";
import { startTrackedShift, trailOf } from "@tjd/server/gps/testing";
import { serverForFile } from "@tjd/server/testing/server-for-file";
import { beforeEach, expect, test } from "vitest";
import { PointQueue } from "@/sync/gps/point-queue";
import { memoryDisk } from "@/sync/gps/testing";
import { Tracker } from "@/sync/gps/tracker";
import { hasSampleTracks, NO_SAMPLE_TRACKS, readSampleTrack } from "./support/sample-tracks";

const server = await serverForFile({ now: START });
beforeEach(({ skip }) => skip(!hasSampleTracks, NO_SAMPLE_TRACKS));

/** Feeds each fix to the device's tracker, with an upload each minute and every third one failing. */
async function replay(fixes) {
  server.clock.set(START);
  const { admin, driver } = await staffedFirm(server);
  const shift = await startTrackedShift(admin, driver);
  const { store, storage } = memoryDisk();
  const queue = new PointQueue(store, randomUUID);
  const tracker = new Tracker({ queue, storage, now: server.now, newId: randomUUID });
  const duty = {
    userId: driver.id,
    shiftId: shift.id,
    startAt: START,
    breakSince: null,
    lastChange: null,
  };
  const upload = (loseReply) =>
    queue.upload(driver.id, async (batch) => {
      const receipt = await driver.post("/gps-batches", batch);
      return loseReply ? null : receipt;
    });

  await tracker.reconcile(duty, "logging");
  let [uploads, uploadedAt] = [0, START];
  for (const fix of fixes) {
    server.clock.set(Math.max(server.now(), fix.at));
    await tracker.record(duty, [fix]);
    if (server.now() - uploadedAt < MINUTE) continue;
    uploadedAt = server.now();
    await (++uploads % 3 === 0 ? expect(upload(true)).rejects.toThrow() : upload(false));
  }
  await driver.patch(`/shifts/${shift.id}`, { endAt: iso(server.now()) });
  await upload(false);
  await server.sweep();
  return trailOf(admin, shift.id);
}

test.each([
  ["au-brisbane-drive.nmea", 156, 8, 1.43],
  ["ca-ontario-highway-long-stops.gpx", 12_027, 1488, 314.95],
  ["nl-delft-hour-drive.gpx", 3453, 174, 34.64],
  ["it-rome-duplicate-times.gpx", 1199, 48, 7.7],
  ["uk-reading-time-goes-back.gpx", 958, 71, 11.6],
])(
  "%s, of %i fixes, reaches the office as %i points and %f km",
  async (file, fixCount, kept, km) => {
    const fixes = readSampleTrack(file, START);
    expect(fixes).toHaveLength(fixCount);
    const trail = await replay(fixes);
    expect(trail.marked).toEqual({});
    expect(trail.points).toHaveLength(kept);
    expect(Math.abs(trail.distanceKm / km - 1)).toBeLessThan(0.02);
    const silences = fixes.filter((fix, i) => i > 0 && fix.at - fixes[i - 1].at > 5 * MINUTE);
    expect(trail.gaps.map(({ endAt }) => endAt)).toEqual(
      expect.arrayContaining(silences.map(({ at }) => iso(at))),
    );
  },
);

test("unthinned, the Ontario logger's 487 km/h step is marked and the later fixes are kept", () => {
  const fixes = readSampleTrack("ca-ontario-highway-long-stops.gpx", START);
  const marked = markPoints(fixes, { startAt: START, endAt: fixes.at(-1).at }, START);
  const jumps = marked.flatMap(({ mark }, i) => (mark === "jump" ? [i + 1] : []));
  expect(jumps).toEqual([11_696]);
  expect(pathMetres(goodPoints(marked)) / 1000).toBeCloseTo(317.75, 0);
});
