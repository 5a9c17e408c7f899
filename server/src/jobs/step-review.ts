import { STATUS_PHRASES, type JobStatus } from "@tjd/core/jobs/states";
import { changesAffectingStep, missedChangesText, type JobAspect } from "@tjd/core/jobs/versions";
import type { Row } from "../db/schema";
import type { Write } from "../http/context";
import { jobTitle, tellBothFirms } from "./alerts";
import type { JobRow } from "./queries";
import { jobAtVersion, type MadeOn } from "./versions";

export async function changesMissed(
  { db }: Write,
  job: JobRow,
  step: JobStatus,
  { jobVersion }: MadeOn,
): Promise<JobAspect[]> {
  if (jobVersion === job.version) return [];
  return changesAffectingStep(step, await jobAtVersion(db, job, jobVersion), job);
}

/** The step happened, so it stands. Several steps that missed the same change raise one alert. */
export function askForReview(
  write: Write,
  job: JobRow,
  { status, at, jobVersion }: Row<"jobEvents">,
  missed: JobAspect[],
): Promise<void> {
  return tellBothFirms(write, job, {
    kind: "step_review",
    occasion: `${jobVersion} ${missed.join()}`,
    occurredAt: at,
    message: `${write.caller.name} marked ${jobTitle(job)} ${STATUS_PHRASES[status]} without ${missedChangesText(missed)}. Check that the driver is working to the job as it is now.`,
  });
}
