import { SECOND } from "@tjd/core/time/units";
import { setImmediate as nextTurn, setTimeout as sleep } from "node:timers/promises";
import { groupCommit } from "../db/group-commit";
import type { Caller, Server } from "../http/context";
import { setLastContact, type Contact } from "./queries";

const CONTACT_PRECISION = 30 * SECOND;
/** A flush is followed by a pause this many times as long, so they take a twentieth of the time. */
const PAUSE_FACTOR = 19;
const LONGEST_PAUSE_MS = 40;

let pausedUntil = 0;

/** SQLite stops the whole process for each flush, and every truck makes contact each minute. */
const storeWithOthers = groupCommit(
  async (db, contacts: Contact[]) => {
    const startedAt = performance.now();
    await db.transaction().execute(async (trx) => {
      for (const contact of contacts) await setLastContact(trx, contact);
    });
    const endedAt = performance.now();
    pausedUntil = endedAt + Math.min(PAUSE_FACTOR * (endedAt - startedAt), LONGEST_PAUSE_MS);
  },
  () => (pausedUntil > performance.now() ? sleep(pausedUntil - performance.now()) : nextTurn()),
);

export async function noteContact({ db, env }: Server, caller: Caller): Promise<void> {
  const now = env.clock();
  if (now - (caller.lastContactAt ?? 0) < CONTACT_PRECISION) return;
  // On PostgreSQL a group would wait for each of its drivers' locks.
  const store = env.dialect === "sqlite" ? storeWithOthers : setLastContact;
  await store(db, { id: caller.id, lastContactAt: now });
  caller.lastContactAt = now;
}
