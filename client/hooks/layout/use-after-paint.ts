/** `initial` in the first frame, and then each new value just after the frame that brought it. */
export { useDeferredValue as useAfterPaint } from "react";
