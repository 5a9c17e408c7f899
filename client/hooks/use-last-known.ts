import { useState } from "react";

/** Holds on to a value that is cleared at sign-out, for screens still animating away. */
export function useLastKnown<Value>(value: Value | null): Value {
  const [known, setKnown] = useState(value);
  if (value !== null && value !== known) setKnown(value);
  const held = value ?? known;
  if (held === null) throw new Error("This hook needs a signed-in user whose records have loaded");
  return held;
}
