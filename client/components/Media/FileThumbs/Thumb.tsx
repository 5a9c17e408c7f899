import type { ReactElement } from "react";
import { Image, StyleSheet } from "react-native";
import Box from "@/components/Box";
import Icon, { type IconName } from "@/components/Icon";
import { isPdf, type ShownFile } from "@/components/Media/FileViewer/shown-file";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { color, radius, space } from "@/constants/theme";
import { useFileUri } from "@/hooks/media/use-file-uri";
import { useText } from "@/locales/en/media";
import { useUploadProgress } from "@/stores/outbox";

/** Any larger and a word would split across the lines of a tile. */
const MOST_TEXT_SCALE = 1.2;

/** "large" fills its cell with the whole photo; the others are square crops. */
type ThumbSize = "small" | "regular" | "large";

interface ThumbProps {
  file: ShownFile;
  /** For screen readers. */
  label: string;
  size: ThumbSize;
  onPress(): void;
}

function Placeholder({ icon, word }: { icon: IconName; word: string }): ReactElement {
  return (
    <>
      <Icon name={icon} />
      <Text size="caption" maxFontSizeMultiplier={MOST_TEXT_SCALE} align="center" lines={2}>
        {word}
      </Text>
    </>
  );
}

function Picture({ file, whole }: { file: ShownFile; whole: boolean }): ReactElement | null {
  const t = useText();
  const { uri, error } = useFileUri(file.key, whole ? "full" : "thumbnail");
  if (uri)
    return (
      <Image
        source={{ uri }}
        resizeMethod="resize"
        resizeMode={whole ? "contain" : "cover"}
        style={StyleSheet.absoluteFill}
      />
    );
  if (!error) return null;
  return file.missing ? (
    <Placeholder icon="broken-image" word={t("missing")} />
  ) : (
    <Placeholder icon="cloud-off" word={t("unavailable")} />
  );
}

export default function Thumb({ file, label, size, onPress }: ThumbProps): ReactElement {
  const t = useText();
  const progress = useUploadProgress(file.key);
  const warning = file.passwordProtected ? t("locked") : file.warning;
  const sending = progress !== undefined && progress < 1;
  const note = sending ? t("sending", { percent: Math.round(progress * 100) }) : warning;

  return (
    <Box style={[styles.cell, styles[size]]}>
      <Touchable
        aria-label={warning ? `${label}. ${warning}` : label}
        onPress={onPress}
        style={[styles.tile, size === "large" && styles.landscape]}
      >
        {isPdf(file) ? (
          <Placeholder icon="picture-as-pdf" word={file.name || t("pdf")} />
        ) : (
          <Picture file={file} whole={size === "large"} />
        )}
      </Touchable>
      {note ? (
        <Text
          size="caption"
          maxFontSizeMultiplier={MOST_TEXT_SCALE}
          weight="medium"
          tone={sending ? "muted" : "warning"}
        >
          {note}
        </Text>
      ) : null}
    </Box>
  );
}

const styles = StyleSheet.create({
  cell: { gap: space.xs },
  small: { width: 64 },
  regular: { width: 96 },
  large: { width: "100%" },
  landscape: { aspectRatio: 4 / 3 },
  tile: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderColor: color.edge,
    borderRadius: radius.card,
    backgroundColor: color.card,
  },
});
