import type { Alert } from "@tjd/core/contracts/alerts";
import type { ScreenName, ScreenParams } from "@/hooks/navigation/screens";
import type { Area } from "@/stores/preferences";

type Destination = {
  [Name in ScreenName]: { name: Name; params?: ScreenParams[Name] };
}[ScreenName];

const FATIGUE = ["fatigue_warning", "fatigue_breach", "rest_review", "work_amended", "shift_lost"];

function forOffice({
  kind,
  refId,
  driverId,
  jobId,
  shiftId,
  detail,
}: Alert): Destination | undefined {
  if (driverId && FATIGUE.includes(kind)) return { name: "DriverFatigue", params: { driverId } };
  if (kind === "work_held" || detail.heldRecordId)
    return { name: "HeldWork", params: { userId: driverId ?? undefined } };
  if (kind === "data_restored") return { name: "RefusedList" };
  if (detail.offerId) return { name: "Offer", params: { offerId: String(detail.offerId) } };
  if (jobId && kind.startsWith("load_")) return { name: "LoadReview", params: { jobId } };
  if (kind.startsWith("partner_") && !jobId) return { name: "Partners" };
  if (kind === "backup_overdue") return { name: "Organisation" };
  if (kind === "defect_reported" || detail.defectId) return { name: "Defects" };
  if (detail.subject === "licence") return { name: "Register", params: { tab: "pending" } };
  if (detail.subject === "document") return { name: "Register", params: { tab: "due" } };
  if (detail.subject === "induction")
    return { name: "InductionReview", params: { recordId: refId } };
  if (jobId) return { name: "OfficeJob", params: { jobId } };
  return shiftId ? { name: "OfficeShift", params: { shiftId } } : undefined;
}

function forDriver({ kind, jobId, shiftId, detail }: Alert): Destination | undefined {
  if (FATIGUE.includes(kind) || kind === "restore_news") return { name: "RestLog" };
  if (detail.subject === "induction") return { name: "Inductions" };
  if (detail.subject === "licence" || detail.subject === "document" || kind === "unlicensed_shift")
    return { name: "MyLicence" };
  if (jobId) return { name: "JobDetail", params: { jobId } };
  return shiftId ? { name: "Home" } : undefined;
}

/** The screen where the cause of an alert is dealt with. */
export function subjectOf(alert: Alert, area: Area): Destination | undefined {
  return area === "office" ? forOffice(alert) : forDriver(alert);
}
