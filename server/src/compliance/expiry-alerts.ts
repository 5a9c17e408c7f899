import { ALERT_AT_DAYS_LEFT, expiryAlerts, odometerState } from "@tjd/core/compliance/expiry";
import { documentName } from "@tjd/core/compliance/kinds";
import { formatKm } from "@tjd/core/fields/numbers";
import { formatDate } from "@tjd/core/time/format";
import type { Zone } from "@tjd/core/time/zones";
import { raiseAlert, resolveAlerts } from "../alerts/raise";
import type { Scope, Work } from "../http/context";
import { transact } from "../http/transact";
import {
  itemsWithDateAlertDue,
  itemsWithOdometerAlertDue,
  noteAlerted,
  type NamedItemRow,
} from "./queries";

interface ExpiringRecord {
  id: string;
  orgId: string;
  /** Set when the record is a driver's own, so that they are told too. */
  driverId: string | null;
  /** "Driver licence for Dana Driver". */
  name: string;
  subject: "document" | "induction";
}

async function raiseExpiry(
  work: Work,
  record: ExpiringRecord,
  occasion: string,
  ending: string,
): Promise<void> {
  const { id: refId, orgId, driverId, name, subject } = record;
  const audience = driverId ? "both" : "office";
  await raiseAlert(work, {
    orgId,
    kind: "expiry",
    refId,
    occasion,
    driverId,
    audience,
    message: `${name} ${ending}`,
    detail: { subject },
  });
}

/** Raises whichever of the 30-day, 7-day and expiry alerts has fallen due, in place of the one before. */
export async function alertOnDate(
  work: Work,
  record: ExpiringRecord,
  expiresAt: string,
  zone: Zone,
): Promise<void> {
  const { reached } = expiryAlerts(expiresAt, zone, work.now);
  if (reached === null) return;
  for (const earlier of ALERT_AT_DAYS_LEFT.filter((days) => days > reached)) {
    await resolveAlerts(
      work,
      { kind: "expiry", refId: record.id, occasion: `${expiresAt} ${earlier}` },
      "A later reminder follows",
    );
  }
  await raiseExpiry(
    work,
    record,
    `${expiresAt} ${reached}`,
    `${reached < 0 ? "expired" : "expires"} on ${formatDate(expiresAt)}`,
  );
}

function recordOf(item: NamedItemRow): ExpiringRecord {
  const driverId = item.subjectType === "user" ? item.subjectId : null;
  return {
    id: item.id,
    orgId: item.orgId,
    driverId,
    name: `${documentName(item)} for ${item.subjectName}`,
    subject: "document",
  };
}

export async function sweepRegister(scope: Scope): Promise<void> {
  for (const item of await itemsWithDateAlertDue(scope)) {
    const { expiresAt, timezone } = item;
    await transact(scope, async (work) => {
      const alertDueAt = expiresAt ? expiryAlerts(expiresAt, timezone, work.now).nextAt : null;
      if ((await noteAlerted(work.db, item, { alertDueAt })) && expiresAt)
        await alertOnDate(work, recordOf(item), expiresAt, timezone);
    });
  }
  for (const item of await itemsWithOdometerAlertDue(scope)) {
    const dueAt = formatKm(item.dueOdometerKm!);
    const state = odometerState(item.dueOdometerKm!, item.odometerKm!);
    await transact(scope, async (work) => {
      if (!(await noteAlerted(work.db, item, { odometerAlerted: state }))) return;
      await raiseExpiry(
        work,
        recordOf(item),
        `${dueAt} ${state}`,
        `${state === "expired" ? "was" : "is"} due at ${dueAt}`,
      );
    });
  }
}
