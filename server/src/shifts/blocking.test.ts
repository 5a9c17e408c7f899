import type { Alert } from "@tjd/core/contracts/alerts";
import type { Defect, Shift, ShiftDetail } from "@tjd/core/contracts/shifts";
import type { Firm } from "@tjd/core/contracts/workset";
import { iso } from "@tjd/core/time/iso";
import { HOUR, MINUTE } from "@tjd/core/time/units";
import { describe, expect, it } from "vitest";
import { addPerson, signUpFirm } from "../accounts/testing";
import { readBack } from "../read-back/testing";
import type { Person } from "../testing/person";
import { serverForFile } from "../testing/server-for-file";
import { addTrailer, addVehicle } from "../vehicles/testing";
import {
  endShift,
  firmWithTruck,
  overrideShift,
  reportDefect,
  startShift,
  swapTrailers,
} from "./testing";

const server = await serverForFile();
const later = (): void => server.clock.advance(MINUTE);

describe("a critical fail", () => {
  it("blocks that driver, is overridden for that shift only, and blocks others until cleared", async () => {
    const { admin, compliance, dispatcher, driver, truck } = await firmWithTruck(server);
    const shift = await startShift(driver, truck, { failing: ["brakes"] });
    expect(shift.status).toBe("blocked");
    expect(await dispatcher.list("/alerts?open=true")).toMatchObject([
      { kind: "critical_fail", refId: shift.id },
    ]);

    expect(await overrideShift(dispatcher, shift, "To the workshop only")).toMatchObject({
      status: "open",
      override: { route: "person", byName: "Des Dispatcher", note: "To the workshop only" },
    });
    expect(await dispatcher.list("/alerts?open=true")).toEqual([]);

    later();
    const next = await addPerson(admin, "driver");
    expect((await startShift(next, truck)).blocks).toMatchObject([{ cause: "open_defect" }]);
    const defects = await compliance.list<Defect>("/defects?open=true");
    expect(defects).toHaveLength(1);

    const clear = (person: Person) =>
      person.send("PATCH", `/defects/${defects[0]!.id}`, { clearedNote: "New pads" });
    expect((await clear(dispatcher)).status).toBe(403);
    expect((await clear(compliance)).body).toMatchObject({ clearedByName: "Connie Compliance" });
    expect((await clear(admin)).body.code).toBe("defect_already_cleared");
    later();
    expect((await startShift(next, truck)).status).toBe("open");
  });

  it("stays on record, with its alert, when the driver checks another vehicle", async () => {
    const { admin, driver, truck } = await firmWithTruck(server);
    const blocked = await startShift(driver, truck, { failing: ["steering"] });
    later();
    expect(await startShift(driver, await addVehicle(admin))).toMatchObject({
      status: "open",
      flags: [],
    });
    expect(await admin.get(`/shifts/${blocked.id}`)).toMatchObject({
      ending: "abandoned",
      blocks: blocked.blocks,
    });
    expect(await admin.list("/alerts?open=true")).toMatchObject([{ refId: blocked.id }]);
    expect(
      (await admin.send("POST", "/shift-overrides", { shiftId: blocked.id, note: "Fine" })).body
        .code,
    ).toBe("shift_not_blocked");
  });

  it("about the driver blocks each new attempt until it is overridden", async () => {
    const { admin, driver, truck } = await firmWithTruck(server);
    await startShift(driver, truck, { failing: ["fit-for-duty"] });
    later();
    const second = await startShift(driver, await addVehicle(admin));
    expect(second.blocks).toMatchObject([{ cause: "earlier_attempt", vehicleId: null }]);
    expect(await admin.list("/defects")).toEqual([]);

    await endShift(driver, second);
    expect((await overrideShift(admin, second)).status).toBe("closed");
    later();
    expect((await startShift(driver, truck)).status).toBe("open");
  });
});

describe("an override", () => {
  it("needs an approver of that firm, a note, and someone other than the driver", async () => {
    const { admin, driver, truck } = await firmWithTruck(server);
    const managerWhoDrives = await addPerson(admin, "dispatcher", { extraRoles: ["driver"] });
    const { id: shiftId } = await startShift(driver, truck, { failing: ["tyres"] });
    const own = await startShift(managerWhoDrives, truck);
    const codeOf = async (person: Person, body: object) =>
      (await person.send("POST", "/shift-overrides", body)).body.code;

    expect(await codeOf(driver, { shiftId, note: "Looks fine" })).toBe("not_allowed");
    expect(await codeOf(admin, { shiftId, note: " " })).toBe("reason_required");
    expect(await codeOf(await signUpFirm(server), { shiftId, note: "Go" })).toBe("not_found");
    expect(await codeOf(managerWhoDrives, { shiftId: own.id, note: "Go" })).toBe("own_approval");
  });

  it("reads self-approved for an owner-driver", async () => {
    const owner = await signUpFirm(server, { drives: true });
    const shift = await startShift(owner, await addVehicle(owner), { failing: ["lights"] });
    expect((await overrideShift(owner, shift)).override?.route).toBe("self");
  });

  it("by read-back code is in the name of whoever issued it, at the driver's time", async () => {
    const { dispatcher, driver, truck } = await firmWithTruck(server);
    const { id: shiftId, checkId } = await startShift(driver, truck, { failing: ["lights"] });
    const proof = await readBack(dispatcher, driver, "shift", checkId);
    const at = iso(server.now());
    server.clock.advance(HOUR);
    expect(await driver.post("/shift-overrides", { shiftId, checkId, proof, at })).toMatchObject({
      status: "open",
      override: { route: "code", byName: "Des Dispatcher", at },
    });
  });

  it("by a code that nobody issued leaves the shift blocked and raises a conflict", async () => {
    const { admin, driver, truck } = await firmWithTruck(server);
    const { id: shiftId } = await startShift(driver, truck, { failing: ["lights"] });
    const reply = await driver.send("POST", "/shift-overrides", {
      shiftId,
      proof: { round: 0, code: "123456" },
    });
    expect(reply.body.code).toBe("shift_code_not_issued");
    expect(await admin.get(`/shifts/${shiftId}`)).toMatchObject({
      status: "blocked",
      flags: ["conflict"],
    });
  });
});

describe("a trailer swap", () => {
  function swap(driver: Person, shift: Shift, trailerIds: string[], failing: string[] = []) {
    later();
    return swapTrailers(driver, shift, trailerIds, { failing });
  }

  it("asks only about the trailer just coupled, and its fail blocks the shift", async () => {
    const { admin, driver, truck } = await firmWithTruck(server);
    const [lead, rear] = [await addTrailer(admin), await addTrailer(admin)];
    const started = await startShift(driver, truck, { trailerIds: [lead.id] });
    const blocked = await swap(driver, started, [lead.id, rear.id], ["coupling"]);
    expect(blocked).toMatchObject({ status: "blocked", blocks: [{ vehicleId: rear.id }] });
    expect(await admin.list("/defects")).toMatchObject([{ vehicleRego: rear.rego }]);

    const { checklists } = await admin.get<ShiftDetail>(`/shifts/${started.id}`);
    expect(new Set(checklists[1]!.answers.map(({ vehicleId }) => vehicleId))).toEqual(
      new Set([rear.id]),
    );
    expect((await swap(driver, blocked, [lead.id])).status).toBe("blocked");
  });

  it("cannot be unblocked by the code or the note given for an earlier check", async () => {
    const { admin, driver, truck } = await firmWithTruck(server);
    const first = await startShift(driver, truck, { failing: ["lights"] });
    const proof = await readBack(admin, driver, "shift", first.checkId);
    await driver.post("/shift-overrides", { shiftId: first.id, proof });
    await swap(driver, first, [(await addTrailer(admin)).id], ["coupling"]);

    expect(
      (await driver.send("POST", "/shift-overrides", { shiftId: first.id, proof })).status,
    ).toBe(409);
    const stale = await admin.send("POST", "/shift-overrides", {
      shiftId: first.id,
      checkId: first.checkId,
      note: "Go",
    });
    expect(stale.body.code).toBe("stale_edit");
  });
});

describe("a reported defect", () => {
  it("reaches the office and every driver's device, and blocks only later shifts", async () => {
    const { admin, driver, truck } = await firmWithTruck(server);
    const [early, next] = [await addPerson(admin, "driver"), await addPerson(admin, "driver")];
    const shift = await startShift(driver, truck);
    server.clock.advance(HOUR);
    const defect = await reportDefect(driver, truck);

    expect(defect.shiftId).toBe(shift.id);
    expect(await admin.list<Alert>("/alerts")).toMatchObject([
      { kind: "critical_fail", refId: defect.id },
    ]);
    expect((await next.get<Firm>("/me/firm")).defects).toEqual([
      expect.not.objectContaining({ openedByName: expect.anything() }),
    ]);
    expect((await admin.get<Shift>(`/shifts/${shift.id}`)).status).toBe("open");
    expect((await startShift(early, truck, { startAt: shift.startAt })).status).toBe("open");
    expect((await startShift(next, truck)).status).toBe("blocked");
  });
});

it("puts a defect that the office reports in the audit log", async () => {
  const { compliance, truck } = await firmWithTruck(server);
  const { id } = await reportDefect(compliance, truck);
  expect(await compliance.list(`/audit-entries?subjectId=${id}`)).toMatchObject([
    { action: "reported" },
  ]);
});
