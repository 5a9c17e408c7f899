import { refuse, type Refusal } from "@tjd/core/refusals";
import { setImmediate as letOthersRun } from "node:timers/promises";
import pLimit from "p-limit";

/** A few seconds of hashing. */
export const MOST_WAITING = 300;

type Share = <Outcome>(run: () => Promise<Outcome>) => Promise<Outcome | Refusal>;

function share(atOnce: number): Share {
  const lanes = pLimit(atOnce);
  return async (run) =>
    lanes.pendingCount >= MOST_WAITING
      ? refuse("too_many_requests")
      : lanes(() => letOthersRun().then(run));
}

// Anyone can ask for a hash, and each takes one of the four threads that uploads and tokens need.
// The two queue apart, so that a flood of one kind leaves the other open.
export const amongSignIns = share(2);
export const amongNewPasswords = share(1);
