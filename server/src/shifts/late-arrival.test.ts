import type { DriverLog } from "@tjd/core/contracts/fatigue";
import { iso } from "@tjd/core/time/iso";
import { DAY, HOUR } from "@tjd/core/time/units";
import { beforeEach, describe, expect, it } from "vitest";
import { addPerson } from "../accounts/testing";
import { answerChecklist } from "../checklists/testing";
import { firmAtPickup, loadJob } from "../loads/testing";
import { serverForFile } from "../testing/server-for-file";
import { addTrailer } from "../vehicles/testing";
import { endShift, firmWithTruck, overrideShift, startShift } from "./testing";

const START = Date.parse("2027-03-10T06:00:00+10:00");
const hoursIn = (hours: number): string => iso(START + hours * HOUR);
const server = await serverForFile();
beforeEach(() => server.clock.set(START));

describe("a departure is judged by the shift as it was then", () => {
  async function loadedOnShift(failing: string[]) {
    const dock = await firmAtPickup(server);
    const { driver, dispatcher, vehicle, job } = dock;
    const shift = await startShift(driver, vehicle, { failing });
    await loadJob(driver, dispatcher, job);
    server.clock.advance(4 * HOUR);
    const departAt = (hours: number) =>
      driver.send("POST", "/job-events", {
        jobId: job.id,
        status: "in_transit",
        at: hoursIn(hours),
      });
    return { ...dock, shift, departAt };
  }

  it("passes when the block came later, though the block arrived first", async () => {
    const { admin, driver, shift, departAt } = await loadedOnShift([]);
    const trailerIds = [(await addTrailer(admin)).id];
    const checklist = await answerChecklist(driver, "shift", { trailerIds, failing: ["coupling"] });
    await driver.post("/trailer-swaps", {
      shiftId: shift.id,
      at: hoursIn(3),
      trailerIds,
      checklist,
    });
    expect((await departAt(3.5)).body.code).toBe("departure_shift_blocked");
    expect((await departAt(1)).status).toBe(200);
  });

  it("is refused when the blocked shift has since been abandoned", async () => {
    const { driver, shift, departAt } = await loadedOnShift(["brakes"]);
    await endShift(driver, shift);
    expect((await departAt(1)).body.code).toBe("departure_shift_blocked");
  });

  it("passes after an override, even on a phone whose clock is slow", async () => {
    const { dispatcher, shift, departAt } = await loadedOnShift(["brakes"]);
    await overrideShift(dispatcher, shift);
    expect((await departAt(3.9)).status).toBe(200);
  });
});

describe("an end entered by the office", () => {
  async function closedAtThreeHours() {
    const firm = await firmWithTruck(server);
    const shift = await startShift(firm.driver, firm.truck);
    server.clock.advance(10 * HOUR);
    return {
      ...firm,
      shift,
      close: () => endShift(firm.dispatcher, shift, { endAt: hoursIn(3), reason: "Not answering" }),
      resume: () =>
        firm.driver.post("/work-rest-entries", {
          shiftId: shift.id,
          kind: "work",
          startAt: hoursIn(4),
        }),
    };
  }

  it("is a conflict when the driver is on record as resuming work after it", async () => {
    const { close, resume } = await closedAtThreeHours();
    await resume();
    expect((await close()).flags).toContain("conflict");
  });

  it("still lets the driver's own late end stop their work clock", async () => {
    const { admin, driver, shift, close, resume } = await closedAtThreeHours();
    await close();
    await resume();
    const refused = await driver.send("PATCH", `/shifts/${shift.id}`, { endAt: hoursIn(6) });
    expect(refused.body.code).toBe("shift_already_ended");
    const { standing } = await admin.get<DriverLog>(`/fatigue/drivers/${driver.id}`);
    expect(standing).toMatchObject({ state: "off", since: hoursIn(6) });
  });

  it("is for someone else to make on an office person's own old shift", async () => {
    const { admin, truck } = await firmWithTruck(server);
    const both = await addPerson(admin, "compliance", { extraRoles: ["driver"] });
    const shift = await startShift(both, truck);
    await endShift(both, shift, { endAt: hoursIn(14) });
    server.clock.advance(9 * DAY);
    const shorter = { endAt: hoursIn(5), reason: "Finished early" };
    expect((await both.send("PATCH", `/shifts/${shift.id}`, shorter)).body.code).toBe(
      "own_approval",
    );
    expect(await endShift(admin, shift, shorter)).toMatchObject({ endAt: hoursIn(5) });
  });
});

it("raises a conflict for a start dated before a fail about the driver that still stands", async () => {
  const { driver, truck } = await firmWithTruck(server);
  await endShift(driver, await startShift(driver, truck, { failing: ["fit-for-duty"] }));
  expect((await startShift(driver, truck, { startAt: hoursIn(-1) })).flags).toContain("conflict");
});
