import { useRef, useState } from "react";
import { toast } from "@/components/Toast";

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
    setBusy(true);
    void result.catch(toast.error).finally(() => {
      running.current = false;
      setBusy(false);
    });
  };
  return [busy, run];
}
