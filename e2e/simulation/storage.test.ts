import { accountsApi } from "@tjd/core/contracts/accounts";
import { HOUR } from "@tjd/core/time/units";
import { afterAll, expect, test } from "vitest";
import { storageKeys } from "@/sync/storage-keys";
import * as act from "./actions";
import { PHOTO, startServer } from "./depot";
import { Rig } from "./rig";

const server = await startServer();
afterAll(() => server.close());

test("a save that does not fit says so and shows nothing, and the full device still drains", async () => {
  const rig = await Rig.start(server, 1);
  const { phone } = rig;
  await rig.tap(act.startingShift);
  for (let made = 0; made < 10; made++)
    await rig.tap((moment) => act.reportingDefect(moment, [phone.keep(PHOTO)]));
  phone.storage.limit = phone.storage.used();

  await expect(rig.tap((moment) => act.stepping(moment, rig.job(0)))).rejects.toThrow("Not saved");
  expect(rig.job(0).status).toBe("scheduled");

  await rig.sync();
  await rig.restart();
  expect(await rig.judge()).toBe(0);
});

test("an item that cannot be read is reported and never overwritten, and the others still go", async () => {
  const rig = await Rig.start(server);
  const damaged = `${storageKeys.outbox(rig.depot.driver.id)}damaged`;
  await rig.phone.storage.setItem(damaged, '{"op":"delivery.pro');
  await rig.restart();
  await rig.tap(act.reportingDefect);
  await rig.sync();
  expect(rig.phone.app.state).toMatchObject({ unreadable: 1, items: [] });
  expect(rig.phone.storage.entries.get(damaged)).toBe('{"op":"delivery.pro');
});

test("an item saved by a newer version of the app waits, and is not dropped", async () => {
  const rig = await Rig.start(server);
  const item = {
    id: "new",
    sequence: 1,
    op: "job.teleport.v9",
    payload: {},
    state: "waiting",
    attempts: 0,
  };
  await rig.phone.storage.setItem(
    storageKeys.outbox(rig.depot.driver.id) + item.id,
    JSON.stringify(item),
  );
  await rig.restart();
  await rig.tap(act.reportingDefect);
  await rig.sync();
  expect(rig.phone.app.state.items).toEqual([item]);
});

test("two tabs keep each other's items in order, and send each once", async () => {
  const rig = await Rig.start(server);
  const tabs = [rig.phone.app, await rig.phone.openTab(rig.depot.driver.id)];
  for (let made = 0; made < 6; made++) {
    await rig.tap((moment) => act.reportingDefect(moment, [rig.phone.keep(PHOTO)]), tabs[made % 2]);
  }
  expect(tabs[1].state.items.map(({ sequence }) => sequence)).toEqual([1, 2, 3, 4, 5, 6]);

  // Fresh tokens first, so that no request is replayed after a 401.
  await Promise.all(tabs.map(({ api }) => api.call(accountsApi.getOrganisation)));
  await Promise.all(tabs.map(({ engine }) => engine.sync()));
  await Promise.all(tabs.map(({ engine }) => engine.load()));
  expect([rig.countSent("POST /media"), rig.countSent("POST /defects")]).toEqual([6, 6]);
  expect(await rig.judge()).toBe(0);
  expect(tabs[1].state.workset).toEqual(tabs[0].state.workset);
});

test("a record made after the clock was changed keeps the true time, and is flagged", async () => {
  const rig = await Rig.start(server, 1);
  rig.phone.clockError = -3 * HOUR;
  await rig.tap((moment) => act.stepping(moment, rig.job(0)));
  const at = new Date(server.now()).toISOString();
  await rig.sync();
  const events = await rig.depot.admin.list(`/job-events?jobId=${rig.job(0).id}`);
  expect(events.find(({ status }) => status === "accepted")).toMatchObject({
    at,
    clockFlag: "jump",
  });
});

test("an unchanged pull downloads nothing", async () => {
  const rig = await Rig.start(server, 1);
  const statuses = [];
  rig.meddle = (_request, serve) =>
    serve().then((answer) => (statuses.push(answer.status), answer));
  await rig.sync();
  expect(statuses).toEqual([304, 304]);
});
