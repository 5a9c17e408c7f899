const RELOADED_FOR = "reloaded-for";
const NOT_FOUND = 404;

/** Until the new service worker has taken over, a reload gets the old page from the old one. */
async function updateOfflineCopy(): Promise<void> {
  const registration = window.isSecureContext && (await navigator.serviceWorker.getRegistration());
  if (!registration) return;
  await registration.update();
  const worker = registration.installing ?? registration.waiting;
  while (worker && worker.state !== "activated" && worker.state !== "redundant") {
    await new Promise((changed) => worker.addEventListener("statechange", changed, { once: true }));
  }
}

/** With no signal, another tab may already have stored the new build in place of this one. */
async function isStoredPageNewer(): Promise<boolean> {
  const stored = await caches.match("/index.html", { ignoreSearch: true });
  const page = await stored?.text();
  const entry = document.querySelector("script[src*='/index-']")?.getAttribute("src");
  return Boolean(page && entry && !page.includes(entry));
}

async function isReplaced(address: string): Promise<boolean> {
  const answer = await fetch(address, { method: "HEAD", cache: "no-store" }).catch(() => null);
  if (answer?.status !== NOT_FOUND) return isStoredPageNewer();
  await updateOfflineCopy();
  return true;
}

/**
 * An upgrade removes the chunks that an open tab has yet to ask for. This reloads such a tab at the
 * same address, and says whether it did. It does so once for a chunk, so a broken build cannot loop.
 */
export async function reloadIfReplaced(address: string): Promise<boolean> {
  const key = `${RELOADED_FOR}:${address}`;
  if (sessionStorage.getItem(key) || !(await isReplaced(address))) return false;
  sessionStorage.setItem(key, "1");
  location.reload();
  return true;
}
