// npm runs this on every install. It builds only when npm is packing, as for an install from git.
import { ensureBuilt, hasBuildTools } from "./lib/ensure.js";
import { root } from "./lib/paths.js";
import { main, run, TO_STDERR } from "./lib/run.js";

const packing = process.env.npm_package_resolved;

await main(async () => {
  if (!packing || packing === "null") return;
  if (!hasBuildTools()) {
    await run(["npm", "ci", "--include=dev", "--ignore-scripts"], {
      env: { npm_package_resolved: undefined, npm_config_global: "false", npm_config_prefix: root },
      stdio: TO_STDERR,
    });
  }
  await ensureBuilt();
});
