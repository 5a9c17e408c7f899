import { addEventListener, getLinkingURL } from "expo-linking";
import { AppState } from "react-native";

// A phone has no address bar, so the address is the last link that opened the app.

let path = "/";
let lastLink: string | null = null;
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

function follow(link: string | null): void {
  lastLink = link;
  if (link?.startsWith("tjd:")) openPath(link.replace(/^tjd:\/*/, "/"));
}

follow(getLinkingURL());
addEventListener("url", ({ url }) => follow(url));
// GPS logging keeps this code alive on Android after its window is closed. A link then opens a
// new window, and no event is sent.
AppState.addEventListener("change", () => {
  const link = getLinkingURL();
  if (link !== lastLink) follow(link);
});
