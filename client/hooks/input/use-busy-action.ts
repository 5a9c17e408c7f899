import { useRef, useState } from "react";
import { toast } from "@/stores/toast";

/** A save on the device is over sooner than this, and a spinner would only hold up its result. */
const BUSY_AFTER_MS = 150;

/** Runs an action once at a time, is busy until its promise settles, and shows its failure. */
export function useBusyAction(action: () => unknown): [busy: boolean, run: () => void] {
  const [busy, setBusy] = useState(false);
  // Two taps can arrive before the render that disables the control.
  const running = useRef(false);

  const run = (): void => {
    if (running.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;
    running.current = true;
    const timer = setTimeout(() => setBusy(true), BUSY_AFTER_MS);
    void result.catch(toast.error).finally(() => {
      clearTimeout(timer);
      running.current = false;
      setBusy(false);
    });
  };
  return [busy, run];
}
