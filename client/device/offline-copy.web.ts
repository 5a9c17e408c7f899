/** Stores the app's files, so that a reload with no signal still opens. */
export function keepOfflineCopy(): void {
  // Browsers offer service workers only over HTTPS and on localhost.
  if (__DEV__ || !window.isSecureContext) return;
  // It fails with no signal, and the next load tries again.
  navigator.serviceWorker.register("/sw.js").catch(() => undefined);
}
