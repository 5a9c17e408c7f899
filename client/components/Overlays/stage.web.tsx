import type { ReactNode } from "react";
import { FEEDBACK } from "@/components/Touchable/feedback";
import { color } from "@/constants/theme";

/** A button answers the pointer, and not the card around it. A title is part of its card. */
const INNERMOST = ":not(:has(:is(.wash, .fade):hover))";

const PAGE_STYLES = `
  body { -webkit-font-smoothing: antialiased; }
  :focus-visible { outline: 2px solid ${color.focus}; outline-offset: 2px; }
  :is(input, textarea, [tabindex="-1"]):focus-visible { outline: none; }
  * { scrollbar-width: thin; scrollbar-color: ${color.edge} transparent; }
  .wash:active${INNERMOST} { background-color: ${FEEDBACK.wash.backgroundColor} !important; }
  :is(.wash, .fade):active${INNERMOST} { opacity: ${FEEDBACK.pressed.opacity}; }
  @media (hover: hover) {
    .wash:hover${INNERMOST} { background-color: ${FEEDBACK.wash.backgroundColor} !important; }
    .fade:hover${INNERMOST} { filter: ${FEEDBACK.fade.filter}; }
  }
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
