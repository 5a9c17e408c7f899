import { pairAnswers, recordedAnswers, type Answer } from "@tjd/core/checklists/answers";
import { currentChecklist } from "@tjd/core/checklists/built-in";
import type { Checklist } from "@tjd/core/checklists/template";
import type { DriverJob } from "@tjd/core/contracts/jobs";
import type { LoadAuthority } from "@tjd/core/contracts/loads";
import type { Position } from "@tjd/core/fields/position";
import { unattendedApproval } from "@tjd/core/loads/approval";
import { loadSettingOf, unitIdsOf } from "@tjd/core/loads/assessment";
import { findFailures, type LoadFindings, type LoadSetting } from "@tjd/core/loads/failures";
import { photosOf } from "@tjd/core/loads/submission";
import { freightKg, type WeightSource } from "@tjd/core/loads/weight";
import { currentShift } from "@tjd/core/shifts/states";
import { dateIn } from "@tjd/core/time/calendar";
import { iso } from "@tjd/core/time/iso";
import type { Workset } from "../operation";
import type { StoredFile } from "../stored-file";
import { jobSubject } from "./jobs";
import { checksOf, currentCheckOf, decisionOn, type LoadCheckPayload } from "./loads";

export interface LoadCheckEntry extends LoadFindings {
  id: string;
  at: number;
  position: Position | null;
  /** The checklist that was answered. Left out, it is the current one. */
  begunOn?: Checklist;
  answers: Answer[];
  weightSource: WeightSource;
  /** Of the whole load. */
  photoKeys: string[];
  /** Every photo, those of single items included. */
  files: StoredFile[];
}

/** The truck that the driver is really on, which need not be the one booked. */
function combinationOf(
  workset: Workset,
  job: DriverJob,
): Pick<DriverJob, "vehicleId" | "trailerIds"> {
  const { vehicleId, trailerIds } = currentShift(workset.shifts) ?? job;
  return { vehicleId, trailerIds };
}

export function regosOf(workset: Workset, job: DriverJob): string[] {
  return unitIdsOf(combinationOf(workset, job)).flatMap(
    (unitId) => workset.vehicles.find(({ id }) => id === unitId)?.rego ?? [],
  );
}

export function authorityOf(workset: Workset, jobId: string): LoadAuthority | undefined {
  return workset.loadAuthorities.find((authority) => authority.jobId === jobId);
}

export function settingOf(
  workset: Workset,
  job: DriverJob,
  { items }: Checklist,
  at: number,
): LoadSetting {
  return loadSettingOf({
    job,
    driverId: workset.user.id,
    combination: combinationOf(workset, job),
    today: dateIn(workset.organisation.timezone, at),
    items,
    vehicles: workset.vehicles,
    jobs: workset.jobs,
    checks: workset.loadChecks,
    goodsLicences: workset.goodsLicences,
  });
}

/**
 * The server weighs a load with whatever it believes is on board. So when the driver's loads could
 * not all go at once, it must hear of their loading and delivery in the order that they happened.
 */
function subjectsWeighedWith(
  workset: Workset,
  job: DriverJob,
  weightKg: number,
  { payloadLimitKg }: LoadSetting,
): string[] {
  const others = workset.jobs.filter(
    ({ id, loadApproval }) => id !== job.id && loadApproval !== "none",
  );
  const totalKg = others.reduce(
    (sum, other) => sum + freightKg(other, currentCheckOf(workset, other.id)),
    weightKg,
  );
  return totalKg > (payloadLimitKg ?? Infinity)
    ? others.map(({ id }) => jobSubject({ jobId: id }))
    : [];
}

/** Judges a check on the device, so that one with no failed item can be approved with no signal. */
export function loadCheckPayload(
  workset: Workset,
  job: DriverJob,
  entry: LoadCheckEntry,
): LoadCheckPayload {
  const { id, at, position, files, begunOn, answers, photoKeys, ...found } = entry;
  const template = begunOn ?? currentChecklist(workset.checklistTemplates, "load");
  const setting = settingOf(workset, job, template, at);
  const failures = findFailures(entry, setting);
  const authority = authorityOf(workset, job.id);
  const approval = unattendedApproval(failures, {
    autoApprove: workset.organisation.loadAutoApprove,
    authorityId: authority?.id ?? null,
  });
  const shared = {
    ...found,
    ...combinationOf(workset, job),
    id,
    jobId: job.id,
    templateId: template.id,
    templateVersion: template.version,
    submittedAt: iso(at),
  };
  const { vehicleId, trailerIds, weightKg, dangerousGoods } = job;
  const booking = { vehicleId, trailerIds, weightKg, dangerousGoods };
  const byName = approval?.route === "preauthorised" ? (authority?.byName ?? null) : null;

  return {
    files,
    weighedAfter: subjectsWeighedWith(workset, job, entry.weightKg, setting),
    body: {
      ...shared,
      ...position,
      answers,
      photoKeys,
      booking,
      approval,
      jobVersion: job.version,
    },
    check: {
      ...shared,
      shiftId: null,
      attempt: checksOf(workset, job.id).length + 1,
      driverId: workset.user.id,
      driverName: workset.user.name,
      regos: regosOf(workset, job),
      answers: recordedAnswers(pairAnswers(template.items, answers)),
      photoKeys: photosOf(entry),
      bookedKg: job.weightKg,
      onBoardKg: entry.weightKg + setting.otherFreightKg,
      payloadLimitKg: setting.payloadLimitKg,
      failures,
      state: approval ? "approved" : "waiting",
      decisions: approval
        ? [decisionOn(shared, { outcome: "approved", route: approval.route, byName, at: iso(at) })]
        : [],
    },
  };
}
