import { DAY } from "@tjd/core/time/units";
import { expect, test } from "vitest";
import { staffedFirm } from "../accounts/testing";
import { resolutionsOf, storyOf } from "../alerts/testing";
import { startShift } from "../shifts/testing";
import { serverForFile } from "../testing/server-for-file";
import { addVehicle } from "../vehicles/testing";
import { addLicence } from "./testing";

const server = await serverForFile({ now: "2027-03-10T09:00:00+10:00" });

const IS_DUE = "B service for ABC123 is due at 100,000 km";
const WAS_DUE = "B service for ABC123 was due at 100,000 km";

async function truckWithService(odometerKm: number, details = {}) {
  const firm = await staffedFirm(server);
  const { compliance } = firm;
  const truck = await addVehicle(compliance, { rego: "ABC123", odometerKm });
  const service = await compliance.post("/compliance-items", {
    subjectType: "vehicle",
    subjectId: truck.id,
    kind: "maintenance",
    title: "B service",
    dueOdometerKm: 100_000,
    ...details,
  });
  return {
    ...firm,
    truck,
    editTruck: (change) => compliance.patch(`/vehicles/${truck.id}`, change),
    editService: (change) => compliance.patch(`/compliance-items/${service.id}`, change),
    open: async () => (await compliance.list("/alerts?open=true")).map(({ message }) => message),
  };
}

test("a corrected odometer typo resolves its alert, and the real ones still come", async () => {
  const { compliance, editTruck, open } = await truckWithService(90_000);
  await editTruck({ odometerKm: 910_000 });
  await editTruck({ odometerKm: 91_000 });
  expect(await open()).toEqual([]);
  await editTruck({ odometerKm: 99_500 });
  await editTruck({ odometerKm: 100_200 });
  expect(await storyOf(compliance, "expiry")).toEqual([
    [WAS_DUE, "The odometer was corrected"],
    [IS_DUE, "A later reminder follows"],
    [WAS_DUE, null],
  ]);
});

test("a driver's reading takes a service from is due to was due", async () => {
  const { driver, truck, open } = await truckWithService(99_900);
  expect(await open()).toEqual([IS_DUE]);
  await startShift(driver, truck, { startOdometer: 100_050 });
  expect(await open()).toEqual([WAS_DUE]);
});

test("an edited item that is still overdue still has its alert", async () => {
  const { editService, open } = await truckWithService(50_000, { expiresAt: "2027-03-01" });
  const overdue = await open();
  expect(overdue).toEqual([expect.stringContaining("expired on")]);
  await editService({ dueOdometerKm: 110_000 });
  expect(await open()).toEqual(overdue);
  await editService({ expiresAt: "2028-03-01" });
  expect(await open()).toEqual([]);
  await editService({ expiresAt: "2027-03-01" });
  expect(await open()).toEqual(overdue);
});

test("a retired truck's alerts resolve, and come back with it", async () => {
  const { compliance, editTruck } = await truckWithService(100_000);
  await editTruck({ active: false });
  await editTruck({ active: true });
  expect(await resolutionsOf(compliance, "expiry")).toEqual(["ABC123 is no longer active", null]);
});

test("a licence that lapsed while its driver was away alerts on their return", async () => {
  const { admin, driver } = await staffedFirm(server);
  await addLicence(admin, driver.id, "2027-03-12");
  await admin.patch(`/users/${driver.id}`, { active: false });
  server.clock.advance(5 * DAY);
  await server.sweep();
  await admin.patch(`/users/${driver.id}`, { active: true });
  expect(await storyOf(admin, "expiry")).toEqual([
    [expect.stringContaining("expires on"), "Dana Driver is no longer active"],
    [expect.stringContaining("expired on"), null],
  ]);
});
