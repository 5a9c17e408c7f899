import { addEventListener, getLinkingURL } from "expo-linking";

// A phone has no address bar, so the address is the last link that opened the app.

const pathOf = (link: string): string => link.replace(/^tjd:\/*/, "/");
const isOurs = (link: string | null): link is string => link?.startsWith("tjd:") === true;

const launchLink = getLinkingURL();
let path = isOurs(launchLink) ? pathOf(launchLink) : "/";
const listeners = new Set<() => void>();

export function currentPath(): string {
  return path;
}

/** Changes the address without telling anyone: the next navigator to start opens there. */
export function replacePath(next: string): void {
  path = next;
}

/** Goes to an address in another area. */
export function openPath(next: string): void {
  path = next;
  listeners.forEach((listener) => listener());
}

export function onPathChange(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

addEventListener("url", ({ url }) => {
  if (isOurs(url)) openPath(pathOf(url));
});
