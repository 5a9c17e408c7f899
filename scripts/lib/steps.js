import { availableParallelism } from "node:os";

async function runStep({ name, work }) {
  const startedAt = performance.now();
  let output = "";
  const outcome = await work({ onOutput: (text) => (output += text) }).then(
    (note) => ({ passed: true, note }),
    (error) => ({ passed: false, note: `\n${output}\n${error.message}\n` }),
  );
  const seconds = Math.round((performance.now() - startedAt) / 1000);
  console.log(
    `${outcome.passed ? "passed" : "FAILED"}  ${name} (${seconds} s) ${outcome.note ?? ""}`,
  );
  return outcome.passed ? [] : [name];
}

/** Runs steps in order, several at once, and gives the names of those that failed. */
export async function runSteps(steps) {
  const { default: limitTo } = await import("p-limit");
  // Most steps keep more than one core busy.
  const limit = limitTo(Math.max(2, Math.floor(availableParallelism() / 2)));
  return (await Promise.all(steps.map((step) => limit(runStep, step)))).flat();
}
