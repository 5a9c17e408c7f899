import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Box from "@/components/Box";
import Group from "@/components/Inputs/parts/group";
import type { ChoiceProps, OptionValue } from "@/components/Inputs/parts/props";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { color, radius, size, space, tones } from "@/constants/theme";

export interface SegmentedInputProps<Value extends OptionValue> extends ChoiceProps<Value> {
  hideLabel?: boolean;
  /** No wider than its labels, for a header or toolbar. */
  compact?: boolean;
}

export default function SegmentedInput<Value extends OptionValue>({
  options,
  value,
  onChange,
  compact,
  ...group
}: SegmentedInputProps<Value>): ReactNode {
  return (
    <Group {...group} role="radiogroup" style={[styles.control, compact && styles.compactControl]}>
      <Box style={[styles.track, compact && styles.slim, Boolean(group.error) && styles.wrong]} />
      {options.map((option, index) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            ref={index === 0 ? group.focusRef : undefined}
            role="radio"
            aria-checked={chosen}
            disabled={group.disabled}
            feedback="fade"
            onPress={() => onChange(option.value)}
            style={[styles.segment, compact ? styles.compactSegment : styles.equal]}
          >
            {chosen && (
              <Box
                style={[
                  styles.thumb,
                  compact && styles.slim,
                  option.tone && { backgroundColor: tones[option.tone].text },
                ]}
              />
            )}
            <Text
              size={compact ? "caption" : "body"}
              weight="semibold"
              align="center"
              tone={chosen ? "onDark" : "neutral"}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Group>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: "row" },
  compactControl: { alignSelf: "flex-start" },
  track: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1,
    borderColor: color.controlEdge,
    borderRadius: radius.full,
    backgroundColor: color.card,
  },
  wrong: { borderWidth: 2, borderColor: color.error },
  thumb: { ...StyleSheet.absoluteFill, borderRadius: radius.full, backgroundColor: color.ink },
  // Looks smaller than the target that it keeps.
  slim: { top: 5, bottom: 5 },
  segment: {
    justifyContent: "center",
    minHeight: size.target,
    minWidth: size.target,
    paddingVertical: space.sm,
    borderRadius: radius.full,
  },
  equal: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.md },
  compactSegment: { paddingHorizontal: space.md },
});
