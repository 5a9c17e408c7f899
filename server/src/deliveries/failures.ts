import type { FailedDelivery, NewFailedDelivery } from "@tjd/core/contracts/deliveries";
import { answerAmong } from "@tjd/core/deliveries/replans";
import { checkFailedDelivery } from "@tjd/core/deliveries/rules";
import { isRefusal, type Refusal } from "@tjd/core/refusals";
import type { z } from "zod";
import { audit } from "../audit/audit";
import type { Write } from "../http/context";
import { recordMove } from "../jobs/record-move";
import { replanLate } from "../jobs/replan";
import { versionsOf } from "../jobs/version-queries";
import { attachFiles } from "../media/attachments";
import { beginCapture } from "./capture";
import { withConsignments } from "./consignment";
import { presentCapture } from "./present";
import { insertFailure } from "./queries";

/** "Could not deliver" alerts the office, and leaves the job's status alone until it is replanned. */
export async function recordFailure(
  write: Write,
  request: z.output<typeof NewFailedDelivery>,
): Promise<FailedDelivery | Refusal> {
  const begun = await beginCapture(write, request);
  if (isRefusal(begun)) return begun;
  const { job, rights, capture } = begun;
  const { id, at, lat, lng, accuracyM, note } = capture;
  const { reason, photoKeys } = request;
  const refusal =
    checkFailedDelivery(job.status, rights) ??
    (await attachFiles(write, photoKeys, { kind: "failed_delivery", id }));
  if (refusal) return refusal;

  await insertFailure(write.db, { ...capture, reason });
  const [named] = await withConsignments(write.db, [capture]);
  const failure = { ...presentCapture(named!), reason };
  const { enteredByOffice } = failure;
  if (enteredByOffice) {
    await audit(write, {
      action: "failed delivery entered",
      subjectKind: "job",
      subjectId: job.id,
      after: failure,
    });
  }
  const failed = await recordMove(
    write,
    job,
    {
      kind: "not_delivered",
      status: job.status,
      at,
      lat,
      lng,
      accuracyM,
      reason: note,
      madeOn: capture,
      enteredByOffice,
    },
    { deliveryProblem: "not_delivered", failedAt: Math.max(at, job.failedAt ?? at) },
  );
  const versions = (await versionsOf(write.db, job)).filter(
    ({ version }) => version >= capture.jobVersion,
  );
  // An answer to this attempt is none to another that is still waiting.
  const answer = job.deliveryProblem === "not_delivered" ? undefined : answerAmong(versions, at);
  if (answer) await replanLate(write, failed.job, at, answer);
  return failure;
}
