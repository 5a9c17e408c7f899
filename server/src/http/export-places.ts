import { LIMITS } from "@tjd/core/limits";
import { isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import type { FastifyReply } from "fastify";
import { finished } from "node:stream/promises";
import type { Read } from "./context";

/** Of all firms together, so that exports use up neither memory nor PostgreSQL's connections. */
const MOST_IN_A_PROCESS = 16;
const underWay = new Set<Read>();

/** Holds one of the places for exports while `send` runs. */
export async function asExport(
  read: Read,
  send: () => Promise<Refusal | undefined>,
): Promise<Refusal | undefined> {
  const firmsOwn = [...underWay].filter(({ caller }) => caller.orgId === read.caller.orgId);
  if (firmsOwn.length >= LIMITS.exportsAtOnce)
    return refuse("too_many_exports", LIMITS.exportsAtOnce);
  if (underWay.size >= MOST_IN_A_PROCESS) return refuse("too_many_requests");
  underWay.add(read);
  try {
    return await send();
  } finally {
    underWay.delete(read);
  }
}

/** An awaited reply never settles when the caller hangs up. */
export async function untilSentOrHungUp(
  reply: FastifyReply,
  sending: Promise<FastifyReply | Refusal>,
): Promise<Refusal | undefined> {
  const outcome = await Promise.race([sending, finished(reply.raw).catch(() => undefined)]);
  return isRefusal(outcome) ? outcome : undefined;
}
