import type { ChecklistItem } from "@tjd/core/checklists/template";
import type { NewLoadCheck } from "@tjd/core/contracts/loads";
import { approvalOnArrival } from "@tjd/core/loads/approval";
import { loadSettingOf, unitIdsOf } from "@tjd/core/loads/assessment";
import {
  changesMissed,
  findFailures,
  type LoadFailure,
  type LoadFindings,
} from "@tjd/core/loads/failures";
import { loadChanges, type LoadFacts } from "@tjd/core/loads/voiding";
import { refuse, type Refusal } from "@tjd/core/refusals";
import { dateIn } from "@tjd/core/time/calendar";
import type { z } from "zod";
import { namesOf } from "../db/names";
import type { Write } from "../http/context";
import type { JobRow } from "../jobs/queries";
import { findVehicles } from "../vehicles/queries";
import { usableAuthorities } from "./authorities";
import { authoritiesOf, autoApprovalOf } from "./authority-queries";
import { checkRowsOf, goodsLicencesOf, openJobsSharing } from "./queries";
import { loadFactsOf } from "./records";
import type { Decision } from "./apply-decision";

/** A request with everything that it left out filled in. */
export type Submission = z.output<typeof NewLoadCheck> &
  LoadFacts &
  LoadFindings & { id: string; submittedAt: number };

export interface Assessment {
  regos: string[];
  onBoardKg: number;
  payloadLimitKg: number | null;
  failures: LoadFailure[];
}

/** Judges a check by the server's records of the job that its driver `had`, whatever the device made of it. */
export async function assessLoad(
  write: Write,
  { job, had, arrivedAt = Infinity }: { job: JobRow; had: JobRow; arrivedAt?: number },
  check: Submission,
  items: ChecklistItem[],
): Promise<Assessment | Refusal> {
  const { db, caller } = write;
  const unitIds = [...new Set(unitIdsOf(check))];
  const vehicles = await findVehicles(db, caller.orgId, unitIds);
  if (vehicles.length < unitIds.length) return refuse("not_found", "Vehicle");

  const booked = loadFactsOf(had);
  const regoAt = await namesOf(db, unitIds);
  const jobs = await openJobsSharing(db, caller.orgId, caller.id, check.vehicleId);
  const checks = await checkRowsOf(
    db,
    jobs.map(({ id }) => id),
  );
  const wasLoadedSince = ({ id }: JobRow): boolean =>
    (checks.find(({ jobId }) => jobId === id)?.receivedAt ?? 0) > arrivedAt;
  const setting = loadSettingOf({
    job: { ...booked, id: job.id },
    driverId: caller.id,
    combination: check,
    today: dateIn(caller.timezone, check.submittedAt),
    items,
    vehicles,
    jobs: jobs.filter((other) => !wasLoadedSince(other)),
    checks,
    goodsLicences: check.goods?.largeReceptacle
      ? await goodsLicencesOf(db, caller.orgId, caller.id)
      : [],
  });

  const failures = findFailures(check, setting);
  const changes = loadChanges(check.booking ?? booked, loadFactsOf(job));
  if (changes.length > 0) failures.push({ kind: "booking_changed", changes });
  return {
    regos: unitIds.flatMap((unitId) => regoAt(unitId, check.submittedAt) ?? []),
    onBoardKg: check.weightKg + setting.otherFreightKg,
    payloadLimitKg: setting.payloadLimitKg,
    failures,
  };
}

/** The approval that a check gets with nobody there, if any. */
export async function unattendedDecision(
  write: Write,
  check: Submission,
  failures: LoadFailure[],
): Promise<Decision<"approved"> | null> {
  const { db, caller } = write;
  const { approval: claimed, submittedAt } = check;
  const { loadAutoApprove, loadAutoApproveOffAt } = await autoApprovalOf(db, caller.orgId);
  const authorities = usableAuthorities(await authoritiesOf(db, [check.jobId]), caller);
  const authorityOf = (id: string): (typeof authorities)[number] | undefined =>
    authorities.find((one) => one.id === id);
  const withdrawnAt =
    claimed?.route === "preauthorised"
      ? authorityOf(claimed.authorityId)?.withdrawnAt
      : loadAutoApproveOffAt;

  const approval = approvalOnArrival({
    failures,
    submittedAt,
    autoApprove: loadAutoApprove === 1,
    authorityId: authorities.find((one) => one.withdrawnAt === null)?.id ?? null,
    claim: claimed ? { approval: claimed, withdrawnAt: withdrawnAt ?? null } : null,
  });
  if (!approval) return null;

  const authority =
    approval.route === "preauthorised" ? authorityOf(approval.authorityId) : undefined;
  const by = authority ? { id: authority.byUserId, name: authority.byName } : null;
  return {
    outcome: "approved",
    route: approval.route,
    withdrawn: approval.withdrawn,
    by,
    changes: changesMissed(failures),
    reason: authority?.note,
    at: submittedAt,
  };
}
