import type { Proof } from "@tjd/core/contracts/deliveries";
import { iso } from "@tjd/core/time/iso";
import { DAY, HOUR } from "@tjd/core/time/units";
import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { addPerson } from "../accounts/testing";
import { jobFirm } from "../jobs/test-firm";
import { moveJob } from "../jobs/testing";
import { uploadPhoto, uploadSignature } from "../media/testing";
import type { Person } from "../testing/person";
import { serverForFile } from "../testing/server-for-file";
import { deliverJob, proofRequest } from "./testing";

const NOW = Date.parse("2027-03-10T06:00:00+10:00");
const server = await serverForFile({ now: NOW });

const sendProof = (person: Person, job: { id: string }, details = {}, key = randomUUID()) =>
  person.send("POST", "/proofs-of-delivery", proofRequest(job, NOW - HOUR, details), {
    "idempotency-key": key,
  });
const proofsOf = (person: Person, job: { id: string }) =>
  person.list<Proof>(`/proofs-of-delivery?jobId=${job.id}`);
const settle = (person: Person, proof: Proof | undefined, accept: boolean) =>
  person.send("POST", `/proofs-of-delivery/${proof?.id}/settlement`, {
    accept,
    reason: "Rang them",
  });

describe("a proof of delivery", () => {
  test("needs only the receiver's name, and completes the job at its own time", async () => {
    const { driver, jobAt, read } = await jobFirm(server);
    const job = await jobAt("at_drop", { expectedItemCount: 6 });
    expect(await sendProof(driver, job, { receiverName: " " })).toMatchObject({
      status: 400,
      body: { field: "receiverName" },
    });
    const proof = await deliverJob(driver, job, { at: iso(NOW - HOUR) });
    expect(proof).toMatchObject({
      signatureKey: null,
      itemCount: null,
      exception: null,
      state: "applied",
    });
    expect(await read(job)).toMatchObject({ status: "delivered", finishedAt: iso(NOW - HOUR) });
  });

  test("holds only its sender's files, which only its readers open", async () => {
    const { admin, driver, compliance, jobAt, read } = await jobFirm(server);
    const other = await addPerson(admin, "driver");
    const job = await jobAt("at_drop");
    expect(
      (await sendProof(driver, job, { photoKeys: [await uploadPhoto(other)] })).body.code,
    ).toBe("unknown_file");
    expect((await read(job)).status).toBe("at_drop");
    const signatureKey = await uploadSignature(driver);
    const { id } = await deliverJob(driver, job, { signatureKey });
    for (const path of [`/media/${signatureKey}`, `/proofs-of-delivery/${id}`]) {
      const replies = await Promise.all(
        [driver, compliance, other].map((person) => person.send("GET", path)),
      );
      expect(replies.map(({ status }) => status)).toEqual([200, 200, 404]);
    }
  });

  test("with an exception needs a note, and alerts the office", async () => {
    const { driver, jobAt, read, alertsOn } = await jobFirm(server);
    const job = await jobAt("at_drop");
    expect((await sendProof(driver, job, { exception: "damaged" })).body.field).toBe("note");
    await deliverJob(driver, job, { exception: "damaged", note: "Two cracked" });
    expect(await read(job)).toMatchObject({ status: "delivered", deliveryProblem: "damaged" });
    expect(await alertsOn(job, "delivery_exception")).toMatchObject([
      { message: "Job 1 (Harbour Hardware) was delivered damaged. Two cracked" },
    ]);
  });

  test("that counts fewer than were booked is short, even a count of none", async () => {
    const { driver, jobAt } = await jobFirm(server);
    const job = await jobAt("at_drop", { expectedItemCount: 6 });
    expect(await deliverJob(driver, job, { itemCount: 0 })).toMatchObject({
      itemCount: 0,
      exception: "short",
    });
  });

  test("on paper is labelled, and is corrected only by a note", async () => {
    const { dispatcher, jobAt, historyOf } = await jobFirm(server);
    const job = await jobAt("at_drop");
    const proof = await deliverJob(dispatcher, job);
    expect([proof.enteredByOffice, (await historyOf(job)).at(-1)?.enteredByOffice]).toEqual([
      true,
      true,
    ]);
    await dispatcher.post(`/proofs-of-delivery/${proof.id}/notes`, { text: "Receiver was Rhea" });
    expect(await proofsOf(dispatcher, job)).toMatchObject([
      { ...proof, notes: [{ text: "Receiver was Rhea", byName: "Des Dispatcher" }] },
    ]);
  });
});

describe("a conflict", () => {
  test("over a cancelled job is kept, and accepting it delivers the job once", async () => {
    const { driver, dispatcher, jobAt, read, alertsOn } = await jobFirm(server);
    const job = await jobAt("at_drop");
    await moveJob(dispatcher, job, "cancelled", { reason: "Customer rang" });
    expect(await sendProof(driver, job)).toMatchObject({
      status: 409,
      body: { code: "job_cancelled" },
    });
    expect(await dispatcher.list("/jobs?view=needs_action")).toMatchObject([{ hasConflict: true }]);
    const [proof] = await proofsOf(dispatcher, job);
    expect(proof).toMatchObject({ state: "conflict", refusedReason: "This job was cancelled" });

    const replies = await Promise.all(
      [true, true].map((accept) => settle(dispatcher, proof, accept)),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect(await read(job)).toMatchObject({
      status: "delivered",
      hasConflict: false,
      finishedAt: iso(NOW - HOUR),
    });
    expect(await dispatcher.list("/jobs?status=cancelled")).toEqual([]);
    expect(await alertsOn(job, "job_conflict")).toMatchObject([
      { resolution: "Accepted as delivered" },
    ]);
  });

  test("from a driver who lost the job can only be set aside once another has delivered", async () => {
    const { admin, driver, jobAt, read } = await jobFirm(server);
    const relief = await addPerson(admin, "driver");
    const job = await jobAt("at_drop");
    await admin.patch(`/jobs/${job.id}`, { driverId: relief.id });
    await deliverJob(relief, job);
    expect((await sendProof(driver, job)).body.code).toBe("job_reassigned");
    expect((await sendProof(await addPerson(admin, "driver"), job)).status).toBe(404);
    const [, proof] = await proofsOf(admin, job);
    expect((await settle(admin, proof, true)).body.code).toBe("job_delivered");
    expect((await settle(admin, proof, false)).body).toMatchObject({ state: "set_aside" });
    expect(await read(job)).toMatchObject({ hasConflict: false, finishedAt: iso(NOW) });
  });

  test("at the load gate leaves the missed approval on the record", async () => {
    const { driver, dispatcher, jobAt, read } = await jobFirm(server);
    const job = await jobAt("at_pickup");
    expect((await sendProof(driver, job)).body.reason).toBe("Load not approved");
    await settle(dispatcher, (await proofsOf(dispatcher, job))[0], true);
    expect(await read(job)).toMatchObject({ status: "delivered", loadApproval: "none" });
  });

  test("sent again is stored once, and applies when the job has caught up", async () => {
    const { driver, dispatcher, jobAt, read } = await jobFirm(server);
    const job = await jobAt("in_transit");
    const proof = { id: randomUUID() };
    expect([
      (await sendProof(driver, job, proof)).status,
      (await sendProof(driver, job, proof)).status,
    ]).toEqual([409, 409]);
    await moveJob(driver, job, "at_drop");
    expect([
      (await sendProof(driver, job, proof)).status,
      (await sendProof(driver, job, proof)).status,
    ]).toEqual([200, 200]);
    expect(await proofsOf(dispatcher, job)).toMatchObject([{ ...proof, state: "accepted" }]);
    expect(await read(job)).toMatchObject({ status: "delivered", hasConflict: false });
  });
});

test("a failed delivery leaves the status, and waits for a new window", async () => {
  const { driver, dispatcher, jobAt, read, alertsOn, historyOf } = await jobFirm(server);
  const job = await jobAt("at_drop");
  const fail = (jobId: string, details: object) =>
    driver.send("POST", "/failed-deliveries", { jobId, ...details });
  expect((await fail(job.id, { reason: "other" })).body.field).toBe("note");
  expect((await fail((await jobAt("accepted")).id, { reason: "refused" })).body.code).toBe(
    "nothing_on_board",
  );
  const photoKeys = [await uploadPhoto(driver)];
  await fail(job.id, { reason: "site_closed", photoKeys });
  expect(await dispatcher.list(`/failed-deliveries?jobId=${job.id}`)).toMatchObject([
    { reason: "site_closed", photoKeys },
  ]);
  expect((await dispatcher.send("GET", `/media/${photoKeys[0]}`)).status).toBe(200);

  await dispatcher.patch(`/jobs/${job.id}`, { instructions: "Ring first" });
  expect(await read(job)).toMatchObject({ status: "at_drop", deliveryProblem: "not_delivered" });
  await dispatcher.patch(`/jobs/${job.id}`, { windowEnd: iso(NOW + DAY) });
  expect(await read(job)).toMatchObject({ status: "in_transit", deliveryProblem: null });
  expect(await alertsOn(job, "delivery_failed")).toMatchObject([
    { resolution: "New window or drop set" },
  ]);
  expect((await historyOf(job)).slice(-2)).toMatchObject([
    { kind: "not_delivered" },
    { kind: "replanned" },
  ]);
});
