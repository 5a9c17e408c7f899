import { iso } from "@tjd/core/time/iso";
import { HOUR, MINUTE } from "@tjd/core/time/units";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { staffedFirm } from "../accounts/testing";
import { serverForFile } from "../testing/server-for-file";
import { startTrackedShift } from "./testing";

const server = await serverForFile();

test("the list flags a shift whose location was switched off, but not one that only lost its fix", async () => {
  const { admin, driver } = await staffedFirm(server);
  const shift = await startTrackedShift(admin, driver);
  server.clock.advance(HOUR);
  const report = (state, minutes) =>
    driver.post("/gps-batches", {
      shiftId: shift.id,
      points: [],
      changes: [
        { state, at: iso(Date.parse(shift.startAt) + minutes * MINUTE), deviceId: randomUUID() },
      ],
    });

  await report("no_fix", 10);
  expect(await admin.list("/shifts")).toMatchObject([{ noGps: false }]);
  await report("permission_off", 20);
  await report("logging", 30);
  expect(await admin.list("/shifts")).toMatchObject([{ noGps: true }]);
});
