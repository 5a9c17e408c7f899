import { accountsApi } from "@tjd/core/contracts/accounts";
import { MINUTE } from "@tjd/core/time/units";
import { addPerson } from "@tjd/server/accounts/testing";
import { acceptHeldWork } from "@tjd/server/held-work/testing";
import { afterAll, expect, test } from "vitest";
import * as act from "./actions";
import { logIn, PHOTO, startServer } from "./depot";
import { Rig } from "./rig";
import { lineOf, noSignal, serverSays } from "./wire";

const server = await startServer();
afterAll(() => server.close());

const REFRESH = "POST /auth/refresh";
const expireToken = () => server.clock.advance(16 * MINUTE);

test("five requests that get 401 together share one refresh, and each is replayed once", async () => {
  const rig = await Rig.start(server);
  expireToken();
  const answers = await Promise.all(
    Array.from({ length: 5 }, () => rig.phone.app.api.call(accountsApi.getOrganisation)),
  );
  expect(answers.map(({ name }) => name)).toEqual(Array(5).fill("Test Freight"));
  expect(rig.countSent(REFRESH)).toBe(1);
  expect(rig.countSent("GET /organisation")).toBe(10);
});

test("refresh replies lost in a dead spot sign nobody out and use no retries, even across a restart", async () => {
  const rig = await Rig.start(server);
  expireToken();
  rig.meddle = (request, serve) =>
    lineOf(request) === REFRESH ? serve().then(noSignal) : undefined;
  await rig.tap(act.reportingDefect);
  await rig.sync(8);
  expect(rig.phone.app).toMatchObject({ expired: false, state: { items: [{ attempts: 0 }] } });

  await rig.restart();
  rig.meddle = () => undefined;
  await rig.sync();
  expect(await rig.judge()).toBe(0);
});

test("a keychain that cannot be read just now is not a sign-out", async () => {
  const rig = await Rig.start(server);
  expireToken();
  rig.phone.keychainLocked = true;
  await rig.tap(act.reportingDefect);
  await rig.sync(8);
  expect(rig.phone.app).toMatchObject({ expired: false, state: { items: [{ attempts: 0 }] } });

  rig.phone.keychainLocked = false;
  await rig.sync();
  expect(await rig.judge()).toBe(0);
});

test("a request that is turned away even with a new token is not tried a third time", async () => {
  const rig = await Rig.start(server);
  rig.meddle = (request) =>
    lineOf(request) === REFRESH
      ? undefined
      : serverSays(request, server.now(), 401, { code: "not_signed_in", reason: "No" });
  await expect(rig.phone.app.api.call(accountsApi.getOrganisation)).rejects.toMatchObject({
    kind: "signedOut",
  });
  expect(rig.sent.map(lineOf)).toEqual(["GET /organisation", REFRESH, "GET /organisation"]);
  expect(rig.phone.app.expired).toBe(true);
});

test("a refused refresh ends the sign-in, but keeps the shift and the outbox for the next one", async () => {
  const rig = await Rig.start(server);
  const { driver } = rig.depot;
  await server.anonymous.post("/auth/logout", { refreshToken: driver.session.refreshToken });
  expireToken();
  await rig.tap(act.startingShift);
  await rig.sync(8);
  expect(rig.countSent(REFRESH)).toBe(1);
  expect(rig.phone.app).toMatchObject({
    expired: true,
    state: { items: [{ attempts: 0 }], workset: { shifts: [{ status: "open" }] } },
  });

  driver.session = await logIn(driver);
  await rig.phone.signIn(driver.session);
  await rig.sync();
  expect(await rig.judge()).toBe(0);
});

test("a phone remembers that its sign-in was ended, until the next one", async () => {
  const rig = await Rig.start(server);
  const { admin, driver } = rig.depot;
  await admin.post(`/users/${driver.id}/sign-out`);
  await rig.phone.app.engine.sync({ pull: true });
  await rig.restart();
  expect(await rig.phone.app.credentials.wasEnded(driver.id)).toBe(true);
  expect(rig.phone.app.state.shutOut).toBe(false);

  await admin.patch(`/users/${driver.id}`, { active: false });
  await rig.phone.app.credentials.checkDeactivation(driver.id);
  await rig.restart();
  expect(rig.phone.app.state).toMatchObject({ shutOut: true, workset: null });

  await admin.patch(`/users/${driver.id}`, { active: true });
  await rig.phone.signIn(await logIn(driver));
  await rig.restart();
  expect(await rig.phone.app.credentials.wasEnded(driver.id)).toBe(false);
  expect(rig.phone.app.state.shutOut).toBe(false);
});

test("a deactivated driver's phone does not reopen a shift whose end is held", async () => {
  const rig = await Rig.start(server);
  const { admin, driver } = rig.depot;
  await rig.tap(act.startingShift);
  await rig.sync();
  server.clock.advance(MINUTE);
  await rig.tap(act.endingShift);
  server.clock.advance(MINUTE);
  await admin.patch(`/users/${driver.id}`, { active: false });
  await rig.sync();
  await rig.restart();
  expect(rig.phone.app.state).toMatchObject({
    shutOut: true,
    workset: null,
    counts: { pending: 0 },
  });
  expect(await admin.list("/held-records")).toMatchObject([{ kind: "shift_end" }]);
});

test("on a shared phone, one driver's items never show to another or go under their token", async () => {
  const rig = await Rig.start(server);
  const { phone, depot } = rig;
  await rig.tap((moment) => act.reportingDefect(moment, [phone.keep(PHOTO)]));
  const next = await addPerson(depot.admin, "driver");

  // The first driver's engine is still running when the second signs in.
  await phone.app.credentials.begin(next.session, false);
  await rig.sync(3);
  expect(rig.sent).toEqual([]);

  await phone.signIn(next.session);
  await rig.sync();
  expect(phone.app.state).toMatchObject({
    items: [],
    workset: { defects: [], user: { id: next.id } },
  });

  await phone.signIn(await logIn(depot.driver));
  await rig.sync();
  expect(await rig.judge()).toBe(0);
});

test("a deactivated driver sees nothing, but what they recorded beforehand reaches the office", async () => {
  const rig = await Rig.start(server);
  const { admin, driver } = rig.depot;
  await rig.tap((moment) => act.reportingDefect(moment, [rig.phone.keep(PHOTO)]));
  server.clock.advance(MINUTE);
  await admin.patch(`/users/${driver.id}`, { active: false });
  expireToken();
  await rig.sync();
  expect(rig.phone.app.state).toMatchObject({ shutOut: true, workset: null, items: [] });
  await acceptHeldWork(admin);
  expect(await admin.list("/defects")).toMatchObject([{ photoKeys: [expect.any(String)] }]);
});

test("a replay that is held up past its token's life signs nobody out", async () => {
  const rig = await Rig.start(server, 1);
  await rig.tap((moment) => act.stepping(moment, rig.job(0)));
  let holdUps = 2;
  rig.meddle = (request) => {
    if (request.url === "/job-events" && holdUps-- > 0) server.clock.advance(20 * MINUTE);
    return undefined;
  };
  await rig.sync(5);
  expect(rig.phone.app.expired).toBe(false);
  expect(await rig.judge()).toBe(0);
});
