import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useFileWait } from "@/components/FileWait";

export default function Stage({ children }: { children: ReactNode }): ReactNode {
  // TalkBack reaches under a cover unless what is there hides itself.
  const isCovered = useFileWait(({ giveUp }) => giveUp !== null);
  return (
    <GestureHandlerRootView importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </GestureHandlerRootView>
  );
}
