import { iso } from "@tjd/core/time/iso";
import { HOUR } from "@tjd/core/time/units";
import { expect, test } from "vitest";
import { addPerson } from "../accounts/testing";
import { addReport, exportOf } from "../reports/testing";
import { serverForFile } from "../testing/server-for-file";
import { endShift, firmWithTruck, startShift } from "./testing";

const server = await serverForFile();

async function driven(startOdometer: number, endOdometer: number) {
  const firm = await firmWithTruck(server);
  const { admin, dispatcher, driver, truck } = firm;
  const shift = await startShift(driver, truck, { startOdometer });
  server.clock.advance(2 * HOUR);
  await endShift(driver, shift, { endOdometer });
  server.clock.advance(HOUR);
  const fields = ["startOdometer", "endOdometer", "distanceKm"];
  const report = await addReport(admin, { entity: "shifts", fields });
  return {
    ...firm,
    shift,
    review: (reading, verdict = {}) =>
      dispatcher.send("POST", "/odometer-reviews", {
        shiftId: shift.id,
        reading,
        confirmed: false,
        ...verdict,
      }),
    async reported() {
      const { bytes } = await exportOf(admin, report, "csv");
      const cells = String(bytes).split("\r\n")[1]!.split(",");
      return cells.map((cell) => (cell ? Number(cell) : null));
    },
    truckKm: async () => (await admin.get(`/vehicles/${truck.id}`)).odometerKm,
  };
}
const to = (correctedKm: number) => ({ correctedKm, reason: "From the fuel docket" });

test("a wrong reading counts for nothing until it is corrected, and the original stays on record", async () => {
  const { admin, shift, review, reported, truckKm } = await driven(12_005, 120_100);
  expect(await reported()).toEqual([null, 120_100, null]);
  await review("start_odometer");
  expect(await reported()).toEqual([null, 120_100, null]);
  await review("start_odometer", to(120_005));
  expect(await reported()).toEqual([120_005, 120_100, 95]);
  expect(await truckKm()).toBe(120_100);
  expect((await admin.get(`/shifts/${shift.id}`)).events.at(-1)).toMatchObject({
    summary: "Start odometer corrected from 12,005 km to 120,005 km",
    byName: "Des Dispatcher",
    note: "From the fuel docket",
  });
});

test.each([1_201_000, 121_100])("correcting an end of %i km corrects the truck", async (typo) => {
  const { admin, review, truckKm } = await driven(120_000, typo);
  await review("end_odometer", to(120_100));
  expect(await truckKm()).toBe(120_100);
  expect(await admin.list("/alerts?open=true")).toEqual([]);
});

test("a reading confirmed by mistake is corrected, even after its shift's end has moved", async () => {
  const { admin, shift, review, truckKm } = await driven(120_000, 1_201_000);
  await review("end_odometer", { confirmed: true });
  await endShift(admin, shift, { endAt: iso(Date.parse(shift.startAt) + HOUR), reason: "Earlier" });
  await review("end_odometer", to(120_100));
  expect(await truckKm()).toBe(120_100);
});

test("a correction needs a reason, the reading that was seen, and an end no lower than the start", async () => {
  const { review, reported } = await driven(120_000, 120_100);
  const refusalOf = async (verdict) => (await review("end_odometer", verdict)).body.code;
  expect(await refusalOf({ correctedKm: 120_200 })).toBe("reason_required");
  expect(await refusalOf({ ...to(120_200), previousKm: 120_150 })).toBe("stale_edit");
  expect(await refusalOf(to(119_000))).toBe("odometer_runs_backwards");
  expect(await reported()).toEqual([120_000, 120_100, 100]);
});

test("a typo that syncs after a later shift's reading is still queried", async () => {
  const { admin, driver, truck } = await firmWithTruck(server);
  const shift = await startShift(driver, truck);
  const endAt = iso(server.now() + HOUR);
  server.clock.advance(2 * HOUR);
  await startShift(await addPerson(admin, "driver"), truck, { startOdometer: 120_100 });
  expect((await endShift(driver, shift, { endAt, endOdometer: 1_201_000 })).flags).toEqual([
    "end_odometer",
  ]);
});
