import { jobsApi } from "@tjd/core/contracts/jobs";
import { settleProof } from "@tjd/server/deliveries/testing";
import { moveJob } from "@tjd/server/jobs/testing";
import { answerLink } from "@tjd/server/partners/testing";
import { afterAll, expect, test } from "vitest";
import * as act from "./actions";
import { logIn, openCarrier, PHOTO, startServer } from "./depot";
import { Rig } from "./rig";

const server = await startServer();
afterAll(() => server.close());

test.each([true, false])(
  "a job's refused items leave the outbox once the office settles its proof (accepted: %s)",
  async (accept) => {
    const rig = await Rig.start(server, 2);
    const { admin, jobs } = rig.depot;
    const parked = () => rig.phone.app.state.items.map(({ payload }) => JSON.stringify(payload));
    rig.online = false;
    for (const job of jobs) await moveJob(admin, job, "cancelled", { reason: "Customer rang" });
    await rig.tap(act.startingShift);
    for (const job of [0, 1]) {
      while (rig.job(job).status !== "delivered")
        await rig.tap((now) => act.advancing(now, rig.job(job), () => [rig.phone.keep(PHOTO)]));
    }
    rig.online = true;
    await rig.sync(5);
    const before = parked();
    const ofSecondJob = before.filter((payload) => !payload.includes(`"jobId":"${jobs[0].id}"`));
    expect(ofSecondJob).toHaveLength(before.length / 2);

    admin.session = await logIn(admin);
    const settle = async ({ id }) =>
      settleProof(admin, (await admin.list(`/proofs-of-delivery?jobId=${id}`))[0], accept);
    await settle(jobs[0]);
    await rig.sync();
    expect(parked()).toEqual(ofSecondJob);

    await settle(jobs[1]);
    await rig.restart();
    await rig.sync();
    expect(parked()).toEqual([]);
    expect(await rig.phone.unsentFiles()).toEqual([]);
  },
);

test("refused steps leave the outbox, and read as applied, once a load takes the job back to its carrier", async () => {
  const rig = await Rig.start(server, 1, openCarrier);
  const { admin, owner, link } = rig.depot;
  rig.online = false;
  await answerLink(owner, link, "revoked");
  await rig.tap(act.startingShift);
  while (rig.job(0).status !== "in_transit")
    await rig.tap((now) => act.advancing(now, rig.job(0), () => [rig.phone.keep(PHOTO)]));
  rig.online = true;
  await rig.sync(5);

  admin.session = await logIn(admin);
  expect(await admin.list("/refused-records")).toMatchObject([
    { applied: true },
    { applied: true },
  ]);
  expect(rig.phone.app.state.items).toEqual([]);
  expect(rig.job(0).status).toBe("in_transit");
});

test("a settled proof that lacks a photo stays in the outbox, but its trip leaves", async () => {
  const rig = await Rig.start(server, 1);
  const { admin, jobs } = rig.depot;
  rig.online = false;
  await moveJob(admin, jobs[0], "cancelled", { reason: "Customer rang" });
  await rig.tap(act.startingShift);
  while (rig.job(0).status !== "at_drop")
    await rig.tap((now) => act.advancing(now, rig.job(0), () => [rig.phone.keep(PHOTO)]));
  const photos = [rig.phone.keep(new TextEncoder().encode("not an image"))];
  await rig.tap((now) => act.delivering(now, rig.job(0), { photos }));
  rig.online = true;
  await rig.sync(5);

  admin.session = await logIn(admin);
  await settleProof(admin, (await admin.list("/proofs-of-delivery"))[0], true);
  await rig.sync();
  expect(rig.phone.app.state.items).toMatchObject([{ op: "delivery.proof.v1" }]);
});

test("any answer that is cut short counts as no answer", async () => {
  const rig = await Rig.start(server, 1);
  rig.meddle = async (_request, serve) => ({ ...(await serve()), data: '{"items":[' });
  await expect(rig.phone.app.api.call(jobsApi.list)).rejects.toThrow("Can't reach server");
});

test("steps that have applied leave the outbox, even if their job has left the phone again", async () => {
  const rig = await Rig.start(server, 1, openCarrier);
  const { owner, link, jobs } = rig.depot;
  rig.online = false;
  await answerLink(owner, link, "revoked");
  await rig.tap(act.startingShift);
  while (rig.job(0).status !== "loaded")
    await rig.tap((now) => act.advancing(now, rig.job(0), () => [rig.phone.keep(PHOTO)]));
  owner.session = await logIn(owner);
  rig.meddle = (request, serve) =>
    request.url === "/checklist-responses"
      ? serve().finally(() => owner.patch(`/jobs/${jobs[0].id}`, { weightKg: 9_000 }))
      : undefined;
  rig.online = true;
  await rig.sync(5);
  expect(rig.job(0)?.status).not.toBe("loaded");
  expect(rig.phone.app.state.items).toEqual([]);
});
