import { governingAttempt, isRequiredOf, stageNow } from "@tjd/core/inductions/progress";
import { isActiveDriver } from "../accounts/queries";
import type { Cause, Ending } from "../alerts/causes";
import { LATER_REMINDER, reminderOfDate } from "../compliance/reminders";
import { fromJson } from "../db/table";
import { attemptsBeside, RECORD, type RecordFacts } from "./alert-queries";

const TO_REDO = "To be done again";

function isNeeded(record: RecordFacts): boolean {
  const driverIds = record.driverIds && fromJson(record.driverIds);
  return (
    record.active === 1 && isActiveDriver(record) && isRequiredOf({ driverIds }, record.userId)
  );
}

export const inductionExpiring: Cause<"expiry", RecordFacts> = {
  kind: "expiry",
  subject: RECORD,
  async find(record, { db, now }) {
    const { orgId, userId: driverId, expiresAt, timezone } = record;
    if (record.stage !== "approved") return { alerts: [], otherwise: "No longer approved" };
    if (record.overtaken) return { alerts: [], otherwise: "Renewed" };
    if (record.inductionVersion < record.redoBeforeVersion)
      return { alerts: [], otherwise: TO_REDO };
    if (!isNeeded(record)) return { alerts: [], otherwise: "No longer required" };

    const name = `"${record.title}" for ${record.name}`;
    const due = reminderOfDate(
      { orgId, driverId, name, subject: "induction" },
      expiresAt,
      timezone,
      now,
    );
    if (due.alerts.length > 0) {
      const attempts = await attemptsBeside(db, record);
      if (governingAttempt(record.redoBeforeVersion, attempts)?.id !== record.id)
        return { alerts: [], otherwise: "Renewed" };
    }
    return { ...due, otherwise: LATER_REMINDER };
  },
};

export const attemptWaiting: Cause<"review_waiting", RecordFacts> = {
  kind: "review_waiting",
  subject: RECORD,
  find(record) {
    const { orgId, userId: driverId, name, title } = record;
    const stage = stageNow(record.redoBeforeVersion, record);
    if (stage === "outdated") return { alerts: [], otherwise: TO_REDO };
    const message = `${name} sent "${title}" for review`;
    return {
      alerts:
        stage === "pending" ? [{ orgId, driverId, message, detail: { subject: "induction" } }] : [],
      otherwise: stage === "approved" ? "Approved" : "Sent back",
    };
  },
};

export const reviewOvertaken: Ending<RecordFacts> = {
  kind: "review_decided",
  subject: RECORD,
  resolution(record) {
    if (record.stage === "withdrawn") return null;
    if (record.stage === "pending") return "Sent again";
    if (record.overtaken) return "A later attempt was approved";
    return record.inductionVersion < record.redoBeforeVersion ? TO_REDO : null;
  },
};
