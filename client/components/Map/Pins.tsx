import { Fragment } from "react";
import { StyleSheet } from "react-native";
import Box from "@/components/Box";
import Icon from "@/components/Icon";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { color, radius, shadow, size, space, tones } from "@/constants/theme";
import { PIN_SIZE } from "./layout";
import type { Pin } from "./place-pins";
import type { MapMarker } from "./types";

interface PinsProps {
  pins: readonly Pin[];
  selectedId: string | null;
  onPress(markers: MapMarker[]): void;
}

export default function Pins({ pins, selectedId, onPress }: PinsProps) {
  return pins.map(({ x, y, items, title, detail, tone, labelBox }) => {
    const [first] = items;
    const selected = first.id === selectedId;
    return (
      <Fragment key={first.id}>
        {labelBox && (
          <Box
            aria-hidden
            style={[
              styles.label,
              selected && styles.selectedLabel,
              { left: labelBox.x, top: labelBox.y, width: labelBox.width },
            ]}
          >
            <Text size="caption" weight="semibold" lines={1} align="center">
              {title}
            </Text>
            {detail ? (
              <Text size="caption" tone="muted" lines={1} align="center">
                {detail}
              </Text>
            ) : null}
          </Box>
        )}
        <Touchable
          feedback="fade"
          aria-label={detail ? `${title}, ${detail}` : title}
          onPress={() => onPress(items)}
          style={[
            styles.target,
            { left: x - size.target / 2, top: y - size.target / 2 },
            selected && { backgroundColor: tones[tone].fill },
          ]}
        >
          <Box
            style={[
              styles.pin,
              { backgroundColor: tones[tone].text },
              tone === "neutral" && styles.grey,
            ]}
          >
            {items.length > 1 ? (
              <Text size="tab" weight="bold" tone="onDark">
                {items.length}
              </Text>
            ) : (
              <Icon name={first.icon} size={size.tinyIcon} tone="onDark" />
            )}
          </Box>
        </Touchable>
      </Fragment>
    );
  });
}

const styles = StyleSheet.create({
  target: {
    position: "absolute",
    width: size.target,
    height: size.target,
    borderRadius: radius.full,
    alignItems: "center",
    justifyContent: "center",
  },
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    borderRadius: radius.full,
    borderWidth: 2,
    borderColor: color.page,
    alignItems: "center",
    justifyContent: "center",
    boxShadow: shadow.knob,
  },
  grey: { backgroundColor: tones.neutral.mark },
  label: {
    position: "absolute",
    padding: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: color.edge,
    backgroundColor: color.page,
    boxShadow: shadow.floating,
    pointerEvents: "none",
  },
  selectedLabel: { borderColor: color.ink },
});
