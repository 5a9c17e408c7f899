import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  BottomSheetTextInput,
  type BottomSheetBackdropProps,
} from "@gorhom/bottom-sheet";
import { useCallback, useEffect, useRef, type ReactNode } from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Stack from "@/components/Stack";
import { color, maxWidth, radius, space } from "@/constants/theme";
import { useStableCallback } from "@/hooks/input/use-stable-callback";
import { useLayout } from "@/hooks/layout/use-layout";
import Head from "./head";
import type { SheetProps } from "./props";
import { TextBoxContext, type TextBox } from "./text-box";

const IN_SHEET = { TextBox: BottomSheetTextInput as TextBox };

/** Keeps VoiceOver off the page behind. */
function ModalLayer({ children }: { children?: ReactNode }): ReactNode {
  return (
    <View accessibilityViewIsModal style={styles.layer}>
      {children}
    </View>
  );
}

export default function Sheet(props: SheetProps): ReactNode {
  return props.open ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, onClose, footer, wide, children }: SheetProps): ReactNode {
  const sheet = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const { width, isWide } = useLayout();
  // Only `open` closes the sheet, so that its owner can ask before typed text is lost.
  const close = useStableCallback(onClose);

  useEffect(() => {
    const modal = sheet.current;
    // A sheet rises only for its own fields, and would open behind the page's keyboard.
    Keyboard.dismiss();
    modal?.present();
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      close();
      return true;
    });
    return () => {
      back.remove();
      modal?.dismiss();
    };
  }, [close]);

  // The library takes this as a component, so a new function would make the backdrop blink.
  const backdrop = useCallback(
    (props: BottomSheetBackdropProps): ReactNode => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.7}
        pressBehavior={0}
        onPress={close}
      />
    ),
    [close],
  );
  const margin = isWide && !wide ? (width - maxWidth.form) / 2 : 0;
  return (
    <BottomSheetModal
      ref={sheet}
      stackBehavior="push"
      containerComponent={ModalLayer}
      enablePanDownToClose={false}
      accessible={false}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      backdropComponent={backdrop}
      backgroundStyle={styles.sheet}
      handleComponent={null}
      style={{ marginHorizontal: margin }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Head title={title} onClose={onClose} />
        <TextBoxContext value={IN_SHEET}>
          <Stack style={[styles.content, { paddingBottom: insets.bottom + space.lg }]}>
            {children}
            {footer}
          </Stack>
        </TextBoxContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, pointerEvents: "box-none" },
  sheet: { borderRadius: radius.sheet, backgroundColor: color.page },
  content: { paddingHorizontal: space.lg, paddingTop: space.xs },
});
