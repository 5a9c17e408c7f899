import { odometerState } from "@tjd/core/compliance/expiry";
import { documentName } from "@tjd/core/compliance/kinds";
import { formatKm } from "@tjd/core/fields/numbers";
import type { Cause, TrueAlert } from "../alerts/causes";
import { ITEM, type ItemFacts } from "./alert-queries";
import { LATER_REMINDER, reminder, reminderOfDate, type ExpiringRecord } from "./reminders";

function recordOf(item: ItemFacts): ExpiringRecord {
  return {
    orgId: item.orgId,
    driverId: item.subjectType === "user" ? item.subjectId : null,
    name: `${documentName(item)} for ${item.subjectName}`,
    subject: "document",
  };
}

function remindersOfDistance(item: ItemFacts): TrueAlert[] {
  if (item.dueOdometerKm === null) return [];
  const state = odometerState(item.dueOdometerKm, item.odometerKm ?? 0);
  if (state === "current") return [];
  const dueAt = formatKm(item.dueOdometerKm);
  const ending = `${state === "expired" ? "was" : "is"} due at ${dueAt}`;
  return [reminder(recordOf(item), `${dueAt} ${state}`, ending)];
}

/** A reminder's occasion starts with the date or the distance that it was about. */
function whyOutdated(
  { expiresAt, dueOdometerKm, odometerKm }: ItemFacts,
  occasion: string,
): string {
  if (expiresAt !== null && occasion.startsWith(expiresAt)) return LATER_REMINDER;
  if (dueOdometerKm === null || !occasion.startsWith(formatKm(dueOdometerKm)))
    return "When it is due was changed";
  const isOverdue = odometerState(dueOdometerKm, odometerKm ?? 0) === "expired";
  return isOverdue ? LATER_REMINDER : "The odometer was corrected";
}

export const itemExpiring: Cause<"expiry", ItemFacts> = {
  kind: "expiry",
  subject: ITEM,
  find(item, { now }) {
    if (item.status !== "current")
      return { alerts: [], otherwise: item.reason || "No longer current" };
    if (!item.subjectIsActive)
      return { alerts: [], otherwise: `${item.subjectName} is no longer active` };
    const { alerts, holdsUntil } = reminderOfDate(
      recordOf(item),
      item.expiresAt,
      item.timezone,
      now,
    );
    return {
      alerts: [...alerts, ...remindersOfDistance(item)],
      otherwise: ({ occasion }) => whyOutdated(item, occasion),
      holdsUntil,
    };
  },
};

export const renewalWaiting: Cause<"review_waiting", ItemFacts> = {
  kind: "review_waiting",
  subject: ITEM,
  find({ status, orgId, subjectId: driverId, subjectName }) {
    const message = `${subjectName} sent a licence renewal to review`;
    return {
      alerts:
        status === "pending" ? [{ orgId, driverId, message, detail: { subject: "licence" } }] : [],
      otherwise: `Renewal ${status === "current" ? "accepted" : status}`,
    };
  },
};
