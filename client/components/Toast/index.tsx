import { useEffect, useId, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Box from "@/components/Box";
import { motionMs, size, space } from "@/constants/theme";
import { useLayout } from "@/hooks/layout/use-layout";
import { hideToast, useToast } from "@/stores/toast";
import ToastBody from "./body";

/** A browser's dialog covers the page, so each holds an outlet, and only the newest shows. */
export default function ToastOutlet(): ReactNode {
  const id = useId();
  const message = useToast((state) =>
    state.outlets.at(-1) === id ? (state.message ?? state.lasting[0]) : undefined,
  );
  // A narrow header has no room for it, and Back must stay in reach.
  const { isWide } = useLayout();
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    useToast.setState(({ outlets }) => ({ outlets: [...outlets, id] }));
    return () =>
      useToast.setState(({ outlets }) => ({ outlets: outlets.filter((other) => other !== id) }));
  }, [id]);

  useEffect(() => {
    if (!message) return;
    // A browser announces the region below by itself; phones must be told.
    AccessibilityInfo.announceForAccessibility(message.text);
    if (useToast.getState().lasting.includes(message)) return;
    const timer = setTimeout(hideToast, motionMs.toast);
    return () => clearTimeout(timer);
  }, [message]);

  return (
    <Box
      role="status"
      style={[styles.region, { top: top + space.sm + (isWide ? 0 : size.header) }]}
    >
      {message && <ToastBody {...message} onClose={hideToast} />}
    </Box>
  );
}

const styles = StyleSheet.create({
  region: {
    position: "absolute",
    zIndex: 10_000,
    left: 0,
    right: 0,
    alignItems: "center",
    pointerEvents: "box-none",
  },
});
