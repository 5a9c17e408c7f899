import type { Alert } from "@tjd/core/contracts/alerts";
import type { Shift, ShiftDetail } from "@tjd/core/contracts/shifts";
import type { Vehicle } from "@tjd/core/contracts/vehicles";
import type { OwnWork } from "@tjd/core/contracts/workset";
import { iso } from "@tjd/core/time/iso";
import { HOUR, MINUTE } from "@tjd/core/time/units";
import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, it } from "vitest";
import { addPerson, signUpFirm } from "../accounts/testing";
import { addLicence } from "../compliance/testing";
import { uploadPhoto } from "../media/testing";
import { serverForFile } from "../testing/server-for-file";
import { addTrailer, addVehicle } from "../vehicles/testing";
import { endShift, firmWithTruck, shiftRequest, startShift } from "./testing";

const server = await serverForFile();
beforeEach(() => server.clock.set("2027-03-10T06:00:00+10:00"));

describe("starting a shift", () => {
  it("opens it once, however often the same write arrives", async () => {
    const { driver, dispatcher, truck } = await firmWithTruck(server);
    const start = await shiftRequest(driver, truck, {
      id: randomUUID(),
      workStartAt: iso(server.now() - 10 * MINUTE),
    });
    const send = () => driver.post<Shift>("/shifts", start, { "idempotency-key": "start" });
    const [first, second] = await Promise.all([send(), send()]);

    expect(first).toMatchObject({ status: "open", workStartAt: start.workStartAt, flags: [] });
    expect(second).toEqual(first);
    expect(await dispatcher.list("/shifts")).toMatchObject([{ ...first, noGps: false }]);
    expect((await driver.get<OwnWork>("/me/workset")).shifts).toMatchObject([{ id: start.id }]);
  });

  it("needs every item answered, and keeps the refused checklist", async () => {
    const { admin, driver, truck } = await firmWithTruck(server);
    const start = await shiftRequest(driver, truck);
    start.checklist.answers.pop();
    expect((await driver.send("POST", "/shifts", start)).body.code).toBe("checklist_unanswered");
    expect(await admin.list("/shifts")).toEqual([]);
    expect(await admin.list("/refused-records")).toHaveLength(1);
  });

  it("takes one powered vehicle and up to four trailers, all the firm's own", async () => {
    const { admin, driver, truck } = await firmWithTruck(server);
    const trailerIds = [];
    for (let count = 0; count < 5; count++) trailerIds.push((await addTrailer(admin)).id);
    const refusalOf = async (change: object) =>
      (await driver.send("POST", "/shifts", { ...(await shiftRequest(driver, truck)), ...change }))
        .body;

    expect((await refusalOf({ vehicleId: trailerIds[0] })).code).toBe("not_a_powered_vehicle");
    expect((await refusalOf({ trailerIds: [truck.id] })).code).toBe("not_a_trailer");
    expect((await refusalOf({ trailerIds })).reason).toContain("at most 4 trailers");
    expect(
      (await refusalOf({ vehicleId: (await addVehicle(await signUpFirm(server))).id })).code,
    ).toBe("not_found");
    expect(
      (await startShift(driver, truck, { trailerIds: trailerIds.slice(1) })).trailerIds,
    ).toHaveLength(4);
  });

  it("shows it and its photos to the office and its driver alone", async () => {
    const { admin, driver, dispatcher, truck } = await firmWithTruck(server);
    const start = await shiftRequest(driver, truck);
    const key = await uploadPhoto(driver);
    start.checklist.answers[0]!.photoKeys = [key];
    const { id } = await driver.post<Shift>("/shifts", start);

    const readers = [
      driver,
      dispatcher,
      await addPerson(admin, "driver"),
      await signUpFirm(server),
    ];
    for (const path of [`/shifts/${id}`, `/media/${key}`]) {
      const replies = await Promise.all(readers.map((reader) => reader.send("GET", path)));
      expect(replies.map(({ status }) => status)).toEqual([200, 200, 404, 404]);
    }
  });

  it("closes the shift that it replaces at that instant", async () => {
    const { admin, driver, truck } = await firmWithTruck(server);
    const first = await startShift(driver, truck);
    server.clock.advance(2 * HOUR);
    const replaces = { shiftId: first.id, endOdometer: 120_150 };
    const second = await startShift(driver, await addVehicle(admin), { replaces });

    expect(await admin.list("/shifts")).toMatchObject([
      { id: second.id, status: "open", flags: [] },
      { id: first.id, status: "closed", ending: "vehicle_changed", endAt: second.startAt },
    ]);
    expect((await admin.get<Vehicle>(`/vehicles/${truck.id}`)).odometerKm).toBe(120_150);
  });

  it("keeps a second open shift from another device, and raises a conflict", async () => {
    const { admin, driver, truck } = await firmWithTruck(server);
    await Promise.all([startShift(driver, truck), startShift(driver, await addVehicle(admin))]);
    const shifts = await admin.list<Shift>("/shifts?status=open");
    expect(shifts.map(({ flags }) => flags).sort()).toEqual([[], ["conflict"]]);
    expect(await admin.list("/alerts?kind=shift_conflict")).toHaveLength(1);
  });
});

describe("the licence gate", () => {
  it("refuses an expired licence, but keeps the shift flagged and lets it end", async () => {
    const { admin, driver, truck } = await firmWithTruck(server);
    await addLicence(admin, driver.id, "2027-03-09");
    const id = randomUUID();
    const reply = await driver.send("POST", "/shifts", await shiftRequest(driver, truck, { id }));

    expect(reply).toMatchObject({ status: 409, body: { code: "shift_unlicensed" } });
    expect(await admin.list("/alerts?kind=unlicensed_shift")).toMatchObject([{ refId: id }]);
    expect(await endShift(driver, { id })).toMatchObject({
      status: "closed",
      flags: ["licence_expired"],
    });
  });

  it("judges it on the firm's date at the start, and flags the shift once when it lapses", async () => {
    const { admin, driver, truck } = await firmWithTruck(server);
    await addLicence(admin, driver.id, "2027-03-09");
    const { id, flags } = await startShift(driver, truck, { startAt: "2027-03-09T23:59:00+10:00" });
    expect(flags).toEqual([]);

    await Promise.all([server.sweep(), server.sweep()]);
    const shift = await admin.get<ShiftDetail>(`/shifts/${id}`);
    expect(shift).toMatchObject({ status: "open", flags: ["licence_expired"] });
    expect(shift.events.map(({ kind }) => kind)).toEqual(["started", "licence_expired"]);
  });
});

describe("the odometer", () => {
  async function reading(startOdometer: number, details = {}) {
    const firm = await firmWithTruck(server);
    const shift = await startShift(firm.driver, firm.truck, { startOdometer, ...details });
    const odometer = async () =>
      (await firm.admin.get<Vehicle>(`/vehicles/${firm.truck.id}`)).odometerKm;
    const review = (confirmed: boolean) =>
      firm.dispatcher.send("POST", "/odometer-reviews", {
        shiftId: shift.id,
        reading: "start_odometer",
        confirmed,
      });
    return { ...firm, shift, odometer, review };
  }

  it("takes an ordinary reading at once", async () => {
    const { shift, odometer } = await reading(120_400);
    expect([shift.flags, await odometer()]).toEqual([[], 120_400]);
  });

  it.each([119_000, 122_001])(
    "holds a reading of %i km until the office confirms it",
    async (km) => {
      const { admin, shift, odometer, review } = await reading(km);
      expect([shift.status, shift.flags, await odometer()]).toEqual([
        "open",
        ["start_odometer"],
        120_000,
      ]);
      await review(true);
      expect(await odometer()).toBe(km);
      expect(await admin.list<Alert>("/alerts?kind=odometer_flag")).toMatchObject([
        { resolution: expect.stringContaining("confirmed") },
      ]);
      expect((await review(true)).body.code).toBe("odometer_not_queried");
    },
  );

  it("leaves the vehicle alone when the office rejects a reading", async () => {
    const { odometer, review } = await reading(1_200_400);
    expect((await review(false)).body).toMatchObject({ flags: [], startOdometer: 1_200_400 });
    expect(await odometer()).toBe(120_000);
  });

  it("is neither wound back nor queried by a reading that syncs late", async () => {
    const { admin, truck, odometer } = await reading(120_900);
    const late = await startShift(await addPerson(admin, "driver"), truck, {
      startAt: iso(server.now() - 12 * HOUR),
      startOdometer: 120_100,
    });
    expect([late.flags, await odometer()]).toEqual([[], 120_900]);
  });
});
