import { SECOND } from "@tjd/core/time/units";
import type { Caller, Server } from "../http/context";
import { callerFor, setLastContact } from "./queries";

const CONTACT_PRECISION = 30 * SECOND;

/** Roles are read afresh for each request, so that a change to them holds at once. */
export async function findCaller({ db, env }: Server, token: string): Promise<Caller | undefined> {
  const holder = await env.accessTokens.read(token);
  return holder ? callerFor(db, holder) : undefined;
}

export async function noteContact({ db, env }: Server, caller: Caller): Promise<void> {
  const now = env.clock();
  if (now - (caller.lastContactAt ?? 0) >= CONTACT_PRECISION)
    await setLastContact(db, caller.id, now);
}
