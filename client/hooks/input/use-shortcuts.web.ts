import { useEffect, useEffectEvent, useRef } from "react";
import type { Shortcuts } from "./use-shortcuts";

/**
 * A page's shortcuts rest while a dialog is open, and all of them while someone types. The last key
 * pressed while `paused` acts once that ends.
 */
export function useShortcuts(
  shortcuts: Shortcuts,
  scope: "page" | "dialog",
  paused?: boolean,
): void {
  const held = useRef<KeyboardEvent>(null);
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const act = shortcuts[event.key];
    if (!act || event.ctrlKey || event.metaKey || event.altKey || event.repeat) return;
    if (event.target instanceof Element && event.target.matches("input, textarea, select")) return;
    if (scope === "page" && document.querySelector('[aria-modal="true"]')) return;
    event.preventDefault();
    if (paused) held.current = event;
    else act();
  });

  useEffect(() => {
    if (paused || !held.current) return;
    onKeyDown(held.current);
    held.current = null;
  }, [paused]);

  useEffect(() => {
    document.addEventListener("keydown", onKeyDown);
    return () => document.removeEventListener("keydown", onKeyDown);
  }, []);
}
