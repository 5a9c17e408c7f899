import { hasReached, type JobStatus } from "@tjd/core/jobs/states";
import { PLAN } from "@tjd/core/jobs/versions";
import { couldBeUnheard } from "@tjd/core/loads/approval";
import { checkReturn } from "@tjd/core/partners/offers";
import { isRefusal } from "@tjd/core/refusals";
import type { Row } from "../db/schema";
import { fromJson } from "../db/table";
import type { Write } from "../http/context";
import { lockOwnJob } from "../jobs/access";
import { tellDrivers } from "../jobs/alerts";
import { nextVersion } from "../jobs/queries";
import { recordMove } from "../jobs/record-move";
import type { Loading } from "../jobs/unheard";
import { jobAtVersion, versionHad } from "../jobs/versions";
import { lastReturnedBy } from "../partners/offer-queries";
import { giveBackTo, tellBothOffices, WAS_LOADED } from "../partners/resume";
import { progressBefore, refusedSince } from "./queries";
import { replay } from "./replay";

const leadsToPickup = ({ kind, request }: Row<"refusedRecords">): boolean =>
  kind === "job_event" && !hasReached(fromJson(request).status as JobStatus, "loaded");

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
  if (checkReturn(job.status)) {
    const state = job.status === "cancelled" ? "cancelled" : "loaded on another truck";
    await tellBothOffices(
      write,
      deal,
      `The job was ${state} meanwhile: agree what happens to this freight.`,
    );
    return false;
  }

  const { jobVersion } = await versionHad(write, held, loading);
  const trip = { jobId: job.id, orgId: caller.orgId, byUserId: caller.id, jobVersion };
  const progress = await progressBefore(db, trip);
  // Going back voided any approval, and only an approval leads past the pickup.
  const status = hasReached(progress.status, "at_pickup") ? "at_pickup" : progress.status;
  const had = await jobAtVersion(db, job, jobVersion);
  const plan = Object.fromEntries(PLAN.map((term) => [term, had[term]]));
  await tellDrivers(write, job, { ...job, driverId: null, version: nextVersion(write, job) }, null);
  await giveBackTo(write, job, caller.orgId);
  const resumption = { status, kind: "resumed", reason: WAS_LOADED } as const;
  await recordMove(write, job, resumption, { ...plan, assigneeOrgId: caller.orgId });
  for (const step of (await refusedSince(db, trip, progress.at)).filter(leadsToPickup))
    await replay(write, step);

  const wasReplanned = job.driverId ?? job.offeredToOrgId ?? job.assigneeOrgId !== job.ownerOrgId;
  const dropped = wasReplanned ? ", and the plan made since is dropped" : "";
  await tellBothOffices(write, deal, `The job stays with that truck to its end${dropped}.`);
  return true;
}
