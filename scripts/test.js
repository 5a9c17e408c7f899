// npm test [-- STEP…]
import { existsSync } from "node:fs";
import { availableParallelism } from "node:os";
import { checkFirstLoad } from "./checks/first-load.js";
import { findChromium } from "./lib/chromium.js";
import { ensureInstalled } from "./lib/ensure.js";
import { fromRoot } from "./lib/paths.js";
import { findPostgres, startPostgres } from "./lib/postgres.js";
import { main, run, tool } from "./lib/run.js";
import { runSteps } from "./lib/steps.js";

// A journey spends part of its time waiting, and the rest in two or three processes.
const BROWSERS = Math.max(2, Math.floor(availableParallelism() * 0.75));
const PROJECTS = ["core", "client", "tsconfig.node.json"];
const NOT_DURABLE = { fsync: "off", synchronous_commit: "off", full_page_writes: "off" };

const building = {};
const built = (part, options) =>
  (building[part] ??= run([process.execPath, "scripts/build.js", part], options));

const vitest = (options, cores, ...args) =>
  run(tool("vitest", "run", `--maxWorkers=${cores}`, ...args), options);

// The longest come first, so that the others fill in round them.
const STEPS = [
  {
    name: "journeys",
    lacks: !findChromium() && "Chromium",
    async work(options) {
      await Promise.all([built("web", options), built("server", options)]);
      await run(tool("playwright", "test", `--workers=${BROWSERS}`), options);
    },
  },
  {
    name: "unit",
    async work(options, cores) {
      await built("server", options);
      await vitest(options, cores);
    },
  },
  {
    name: "phones",
    work: (options, cores) =>
      run(tool("jest", "--forceExit", `--maxWorkers=${cores}`), {
        ...options,
        cwd: fromRoot("client"),
      }),
  },
  {
    name: "lint",
    async work(options) {
      await run(tool("eslint", "--max-warnings=0", "."), options);
      await run(tool("prettier", "--check", "."), options);
    },
  },
  {
    name: "postgres",
    lacks: !findPostgres() && "PostgreSQL",
    async work(options, cores) {
      const cluster = await startPostgres(NOT_DURABLE);
      const env = { TEST_DATABASE_URL: cluster.url };
      await vitest({ ...options, env }, cores, "--project=server").finally(cluster.stop);
    },
  },
  {
    name: "types",
    async work(options) {
      for (const project of PROJECTS) await run(tool("tsc", "--noEmit", "-p", project), options);
    },
  },
  { name: "size", work: (options) => built("web", options).then(checkFirstLoad) },
];

function chosenSteps(names) {
  const known = STEPS.map(({ name }) => name);
  const unknown = names.find((name) => !known.includes(name));
  if (unknown) throw new Error(`There is no step "${unknown}". Choose from: ${known.join(", ")}`);
  return STEPS.filter(({ name }) => names.length === 0 || names.includes(name));
}

await main(async () => {
  const steps = chosenSteps(process.argv.slice(2));
  const skipped = steps.filter(({ lacks }) => lacks);
  if (skipped.length > 0 && process.env.CI === "true") {
    throw new Error(`Install ${skipped.map(({ lacks }) => lacks).join(" and ")}: CI skips nothing`);
  }
  await ensureInstalled();
  const runnable = steps.filter(({ lacks }) => !lacks);
  console.log(`Running ${runnable.map(({ name }) => name).join(", ")}`);
  const failed = await runSteps(runnable);
  for (const { name, lacks } of skipped) console.log(`skipped ${name}: ${lacks} is not installed`);
  if (!existsSync(fromRoot("../shared/samples"))) {
    console.log("skipped the tests on real tracks, photos and PDFs: there is no ../shared/samples");
  }
  if (failed.length > 0) throw new Error(`Failed: ${failed.join(", ")}`);
});
