import { findProgram } from "./paths.js";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "Google Chrome"];
const MAC_FOLDER = "/Applications/Google Chrome.app/Contents/MacOS";

const UNWANTED_FEATURES = [
  // Each window would load the address bar's own web pages, at a second of CPU apiece.
  "WebUIOmniboxPopup",
  "WebUIOmniboxAimPopup",
  "SpareRendererForSitePerProcess",
  // Chromium reads only the last such list, so this repeats what matters from Playwright's.
  "AimEnabled",
  "AvoidUnnecessaryBeforeUnloadCheckSync",
  "DestroyProfileOnBrowserClose",
  "HttpsFirstBalancedModeAutoEnable",
  "HttpsUpgrades",
  "LensOverlay",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
];

/** The browser named by CHROMIUM, or else an installed one. */
export const findChromium = () => process.env.CHROMIUM ?? findProgram(NAMES, [MAC_FOLDER]);

/** Playwright's launch options. No name resolves, so nothing can leave loopback. */
export const launchOptions = () => ({
  executablePath: findChromium(),
  args: [
    "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
    "--disable-gpu",
    `--disable-features=${UNWANTED_FEATURES.join()}`,
  ],
});
