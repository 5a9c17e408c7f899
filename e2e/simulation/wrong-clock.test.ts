import { readGauge } from "@tjd/core/fatigue/gauge";
import { iso } from "@tjd/core/time/iso";
import { DAY, HOUR, MINUTE } from "@tjd/core/time/units";
import { backUpToRestore } from "@tjd/server/backup/testing";
import { confirmHistory } from "@tjd/server/fatigue/testing";
import { afterAll, describe, expect, test } from "vitest";
import { fatigueLogOf } from "@/sync/fatigue-log";
import * as act from "./actions";
import { logIn, PHOTO, startServer } from "./depot";
import { Rig } from "./rig";
import { lineOf } from "./wire";

const server = await startServer();
afterAll(() => server.close());

/** A phone whose clock was already wrong when the app was first opened. */
async function phoneOutBy(clockError) {
  const rig = await Rig.start(server);
  await confirmHistory(rig.depot.driver);
  rig.phone.clockError = clockError;
  rig.phone.app = await rig.phone.openTab(rig.depot.driver.id);
  await rig.sync();
  return rig;
}

const listOwn = ({ depot }, path) => depot.admin.list(`${path}?driverId=${depot.driver.id}`);
const gaugeOf = ({ phone: { app } }) =>
  readGauge(fatigueLogOf(app.state.workset).record, app.clock.now());

describe.each([
  ["an hour ahead", HOUR],
  ["an hour behind", -HOUR],
  ["a day behind", -DAY],
])("a phone that is %s", (_how, clockError) => {
  test("records in the server's time with its own reading beside it, and breaches on time", async () => {
    const rig = await phoneOutBy(clockError);
    await rig.tap(act.startingShift);
    const startAt = iso(server.now());
    await rig.sync();
    expect(await listOwn(rig, "/shifts")).toMatchObject([
      { startAt, clockOffsetMs: clockError, clockFlag: "corrected" },
    ]);

    server.clock.advance(5 * HOUR);
    await rig.sync();
    await server.sweep();
    expect(await listOwn(rig, "/fatigue/breaches")).toEqual([]);
    server.clock.advance(45 * MINUTE);
    await rig.sync();
    await server.sweep();
    expect(await listOwn(rig, "/fatigue/breaches")).toHaveLength(1);
  });

  test("keeps its count through a restart with no signal, and when it is put right", async () => {
    const rig = await phoneOutBy(clockError);
    rig.online = false;
    await rig.restart();
    await rig.tap(act.startingShift);
    const startAt = iso(server.now());
    const { workLeftMin } = gaugeOf(rig);

    server.clock.advance(2 * HOUR);
    rig.phone.clockError = 0;
    expect(gaugeOf(rig).workLeftMin).toBe(workLeftMin - 120);
    rig.online = true;
    await rig.sync();
    expect(gaugeOf(rig).workLeftMin).toBe(workLeftMin - 120);
    expect(await listOwn(rig, "/shifts")).toMatchObject([{ startAt, clockOffsetMs: clockError }]);
  });
});

test("a record made after an unseen change is in doubt, though a token's renewal shows the change first", async () => {
  const rig = await Rig.start(server);
  rig.online = false;
  rig.phone.kill();
  rig.phone.clockError = HOUR;
  await rig.restart();
  await rig.tap(act.startingShift);

  server.clock.advance(2 * HOUR);
  rig.online = true;
  await rig.sync();
  expect(await listOwn(rig, "/shifts")).toMatchObject([{ clockFlag: "jump" }]);
});

test("a record that a restore lost comes back in no doubt, though the clock was put right since", async () => {
  const rig = await phoneOutBy(HOUR);
  const restore = await backUpToRestore(server);
  server.clock.advance(HOUR);
  await rig.tap(act.startingShift);
  await rig.sync();
  rig.phone.clockError = 0;
  await rig.sync();

  await restore();
  await rig.sync(5);
  rig.depot.admin.session = await logIn(rig.depot.admin);
  expect(await listOwn(rig, "/shifts")).toMatchObject([
    { clockFlag: "corrected", clockOffsetMs: HOUR },
  ]);
});

test("an upload that takes ten minutes does not put the clock back", async () => {
  const rig = await Rig.start(server);
  await rig.tap((moment) => act.reportingDefect(moment, [rig.phone.keep(PHOTO)]));
  rig.meddle = async (request, serve) => {
    const answer = await serve();
    if (lineOf(request) === "POST /media") {
      server.clock.advance(10 * MINUTE);
      rig.online = false;
    }
    return answer;
  };
  await rig.sync();
  expect(rig.phone.app.clock.now()).toBe(server.now());
});
