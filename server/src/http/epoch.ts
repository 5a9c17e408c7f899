import { DATA_EPOCH_HEADER, RECORD_LABEL_HEADER, RECORD_LABEL_LENGTH } from "@tjd/core/data-epoch";
import { refuse, type Refusal } from "@tjd/core/refusals";
import { DAY } from "@tjd/core/time/units";
import type { FastifyRequest } from "fastify";
import type { Env, Scope } from "./context";
import { RefusalError } from "./refusal-error";

/** Twice the longest that a phone is expected to be out of touch. */
const RECOVERY_LASTS = 28 * DAY;

/** A device that has not heard of a restore must send what was lost before it sends or shows more. */
export function admitEpoch({ epoch: { id, backup } }: Env, { headers }: FastifyRequest): void {
  if ((headers[DATA_EPOCH_HEADER] ?? id) !== id) {
    throw new RefusalError({ ...refuse("server_restored"), current: { id, backup } });
  }
}

/** Drivers' records may still name things that a restore has lost. */
export function isRecovering({ env: { epoch }, now }: Pick<Scope, "env" | "now">): boolean {
  return epoch.backup !== undefined && now < epoch.startedAt + RECOVERY_LASTS;
}

export function namingWhatIsLost(refusal: Refusal, request?: FastifyRequest): Refusal {
  const label = refusal.code === "not_found" && request?.headers[RECORD_LABEL_HEADER]?.toString();
  if (!label) return refusal;
  const reason = `${refusal.reason}. The device called this "${label.slice(0, RECORD_LABEL_LENGTH)}"`;
  return { ...refusal, reason };
}
