import type { DriverLog } from "@tjd/core/contracts/fatigue";
import { readLog } from "@tjd/core/fatigue/log";
import { iso } from "@tjd/core/time/iso";
import { HOUR } from "@tjd/core/time/units";
import { beforeEach, describe, expect, it } from "vitest";
import { pdfText } from "../reports/testing";
import { endShift, firmWithTruck, shiftRequest, startShift } from "../shifts/testing";
import { serverForFile } from "../testing/server-for-file";
import { confirmHistory } from "./testing";

const START = Date.parse("2027-03-10T06:00:00+10:00");
const YEAR = 365 * 24;
const hour = (hours) => iso(START + hours * HOUR);
const inHours = ({ start, end }) => [(start - START) / HOUR, (end - START) / HOUR];
const part = (kind, from, to) => ({ kind, startAt: hour(from), endAt: hour(to) });
const reason = "Forgot to end it";
const server = await serverForFile();
beforeEach(() => server.clock.set(START));

async function passTo(hours) {
  server.clock.set(START + hours * HOUR);
  await server.sweep();
}

async function rested() {
  const firm = await firmWithTruck(server);
  const { admin, driver } = firm;
  await confirmHistory(driver);
  const log = () => admin.get<DriverLog>(`/fatigue/drivers/${driver.id}`);
  return {
    ...firm,
    log,
    work: async () => readLog(await driver.get("/me/workset")).record.work.map(inHours),
    told: async () =>
      (await admin.list("/alerts?kind=work_amended&open=true")).map(({ message }) => message),
    async pdf(day = "2027-03-10") {
      const { bytes } = await admin.send(
        "GET",
        `/fatigue/drivers/${driver.id}/evidence?from=${day}&to=${day}`,
      );
      return pdfText(bytes).replace(/\s+/g, " ");
    },
    fromPhone: (method, path, body) =>
      driver.send(method, path, body, { "device-time": iso(server.now()) }),
    async takeBreak({ id: shiftId }, from, to) {
      await driver.post("/work-rest-entries", { shiftId, kind: "rest", startAt: hour(from) });
      await driver.post("/work-rest-entries", { shiftId, kind: "work", startAt: hour(to) });
    },
  };
}

describe("a corrected end", () => {
  it.each([
    ["driver", "Dana Driver"],
    ["compliance", "Connie Compliance"],
  ])("by %s is an amendment that alerts the office and keeps the breach", async (role, byName) => {
    const firm = await rested();
    const shift = await startShift(firm.driver, firm.truck);
    await passTo(6.5);
    await endShift(firm.driver, shift);
    await endShift(firm[role], shift, { endAt: hour(4.5), reason });

    const { fatigue } = await firm.log();
    expect(fatigue.shiftAmendments).toMatchObject([
      { fromAt: hour(6.5), toAt: hour(4.5), original: [part("work", 4.5, 6.5)], reason, byName },
    ]);
    expect(fatigue.breaches).toMatchObject([{ measured: 330, clearedBy: "amendment" }]);
    expect(await firm.told()).toEqual([
      expect.stringMatching(/12:30 to .*10:30\. That removes 2 h.* breach.*Forgot/),
    ]);
    const report = await firm.admin.post("/reports/run", {
      entity: "workDays",
      fields: ["workMin", "amended", "amendedBreaches"],
      filters: { driver: "Dana Driver", date: { from: "2027-03-10", to: "2027-03-10" } },
    });
    expect(report.items).toEqual([{ workMin: 270, amended: true, amendedBreaches: 1 }]);
    const pdf = await firm.pdf();
    for (const text of [
      "Shift ended Wed 10 Mar, 12:30",
      "Shift ended Wed 10 Mar, 10:30",
      "cleared by amendment: 1",
      reason,
      byName,
    ])
      expect(pdf).toContain(text);
    expect(pdf).not.toContain("within these limits");
  });

  it("keeps a breach that the server first learns of in the same backlog", async () => {
    const { driver, truck, fromPhone, log } = await rested();
    const start = await shiftRequest(driver, truck);
    await passTo(20);
    const path = `/shifts/${(await fromPhone("POST", "/shifts", start)).body.id}`;
    await fromPhone("PATCH", path, { endAt: hour(6.5) });
    await fromPhone("PATCH", path, { endAt: hour(4.5), reason, madeAt: hour(7) });
    expect((await log()).fatigue).toMatchObject({
      breaches: [{ rule: "5.5h", clearedBy: "amendment" }],
      shiftAmendments: [{ madeAt: hour(7) }],
    });
  });

  it("keeps its breach though it claims to be older than the end that it corrects", async () => {
    const { driver, truck, fromPhone, log } = await rested();
    const start = await shiftRequest(driver, truck);
    await passTo(20);
    const path = `/shifts/${(await fromPhone("POST", "/shifts", start)).body.id}`;
    await fromPhone("PATCH", path, { endAt: hour(6.5) });
    await fromPhone("PATCH", path, { endAt: hour(4.5), reason, madeAt: hour(4.5) });
    expect((await log()).fatigue.breaches).toMatchObject([{ clearedBy: "amendment" }]);
  });

  it("that was made within 7 days stands, however late it syncs", async () => {
    const { driver, truck, fromPhone } = await rested();
    const shift = await startShift(driver, truck);
    await passTo(4);
    await endShift(driver, shift);
    await passTo(9 * 24);
    const correct = (madeAt) =>
      fromPhone("PATCH", `/shifts/${shift.id}`, { endAt: hour(3), reason, madeAt });
    expect((await correct(hour(8 * 24))).body.code).toBe("shift_too_old_to_correct");
    expect((await correct(hour(6 * 24))).body.endAt).toBe(hour(3));
  });

  it("keeps a breach that it only lessens, beside what is left of it", async () => {
    const { driver, truck, log } = await rested();
    const shift = await startShift(driver, truck);
    await passTo(14);
    await endShift(driver, shift);
    await endShift(driver, shift, { endAt: hour(12.5), reason });
    const { breaches } = (await log()).fatigue;
    expect(
      breaches.filter(({ rule, basis }) => rule === "24h-work" && basis === "law"),
    ).toMatchObject([
      { risk: "critical", clearedBy: "amendment" },
      { risk: "minor", clearedBy: null },
    ]);
  });

  it("that adds work is an amendment, and alerts nobody", async () => {
    const { driver, truck, log, told } = await rested();
    const shift = await startShift(driver, truck);
    await passTo(4);
    await endShift(driver, shift, { endAt: hour(2) });
    await endShift(driver, shift, { endAt: hour(3), reason });
    expect((await log()).fatigue.shiftAmendments).toMatchObject([
      { original: [part("rest", 2, 3)] },
    ]);
    expect(await told()).toEqual([]);
  });
});

it.each([
  ["earlier", -1, "05:00", 0],
  ["later", 2, "08:00", 1],
])(
  "a start entered %s than the checklist's opening is an amendment",
  async (_, at, time, alerts) => {
    const { driver, truck, pdf, told, work } = await rested();
    await passTo(2.5);
    const enteredStart = { openedAt: hour(0), reason: "By the gate log" };
    await startShift(driver, truck, { workStartAt: hour(at), enteredStart });
    expect(await work()).toEqual([[at, Infinity]]);
    expect(await told()).toHaveLength(alerts);
    const text = await pdf();
    for (const words of [
      "Checklist opened Wed 10 Mar, 06:00",
      `Work started Wed 10 Mar, ${time}`,
      "By the gate log",
    ])
      expect(text).toContain(words);
  },
);

describe.each([
  ["an end", (shift) => ["PATCH", `/shifts/${shift.id}`, { endAt: hour(5) }]],
  ["a span", () => ["POST", "/work-rest-amendments", part("rest", 1, 2)]],
])("an amendment of %s that arrives after 7 days", (_, request) => {
  async function sentWithClockAt(deviceTime) {
    const firm = await rested();
    const shift = await startShift(firm.driver, firm.truck);
    await passTo(4);
    await endShift(firm.driver, shift);
    await passTo(9 * 24);
    const [method, path, change] = request(shift);
    const body = { ...change, reason, madeAt: hour(24) };
    const { status } = await firm.driver.send(method, path, body, { "device-time": deviceTime });
    return { ...firm, status };
  }

  it("is refused from a phone whose date was turned back", async () => {
    const { log } = await sentWithClockAt(hour(24));
    expect(readLog(await log()).amendments).toEqual([]);
  });

  it("says when it was received, in an alert and in the PDF", async () => {
    const { told, pdf } = await sentWithClockAt(hour(9 * 24));
    expect(await told()).toEqual([expect.stringMatching(/device dates it Thu 11 Mar/)]);
    expect(await pdf()).toMatch(/Received \D*19 Mar/);
  });
});

it("says no work is removed by a later start that the shift before it covers", async () => {
  const { driver, truck, told, work } = await rested();
  const { id: shiftId } = await startShift(driver, truck);
  await passTo(2);
  const enteredStart = { openedAt: hour(1), reason };
  await startShift(driver, truck, { replaces: { shiftId }, workStartAt: hour(2), enteredStart });
  expect(await work()).toEqual([[0, Infinity]]);
  expect(await told()).toEqual([]);
});

it("keeps a breach of the law when its truck is later listed as a light vehicle", async () => {
  const { admin, driver, truck, log } = await rested();
  const shift = await startShift(driver, truck);
  await passTo(6.5);
  await admin.patch(`/vehicles/${truck.id}`, { type: "light" });
  await endShift(driver, shift, { endAt: hour(6), reason });
  expect((await log()).fatigue.breaches).toMatchObject([{ basis: "law", clearedBy: null }]);
});

describe("an amendment's original", () => {
  const toRest = { ...part("rest", 2, 3), reason: "Lunch" };

  it("stays as it was when the shift is then ended earlier", async () => {
    const { driver, truck, log, pdf } = await rested();
    const shift = await startShift(driver, truck);
    await passTo(4);
    await driver.post("/work-rest-amendments", toRest);
    await endShift(driver, shift, { endAt: hour(1), reason });
    const { workRest, fatigue } = await log();
    expect(workRest.at(-1).original).toEqual([part("work", 2, 3)]);
    expect(fatigue.shiftAmendments).toMatchObject([
      { fromAt: null, original: [part("work", 1, 2), part("rest", 2, 3), part("work", 3, 4)] },
    ]);
    expect(await pdf()).toContain("Work, Wed 10 Mar, 08:00 to");
  });

  it("is what the driver's phone showed, though its shift has not arrived", async () => {
    const { driver } = await rested();
    await passTo(4);
    const send = async (original) =>
      (await driver.send("POST", "/work-rest-amendments", { ...toRest, original })).body;
    expect(await send([part("work", 2, 2.5)])).toMatchObject({ code: "original_misfits" });
    expect(await send([part("work", 2, 3)])).toMatchObject({ original: [part("work", 2, 3)] });
  });

  it("does not call time before the record began rest", async () => {
    const { driver, truck } = await firmWithTruck(server);
    await startShift(driver, truck);
    const amended = await driver.post("/work-rest-amendments", { ...part("work", -2, -1), reason });
    expect(amended.original).toEqual([part("unknown", -2, -1)]);
  });
});

describe("a break in yesterday's open shift", () => {
  async function leftOpen() {
    const firm = await rested();
    const shift = await startShift(firm.driver, firm.truck);
    await passTo(25);
    return { ...firm, shift };
  }

  it.each(["driver", "dispatcher"])("starts no work once the %s enters the end", async (role) => {
    const firm = await leftOpen();
    await firm.takeBreak(firm.shift, 24, 24.5);
    await endShift(firm[role], firm.shift, { endAt: hour(4), reason });
    for (const hours of [40, 60 * 24]) {
      await passTo(hours);
      expect((await firm.log()).standing).toMatchObject({ state: "off", workLeftMin: 315 });
      expect((await firm.work()).filter(([, end]) => end > 4)).toEqual([]);
    }
    const breaches = await firm.admin.list("/fatigue/breaches");
    expect(new Set(breaches.map(({ clearedBy }) => clearedBy))).toEqual(new Set(["amendment"]));
    expect(await firm.pdf("2027-03-20")).toContain("No work is recorded");
  });

  it("counts again when the end is moved back past it", async () => {
    const { driver, shift, takeBreak, work } = await leftOpen();
    await takeBreak(shift, 5, 6);
    await endShift(driver, shift, { endAt: hour(4), reason });
    await endShift(driver, shift, { endAt: hour(8), reason });
    expect((await work()).flat()).toEqual([0, 5, 6, 8]);
  });

  it.each([4, 5])(
    "that syncs after the office's end is work until the driver's own, at hour %i",
    async (at) => {
      const { dispatcher, shift, takeBreak, fromPhone, work } = await leftOpen();
      await endShift(dispatcher, shift, { endAt: hour(4), reason });
      await takeBreak(shift, 24, 24.5);
      const end = { endAt: hour(at), previousEndAt: null, reason, madeAt: hour(24.75) };
      await fromPhone("PATCH", `/shifts/${shift.id}`, end);
      expect((await work()).flat()).toEqual([0, 4, 24.5, 24.75]);
    },
  );

  it("leaves other work, and a later shift, as they are", async () => {
    const { driver, dispatcher, truck, shift, work } = await leftOpen();
    await driver.post("/work-rest-entries", part("work", 10, 11));
    await endShift(dispatcher, shift, { endAt: hour(4), reason });
    await startShift(driver, truck, { startAt: hour(24) });
    expect((await work()).flat()).toEqual([0, 4, 10, 11, 24, Infinity]);
  });
});

describe("an absurd time", () => {
  it.each([
    ["/work-rest-entries", part("work", 0, YEAR), "endAt"],
    ["/work-rest-entries", part("rest", 0, YEAR), "endAt"],
    ["/work-rest-entries", part("work", -YEAR, 0), "startAt"],
    ["/rest-declarations", part("rest", 0, 20 * 24), "endAt"],
    ["/work-rest-amendments", { ...part("rest", 0, 100), reason, madeAt: hour(100) }, "madeAt"],
  ])("is refused by %s: %j", async (path, body, field) => {
    const { driver, work } = await rested();
    const answer = await driver.send("POST", path, body, { "device-time": hour(YEAR) });
    expect(answer).toMatchObject({ status: 400, body: { field } });
    expect(await work()).toEqual([]);
  });

  it("is refused as a shift's start of work or its end", async () => {
    const { driver, truck } = await rested();
    const early = await shiftRequest(driver, truck, { workStartAt: hour(-YEAR) });
    expect((await driver.send("POST", "/shifts", early)).body.code).toBe("work_starts_too_early");
    const { id } = await startShift(driver, truck);
    for (const typed of [{}, { reason }]) {
      const end = { ...typed, endAt: hour(YEAR) };
      const answer = await driver.send("PATCH", `/shifts/${id}`, end, {
        "device-time": hour(YEAR),
      });
      expect(answer.body.code).toBe("shift_ends_in_future");
    }
  });

  it.each([
    ["/work-rest-entries", { kind: "rest", startAt: hour(25) }],
    ["/work-rest-amendments", { ...part("rest", 21, 23), reason, madeAt: hour(23) }],
  ])("hides no work still to come, through %s", async (path, body) => {
    const { driver, truck, work } = await rested();
    await driver.post(path, body);
    await passTo(20);
    await startShift(driver, truck);
    expect(await work()).toEqual([[20, Infinity]]);
  });
});

it("names an amendment's author as they then were", async () => {
  const { admin, compliance, driver, truck, pdf } = await rested();
  const shift = await startShift(driver, truck);
  await passTo(4);
  await endShift(compliance, shift, { endAt: hour(3), reason });
  const toRest = { ...part("rest", 1, 2), driverId: driver.id, reason };
  await compliance.post("/work-rest-amendments", toRest);
  await passTo(5);
  await admin.patch(`/users/${compliance.id}`, { name: "Connie Newname" });
  expect((await pdf()).match(/Connie \w+/g)).toEqual(["Connie Compliance", "Connie Compliance"]);
});

it("heads the PDF with the name that the driver had in those days", async () => {
  const { admin, driver, pdf } = await rested();
  await passTo(30);
  await admin.patch(`/users/${driver.id}`, { name: "Dana Newname" });
  expect(await pdf()).not.toContain("Newname");
  expect(await pdf("2027-03-11")).toContain("Dana Driver, later Dana Newname");
});

it("prints a refused checklist under the rego that its truck then had", async () => {
  const { admin, driver, truck, fromPhone, pdf } = await rested();
  const { id } = await startShift(driver, truck);
  await fromPhone("POST", "/shifts", await shiftRequest(driver, truck, { id }));
  await passTo(1);
  await admin.patch(`/vehicles/${truck.id}`, { rego: "NEW999" });
  const text = await pdf();
  expect(text).toContain(truck.rego);
  expect(text).not.toContain("NEW999");
});
