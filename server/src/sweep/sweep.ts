import { SECOND } from "@tjd/core/time/units";
import { FEATURES } from "../features";
import { eachApart } from "../http/apart";
import type { Server } from "../http/context";
import { repeat } from "./repeat";

const SWEEP_EVERY = 10 * SECOND;

/** One feature's fault does not stop the others; all faults are thrown together at the end. */
export async function sweepOnce(server: Server): Promise<void> {
  const { clock, sweeps } = server.env;
  try {
    await eachApart(FEATURES, async ({ sweep }) => sweep?.({ ...server, now: clock() }));
  } catch (faults) {
    sweeps.noteFault(clock());
    throw faults;
  } finally {
    sweeps.noteFinish(clock());
  }
}

/** Gives a function that stops the sweeping, once any sweep under way has finished. */
export function keepSweeping(server: Server, report: (fault: Error) => void): () => Promise<void> {
  return repeat(SWEEP_EVERY, () => sweepOnce(server), report);
}
