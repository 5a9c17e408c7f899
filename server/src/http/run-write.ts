import { can } from "@tjd/core/access/roles";
import { isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import type { FastifyRequest } from "fastify";
import { hash } from "node:crypto";
import { answerFor, type Answer } from "./answer";
import type { Read, Write } from "./context";
import { isRecovering, namingWhatIsLost } from "./epoch";
import { HELD, holdForOffice } from "./hold";
import { hook } from "./hook";
import { transactOnce, type Receipt } from "./receipts";
import { RefusalError } from "./refusal-error";
import type { AnyWriteRoute, Evidence, Input } from "./route";
import { transact } from "./transact";

/** A driver's write met a 409, and what they recorded is still to be kept. */
export const evidenceRefused =
  hook<[write: Write, evidence: Evidence, request: Record<string, unknown>, refusal: Refusal]>();

/** A driver's write has been applied or refused, in the weeks after a restore. */
export const recordedAfterRestore =
  hook<[write: Write, evidence: Evidence, input: Input, outcome: unknown]>();

function receiptFor({ headers, method, url, body }: FastifyRequest): Receipt | null {
  const header = headers["idempotency-key"]?.toString();
  if (header !== undefined && !/^[\x21-\x7e]{1,200}$/.test(header)) {
    throw new RefusalError(
      refuse("invalid_input", "Idempotency-Key: Use 1 to 200 visible ASCII characters"),
    );
  }
  const createdId = method === "POST" ? (body as { id?: string } | undefined)?.id : undefined;
  const key = header ?? (createdId && `id ${createdId}`);
  if (!key) return null;
  // The validated body has the contract's key order, which makes it canonical.
  const requestHash = hash("sha256", `${method} ${url} ${JSON.stringify(body)}`, "base64url");
  return { key, requestHash, keepsRefusals: header !== undefined };
}

/** After a restore, a true record can also name a job, shift or truck that the server has lost. */
function isWorthKeeping(write: Write, outcome: unknown): outcome is Refusal {
  return isRefusal(outcome) && (outcome.status === 409 || isRecovering(write));
}

export async function applyWrite(
  route: AnyWriteRoute,
  write: Write,
  input: Input,
): Promise<Answer> {
  const outcome = await route.handle(write, input);
  // Undone with its receipt, so that the device can upload the file again and send the same write.
  if (isRefusal(outcome) && outcome.code === "unknown_file") throw new RefusalError(outcome);
  const evidence = can(write.caller, "drive") && route.evidence?.(input.body, input.params);
  if (evidence) {
    if (isRecovering(write)) await recordedAfterRestore(write, evidence, input, outcome);
    if (isWorthKeeping(write, outcome)) {
      const refusal = namingWhatIsLost(outcome, input.request);
      if (!route.keepsOwnEvidence?.includes(outcome.code))
        await evidenceRefused(write, evidence, input.body as Record<string, unknown>, refusal);
      return answerFor({ ...outcome, kept: true });
    }
  }
  return answerFor(outcome, route.answer);
}

/** `admit` lets a deactivated driver reach only the routes that declare their evidence. */
async function holdWrite(route: AnyWriteRoute, write: Write, input: Input): Promise<Answer> {
  const evidence = route.evidence!(input.body, input.params);
  // With no time of its own, it would be dated by its acceptance.
  if (evidence?.at === undefined) throw new RefusalError(refuse("account_deactivated"));
  await holdForOffice(write, route, evidence, input);
  return HELD;
}

export function runWrite(route: AnyWriteRoute, read: Read, input: Input): Promise<Answer> {
  const receipt = receiptFor(input.request);
  const take = read.caller.deactivatedAt === null ? applyWrite : holdWrite;
  const run = (write: Write): Promise<Answer> => take(route, write, input);
  return receipt ? transactOnce(read, receipt, run) : transact(read, run);
}
