import type { Proof } from "@tjd/core/contracts/deliveries";
import type { JobEdit, JobSummary, NewJob } from "@tjd/core/contracts/jobs";
import type { LoadAuthority, QueuedLoad } from "@tjd/core/contracts/loads";
import type { JobOffer, PartnerLink } from "@tjd/core/contracts/partners";
import { isFinished, isUnderWay, stepAfter, stepBefore } from "@tjd/core/jobs/states";
import { iso } from "@tjd/core/time/iso";
import { HOUR, MINUTE } from "@tjd/core/time/units";
import { deliverJob, settleProof } from "../../deliveries/testing";
import { addJob, moveJob } from "../../jobs/testing";
import { approveLoad, checkLoad, rejectLoad } from "../../loads/testing";
import { answerLink, answerOffer, offerJob, requestLink } from "../../partners/testing";
import { everyRow, type Action, type Firm, type World } from "./world";

const reason = "The customer rang";
const isLive = ({ status }: JobSummary): boolean => !isFinished(status);
const isCrewed = (job: JobSummary): boolean => isLive(job) && job.status !== "draft";

const anyJob = (world: World, fits: (job: JobSummary) => boolean): Promise<JobSummary> =>
  world.anyAt("/jobs", fits);

function crewFrom(world: World, { drivers, trucks }: Firm): Partial<NewJob> {
  const [driver, truck] = [world.oneOf(drivers), world.oneOf(trucks)];
  return { driverId: driver.id, vehicleId: truck.id, assignmentReason: reason };
}

function nextStep(world: World, job: JobSummary): Promise<unknown> {
  const driver = world.driverOf(job);
  if (job.loadApproval === "pending")
    return approveLoad(world.firmOf(job.assigneeOrgId).office, job);
  if (job.loadApproval !== "approved" && (job.status === "at_pickup" || isUnderWay(job.status)))
    return checkLoad(driver, job);
  return job.status === "at_drop"
    ? deliverJob(driver, job)
    : moveJob(driver, job, stepAfter(job.status)!);
}

async function edit(world: World, change: JobEdit): Promise<unknown> {
  const { id } = await anyJob(world, isLive);
  return world.home.office.patch(`/jobs/${id}`, { ...change, assignmentReason: reason });
}

async function book(world: World): Promise<unknown> {
  const windowEnd = iso(world.server.now() + world.oneOf([0.25, 2, 30]) * HOUR);
  const crew = crewFrom(world, world.home);
  return addJob(world.home.office, { windowEnd, ...world.oneOf([crew, crew, {}]) });
}

async function advance(world: World): Promise<void> {
  let job = await anyJob(world, isCrewed);
  for (let steps = world.oneOf([1, 3, 3, 5, 6]); steps > 0 && isLive(job); steps--) {
    await nextStep(world, job);
    await world.pass(MINUTE);
    job = await world.home.office.get(`/jobs/${job.id}`);
  }
}

async function assign(world: World): Promise<unknown> {
  const job = await anyJob(world, isLive);
  const carrier = world.firmOf(job.assigneeOrgId);
  const crew = crewFrom(world, carrier);
  return carrier.office.patch(
    `/jobs/${job.id}`,
    world.oneOf([crew, crew, crew, { driverId: null }]),
  );
}

const moveWindow = (world: World): Promise<unknown> =>
  edit(world, { windowEnd: iso(world.server.now() + world.oneOf([-0.1, 1, 8]) * HOUR) });

const changeBooking = (world: World): Promise<unknown> =>
  edit(
    world,
    world.oneOf([
      { weightKg: 6_000 },
      { weightKg: 9_000 },
      { drop: { address: "9 Bell St, Ipswich" } },
    ]),
  );

async function addFreightOnTheWay(world: World): Promise<unknown> {
  const job = await anyJob(
    world,
    (one) => isUnderWay(one.status) && one.loadApproval === "approved",
  );
  return world.home.office.patch(`/jobs/${job.id}`, {
    weightKg: job.weightKg + 2_000,
    assignmentReason: reason,
  });
}

async function cancel(world: World): Promise<unknown> {
  return moveJob(world.home.office, await anyJob(world, isLive), "cancelled", { reason });
}

async function deleteDraft(world: World): Promise<unknown> {
  const { id } = await anyJob(world, ({ status }) => status === "draft");
  return world.home.office.delete(`/jobs/${id}`);
}

async function decline(world: World): Promise<unknown> {
  const job = await anyJob(world, ({ status }) => status === "scheduled");
  return moveJob(world.driverOf(job), job, "draft", { reason });
}

async function undoStep(world: World): Promise<unknown> {
  const job = await anyJob(world, isCrewed);
  const who = world.oneOf([world.driverOf(job), world.firmOf(job.assigneeOrgId).office]);
  return moveJob(who, job, stepBefore(job.status)!, { undo: true, reason });
}

async function refuseLoad(world: World): Promise<unknown> {
  const job = await anyJob(world, ({ loadApproval }) => loadApproval === "pending");
  return rejectLoad(world.firmOf(job.assigneeOrgId).office, job);
}

async function checkLoadAgain(world: World): Promise<unknown> {
  const job = await anyJob(world, (one) => isCrewed(one) && one.loadApproval !== "none");
  return checkLoad(world.driverOf(job), job, { failing: ["restraint"] });
}

async function loadUnseen(world: World): Promise<unknown> {
  const job = await anyJob(world, ({ status }) => status === "at_pickup");
  const { office } = world.firmOf(job.assigneeOrgId);
  const { id: authorityId } = await office.post<LoadAuthority>("/load-authorities", {
    jobId: job.id,
  });
  return checkLoad(world.driverOf(job), job, { approval: { route: "preauthorised", authorityId } });
}

async function reviewPhotos(world: World): Promise<unknown> {
  const { id: checkId, jobId } = await world.anyAt<QueuedLoad>("/load-queue?list=review");
  return world.home.office.post("/load-photo-reviews", { jobId, checkId });
}

async function failDelivery(world: World): Promise<unknown> {
  const job = await anyJob(world, ({ status }) => isUnderWay(status));
  return world.driverOf(job).post("/failed-deliveries", { jobId: job.id, reason: "site_closed" });
}

/** From a phone that had no signal, whatever has become of the job since. */
async function sendLateProof(world: World): Promise<unknown> {
  const job = await anyJob(world, ({ status }) => status !== "draft");
  const driver = world.oneOf(world.firmOf(job.assigneeOrgId).drivers);
  return deliverJob(driver, job, { at: iso(world.server.now() - world.oneOf([0, 0.1, 1]) * HOUR) });
}

async function settleConflict(world: World): Promise<unknown> {
  const job = await anyJob(world, ({ hasConflict }) => hasConflict);
  const { office } = world.firmOf(world.oneOf([job.ownerOrgId, job.assigneeOrgId]));
  const proofs = await everyRow<Proof>(office, `/proofs-of-delivery?jobId=${job.id}`);
  const proof = world.anyOf(proofs, ({ state }) => state === "conflict");
  return settleProof(office, proof, world.oneOf([true, false]));
}

async function changeLink(world: World): Promise<unknown> {
  const { home, partner } = world;
  const [link] = await home.office.list<PartnerLink>("/partner-links");
  if (link?.status === "pending")
    return answerLink(
      partner.office,
      link,
      world.oneOf(["active", "active", "active", "rejected"]),
    );
  if (link?.status !== "active") return requestLink(home.office, partner.office);
  return world.oneOf([true, false, false, false])
    ? answerLink(world.oneOf([home, partner]).office, link, "revoked")
    : offerJob(home.office, await addJob(home.office), partner.office);
}

async function answerAnOffer(world: World): Promise<unknown> {
  const { home, partner } = world;
  const offer = await world.anyAt<JobOffer>("/job-offers", ({ status }) =>
    ["offered", "accepted"].includes(status),
  );
  if (offer.status === "accepted") return answerOffer(partner.office, offer, "returned", reason);
  const answer = world.oneOf(["accepted", "accepted", "accepted", "declined", "withdrawn"]);
  await answerOffer((answer === "withdrawn" ? home : partner).office, offer, answer, reason);
  if (answer === "accepted")
    await partner.office.patch(`/jobs/${offer.jobId}`, crewFrom(world, partner));
}

export const JOB_ACTIONS: Action[] = [
  [5, book],
  [10, advance],
  [3, assign],
  [2, moveWindow],
  [3, changeBooking],
  [8, addFreightOnTheWay],
  [1, cancel],
  [1, deleteDraft],
  [1, decline],
  [2, undoStep],
  [4, refuseLoad],
  [2, checkLoadAgain],
  [4, loadUnseen],
  [1, reviewPhotos],
  [8, failDelivery],
  [2, sendLateProof],
  [4, settleConflict],
  [6, changeLink],
  [4, answerAnOffer],
];
