import { isReplan } from "@tjd/core/deliveries/replans";
import type { AssignmentOutcome } from "@tjd/core/jobs/assignment";
import { startOf } from "@tjd/core/jobs/start";
import { isDeepStrictEqual } from "node:util";
import type { Write } from "../http/context";
import { hook } from "../http/hook";
import { placesOf } from "./fields";
import { noteFormerDriver } from "./former-drivers";
import { jobTimeText, tellDrivers, tellOtherFirm } from "./alerts";
import { jobRowById, type JobRow } from "./queries";
import { recordMove } from "./record-move";
import { replan } from "./replan";
import { rememberPlaces } from "./search-queries";

export interface JobEdited {
  before: JobRow;
  job: JobRow;
  /** How the new crew moved the job, if it did. */
  outcome: AssignmentOutcome | null;
}

/** Fired once the edit and its moves are saved. A handler may move the job again. */
export const jobEdited = hook<[write: Write, edited: JobEdited]>();

/** A new window or drop is the dispatcher's answer to a failed delivery. */
async function followReplan(write: Write, before: JobRow, job: JobRow): Promise<JobRow> {
  const answersFailure = job.deliveryProblem === "not_delivered" && isReplan(before, job);
  return answersFailure ? replan(write, job) : job;
}

/** All that follows from a saved edit: moves, a voided load approval, and alerts. */
export async function followEdit(
  write: Write,
  before: JobRow,
  saved: JobRow,
  outcome: AssignmentOutcome | null,
): Promise<JobRow> {
  let job = saved;
  if (outcome) {
    const leaving = outcome.status === "draft" ? { ...job, driverId: before.driverId } : job;
    job = (await recordMove(write, leaving, outcome)).job;
  }
  job = await followReplan(write, before, job);
  await noteFormerDriver(write, { before, job });
  await jobEdited(write, { before, job, outcome });
  if (!isDeepStrictEqual(placesOf(before), placesOf(job))) {
    await rememberPlaces(write, placesOf(job));
  }
  const moved =
    startOf(job) === startOf(before) ? "" : `, and now starts ${jobTimeText(job, startOf(job))}`;
  await tellDrivers(write, before, job, `was changed by the office${moved}`);
  await tellOtherFirm(write, job, "was changed");
  return (await jobRowById(write.db, job.id))!;
}
