import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Box from "@/components/Box";
import Row from "@/components/Row";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { color, radius, tones, type Tone } from "@/constants/theme";
import { clamp } from "@/utils/clamp";

interface MeterProps {
  label: string;
  value: number;
  max: number;
  tone?: Tone;
  status?: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
}

export default function Meter({
  label,
  value,
  max,
  tone = "brand",
  status,
  hideLabel,
}: MeterProps): ReactNode {
  const percent = max > 0 ? Math.round(100 * clamp(value / max, 0, 1)) : 0;
  return (
    <Stack gap="xs">
      {(!hideLabel || Boolean(status)) && (
        <Row justify={hideLabel ? "end" : "between"} wrap>
          {!hideLabel && <Text tone="neutral">{label}</Text>}
          {status ? (
            <Text weight="semibold" tone={tone} numeric>
              {status}
            </Text>
          ) : null}
        </Row>
      )}
      <Box
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        aria-valuetext={status}
        style={styles.track}
      >
        <Box style={[styles.bar, { width: `${percent}%`, backgroundColor: tones[tone].mark }]} />
      </Box>
    </Stack>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.full, overflow: "hidden", backgroundColor: color.track },
  bar: { height: "100%", borderRadius: radius.full },
});
