// The second thread's entry point, which is bundled apart from the server.
import { parentPort } from "node:worker_threads";
import { rosterCheck } from "../fatigue/calculations";
import { markedTrack, trailCoverage, wholeTrail } from "../gps/calculations";
import type { Calculation } from "../http/calculation";

const CALCULATIONS: Calculation[] = [rosterCheck, markedTrack, trailCoverage, wholeTrail];

// A fault ends the thread, and reaches its caller as the worker's error.
parentPort!.on("message", ({ name, input }: { name: string; input: never }) => {
  const calculation = CALCULATIONS.find((listed) => listed.name === name);
  if (!calculation) throw new Error(`The calculation "${name}" is not listed`);
  parentPort!.postMessage(calculation.run(input));
});
