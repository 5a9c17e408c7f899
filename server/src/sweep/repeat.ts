import { setTimeout as sleep } from "node:timers/promises";
import { faultsIn } from "../http/apart";

/** A fault that every row shares must not fill the disk with its log. */
const MOST_FAULTS_REPORTED = 10;

/** Runs a task now and after each pause. Gives a function that stops it, and waits for its end. */
export function repeat(
  pauseMs: number,
  task: (stopping: AbortSignal) => Promise<unknown>,
  report: (fault: Error) => void,
): () => Promise<void> {
  const stop = new AbortController();
  const repeating = (async () => {
    while (!stop.signal.aborted) {
      await task(stop.signal).catch((thrown) => {
        for (const fault of faultsIn(thrown).slice(0, MOST_FAULTS_REPORTED)) report(fault);
      });
      await sleep(pauseMs, undefined, { signal: stop.signal }).catch(() => undefined);
    }
  })();
  return () => {
    stop.abort();
    return repeating;
  };
}
