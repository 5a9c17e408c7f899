import { raiseAlert } from "../alerts/raise";
import type { Write } from "../http/context";
import type { Evidence, Input } from "../http/route";
import { jobRowById } from "../jobs/queries";
import { versionsOf } from "../jobs/version-queries";

/** Tells the office of a record that was made on a change to its job which a restore has lost. */
export async function flagLostVersion(
  write: Write,
  { jobId }: Evidence,
  { body }: Input,
): Promise<void> {
  const { db, caller, env } = write;
  const { jobVersion } = body as { jobVersion?: number | null };
  const job = jobId && jobVersion ? await jobRowById(db, jobId) : undefined;
  if (job?.driverId !== caller.id || job.version === jobVersion) return;
  if ((await versionsOf(db, job)).some(({ version }) => version === jobVersion)) return;
  await raiseAlert(write, {
    kind: "job_change_lost",
    orgId: caller.orgId,
    refId: job.id,
    occasion: env.epoch.id,
    jobId: job.id,
    driverId: caller.id,
    message: `${caller.name} worked on a change to job ${job.number} that the restore has lost. Those records now show the earlier booking: check it.`,
  });
}
