import { can } from "@tjd/core/access/roles";
import type { AlertAudience } from "@tjd/core/alerts/kinds";
import type { NewAmendment, WorkRestEntry } from "@tjd/core/contracts/fatigue";
import {
  LATE_AFTER,
  recordedOver,
  replacedBy,
  spanOfChange,
  type ShiftTimeChange,
} from "@tjd/core/fatigue/amendments";
import {
  checkAmendment,
  checkDriverMayAmend,
  checkNotFarAhead,
  checkOriginal,
} from "@tjd/core/fatigue/entry-checks";
import { HISTORY_NEEDED, type FatigueRecord } from "@tjd/core/fatigue/record";
import { clipSpans, subtractSpans, totalOf, type Span } from "@tjd/core/fatigue/spans";
import { spanOf } from "@tjd/core/fatigue/timeline";
import { isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import { DRIVER_CORRECTS_WITHIN } from "@tjd/core/shifts/states";
import { allowingForSlowClock } from "@tjd/core/time/device-clock";
import { formatDayTime, formatDuration } from "@tjd/core/time/format";
import { iso } from "@tjd/core/time/iso";
import { MINUTE } from "@tjd/core/time/units";
import type { z } from "zod";
import { checkCallerMayApprove } from "../accounts/approver";
import { raiseAlert } from "../alerts/raise";
import { audit } from "../audit/audit";
import { newId } from "../db/ids";
import { toFlag, toJson } from "../db/table";
import type { Write } from "../http/context";
import { insertShiftAmendment } from "./amendment-queries";
import { breachesIn } from "./breach-queries";
import { fileBreachesAsOf } from "./breaches";
import type { FatigueDriver } from "./driver-queries";
import { addEntries } from "./entries";
import { entriesOfShift } from "./entry-queries";
import { lockDriver, recheckFatigue } from "./recheck";
import { recordOf } from "./records";

/** A driver's hours as an amendment found them. */
interface Unamended {
  driver: FatigueDriver;
  record: FatigueRecord;
  span: Span;
  madeAt: number;
}

/** Files the breaches that the record holds, as one made with no signal may not be on file yet. */
async function beforeAmending(
  write: Write,
  driver: FatigueDriver,
  span: Span,
  madeAt: number,
): Promise<Unamended> {
  const since = Math.min(span.start, driver.checkFrom ?? Infinity) - MINUTE;
  const record = await recordOf(write.db, driver, { from: since - HISTORY_NEEDED });
  await fileBreachesAsOf(write, { driver, record, since }, Math.min(madeAt, write.now));
  return { driver, record, span, madeAt };
}

async function workRemoved(
  { db }: Write,
  { driver, record, span, madeAt }: Unamended,
): Promise<number> {
  const amended = await recordOf(db, driver, { from: span.start });
  const worked = clipSpans(record.work, span.start, Math.max(span.end, madeAt));
  return totalOf(subtractSpans(worked, amended.work));
}

/** The time from a checklist's opening to a later start, unless other work covers it. */
function workDisowned({ record, span }: Unamended, workStartAt: number): number {
  return totalOf(subtractSpans([{ start: span.start, end: workStartAt }], record.work));
}

/** Too old to change by the time that it arrived, and taken on its device's word. */
function isBackdated({ now }: Write, { span, madeAt }: Unamended): boolean {
  return now - madeAt > LATE_AFTER && now - span.start > DRIVER_CORRECTS_WITHIN;
}

interface News {
  refId: string;
  audience: AlertAudience;
  /** Follows "amended their own". */
  what: string;
  removed: number;
  reason: string;
}

async function announce(
  write: Write,
  before: Unamended,
  { what, removed, reason, ...alert }: News,
): Promise<void> {
  const { db, caller, now } = write;
  const { driver, span, madeAt } = before;
  const breaches = await breachesIn(db, driver.id, { from: span.start });
  const clearsBreach = breaches.some(
    (one) => one.clearedAt === now && one.clearedBy === "amendment",
  );
  const whose = caller.id === driver.id ? "their own" : `${driver.name}'s`;
  const removedMin = Math.max(1, Math.floor(removed / MINUTE));
  const sentences = [
    `${caller.name} amended ${whose} ${what}.`,
    removed > 0 && `That removes ${formatDuration(removedMin)} of work.`,
    clearsBreach && "It changes an apparent breach, which stays on file.",
    isBackdated(write, before) &&
      `It arrived late: their device dates it ${formatDayTime(driver.zone, madeAt)}.`,
    `Reason: ${reason}`,
  ];
  await raiseAlert(write, {
    ...alert,
    orgId: driver.orgId,
    kind: "work_amended",
    driverId: driver.id,
    message: sentences.filter(Boolean).join(" "),
  });
}

export async function amend(
  write: Write,
  { driverId = write.caller.id, original: seen, ...body }: z.output<typeof NewAmendment>,
): Promise<WorkRestEntry | Refusal> {
  const { caller, now } = write;
  const isOwn = driverId === caller.id;
  const complies = can(caller, "comply");
  if (!isOwn && !complies) return refuse("not_found", "Driver");
  const driver = await lockDriver(write, driverId);
  if (driver?.orgId !== caller.orgId) return refuse("not_found", "Driver");

  // A queued amendment is judged as of when the driver made it, and replaces what they then saw.
  const madeAt = isOwn ? (body.madeAt ?? now) : now;
  const onDevice = isOwn ? seen : undefined;
  const entry = { ...body, endAt: body.endAt ?? null, source: "amended" as const, madeAt };
  const judgedAt = allowingForSlowClock(madeAt, write.deviceClock);
  const tooOld = checkDriverMayAmend(entry, Math.min(judgedAt, now));
  const refusal =
    checkNotFarAhead("madeAt", madeAt, now) ??
    checkAmendment(entry, madeAt, complies) ??
    (complies ? null : tooOld) ??
    (onDevice && checkOriginal(onDevice, spanOf(entry)));
  if (refusal) return refusal;
  const approval = tooOld ? await checkCallerMayApprove(write, driverId, "comply") : {};
  if (isRefusal(approval)) return approval;

  const before = await beforeAmending(write, driver, spanOf(entry), madeAt);
  const original =
    onDevice?.map(({ kind, startAt, endAt }) => ({
      kind,
      startAt: iso(startAt),
      endAt: iso(endAt),
    })) ?? recordedOver(before.record, before.span);
  const amendment = await addEntries(write, driver, [{ ...entry, ...approval, original }]);

  const { kind, startAt, endAt, reason } = entry;
  const time = (at: number): string => formatDayTime(driver.zone, at);
  const removed = await workRemoved(write, before);
  const othersAudience = removed > 0 ? "both" : "driver";
  await announce(write, before, {
    refId: amendment.id,
    audience: isOwn ? "office" : othersAudience,
    what: `record to ${kind} from ${time(startAt)} ${endAt ? `to ${time(endAt)}` : "on"}`,
    removed,
    reason,
  });
  await audit(write, {
    action: "amended",
    subjectKind: "work and rest",
    subjectId: driver.id,
    after: amendment,
  });
  return amendment;
}

interface EnteredShiftTime extends ShiftTimeChange {
  driverId: string;
  shiftId: string;
  reason: string;
  madeAt: number;
  selfApproved?: boolean;
}

function describeChange({ zone }: FatigueDriver, { edge, fromAt, toAt }: ShiftTimeChange): string {
  const to = formatDayTime(zone, toAt);
  return fromAt === null
    ? `open shift to end at ${to}`
    : `shift's ${edge} from ${formatDayTime(zone, fromAt)} to ${to}`;
}

/** Runs `store`, which gives a shift a time that someone typed, as an amendment. */
export async function amendShiftTime<Stored>(
  write: Write,
  entered: EnteredShiftTime,
  store: () => Promise<Stored>,
): Promise<Stored> {
  const { db, caller, now } = write;
  const { driverId, shiftId, edge, toAt, madeAt, reason } = entered;
  const driver = (await lockDriver(write, driverId))!;
  const span = spanOfChange(entered, madeAt);
  const before = await beforeAmending(write, driver, span, madeAt);
  const inShift = await entriesOfShift(db, { id: shiftId, driverId });
  const { original, replacedIds } = replacedBy(entered, before.record, inShift);

  const stored = await store();
  const id = newId();
  await insertShiftAmendment(db, {
    ...entered,
    id,
    original: toJson(original),
    replacedIds: toJson(replacedIds),
    reachesTo: Math.max(span.end, madeAt, ...inShift.map(({ startAt }) => startAt)),
    byUserId: caller.id,
    selfApproved: toFlag(entered.selfApproved ?? false),
    receivedAt: now,
  });
  // A start is rechecked with its shift, which may have a backlog behind it.
  if (edge === "end") await recheckFatigue(write, driverId, span.start, "amendment");

  const removed = edge === "end" ? await workRemoved(write, before) : workDisowned(before, toAt);
  if (removed > 0 || (edge === "end" && isBackdated(write, before))) {
    const what = describeChange(driver, entered);
    await announce(write, before, { refId: id, audience: "office", what, removed, reason });
  }
  return stored;
}
