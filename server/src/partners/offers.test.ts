import type { OwnWork } from "@tjd/core/contracts/workset";
import { iso } from "@tjd/core/time/iso";
import { HOUR, MINUTE } from "@tjd/core/time/units";
import { expect, test } from "vitest";
import { deliverJob } from "../deliveries/testing";
import { sendPoints } from "../gps/testing";
import { jobFirm } from "../jobs/test-firm";
import { arriveAtDrop, arriveAtPickup, moveJob } from "../jobs/testing";
import { approveLoad, checkLoad, loadJob } from "../loads/testing";
import { uploadPhoto } from "../media/testing";
import { startShift } from "../shifts/testing";
import { serverForFile } from "../testing/server-for-file";
import { answerLink, answerOffer, linkFirms, offerJob, subcontractJob } from "./testing";

const server = await serverForFile();

async function linkedFirms() {
  const [owner, carrier] = [await jobFirm(server), await jobFirm(server)];
  const link = await linkFirms(owner.admin, carrier.admin);
  const job = await owner.jobAt("draft");
  return { owner, carrier, link, job, path: `/jobs/${job.id}` };
}

test("an offer needs an active link and a draft, and goes to one partner at a time", async () => {
  const { owner, carrier, job, path } = await linkedFirms();
  const stranger = await jobFirm(server);
  await expect(offerJob(owner.admin, job, stranger.admin)).rejects.toThrow("link_not_active");
  await expect(
    offerJob(owner.admin, await owner.jobAt("scheduled"), carrier.admin),
  ).rejects.toThrow("job_not_draft");

  const offer = await offerJob(owner.dispatcher, job, carrier.admin, "Tail lift needed");
  expect(
    await carrier.dispatcher.list("/job-offers?direction=received&status=offered"),
  ).toMatchObject([
    { id: offer.id, note: "Tail lift needed", job: { status: "draft", weightKg: job.weightKg } },
  ]);
  expect(await carrier.admin.list("/alerts?open=true&kind=job_offer")).toMatchObject([
    { detail: { offerId: offer.id } },
  ]);
  expect(await owner.admin.list("/jobs?status=draft")).toMatchObject([{ offered: true }]);
  expect((await carrier.admin.send("GET", path)).status).toBe(404);
  await expect(offerJob(owner.admin, job, carrier.admin)).rejects.toThrow("job_on_offer");
  await expect(owner.admin.patch(path, { driverId: owner.driver.id })).rejects.toThrow(
    "job_on_offer",
  );
  await expect(owner.admin.delete(path)).rejects.toThrow("job_not_deletable");

  await answerOffer(carrier.dispatcher, offer, "accepted");
  expect(await owner.read(job)).toMatchObject({
    status: "draft",
    assigneeOrgId: carrier.admin.user.orgId,
  });
  expect(await carrier.admin.list("/alerts?open=true&kind=job_offer")).toEqual([]);
  await linkFirms(carrier.admin, stranger.admin);
  await expect(offerJob(carrier.admin, job, stranger.admin)).rejects.toThrow("job_not_passed_on");
});

test("the first of two answers wins, and each firm gives only its own", async () => {
  const { owner, carrier, job } = await linkedFirms();
  const offer = await offerJob(owner.dispatcher, job, carrier.admin);
  await expect(answerOffer(owner.admin, offer, "accepted")).rejects.toThrow(
    "offer_not_yours_to_answer",
  );
  await expect(answerOffer(carrier.admin, offer, "withdrawn")).rejects.toThrow("job_owner_only");
  const answers = await Promise.allSettled([
    answerOffer(carrier.dispatcher, offer, "accepted"),
    answerOffer(carrier.admin, offer, "declined"),
    answerOffer(owner.admin, offer, "withdrawn"),
  ]);
  const refused = answers.flatMap((answer) =>
    answer.status === "rejected" ? String(answer.reason) : [],
  );
  expect(refused).toEqual(Array(2).fill(expect.stringMatching(/409.*This offer was already/)));
});

test("nobody accepts a change unawares, and a partner that declined sees no later one", async () => {
  const { owner, carrier, job, path } = await linkedFirms();
  const offer = await offerJob(owner.dispatcher, job, carrier.admin);
  const offerPath = `/job-offers/${offer.id}`;
  await owner.admin.patch(path, { weightKg: 9_000 });
  const late = await carrier.admin.send("PATCH", offerPath, {
    status: "accepted",
    jobVersion: offer.job.version,
  });
  expect(late.body).toMatchObject({ code: "stale_edit", current: { job: { weightKg: 9_000 } } });

  await answerOffer(carrier.admin, offer, "declined", "Too heavy");
  expect(await owner.alertsOn(job, "job_declined")).toMatchObject([
    { message: expect.stringContaining("Too heavy") },
  ]);
  await owner.admin.patch(path, {
    weightKg: 100,
    driverId: owner.driver.id,
    vehicleId: owner.truck.id,
  });
  expect(await carrier.admin.get(offerPath)).toMatchObject({
    job: { weightKg: 9_000, status: "draft" },
  });
});

test("a changed note alerts the partner, and cancelling withdraws an open offer", async () => {
  const { owner, carrier, job } = await linkedFirms();
  const { id } = await offerJob(owner.dispatcher, job, carrier.admin);
  const note = { note: "Ring ahead" };
  await expect(carrier.admin.patch(`/job-offers/${id}`, note)).rejects.toThrow("job_owner_only");
  await owner.admin.patch(`/job-offers/${id}`, note);
  await moveJob(owner.admin, job, "cancelled", { reason: "Customer went elsewhere" });
  expect(await carrier.admin.get(`/job-offers/${id}`)).toMatchObject({
    ...note,
    status: "withdrawn",
    reason: "The job was cancelled",
  });
  expect(await carrier.admin.list("/alerts?kind=job_changed")).toHaveLength(2);
});

test("a job is handed back, with a reason, only before it is loaded", async () => {
  const { owner, carrier, job, path } = await linkedFirms();
  const offer = await subcontractJob(owner.admin, job, carrier);
  await arriveAtPickup(carrier.driver, job);
  await checkLoad(carrier.driver, job);
  await expect(approveLoad(owner.admin, job)).rejects.toThrow("load_partner_decides");
  await expect(answerOffer(carrier.admin, offer, "returned")).rejects.toThrow("reason_required");
  await answerOffer(carrier.admin, offer, "returned", "Truck broke down");

  expect(await owner.read(job)).toMatchObject({
    ...{ status: "draft", loadApproval: "none", driverId: null, vehicleId: null },
    assigneeOrgId: job.ownerOrgId,
  });
  expect(await owner.historyOf(job)).toContainEqual(
    expect.objectContaining({ kind: "returned", reason: "Truck broke down" }),
  );
  expect(await carrier.admin.list("/load-queue")).toEqual([]);
  expect((await carrier.driver.get<OwnWork>("/me/workset")).jobs).toEqual([]);
  expect((await carrier.admin.send("GET", path)).status).toBe(404);

  const again = await subcontractJob(owner.admin, job, carrier);
  await arriveAtPickup(carrier.driver, job);
  await loadJob(carrier.driver, carrier.admin, job);
  await expect(answerOffer(carrier.admin, again, "returned", "Tired")).rejects.toThrow(
    "too_late_to_hand_back",
  );
});

test("the owner sees the truck only from the pickup until the job ends", async () => {
  const { owner, carrier, job, path } = await linkedFirms();
  const { driver } = carrier;
  await subcontractJob(owner.admin, job, carrier);
  const shift = await startShift(driver, carrier.truck);
  const driveTo = async (lat: number) => {
    server.clock.advance(MINUTE);
    await sendPoints(driver, shift.id, [{ at: server.now(), lat, lng: 153, speedKmh: 40 }]);
    server.clock.advance(MINUTE);
  };
  const seen = () => owner.compliance.get(`${path}/position`);

  await driveTo(-27.5);
  expect(await seen()).toEqual({ position: null });
  await arriveAtPickup(driver, job);
  expect(await seen()).toEqual({ position: null });
  await driveTo(-27.501);
  expect(await seen()).toEqual({
    position: { at: iso(server.now() - MINUTE), lat: -27.501, lng: 153 },
  });
  await loadJob(driver, carrier.admin, job);
  await arriveAtDrop(driver, job);
  await deliverJob(driver, job);
  expect(await seen()).toEqual({ position: null });
});

test("the owner's view of a load check leaves out the weight of the partner's other freight", async () => {
  const { owner, carrier, job, path } = await linkedFirms();
  await carrier.jobAt("loaded", { weightKg: 1_000 });
  await carrier.admin.patch(`/vehicles/${carrier.truck.id}`, { payloadKg: 5_000 });
  await subcontractJob(owner.admin, job, carrier);
  await arriveAtPickup(carrier.driver, job);
  expect(await checkLoad(carrier.driver, job)).toMatchObject({ onBoardKg: job.weightKg + 1_000 });
  expect(await owner.admin.get(`${path}/load-history`)).toMatchObject({
    checks: [{ onBoardKg: job.weightKg, failures: [{ kind: "item", itemId: "over_payload" }] }],
  });
});

test.each(["owner", "carrier"] as const)(
  "when the %s revokes the link, the offered job is withdrawn, the accepted one returns and the loaded one runs to the end",
  async (revoker) => {
    const { owner, carrier, link, job: loaded } = await linkedFirms();
    const [offered, accepted] = [await owner.jobAt("draft"), await owner.jobAt("draft")];
    const offers = [
      await offerJob(owner.admin, offered, carrier.admin),
      await subcontractJob(owner.admin, accepted, carrier),
      await subcontractJob(owner.admin, loaded, carrier),
    ];
    await arriveAtPickup(carrier.driver, loaded);
    await loadJob(carrier.driver, carrier.admin, loaded);
    const at = iso(server.now() + HOUR);
    server.clock.advance(2 * HOUR);

    await answerLink({ owner, carrier }[revoker].admin, link, "revoked");
    for (const firm of [owner, carrier]) {
      const kept = await Promise.all(offers.map(({ id }) => firm.admin.get(`/job-offers/${id}`)));
      expect(kept).toMatchObject([
        { status: "withdrawn" },
        { status: "returned" },
        { status: "accepted" },
      ]);
    }
    expect(await owner.read(offered)).not.toHaveProperty("offered");
    expect(await owner.read(accepted)).toMatchObject({
      status: "draft",
      driverId: null,
      assigneeOrgId: accepted.ownerOrgId,
    });
    await expect(offerJob(owner.admin, offered, carrier.admin)).rejects.toThrow("link_not_active");

    // The driver had no signal, and sends now what they did an hour before the link was revoked.
    const photoKeys = [await uploadPhoto(carrier.driver)];
    await moveJob(carrier.driver, loaded, "in_transit", { at });
    await moveJob(carrier.driver, loaded, "at_drop", { at });
    await deliverJob(carrier.driver, loaded, { at, photoKeys });
    for (const firm of [owner, carrier]) {
      expect(await firm.read(loaded)).toMatchObject({ status: "delivered", finishedAt: at });
      expect(await firm.admin.list(`/proofs-of-delivery?jobId=${loaded.id}`)).toMatchObject([
        { at, photoKeys },
      ]);
      expect((await firm.admin.send("GET", `/media/${photoKeys[0]}`)).status).toBe(200);
    }
  },
);

test("a proof for a job that went back meanwhile is its owner's to settle, not the next carrier's", async () => {
  const { owner, carrier, link, job } = await linkedFirms();
  const next = await jobFirm(server);
  await subcontractJob(owner.admin, job, carrier);
  await answerLink(owner.admin, link, "revoked");
  await linkFirms(owner.admin, next.admin);
  await subcontractJob(owner.admin, job, next);

  await expect(deliverJob(carrier.driver, job)).rejects.toThrow("409");
  expect(await next.alertsOn(job, "job_conflict")).toEqual([]);
  expect(await owner.alertsOn(job, "job_conflict")).toHaveLength(1);
  const [proof] = await owner.admin.list<{ id: string }>(`/proofs-of-delivery?jobId=${job.id}`);
  const settle = [
    `/proofs-of-delivery/${proof!.id}/settlement`,
    { accept: true, reason: "It arrived" },
  ] as const;
  await expect(next.admin.post(...settle)).rejects.toThrow("404");
  await owner.admin.post(...settle);
  expect(await owner.read(job)).toMatchObject({ status: "delivered" });
});

test("accepting a late proof withdraws an offer that was made meanwhile", async () => {
  const { owner, carrier, job } = await linkedFirms();
  await answerOffer(
    carrier.admin,
    await subcontractJob(owner.admin, job, carrier),
    "returned",
    "No signal",
  );
  const offer = await offerJob(owner.admin, job, carrier.admin);
  await expect(deliverJob(carrier.driver, job)).rejects.toThrow("409");
  const [proof] = await owner.admin.list<{ id: string }>(`/proofs-of-delivery?jobId=${job.id}`);
  await owner.admin.post(`/proofs-of-delivery/${proof!.id}/settlement`, {
    accept: true,
    reason: "It arrived",
  });
  await expect(answerOffer(carrier.admin, offer, "accepted")).rejects.toThrow("already withdrawn");
});

test("a search finds a job for the firm that carries it, and no longer once it has gone back", async () => {
  const { owner, carrier, job } = await linkedFirms();
  const found = (firm: typeof owner) => firm.admin.list("/jobs?search=pavers");
  const offer = await subcontractJob(owner.admin, job, carrier);
  expect([await found(owner), await found(carrier)]).toMatchObject([
    [{ id: job.id }],
    [{ id: job.id }],
  ]);
  await answerOffer(carrier.admin, offer, "returned", "No truck");
  expect([await found(owner), await found(carrier)]).toMatchObject([[{ id: job.id }], []]);
});
