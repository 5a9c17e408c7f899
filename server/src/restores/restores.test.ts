import { shiftsApi } from "@tjd/core/contracts/shifts";
import { iso } from "@tjd/core/time/iso";
import { DAY, HOUR } from "@tjd/core/time/units";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { staffedFirm } from "../accounts/testing";
import { backUpToRestore } from "../backup/testing";
import { addInduction, attempt, someQuestions } from "../inductions/testing";
import { startShift } from "../shifts/testing";
import { PASSWORD } from "../testing/person";
import { serverForFile } from "../testing/server-for-file";
import { addVehicle } from "../vehicles/testing";
import { markRestored, openEpoch } from "./epoch";

const server = await serverForFile({ now: "2027-03-10T02:00:00+10:00" });
const { admin, driver, dispatcher, compliance } = await staffedFirm(server);
const { anonymous } = server;

function refresh({ refreshToken }) {
  server.clock.advance(HOUR);
  return anonymous.send("POST", "/auth/refresh", { refreshToken });
}
const successorOf = async (session) => (await refresh(session)).body;

await anonymous.post("/auth/logout", { refreshToken: admin.session.refreshToken });
const restore = await backUpToRestore(server);
const usedUp = await successorOf(driver.session);
const held = await successorOf(usedUp);
const signingOut = await successorOf(dispatcher.session);
const answered = await successorOf(compliance.session);
const begunSince = await anonymous.post("/auth/login", {
  email: admin.user.email,
  password: PASSWORD,
});
await restore();

test("the office is told what period to check, and drivers that it happened", async () => {
  const [alert, ...others] = await dispatcher.list("/alerts");
  expect(others).toEqual([]);
  expect(alert.message).toMatch(/^Check .*10 Mar.* 02:00.* to .*10 Mar.* 06:00/);
  expect(await driver.list("/alerts")).toMatchObject([{ kind: "restore_news" }]);
});

test("a token that the backup never saw carries its sign-in on, once", async () => {
  const [signInId, expiry, ...rest] = held.refreshToken.split(".");
  const altered = { refreshToken: [signInId, Number(expiry) + 1, ...rest].join(".") };
  expect((await refresh(altered)).status).toBe(401);

  const next = await refresh(held);
  expect(next.status).toBe(200);
  expect((await refresh(next.body)).status).toBe(200);
  for (const old of [driver.session, usedUp, held]) expect((await refresh(old)).status).toBe(401);
});

test("so does one whose request is repeated after the restore", async () => {
  const twin = await successorOf(compliance.session);
  expect((await refresh(answered)).status).toBe(200);
  for (const old of [compliance.session, twin]) expect((await refresh(old)).status).toBe(401);
});

test("a sign-in that ended before the backup or after the restore, or began between them, is over", async () => {
  await anonymous.post("/auth/logout", { refreshToken: signingOut.refreshToken });
  for (const ended of [admin.session, signingOut, dispatcher.session, begunSince])
    expect((await refresh(ended)).status).toBe(401);
});

test("a request from another epoch is refused and stores nothing, and one that names none is served", async () => {
  const entry = { kind: "rest", startAt: iso(server.now()) };
  const send = (headers) =>
    driver.send("POST", "/work-rest-entries", entry, { "idempotency-key": "once", ...headers });
  const refused = await send({ "data-epoch": "first" });
  expect(refused).toMatchObject({ status: 412, body: { code: "server_restored" } });
  expect(await admin.list("/work-rest-entries")).toEqual([]);
  expect((await send({ "data-epoch": refused.body.current.id })).status).toBe(200);
  expect((await send()).status).toBe(200);
});

test("a driver whose code the backup lacks is not said to have made it up", async () => {
  const shift = await startShift(driver, await addVehicle(admin), { checklist: { answers: [] } });
  const proof = { round: 0, code: "123456" };
  const override = { shiftId: shift.id, checkId: shift.checkId, proof };
  const { body } = await driver.send("POST", shiftsApi.override.path, override);
  expect(body).toMatchObject({ code: "code_not_in_backup", kept: true });
});

test("a record for an unknown job is kept only in the four weeks after a restore", async () => {
  for (const wait of [0, 28 * DAY]) {
    server.clock.advance(wait);
    const step = { jobId: randomUUID(), status: "accepted" };
    expect((await driver.send("POST", "/job-events", step)).status).toBe(404);
    const kept = await admin.list("/refused-records");
    expect(kept.filter(({ kind }) => kind === "job_event")).toMatchObject([{ jobMissing: true }]);
  }
});

test("processes that start together after a restore begin one epoch, which later starts keep", async () => {
  await markRestored(server.db, iso(server.now() - HOUR));
  const [first, second] = await Promise.all([openEpoch(server), openEpoch(server)]);
  expect(first.backup.epoch).toBe(server.env.epoch.id);
  expect([second, await openEpoch(server)]).toEqual([first, first]);
  expect(await admin.list("/alerts?kind=data_restored")).toHaveLength(2);
});

test("an attempt on a lost version of an induction is not marked against a later one", async () => {
  const { id } = await addInduction(admin);
  const publish = (text) =>
    admin.patch(`/inductions/${id}`, { version: 1, questions: [{ ...someQuestions(1)[0], text }] });
  const restoreAgain = await backUpToRestore(server);
  let lost = await publish("Is the gate locked?");
  for (const text of ["Is the dog tied up?", "Is the dock clear?"]) {
    server.clock.advance(HOUR);
    await restoreAgain();
    const later = await publish(text);
    const onLost = attempt(driver, lost, { inductionVersion: lost.version });
    await expect(onLost).rejects.toThrow("not_found");
    expect(await admin.list("/refused-records")).toContainEqual(
      expect.objectContaining({ request: expect.objectContaining({ inductionId: id }) }),
    );
    lost = later;
  }
  const next = await admin.patch(`/inductions/${id}`, { version: lost.version, title: "Yard" });
  expect(next.version).toBe(lost.version + 1);
});
