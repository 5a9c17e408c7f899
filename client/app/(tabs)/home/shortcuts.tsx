import { useNavigation } from "@react-navigation/native";
import { isPowered } from "@tjd/core/vehicles/types";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Grid from "@/components/Grid";
import Icon from "@/components/Icon";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { radius, size, space } from "@/constants/theme";
import { useText } from "@/locales/en/shifts";
import { useFirm } from "@/stores/workset";

const SHORTCUT_MIN_WIDTH = 76;

const SHORTCUTS = [
  { name: "defect", icon: "build", screen: "ReportDefect" },
  { name: "trailers", icon: "rv-hookup", screen: "TrailerSwap" },
  { name: "vehicle", icon: "swap-horiz", screen: "ShiftChecklist" },
  { name: "inductions", icon: "school", screen: "Inductions" },
] as const;

export default function Shortcuts(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const firmHasTrailers = useFirm((firm) => !firm.vehicles.every(isPowered));
  return (
    <Grid minWidth={SHORTCUT_MIN_WIDTH} gap="none">
      {SHORTCUTS.filter(({ name }) => name !== "trailers" || firmHasTrailers).map((shortcut) => (
        <Touchable
          key={shortcut.name}
          aria-label={t(`shortcuts.${shortcut.name}.action`)}
          onPress={() => navigation.navigate(shortcut.screen)}
          style={styles.shortcut}
        >
          <Icon name={shortcut.icon} />
          <Text size="caption" weight="semibold" align="center">
            {t(`shortcuts.${shortcut.name}.label`)}
          </Text>
        </Touchable>
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    alignItems: "center",
    gap: space.xs,
    minHeight: size.driverAction,
    paddingVertical: space.xs,
    borderRadius: radius.button,
  },
});
