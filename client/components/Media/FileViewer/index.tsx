import { useState, type ReactElement, type ReactNode } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import IconButton from "@/components/IconButton";
import Row from "@/components/Row";
import Text from "@/components/Text";
import { color, maxWidth, size, space } from "@/constants/theme";
import { useShortcuts } from "@/hooks/input/use-shortcuts";
import { useText } from "@/locales/en/media";
import FileBody from "./FileBody";
import FileCaption from "./FileCaption";
import { isPdf, type ShownFile } from "./shown-file";
import { clampZoom } from "./zoom";

interface FileViewerProps {
  label: string;
  files: readonly ShownFile[];
  index: number;
  onIndex(index: number): void;
  onClose(): void;
  /** Buttons for the file on show. */
  actions?: ReactNode;
}

const ZOOM_STEP = 1.6;

export default function FileViewer(props: FileViewerProps): ReactElement | null {
  const { label, files, index, onIndex, onClose, actions } = props;
  const t = useText();
  const insets = useSafeAreaInsets();
  const [zoom, setZoom] = useState(1);
  const zoomTo = (next: number): void => setZoom(clampZoom(next));
  const zoomIn = (): void => zoomTo(zoom * ZOOM_STEP);
  const zoomOut = (): void => zoomTo(zoom / ZOOM_STEP);
  const step = (by: number) => (): void => {
    setZoom(1);
    onIndex((index + by + files.length) % files.length);
  };

  // While zoomed, the arrow keys pan.
  const paging = zoom === 1 ? { ArrowLeft: step(-1), ArrowRight: step(1) } : {};
  useShortcuts({ "+": zoomIn, "=": zoomIn, "-": zoomOut, ...paging }, "dialog");

  const file = files[index];
  if (!file) return null;
  const several = files.length > 1;
  const title = several ? t("place", { label, number: index + 1, total: files.length }) : label;

  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <Modal
      visible
      aria-label={title}
      // A modal on an iPhone is upright only, unless told.
      supportedOrientations={["portrait", "landscape"]}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View style={[styles.page, safeArea]}>
        <View style={styles.header}>
          <Text size="bar" lines={2} grow heading>
            {title}
          </Text>
          <IconButton icon="close" label={t("close")} onPress={onClose} outlined />
        </View>
        <View style={styles.stage}>
          <FileBody key={file.key} file={file} label={title} zoom={zoom} onZoom={zoomTo} />
        </View>
        <View style={styles.footer}>
          <FileCaption file={file} />
          <Row gap="md" justify="center">
            {several ? (
              <IconButton icon="chevron-left" label={t("previous")} onPress={step(-1)} outlined />
            ) : null}
            {isPdf(file) ? null : (
              <>
                <IconButton icon="zoom-out" label={t("zoomOut")} onPress={zoomOut} outlined />
                <IconButton icon="zoom-in" label={t("zoomIn")} onPress={zoomIn} outlined />
              </>
            )}
            {several ? (
              <IconButton icon="chevron-right" label={t("next")} onPress={step(1)} outlined />
            ) : null}
          </Row>
          {actions ? <View style={styles.actions}>{actions}</View> : null}
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: color.page },
  header: {
    minHeight: size.header,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.md,
  },
  stage: { flex: 1, justifyContent: "center", backgroundColor: color.track },
  footer: { gap: space.md, padding: space.md },
  actions: {
    flexDirection: "row",
    gap: space.md,
    alignSelf: "center",
    width: "100%",
    maxWidth: maxWidth.narrow,
  },
});
