import type { RefusalAnswer } from "@tjd/core/contracts/common";
import type { HeldOutcomes, NewHeldDecision } from "@tjd/core/contracts/held-work";
import {
  checkHeldDecision,
  GPS_POINTS,
  type HeldOutcome,
  type HeldState,
} from "@tjd/core/held-work/decisions";
import type { Refusal } from "@tjd/core/refusals";
import { refusedTitle } from "@tjd/core/refused-records/contents";
import { clockFrom } from "@tjd/core/time/device-clock";
import { iso } from "@tjd/core/time/iso";
import { setImmediate as nextTurn } from "node:timers/promises";
import { actingDriver } from "../accounts/acting-driver";
import { audit } from "../audit/audit";
import { lockRow } from "../db/lock";
import { fromJson } from "../db/table";
import { storeBatch, type Batch } from "../gps/batches";
import type { Read, Write } from "../http/context";
import { RefusalError } from "../http/refusal-error";
import type { AnyWriteRoute, Input, Route } from "../http/route";
import { applyWrite } from "../http/run-write";
import { transact } from "../http/transact";
import { keepRefusedRecord } from "../refused-records/records";
import { findHeldRecord, insertDecision, recordsBeside, type HeldRow } from "./queries";
import { nameOfRoute, shownRequest } from "./records";

interface Verdict {
  outcome: HeldOutcome;
  reason?: string;
}

type Judge = (asDriver: Write, record: HeldRow) => Promise<Verdict>;

const ACTIONS: Record<HeldOutcome, string> = {
  accepted: "held work accepted",
  set_aside: "held work set aside",
  refused: "held work not applied",
};

/** Puts it with the refused records, which its job's and its shift's pages and evidence list. */
function keepUnapplied(asDriver: Write, record: HeldRow, why: RefusalAnswer): Promise<void> {
  const { kind, at, jobId, shiftId, receivedAt } = record;
  const evidence = { kind, at, jobId, shiftId, fileKeys: fromJson(record.fileKeys) };
  return keepRefusedRecord({ ...asDriver, now: receivedAt }, evidence, shownRequest(record), why);
}

async function apply(routes: Route[], asDriver: Write, record: HeldRow): Promise<Verdict> {
  const input = { params: fromJson(record.params), body: fromJson(record.request) } as Input;
  if (record.kind === GPS_POINTS) {
    await storeBatch(asDriver, input.body as Batch);
    return { outcome: "accepted" };
  }
  const route = routes.find((one) => nameOfRoute(one) === record.route) as AnyWriteRoute;
  const { status, json } = await applyWrite(route, asDriver, input);
  if (status === 200) return { outcome: "accepted" };
  const refusal: RefusalAnswer = JSON.parse(json);
  // A conflict is kept already. After any other refusal a device keeps its copy, but this one has not.
  if (status !== 409) await keepUnapplied(asDriver, record, refusal);
  return { outcome: "refused", reason: refusal.reason };
}

/** Judges a record once, however many ask at the same time. */
function settle(
  read: Read,
  { id, userId }: HeldState,
  note: string,
  judge: Judge,
): Promise<HeldOutcome> {
  return transact(read, async (write) => {
    await lockRow(write, "users", userId);
    const record = (await findHeldRecord(write, id))!;
    if (record.outcome) return record.outcome;

    const caller = await actingDriver(write.db, record.orgId, userId);
    const deviceClock = clockFrom(record);
    const { outcome, reason = note } = await judge({ ...write, caller, deviceClock }, record);
    const byUserId = write.caller.id;
    await insertDecision(write.db, { id, outcome, reason, byUserId, decidedAt: write.now });
    const title = refusedTitle({ kind: record.kind, request: shownRequest(record) });
    await audit(write, {
      action: ACTIONS[outcome],
      subjectKind: "user",
      subjectId: userId,
      after: { record: title, madeAt: iso(record.at), reason: reason || undefined },
    });
    return outcome;
  });
}

/** Each record has a transaction of its own, as it would have had on arrival. */
export async function decideHeldRecords(
  read: Read,
  routes: Route[],
  choice: NewHeldDecision,
): Promise<HeldOutcomes | Refusal> {
  const records = await recordsBeside(read, choice.ids);
  const refusal = checkHeldDecision(records, choice);
  if (refusal) return refusal;

  const { decision, reason: note = "" } = choice;
  const judge: Judge = async (asDriver, record) => {
    if (decision === "accepted") return apply(routes, asDriver, record);
    const reason = `Sent after deactivation, and set aside by ${read.caller.name}: ${note}`;
    await keepUnapplied(asDriver, record, { code: decision, reason });
    return { outcome: decision };
  };
  const chosen = new Set(choice.ids);
  const items: HeldOutcomes["items"] = [];
  for (const held of records.filter(({ id }) => chosen.has(id))) {
    const outcome = await settle(read, held, note, judge).catch((error: unknown) => {
      if (!(error instanceof RefusalError)) throw error;
      return settle(read, held, error.refusal.reason, async (asDriver, record) => {
        await keepUnapplied(asDriver, record, error.refusal);
        return { outcome: "refused" };
      });
    });
    items.push({ id: held.id, outcome });
    // SQLite never yields, so a long list would hold up every other request.
    await nextTurn();
  }
  return { items };
}
