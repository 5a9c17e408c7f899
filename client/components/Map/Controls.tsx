import { StyleSheet } from "react-native";
import Box from "@/components/Box";
import IconButton from "@/components/IconButton";
import Text from "@/components/Text";
import { color, radius, shadow, size, space } from "@/constants/theme";
import { useText } from "@/locales/en/map";
import type { Bounds } from "./layout";
import { scaleBar, type Size, type Viewport } from "./viewport";

const LONGEST_SCALE = 110;
// Google's logo and terms run along the foot of its map, and must stay in sight.
const FOOT = space.xxxl;

/** The room that the buttons and the scale take, for labels to keep clear of. */
export function controlBoxes({ width, height }: Size): Bounds[] {
  const column = size.target + 2 * space.sm;
  return [
    { x: width - column, y: 0, width: column, height: 3 * size.target + 2 * space.sm },
    { x: 0, y: height - 2 * FOOT, width: LONGEST_SCALE + space.xxl, height: 2 * FOOT },
  ];
}

interface ControlsProps {
  view: Viewport;
  overStreets: boolean;
  onZoom(levels: number): void;
  /** Null while the map is still following its markers. */
  onFit: (() => void) | null;
}

export default function Controls({ view, overStreets, onZoom, onFit }: ControlsProps) {
  const t = useText();
  const { metres, width } = scaleBar(view, LONGEST_SCALE);
  return (
    <>
      <Box style={styles.buttons}>
        <IconButton icon="add" label={t("zoomIn")} onPress={() => onZoom(1)} />
        <IconButton icon="remove" label={t("zoomOut")} onPress={() => onZoom(-1)} />
        {onFit && <IconButton icon="fit-screen" label={t("fit")} onPress={onFit} />}
      </Box>
      <Box style={[styles.scale, { bottom: overStreets ? FOOT : space.md }]} aria-hidden>
        <Text size="caption" weight="medium">
          {metres < 1000 ? t("metres", { metres }) : t("km", { km: metres / 1000 })}
        </Text>
        <Box style={[styles.bar, { width }]} />
      </Box>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: "absolute",
    top: space.sm,
    right: space.sm,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: color.edge,
    backgroundColor: color.page,
    boxShadow: shadow.floating,
  },
  scale: { position: "absolute", left: space.md, pointerEvents: "none" },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: color.ink },
});
