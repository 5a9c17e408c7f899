import { useImperativeHandle, useRef, type CSSProperties, type ReactNode } from "react";
import Box from "@/components/Box";
import type { ScrollerProps } from "./scroller-props";

const SCROLLS: CSSProperties = { flex: 1, overflow: "hidden auto" };

// A browser has no pull to refresh, and the signature pad holds the page still by itself.
export default function Scroller({ ref, contentStyle, children }: ScrollerProps): ReactNode {
  const page = useRef<HTMLDivElement>(null);
  useImperativeHandle(ref, () => ({
    scrollTo(to) {
      const { y = 0, animated = true } = typeof to === "object" ? to : { y: to };
      page.current?.scrollTo({ top: y, behavior: animated ? "smooth" : "auto" });
    },
  }));
  return (
    <div ref={page} className="box" style={SCROLLS}>
      <Box style={contentStyle}>{children}</Box>
    </div>
  );
}
