import { useIsFocused } from "@react-navigation/native";
import { Suspense, use, useEffect, useState, type ReactElement, type ReactNode } from "react";

const NEVER = new Promise<never>(() => {});
/** Long enough for the covered screen to hear that it has lost the focus, and the new one to paint. */
const FREEZE_AFTER_MS = 150;

function Suspended({ when, children }: { when: boolean; children: ReactNode }): ReactNode {
  return when ? use(NEVER) : children;
}

/** Suspended, a screen keeps its state and its effects, but draws nothing until it shows again. */
function FrozenWhileCovered({ children }: { children: ReactNode }): ReactElement {
  const isCovered = !useIsFocused();
  const [hasSettled, setHasSettled] = useState(false);
  useEffect(() => {
    if (!isCovered) return;
    const timer = setTimeout(() => setHasSettled(true), FREEZE_AFTER_MS);
    return () => {
      clearTimeout(timer);
      setHasSettled(false);
    };
  }, [isCovered]);
  return (
    <Suspense>
      <Suspended when={isCovered && hasSettled}>{children}</Suspended>
    </Suspense>
  );
}

/** Without it, each saved record would draw every open tab and covered screen again. */
export function screenLayout({ children }: { children: ReactNode }): ReactElement {
  return <FrozenWhileCovered>{children}</FrozenWhileCovered>;
}
