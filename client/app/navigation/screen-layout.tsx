import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useLayoutEffect, useState, type ReactElement, type ReactNode } from "react";
import { createScreenSync, ShownSyncContext } from "@/stores/screen-sync";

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

/** Without it, each saved record would at once draw every open tab and covered screen again. */
export function screenLayout({ children }: { children: ReactNode }): ReactElement {
  return <WithOwnSync>{children}</WithOwnSync>;
}
