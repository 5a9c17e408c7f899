import type { ReactNode } from "react";
import { Modal, ScrollView, StyleSheet } from "react-native";
import Box from "@/components/Box";
import Stack from "@/components/Stack";
import ToastOutlet from "@/components/Toast";
import Touchable from "@/components/Touchable";
import { color, maxWidth, radius, space } from "@/constants/theme";
import { useLayout } from "@/hooks/layout/use-layout";
import Head from "./head";
import type { SheetProps } from "./props";

export default function Sheet({
  open,
  title,
  onClose,
  footer,
  wide,
  children,
}: SheetProps): ReactNode {
  const { isWide } = useLayout();
  // Mounting on opening puts the newest dialog on top.
  if (!open) return null;
  return (
    <Modal transparent aria-label={title} onRequestClose={onClose}>
      <Box style={[styles.stage, isWide && styles.centred]}>
        <Box style={[styles.sheet, isWide && styles.dialog, isWide && wide && styles.wide]}>
          <Head title={title} onClose={onClose} />
          <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
          {footer ? (
            <Stack gap="sm" style={styles.footer}>
              {footer}
            </Stack>
          ) : null}
        </Box>
        <Touchable
          aria-hidden
          feedback="none"
          tabIndex={-1}
          single
          onPress={onClose}
          style={styles.scrim}
        />
      </Box>
      <ToastOutlet />
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: "flex-end" },
  centred: { justifyContent: "center", alignItems: "center", padding: space.xxl },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: color.scrim, cursor: "auto" },
  sheet: {
    zIndex: 1,
    width: "100%",
    maxHeight: "92%",
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: color.page,
  },
  dialog: { maxWidth: maxWidth.dialog, borderRadius: radius.sheet },
  wide: { maxWidth: maxWidth.page },
  content: { gap: space.md, padding: space.lg, paddingTop: space.xs },
  footer: { padding: space.lg, paddingTop: space.xs },
});
