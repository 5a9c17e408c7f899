import { describeNotice } from "@tjd/core/fatigue/explain";
import {
  dueNotices,
  isWarningStage,
  noticeKey,
  noticesOf,
  restAfter,
  type Countdown,
  type Notice,
} from "@tjd/core/fatigue/warnings";
import { formatDayTime } from "@tjd/core/time/format";
import { iso } from "@tjd/core/time/iso";
import { HOUR } from "@tjd/core/time/units";
import type { Cause, StoredAlert, TrueAlert } from "../alerts/causes";
import { matchAlerts } from "../alerts/match";
import type { Work } from "../http/context";
import { fatigueAlertsSince } from "./breach-queries";
import type { Check } from "./breaches";
import { isSilent } from "./statuses";

const CLEARED = {
  amendment: "Cleared by amendment",
  late_entry: "Cleared: a rest had been recorded on the phone",
  misdated: "Cleared: the work had been dated ahead of time",
};

const keyOf = ({ countdown, stage }: Notice): string => noticeKey(countdown.limitAt, stage);
const isWarning = ({ stage }: Notice): boolean => isWarningStage(stage);

function isUnconfirmed({ driver }: Check, notice: Notice, now: number): boolean {
  return !isWarning(notice) && isSilent(driver, now) && (driver.lastContactAt ?? 0) < notice.at;
}

function alertFor(check: Check, notice: Notice, now: number): TrueAlert {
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

/** A recheck of one driver's hours, which sees their work only from `since`. */
interface Hours extends Check {
  id: string;
  countdowns: Countdown[];
}

/** The record no longer holds what the alert told of. */
function neverHappened({ since, countdowns }: Hours, alert: StoredAlert, now: number): boolean {
  const happened = countdowns.flatMap(noticesOf).filter(({ at }) => at <= now);
  return alert.occurredAt >= since && !happened.map(keyOf).includes(alert.occasion);
}

export const breakDue: Cause<"fatigue_warning", Hours> = {
  kind: "fatigue_warning",
  subject: null,
  find(hours, { now }) {
    const warnings = dueNotices(hours.countdowns, now).filter(isWarning);
    const running = warnings.filter(({ countdown }) => countdown.work.end > now);
    return {
      alerts: running.map((notice) => alertFor(hours, notice, now)),
      missed: warnings
        .filter((notice) => !running.includes(notice))
        .map((notice) => ({ ...alertFor(hours, notice, now), resolution: "Stopped work in time" })),
      otherwise: (alert) =>
        neverHappened(hours, alert, now) ? CLEARED[hours.cause] : "No longer the current warning",
    };
  },
};

interface MetLimit {
  notice: Notice;
  standsUntil: number;
  resolution: string;
}

/** A limit that was only reached stands until the rest after it is over. One exceeded stands for good. */
function limitsMet({ record, countdowns }: Hours, now: number): MetLimit[] {
  return dueNotices(countdowns, now)
    .filter((notice) => !isWarning(notice))
    .map((notice) => {
      const rest = notice.stage === "reached" ? restAfter(record, notice.countdown) : undefined;
      const resolution = rest?.isCutShort
        ? "Work began again before the rest was over"
        : "Rest taken";
      return { notice, standsUntil: rest?.endAt ?? Infinity, resolution };
    });
}

export const limitMet: Cause<"fatigue_breach", Hours> = {
  kind: "fatigue_breach",
  subject: null,
  isReworded: true,
  hasWorsened: (before, after) => before.state === "reached" && after.state === "exceeded",
  find(hours, { now }) {
    const limits = limitsMet(hours, now);
    const standing = limits.filter(({ standsUntil }) => standsUntil > now);
    const over = limits.filter(({ standsUntil }) => standsUntil <= now);
    return {
      alerts: standing.map(({ notice }) => alertFor(hours, notice, now)),
      missed: over.map(({ notice, resolution }) => ({
        ...alertFor(hours, notice, now),
        resolution,
      })),
      otherwise(alert) {
        if (neverHappened(hours, alert, now)) return CLEARED[hours.cause];
        return over.find(({ notice }) => keyOf(notice) === alert.occasion)?.resolution ?? null;
      },
      holdsUntil: Math.min(...standing.map(({ standsUntil }) => standsUntil)),
    };
  },
};

interface Unsettled {
  /** The earliest limit that still waits for the phone to confirm it. */
  unconfirmedFrom: number | null;
  /** The earliest limit whose rest is under way, and when that ends. Infinity with none. */
  restingFrom: number;
  restedAt: number;
}

/** Brings the driver's alerts into line with the record: one for each warning or limit. */
export async function reconcileAlerts(
  work: Work,
  check: Check,
  countdowns: Countdown[],
): Promise<Unsettled> {
  const { db, now } = work;
  const hours = { ...check, id: check.driver.id, countdowns };
  const from = Math.min(check.since, countdowns[0]?.work.start ?? now) - HOUR;
  const known = await fatigueAlertsSince(db, hours.id, from);
  await matchAlerts(work, breakDue, hours, known);
  const restedAt = await matchAlerts(work, limitMet, hours, known);

  const limits = limitsMet(hours, now);
  const unconfirmed = limits.find(({ notice }) => isUnconfirmed(check, notice, now));
  const resting = limits.find(({ standsUntil }) => now < standsUntil && standsUntil < Infinity);
  return {
    unconfirmedFrom: unconfirmed?.notice.countdown.limitAt ?? null,
    restingFrom: resting?.notice.countdown.limitAt ?? Infinity,
    restedAt,
  };
}
