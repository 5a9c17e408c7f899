import { randomUUID } from "node:crypto";
import type { DriverLog, WorkRestEntry, WorkRestLog } from "@tjd/core/contracts/fatigue";
import { readLog } from "@tjd/core/fatigue/log";
import { iso } from "@tjd/core/time/iso";
import { DAY, HOUR, MINUTE } from "@tjd/core/time/units";
import { describe, expect, it } from "vitest";
import { addPerson, signUpFirm, staffedFirm } from "../accounts/testing";
import { endShift, startShift } from "../shifts/testing";
import { serverForFile } from "../testing/server-for-file";
import { addVehicle } from "../vehicles/testing";
import { recordWork, startRest, startWork } from "./testing";

const server = await serverForFile({ now: "2027-06-07T18:00:00+10:00" });
const ago = (duration: number) => server.now() - duration;
const restAmendment = (startAt: number) => ({
  kind: "rest",
  startAt: iso(startAt),
  endAt: iso(startAt + 30 * MINUTE),
  reason: "Forgot to tap Start break",
});

describe("an entry", () => {
  it("is stored once however often it is sent, and may name a shift that has not arrived", async () => {
    const { driver } = await staffedFirm(server);
    const entry = {
      id: randomUUID(),
      shiftId: randomUUID(),
      kind: "work",
      startAt: iso(ago(HOUR)),
    };
    await driver.post("/work-rest-entries", entry);
    await driver.post("/work-rest-entries", entry);
    expect(await driver.list(`/work-rest-entries?shiftId=${entry.shiftId}`)).toMatchObject([entry]);
  });

  it("is refused when it ends before it starts, or takes another driver's id", async () => {
    const { admin, driver } = await staffedFirm(server);
    const backwards = { kind: "rest", startAt: iso(ago(0)), endAt: iso(ago(HOUR)) };
    expect((await driver.send("POST", "/work-rest-entries", backwards)).body).toMatchObject({
      field: "endAt",
    });
    const { id } = await startWork(await addPerson(admin, "driver"));
    const copy = await driver.send("POST", "/work-rest-entries", {
      id,
      kind: "rest",
      startAt: iso(ago(0)),
    });
    expect(copy.body.code).toBe("id_taken");
  });

  it("dated ahead is flagged, and counts when its time comes", async () => {
    const { driver, admin } = await staffedFirm(server);
    expect(await startWork(driver, ago(-HOUR))).toMatchObject({ clockFlag: "future" });
    expect(await admin.list("/fatigue/drivers")).toMatchObject([{ state: "off" }]);
    for (const wait of [HOUR, 6 * HOUR]) {
      server.clock.advance(wait);
      await server.sweep();
    }
    expect(await admin.list("/fatigue/breaches")).toHaveLength(1);
  });

  it("from long ago neither leaks work into the pull nor is forgotten while still in force", async () => {
    const { admin, driver } = await staffedFirm(server);
    const work = async () => readLog(await driver.get<WorkRestLog>("/me/workset")).record.work;
    const shift = await startShift(driver, await addVehicle(admin), {
      startAt: iso(ago(40 * DAY)),
    });
    await startWork(driver, ago(40 * DAY - HOUR));
    await endShift(driver, shift, { endAt: iso(ago(40 * DAY - 2 * HOUR)) });
    expect(await work()).toEqual([]);
    await startWork(driver, ago(30 * DAY));
    const firstDay = Math.floor(ago(28 * DAY) / DAY) * DAY;
    expect(await work()).toEqual([{ start: firstDay, end: Infinity }]);
  });
});

describe("an amendment", () => {
  it("keeps the original and the breach that it clears, and tells the driver", async () => {
    const { driver, compliance } = await staffedFirm(server);
    const original = await recordWork(driver, ago(8 * HOUR), ago(2 * HOUR));
    await compliance.post("/work-rest-amendments", {
      ...restAmendment(ago(5 * HOUR)),
      driverId: driver.id,
    });

    const { workRest, fatigue } = await driver.get<WorkRestLog>("/me/workset");
    expect(workRest).toMatchObject([original, { source: "amended", byName: "Connie Compliance" }]);
    expect(fatigue.breaches).toMatchObject([{ rule: "5.5h", clearedBy: "amendment" }]);
    expect(await driver.list("/alerts?kind=work_amended")).toMatchObject([
      { message: expect.stringContaining("Forgot to tap Start break") },
    ]);
    expect(await compliance.list("/alerts?kind=fatigue_breach&open=true")).toEqual([]);
  });

  it("needs a reason, and reaches back only seven days for a driver", async () => {
    const { driver, compliance } = await staffedFirm(server);
    const send = (body: object) => driver.send("POST", "/work-rest-amendments", body);
    expect((await send({ ...restAmendment(ago(DAY)), reason: " " })).status).toBe(400);
    expect((await send(restAmendment(ago(8 * DAY)))).body.code).toBe("amendment_too_old");
    expect((await send({ ...restAmendment(ago(8 * DAY)), madeAt: iso(ago(2 * DAY)) })).status).toBe(
      200,
    );
    await compliance.post("/work-rest-amendments", {
      ...restAmendment(ago(400 * DAY)),
      driverId: driver.id,
    });
    const log = await compliance.get<DriverLog>(
      `/fatigue/drivers/${driver.id}?until=${iso(ago(399 * DAY))}`,
    );
    expect(log.workRest).toMatchObject([{ startAt: iso(ago(400 * DAY)) }]);
  });

  it("of one's own older record is self-approved only when nobody else may make it", async () => {
    const { admin } = await staffedFirm(server);
    const both = await addPerson(admin, "driver", { extraRoles: ["compliance"] });
    const refused = await both.send("POST", "/work-rest-amendments", restAmendment(ago(9 * DAY)));
    expect(refused.body.code).toBe("own_approval");
    const owner = await signUpFirm(server, { drives: true });
    const made = await owner.post<WorkRestEntry>(
      "/work-rest-amendments",
      restAmendment(ago(9 * DAY)),
    );
    expect(made.selfApproved).toBe(true);
  });
});

it("counts work declared for another firm, and confirms the history", async () => {
  const { driver, admin } = await staffedFirm(server);
  expect(await admin.list("/fatigue/drivers")).toMatchObject([
    { level: "unknown", workLeftMin: 315 },
  ]);
  const work = [{ startAt: iso(ago(5 * HOUR)), endAt: iso(ago(15 * MINUTE)) }];
  await driver.post("/rest-declarations", {
    startAt: iso(ago(14 * DAY)),
    endAt: iso(ago(0)),
    work,
  });
  expect(await admin.list("/fatigue/drivers")).toMatchObject([{ level: "ok", workLeftMin: 165 }]);
});

it("shows work and rest only to the driver and their own office", async () => {
  const { admin, driver, dispatcher } = await staffedFirm(server);
  const other = await addPerson(admin, "driver");
  const outsider = (await staffedFirm(server)).admin;
  await recordWork(driver, ago(8 * HOUR), ago(2 * HOUR));
  await startRest(driver);
  const amendment = { ...restAmendment(ago(5 * HOUR)), driverId: driver.id };

  expect(await dispatcher.list(`/work-rest-entries?driverId=${driver.id}`)).toHaveLength(2);
  expect((await dispatcher.send("POST", "/work-rest-amendments", amendment)).status).toBe(403);
  expect((await other.send("GET", "/fatigue/drivers")).status).toBe(403);
  for (const person of [other, outsider]) {
    expect(await person.list(`/work-rest-entries?driverId=${driver.id}`)).toEqual([]);
    expect(await person.list(`/fatigue/breaches?driverId=${driver.id}`)).toEqual([]);
    expect((await person.send("GET", `/fatigue/drivers/${driver.id}`)).status).toBe(404);
    expect(
      (await person.send("PATCH", `/fatigue/drivers/${driver.id}`, { writtenDiary: true })).status,
    ).toBe(404);
    expect((await person.send("POST", "/work-rest-amendments", amendment)).status).toBe(404);
  }
});

describe("settings", () => {
  it("take looser limits only with a reason and from a fresh copy", async () => {
    const { compliance, dispatcher } = await staffedFirm(server);
    const patch = (body: object) => compliance.send("PATCH", "/fatigue/limits", body);
    expect((await patch({ workIn24hMin: 780 })).body).toMatchObject({ field: "reason" });
    expect((await patch({ workIn8hMin: 480, reason: "No rest at all" })).status).toBe(400);
    expect((await patch({ workIn24hMin: 780, reason: "Trial", version: 0 })).body).toMatchObject({
      custom: true,
      changes: [{ reason: "Trial", byName: "Connie Compliance" }],
    });
    expect((await patch({ workIn24hMin: 700, version: 0 })).body.code).toBe("stale_edit");
    expect((await dispatcher.send("PATCH", "/fatigue/limits", { rolling24h: false })).status).toBe(
      403,
    );
  });

  it("let a driver switch their diary, and compliance set their base", async () => {
    const { driver, compliance } = await staffedFirm(server);
    const path = `/fatigue/drivers/${driver.id}`;
    await driver.patch(path, { writtenDiary: true });
    expect((await driver.send("PATCH", path, { baseZone: "Australia/Perth" })).status).toBe(403);
    await compliance.patch(path, { baseZone: "Australia/Perth" });
    expect(await driver.get("/me/workset")).toMatchObject({
      fatigue: { zone: "Australia/Perth", writtenDiary: true },
    });
  });
});
