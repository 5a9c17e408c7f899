import type { JobOffer, JobOfferPatch, NewJobOffer } from "@tjd/core/contracts/partners";
import {
  checkOfferAnswer,
  checkOffering,
  isLive,
  type OfferAnswer,
} from "@tjd/core/partners/offers";
import { atField, checkVersion, refuse, type Refusal } from "@tjd/core/refusals";
import type { z } from "zod";
import { newId } from "../db/ids";
import { lockRow } from "../db/lock";
import type { Write } from "../http/context";
import { findVisibleJob } from "../jobs/access";
import { checkDailyLimits } from "../jobs/plan";
import { lockJob, updateJob } from "../jobs/queries";
import { closeOffer, recordAnswer, returnJob, withoutPlan } from "./endings";
import { liveLinkBetween } from "./link-queries";
import { tellOfferer, tellPartner, type Deal } from "./alerts";
import { recordOfferEvent } from "./history";
import { findOffer, insertOffer, offerRowById, updateOffer } from "./offer-queries";

type Outcome = Promise<JobOffer | Refusal | undefined>;

export async function offerJob(
  write: Write,
  { id = newId(), jobId, toOrgId, note }: z.output<typeof NewJobOffer>,
): Outcome {
  const { db, now } = write;
  const fromOrgId = write.caller.orgId;
  const found = await liveLinkBetween(db, fromOrgId, toOrgId);
  const link = found && (await lockRow(write, "partnerLinks", found.id));
  await lockJob(write, jobId);
  const job = await findVisibleJob(write, jobId);
  if (!job) return refuse("not_found", "Job");
  const refusal = checkOffering({ ...job, offered: job.offeredToOrgId !== null }, fromOrgId);
  if (refusal) return refusal;
  if (link?.status !== "active") return atField("toOrgId", refuse("link_not_active"));

  const offer = {
    ...({ id, jobId, fromOrgId, toOrgId, note, status: "offered" } as const),
    ...{ linkId: link.id, reason: "", lastSeen: null, createdAt: now, changedAt: now },
  };
  await insertOffer(db, offer);
  await updateJob(write, job, { ...withoutPlan(job), offeredToOrgId: toOrgId, wasDispatched: 1 });
  await recordOfferEvent(write, offer, "offered", note);
  return findOffer(write, id);
}

async function acceptOffer(
  write: Write,
  deal: Deal,
  { jobVersion, seenNote = deal.offer.note }: JobOfferPatch,
): Promise<Refusal | null> {
  const { offer, job } = deal;
  const assigneeOrgId = offer.toOrgId;
  if (checkVersion(jobVersion, job) || seenNote !== offer.note) {
    return { ...refuse("stale_edit"), current: await findOffer(write, offer.id) };
  }
  const full = await checkDailyLimits(write, { ...job, assigneeOrgId });
  if (full) return full;
  await recordAnswer(write, deal, "accepted");
  await updateJob(write, job, { ...withoutPlan(job), assigneeOrgId, loadApproval: "none" });
  await tellOfferer(write, deal, "job_changed", "was accepted by");
  return null;
}

async function answerOffer(
  write: Write,
  deal: Deal,
  status: OfferAnswer,
  { reason, ...seen }: JobOfferPatch,
): Promise<Refusal | null> {
  const refusal = checkOfferAnswer(deal.offer, deal.job.status, write.caller.orgId, status);
  if (refusal) return refusal;
  if (status === "accepted") return acceptOffer(write, deal, seen);
  if (status !== "returned") await closeOffer(write, deal, status, reason);
  else if (reason) await returnJob(write, deal, reason);
  else return atField("reason", refuse("reason_required"));
  return null;
}

async function changeNote(write: Write, deal: Deal, note: string): Promise<Refusal | null> {
  const { offer } = deal;
  if (offer.fromOrgId !== write.caller.orgId) return refuse("job_owner_only");
  if (!isLive(offer.status)) return refuse("offer_answered", offer.status);
  if (note === offer.note) return null;
  await updateOffer(write, offer.id, { note });
  await tellPartner(write, deal, "job_changed", "has a changed note from", note);
  await recordOfferEvent(write, offer, "note_changed", note);
  return null;
}

export async function changeOffer(write: Write, id: string, patch: JobOfferPatch): Outcome {
  const seen = await findOffer(write, id);
  if (!seen) return refuse("not_found", "Offer");
  const job = (await lockJob(write, seen.jobId))!;
  const deal = { job, offer: (await offerRowById(write.db, id))! };
  const refusal = patch.status
    ? await answerOffer(write, deal, patch.status, patch)
    : await changeNote(write, deal, patch.note!);
  return refusal ?? findOffer(write, id);
}
