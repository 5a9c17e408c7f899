import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import Box from "@/components/Box";
import Button from "@/components/Button";
import Text from "@/components/Text";
import { color, radius, space } from "@/constants/theme";
import { useText } from "@/locales/en/kit";
import { useFileWait } from ".";
import Layer from "./layer";

export default function FileWaitOutlet(): ReactNode {
  const t = useText();
  const { giveUp } = useFileWait();
  if (!giveUp) return null;
  return (
    <Layer label={t("fileWait.title")}>
      <Box style={styles.scrim}>
        {/* It takes the focus, so that a held Enter cannot press the button. */}
        <Box tabIndex={-1} style={styles.card}>
          <ActivityIndicator aria-hidden size="large" color={color.focus} />
          <Text size="lead" weight="medium" align="center">
            {t("fileWait.title")}
          </Text>
          <Button label={t("fileWait.giveUp")} variant="quiet" onPress={giveUp} />
        </Box>
      </Box>
    </Layer>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    padding: space.xl,
    backgroundColor: color.scrim,
  },
  card: {
    maxWidth: "100%",
    gap: space.md,
    padding: space.xl,
    borderRadius: radius.sheet,
    backgroundColor: color.page,
  },
});
