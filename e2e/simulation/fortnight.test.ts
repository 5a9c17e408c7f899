import { DAY } from "@tjd/core/time/units";
import { trailOf } from "@tjd/server/gps/testing";
import { afterAll, expect, test } from "vitest";
import { DAWN, PHOTO, startServer } from "./depot";
import { logDrive, pointQueueOn, uploadPoints } from "./points";
import { Rig, TAP_EVERY_MS } from "./rig";
import { workDay } from "./workday";

const DAYS = 14;
const JOBS_A_DAY = 22;
const POINTS_A_DAY = Math.ceil(150_000 / DAYS);

const server = await startServer();
afterAll(() => server.close());

test("a fortnight's work fits Android's storage, survives a restart and drains with nothing lost", async () => {
  const rig = await Rig.start(server, DAYS * JOBS_A_DAY);
  const { phone, depot } = rig;
  const chunks = new Map();
  const shiftIds = [];
  let records = 0;
  const takePhotos = () => Array.from({ length: 2 + (records++ % 2) }, () => phone.keep(PHOTO));

  rig.online = false;
  for (let day = 0; day < DAYS; day++) {
    server.clock.set(DAWN + day * DAY);
    const jobs = Array.from({ length: JOBS_A_DAY }, (_, job) => day * JOBS_A_DAY + job);
    const shiftId = await workDay(rig, { jobs, breaks: 5, takePhotos });
    await logDrive(
      pointQueueOn(chunks),
      { userId: depot.driver.id, shiftId },
      DAWN + day * DAY + TAP_EVERY_MS,
      POINTS_A_DAY,
    );
    shiftIds.push(shiftId);
    await rig.sync();
  }
  const shown = phone.app.state.workset;

  await rig.restart();
  expect(phone.app.state.items.length).toBeGreaterThanOrEqual(2_000);
  expect(phone.files.size).toBeGreaterThanOrEqual(1_500);
  expect(phone.app.state.workset).toEqual(shown);

  rig.online = true;
  await Promise.all([
    rig.sync(),
    uploadPoints(pointQueueOn(chunks), depot.driver.id, phone.app.api),
  ]);
  await rig.restart();
  expect(await rig.judge()).toBe(0);
  expect([phone.faults, await phone.unsentFiles(), chunks.size]).toEqual([[], [], 0]);
  for (const id of shiftIds)
    expect((await trailOf(depot.driver, id)).points).toHaveLength(POINTS_A_DAY);
}, 300_000);
