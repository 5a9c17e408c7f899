import { useCallback, useLayoutEffect, useRef } from "react";

/** One function for the life of the component, which calls the latest `action`. */
export function useStableCallback<Args extends unknown[]>(
  action: (...args: Args) => unknown,
): (...args: Args) => void {
  const latest = useRef(action);
  useLayoutEffect(() => {
    latest.current = action;
  });
  return useCallback((...args) => void latest.current(...args), []);
}
