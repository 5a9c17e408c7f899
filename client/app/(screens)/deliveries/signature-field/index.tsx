import { useRef, useState, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Button from "@/components/Button";
import SignatureImage from "@/components/Deliveries/SignatureImage";
import Row from "@/components/Row";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { color, maxWidth, radius, size, space } from "@/constants/theme";
import { keepFile } from "@/device/files";
import { useText } from "@/locales/en/deliveries";
import { toast } from "@/stores/toast";
import type { StoredFile } from "@/sync/stored-file";
import Pad from "./pad";

const PAD_HEIGHT = 200;
const EDGE = 1;

interface SignatureFieldProps {
  value: StoredFile | null;
  onChange: (signature: StoredFile | null) => void;
  /** Whether a finger is on the pad, so that the page can stop scrolling. */
  onTouch: (touching: boolean) => void;
  /** Each stroke is saved as it ends. A submit waits for the latest of these. */
  onSaving: (saved: Promise<void>) => void;
}

export default function SignatureField(props: SignatureFieldProps): ReactElement {
  const { value, onChange, onTouch, onSaving } = props;
  const t = useText();
  const window = useWindowDimensions();
  // Sized once, to the screen's short side: turning the phone must not crop what was drawn.
  const [width] = useState(
    Math.min(maxWidth.dialog, Math.min(window.width, window.height) - 2 * (space.md + EDGE)),
  );
  const [sheet, setSheet] = useState({ number: 0, drawnOn: false });
  const latest = useRef(0);

  const save = async (png: string): Promise<void> => {
    const stroke = ++latest.current;
    setSheet((current) => ({ ...current, drawnOn: true }));
    try {
      const file = await keepFile({ uri: png, type: "image/png", name: "signature.png" });
      if (stroke === latest.current) onChange(file);
    } catch (error) {
      // What shows on the pad must never differ from what would be sent.
      clear();
      toast.error(error);
    }
  };
  const clear = (): void => {
    latest.current++;
    setSheet(({ number }) => ({ number: number + 1, drawnOn: false }));
    onChange(null);
  };

  return (
    <Stack gap="xs" style={{ width: width + 2 * EDGE }}>
      <Text size="lead" weight="medium">
        {t("signature.label")}
      </Text>
      <View style={styles.frame}>
        {value && !sheet.drawnOn ? (
          <SignatureImage fileKey={value.key} height={PAD_HEIGHT} />
        ) : (
          <Pad
            key={sheet.number}
            label={t("signature.pad")}
            width={width}
            height={PAD_HEIGHT}
            onStroke={(png) => onSaving(save(png))}
            onTouch={onTouch}
          />
        )}
        <View style={styles.line} />
      </View>
      <Row justify="between" style={styles.foot}>
        <Text size="caption" tone={value ? "success" : "muted"} grow>
          {t(value ? "signature.signed" : "signature.hint")}
        </Text>
        {value && (
          <Button label={t("signature.clear")} variant="quiet" size="small" onPress={clear} />
        )}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: "hidden",
    borderWidth: EDGE,
    borderColor: color.controlEdge,
    borderRadius: radius.input,
  },
  line: {
    position: "absolute",
    left: space.xxl,
    right: space.xxl,
    bottom: size.target,
    borderBottomWidth: 1,
    borderColor: color.edge,
    pointerEvents: "none",
  },
  foot: { minHeight: size.target },
});
