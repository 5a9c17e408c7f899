import { ROLES } from "@tjd/core/access/roles";
import type { Proof } from "@tjd/core/contracts/deliveries";
import type { NewJob } from "@tjd/core/contracts/jobs";
import { deliverJob, proofRequest } from "../../deliveries/testing";
import type { JobFirm } from "../../jobs/test-firm";
import { arriveAtDrop, arriveAtPickup, moveJob } from "../../jobs/testing";
import { approveLoad, checkLoad } from "../../loads/testing";
import {
  answerLink,
  answerOffer,
  linkFirms,
  offerJob,
  subcontractJob,
} from "../../partners/testing";
import {
  at,
  DISPATCH,
  DRIVER_AND_OFFICE,
  OFFICE,
  OWN_OFFICE,
  type ActorName,
  type Cast,
  type FirmName,
} from "./cast";
import type { Secrets } from "./secrets";

/** A record, with exactly the people who may open it. */
export interface Guarded {
  id: string;
  readers: ActorName[];
}

export type SharedJobs = Record<"jobs" | "proofs" | "offers", Guarded[]>;

interface Seeding extends SharedJobs {
  firms: Cast["firms"];
  secrets: Secrets;
}

async function book(
  { firms, secrets, jobs }: Seeding,
  label: string,
  owner: FirmName,
  readers: ActorName[],
  details: Partial<NewJob> = {},
): Promise<Guarded> {
  const { id } = await firms[owner].jobAt("draft", {
    customer: details.customer ?? secrets.marker(`the customer of ${label}`, readers),
    pricingNotes: secrets.marker(`the price of ${label}`, at(owner, ...DISPATCH)),
    ...details,
  });
  jobs.push({ id, readers });
  return { id, readers };
}

/** From the pickup to the proof, with a failed try at the drop on the way. */
async function carry(
  seeding: Seeding,
  label: string,
  { driver, admin }: JobFirm,
  job: Guarded,
): Promise<void> {
  const { secrets } = seeding;
  const { readers } = job;
  const photo = (of: string): Promise<string> => secrets.file(`${of} of ${label}`, driver, readers);
  await arriveAtPickup(driver, job);
  await checkLoad(driver, job, { photoKeys: [await photo("the load photo")] });
  await approveLoad(admin, job, secrets.marker(`the approval of ${label}`, readers));
  await arriveAtDrop(driver, job);
  await driver.post("/failed-deliveries", {
    ...{ jobId: job.id, reason: "other", note: secrets.marker(`the failure of ${label}`, readers) },
    photoKeys: [await photo("the failure's photo")],
  });
  const { id } = await deliverJob(driver, job, {
    receiverName: secrets.marker(`the receiver of ${label}`, readers),
    signatureKey: await photo("the signature"),
  });
  seeding.proofs.push({ id, readers });
}

const bothOffices = (other: FirmName): ActorName[] => [...OWN_OFFICE, ...at(other, ...OFFICE)];
const crewOf = ({ driver, truck }: JobFirm): Partial<NewJob> => ({
  driverId: driver.id,
  vehicleId: truck.id,
});

/** The partner's job, which the own firm carries. What it says among itself stays with it. */
async function seedCarried(seeding: Seeding): Promise<void> {
  const { firms, secrets } = seeding;
  const { own, partner } = firms;
  const job = await book(seeding, "the carried job", "partner", [
    ...bothOffices("partner"),
    "own driver",
  ]);
  await subcontractJob(partner.admin, job, own);
  const inside = (label: string): string => secrets.marker(label, DRIVER_AND_OFFICE);
  await own.admin.post("/load-authorities", {
    jobId: job.id,
    note: inside("a pre-authorisation's note"),
  });
  await own.admin.delete(`/jobs/${job.id}/load-authority`);
  const lat = Number(secrets.keep("where the driver declined", "-25.4321", DRIVER_AND_OFFICE));
  await moveJob(own.driver, job, "draft", {
    reason: inside("why the driver declined"),
    lat,
    lng: 153,
  });
  await own.admin.patch(`/jobs/${job.id}`, crewOf(own));
  await own.driver.send("POST", "/job-events", {
    jobId: job.id,
    status: "loaded",
    reason: inside("a refused step"),
  });
  await carry(seeding, "the carried job", own, job);
}

/** The revoked firm delivered one job. It lost another at the pickup, which the partner then took. */
async function seedRevoked(seeding: Seeding): Promise<void> {
  const { firms, secrets, offers, proofs } = seeding;
  const { own, partner, revoked } = firms;
  const link = await linkFirms(own.admin, revoked.admin);
  const theirs: ActorName[] = [...OWN_OFFICE, ...at("revoked", ...ROLES)];
  await revoked.admin.patch(`/users/${revoked.driver.id}`, {
    name: secrets.marker("the last carrier's driver", theirs),
  });
  await revoked.admin.patch(`/vehicles/${revoked.truck.id}`, {
    rego: secrets.marker("the last carrier's rego", theirs),
  });
  const finished = await book(seeding, "the finished job", "own", theirs);
  offers.push({
    ...(await subcontractJob(own.admin, finished, revoked)),
    readers: bothOffices("revoked"),
  });
  await carry(seeding, "the finished job", revoked, finished);

  const label = "the job that changed carriers";
  const readers: ActorName[] = [...bothOffices("partner"), "partner driver"];
  const { id } = await own.jobAt("draft", {
    pricingNotes: secrets.marker(`the price of ${label}`, at("own", ...DISPATCH)),
  });
  const job = { id, readers };
  seeding.jobs.push(job);
  offers.push({
    ...(await subcontractJob(own.admin, job, revoked)),
    readers: bothOffices("revoked"),
  });
  await arriveAtPickup(revoked.driver, job);
  const photoKeys = [
    await secrets.file("the last carrier's load photo", revoked.driver, bothOffices("revoked")),
  ];
  await checkLoad(revoked.driver, job, { photoKeys });
  await revoked.admin.post("/load-authorities", {
    jobId: id,
    note: secrets.marker("the last carrier's authority", at("revoked", ...ROLES)),
  });
  await answerLink(own.admin, link, "revoked");

  await own.admin.patch(`/jobs/${id}`, {
    customer: secrets.marker("a change after its return", readers),
  });
  offers.push({
    ...(await subcontractJob(own.admin, job, partner)),
    readers: bothOffices("partner"),
  });
  const lateProof = proofRequest(job, own.admin.site.now(), {
    receiverName: secrets.marker("the last carrier's late proof", theirs),
    photoKeys: [await secrets.file("the late proof's photo", revoked.driver, theirs)],
  });
  await revoked.driver.send("POST", "/proofs-of-delivery", lateProof);
  const [late] = await own.admin.list<Proof>(`/proofs-of-delivery?jobId=${id}`);
  proofs.push({ id: late!.id, readers: theirs });
  await arriveAtPickup(partner.driver, job);
  await checkLoad(partner.driver, job, {
    photoKeys: [await secrets.file("the next carrier's load photo", partner.driver, readers)],
  });
}

/** One offer is open. Another was declined, and its job has changed since. */
async function seedOffers(seeding: Seeding): Promise<void> {
  const { firms, secrets, offers } = seeding;
  const { own, partner } = firms;
  const readers = bothOffices("partner");
  const open = await book(seeding, "the offered job", "own", OWN_OFFICE, {
    customer: secrets.marker("an offer's customer", readers),
    dropContactName: secrets.marker("an offered job's site contact", OWN_OFFICE),
  });
  offers.push({
    ...(await offerJob(
      own.admin,
      open,
      partner.admin,
      secrets.marker("a note to the partner", readers),
    )),
    readers,
  });
  const declined = await own.jobAt("draft");
  offers.push({
    ...(await answerOffer(
      partner.admin,
      await offerJob(own.admin, declined, partner.admin),
      "declined",
    )),
    readers,
  });
  await own.admin.patch(`/jobs/${declined.id}`, {
    loadDesc: secrets.marker("a change after a decline", OWN_OFFICE),
  });
}

/** A job in each of the ways that firms can share one, and one that is not shared. */
export async function seedJobs({ firms }: Cast, secrets: Secrets): Promise<SharedJobs> {
  const seeding: Seeding = { firms, secrets, jobs: [], proofs: [], offers: [] };
  await linkFirms(firms.own.admin, firms.partner.admin);
  const unshared = await book(
    seeding,
    "the unshared job",
    "own",
    DRIVER_AND_OFFICE,
    crewOf(firms.own),
  );
  await carry(seeding, "the unshared job", firms.own, unshared);
  await seedCarried(seeding);
  await seedRevoked(seeding);
  await seedOffers(seeding);
  return seeding;
}
