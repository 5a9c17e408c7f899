import { useEffect, useState } from "react";
import { afterPaint } from "@/utils/after-paint";

// A browser may run a deferred render before it paints, so this waits for the frame itself.
export function useAfterPaint<Value>(value: Value, initial: Value): Value {
  const [shown, setShown] = useState(initial);
  useEffect(() => afterPaint(() => setShown(value)), [value]);
  return shown;
}
