import { hasReached, stepAfter, type JobStatus } from "@tjd/core/jobs/states";
import { PLAN } from "@tjd/core/jobs/versions";
import { couldBeUnheard } from "@tjd/core/loads/approval";
import { checkReturn } from "@tjd/core/partners/offers";
import { isRefusal } from "@tjd/core/refusals";
import { organisationOf } from "../accounts/organisation-queries";
import { raiseAlert } from "../alerts/raise";
import { fromJson } from "../db/table";
import type { Write } from "../http/context";
import { lockOwnJob } from "../jobs/access";
import { jobTitle, tellDrivers } from "../jobs/alerts";
import type { JobRow } from "../jobs/queries";
import { recordMove, type JobMove } from "../jobs/record-move";
import type { Loading } from "../jobs/unheard";
import { jobAtVersion, versionHad } from "../jobs/versions";
import { dropLoadWork } from "../loads/voiding";
import { idOnceApplied } from "../refused-records/applied-queries";
import { tellPartner, type Deal } from "./alerts";
import { recordAnswer } from "./endings";
import { recordOfferEvent } from "./history";
import { liveOfferOf, updateOffer } from "./offer-queries";
import { lastReturnedBy, lastStatusWith, stepsRefusedSince } from "./resume-queries";

const WAS_LOADED = "Its driver had loaded the freight, and had not heard that the job went back";
const APPLIED_LATE = "Refused at first, and applied once the job was back with its carrier";

/** Where the driver was when the job went back, and their steps since, which were refused. */
async function wayToPickup(
  { db, caller }: Write,
  { offer, job }: Deal,
): Promise<{ from: JobStatus; steps: JobMove[] } | null> {
  const last = await lastStatusWith(db, job.id, caller.id);
  if (hasReached(last, "at_pickup")) return { from: "at_pickup", steps: [] };
  const steps: JobMove[] = [];
  for (const record of await stepsRefusedSince(db, offer, caller.id)) {
    const { status, lat, lng, accuracyM } = fromJson(record.request) as Partial<JobMove>;
    if (!status || status !== stepAfter(steps.at(-1)?.status ?? last)) continue;
    const made = { id: idOnceApplied(record), at: record.at };
    steps.push({ ...made, status, lat, lng, accuracyM, reason: APPLIED_LATE });
    if (status === "at_pickup") return { from: last, steps };
  }
  return null;
}

/** Ends whatever the owner arranged meanwhile. Another carrier learns nothing of this one. */
async function dropNewPlan(write: Write, job: JobRow): Promise<void> {
  const reason = "Another truck had already loaded it";
  const offer = await liveOfferOf(write.db, job.id);
  await dropLoadWork(write, job.id);
  if (!offer) return;
  await recordAnswer(write, { offer, job }, "withdrawn", reason, null);
  await tellPartner(write, { offer, job }, "job_already_loaded", "was taken back by", reason);
}

async function resumeOffer(write: Write, offer: Deal["offer"]): Promise<void> {
  await updateOffer(write, offer.id, { status: "accepted", reason: "", lastSeen: null });
  await recordOfferEvent(write, offer, "resumed", WAS_LOADED, null);
}

/** Settles a job's offers in favour of the firm that turns out to have delivered it. */
export async function giveBackToDeliverer(write: Write, job: JobRow, orgId: string): Promise<void> {
  const offer = await lastReturnedBy(write.db, job.id, orgId);
  await dropNewPlan(write, job);
  if (offer) await resumeOffer(write, offer);
}

async function tellBothOffices(write: Write, { offer, job }: Deal, outcome: string): Promise<void> {
  const { db, caller } = write;
  const { name } = await organisationOf(db, caller.orgId);
  const alert = {
    kind: "job_already_loaded",
    refId: offer.id,
    occasion: String(offer.changedAt),
    message: `${caller.name} of ${name} loaded ${jobTitle(job)} without hearing that it had gone back to its owner. ${outcome}`,
  } as const;
  await raiseAlert(write, { ...alert, orgId: offer.fromOrgId, jobId: job.id });
  await raiseAlert(write, {
    ...alert,
    orgId: offer.toOrgId,
    jobId: job.id,
    detail: { offerId: offer.id },
  });
}

/**
 * Loaded freight runs to the end. So a job that went back to its owner returns to the carrier whose
 * driver had not heard and loaded it, unless it has ended or another truck has loaded too.
 */
export async function resumeCarriage(write: Write, loading: Loading): Promise<boolean> {
  const { db, caller, now } = write;
  const held = await lockOwnJob(write, loading.jobId);
  if (isRefusal(held) || !held.rights.drove || held.job.assigneeOrgId === caller.orgId)
    return false;
  const { job } = held;
  const offer = await lastReturnedBy(db, job.id, caller.orgId);
  if (!offer || !couldBeUnheard(offer.changedAt, now)) return false;
  const deal = { offer, job };
  const way = await wayToPickup(write, deal);
  if (!way) return false;
  if (checkReturn(job.status)) {
    const state = job.status === "cancelled" ? "cancelled" : "loaded on another truck";
    await tellBothOffices(
      write,
      deal,
      `The job was ${state} meanwhile: agree what happens to this freight.`,
    );
    return false;
  }

  const madeOn = await versionHad(write, held, loading);
  const had = await jobAtVersion(db, job, madeOn.jobVersion);
  const plan = Object.fromEntries(PLAN.map((term) => [term, had[term]]));
  await tellDrivers(write, job, { ...job, driverId: null, version: job.version + 1 }, null);
  await dropNewPlan(write, job);
  await resumeOffer(write, offer);
  const resumption = { status: way.from, kind: "resumed", reason: WAS_LOADED } as const;
  let moved = await recordMove(write, job, resumption, { ...plan, assigneeOrgId: caller.orgId });
  for (const step of way.steps) moved = await recordMove(write, moved.job, { ...step, madeOn });

  const wasReplanned = job.driverId ?? job.offeredToOrgId ?? job.assigneeOrgId !== job.ownerOrgId;
  const dropped = wasReplanned ? ", and the plan made since is dropped" : "";
  await tellBothOffices(write, deal, `The job stays with that truck to its end${dropped}.`);
  return true;
}
