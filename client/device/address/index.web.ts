const opened = new EventTarget();

export function currentPath(): string {
  return location.pathname + location.search;
}

export function replacePath(next: string): void {
  history.replaceState(null, "", next);
}

export function openPath(next: string): void {
  history.pushState(null, "", next);
  opened.dispatchEvent(new Event("open"));
}

export function onPathChange(listener: () => void): () => void {
  const listening = new AbortController();
  opened.addEventListener("open", listener, { signal: listening.signal });
  // Captured, to be heard before the area being left, which would put its own address back.
  window.addEventListener("popstate", listener, { signal: listening.signal, capture: true });
  return () => listening.abort();
}
