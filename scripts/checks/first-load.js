import { readFileSync, statSync } from "node:fs";
import { fromRoot } from "../lib/paths.js";
import { readChunks, SCRIPTS } from "../web/chunks.js";

const FIRST_LOAD_MAX_KB = 350;

const brotliKb = (chunks) =>
  Math.round(
    chunks.reduce(
      (sum, name) => sum + statSync(fromRoot("dist/web", SCRIPTS, `${name}.br`)).size,
      0,
    ) / 1000,
  );

/** Fails if the JavaScript that Sign-in waits for has grown too large. Gives the sizes as a line. */
export function checkFirstLoad() {
  const { firstLoad, driver, officeOnly } = readChunks(fromRoot("dist/web"));
  const kb = brotliKb(firstLoad);
  if (kb > FIRST_LOAD_MAX_KB) {
    throw new Error(`First-load JavaScript is ${kb} KB in brotli, over ${FIRST_LOAD_MAX_KB} KB`);
  }
  const withZod = [...driver, ...officeOnly].find((name) =>
    readFileSync(fromRoot("dist/web", SCRIPTS, name), "utf8").includes("ZodError"),
  );
  if (withZod) throw new Error(`${withZod} holds zod, which the app never runs`);
  return `brotli: first load ${kb} KB, all of a driver's ${brotliKb(driver)} KB, office only ${brotliKb(officeOnly)} KB`;
}
