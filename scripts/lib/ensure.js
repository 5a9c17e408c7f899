// Imports nothing from node_modules at the top: it runs before they are installed.
import { existsSync, statSync } from "node:fs";
import { filesUnder, fromRoot } from "./paths.js";
import { run, TO_STDERR } from "./run.js";

const changedAt = (path) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? -Infinity;

function isStale(output, sourceFolders) {
  const builtAt = changedAt(fromRoot(output));
  const sources = [...sourceFolders, "scripts"].flatMap((folder) => filesUnder(fromRoot(folder)));
  return [...sources, fromRoot("package-lock.json")].some((file) => changedAt(file) > builtAt);
}

// `NODE_ENV=production npm ci` makes a node_modules that has none of the build tools.
export const hasBuildTools = () => existsSync(fromRoot("node_modules/esbuild"));

export async function ensureInstalled() {
  const installedAt = changedAt(fromRoot("node_modules/.package-lock.json"));
  if (hasBuildTools() && installedAt >= changedAt(fromRoot("package-lock.json"))) return;
  console.error("Installing packages…");
  await run(["npm", "ci", "--include=dev"], { stdio: TO_STDERR });
}

export const builds = {
  server: {
    output: "dist/server.js",
    sources: ["core/src", "server/src"],
    build: async () => (await import("../server/build.js")).buildServer(),
  },
  web: {
    output: "dist/web/sw.js",
    sources: ["core/src", "client"],
    build: async (options) => (await import("../web/build.js")).buildWeb(options),
  },
};

/** Installs and builds whatever is missing or older than its source. */
export async function ensureBuilt(names = Object.keys(builds)) {
  await ensureInstalled();
  for (const { output, sources, build } of names.map((name) => builds[name])) {
    if (isStale(output, sources)) await build();
  }
}
