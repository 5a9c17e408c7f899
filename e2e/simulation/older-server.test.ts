import { CONTRACT_VERSION, CONTRACT_VERSION_HEADER } from "@tjd/core/contract-version";
import { jobsApi } from "@tjd/core/contracts/jobs";
import { afterAll, expect, onTestFinished, test } from "vitest";
import * as act from "./actions";
import { startServer } from "./depot";
import { Rig } from "./rig";

const server = await startServer();
afterAll(() => server.close());

/** An app from the next release, in which a step's `status` is new, on today's server. */
async function startNewerApp() {
  const { fieldsSince } = jobsApi.move;
  jobsApi.move.fieldsSince = { status: CONTRACT_VERSION + 1 };
  onTestFinished(() => void Object.assign(jobsApi.move, { fieldsSince }));
  const rig = await Rig.start(server, 1);
  await rig.tap(act.startingShift);
  await rig.tap((moment) => act.advancing(moment, rig.job(0), () => []));
  return rig;
}

function stateVersion(rig, version) {
  rig.meddle = async (_, serve) => {
    const response = await serve();
    response.headers[CONTRACT_VERSION_HEADER] = String(version);
    return response;
  };
}

test("what an older server would drop waits, uses no retries, and goes after the upgrade", async () => {
  const rig = await startNewerApp();
  await rig.sync(10);

  expect(rig.countSent("POST /shifts")).toBe(1);
  expect(rig.countSent("POST /job-events")).toBe(0);
  const { items, awaitingUpgrade } = rig.phone.app.state;
  expect(items).toMatchObject([{ state: "waiting", attempts: 0 }]);
  expect(awaitingUpgrade).toEqual([items[0].id]);
  expect(rig.job(0).status).toBe("accepted");

  stateVersion(rig, CONTRACT_VERSION + 1);
  await rig.sync();
  await rig.sync();

  expect(rig.countSent("POST /job-events")).toBe(1);
  expect(rig.phone.app.state.awaitingUpgrade).toEqual([]);
  expect(await rig.judge()).toBe(0);
});

test("an app that has just started asks the server's version before it sends", async () => {
  const rig = await startNewerApp();
  await rig.restart();
  await rig.sync();

  expect(rig.countSent("POST /job-events")).toBe(0);
  expect(rig.phone.app.state.awaitingUpgrade).toHaveLength(1);
});

test("a direct call that an older server would cut short is refused with the cause", async () => {
  const rig = await startNewerApp();
  const body = { jobId: rig.job(0).id, status: "accepted" };

  await expect(rig.phone.app.api.call(jobsApi.move, { body })).rejects.toThrow(/upgrade/);
  expect(rig.countSent("POST /job-events")).toBe(0);
});

test.each(["", "0", "1, 1"])(
  "a server whose version reads %j counts as the oldest",
  async (text) => {
    const rig = await startNewerApp();
    stateVersion(rig, text);
    await rig.sync(3);

    expect(rig.countSent("POST /job-events")).toBe(0);
    expect(rig.phone.app.state).toMatchObject({ problem: null, items: [{ state: "waiting" }] });
  },
);
