import type { Alert } from "@tjd/core/contracts/alerts";
import type { FatigueStatus, FatigueBreach } from "@tjd/core/contracts/fatigue";
import { iso } from "@tjd/core/time/iso";
import { HOUR, MINUTE } from "@tjd/core/time/units";
import { describe, expect, it } from "vitest";
import { staffedFirm } from "../accounts/testing";
import { endShift, startShift } from "../shifts/testing";
import { serverForFile } from "../testing/server-for-file";
import { addVehicle } from "../vehicles/testing";
import { BACKLOG_WAIT } from "./recheck";
import { confirmHistory, startRest, startWork } from "./testing";

const server = await serverForFile({ now: "2027-06-07T06:00:00+10:00" });

async function onShift(vehicle = {}) {
  const firm = await staffedFirm(server);
  await confirmHistory(firm.driver);
  const shift = await startShift(firm.driver, await addVehicle(firm.admin, vehicle));
  const start = server.now();
  const at = (minutes: number) => start + minutes * MINUTE;
  return {
    ...firm,
    shift,
    at,
    /** Moves to that many minutes into the shift, and sweeps. */
    async reach(minutes: number, phone: "online" | "silent" = "online") {
      server.clock.advance(at(minutes) - server.now());
      if (phone === "online") await firm.driver.get("/me/workset");
      await server.sweep();
    },
    alerts: async (kinds = "fatigue_warning,fatigue_breach") =>
      (await firm.dispatcher.list<Alert>(`/alerts?kind=${kinds}`)).reverse(),
    breaches: () => firm.dispatcher.list<FatigueBreach>("/fatigue/breaches"),
    fatigueStatus: async () => (await firm.dispatcher.list<FatigueStatus>("/fatigue/drivers"))[0]!,
  };
}

const states = (alerts: Alert[]) => alerts.map(({ detail }) => detail.state);

describe("unbroken work", () => {
  it("raises each warning once, then one alert that goes from reached to exceeded", async () => {
    const { reach, alerts, breaches, at, driver } = await onShift();
    await reach(284);
    expect(await alerts()).toEqual([]);
    for (const minutes of [285, 290, 305, 315]) await reach(minutes);
    await Promise.all([server.sweep(), server.sweep()]);
    expect(states(await alerts())).toEqual(["30min", "10min", "reached"]);
    expect(await breaches()).toEqual([]);

    await reach(316);
    await reach(330);
    const raised = await alerts();
    expect(raised.map(({ resolvedAt }) => resolvedAt === null)).toEqual([false, false, true]);
    expect(raised[2]).toMatchObject({
      kind: "fatigue_breach",
      occurredAt: iso(at(315)),
      detail: { basis: "law", state: "exceeded", unconfirmed: false },
    });
    expect(await breaches()).toMatchObject([
      { rule: "5.5h", at: iso(at(315)), measured: 330, risk: "minor" },
    ]);
    expect(await driver.list("/alerts?kind=fatigue_breach")).toHaveLength(1);
  });

  it("that arrives late raises only the most urgent alert, dated when it happened", async () => {
    const { admin, driver } = await staffedFirm(server);
    const startAt = server.now() - 6 * HOUR;
    await startShift(driver, await addVehicle(admin), { startAt: iso(startAt) });
    expect(await admin.list("/alerts?kind=fatigue_warning,fatigue_breach")).toMatchObject([
      {
        kind: "fatigue_breach",
        occurredAt: iso(startAt + 315 * MINUTE),
        createdAt: iso(server.now()),
      },
    ]);
  });

  it("raises nothing once a break or the end of the shift stops the clock", async () => {
    const { reach, alerts, fatigueStatus, driver, shift } = await onShift();
    await reach(240);
    await startRest(driver);
    await reach(255);
    expect(await fatigueStatus()).toMatchObject({ state: "break", workLeftMin: 210, level: "ok" });
    await startWork(driver);
    await reach(400);
    await endShift(driver, shift);
    await reach(900);
    expect(await alerts()).toEqual([]);
    expect(await fatigueStatus()).toMatchObject({ state: "off", workLeftMin: 315 });
  });

  it("in a light vehicle is a company matter", async () => {
    const { reach, alerts, breaches } = await onShift({ type: "light" });
    await reach(320);
    expect((await alerts())[0]).toMatchObject({
      message: expect.stringContaining("not an HVNL breach"),
    });
    expect(await breaches()).toMatchObject([{ basis: "company", risk: null }]);
  });
});

describe("a limit", () => {
  it("that is only reached resolves once the rest after it is over", async () => {
    const { reach, alerts, breaches, driver } = await onShift();
    await reach(315);
    await startRest(driver);
    await reach(329);
    expect(await alerts("fatigue_breach")).toMatchObject([
      { detail: { state: "reached" }, resolution: null },
    ]);
    await reach(330);
    expect(await alerts("fatigue_breach")).toMatchObject([{ resolution: "Rest taken" }]);
    await startWork(driver);
    await reach(340);
    expect(await alerts("fatigue_breach")).toHaveLength(1);
    expect(await breaches()).toEqual([]);
  });

  it("that is reached as the shift ends resolves too", async () => {
    const { reach, alerts, driver, shift } = await onShift();
    await reach(315);
    await endShift(driver, shift);
    await reach(400, "silent");
    expect(await alerts("fatigue_breach")).toMatchObject([{ resolution: "Rest taken" }]);
  });

  it("whose rest is cut short gives way to a breach", async () => {
    const { reach, alerts, driver } = await onShift();
    await reach(315);
    await startRest(driver);
    await reach(320);
    await startWork(driver);
    await reach(325);
    expect(await alerts("fatigue_breach")).toMatchObject([
      { resolution: "Work began again before the rest was over" },
      { detail: { state: "exceeded" }, resolution: null },
    ]);
  });

  it("that is exceeded needs acknowledging as that, and stays open through the rest", async () => {
    const { reach, alerts, dispatcher, driver } = await onShift();
    const open = () => dispatcher.list("/alerts?open=true");
    await reach(315);
    const acknowledge = async () =>
      dispatcher.patch(`/alerts/${(await alerts("fatigue_breach"))[0]!.id}`, {});
    await acknowledge();
    await reach(320);
    await startRest(driver);
    await reach(400);
    await startWork(driver);
    expect(await open()).toMatchObject([{ detail: { state: "exceeded" } }]);
    await acknowledge();
    await reach(405);
    expect(await open()).toEqual([]);
  });
});

describe("a silent phone's breach", () => {
  const fromApp = () => ({ "device-time": iso(server.now()) });

  it("reads unconfirmed, then is confirmed when the phone syncs with no break", async () => {
    const { reach, alerts, fatigueStatus } = await onShift();
    await reach(320, "silent");
    expect(await alerts()).toMatchObject([
      { message: expect.stringMatching(/Unconfirmed, no contact since \w+/) },
    ]);
    expect(await fatigueStatus()).toMatchObject({ level: "limit", silent: true });
    await reach(321);
    expect(await alerts()).toMatchObject([{ detail: { unconfirmed: false }, resolvedAt: null }]);
  });

  it("clears when its breaks sync, with no false alert from half a backlog", async () => {
    const { reach, alerts, breaches, driver, at } = await onShift();
    await reach(600, "silent");
    for (const [kind, minutes] of [
      ["rest", 120],
      ["work", 140],
      ["rest", 400],
      ["work", 460],
    ] as const) {
      await driver.post("/work-rest-entries", { kind, startAt: iso(at(minutes)) }, fromApp());
      await server.sweep();
    }
    server.clock.advance(BACKLOG_WAIT);
    await server.sweep();
    expect(await alerts()).toMatchObject([{ resolution: expect.stringMatching(/^Cleared/) }]);
    expect((await breaches()).map(({ clearedBy }) => clearedBy)).toEqual([
      "late_entry",
      "late_entry",
    ]);
  });

  it("stands when the break that syncs was only 14 minutes", async () => {
    const { reach, alerts, driver, at } = await onShift();
    await reach(320, "silent");
    await driver.post("/work-rest-entries", { kind: "rest", startAt: iso(at(120)) }, fromApp());
    await driver.post("/work-rest-entries", { kind: "work", startAt: iso(at(134)) }, fromApp());
    await reach(321);
    expect(await alerts()).toMatchObject([{ detail: { unconfirmed: false }, resolvedAt: null }]);
  });

  it("is cleared by amendment when the office corrects the end of the shift", async () => {
    const { reach, alerts, breaches, dispatcher, shift, at } = await onShift();
    await reach(400, "silent");
    await endShift(dispatcher, shift, { endAt: iso(at(240)), reason: "Forgot to end the shift" });
    expect(await alerts()).toMatchObject([{ resolution: "Cleared by amendment" }]);
    expect(await breaches()).toMatchObject([{ clearedBy: "amendment" }]);
  });
});

it("applies a changed limit to work under way, and alerts again at the law's", async () => {
  const { reach, alerts, compliance, driver } = await onShift();
  await reach(60);
  await compliance.patch("/fatigue/limits", { workIn5h30Min: 240 });
  expect(await driver.get("/me/workset")).toMatchObject({
    fatigue: { limits: [{ limits: { workIn5h30Min: 240 } }] },
  });
  for (const minutes of [61, 240, 315]) await reach(minutes);
  expect(await alerts("fatigue_breach")).toMatchObject([
    {
      detail: { basis: "company" },
      message: expect.stringContaining("Standard hours allowed 1 h 15 min more"),
    },
    { detail: { basis: "law", state: "reached" } },
  ]);
});
