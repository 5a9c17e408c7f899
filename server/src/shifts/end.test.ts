import type { ShiftDetail } from "@tjd/core/contracts/shifts";
import type { OwnWork } from "@tjd/core/contracts/workset";
import { iso } from "@tjd/core/time/iso";
import { DAY, HOUR, MINUTE } from "@tjd/core/time/units";
import { beforeEach, describe, expect, it } from "vitest";
import { addPerson } from "../accounts/testing";
import { moveJob, scheduleJob } from "../jobs/testing";
import type { Person } from "../testing/person";
import { serverForFile } from "../testing/server-for-file";
import { endShift, firmWithTruck, startShift } from "./testing";

const START = Date.parse("2027-03-10T06:00:00+10:00");
const hoursIn = (hours: number): string => iso(START + hours * HOUR);
const server = await serverForFile();
beforeEach(() => server.clock.set(START));

async function onShift() {
  const firm = await firmWithTruck(server);
  const shift = await startShift(firm.driver, firm.truck);
  const tryEnd = async (person: Person, body: object) =>
    (await person.send("PATCH", `/shifts/${shift.id}`, body)).body;
  const detail = () => firm.admin.get<ShiftDetail>(`/shifts/${shift.id}`);
  return { ...firm, shift, tryEnd, detail };
}

describe("ending a shift", () => {
  it("keeps the driver's time and closing odometer", async () => {
    const { admin, driver, truck, shift } = await onShift();
    server.clock.advance(9 * HOUR);
    const ended = await endShift(driver, shift, { endAt: hoursIn(4), endOdometer: 120_310 });
    expect(ended).toMatchObject({ status: "closed", ending: "ended", endAt: hoursIn(4) });
    expect(await admin.get(`/vehicles/${truck.id}`)).toMatchObject({
      odometerKm: 120_310,
      version: 1,
    });
    expect(await endShift(driver, shift, { endAt: hoursIn(4) })).toEqual(ended);
  });

  it("needs a reason from the office, and a time between the start and now", async () => {
    const { admin, dispatcher, tryEnd } = await onShift();
    server.clock.advance(5 * HOUR);
    const reason = "Driver rang";
    expect((await tryEnd(dispatcher, { endAt: hoursIn(4) })).code).toBe("reason_required");
    expect((await tryEnd(dispatcher, { endAt: hoursIn(-1), reason })).code).toBe(
      "shift_ends_before_start",
    );
    expect((await tryEnd(dispatcher, { endAt: hoursIn(6), reason })).code).toBe(
      "shift_ends_in_future",
    );
    expect((await tryEnd(await addPerson(admin, "driver"), { endAt: hoursIn(4) })).code).toBe(
      "not_found",
    );
  });

  it("that is refused is kept with its shift", async () => {
    const { admin, driver, shift, tryEnd } = await onShift();
    server.clock.advance(5 * HOUR);
    await endShift(driver, shift, { endAt: hoursIn(4) });
    await tryEnd(driver, { endAt: hoursIn(5) });
    expect(await admin.list(`/refused-records?shiftId=${shift.id}`)).toMatchObject([
      { kind: "shift_end" },
    ]);
  });

  it("is possible for a shift that a fast clock started in the future", async () => {
    const { dispatcher, driver, truck } = await firmWithTruck(server);
    const shift = await startShift(driver, truck, { startAt: hoursIn(48) });
    expect(shift.clockFlag).toBe("future");
    const ended = await endShift(dispatcher, shift, { endAt: shift.startAt, reason: "Wrong date" });
    expect(ended.status).toBe("closed");
  });

  it("is corrected by the driver for a week or by compliance, keeping the earlier end", async () => {
    const { compliance, dispatcher, driver, shift, tryEnd, detail } = await onShift();
    server.clock.advance(5 * HOUR);
    await endShift(driver, shift);
    const correction = { endAt: hoursIn(4), reason: "Ended it from home" };
    expect((await tryEnd(dispatcher, correction)).code).toBe("not_allowed");
    await endShift(driver, shift, correction);

    server.clock.advance(8 * DAY);
    const again = { endAt: hoursIn(3), reason: "Depot gate log" };
    expect((await tryEnd(driver, again)).code).toBe("shift_too_old_to_correct");
    expect((await tryEnd(compliance, { ...again, previousEndAt: hoursIn(5) })).code).toBe(
      "stale_edit",
    );
    await endShift(compliance, shift, again);
    expect((await detail()).events.slice(2)).toMatchObject([
      { summary: "End moved from 10 Mar 2027, 11:00 to 10 Mar 2027, 10:00", byName: "Dana Driver" },
      {
        summary: "End moved from 10 Mar 2027, 10:00 to 10 Mar 2027, 09:00",
        note: "Depot gate log",
      },
    ]);
  });
});

describe("a shift left open", () => {
  it("alerts the office once at 18 hours, and stays open until someone enters its end", async () => {
    const { dispatcher, driver, shift, detail } = await onShift();
    const staleAlerts = () => dispatcher.list("/alerts?kind=shift_stale&open=true");
    server.clock.advance(18 * HOUR - MINUTE);
    await server.sweep();
    expect(await staleAlerts()).toEqual([]);

    server.clock.advance(MINUTE);
    await Promise.all([server.sweep(), server.sweep()]);
    expect(await staleAlerts()).toHaveLength(1);
    expect(await detail()).toMatchObject({ endAt: null, flags: ["stale"] });

    await endShift(dispatcher, shift, { endAt: hoursIn(4), reason: "Forgot to end it" });
    expect(await staleAlerts()).toEqual([]);
    const { shifts, alerts } = await driver.get<OwnWork>("/me/workset");
    expect(shifts).toMatchObject([{ endAt: hoursIn(4), ending: "entered", flags: [] }]);
    expect(alerts).toContainEqual(expect.objectContaining({ kind: "shift_changed" }));
  });

  it.each(["before", "after"])(
    "conflicts with a later job step that arrives %s its end is entered",
    async (order) => {
      const { dispatcher, driver, truck, shift, detail } = await onShift();
      const job = await scheduleJob(dispatcher, driver, truck);
      await moveJob(driver, job, "accepted");
      server.clock.advance(20 * HOUR);
      const steps = [
        () => moveJob(driver, job, "at_pickup", { at: hoursIn(6) }),
        () => endShift(dispatcher, shift, { endAt: hoursIn(4), reason: "Best guess" }),
      ];
      for (const step of order === "before" ? steps : steps.reverse()) await step();
      expect(await detail()).toMatchObject({ flags: ["conflict"], lastJobStepAt: hoursIn(6) });

      await endShift(dispatcher, shift, { endAt: hoursIn(7), reason: "Spoke to the driver" });
      expect((await detail()).flags).toEqual([]);
      expect(await dispatcher.list("/alerts?kind=shift_conflict&open=true")).toEqual([]);
    },
  );

  it("does not conflict with a job accepted from home after its end", async () => {
    const { dispatcher, driver, truck, shift, detail } = await onShift();
    const job = await scheduleJob(dispatcher, driver, truck);
    server.clock.advance(20 * HOUR);
    await endShift(dispatcher, shift, { endAt: hoursIn(4), reason: "Forgot to end it" });
    await moveJob(driver, job, "accepted", { at: hoursIn(12) });
    expect((await detail()).flags).toEqual([]);
  });

  it("keeps the driver's own end that syncs after the office entered another", async () => {
    const { admin, dispatcher, driver, shift, tryEnd, detail } = await onShift();
    server.clock.advance(20 * HOUR);
    await endShift(dispatcher, shift, { endAt: hoursIn(4), reason: "Best guess" });
    expect((await tryEnd(driver, { endAt: hoursIn(5), previousEndAt: null })).code).toBe(
      "shift_already_ended",
    );
    expect(await detail()).toMatchObject({ endAt: hoursIn(4), flags: ["conflict"] });
    expect(await admin.list("/refused-records")).toMatchObject([{ at: hoursIn(5) }]);
  });
});
