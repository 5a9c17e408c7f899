import { codeFor } from "@tjd/core/read-back/code";
import { MINUTE } from "@tjd/core/time/units";
import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { addPerson, signUpFirm } from "../accounts/testing";
import { readBack, requestNumberOf } from "../read-back/testing";
import { addJob } from "../jobs/testing";
import { serverForFile } from "../testing/server-for-file";
import { addVehicle } from "../vehicles/testing";
import { approveLoad, checkLoad, firmAtPickup, jobAtPickup, rejectLoad } from "./testing";

const server = await serverForFile();

const setAutoApprove = (admin, loadAutoApprove) =>
  admin.patch("/organisation", { loadAutoApprove });
const statusOf = async (person, job) => (await person.get(`/jobs/${job.id}`)).status;
const reviewList = (person) => person.list("/load-queue?list=review");
const alertKinds = async (person) => (await person.list("/alerts")).map(({ kind }) => kind);

describe("auto-approval", () => {
  test("approves a clean check, and sends one with a failed item to a person", async () => {
    const { admin, driver, job } = await firmAtPickup(server);
    await setAutoApprove(admin, true);
    for (const failed of [
      { failing: ["blocking"] },
      { weightKg: 4_621 },
      { dangerousGoods: true },
    ]) {
      expect((await checkLoad(driver, job, { ...failed, approval: { route: "auto" } })).state).toBe(
        "waiting",
      );
    }
    expect(await checkLoad(driver, job)).toMatchObject({
      state: "approved",
      awaitsReview: false,
      decisions: [{ route: "auto", byName: null }],
    });
    expect(await statusOf(admin, job)).toBe("loaded");
  });

  test("cannot be claimed by a device when the setting was never on", async () => {
    const { driver, job } = await firmAtPickup(server);
    expect((await checkLoad(driver, job, { approval: { route: "auto" } })).state).toBe("waiting");
  });

  test("stands, and goes to review, when it was switched off before the device heard", async () => {
    const { admin, driver, job } = await firmAtPickup(server);
    await setAutoApprove(admin, true);
    await setAutoApprove(admin, false);
    const check = await checkLoad(driver, job, { approval: { route: "auto" } });
    expect(check.decisions).toMatchObject([{ route: "auto", withdrawn: true }]);
    expect(await reviewList(admin)).toMatchObject([{ id: check.id }]);
  });

  test("goes to review on a job that the office changed while the driver was offline", async () => {
    const { admin, driver, job } = await firmAtPickup(server);
    await setAutoApprove(admin, true);
    const { vehicleId, trailerIds, weightKg, dangerousGoods } = job;
    await admin.patch(`/jobs/${job.id}`, { weightKg: 9_000 });
    const check = await checkLoad(driver, job, {
      weightKg,
      booking: { vehicleId, trailerIds, weightKg, dangerousGoods },
      approval: { route: "auto" },
    });
    expect(check).toMatchObject({
      state: "approved",
      awaitsReview: true,
      bookedKg: weightKg,
      failures: [{ kind: "booking_changed", changes: ["weight"] }],
    });
  });
});

describe("pre-authorisation", () => {
  const preauthorise = (person, job) =>
    person.post("/load-authorities", { jobId: job.id, note: "No signal at the quarry" });

  test("approves a clean check in the approver's name, and a concern never rewrites that", async () => {
    const { driver, dispatcher, compliance, job } = await firmAtPickup(server);
    const authority = await preauthorise(dispatcher, job);
    expect((await driver.get("/me/workset")).loadAuthorities).toEqual([authority]);
    expect((await checkLoad(driver, job, { failing: ["placement"] })).state).toBe("waiting");
    const check = await checkLoad(driver, job);
    expect(check.decisions).toMatchObject([
      { route: "preauthorised", byName: "Des Dispatcher", withdrawn: false },
    ]);
    expect(await reviewList(compliance)).toHaveLength(1);

    const review = { jobId: job.id, checkId: check.id, concern: "Rear strap looks loose" };
    await compliance.post("/load-photo-reviews", review);
    expect((await compliance.send("POST", "/load-photo-reviews", review)).body.code).toBe(
      "load_not_in_review",
    );
    expect(await reviewList(compliance)).toEqual([]);
    expect(await statusOf(driver, job)).toBe("loaded");
    expect(await alertKinds(dispatcher)).toContain("load_concern");
    const { alerts, loadChecks } = await driver.get("/me/workset");
    expect(alerts.map(({ kind }) => kind)).toContain("load_concern");
    expect(loadChecks.at(-1).decisions.map(({ outcome }) => outcome)).toEqual([
      "approved",
      "concern",
    ]);
  });

  test("once withdrawn, stands only for a device that had not heard", async () => {
    const { driver, dispatcher, job } = await firmAtPickup(server);
    const { id: authorityId } = await preauthorise(dispatcher, job);
    await dispatcher.delete(`/jobs/${job.id}/load-authority`);
    expect((await driver.get("/me/workset")).loadAuthorities).toEqual([]);
    expect((await checkLoad(driver, job)).state).toBe("waiting");
    expect(
      (
        await checkLoad(driver, job, {
          approval: { route: "preauthorised", authorityId: randomUUID() },
        })
      ).state,
    ).toBe("waiting");
    const check = await checkLoad(driver, job, {
      approval: { route: "preauthorised", authorityId },
    });
    expect(check).toMatchObject({
      awaitsReview: true,
      decisions: [{ route: "preauthorised", withdrawn: true }],
    });
  });

  test("ends when its approver is deactivated, and is not given for a draft", async () => {
    const { admin, driver, compliance, job } = await firmAtPickup(server);
    await preauthorise(compliance, job);
    await admin.patch(`/users/${compliance.id}`, { active: false });
    expect((await checkLoad(driver, job)).state).toBe("waiting");
    expect(
      (await admin.send("POST", "/load-authorities", { jobId: (await addJob(admin)).id })).body
        .code,
    ).toBe("load_authority_unscheduled");
  });
});

describe("a read-back code", () => {
  const enter = (driver, check, proof) =>
    driver.send("POST", "/load-code-approvals", { jobId: check.jobId, checkId: check.id, proof });

  test("approves its own check once, in the issuer's name, even with a failed item", async () => {
    const dock = await firmAtPickup(server);
    const { driver, dispatcher, job, vehicle } = dock;
    const id = randomUUID();
    const requestNumber = await requestNumberOf(driver, "load_with_failures", id);
    const request = { driverId: driver.id, requestNumber, note: "Again" };
    expect(
      await dispatcher.get(`/code-requests?driverId=${driver.id}&requestNumber=${requestNumber}`),
    ).toEqual({ purpose: "load_with_failures" });
    const proof = await readBack(dispatcher, driver, "load_with_failures", id);
    expect(await dock.admin.post("/codes", request)).toMatchObject({
      code: proof.code,
      issuedByName: "Des Dispatcher",
    });

    server.clock.advance(5 * MINUTE);
    const other = await checkLoad(driver, await jobAtPickup(dock, vehicle));
    expect((await enter(driver, other, proof)).body.code).toBe("code_not_issued");
    const check = await checkLoad(driver, job, { id, failing: ["dimensions"] });
    expect((await enter(driver, check, proof)).body).toMatchObject({
      route: "code",
      byName: "Des Dispatcher",
      reason: "Described by phone",
    });
    expect(await statusOf(driver, job)).toBe("loaded");
    expect(await reviewList(dispatcher)).toMatchObject([{ id }]);
    expect((await dispatcher.send("POST", "/codes", request)).body.code).toBe("code_already_used");
  });

  test("that the device worked out itself raises a conflict and approves nothing", async () => {
    const { driver, dispatcher, job } = await firmAtPickup(server);
    const check = await checkLoad(driver, job);
    const { readBackKey } = await driver.get("/me/workset");
    const code = codeFor(readBackKey, await requestNumberOf(driver, "load", check.id));
    expect(await enter(driver, check, { round: 0, code })).toMatchObject({
      status: 409,
      body: { code: "code_not_issued" },
    });
    expect(await statusOf(driver, job)).toBe("at_pickup");
    expect(await alertKinds(dispatcher)).toContain("code_conflict");
  });

  test("does not cover a failure that the approver was not told of, or undo a rejection", async () => {
    const { driver, dispatcher, job } = await firmAtPickup(server);
    const failed = await checkLoad(driver, job, { failing: ["restraint"] });
    expect(
      (await enter(driver, failed, await readBack(dispatcher, driver, "load", failed.id))).body
        .code,
    ).toBe("load_code_misses_failure");

    const clean = await checkLoad(driver, job);
    const proof = await readBack(dispatcher, driver, "load", clean.id);
    await rejectLoad(dispatcher, job);
    expect((await enter(driver, clean, proof)).body.code).toBe("load_already_decided");
  });

  test("is not issued for a misheard number, another driver, or without a note", async () => {
    const { admin, driver, dispatcher } = await firmAtPickup(server);
    const request = {
      driverId: driver.id,
      requestNumber: await requestNumberOf(driver, "load", randomUUID()),
      note: "By radio",
    };
    const lastDigit = (Number(request.requestNumber.at(-1)) + 1) % 10;
    const issue = async (change, person = dispatcher) =>
      (await person.send("POST", "/codes", { ...request, ...change })).body;
    expect(
      await issue({ requestNumber: request.requestNumber.slice(0, -1) + lastDigit }),
    ).toMatchObject({ code: "request_number_wrong", field: "requestNumber" });
    expect((await issue({ note: " " })).field).toBe("note");
    expect((await issue({}, await signUpFirm(server))).code).toBe("not_found");
    expect((await issue({}, await addPerson(admin, "driver"))).code).toBe("not_allowed");
  });
});

test("an owner-driver self-approves only while nobody else can decide", async () => {
  const owner = await signUpFirm(server, { drives: true });
  const alone = { driver: owner, dispatcher: owner };
  const vehicle = await addVehicle(owner);
  const [first, second] = [await jobAtPickup(alone, vehicle), await jobAtPickup(alone, vehicle)];
  await checkLoad(owner, first);
  expect(await approveLoad(owner, first)).toMatchObject({ route: "self" });

  await addPerson(owner, "dispatcher");
  const check = await checkLoad(owner, second);
  const requestNumber = await requestNumberOf(owner, "load", check.id);
  const attempts = {
    "/load-decisions": { jobId: second.id, approved: true },
    "/load-authorities": { jobId: second.id },
    "/codes": { driverId: owner.id, requestNumber, note: "Myself" },
  };
  for (const [path, body] of Object.entries(attempts))
    expect((await owner.send("POST", path, body)).status, path).toBe(403);
});
