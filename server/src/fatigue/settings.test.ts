import { findBreaches } from "@tjd/core/fatigue/breaches";
import { readLog } from "@tjd/core/fatigue/log";
import { iso } from "@tjd/core/time/iso";
import { HOUR } from "@tjd/core/time/units";
import { beforeEach, describe, expect, it } from "vitest";
import { staffedFirm } from "../accounts/testing";
import { pdfText } from "../reports/testing";
import { serverForFile } from "../testing/server-for-file";
import { confirmHistory, recordWork } from "./testing";

const START = Date.parse("2027-03-10T00:00:00+10:00");
const PERTH = "Australia/Perth";
const hour = (hours) => START + hours * HOUR;
const server = await serverForFile();
beforeEach(() => server.clock.set(START));

async function afterABreach() {
  const firm = await staffedFirm(server);
  await confirmHistory(firm.driver);
  server.clock.set(hour(8));
  await recordWork(firm.driver, hour(1), hour(7.5));
  server.clock.set(hour(36));
  return firm;
}

const set = ({ admin, driver }, settings) => admin.patch(`/fatigue/drivers/${driver.id}`, settings);

async function pdf({ admin, driver }, from, to = from) {
  const path = `/fatigue/drivers/${driver.id}/evidence?from=2027-03-${from}&to=2027-03-${to}`;
  return pdfText((await admin.send("GET", path)).bytes).replace(/\s+/g, " ");
}

describe.each([
  ["the driver's base", (firm) => set(firm, { baseZone: PERTH })],
  ["the firm's zone", ({ admin }) => admin.patch("/organisation", { timezone: PERTH })],
])("after a change of %s", (_, move) => {
  it("an earlier breach is still of the law, on file and on the phone", async () => {
    const firm = await afterABreach();
    await move(firm);
    const span = { startAt: iso(hour(-30)), endAt: iso(hour(-29)) };
    await firm.driver.post("/work-rest-amendments", { ...span, kind: "work", reason: "Yard" });
    const standing = [{ basis: "law", risk: "minor" }];
    expect(await firm.admin.list("/fatigue/breaches")).toMatchObject([
      { ...standing[0], clearedBy: null },
    ]);
    const { record } = readLog(await firm.driver.get("/me/workset"));
    expect(findBreaches(record, server.now())).toMatchObject(standing);
  });

  it("earlier days keep their times and totals, and no hour is lost or counted twice", async () => {
    const firm = await afterABreach();
    await move(firm);
    server.clock.set(hour(80));
    expect(await pdf(firm, 10)).toContain("01:00–07:30 Work");
    expect(await pdf(firm, 10)).not.toMatch(/Perth|AWST/);
    expect(await pdf(firm, 10, 12)).toMatch(
      /10 Mar 2027, 06:15.*01:00–07:30 Work.*Base time: Brisbane/,
    );
    const { items } = await firm.admin.post("/reports/run", {
      entity: "workDays",
      fields: ["zone", "workMin", "restMin"],
      filters: { driver: "Dana Driver", date: { from: "2027-03-10", to: "2027-03-12" } },
    });
    expect(items.map(Object.values)).toEqual([
      ["Australia/Brisbane", 390, 1050],
      ["Australia/Brisbane", 0, 26 * 60],
      [PERTH, 0, 24 * 60],
    ]);
  });
});

it("a base that is set before anything is on record covers work entered for earlier days", async () => {
  const firm = await staffedFirm(server);
  await set(firm, { baseZone: PERTH });
  await recordWork(firm.driver, hour(-10), hour(-3.5));
  expect(await firm.admin.list("/fatigue/breaches")).toMatchObject([{ basis: "company" }]);
});

it("the PDF lists the written diary's count only for days on which it ran", async () => {
  const firm = await afterABreach();
  await set(firm, { writtenDiary: true });
  server.clock.set(hour(60));
  await set(firm, { writtenDiary: false });
  server.clock.set(hour(90));
  const listed = [];
  for (const day of [10, 11, 12, 13])
    listed.push((await pdf(firm, day)).includes("as a written diary rounds them"));
  expect(listed).toEqual([false, true, true, false]);
});
