import { HOUR, MINUTE } from "@tjd/core/time/units";
import { afterAll, expect, test } from "vitest";
import * as act from "./actions";
import { PHOTO, startServer } from "./depot";
import { Rig } from "./rig";
import { lineOf, serverSays } from "./wire";

const server = await startServer();
afterAll(() => server.close());

const states = (rig) => rig.phone.app.state.items.map((item) => item.state);

function breakCalls(rig, matches: RegExp) {
  rig.meddle = (request) =>
    matches.test(lineOf(request)) ? serverSays(request, server.now(), 500, {}) : undefined;
}

async function pullEachMinute(rig, minutes) {
  for (let minute = 0; minute < minutes; minute++) {
    server.clock.advance(MINUTE);
    await rig.sync();
  }
}

test.each([
  ["every call", /work-rest|\/me\//],
  ["only its writes", /work-rest/],
])("a break goes with the first pull after the server broke on %s", async (_what, broken) => {
  const rig = await Rig.start(server);
  await rig.tap(act.startingShift);
  server.clock.advance(4 * HOUR);
  await rig.sync();
  breakCalls(rig, broken);
  await rig.tap((moment) => act.switchingTo(moment, "rest"));
  await pullEachMinute(rig, 30);
  expect(states(rig)).toEqual(["failed"]);

  rig.meddle = () => undefined;
  await pullEachMinute(rig, 1);
  expect(states(rig)).toEqual([]);
  server.clock.advance(2 * HOUR);
  await server.sweep();
  const { admin, driver } = rig.depot;
  expect(await admin.list(`/fatigue/breaches?driverId=${driver.id}`)).toEqual([]);
});

test("a file that the server keeps breaking on is sent ever less often, and still heals", async () => {
  const rig = await Rig.start(server);
  breakCalls(rig, /POST \/media/);
  await rig.tap((moment) => act.reportingDefect(moment, [rig.phone.keep(PHOTO)]));
  await pullEachMinute(rig, 45);
  rig.sent.length = 0;
  await pullEachMinute(rig, 60);
  expect(rig.countSent("POST /media")).toBeLessThanOrEqual(4);
  expect(states(rig)).toEqual(["failed"]);

  rig.meddle = () => undefined;
  await pullEachMinute(rig, 15);
  expect(states(rig)).toEqual([]);
  expect(await rig.judge()).toBe(0);
});

test.each([
  [{}, false],
  [{ kept: true }, true],
])("a 409 with %j counts as kept by the office: %s", async (said, keptByServer) => {
  const rig = await Rig.start(server);
  rig.meddle = (request) =>
    lineOf(request) === "POST /defects"
      ? serverSays(request, server.now(), 409, { code: "stale_edit", reason: "No", ...said })
      : undefined;
  await rig.tap(act.reportingDefect);
  await rig.sync();
  expect(rig.phone.app.state.items).toMatchObject([{ state: "refused", keptByServer }]);
});
