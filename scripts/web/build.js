import { mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { filesUnder, fromRoot } from "../lib/paths.js";
import { expo, TO_STDERR } from "../lib/run.js";
import { precompress } from "./compress.js";
import { writeFonts } from "./fonts.js";
import { writeServiceWorker } from "./service-worker.js";

async function useWebFonts(folder) {
  const page = join(folder, "index.html");
  const head = await writeFonts(folder);
  await writeFile(page, (await readFile(page, "utf8")).replace("</head>", `${head}</head>`));
  const fullFonts = filesUnder(folder).filter((file) => file.endsWith(".ttf"));
  await Promise.all(fullFonts.map((file) => rm(file)));
}

export async function buildWeb({ quick = false } = {}) {
  console.error("Building the web app…");
  // Built aside and moved in whole, so that a failed build never passes for a fresh one.
  const folder = fromRoot("dist/web-next");
  await mkdir(fromRoot("dist"), { recursive: true });
  await expo(["export", "--platform", "web", "--output-dir", folder], {
    // The web app calls the server that it came from, and gets the map key from it.
    env: { CI: "1", API_URL: undefined, GOOGLE_MAPS_KEY: undefined },
    stdio: TO_STDERR,
  });
  await rm(join(folder, "metadata.json"));
  await useWebFonts(folder);
  await writeServiceWorker(folder);
  await precompress(folder, { quick });
  await rm(fromRoot("dist/web"), { recursive: true, force: true });
  await rename(folder, fromRoot("dist/web"));
}
