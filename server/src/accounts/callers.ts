import { SECOND } from "@tjd/core/time/units";
import { LRUCache } from "lru-cache";
import type { Caller, Env, Work } from "../http/context";
import type { TokenHolder } from "../http/services";

/** The longest that a change of role, password or access made by another process goes unseen. */
export const CALLER_KEPT_FOR = 5 * SECOND;

interface KeptCaller {
  passwordNumber: number;
  /** The read itself is kept, so that forgetting also drops one that is still under way. */
  caller: Promise<Caller | undefined>;
}

const keptByServer = new WeakMap<Env, LRUCache<string, KeptCaller>>();

function keptCallers(env: Env): LRUCache<string, KeptCaller> {
  if (!keptByServer.has(env)) {
    keptByServer.set(env, new LRUCache({ max: 5_000, ttl: CALLER_KEPT_FOR, ttlResolution: 0 }));
  }
  return keptByServer.get(env)!;
}

export function keptCaller(
  env: Env,
  { id, passwordNumber }: TokenHolder,
  read: () => Promise<Caller | undefined>,
): Promise<Caller | undefined> {
  const kept = keptCallers(env);
  const known = kept.get(id);
  if (known?.passwordNumber === passwordNumber) return known.caller;
  const caller = read();
  kept.set(id, { passwordNumber, caller });
  caller.catch(() => kept.delete(id));
  return caller;
}

/** Makes a change to a person or an organisation hold at once in this process. */
export function forgetCallers({ env, afterCommit }: Work): void {
  afterCommit(() => keptCallers(env).clear());
}
