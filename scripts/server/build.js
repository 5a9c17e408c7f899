import { readFileSync } from "node:fs";
import { build } from "esbuild";
import { fromRoot } from "../lib/paths.js";

export async function buildServer() {
  const { dependencies } = JSON.parse(readFileSync(fromRoot("package.json"), "utf8"));
  await build({
    entryPoints: {
      server: fromRoot("server/src/cli/main.ts"),
      calculator: fromRoot("server/src/cli/calculator.ts"),
    },
    outdir: fromRoot("dist"),
    bundle: true,
    platform: "node",
    format: "esm",
    target: "node20",
    // Not `packages: "external"`: core is a workspace, so the packed file must hold it.
    external: Object.keys(dependencies),
    logLevel: "warning",
  });
}
