import { useEffect, useEffectEvent } from "react";

/** Stops the browser from taking a dragging finger for a scroll. It must listen before the touch. */
export function useHoldScroll(isHeld: () => boolean): void {
  const onTouchMove = useEffectEvent((event: TouchEvent) => {
    if (isHeld() && event.cancelable) event.preventDefault();
  });
  useEffect(() => {
    const listener = (event: TouchEvent): void => onTouchMove(event);
    document.addEventListener("touchmove", listener, { passive: false });
    return () => document.removeEventListener("touchmove", listener);
  }, []);
}
