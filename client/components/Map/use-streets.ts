import { useCallback, useEffect, useState } from "react";
import { useMapKey } from "./use-map-key";

const PATIENCE_MS = 15_000;

export interface StreetsState {
  status: "none" | "loading" | "shown" | "failed";
  /** Null when there is no key, or Google has refused or could not be loaded. */
  apiKey: string | null;
  onLoad(): void;
  onFail(): void;
}

/** Whether Google's streets are showing. A map's owner gives its places as text when they are not. */
export function useStreets(): StreetsState {
  const key = useMapKey();
  const [progress, setProgress] = useState<"loading" | "late" | "shown" | "refused">("loading");
  const onLoad = useCallback(() => setProgress((was) => (was === "refused" ? was : "shown")), []);
  const onFail = useCallback(() => setProgress("refused"), []);

  useEffect(() => {
    if (!key || progress !== "loading") return;
    // Tiles that never come raise no error. They are still welcome if they come late.
    const timer = setTimeout(() => setProgress("late"), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, [key, progress]);

  const status = progress === "late" || progress === "refused" ? "failed" : progress;
  return {
    status: key ? status : "none",
    apiKey: progress === "refused" ? null : key,
    onLoad,
    onFail,
  };
}
