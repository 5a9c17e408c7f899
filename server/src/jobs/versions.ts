import type { JobRights } from "@tjd/core/jobs/rights";
import { couldHaveHad, inForceAt } from "@tjd/core/jobs/versions";
import type { Db, Row } from "../db/schema";
import type { Read } from "../http/context";
import type { JobRow } from "./queries";
import { termsOf, versionsOf, type VersionRow } from "./version-queries";

/** The columns by which a record names the version of its job that its maker had. */
export type MadeOn = Pick<Row<"jobEvents">, "jobVersion" | "jobVersionInferred">;

export function presentMadeOn(row: MadeOn): { jobVersion: number; jobVersionInferred: boolean } {
  return { jobVersion: row.jobVersion, jobVersionInferred: row.jobVersionInferred === 1 };
}

/**
 * The version that the caller had when they made a record. One that they could not have had counts
 * as left out, so that naming it shows them nothing of it, not even whether it exists.
 */
export async function versionHad(
  { db, caller, now }: Read,
  { job, rights }: { job: JobRow; rights: Pick<JobRights, "drives" | "drove"> },
  { jobVersion, at = now }: { jobVersion?: number | null; at?: number },
): Promise<MadeOn> {
  const maker = { orgId: caller.orgId, driverId: rights.drives || rights.drove ? caller.id : null };
  if (couldHaveHad(maker, job)) {
    if (jobVersion === job.version) return { jobVersion, jobVersionInferred: 0 };
    const isCurrent = job.versionAt === null || (!jobVersion && at >= job.versionAt);
    if (isCurrent) return { jobVersion: job.version, jobVersionInferred: 1 };
  }

  const possible = (await versionsOf(db, job)).filter((each) => couldHaveHad(maker, each));
  const named = possible.find(({ version }) => version === jobVersion);
  if (named) return { jobVersion: named.version, jobVersionInferred: 0 };
  // The office enters work for the job's driver, so it dates from no earlier than their having it.
  const driver = { ...maker, driverId: maker.driverId ?? job.driverId };
  const held = possible.filter((each) => couldHaveHad(driver, each));
  return { jobVersion: (inForceAt(held, at) ?? job).version, jobVersionInferred: 1 };
}

/** `jobAtVersion` for several records of one job, from one reading of `versionsOf`. */
export function jobAmong(versions: VersionRow[], job: JobRow, version: number): JobRow {
  const then = versions.find((each) => each.version === version);
  return then ? { ...job, ...termsOf(then), version } : job;
}

/** The job with the booking, carrier and plan of one of its versions. Its status stays today's. */
export async function jobAtVersion(db: Db, job: JobRow, version: number): Promise<JobRow> {
  return version === job.version ? job : jobAmong(await versionsOf(db, job), job, version);
}
