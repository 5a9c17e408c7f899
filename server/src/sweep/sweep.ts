import { SECOND } from "@tjd/core/time/units";
import { setTimeout as sleep } from "node:timers/promises";
import { FEATURES } from "../features";
import type { Server } from "../http/context";

const SWEEP_EVERY = 10 * SECOND;

/** One feature's fault does not stop the others; all faults are thrown together at the end. */
export async function sweepOnce(server: Server): Promise<void> {
  const faults: unknown[] = [];
  for (const { sweep } of FEATURES) {
    await sweep?.({ ...server, now: server.env.clock() }).catch((fault) => faults.push(fault));
  }
  if (faults.length > 0) throw new AggregateError(faults, `The sweep failed: ${faults.join("; ")}`);
}

/** Gives a function that stops the sweeping, once any sweep under way has finished. */
export function keepSweeping(server: Server, report: (fault: Error) => void): () => Promise<void> {
  const stop = new AbortController();
  const sweeping = (async () => {
    while (!stop.signal.aborted) {
      await sweepOnce(server).catch(report);
      await sleep(SWEEP_EVERY, undefined, { signal: stop.signal }).catch(() => undefined);
    }
  })();
  return () => {
    stop.abort();
    return sweeping;
  };
}
