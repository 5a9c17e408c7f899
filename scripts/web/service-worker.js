import { join } from "node:path";
import { generateSW } from "workbox-build";
import { readChunks, SCRIPTS } from "./chunks.js";

/** Stores everything that a driver needs, so that a reload with no signal still opens. */
export async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    swDest: join(folder, "sw.js"),
    globDirectory: folder,
    globPatterns: ["**/*"],
    globIgnores: [
      ...readChunks(folder).officeOnly.map((name) => `${SCRIPTS}/${name}`),
      "assets/fonts/*-extended.*",
    ],
    // Office screens and rare letters are stored once they have been asked for.
    runtimeCaching: [
      {
        urlPattern: ({ url, sameOrigin }) => sameOrigin && /^\/(_expo|assets)\//.test(url.pathname),
        handler: "CacheFirst",
        options: { cacheName: "on-demand", expiration: { maxEntries: 40 } },
      },
    ],
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    navigateFallback: "/index.html",
    navigateFallbackDenylist: [/^\/api\//],
    clientsClaim: true,
    // A dispatcher's tab stays open for weeks: without this, a reload would never get an update.
    skipWaiting: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    disableDevLogs: true,
  });
  // Workbox only warns about a file that it left out.
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
}
