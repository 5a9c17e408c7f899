import { readGauge } from "@tjd/core/fatigue/gauge";
import { DAY, HOUR, MINUTE } from "@tjd/core/time/units";
import { backUpToRestore } from "@tjd/server/backup/testing";
import { publishChecklist } from "@tjd/server/checklists/testing";
import { addJob, moveJob, scheduleJob } from "@tjd/server/jobs/testing";
import { afterAll, expect, test } from "vitest";
import { fatigueLogOf } from "@/sync/fatigue-log";
import * as act from "./actions";
import { logIn, PHOTO, startServer } from "./depot";
import { logDrive } from "./points";
import { Rig } from "./rig";
import { lineOf, serverSays } from "./wire";
import { workDay } from "./workday";

const server = await startServer();
afterAll(() => server.close());

/** A phone and its firm, an hour after a backup. */
async function afterBackup(jobCount = 0) {
  const rig = await Rig.start(server, jobCount);
  const { phone, depot } = rig;
  const putBack = await backUpToRestore(server);
  server.clock.advance(HOUR);
  const office = async () => Object.assign(depot.admin, { session: await logIn(depot.admin) });
  const takePhotos = () => [phone.keep(PHOTO)];
  return {
    rig,
    phone,
    office,
    takePhotos,
    gauge() {
      const { state, workLeftMin } = readGauge(
        fatigueLogOf(phone.app.state.workset).record,
        server.now(),
      );
      return { state, workLeftMin };
    },
    standing: async () =>
      (await (await office()).list("/fatigue/drivers")).find(
        ({ driverId }) => driverId === depot.driver.id,
      ),
    async restore() {
      server.clock.advance(MINUTE);
      await putBack();
    },
    async deliver() {
      await workDay(rig, { jobs: [0], breaks: 1, takePhotos });
      await rig.sync(5);
    },
  };
}

test("a day that a restore lost comes back once, in order, with its photos, ahead of what was queued", async () => {
  const { rig, restore, deliver } = await afterBackup(1);
  await deliver();
  await rig.tap(act.startingShift);
  await rig.sync();
  await rig.tap(act.endingShift);
  await restore();
  await rig.restart();
  await rig.sync(5);
  expect(await rig.judge()).toBe(0);

  await restore();
  await rig.sync(5);
  expect(await rig.judge()).toBe(0);
});

test("what the backup holds is not sent again", async () => {
  const { rig, deliver } = await afterBackup(1);
  await deliver();
  server.clock.advance(HOUR);
  const restore = await backUpToRestore(server);
  await rig.tap(act.reportingDefect);
  await rig.sync();
  await restore();
  rig.sent.length = 0;
  await rig.sync();
  expect(rig.sent.filter(({ method }) => method === "post").map(lineOf)).toEqual(["POST /defects"]);
  expect(await rig.judge()).toBe(0);
});

test("neither the phone nor the office shows an all-clear while a lost shift is on its way back", async () => {
  const { rig, restore, gauge, standing } = await afterBackup();
  await rig.tap(act.startingShift);
  await rig.sync();
  server.clock.advance(4.5 * HOUR);
  await restore();
  const truth = { state: "working", workLeftMin: 44 };
  expect(await standing()).toMatchObject({ state: "off", silent: true });

  const shown = [];
  rig.meddle = (request) => {
    shown.push(gauge());
    if (lineOf(request) === "POST /shifts") return serverSays(request, server.now(), 500, {});
  };
  await rig.sync();
  await rig.restart();
  for (const each of [...shown, gauge()]) expect(each).toEqual(truth);

  rig.meddle = () => undefined;
  await rig.sync();
  expect(gauge()).toEqual(truth);
  expect(await standing()).toMatchObject({ ...truth, silent: false });
});

test("a shift whose checklist was lost is kept for the office, and its hours still count", async () => {
  const { rig, restore, gauge, standing, office } = await afterBackup();
  await publishChecklist(await office(), "shift", [{ text: "Tyres are sound" }]);
  await rig.sync();
  for (const tap of [act.startingShift, act.endingShift, act.startingShift]) {
    await rig.tap(tap);
    server.clock.advance(2 * HOUR);
  }
  await rig.sync();
  await restore();
  const work = () => fatigueLogOf(rig.phone.app.state.workset).record.work;
  const [truth, worked] = [gauge(), work()];
  await rig.sync();
  expect([gauge(), work()]).toEqual([truth, worked]);
  expect(await standing()).toMatchObject(truth);
  const admin = await office();
  expect(await admin.list("/refused-records")).toHaveLength(3);
  expect(await admin.list("/alerts?kind=shift_lost")).toHaveLength(2);
});

test("a lost job leaves the phone, its proof is kept with its photo, and its number is never issued again", async () => {
  const { rig, phone, restore, deliver, office } = await afterBackup();
  const { driver, jobs } = rig.depot;
  const truck = phone.app.state.workset.vehicles.find(({ type }) => type !== "trailer");
  jobs.push(await scheduleJob(await office(), driver, truck));
  await rig.sync();
  await deliver();
  await restore();
  await rig.sync(5);
  expect(phone.app.state.workset.jobs).toEqual([]);
  const second = await addJob(await office());

  await restore();
  await rig.sync(5);
  const admin = await office();
  const kept = await admin.list("/refused-records");
  expect(kept).toHaveLength(6);
  expect(kept[0].reason).toContain(phone.app.state.items.at(-1).label);
  expect(kept[0]).toMatchObject({ kind: "proof_of_delivery", fileKeys: [expect.any(String)] });
  expect((await admin.send("GET", `/media/${kept[0].fileKeys[0]}`)).bytes).toEqual(
    Buffer.from(PHOTO),
  );
  expect(phone.app.state.items.map((item) => item.keptByServer)).toEqual(Array(6).fill(true));
  expect(second.number).toBeGreaterThan(jobs[0].number);
  expect((await addJob(admin)).number).toBeGreaterThan(second.number);
});

test("a record made on a lost version of its job is not taken for one made on a later edit", async () => {
  const { rig, restore, office } = await afterBackup(1);
  const path = `/jobs/${rig.job(0).id}`;
  const lost = await (await office()).patch(path, { instructions: "Use gate 2" });
  await rig.sync();
  await rig.tap((moment) => act.stepping(moment, rig.job(0)));
  await restore();
  const later = await (await office()).patch(path, { instructions: "Ring first" });
  expect(later.version).toBeGreaterThan(lost.version);

  await rig.sync();
  const admin = await office();
  const events = await admin.list(`/job-events?jobId=${lost.id}`);
  expect(events.find(({ status }) => status === "accepted")).toMatchObject({
    jobVersion: rig.depot.jobs[0].version,
    jobVersionInferred: true,
  });
  expect(await admin.list("/alerts?kind=job_change_lost")).toMatchObject([{ jobId: lost.id }]);
});

test("a refused record that the driver dismissed is sent again too", async () => {
  const { rig, phone, restore, office } = await afterBackup(1);
  await moveJob(await office(), rig.job(0), "cancelled", { reason: "Customer rang" });
  await rig.tap((moment) => act.stepping(moment, rig.job(0)));
  await rig.sync();
  await phone.app.engine.dismiss(phone.app.state.items[0].id);
  await restore();
  await rig.sync();
  expect(await rig.judge()).toBe(0);
});

test("a lost trail comes back", async () => {
  const { rig, phone, restore, office } = await afterBackup();
  await rig.tap(act.startingShift);
  await rig.sync();
  const userId = rig.depot.driver.id;
  const shiftId = phone.app.state.workset.shifts[0].id;
  await logDrive(phone.points, { userId, shiftId }, server.now(), 300);
  server.clock.advance(10 * MINUTE);
  async function trailOnceSent() {
    await phone.points.upload(userId, phone.app.engine.sendPoints, (sent) =>
      phone.sentLog.keep("points", { userId, at: server.now() }, sent),
    );
    return (await (await office()).get(`/shifts/${shiftId}/trail`)).points;
  }
  const before = await trailOnceSent();
  expect(before.length).toBeGreaterThan(1);
  await restore();
  await rig.sync();
  expect(await trailOnceSent()).toEqual(before);
});

test("a phone that only wakes to send GPS finds the restore, and brings no all-clear", async () => {
  const { rig, phone, restore, standing } = await afterBackup();
  await rig.tap(act.startingShift);
  await rig.sync();
  const userId = rig.depot.driver.id;
  const shiftId = phone.app.state.workset.shifts[0].id;
  await logDrive(phone.points, { userId, shiftId }, server.now(), 10);
  server.clock.advance(4.5 * HOUR);
  await restore();
  await phone.points.upload(userId, phone.app.engine.sendPoints);
  expect(await standing()).toMatchObject({ state: "working", workLeftMin: 44, silent: false });
});

test("a phone short of room gives up its oldest sent photo, never an unsent one, and the record still comes back", async () => {
  const { rig, phone, restore, takePhotos } = await afterBackup();
  const [oldest, newer, unsent] = [takePhotos(), takePhotos(), takePhotos()];
  for (const photos of [oldest, newer, unsent]) {
    await rig.sync();
    await rig.tap((moment) => act.reportingDefect(moment, photos));
  }
  await phone.sweep({ freeBytes: 300_000_000 - 1 });
  expect([...phone.files.keys()]).toEqual([newer[0].key, unsent[0].key]);
  await restore();
  await rig.sync(5);
  const defects = await server.db
    .selectFrom("defects")
    .select("id")
    .where("openedBy", "=", rig.depot.driver.id)
    .execute();
  expect(defects).toHaveLength(3);
  expect(phone.app.state.items).toMatchObject([
    { state: "sent", files: { [oldest[0].key]: { status: "missing" } } },
  ]);
});

test("sent records and files are kept for 7 days, outside the outbox's storage", async () => {
  const { phone, deliver } = await afterBackup(1);
  await deliver();
  expect([...phone.storage.entries.values()].join()).not.toContain("delivery.proof");
  for (const days of [0, 2, 6.9]) await phone.sweep({ inMs: days * DAY });
  expect(phone.files.size).toBe(2);
  for (const days of [7.1, 8.1]) await phone.sweep({ inMs: days * DAY + days });
  expect([phone.files.size, phone.sentEntries.size]).toEqual([0, 0]);
});

test("a device with no room to queue the lost records still sends them", async () => {
  const { rig, phone, restore, deliver } = await afterBackup(1);
  await deliver();
  await restore();
  const { limit } = phone.storage;
  phone.storage.limit = phone.storage.used();
  await rig.sync(5);
  expect(await rig.judge()).toBe(0);

  phone.storage.limit = limit;
  await rig.restart();
  await rig.sync(5);
  expect(await rig.judge()).toBe(0);
});

test("of two tabs, one sends the lost records", async () => {
  const { rig, phone, restore } = await afterBackup();
  await rig.tap(act.reportingDefect);
  await rig.sync();
  const other = await phone.openTab(rig.depot.driver.id);
  await restore();
  rig.sent.length = 0;
  await rig.sync();
  await other.engine.sync({ pull: true });
  expect(rig.countSent("POST /defects")).toBe(1);
  expect(other.state.workset).toEqual(phone.app.state.workset);
});
