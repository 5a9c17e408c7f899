import { spawn } from "node:child_process";
import { once } from "node:events";
import { fromRoot, root } from "./paths.js";

/** Runs a program to its end, and rejects if it fails. `onOutput` takes its output instead of the terminal. */
export async function run([program, ...args], { cwd = root, env, stdio, onOutput } = {}) {
  const child = spawn(program, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: stdio ?? (onOutput ? ["ignore", "pipe", "pipe"] : "inherit"),
    // On Windows npm is a batch file.
    shell: program === "npm" && process.platform === "win32",
  });
  child.stdout?.on("data", onOutput);
  child.stderr?.on("data", onOutput);
  const [code, signal] = await once(child, "close");
  if (code !== 0) throw new Error(`${[program, ...args].join(" ")} ended with ${signal ?? code}`);
}

const TOOLS = {
  eslint: "eslint/bin/eslint.js",
  expo: "expo/bin/cli",
  jest: "jest/bin/jest.js",
  playwright: "@playwright/test/cli.js",
  prettier: "prettier/bin/prettier.cjs",
  tsc: "typescript/bin/tsc",
  tsx: "tsx/dist/cli.mjs",
  vitest: "vitest/vitest.mjs",
};

/** The command line of an installed tool. */
export const tool = (name, ...args) => [
  process.execPath,
  fromRoot("node_modules", TOOLS[name]),
  ...args,
];

/** Runs Expo's command on the app. Offline, as nothing here uses Expo's hosted services. */
export const expo = (args, { env, ...options } = {}) =>
  run(tool("expo", ...args), {
    cwd: fromRoot("client"),
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...env },
    ...options,
  });

/** Keeps stdout clean for `npm pack --json` and `npm run bench -- --json`. */
export const TO_STDERR = ["ignore", process.stderr, process.stderr];

/** Runs a script's work. A failure ends it with the message alone: the tool has said why. */
export async function main(work) {
  try {
    await work();
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}
