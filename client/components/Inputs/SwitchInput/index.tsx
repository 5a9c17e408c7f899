import type { ReactNode } from "react";
import { Animated, StyleSheet } from "react-native";
import Box from "@/components/Box";
import OptionRow from "@/components/Inputs/parts/option-row";
import type { OnOffProps } from "@/components/Inputs/parts/props";
import { color, radius, shadow } from "@/constants/theme";
import { useEased } from "@/hooks/layout/use-eased";

export default function SwitchInput({ value = false, onChange, ...row }: OnOffProps): ReactNode {
  const translateX = useEased(value).interpolate({ inputRange: [0, 1], outputRange: [0, 18] });
  const mark = (
    <Box style={[styles.track, value && styles.on]}>
      <Animated.View style={[styles.knob, { transform: [{ translateX }] }]} />
    </Box>
  );
  return (
    <OptionRow
      {...row}
      role="switch"
      checked={value}
      onPress={() => onChange(!value)}
      mark={mark}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 44,
    height: 26,
    padding: 2,
    borderWidth: 1,
    borderColor: color.controlEdge,
    borderRadius: radius.full,
    backgroundColor: color.edge,
  },
  on: { borderColor: color.ink, backgroundColor: color.ink },
  knob: {
    width: 20,
    height: 20,
    borderRadius: radius.full,
    backgroundColor: color.page,
    boxShadow: shadow.knob,
  },
});
