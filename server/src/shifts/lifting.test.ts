import { iso } from "@tjd/core/time/iso";
import { MINUTE } from "@tjd/core/time/units";
import { describe, expect, it } from "vitest";
import { addPerson, signUpFirm } from "../accounts/testing";
import { firmAtPickup, loadJob } from "../loads/testing";
import { serverForFile } from "../testing/server-for-file";
import { addTrailer, addVehicle } from "../vehicles/testing";
import {
  endShift,
  firmWithTruck,
  reportDefect,
  shiftRequest,
  startShift,
  swapTrailers,
} from "./testing";

const server = await serverForFile();
const later = () => server.clock.advance(MINUTE);
const reread = (person, shift) => person.get(`/shifts/${shift.id}`);
const depart = (driver, job, at = server.now()) =>
  driver.send("POST", "/job-events", { jobId: job.id, status: "in_transit", at: iso(at) });

async function clear(person, words: RegExp) {
  const defect = (await person.list("/defects?open=true")).find(({ text }) => words.test(text));
  return person.send("PATCH", `/defects/${defect.id}`, { clearedNote: "Repaired" });
}

describe("clearing a defect", () => {
  it("opens each shift that waits on it, as an override with its note, and tells the driver", async () => {
    const { admin, compliance, driver, truck } = await firmWithTruck(server);
    const next = await addPerson(admin, "driver");
    await startShift(driver, truck, { failing: ["brakes"] });
    await startShift(next, truck);
    await clear(compliance, /Brakes/);
    for (const person of [driver, next]) {
      expect((await person.get("/me/workset")).shifts).toMatchObject([
        { status: "open", blocks: [], override: { byName: "Connie Compliance", note: "Repaired" } },
      ]);
      expect(await person.list("/alerts?kind=shift_changed")).toMatchObject([
        { message: expect.stringMatching(/cleared “Brakes.*Repaired/) },
      ]);
    }
    expect(await admin.list("/alerts?open=true")).toEqual([]);
  });

  it("lifts no other block, so the driver still cannot depart", async () => {
    const { admin, dispatcher, driver, vehicle, job } = await firmAtPickup(server);
    const shift = await startShift(driver, vehicle, { failing: ["brakes", "fit-for-duty"] });
    await loadJob(driver, dispatcher, job);
    later();
    await clear(admin, /Brakes/);
    expect(await reread(admin, shift)).toMatchObject({
      status: "blocked",
      blocks: [{ vehicleId: null }],
    });
    expect((await depart(driver, job)).body.code).toBe("departure_shift_blocked");
    expect(await admin.list("/alerts?open=true&kind=critical_fail")).toMatchObject([
      { message: expect.not.stringContaining("Brakes") },
    ]);
  });

  it("leaves the block of a second defect in the same words, and of another truck", async () => {
    const { admin, driver, truck } = await firmWithTruck(server);
    const other = await addVehicle(admin);
    await reportDefect(driver, other);
    const twins = [await reportDefect(driver, truck), await reportDefect(driver, truck)];
    const shift = await startShift(driver, truck);
    const elsewhere = await startShift(await addPerson(admin, "driver"), other);
    for (const [cleared, { id }] of twins.entries()) {
      await admin.patch(`/defects/${id}`, { clearedNote: "Repaired" });
      expect((await reread(admin, shift)).blocks).toHaveLength(1 - cleared);
    }
    expect((await reread(admin, elsewhere)).status).toBe("blocked");
  });

  it("opens the shift of a phone that had not heard, unless its driver failed the item afresh", async () => {
    const { admin, compliance, driver, truck } = await firmWithTruck(server);
    const abandoned = await startShift(driver, truck, { failing: ["brakes"] });
    await endShift(driver, abandoned);
    later();
    const start = await shiftRequest(driver, truck, { failing: ["brakes"] });
    start.checklist.answers.find(({ itemId }) => itemId === "brakes")!.prefilled = true;
    await clear(compliance, /Brakes/);
    expect(await driver.post("/shifts", start)).toMatchObject({
      status: "open",
      override: { byName: "Connie Compliance", note: "Repaired" },
    });
    expect(await reread(admin, abandoned)).toMatchObject({
      blocks: abandoned.blocks,
      override: null,
    });
    later();
    expect((await startShift(driver, truck, { failing: ["brakes"] })).status).toBe("blocked");
  });

  it("is for someone else when it would open one's own shift", async () => {
    const { admin, truck } = await firmWithTruck(server);
    const both = await addPerson(admin, "compliance", { extraRoles: ["driver"] });
    await startShift(both, truck, { failing: ["brakes"] });
    expect((await clear(both, /Brakes/)).body.code).toBe("own_approval");
    expect(await admin.list("/defects?open=true")).toHaveLength(1);

    const owner = await signUpFirm(server, { drives: true });
    const shift = await startShift(owner, await addVehicle(owner), { failing: ["brakes"] });
    await clear(owner, /Brakes/);
    expect(await reread(owner, shift)).toMatchObject({
      status: "open",
      override: { route: "self" },
    });
  });
});

describe("dropping a trailer that failed its check", () => {
  const reason = "Left in bay 4";

  it("lets the driver go on, keeps the reason, and leaves the trailer grounded and alerted", async () => {
    const { admin, dispatcher, driver, vehicle, job } = await firmAtPickup(server);
    const trailer = await addTrailer(admin);
    const started = await startShift(driver, vehicle);
    await loadJob(driver, dispatcher, job);
    later();
    const blocked = await swapTrailers(driver, started, [trailer.id], { failing: ["coupling"] });
    const whileCoupled = server.now();
    later();
    expect(await swapTrailers(driver, blocked, [], { reason })).toMatchObject({
      status: "open",
      blocks: [],
      override: null,
    });
    expect((await reread(admin, started)).events).toContainEqual(
      expect.objectContaining({
        byName: "Dana Driver",
        note: reason,
        summary: expect.stringContaining(trailer.rego),
      }),
    );
    expect(await admin.list("/alerts?open=true&kind=critical_fail")).toMatchObject([
      { message: expect.stringMatching(`${trailer.rego} unsafe to drive.*${reason}`) },
    ]);
    expect((await depart(driver, job, whileCoupled)).body.code).toBe("departure_shift_blocked");

    const onceDropped = server.now();
    later();
    expect((await swapTrailers(driver, started, [trailer.id])).status).toBe("blocked");
    expect((await depart(driver, job, onceDropped)).status).toBe(200);
  });

  it("lifts nothing about the truck, the driver or a trailer that stays", async () => {
    const { admin, driver, truck } = await firmWithTruck(server);
    const [lead, rear] = [await addTrailer(admin), await addTrailer(admin)];
    const shift = await startShift(driver, truck, {
      trailerIds: [lead.id, rear.id],
      failing: ["fit-for-duty", "brakes", "coupling"],
    });
    const { status, blocks } = await swapTrailers(driver, shift, [lead.id], { reason });
    expect(status).toBe("blocked");
    expect(new Set(blocks.map(({ vehicleId }) => vehicleId))).toEqual(
      new Set([null, truck.id, lead.id]),
    );
  });
});
