import { afterAll, expect, test, vi } from "vitest";
import * as act from "./actions";
import { PHOTO, SIGNATURE, startServer } from "./depot";
import { Rig } from "./rig";
import { lineOf, noSignal, serverSays, wifiLoginPage } from "./wire";

const server = await startServer();
afterAll(() => server.close());

const counts = (rig) => rig.phone.app.state.counts;
const states = (rig) => rig.phone.app.state.items.map((item) => item.state);
const isUploadOf = (request, file) => request.headers["Idempotency-Key"] === file.key;
const uploadsOf = (rig, file) => rig.sent.filter((request) => isUploadOf(request, file)).length;

/** A driver on shift, with each job at its drop and nothing left to send. */
async function atTheDrop(jobCount) {
  const rig = await Rig.start(server, jobCount);
  await rig.tap(act.startingShift);
  for (let job = 0; job < jobCount; job++) {
    while (rig.job(job).status !== "at_drop") {
      await rig.tap((moment) => act.advancing(moment, rig.job(job), () => [rig.phone.keep(PHOTO)]));
    }
  }
  await rig.sync();
  return rig;
}

const deliver = (rig, job, proof = {}) =>
  rig.tap((moment) => act.delivering(moment, rig.job(job), proof));

test("a delivery with a signature and two photos is one pending, and its files stay until it is confirmed", async () => {
  const rig = await atTheDrop(1);
  const { phone } = rig;
  rig.online = false;
  await deliver(rig, 0, {
    signature: phone.keep(SIGNATURE, "image/png"),
    photos: [phone.keep(PHOTO), phone.keep(PHOTO)],
  });
  await rig.sync(20);
  expect(rig.job(0).status).toBe("delivered");
  expect(counts(rig)).toEqual({ pending: 1, failed: 0, attention: 0 });
  expect(phone.app.state).toMatchObject({ online: false, items: [{ attempts: 0 }] });
  expect(await phone.unsentFiles()).toHaveLength(3);

  rig.online = true;
  await rig.sync();
  expect(await rig.judge()).toBe(0);
  expect(await phone.unsentFiles()).toEqual([]);
});

test("only the file's own key counts as an upload, and a photo that went up is not sent again", async () => {
  const rig = await atTheDrop(1);
  const [first, second] = [rig.phone.keep(PHOTO), rig.phone.keep(PHOTO)];
  const answers = [(request) => serverSays(request, server.now(), 200, null), wifiLoginPage];
  rig.meddle = (request) => (isUploadOf(request, second) ? answers.shift()?.(request) : undefined);
  await deliver(rig, 0, { photos: [first, second] });
  await rig.sync(10);
  expect([uploadsOf(rig, first), uploadsOf(rig, second)]).toEqual([1, 3]);
  expect(await rig.judge()).toBe(0);
});

test.each([
  ["answers 500", (request) => serverSays(request, server.now(), 500, {})],
  ["dies while the server answers others", noSignal],
])(
  "an upload that %s is retried five times, holds back only its own job, and goes on a tap",
  async (_how, fail) => {
    const rig = await atTheDrop(2);
    const photo = rig.phone.keep(PHOTO);
    rig.meddle = (request) => (isUploadOf(request, photo) ? fail(request) : undefined);
    await rig.tap((moment) => act.failingDelivery(moment, rig.job(0), [photo]));
    await deliver(rig, 0);
    await rig.tap((moment) => act.switchingTo(moment, "rest"));
    await deliver(rig, 1, { photos: [rig.phone.keep(PHOTO)] });
    await rig.sync(20);
    expect(uploadsOf(rig, photo)).toBe(6);
    expect(states(rig)).toEqual(["failed", "waiting"]);

    rig.meddle = () => undefined;
    await rig.phone.app.engine.retry(rig.phone.app.state.items[0].id);
    await rig.sync();
    expect(await rig.judge()).toBe(0);
  },
);

test("a failed item gets a fresh round when the connection next returns", async () => {
  const rig = await Rig.start(server);
  rig.meddle = (request) =>
    lineOf(request) === "POST /defects" ? serverSays(request, server.now(), 500, {}) : undefined;
  await rig.tap(act.reportingDefect);
  await rig.sync(20);
  expect(states(rig)).toEqual(["failed"]);

  rig.online = false;
  await rig.sync();
  rig.online = true;
  await rig.sync();
  expect(rig.phone.app.state.items).toMatchObject([{ state: "waiting", attempts: 1 }]);
  rig.meddle = () => undefined;
  await rig.sync(1);
  expect(await rig.judge()).toBe(0);
});

test("a busy server uses none of the retries", async () => {
  const rig = await Rig.start(server);
  rig.meddle = (request) =>
    serverSays(request, server.now(), 429, { code: "too_many_requests", reason: "Wait" });
  await rig.tap(act.reportingDefect);
  await rig.sync(12);
  expect(rig.phone.app.state.items).toMatchObject([{ state: "waiting", attempts: 0 }]);
});

test("a slow upload holds back neither a break nor another job's delivery", async () => {
  const rig = await atTheDrop(2);
  const slow = rig.phone.keep(PHOTO);
  let finish;
  const held = new Promise((resolve) => (finish = resolve));
  rig.meddle = (request, serve) => (isUploadOf(request, slow) ? held.then(serve) : undefined);
  await deliver(rig, 0, { photos: [slow] });
  await rig.tap((moment) => act.switchingTo(moment, "rest"));
  await deliver(rig, 1, { photos: [rig.phone.keep(PHOTO)] });
  const syncing = rig.sync();
  await vi.waitFor(() => expect(counts(rig).pending).toBe(1), { timeout: 30_000 });
  finish();
  await syncing;
  expect(await rig.judge()).toBe(0);
});

test.each([
  ["of a type that the server refuses", new TextEncoder().encode("....ftypheic"), 1],
  ["over the size limit", new Uint8Array(10_485_761), 1],
  ["that has gone from the device", null, 0],
])(
  "a file %s is not retried: its record goes marked as missing it, and it can be replaced",
  async (_kind, bytes, tries) => {
    const rig = await atTheDrop(1);
    const { phone } = rig;
    const bad = phone.keep(bytes ?? PHOTO);
    if (!bytes) phone.files.delete(bad.key);
    await deliver(rig, 0, { photos: [bad] });
    await rig.sync(20);
    expect(uploadsOf(rig, bad)).toBe(tries);
    expect(await rig.depot.admin.get(`/jobs/${rig.job(0).id}`)).toMatchObject({
      status: "delivered",
    });
    expect(counts(rig)).toEqual({ pending: 0, failed: 0, attention: 1 });
    expect(phone.files.has(bad.key)).toBe(bytes !== null);

    await phone.app.engine.replaceFile(phone.app.state.items[0].id, bad.key, phone.keep(PHOTO));
    await rig.sync();
    expect(await rig.judge()).toBe(0);
  },
);

test("files that the server has lost are uploaded again", async () => {
  const rig = await atTheDrop(1);
  const photo = rig.phone.keep(PHOTO);
  rig.meddle = (request) =>
    isUploadOf(request, photo) && uploadsOf(rig, photo) === 1
      ? serverSays(request, server.now(), 200, { key: photo.key })
      : undefined;
  await deliver(rig, 0, { photos: [photo] });
  await rig.sync();
  expect(uploadsOf(rig, photo)).toBe(2);
  expect(await rig.judge()).toBe(0);
});

test("a replacement that the server has lost is sent again, and not the file that it replaced", async () => {
  const rig = await atTheDrop(1);
  const { phone } = rig;
  const bad = phone.keep(new TextEncoder().encode("....ftypheic"));
  rig.online = false;
  await deliver(rig, 0, { photos: [bad] });
  await phone.app.engine.replaceFile(phone.app.state.items[0].id, bad.key, phone.keep(PHOTO));
  await rig.sync();
  const answers = [(request) => serverSays(request, server.now(), 200, { key: bad.key })];
  rig.meddle = (request) => (isUploadOf(request, bad) ? answers.shift()?.(request) : undefined);
  rig.online = true;
  await rig.sync(5);
  expect(answers).toEqual([]);
  expect(await rig.depot.admin.list(`/media?keys=${bad.key}`)).toMatchObject([{ missing: false }]);
});

test("a refused item is parked with its reason while the rest go, and stays until it is dismissed", async () => {
  const rig = await atTheDrop(2);
  const { admin, jobs } = rig.depot;
  await admin.post("/job-events", {
    jobId: jobs[0].id,
    status: "cancelled",
    reason: "Customer rang",
  });
  await deliver(rig, 0, { photos: [rig.phone.keep(PHOTO)] });
  await rig.tap((moment) => act.switchingTo(moment, "rest"));
  await deliver(rig, 1);
  await rig.sync();
  await rig.restart();
  expect(await rig.judge({ changedJobs: new Set([jobs[0].id]) })).toBe(1);
  expect(rig.job(0).status).toBe("cancelled");
  expect(counts(rig)).toEqual({ pending: 0, failed: 0, attention: 1 });
  const [parked] = rig.phone.app.state.items;
  expect(parked.reason).toMatch(/cancelled/);

  await rig.phone.app.engine.dismiss(parked.id);
  expect(states(rig)).toEqual([]);
  expect(await rig.phone.unsentFiles()).toEqual([]);
});

test("sending a refused item again takes a new key, so that the server judges it afresh", async () => {
  const rig = await Rig.start(server, 1);
  const { admin, driver, jobs } = rig.depot;
  await admin.patch(`/jobs/${jobs[0].id}`, { driverId: null });
  await rig.tap((moment) => act.stepping(moment, rig.job(0)));
  await rig.sync();
  expect(states(rig)).toEqual(["refused"]);

  await admin.patch(`/jobs/${jobs[0].id}`, { driverId: driver.id, vehicleId: jobs[0].vehicleId });
  await rig.phone.app.engine.retry(rig.phone.app.state.items[0].id);
  await rig.sync();
  expect(states(rig)).toEqual([]);
  expect(rig.job(0).status).toBe("accepted");
});
