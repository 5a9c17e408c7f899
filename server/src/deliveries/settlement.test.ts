import { iso } from "@tjd/core/time/iso";
import { HOUR, MINUTE } from "@tjd/core/time/units";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { jobFirm } from "../jobs/test-firm";
import { moveJob } from "../jobs/testing";
import { uploadSignature } from "../media/testing";
import { pdfText } from "../reports/testing";
import { serverForFile } from "../testing/server-for-file";
import { deliverJob, settleProof } from "./testing";

const server = await serverForFile({ now: "2027-03-10T06:00:00+10:00" });

test("a proof that was set aside stays aside when its driver sends it again", async () => {
  const { driver, dispatcher, jobAt, read } = await jobFirm(server);
  const job = await jobAt("in_transit");
  const proof = { id: randomUUID() };
  await expect(deliverJob(driver, job, proof)).rejects.toThrow("409");
  await settleProof(dispatcher, proof, false);
  await moveJob(driver, job, "at_drop");

  await expect(deliverJob(driver, job, proof)).rejects.toThrow("set this proof of delivery aside");
  expect(await read(job)).toMatchObject({ status: "at_drop", hasConflict: false });
  expect(await dispatcher.list(`/proofs-of-delivery?jobId=${job.id}`)).toMatchObject([
    { state: "set_aside" },
  ]);
  expect(await dispatcher.list(`/refused-records?jobId=${job.id}`)).toHaveLength(1);
  expect((await deliverJob(driver, job)).state).toBe("applied");
});

test("a proof that applied when sent again credits no dispatcher", async () => {
  const { driver, dispatcher, jobAt } = await jobFirm(server);
  const job = await jobAt("in_transit");
  const proof = { id: randomUUID() };
  await expect(deliverJob(driver, job, proof)).rejects.toThrow("409");
  await moveJob(driver, job, "at_drop");
  await deliverJob(driver, job, proof);
  const text = pdfText((await dispatcher.send("GET", `/proofs-of-delivery/${proof.id}/pdf`)).bytes);
  expect(text).toContain("Sent again");
  expect(text).not.toContain("by a dispatcher");
});

test("the office can take a driver's signed proof in place of its paper one", async () => {
  const { driver, dispatcher, jobAt, read, alertsOn } = await jobFirm(server);
  const job = await jobAt("at_drop", { expectedItemCount: 6 });
  const signed = {
    id: randomUUID(),
    at: iso(server.now() + MINUTE),
    receiverName: "Sam Signer",
    signatureKey: await uploadSignature(driver),
    itemCount: 4,
  };
  server.clock.advance(HOUR);
  const paper = await deliverJob(dispatcher, job, { exception: "damaged", note: "So they said" });
  await expect(deliverJob(driver, job, signed)).rejects.toThrow("409");
  await settleProof(dispatcher, signed, true);

  expect(await read(job)).toMatchObject({
    deliveryProblem: "short",
    finishedAt: signed.at,
    hasConflict: false,
  });
  expect(await dispatcher.list(`/proofs-of-delivery?jobId=${job.id}`)).toMatchObject([
    { ...paper, state: "set_aside", notes: [{ text: expect.stringContaining("Replaced by") }] },
    { id: signed.id, state: "accepted" },
  ]);
  const open = (await alertsOn(job, "delivery_exception")).filter(({ resolvedAt }) => !resolvedAt);
  expect(open).toMatchObject([{ message: expect.stringContaining("delivered short") }]);
});

test("a paper proof never takes the place of another proof", async () => {
  const { driver, dispatcher, jobAt } = await jobFirm(server);
  for (const first of [driver, dispatcher]) {
    const job = await jobAt("at_drop");
    const paper = { id: randomUUID() };
    await deliverJob(first, job);
    await expect(deliverJob(dispatcher, job, paper)).rejects.toThrow("409");
    await expect(settleProof(dispatcher, paper, true)).rejects.toThrow("delivered");
  }
});
