import { can } from "@tjd/core/access/roles";
import type {
  NewAmendment,
  NewDeclaration,
  NewWorkRestEntry,
  WorkRestEntry,
} from "@tjd/core/contracts/fatigue";
import { declaredEntries } from "@tjd/core/fatigue/declarations";
import {
  checkAmendment,
  checkDeclaration,
  checkRunsForwards,
} from "@tjd/core/fatigue/entry-checks";
import { spanOf, type Entry } from "@tjd/core/fatigue/timeline";
import { isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import { formatDayTime } from "@tjd/core/time/format";
import type { z } from "zod";
import { checkCallerMayApprove } from "../accounts/approver";
import { raiseAlert } from "../alerts/raise";
import { audit } from "../audit/audit";
import { newId } from "../db/ids";
import { toFlag } from "../db/table";
import type { Write } from "../http/context";
import { receiptOf } from "../http/device-receipt";
import { hook } from "../http/hook";
import { RefusalError } from "../http/refusal-error";
import { saveFatigueDriver, type FatigueDriver } from "./driver-queries";
import { insertEntries, presentEntry } from "./entry-queries";
import { lockDriver, recheckFatigue } from "./recheck";

/** A driver, who is locked, is about to log work or rest as part of a shift. */
export const loggingInShift = hook<[write: Write, driverId: string, at: number]>();

interface NewEntry extends Entry {
  id?: string;
  shiftId?: string | null;
  reason?: string;
  selfApproved?: boolean;
}

/** Stores the entries, rechecks the driver's hours and gives the first entry. */
async function addEntries(
  write: Write,
  driver: FatigueDriver,
  added: [NewEntry, ...NewEntry[]],
): Promise<WorkRestEntry> {
  const rows = added.map((entry, index) => ({
    ...entry,
    ...receiptOf(write, Math.max(entry.madeAt, spanOf(entry).end)),
    id: entry.id ?? newId(),
    orgId: driver.orgId,
    driverId: driver.id,
    position: driver.entryCount + index,
    shiftId: entry.shiftId ?? null,
    reachesTo: spanOf(entry).end,
    reason: entry.reason ?? null,
    byUserId: write.caller.id,
    selfApproved: toFlag(entry.selfApproved ?? false),
  }));
  if (!(await insertEntries(write.db, rows))) throw new RefusalError(refuse("id_taken"));
  await saveFatigueDriver(write.db, driver, { entryCount: driver.entryCount + rows.length });
  const [{ startAt, source }] = added;
  await recheckFatigue(
    write,
    driver.id,
    startAt,
    source === "amended" ? "amendment" : "late_entry",
  );
  return presentEntry({ ...rows[0]!, byName: write.caller.name });
}

/** Work and rest have already happened, so no gate refuses them. */
export async function logEntry(
  write: Write,
  body: z.output<typeof NewWorkRestEntry>,
): Promise<WorkRestEntry | Refusal> {
  const { startAt, endAt = null } = body;
  const backwards = checkRunsForwards({ startAt, endAt });
  if (backwards) return backwards;
  const driver = (await lockDriver(write, write.caller.id))!;
  if (body.shiftId) await loggingInShift(write, driver.id, startAt);
  const madeAt = endAt === null ? startAt : write.now;
  return addEntries(write, driver, [{ ...body, endAt, source: "logged", madeAt }]);
}

export async function declareRest(
  write: Write,
  { work, ...rest }: z.output<typeof NewDeclaration>,
): Promise<WorkRestEntry | Refusal> {
  const refusal = checkDeclaration(rest, work);
  if (refusal) return refusal;
  const driver = (await lockDriver(write, write.caller.id))!;
  return addEntries(write, driver, declaredEntries(rest, work));
}

async function announce(
  write: Write,
  driver: FatigueDriver,
  amendment: WorkRestEntry,
): Promise<void> {
  const time = (at: string): string => formatDayTime(driver.zone, Date.parse(at));
  const { kind, startAt, endAt, reason } = amendment;
  const span = `from ${time(startAt)}${endAt ? ` to ${time(endAt)}` : " on"}`;
  const whose = write.caller.id === driver.id ? "their own" : `${driver.name}'s`;
  await raiseAlert(write, {
    orgId: driver.orgId,
    kind: "work_amended",
    refId: amendment.id,
    driverId: driver.id,
    audience: write.caller.id === driver.id ? "office" : "driver",
    message: `${write.caller.name} amended ${whose} record to ${kind} ${span}. Reason: ${reason}`,
  });
  await audit(write, {
    action: "amended",
    subjectKind: "work and rest",
    subjectId: driver.id,
    after: amendment,
  });
}

export async function amend(
  write: Write,
  { driverId = write.caller.id, ...body }: z.output<typeof NewAmendment>,
): Promise<WorkRestEntry | Refusal> {
  const { caller, now } = write;
  const isOwn = driverId === caller.id;
  const complies = can(caller, "comply");
  if (!isOwn && !complies) return refuse("not_found", "Driver");
  const driver = await lockDriver(write, driverId);
  if (driver?.orgId !== caller.orgId) return refuse("not_found", "Driver");

  // A queued amendment is judged as of when the driver made it.
  const madeAt = isOwn ? (body.madeAt ?? now) : now;
  const entry = { ...body, endAt: body.endAt ?? null, source: "amended" as const, madeAt };
  const refusal = checkAmendment(entry, madeAt, complies);
  if (refusal) return refusal;
  const needsApproval = checkAmendment(entry, madeAt, false) !== null;
  const approval = needsApproval ? await checkCallerMayApprove(write, driverId, "comply") : {};
  if (isRefusal(approval)) return approval;

  const amendment = await addEntries(write, driver, [{ ...entry, ...approval }]);
  await announce(write, driver, amendment);
  return amendment;
}
