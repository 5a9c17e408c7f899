import type {
  NewDeclaration,
  NewWorkRestEntry,
  RecordedPart,
  WorkRestEntry,
} from "@tjd/core/contracts/fatigue";
import { declaredEntries } from "@tjd/core/fatigue/declarations";
import { checkDeclaration, checkLogged, checkNotFarAhead } from "@tjd/core/fatigue/entry-checks";
import { spanOf, type Entry } from "@tjd/core/fatigue/timeline";
import { refuse, type Refusal } from "@tjd/core/refusals";
import type { z } from "zod";
import { newId } from "../db/ids";
import { toFlag, toJson } from "../db/table";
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
  original?: RecordedPart[];
}

/** Stores the entries, rechecks the driver's hours and gives the first entry. */
export async function addEntries(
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
    original: entry.original ? toJson(entry.original) : null,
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
  const refusal = checkLogged({ startAt, endAt }, write.now);
  if (refusal) return refusal;
  const driver = (await lockDriver(write, write.caller.id))!;
  if (body.shiftId) await loggingInShift(write, driver.id, startAt);
  const madeAt = endAt === null ? startAt : write.now;
  return addEntries(write, driver, [{ ...body, endAt, source: "logged", madeAt }]);
}

export async function declareRest(
  write: Write,
  { work, ...rest }: z.output<typeof NewDeclaration>,
): Promise<WorkRestEntry | Refusal> {
  const refusal = checkNotFarAhead("endAt", rest.endAt, write.now) ?? checkDeclaration(rest, work);
  if (refusal) return refusal;
  const driver = (await lockDriver(write, write.caller.id))!;
  return addEntries(write, driver, declaredEntries(rest, work));
}
