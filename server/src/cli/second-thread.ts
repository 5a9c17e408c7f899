import { MINUTE } from "@tjd/core/time/units";
import { once } from "node:events";
import { Worker } from "node:worker_threads";
import type { Calculate } from "../http/calculation";
import { turnsByFirm } from "../http/turns";

/** A calculation that needs more of either fails alone, and the next gets a new thread. */
const HEAP = { maxOldGenerationSizeMb: 192, maxYoungGenerationSizeMb: 8 };
const LONGEST_CALCULATION = MINUTE;

/** Calculates off the thread that serves requests, one at a time, with firms taking turns. */
export function calculateOnThread(script: URL): Calculate {
  const inTurn = turnsByFirm(1);
  let worker: Worker | undefined;
  return (orgId, { name }, input) =>
    inTurn(orgId, async () => {
      worker ??= new Worker(script, { resourceLimits: HEAP });
      try {
        worker.postMessage({ name, input });
        const signal = AbortSignal.timeout(LONGEST_CALCULATION);
        const [output] = await once(worker, "message", { signal });
        worker.unref();
        return output;
      } catch (error) {
        await worker.terminate();
        worker = undefined;
        throw error;
      }
    });
}
