import type { ReactNode } from "react";
import Columns from "@/components/Columns";

/** Room for the longest word on a button, at the usual text size. */
const BUTTON_MIN_WIDTH = 120;

/** Two buttons of equal width, one above the other when large text leaves no room. */
export default function ButtonPair({ children }: { children: ReactNode }): ReactNode {
  return (
    <Columns gap="md" minWidth={BUTTON_MIN_WIDTH}>
      {children}
    </Columns>
  );
}
