import { MINUTE } from "@tjd/core/time/units";
import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { addPerson, staffedFirm } from "../accounts/testing";
import { publishChecklist } from "../checklists/testing";
import { moveJob, scheduleJob } from "../jobs/testing";
import { makePhoto, uploadFile, uploadPdf, uploadPhoto } from "../media/testing";
import { serverForFile } from "../testing/server-for-file";
import {
  approveLoad,
  checkLoad,
  firmAtPickup,
  jobAtPickup,
  loadCheckRequest,
  loadJob,
  rejectLoad,
} from "./testing";

const server = await serverForFile({ now: "2027-03-10T08:00:00+10:00" });

const tryCheck = async (driver, job, details) =>
  driver.send("POST", "/checklist-responses", await loadCheckRequest(driver, job, details));
const tryDecision = (person, job, decision) =>
  person.send("POST", "/load-decisions", { jobId: job.id, ...decision });
const kindsOf = (check) => check.failures.map(({ kind }) => kind);

test("a check waits for a person, and approval moves the job to loaded", async () => {
  const { driver, dispatcher, job, vehicle } = await firmAtPickup(server);
  const check = await checkLoad(driver, job, {
    weightKg: 4_300,
    weightSource: "weighbridge",
    lat: -27.5,
    lng: 153,
  });
  expect(check).toMatchObject({
    state: "waiting",
    attempt: 1,
    regos: [vehicle.rego],
    bookedKg: 4_200,
    payloadLimitKg: null,
    lat: -27.5,
  });
  expect(await dispatcher.get(`/jobs/${job.id}`)).toMatchObject({
    status: "at_pickup",
    loadApproval: "pending",
  });
  expect(
    (await driver.send("POST", "/job-events", { jobId: job.id, status: "in_transit" })).body.reason,
  ).toBe("Load not approved");
  expect(await dispatcher.list("/load-queue")).toMatchObject([
    { id: check.id, jobNumber: job.number, driverName: "Dana Driver" },
  ]);

  await approveLoad(dispatcher, job);
  const { jobs, loadChecks } = await driver.get("/me/workset");
  expect(jobs[0]).toMatchObject({ status: "loaded", loadApproval: "approved" });
  expect(loadChecks[0].decisions).toMatchObject([
    { outcome: "approved", route: "person", byName: "Des Dispatcher" },
  ]);
  expect(await dispatcher.get("/load-queue/counts")).toEqual({ waiting: 0, review: 0 });
  expect(await dispatcher.list(`/checklist-responses?jobId=${job.id}`)).toMatchObject([
    { id: check.id, answers: check.answers },
  ]);
});

test("a rejection needs a reason, reaches the driver, and asks for a new photo", async () => {
  const { driver, dispatcher, job } = await firmAtPickup(server);
  const first = await checkLoad(driver, job);
  expect((await tryDecision(dispatcher, job, { approved: false })).body).toMatchObject({
    field: "reason",
  });
  await rejectLoad(dispatcher, job, "Strap the rear pallet");

  const { jobs, alerts } = await driver.get("/me/workset");
  expect(jobs[0]).toMatchObject({ status: "at_pickup", loadApproval: "rejected" });
  expect(alerts.find(({ kind }) => kind === "load_decided").message).toContain(
    "Strap the rear pallet",
  );
  expect((await tryCheck(driver, job, { photoKeys: first.photoKeys })).body.code).toBe(
    "load_new_photo_needed",
  );

  await checkLoad(driver, job);
  const { checks, photos } = await dispatcher.get(`/jobs/${job.id}/load-history`);
  expect(checks.map(({ state }) => state)).toEqual(["rejected", "waiting"]);
  expect(photos.map(({ source }) => source)).toEqual(["camera", "camera"]);
});

test("a check needs every answer, and one to thirty photos of the driver's own", async () => {
  const { admin, driver, job } = await firmAtPickup(server);
  const codeOf = async (details) => (await tryCheck(driver, job, details)).body.code;
  expect(await codeOf({ answers: [] })).toBe("checklist_unanswered");
  expect(await codeOf({ photoKeys: [] })).toBe("load_photo_needed");
  expect(await codeOf({ photoKeys: [await uploadPdf(driver)] })).toBe("photo_expected");
  expect(await codeOf({ photoKeys: [await uploadPhoto(admin)] })).toBe("unknown_file");
  expect(await codeOf({ vehicleId: randomUUID() })).toBe("not_found");

  await publishChecklist(admin, "load", [{ id: "straps", text: "Straps", photoRequired: true }]);
  const withItemPhotos = (photoKeys) => [{ itemId: "straps", result: "pass", photoKeys }];
  const thirty = Array.from({ length: 30 }, () => randomUUID());
  expect(await codeOf({})).toBe("checklist_photo_needed");
  expect(await codeOf({ answers: withItemPhotos(thirty) })).toBe("load_photo_limit");
  expect(
    (
      await tryCheck(driver, job, {
        photoKeys: [],
        answers: withItemPhotos([await uploadPhoto(driver)]),
      })
    ).status,
  ).toBe(200);
});

test("a check that is refused is still kept, with its photo", async () => {
  const { driver, dispatcher, job } = await firmAtPickup(server);
  await moveJob(dispatcher, job, "cancelled", { reason: "Customer rang" });
  const photoKeys = [await uploadPhoto(driver)];
  expect(await tryCheck(driver, job, { photoKeys })).toMatchObject({
    status: 409,
    body: { code: "job_cancelled" },
  });
  expect(await dispatcher.list(`/refused-records?jobId=${job.id}`)).toMatchObject([
    { kind: "load_check", fileKeys: photoKeys },
  ]);
  expect((await dispatcher.send("GET", `/media/${photoKeys[0]}`)).status).toBe(200);
});

test("a check sent twice is stored once", async () => {
  const { driver, job } = await firmAtPickup(server);
  const request = await loadCheckRequest(driver, job, { id: randomUUID() });
  const [first, second] = await Promise.all(
    [1, 2].map(() => driver.post("/checklist-responses", request)),
  );
  expect(second).toEqual(first);
  expect((await driver.get(`/jobs/${job.id}/load-history`)).checks).toHaveLength(1);
});

test("a load photo is shown only to people who may see its job", async () => {
  const { admin, driver, compliance, job } = await firmAtPickup(server);
  const [key] = (await checkLoad(driver, job)).photoKeys;
  const strangers = [await addPerson(admin, "driver"), (await staffedFirm(server)).admin];
  for (const path of [
    `/media/${key}`,
    `/media/${key}/thumbnail`,
    `/jobs/${job.id}/load-history`,
    `/load-decisions?jobId=${job.id}`,
  ]) {
    for (const person of [driver, compliance])
      expect((await person.send("GET", path)).status, path).toBe(200);
    for (const person of strangers) expect((await person.send("GET", path)).status, path).toBe(404);
  }
  expect((await tryDecision(strangers[1], job, { approved: true })).status).toBe(404);
  expect((await tryDecision(driver, job, { approved: true })).status).toBe(403);
});

test("a photo whose bytes were used on another load is labelled", async () => {
  const dock = await firmAtPickup(server);
  const { driver, job, vehicle } = dock;
  const bytes = await makePhoto();
  expect(
    (await checkLoad(driver, job, { photoKeys: [await uploadFile(driver, bytes)] }))
      .reusedPhotoKeys,
  ).toEqual([]);

  const photoKeys = [await uploadFile(driver, bytes), await uploadPhoto(driver)];
  expect(
    (await checkLoad(driver, await jobAtPickup(dock, vehicle), { photoKeys })).reusedPhotoKeys,
  ).toEqual([photoKeys[0]]);
});

describe("failed items", () => {
  test("approving one needs a reason", async () => {
    const { driver, dispatcher, job } = await firmAtPickup(server);
    await checkLoad(driver, job, { failing: ["restraint"] });
    expect((await tryDecision(dispatcher, job, { approved: true, reason: " " })).body.code).toBe(
      "load_reason_to_approve",
    );
    expect(await approveLoad(dispatcher, job, "Chain replaced")).toMatchObject({
      reason: "Chain replaced",
    });
  });

  test("every job on board counts towards the payload limit, as it was weighed", async () => {
    const dock = await firmAtPickup(server, { weightKg: 6_000 }, { payloadKg: 10_000 });
    const { driver, dispatcher, job, vehicle } = dock;
    await checkLoad(driver, job, { weightKg: 6_500 });
    await approveLoad(dispatcher, job);
    await scheduleJob(dispatcher, driver, vehicle, { weightKg: 900 });
    const second = await checkLoad(driver, await jobAtPickup(dock, vehicle, { weightKg: 3_600 }));
    expect(second.failures).toEqual([{ kind: "over_payload", onBoardKg: 10_100, limitKg: 10_000 }]);
  });

  test("a large receptacle needs the driver's and the vehicle's licences", async () => {
    const { admin, driver, job, vehicle } = await firmAtPickup(server, { dangerousGoods: true });
    const checks = { placards: "pass", segregation: "na", document: "pass" };
    const goods = {
      unNumber: "UN 1203",
      goodsClass: "3",
      quantity: 1_000,
      unit: "L",
      largeReceptacle: true,
      checks,
    };
    expect(kindsOf(await checkLoad(driver, job, { goods }))).toEqual([
      "goods_licence",
      "goods_licence",
    ]);

    for (const [subjectType, { id: subjectId }] of [
      ["user", driver],
      ["vehicle", vehicle],
    ]) {
      await admin.post("/compliance-items", {
        subjectType,
        subjectId,
        kind: "dangerous_goods",
        number: "DG1",
        expiresAt: "2027-03-10",
      });
    }
    expect(await checkLoad(driver, job, { goods })).toMatchObject({
      failures: [],
      goods: { unNumber: "1203" },
    });
    expect((await driver.get("/me/workset")).goodsLicences).toHaveLength(2);
  });

  test("a photo that never arrived is one", async () => {
    const { driver, job } = await firmAtPickup(server);
    const { key } = await driver.post("/missing-media", { key: randomUUID() });
    expect(kindsOf(await checkLoad(driver, job, { photoKeys: [key] }))).toEqual(["photo_missing"]);
  });
});

describe("the queue", () => {
  test("is oldest first, and drops a job that is cancelled", async () => {
    const dock = await firmAtPickup(server);
    const { driver, dispatcher, vehicle } = dock;
    const jobs = [await jobAtPickup(dock, vehicle), dock.job, await jobAtPickup(dock, vehicle)];
    for (const job of jobs) {
      server.clock.advance(1);
      await checkLoad(driver, job);
    }
    await moveJob(dispatcher, jobs[2], "cancelled", { reason: "Customer rang" });
    const first = await dispatcher.get("/load-queue?limit=1");
    const rest = await dispatcher.list(`/load-queue?cursor=${first.nextCursor}`);
    expect([...first.items, ...rest].map(({ jobId }) => jobId)).toEqual([jobs[0].id, jobs[1].id]);
    expect((await tryDecision(dispatcher, jobs[2], { approved: true })).body.code).toBe(
      "job_cancelled",
    );
  });

  test("raises one alert after ten minutes, and waiting never turns into approval", async () => {
    const { driver, dispatcher, job } = await firmAtPickup(server);
    await checkLoad(driver, job);
    const alertsAfter = async (minutes) => {
      server.clock.advance(minutes * MINUTE);
      await server.sweep();
      return (await dispatcher.list("/alerts")).filter(({ kind }) => kind === "load_waiting");
    };
    expect(await alertsAfter(9.9)).toHaveLength(0);
    expect(await alertsAfter(0.1)).toMatchObject([{ jobId: job.id, resolution: null }]);
    expect(await alertsAfter(60)).toHaveLength(1);
    expect((await dispatcher.get(`/jobs/${job.id}`)).loadApproval).toBe("pending");

    await approveLoad(dispatcher, job);
    expect(await alertsAfter(0)).toMatchObject([{ resolution: "The check was approved" }]);
  });

  test("gives one decision when approvers decide at once", async () => {
    const dock = await firmAtPickup(server);
    const { driver, dispatcher, compliance, admin, vehicle } = dock;
    for (let round = 0; round < 10; round++) {
      const job = await jobAtPickup(dock, vehicle);
      await checkLoad(driver, job);
      const replies = await Promise.all(
        [dispatcher, compliance, admin].map((person, index) =>
          tryDecision(person, job, { approved: (index + round) % 2 === 0, reason: "Mine" }),
        ),
      );
      expect(replies.map(({ body }) => body.code).sort()).toEqual([
        "load_already_decided",
        "load_already_decided",
        undefined,
      ]);
      const decisions = await admin.list(`/load-decisions?jobId=${job.id}`);
      expect(decisions).toEqual([replies.find(({ status }) => status === 200).body]);
      expect((await admin.get(`/jobs/${job.id}`)).loadApproval).toBe(decisions[0].outcome);
    }
  });

  test("does not let a decision on one check approve a newer one", async () => {
    const { driver, dispatcher, job } = await firmAtPickup(server);
    const seen = await checkLoad(driver, job);
    await checkLoad(driver, job);
    expect(
      (await tryDecision(dispatcher, job, { approved: true, checkId: seen.id })).body.code,
    ).toBe("load_check_replaced");
    expect(await dispatcher.list("/load-queue")).toMatchObject([{ attempt: 2 }]);
  });
});

test("an approved load is checked again only when it has changed", async () => {
  const { driver, dispatcher, job } = await firmAtPickup(server);
  await loadJob(driver, dispatcher, job);
  expect((await tryCheck(driver, job)).body.code).toBe("load_already_approved");
  await checkLoad(driver, job, { weightKg: 4_400 });
  expect(await driver.get(`/jobs/${job.id}`)).toMatchObject({
    status: "at_pickup",
    loadApproval: "pending",
  });
});
