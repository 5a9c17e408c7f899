import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Box from "@/components/Box";
import Gradient from "@/components/Gradient";
import Stack from "@/components/Stack";
import { color, radius } from "@/constants/theme";
import { useReducedMotion } from "@/hooks/layout/use-reduced-motion";
import { useText } from "@/locales/en/kit";
import Sweep from "./sweep";

const SHEEN = [color.track, color.card, color.track] as const;

export interface SkeletonProps {
  count?: number;
  height?: number;
}

export default function Skeleton({ count = 3, height = 88 }: SkeletonProps): ReactNode {
  const t = useText();
  const isStill = useReducedMotion();
  return (
    <Stack accessible role="progressbar" aria-label={t("loading")}>
      {Array.from({ length: count }, (_, index) => (
        <Box key={index} style={[styles.block, { height }]}>
          {!isStill && (
            <Sweep>
              <Gradient colors={SHEEN} towards="right" style={styles.band} />
            </Sweep>
          )}
        </Box>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.block, overflow: "hidden", backgroundColor: color.track },
  band: { width: "40%", height: "100%" },
});
