import { firstFonts } from "./first-fonts";
import { reloadIfReplaced } from "./newer-build";

declare global {
  /** Metro's hook for fetching the chunk behind an `import()`. Expo's loads each address once. */
  var __loadBundleAsync: (address: string) => Promise<void>;
}

// The build takes the chunk that the areas share out of the first load, and names it in the page.
const sharedChunk = document.querySelector<HTMLMetaElement>("meta[name=shared-chunk]")?.content;
const loadChunk = globalThis.__loadBundleAsync;

const loadShared = async (): Promise<void> => (sharedChunk ? loadChunk(sharedChunk) : undefined);

async function loadOrReload(address: string): Promise<void> {
  await loadChunk(address).catch(async (fault: unknown) => {
    if (!(await reloadIfReplaced(address).catch(() => false))) throw fault;
    // The screen goes on loading until the new page replaces it.
    await new Promise(() => {});
  });
}

globalThis.__loadBundleAsync = async (address) => {
  await Promise.all([sharedChunk && loadOrReload(sharedChunk), loadOrReload(address)]);
};

/** Fetches what the first screen did not need, and stores the app so that it opens with no signal. */
export async function fetchRestOfApp(): Promise<void> {
  // On a slow link these would hold up the first screen's fonts.
  await Promise.all(firstFonts);
  // Both fail with no signal, and both are tried again when they are next needed.
  loadShared().catch(() => undefined);
  // Browsers offer service workers only over HTTPS and on localhost.
  if (!__DEV__ && window.isSecureContext) {
    navigator.serviceWorker.register("/sw.js").catch(() => undefined);
  }
}
