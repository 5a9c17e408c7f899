import type { LoadCheck, LoadHistory, loadsOwnWork } from "@tjd/core/contracts/loads";
import { seesRecordsBy } from "@tjd/core/jobs/rights";
import { asSharedWithOwner } from "@tjd/core/loads/sharing";
import type { LoadFacts } from "@tjd/core/loads/voiding";
import { iso } from "@tjd/core/time/iso";
import type { z } from "zod";
import { responsesBy } from "../checklists/response-queries";
import type { Db, Row } from "../db/schema";
import { fromJson } from "../db/table";
import type { Read } from "../http/context";
import { presentReceipt } from "../http/device-receipt";
import { findVisibleJob } from "../jobs/access";
import { unfinishedJobsOf } from "../jobs/queries";
import { versionsOf } from "../jobs/version-queries";
import { jobAmong } from "../jobs/versions";
import { filesByKey, presentFile } from "../media/queries";
import { decidesLoadOf } from "./access";
import { usableAuthorities } from "./authorities";
import { authoritiesOf, presentAuthority } from "./authority-queries";
import { checkRowsOf, decisionsOf, goodsLicencesOf } from "./queries";

/** A job's booking, or what a check found. */
export function loadFactsOf(
  row: Pick<Row<"jobs">, keyof LoadFacts>,
): LoadFacts & { trailerIds: string[] } {
  const { vehicleId, weightKg } = row;
  return {
    vehicleId,
    weightKg,
    trailerIds: fromJson(row.trailerIds),
    dangerousGoods: row.dangerousGoods === 1,
  };
}

/** Whole checks, oldest first, with no check of who may read them. */
export async function loadChecksOf(db: Db, jobIds: readonly string[]): Promise<LoadCheck[]> {
  const rows = await checkRowsOf(db, jobIds);
  if (rows.length === 0) return [];
  const responses = await responsesBy(db, "jobId", jobIds);
  const decisions = await decisionsOf(db, jobIds);
  return rows.map((row) => ({
    ...responses.find(({ id }) => id === row.id)!,
    ...row,
    ...loadFactsOf(row),
    ...presentReceipt(row),
    submittedAt: iso(row.submittedAt),
    regos: fromJson(row.regos),
    goods: fromJson(row.goods),
    photoKeys: fromJson(row.photoKeys),
    reusedPhotoKeys: fromJson(row.reusedPhotoKeys),
    failures: fromJson(row.failures),
    awaitsReview: row.queue === "review",
    decisions: decisions.filter(({ checkId }) => checkId === row.id),
  }));
}

/** The checks of a visible job that the caller may read. */
export async function visibleChecks(read: Read, jobId: string): Promise<LoadCheck[] | undefined> {
  const job = await findVisibleJob(read, jobId);
  return job && checksOn(read, job);
}

async function checksOn({ db, caller }: Read, job: Row<"jobs">): Promise<LoadCheck[]> {
  return (await loadChecksOf(db, [job.id]))
    .filter(({ orgId }) => seesRecordsBy(orgId, job, caller))
    .map((check) => (check.orgId === caller.orgId ? check : asSharedWithOwner(check)));
}

export async function loadHistoryOf(read: Read, jobId: string): Promise<LoadHistory | undefined> {
  const job = await findVisibleJob(read, jobId);
  if (!job) return undefined;
  const checks = await checksOn(read, job);
  const photos = await filesByKey(
    read.db,
    checks.flatMap(({ photoKeys }) => photoKeys),
  );
  const authorities = await authoritiesOf(read.db, [jobId]);
  const isChanged = checks.some(({ jobVersion }) => jobVersion !== job.version);
  const versions = isChanged ? await versionsOf(read.db, job) : [];
  return {
    job,
    mayDecide: decidesLoadOf(read, job),
    checks: checks.map((check) => ({
      ...check,
      booking: jobAmong(versions, job, check.jobVersion),
    })),
    photos: photos.map(presentFile),
    authorities: authorities
      .filter(({ orgId }) => orgId === read.caller.orgId)
      .map(presentAuthority),
  };
}

export async function ownLoads({
  db,
  caller,
}: Read): Promise<z.infer<z.ZodObject<typeof loadsOwnWork>>> {
  const jobs = await unfinishedJobsOf(db, caller.id);
  const jobIds = jobs.map(({ id }) => id);
  const authorities = usableAuthorities(await authoritiesOf(db, jobIds), caller);
  const carriesGoods = jobs.some(({ dangerousGoods }) => dangerousGoods === 1);
  return {
    loadChecks: (await loadChecksOf(db, jobIds)).filter(({ orgId }) => orgId === caller.orgId),
    loadAuthorities: authorities
      .filter(({ withdrawnAt }) => withdrawnAt === null)
      .map(presentAuthority),
    goodsLicences: carriesGoods ? await goodsLicencesOf(db, caller.orgId, caller.id) : [],
  };
}
