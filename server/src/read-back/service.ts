import {
  codeFor,
  isRequestFor,
  purposeOfRequest,
  requestNumberFor,
  type ReadBackPurpose,
} from "@tjd/core/read-back/code";
import type {
  CheckFacts,
  ReadBackRequestFacts,
  ReadBackRequestQuery,
  IssuedReadBackCode,
  NewReadBackCode,
  ReadBackProof,
} from "@tjd/core/contracts/read-back";
import { checkNotSettled, hasWorsened, showsAllOf, type Shown } from "@tjd/core/read-back/cover";
import { atField, isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import { iso } from "@tjd/core/time/iso";
import { createHmac } from "node:crypto";
import type { z } from "zod";
import { checkCallerMayApprove } from "../accounts/approver";
import { findUser } from "../accounts/queries";
import { audit } from "../audit/audit";
import { newId } from "../db/ids";
import { lockRow } from "../db/lock";
import { fromJson, toJson } from "../db/table";
import type { Env, Read, Write } from "../http/context";
import { hook } from "../http/hook";
import { findIssuedCode, saveIssuedCode, spendCode, type IssuedCodeRow } from "./queries";

export interface AskedAbout {
  driverId: string;
  purpose: ReadBackPurpose;
  /** The units that the driver named on the call. */
  unitIds: string[];
  isAbout(checkId: string): boolean;
}

/** A handler says what is known of the check, or gives null when it is not of its kind. */
export const codeAskedFor = hook<[read: Read, asked: AskedAbout], CheckFacts | Refusal | null>();

interface Redemption {
  driverId: string;
  subjectId: string;
  /** The code must have been asked for as one of these. */
  purposes: readonly ReadBackPurpose[];
  proof: ReadBackProof;
}

export function readBackKeyOf({ secret }: Env, driverId: string): string {
  return createHmac("sha256", secret).update(`read-back ${driverId}`).digest("hex");
}

export async function readRequest(
  read: Read,
  { driverId, requestNumber, unitIds = [] }: z.output<typeof ReadBackRequestQuery>,
): Promise<ReadBackRequestFacts | Refusal> {
  if (!(await findUser(read.db, read.caller.orgId, driverId))) return refuse("not_found", "Driver");
  const key = readBackKeyOf(read.env, driverId);
  const purpose = purposeOfRequest(key, requestNumber);
  if (!purpose) return atField("requestNumber", refuse("request_number_wrong"));
  const isAbout = (subjectId: string): boolean =>
    isRequestFor(key, requestNumber, { purpose, subjectId });
  const known = (await codeAskedFor(read, { driverId, purpose, unitIds, isAbout })).find(Boolean);
  return isRefusal(known) ? known : { ...known, purpose };
}

function alreadyCovers(issued: IssuedCodeRow, shown: Shown | undefined): boolean {
  return !shown || (issued.shown !== null && showsAllOf(fromJson(issued.shown), shown));
}

/**
 * Asking again for an unused request gives the same code, in the first approver's name. One who
 * was shown more than the first takes it over.
 */
export async function issueCode(
  write: Write,
  { shown: onScreen, seenOutcome, ...request }: z.output<typeof NewReadBackCode>,
): Promise<IssuedReadBackCode | Refusal> {
  const { db, env, caller, now } = write;
  const { driverId, requestNumber } = request;
  await lockRow(write, "users", driverId);
  const facts = await readRequest(write, { ...request, unitIds: onScreen?.unitIds });
  if (isRefusal(facts)) return facts;
  const approver = await checkCallerMayApprove(write, driverId, "decide");
  if (isRefusal(approver)) return approver;
  const earlier = await findIssuedCode(db, driverId, requestNumber);
  if (earlier?.usedFor) return atField("requestNumber", refuse("code_already_used"));
  const { purpose, settled, shift } = facts;
  const tooLate = checkNotSettled(settled);
  if (tooLate) return tooLate;
  if (seenOutcome !== undefined && hasWorsened(seenOutcome, facts))
    return refuse("code_request_changed");
  const shown = onScreen && shift && { unitIds: shift.unitIds, blocks: shift.blocks };
  if (shown && !showsAllOf(onScreen, shown)) return refuse("code_request_changed");

  if (!earlier || !alreadyCovers(earlier, shown)) {
    const id = earlier?.id ?? newId();
    await saveIssuedCode(db, {
      ...request,
      id,
      purpose,
      shown: shown ? toJson(shown) : null,
      orgId: caller.orgId,
      issuedBy: caller.id,
      issuedAt: now,
    });
    const blocks = shown?.blocks.map(({ text }) => text);
    const after = { ...request, purpose, vehicleIds: shown?.unitIds, blocks };
    await audit(write, { action: "issued", subjectKind: "read_back_code", subjectId: id, after });
  }
  const { issuedByName, issuedAt } = (await findIssuedCode(db, driverId, requestNumber))!;
  const code = codeFor(readBackKeyOf(env, driverId), requestNumber);
  return { purpose, code, issuedByName, issuedAt: iso(issuedAt) };
}

/** Spends a code. Null when no approver issued it for this subject, which is a conflict. */
export async function redeemCode(
  { db, env }: Write,
  { driverId, subjectId, purposes, proof }: Redemption,
): Promise<IssuedCodeRow | null> {
  const key = readBackKeyOf(env, driverId);
  for (const purpose of purposes) {
    const requestNumber = requestNumberFor(key, { purpose, subjectId, round: proof.round });
    if (codeFor(key, requestNumber) !== proof.code) continue;
    const issued = await findIssuedCode(db, driverId, requestNumber);
    if (issued && (await spendCode(db, issued.id, subjectId))) return issued;
  }
  return null;
}
