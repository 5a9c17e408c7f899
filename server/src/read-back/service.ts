import {
  codeFor,
  purposeOfRequest,
  requestNumberFor,
  type ReadBackPurpose,
} from "@tjd/core/read-back/code";
import type {
  ReadBackRequestFacts,
  IssuedReadBackCode,
  NewReadBackCode,
  ReadBackProof,
} from "@tjd/core/contracts/read-back";
import { atField, isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import { iso } from "@tjd/core/time/iso";
import { createHmac } from "node:crypto";
import { checkCallerMayApprove } from "../accounts/approver";
import { findUser } from "../accounts/queries";
import { audit } from "../audit/audit";
import { newId } from "../db/ids";
import type { Env, Read, Write } from "../http/context";
import { findIssuedCode, insertIssuedCode, spendCode } from "./queries";

interface Redemption {
  driverId: string;
  subjectId: string;
  /** The code must have been asked for as one of these. */
  purposes: readonly ReadBackPurpose[];
  proof: ReadBackProof;
}

interface RedeemedCode {
  issuedBy: string;
  issuedByName: string;
  note: string;
  purpose: ReadBackPurpose;
}

export function readBackKeyOf({ secret }: Env, driverId: string): string {
  return createHmac("sha256", secret).update(`read-back ${driverId}`).digest("hex");
}

export async function readRequest(
  read: Read,
  { driverId, requestNumber }: Omit<NewReadBackCode, "note">,
): Promise<ReadBackRequestFacts | Refusal> {
  if (!(await findUser(read.db, read.caller.orgId, driverId))) return refuse("not_found", "Driver");
  const purpose = purposeOfRequest(readBackKeyOf(read.env, driverId), requestNumber);
  return purpose ? { purpose } : atField("requestNumber", refuse("request_number_wrong"));
}

/** Asking again for an unused request gives the same code, in the first approver's name. */
export async function issueCode(
  write: Write,
  request: NewReadBackCode,
): Promise<IssuedReadBackCode | Refusal> {
  const { db, env, caller, now } = write;
  const { driverId, requestNumber } = request;
  const facts = await readRequest(write, request);
  if (isRefusal(facts)) return facts;
  const approver = await checkCallerMayApprove(write, driverId, "decide");
  if (isRefusal(approver)) return approver;

  const id = newId();
  const after = { ...request, ...facts };
  if (
    await insertIssuedCode(db, {
      ...after,
      id,
      orgId: caller.orgId,
      issuedBy: caller.id,
      issuedAt: now,
    })
  ) {
    await audit(write, { action: "issued", subjectKind: "read_back_code", subjectId: id, after });
  }
  const { usedFor, issuedByName, issuedAt } = (await findIssuedCode(db, driverId, requestNumber))!;
  if (usedFor !== null) return atField("requestNumber", refuse("code_already_used"));
  const code = codeFor(readBackKeyOf(env, driverId), requestNumber);
  return { ...facts, code, issuedByName, issuedAt: iso(issuedAt) };
}

/** Spends a code. Null when no approver issued it for this subject, which is a conflict. */
export async function redeemCode(
  { db, env }: Write,
  { driverId, subjectId, purposes, proof }: Redemption,
): Promise<RedeemedCode | null> {
  const key = readBackKeyOf(env, driverId);
  for (const purpose of purposes) {
    const requestNumber = requestNumberFor(key, { purpose, subjectId, round: proof.round });
    if (codeFor(key, requestNumber) !== proof.code) continue;
    const issued = await findIssuedCode(db, driverId, requestNumber);
    if (issued && (await spendCode(db, issued.id, subjectId))) return issued;
  }
  return null;
}
