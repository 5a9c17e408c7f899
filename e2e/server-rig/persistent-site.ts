import type { Site } from "@tjd/server/testing/person";
import { httpTransport, type Reply } from "@tjd/server/testing/transport";
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";

const RETRY_AFTER_MS = 50;
const GIVE_UP_AFTER_MS = 180_000;

export interface PersistentSite extends Site {
  /** Tries that got no answer, and tries that got a 5xx. */
  failures: { unanswered: number; faults: number };
  /** Writes that went more than once. */
  resent: number;
}

/** Calls as a device does: a write keeps its key and goes again until answered, to each server in turn. */
export function persistentSite(origins: string[]): PersistentSite {
  const transports = origins.map(httpTransport);
  // By body, as a call whose token runs out midway comes back here after the refresh.
  const keys = new WeakMap<object, string>();
  let turn = 0;
  const site: PersistentSite = {
    failures: { unanswered: 0, faults: 0 },
    resent: 0,
    now: Date.now,
    async transport(method, path, body, headers) {
      const key = keys.get(Object(body)) ?? randomUUID();
      keys.set(Object(body), key);
      const keyed = { "idempotency-key": key, ...headers };
      const deadline = Date.now() + GIVE_UP_AFTER_MS;
      for (let tries = 1; Date.now() < deadline; tries++) {
        const send = transports[turn++ % transports.length]!;
        const reply: Reply | null = await send(method, path, body, keyed).catch(() => null);
        if (reply && reply.status < 500) return reply;
        site.failures[reply ? "faults" : "unanswered"]++;
        if (tries === 1 && method !== "GET") site.resent++;
        await sleep(RETRY_AFTER_MS);
      }
      throw new Error(`${method} ${path} was never answered`);
    },
  };
  return site;
}
