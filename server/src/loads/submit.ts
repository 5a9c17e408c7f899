import { positionOf } from "@tjd/core/contracts/common";
import type { LoadCheck, NewLoadCheck } from "@tjd/core/contracts/loads";
import { currentCheck } from "@tjd/core/loads/states";
import { changesReported, checkLoadPhotos, photosOf } from "@tjd/core/loads/submission";
import { isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import type { z } from "zod";
import { readAnswers, storeResponse } from "../checklists/responses";
import { newId } from "../db/ids";
import { lockRow } from "../db/lock";
import { fromJson, toFlag, toJson } from "../db/table";
import type { Write } from "../http/context";
import { receiptOf } from "../http/device-receipt";
import { setLoadApproval, type JobRow } from "../jobs/queries";
import type { MadeOn } from "../jobs/versions";
import { attachFiles, usableKeys } from "../media/attachments";
import { filesByKey, keysUsedElsewhere } from "../media/queries";
import { shiftAt } from "../shifts/queries";
import { loadPhotosOf, lockJobToDrive } from "./access";
import { assessLoad, unattendedDecision, type Assessment, type Submission } from "./assess";
import { jobAsChecked } from "./booking";
import { checkRowsOf, insertCheck, type CheckRow } from "./queries";
import { loadChecksOf, loadFactsOf } from "./records";
import { endWait, applyDecision } from "./apply-decision";
import { voidCheck } from "./voiding";

interface Photos {
  keys: string[];
  reusedKeys: string[];
  someAreMissing: boolean;
}

/** What a request leaves out is as booked, on the truck that the driver was on. */
async function filledIn(
  write: Write,
  job: JobRow,
  request: z.output<typeof NewLoadCheck>,
): Promise<Submission> {
  const { id = newId(), submittedAt = write.now } = request;
  const booked = loadFactsOf(job);
  const shift = await shiftAt(write.db, write.caller.id, submittedAt);
  const dangerousGoods =
    request.dangerousGoods ?? (booked.dangerousGoods || Boolean(request.goods));
  return {
    ...request,
    id,
    submittedAt,
    vehicleId: request.vehicleId ?? (shift ?? job).vehicleId,
    trailerIds: request.trailerIds ?? fromJson((shift ?? job).trailerIds),
    weightKg: request.weightKg ?? booked.weightKg,
    dangerousGoods,
    goods: (dangerousGoods && request.goods) || null,
  };
}

async function attachPhotos(
  write: Write,
  check: Submission,
  earlier: CheckRow[],
): Promise<Photos | Refusal> {
  const keys = photosOf(check);
  const tooFewOrMany = checkLoadPhotos(
    keys,
    earlier.map(({ photoKeys }) => ({ photoKeys: fromJson(photoKeys) })),
  );
  if (tooFewOrMany) return tooFewOrMany;

  const subject = loadPhotosOf(check.jobId, write.caller.orgId);
  const files = await filesByKey(write.db, await usableKeys(write, keys, subject));
  if (files.some(({ type }) => type === "application/pdf")) return refuse("photo_expected");
  return (
    (await attachFiles(write, keys, subject)) ?? {
      keys,
      reusedKeys: await keysUsedElsewhere(write.db, keys, {
        subjectKind: subject.kind,
        subjectId: subject.id,
      }),
      someAreMissing: files.some(({ sha256 }) => sha256 === null),
    }
  );
}

async function storeCheck(
  write: Write,
  had: JobRow & { madeOn: MadeOn },
  check: Submission,
  found: Assessment & { attempt: number; photos: Photos },
): Promise<void> {
  const { id, jobId, submittedAt, vehicleId, weightKg, weightSource } = check;
  const { attempt, onBoardKg, payloadLimitKg, photos } = found;
  return insertCheck(write.db, {
    ...{
      id,
      jobId,
      submittedAt,
      vehicleId,
      weightKg,
      weightSource,
      attempt,
      onBoardKg,
      payloadLimitKg,
    },
    ...had.madeOn,
    ...positionOf(check),
    ...receiptOf(write, submittedAt),
    orgId: write.caller.orgId,
    driverId: write.caller.id,
    trailerIds: toJson(check.trailerIds),
    regos: toJson(found.regos),
    bookedKg: had.weightKg,
    dangerousGoods: toFlag(check.dangerousGoods),
    goods: toJson(check.goods),
    photoKeys: toJson(photos.keys),
    reusedPhotoKeys: toJson(photos.reusedKeys),
    failures: toJson(found.failures),
    state: "waiting",
    queue: "waiting",
  });
}

/** `arrivedAt` is given for a check that was refused when it first reached the server. */
export async function submitCheck(
  write: Write,
  request: z.output<typeof NewLoadCheck>,
  arrivedAt?: number,
): Promise<LoadCheck | Refusal> {
  const { db, caller } = write;
  // Two of a driver's loads must not both pass a payload limit that they break together.
  await lockRow(write, "users", caller.id);
  let job = await lockJobToDrive(write, request.jobId);
  if (isRefusal(job)) return job;

  const had = await jobAsChecked(write, job, request);
  const check = await filledIn(write, had, request);
  const earlier = await checkRowsOf(db, [job.id]);
  const latest = currentCheck(earlier.filter(({ orgId }) => orgId === caller.orgId));
  const changes = changesReported(latest && { ...loadFactsOf(latest), state: latest.state }, check);
  if (isRefusal(changes)) return changes;
  const answers = await readAnswers(write, "load", check);
  if (isRefusal(answers)) return answers;
  const assessment = await assessLoad(
    write,
    { job, had, arrivedAt },
    check,
    answers.checklist.items,
  );
  if (isRefusal(assessment)) return assessment;
  const photos = await attachPhotos(write, check, earlier);
  if (isRefusal(photos)) return photos;
  if (photos.someAreMissing) assessment.failures.push({ kind: "photo_missing" });

  if (latest?.state === "approved")
    job = await voidCheck(write, job, latest, changes, check.submittedAt);
  if (latest?.state === "waiting") await endWait(write, latest, "replaced");
  const { id, jobId, submittedAt } = check;
  await storeResponse(write, answers, { id, jobId, submittedAt });
  await storeCheck(write, had, check, { ...assessment, attempt: earlier.length + 1, photos });

  const approval = await unattendedDecision(write, check, assessment.failures);
  if (approval)
    await applyDecision(write, job, { id, jobId, queue: "waiting" }, approval, positionOf(check));
  else await setLoadApproval(write, jobId, "pending");
  return (await loadChecksOf(db, [jobId])).at(-1)!;
}
