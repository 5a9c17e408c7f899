import type { NewLoadCheck } from "@tjd/core/contracts/loads";
import { loadChanges } from "@tjd/core/loads/voiding";
import type { z } from "zod";
import type { Write } from "../http/context";
import type { JobRow } from "../jobs/queries";
import { versionsOf, type JobTerms } from "../jobs/version-queries";
import { jobAmong, jobAtVersion, versionHad, type MadeOn } from "../jobs/versions";
import { loadFactsOf } from "./records";

const DRIVER = { drives: true, drove: false };

/** The job as a check's driver had it. A check that names no version may still quote its booking. */
export async function jobAsChecked(
  write: Write,
  job: JobRow,
  { jobVersion, submittedAt: at, booking }: z.output<typeof NewLoadCheck>,
): Promise<JobRow & { madeOn: MadeOn }> {
  const { db, caller } = write;
  const madeOn = await versionHad(write, { job, rights: DRIVER }, { jobVersion, at });
  const had = { ...(await jobAtVersion(db, job, madeOn.jobVersion)), madeOn };
  if (!booking || !madeOn.jobVersionInferred) return had;

  const isQuoted = (terms: JobTerms): boolean =>
    terms.driverId === caller.id && loadChanges(booking, loadFactsOf(terms)).length === 0;
  const quoted = isQuoted(had) ? undefined : (await versionsOf(db, job)).findLast(isQuoted);
  if (!quoted) return had;
  const { version } = quoted;
  return { ...jobAmong([quoted], job, version), madeOn: { ...madeOn, jobVersion: version } };
}
