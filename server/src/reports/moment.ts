import { LIMITS } from "@tjd/core/limits";
import { isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import type { FastifyReply } from "fastify";
import { finished } from "node:stream/promises";
import type { Read } from "../http/context";
import { readConsistently } from "../http/transact";

/** Of all firms together, so that exports cannot use up PostgreSQL's connections. */
const MOST_IN_A_PROCESS = 16;
const underWay = new Set<Read>();

/**
 * Sends an export from one snapshot, or a job that is rescheduled meanwhile could be missed or
 * repeated. It may last minutes, so it has a database connection of its own.
 */
export async function fromOneMoment(
  read: Read,
  reply: FastifyReply,
  send: (moment: Read) => Promise<FastifyReply | Refusal>,
): Promise<Refusal | undefined> {
  const firmsOwn = [...underWay].filter(({ caller }) => caller.orgId === read.caller.orgId);
  if (firmsOwn.length >= LIMITS.exportsAtOnce)
    return refuse("too_many_exports", LIMITS.exportsAtOnce);
  if (underWay.size >= MOST_IN_A_PROCESS) return refuse("too_many_requests");

  // An awaited reply never settles when the caller hangs up.
  const hungUp = finished(reply.raw).catch(() => undefined);
  const db = read.env.connectApart();
  underWay.add(read);
  try {
    const outcome = await readConsistently({ ...read, db }, (moment) =>
      Promise.race([send(moment), hungUp]),
    );
    return isRefusal(outcome) ? outcome : undefined;
  } finally {
    underWay.delete(read);
    await db.destroy();
  }
}
