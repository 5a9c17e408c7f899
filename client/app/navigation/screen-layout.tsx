import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from "react";
import { createScreenSync, ShownSyncContext } from "@/stores/screen-sync";

/** Without it, each saved record would at once draw every open tab and covered screen again. */
function WithOwnSync({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [sync] = useState(() => createScreenSync(navigation.isFocused));
  useLayoutEffect(() => sync.follow(), [sync]);
  // Before the paint, so that an uncovered screen never shows what it had while covered.
  useLayoutEffect(() => {
    if (isFocused) sync.catchUp();
  }, [isFocused, sync]);
  return <ShownSyncContext value={sync}>{children}</ShownSyncContext>;
}

export type ScreenLayout = (props: {
  route: { params?: object };
  children: ReactNode;
}) => ReactElement;

/**
 * A navigator keeps a screen mounted when only its params change. Those in its `path` name the
 * record, so the screen starts afresh with them, and nothing typed for one is saved to another.
 */
export function screenLayoutFor(path: string): ScreenLayout {
  const names = [...path.matchAll(/:(\w+)/g)].map(([, name]) => name!);
  return function layout({ route, children }) {
    const params: Record<string, unknown> = { ...route.params };
    return <WithOwnSync key={names.map((name) => params[name]).join("/")}>{children}</WithOwnSync>;
  };
}
