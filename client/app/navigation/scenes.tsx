import type { NavigationState } from "@react-navigation/native";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";
import { afterPaint } from "@/utils/after-paint";

interface SceneProps {
  isInView: boolean;
  /** A tab is drawn when it is first opened, but a screen is drawn even beneath a link's. */
  isLazy: boolean;
  children: ReactNode;
}

function Scene({ isInView, isLazy, children }: SceneProps): ReactNode {
  const [isDrawn, setDrawn] = useState(isInView || !isLazy);
  if (isInView && !isDrawn) setDrawn(true);
  return (
    isDrawn && (
      <div className="box scene" aria-hidden={!isInView || undefined}>
        {children}
      </div>
    )
  );
}

interface ScenesProps {
  state: NavigationState;
  descriptors: Record<string, { render(): ReactNode }>;
}

/**
 * A navigator's screens in a browser. The library's views add headers and animations that go
 * unused, and throw a covered screen's layout away; `index.html` has the styles that keep it.
 */
export default function Scenes({ state, descriptors }: ScenesProps): ReactElement {
  // A screen that has closed stays, covered, until the one beneath it has been painted.
  const [painted, setPainted] = useState({ state, descriptors });
  useEffect(() => afterPaint(() => setPainted({ state, descriptors })), [state, descriptors]);
  const closing = painted.state.routes.slice(1).filter(({ key }) => !descriptors[key]);
  return (
    <div className="box scenes">
      {[...state.routes, ...closing].map(({ key }, index) => (
        <Scene key={key} isInView={index === state.index} isLazy={state.type === "tab"}>
          {(descriptors[key] ?? painted.descriptors[key])!.render()}
        </Scene>
      ))}
    </div>
  );
}
