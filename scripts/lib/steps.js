import { availableParallelism } from "node:os";

async function runStep({ name, work }, cores) {
  const startedAt = performance.now();
  let output = "";
  const outcome = await work({ onOutput: (text) => (output += text) }, cores).then(
    (note) => ({ passed: true, note }),
    (error) => ({ passed: false, note: `\n${output}\n${error.message}\n` }),
  );
  const seconds = Math.round((performance.now() - startedAt) / 1000);
  console.log(
    `${outcome.passed ? "passed" : "FAILED"}  ${name} (${seconds} s) ${outcome.note ?? ""}`,
  );
  return outcome.passed ? [] : [name];
}

/**
 * Runs steps in order, several at once, and gives the names of those that failed. Each is told its
 * share of the cores.
 */
export async function runSteps(steps) {
  const { default: limitTo } = await import("p-limit");
  const cores = availableParallelism();
  // One is left spare, as the journeys and the web build take more than their share.
  const atOnce = Math.min(steps.length, Math.max(2, cores - 1));
  const limit = limitTo(Math.max(1, atOnce));
  const share = Math.max(1, Math.floor(cores / atOnce));
  return (await Promise.all(steps.map((step) => limit(runStep, step, share)))).flat();
}
