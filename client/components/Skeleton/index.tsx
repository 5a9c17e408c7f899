import { LinearGradient } from "expo-linear-gradient";
import { useEffect, useState, type ReactNode } from "react";
import { Animated, StyleSheet, View } from "react-native";
import Stack from "@/components/Stack";
import { color, gradient, motionMs, radius } from "@/constants/theme";
import { NATIVE_DRIVER } from "@/hooks/use-eased";
import { useOwnWidth } from "@/hooks/use-own-width";
import { useReducedMotion } from "@/hooks/use-reduced-motion";
import { useText } from "@/locales/en/kit";

export interface SkeletonProps {
  count?: number;
  height?: number;
}

export default function Skeleton({ count = 3, height = 88 }: SkeletonProps): ReactNode {
  const t = useText();
  const isStill = useReducedMotion();
  const [width, onLayout] = useOwnWidth();
  const [sweep] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isStill) return;
    const loop = Animated.loop(
      Animated.timing(sweep, {
        toValue: 1,
        duration: motionMs.shimmer,
        useNativeDriver: NATIVE_DRIVER,
      }),
    );
    loop.start();
    return () => loop.stop();
  }, [sweep, isStill]);

  const translateX = sweep.interpolate({ inputRange: [0, 1], outputRange: [-0.4 * width, width] });
  return (
    <Stack onLayout={onLayout} accessible role="progressbar" aria-label={t("loading")}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.block, { height }]}>
          <Animated.View style={[styles.band, { transform: [{ translateX }] }]}>
            <LinearGradient
              colors={[color.track, color.card, color.track]}
              {...gradient.leftToRight}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.block, overflow: "hidden", backgroundColor: color.track },
  band: { width: "40%", height: "100%" },
});
