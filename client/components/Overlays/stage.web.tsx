import type { ReactNode } from "react";
import { color } from "@/constants/theme";

const PAGE_STYLES = `
  body { -webkit-font-smoothing: antialiased; }
  :focus-visible { outline: 2px solid ${color.focus}; outline-offset: 2px; }
  :is(input, textarea, [tabindex="-1"]):focus-visible { outline: none; }
  * { scrollbar-width: thin; scrollbar-color: ${color.edge} transparent; }
`;

// A browser needs no gesture root or sheet provider, which keeps both out of its first load.
export default function Stage({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      <style>{PAGE_STYLES}</style>
      {children}
    </>
  );
}
