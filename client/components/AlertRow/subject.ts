import type { Alert } from "@tjd/core/contracts/alerts";
import type { ScreenName, ScreenParams } from "@/app/navigation/params";
import type { Area } from "@/stores/preferences";

export type Destination = {
  [Name in ScreenName]: { name: Name; params?: ScreenParams[Name] };
}[ScreenName];

const FATIGUE = ["fatigue_warning", "fatigue_breach", "rest_review", "work_amended"];

function forOffice({ kind, driverId, jobId, shiftId, detail }: Alert): Destination | undefined {
  if (driverId && FATIGUE.includes(kind)) return { name: "DriverFatigue", params: { driverId } };
  if (jobId && kind.startsWith("load_")) return { name: "LoadReview", params: { jobId } };
  if (kind.startsWith("partner_") && !jobId) return { name: "Partners" };
  if (detail.defectId) return { name: "Defects" };
  if (kind === "expiry") return { name: "Register" };
  if (kind === "review_waiting") return { name: "InductionReviews" };
  if (jobId) return { name: "OfficeJob", params: { jobId } };
  return shiftId ? { name: "OfficeShift", params: { shiftId } } : undefined;
}

function forDriver({ kind, jobId, shiftId }: Alert): Destination | undefined {
  if (FATIGUE.includes(kind)) return { name: "RestLog" };
  if (kind === "expiry" || kind === "unlicensed_shift") return { name: "MyLicence" };
  if (kind === "review_decided") return { name: "Inductions" };
  if (jobId) return { name: "JobDetail", params: { jobId } };
  return shiftId ? { name: "Home" } : undefined;
}

/** The screen where the cause of an alert is dealt with. */
export function subjectOf(alert: Alert, area: Area): Destination | undefined {
  return area === "office" ? forOffice(alert) : forDriver(alert);
}
