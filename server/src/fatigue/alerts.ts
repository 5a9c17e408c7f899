import { describeNotice } from "@tjd/core/fatigue/explain";
import {
  dueNotices,
  isWarningStage,
  noticeKey,
  noticesOf,
  type Countdown,
  type Notice,
} from "@tjd/core/fatigue/warnings";
import { formatDayTime } from "@tjd/core/time/format";
import { iso } from "@tjd/core/time/iso";
import { HOUR } from "@tjd/core/time/units";
import { raiseAlert, resolveAlerts, reviseAlert, type NewAlert } from "../alerts/raise";
import type { Work } from "../http/context";
import { fatigueAlertsSince } from "./breach-queries";
import type { Check } from "./breaches";
import { isSilent } from "./statuses";

const CLEARED = {
  amendment: "Cleared by amendment",
  late_entry: "Cleared: a rest had been recorded on the phone",
};

const keyOf = ({ countdown, stage }: Notice): string => noticeKey(countdown.limitAt, stage);
const isWarning = ({ stage }: Notice): boolean => isWarningStage(stage);

function isUnconfirmed({ driver }: Check, notice: Notice, now: number): boolean {
  return !isWarning(notice) && isSilent(driver, now) && (driver.lastContactAt ?? 0) < notice.at;
}

function alertFor(
  check: Check,
  notice: Notice,
  now: number,
): Required<Omit<NewAlert, "jobId" | "shiftId">> {
  const { driver } = check;
  const { limit, limitAt, legalAt } = notice.countdown;
  const { title, body } = describeNotice(notice, driver.zone);
  const unconfirmed = isUnconfirmed(check, notice, now);
  const since =
    driver.lastContactAt === null
      ? ""
      : ` since ${formatDayTime(driver.zone, driver.lastContactAt)}`;
  return {
    orgId: driver.orgId,
    kind: isWarning(notice) ? "fatigue_warning" : "fatigue_breach",
    refId: driver.id,
    driverId: driver.id,
    occasion: keyOf(notice),
    audience: "both",
    occurredAt: isWarning(notice) ? notice.at : limitAt,
    message: `${driver.name}: ${title}. ${body}${unconfirmed ? ` Unconfirmed, no contact${since}.` : ""}`,
    detail: {
      basis: limit.basis === "law" ? "law" : "company",
      state: notice.stage,
      rule: limit.rule,
      limitAt: iso(limitAt),
      legalLimitAt: iso(legalAt),
      unconfirmed,
    },
  };
}

/**
 * Brings the driver's alerts into line with the record: one for each warning or limit, however
 * often it is found. Gives the earliest limit that still waits for the phone to confirm it.
 */
export async function reconcileAlerts(
  work: Work,
  check: Check,
  countdowns: Countdown[],
): Promise<number | null> {
  const { db, now } = work;
  const from = Math.min(check.since, countdowns[0]?.work.start ?? now) - HOUR;
  const raised = await fatigueAlertsSince(db, check.driver.id, from);
  const byOccasion = new Map(raised.map((alert) => [alert.occasion, alert]));
  const running = countdowns.filter((countdown) => countdown.work.end > now);
  const current = new Set(dueNotices(running, now).map(keyOf));

  const due = dueNotices(countdowns, now);
  for (const notice of due) {
    const alert = alertFor(check, notice, now);
    const known = byOccasion.get(alert.occasion);
    if (!known) {
      await raiseAlert(work, alert);
      if (isWarning(notice) && !current.has(alert.occasion))
        await resolveAlerts(work, alert, "Stopped work in time");
    } else if (
      !isWarning(notice) &&
      (known.message !== alert.message || known.resolvedAt !== null)
    ) {
      await reviseAlert(work, alert, { ...alert, reopen: known.resolvedAt !== null });
    }
  }

  const happened = new Set(
    countdowns
      .flatMap(noticesOf)
      .filter(({ at }) => at <= now)
      .map(keyOf),
  );
  for (const alert of raised.filter(({ resolvedAt }) => resolvedAt === null)) {
    if (alert.occurredAt >= check.since && !happened.has(alert.occasion)) {
      await resolveAlerts(work, alert, CLEARED[check.cause]);
    } else if (alert.kind === "fatigue_warning" && !current.has(alert.occasion)) {
      await resolveAlerts(work, alert, "No longer the current warning");
    }
  }

  return due.find((notice) => isUnconfirmed(check, notice, now))?.countdown.limitAt ?? null;
}
