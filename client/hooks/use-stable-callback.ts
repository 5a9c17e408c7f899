import { useCallback, useLayoutEffect, useRef } from "react";

/** One function for the life of the component, which calls the latest `action`. */
export function useStableCallback(action: () => unknown): () => void {
  const latest = useRef(action);
  useLayoutEffect(() => {
    latest.current = action;
  });
  return useCallback(() => void latest.current(), []);
}
