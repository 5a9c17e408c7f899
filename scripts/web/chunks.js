import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

export const SCRIPTS = "_expo/static/js/web";

/** Sorts a build's script files by who needs them. */
export function readChunks(buildFolder) {
  const all = readdirSync(join(buildFolder, SCRIPTS)).filter((name) => name.endsWith(".js"));
  const namedIn = (file) => {
    const text = readFileSync(join(buildFolder, file), "utf8");
    return all.filter((name) => text.includes(name));
  };
  const page = readFileSync(join(buildFolder, "index.html"), "utf8");
  const firstLoad = all.filter((name) => page.includes(`<script src="/${SCRIPTS}/${name}"`));
  // A set visits what is added while it is being walked.
  const driver = new Set(namedIn("index.html"));
  for (const chunk of driver) {
    for (const next of namedIn(join(SCRIPTS, chunk))) {
      if (!next.startsWith("office-")) driver.add(next);
    }
  }
  return { firstLoad, driver: [...driver], officeOnly: all.filter((name) => !driver.has(name)) };
}
