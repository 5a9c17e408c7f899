import { HOUR } from "@tjd/core/time/units";
import type { Site } from "@tjd/server/testing/person";
import type { TestClock } from "@tjd/server/testing/test-clock";
import { setTimeout as sleep } from "node:timers/promises";

/** Someone's doings. Each `yield` waits until that time. */
export type Script<Result = void> = AsyncGenerator<number, Result>;

export interface Stage extends Site {
  clock: TestClock;
  sweep(): Promise<void>;
}

export interface Paused {
  script: Script;
  until: number;
}

const SWEEP_EVERY = 6 * HOUR;

/** Plays the scripts side by side up to `end`, jumping the clock. Gives those with more to do. */
export async function playUntil(stage: Stage, scripts: Script[], end: number): Promise<Paused[]> {
  const paused = scripts.map((script) => ({ script, until: stage.now() }));
  let sweptAt = stage.now();
  while (paused[0] && paused[0].until <= end) {
    const { script, until } = paused.shift()!;
    stage.clock.set(Math.max(until, stage.now()));
    const step = await script.next();
    if (!step.done) paused.push({ script, until: step.value });
    paused.sort((a, b) => a.until - b.until);
    if (until - sweptAt < SWEEP_EVERY) continue;
    await stage.sweep();
    sweptAt = until;
  }
  stage.clock.set(Math.max(end, stage.now()));
  await stage.sweep();
  return paused;
}

/** Carries on in real time. A script ends when a visitor's change gets its next step refused. */
export function playOn(paused: Paused[]): void {
  const waitFor = (at: number): Promise<void> => sleep(Math.max(0, at - Date.now()));
  const resume = async ({ script, until }: Paused): Promise<void> => {
    await waitFor(until);
    for await (const at of script) await waitFor(at);
  };
  for (const each of paused) {
    resume(each).catch(({ message }: Error) => console.log(`A demo driver stopped: ${message}`));
  }
}
