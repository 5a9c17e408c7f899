import { MINUTE } from "@tjd/core/time/units";
import { randomUUID } from "node:crypto";
import { describe, expect, it } from "vitest";
import { addPerson, signUpFirm } from "../accounts/testing";
import { approveLoad, checkLoad, firmAtPickup, rejectLoad } from "../loads/testing";
import {
  endShift,
  firmWithTruck,
  overrideShift,
  reportDefect,
  startShift,
} from "../shifts/testing";
import { serverForFile } from "../testing/server-for-file";
import { addVehicle } from "../vehicles/testing";
import { readBack, requestNumberOf } from "./testing";

const server = await serverForFile();
const STEERING = { text: "Steering wanders" };

async function phoneCall({ dispatcher, driver }, purpose, id: string = randomUUID()) {
  const request = {
    driverId: driver.id,
    requestNumber: await requestNumberOf(driver, purpose, id),
  };
  const look = (more = {}) =>
    dispatcher.get(`/code-requests?${new URLSearchParams({ ...request, ...more })}`);
  const issue = async (shown?, more = {}) =>
    (await dispatcher.send("POST", "/codes", { ...request, note: "By phone", shown, ...more }))
      .body;
  const issueFor = async (truck) => issue((await look({ unitIds: truck.id })).shift);
  const enter = async ({ code }) =>
    (await driver.send("POST", "/shift-overrides", { shiftId: id, proof: { round: 0, code } }))
      .body;
  return { id, look, issue, issueFor, enter };
}

describe("a code for a shift", () => {
  it("lifts the failed light, and not a defect that nobody on the call knew of", async () => {
    const { admin, dispatcher, driver, truck } = await firmWithTruck(server);
    await reportDefect(admin, truck, STEERING);
    const id = randomUUID();
    const proof = await readBack(dispatcher, driver, "shift", id);
    await startShift(driver, truck, { id, failing: ["lights"] });
    expect(await driver.post("/shift-overrides", { shiftId: id, proof })).toMatchObject({
      status: "blocked",
      blocks: [STEERING],
    });
    expect(await driver.list("/alerts?kind=shift_changed")).toMatchObject([
      { message: expect.stringContaining("still blocked by “Steering wanders”") },
    ]);
  });

  it("lifts a defect that the approver was shown, and none reported since", async () => {
    const firm = await firmWithTruck(server);
    const { admin, driver, truck } = firm;
    await reportDefect(admin, truck, STEERING);
    const { id, look, issueFor, enter } = await phoneCall(firm, "shift");
    expect((await look({ unitIds: truck.id })).shift.blocks).toMatchObject([STEERING]);
    const code = await issueFor(truck);
    await reportDefect(admin, truck, { text: "Cracked rim" });
    await startShift(driver, truck, { id, failing: ["lights"] });
    expect((await enter(code)).blocks).toMatchObject([{ text: "Cracked rim" }]);
  });

  it("is refused when a defect came in while the approver was typing", async () => {
    const firm = await firmWithTruck(server);
    const { look, issue } = await phoneCall(firm, "shift");
    const { shift } = await look({ unitIds: firm.truck.id });
    await reportDefect(firm.admin, firm.truck, STEERING);
    expect((await issue(shift)).code).toBe("code_request_changed");
  });

  it("lifts nothing on another truck than the one named", async () => {
    const firm = await firmWithTruck(server);
    const { id, issueFor, enter } = await phoneCall(firm, "shift");
    const code = await issueFor(await addVehicle(firm.admin));
    await startShift(firm.driver, firm.truck, { id, failing: ["lights"] });
    expect((await enter(code)).code).toBe("shift_block_unseen");
  });

  it("can be issued again for the right truck", async () => {
    const firm = await firmWithTruck(server);
    const { id, issueFor, enter } = await phoneCall(firm, "shift");
    await issueFor(await addVehicle(firm.admin));
    const code = await issueFor(firm.truck);
    await startShift(firm.driver, firm.truck, { id, failing: ["lights"] });
    expect((await enter(code)).status).toBe("open");
  });

  it("lifts what the driver found on an earlier try that was still on the phone", async () => {
    const firm = await firmWithTruck(server);
    const { id, issueFor, enter } = await phoneCall(firm, "shift");
    const code = await issueFor(firm.truck);
    server.clock.advance(MINUTE);
    await startShift(firm.driver, firm.truck, { failing: ["lights", "fit-for-duty"] });
    server.clock.advance(MINUTE);
    await startShift(firm.driver, firm.truck, { id });
    expect((await enter(code)).status).toBe("open");
  });

  it("shows an override first, and is refused once the office has ended the shift", async () => {
    const firm = await firmWithTruck(server);
    const shift = await startShift(firm.driver, firm.truck, { failing: ["brakes"] });
    const { look, issue } = await phoneCall(firm, "shift", shift.id);
    expect((await look()).shift).toMatchObject({ unitIds: [firm.truck.id], blocks: shift.blocks });
    await overrideShift(firm.compliance, shift, "Go");
    expect((await look()).settled).toMatchObject({ outcome: "approved", note: "Go" });
    await endShift(firm.compliance, shift, { reason: "Not to be driven" });
    expect((await look()).settled).toMatchObject({
      outcome: "ended",
      byName: "Connie Compliance",
      note: "Not to be driven",
    });
    expect((await issue()).code).toBe("code_check_settled");
  });
});

it("an owner's own override covers only the blocks on their phone", async () => {
  const owner = await signUpFirm(server, { drives: true });
  const truck = await addVehicle(owner);
  await reportDefect(await addPerson(owner, "driver"), truck, STEERING);
  const shift = await startShift(owner, truck, { failing: ["lights"] });
  const blocks = shift.blocks.filter(({ cause }) => cause === "failed_item");
  expect(
    await owner.post("/shift-overrides", { shiftId: shift.id, note: "Daylight", blocks }),
  ).toMatchObject({ status: "blocked", blocks: [STEERING] });
});

describe("a code for a load check", () => {
  it("that was rejected shows the rejection, and is refused", async () => {
    const dock = await firmAtPickup(server);
    const { look, issue } = await phoneCall(
      dock,
      "load",
      (await checkLoad(dock.driver, dock.job)).id,
    );
    await rejectLoad(dock.compliance, dock.job, "Two straps short");
    expect((await look()).settled).toMatchObject({
      outcome: "rejected",
      byName: "Connie Compliance",
      note: "Two straps short",
    });
    expect(await issue()).toMatchObject({
      code: "code_check_settled",
      reason: expect.stringMatching(/rejected.*Two straps short/),
    });
  });

  it("is refused once replaced, and given when approved, as the phone may not have heard", async () => {
    const dock = await firmAtPickup(server);
    const first = await phoneCall(dock, "load", (await checkLoad(dock.driver, dock.job)).id);
    const second = await phoneCall(dock, "load", (await checkLoad(dock.driver, dock.job)).id);
    await approveLoad(dock.compliance, dock.job);
    expect((await first.issue()).code).toBe("code_check_settled");
    expect((await second.issue()).code).toMatch(/^\d{6}$/);
  });

  it("says so when the office's copy has a failure that the phone's has not", async () => {
    const dock = await firmAtPickup(server);
    const { id } = await checkLoad(dock.driver, dock.job, { failing: ["restraint"] });
    const { look } = await phoneCall(dock, "load", id);
    expect((await look()).missesFailure).toBe(true);
    await dock.dispatcher.patch(`/jobs/${dock.job.id}`, { weightKg: 4_300 });
    expect(await look()).toMatchObject({ missesFailure: true, settled: { outcome: "voided" } });
  });

  it("is refused when it was voided after the approver looked, until they look again", async () => {
    const dock = await firmAtPickup(server);
    const { issue } = await phoneCall(dock, "load", (await checkLoad(dock.driver, dock.job)).id);
    await dock.admin.patch(`/jobs/${dock.job.id}`, { dangerousGoods: true });
    expect((await issue(undefined, { seenOutcome: null })).code).toBe("code_request_changed");
    expect((await issue(undefined, { seenOutcome: "voided" })).code).toMatch(/^\d{6}$/);
  });

  it("is refused when it arrives with a failure after the approver looked", async () => {
    const dock = await firmAtPickup(server);
    const { id } = await checkLoad(dock.driver, dock.job, { failing: ["restraint"] });
    const { issue } = await phoneCall(dock, "load", id);
    expect((await issue(undefined, { seenOutcome: null })).code).toBe("code_request_changed");
  });
});
