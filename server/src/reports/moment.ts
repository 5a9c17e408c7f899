import type { Refusal } from "@tjd/core/refusals";
import type { FastifyReply } from "fastify";
import { shrinkCache } from "../db/sqlite";
import type { Read } from "../http/context";
import { asExport, untilSentOrHungUp } from "../http/export-places";
import { readConsistently } from "../http/transact";

/**
 * Sends an export from one snapshot, or a job that is rescheduled meanwhile could be missed or
 * repeated. It may last minutes, so it has a database connection of its own.
 */
export function fromOneMoment(
  read: Read,
  reply: FastifyReply,
  send: (moment: Read) => Promise<FastifyReply | Refusal>,
): Promise<Refusal | undefined> {
  return asExport(read, async () => {
    const db = read.env.connectApart();
    try {
      if (read.env.dialect === "sqlite") await shrinkCache(db);
      return await readConsistently({ ...read, db }, (moment) =>
        untilSentOrHungUp(reply, send(moment)),
      );
    } finally {
      await db.destroy();
    }
  });
}
