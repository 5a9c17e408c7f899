import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Box from "@/components/Box";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { color, radius, size, space } from "@/constants/theme";
import { useText } from "@/locales/en/shifts";

interface DutyToggleProps {
  onShift: boolean;
  onPress: () => void;
}

/** It never flips by itself: a press opens the checklist or the end of the shift. */
export default function DutyToggle({ onShift, onPress }: DutyToggleProps): ReactElement {
  const t = useText();
  const half = (label: string, isChosen: boolean): ReactElement => (
    <Box style={[styles.half, isChosen && styles.chosen]}>
      <Text size="tab" style={isChosen && styles.chosenLabel}>
        {label}
      </Text>
    </Box>
  );
  return (
    <Touchable
      role="switch"
      aria-label={t("home.onShift")}
      aria-checked={onShift}
      onPress={onPress}
      style={styles.target}
    >
      <Box style={styles.track}>
        {half(t("home.offShift"), !onShift)}
        {half(t("home.onShift"), onShift)}
      </Box>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, justifyContent: "center", borderRadius: radius.full },
  track: { flexDirection: "row", borderRadius: radius.full, backgroundColor: color.track },
  half: { padding: space.sm, borderRadius: radius.full },
  chosen: { backgroundColor: color.ink },
  chosenLabel: { color: color.onDark },
});
