import { useEffect, useEffectEvent } from "react";
import type { Shortcuts } from "./use-shortcuts";

/** A page's shortcuts rest while a dialog is open, and all of them while someone types. */
export function useShortcuts(shortcuts: Shortcuts, scope: "page" | "dialog"): void {
  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    const act = shortcuts[event.key];
    if (!act || event.ctrlKey || event.metaKey || event.altKey || event.repeat) return;
    if (event.target instanceof Element && event.target.matches("input, textarea, select")) return;
    if (scope === "page" && document.querySelector('[aria-modal="true"]')) return;
    event.preventDefault();
    act();
  });

  useEffect(() => {
    document.addEventListener("keydown", onKeyDown);
    return () => document.removeEventListener("keydown", onKeyDown);
  }, []);
}
