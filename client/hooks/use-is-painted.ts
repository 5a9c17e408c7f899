import { useDeferredValue } from "react";

/** False in a component's first frame, and then true, in a render that a tap can interrupt. */
export function useIsPainted(): boolean {
  return useDeferredValue(true, false);
}
