// Bundles the phone apps, which catches imports that only the web accepts, and checks what they ask for.
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { checkPermissions } from "./checks/permissions.js";
import { ensureInstalled } from "./lib/ensure.js";
import { expo, main } from "./lib/run.js";

// The Hermes compiler has no Linux build for Arm.
const bytecode = process.platform === "linux" && process.arch !== "x64" ? ["--no-bytecode"] : [];

await main(async () => {
  await ensureInstalled();
  await checkPermissions();
  const folder = mkdtempSync(join(tmpdir(), "tjd-phones-"));
  const platforms = ["--platform", "ios", "--platform", "android"];
  await expo(["export", ...platforms, ...bytecode, "--output-dir", folder], {
    env: { CI: "1" },
  }).finally(() => rmSync(folder, { recursive: true }));
});
