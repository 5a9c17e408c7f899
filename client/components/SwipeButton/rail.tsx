import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { useCallback, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Swipe from "rn-swipe-button";
import Gradient from "@/components/Gradient";
import Icon from "@/components/Icon";
import Text from "@/components/Text";
import { pressHandler } from "@/components/Touchable/second-press";
import { color, gradient, radius, size, space } from "@/constants/theme";
import { useBusyAction } from "@/hooks/input/use-busy-action";
import { useStableCallback } from "@/hooks/input/use-stable-callback";
import type { RailProps } from "./rail-props";

const Arrow = () => <Icon name="arrow-forward" size={size.smallIcon} />;

export default function Rail({ label, disabled, onSwipe, onTap }: RailProps): ReactNode {
  const [busy, run] = useBusyAction(onSwipe);
  const isOff = disabled || busy;
  // Any new prop makes the library forget a swipe that is under way, so none changes needlessly.
  const swiped = useStableCallback(() => {
    void notificationAsync(NotificationFeedbackType.Success);
    run();
  });
  const tapped = useStableCallback(pressHandler(onTap, true));
  const title = useCallback(
    () => (
      <Text
        size="lead"
        weight="semibold"
        align="center"
        lines={2}
        maxFontSizeMultiplier={1.4}
        tone={isOff ? "muted" : undefined}
        style={styles.label}
      >
        {label}
      </Text>
    ),
    [isOff, label],
  );
  // The library hands props it does not know to its touchable, though its types leave them out.
  const tapRoute = { onPress: isOff ? undefined : tapped, accessibilityHint: undefined };
  return (
    <View style={styles.rail}>
      {!isOff && (
        <Gradient colors={gradient.rail} towards="right" style={StyleSheet.absoluteFill} />
      )}
      <Swipe
        {...tapRoute}
        title={label}
        titleComponent={title}
        disabled={isOff}
        height={size.driverAction}
        swipeSuccessThreshold={70}
        shouldResetAfterSuccess
        resetAfterSuccessAnimDelay={300}
        onSwipeSuccess={swiped}
        thumbIconComponent={Arrow}
        thumbIconBackgroundColor={color.page}
        thumbIconBorderColor={color.page}
        disabledThumbIconBackgroundColor={color.card}
        disabledThumbIconBorderColor={color.edge}
        railBackgroundColor={color.clear}
        disabledRailBackgroundColor={color.clear}
        railBorderColor={color.clear}
        railFillBackgroundColor={color.ink}
        railFillBorderColor={color.ink}
        containerStyles={styles.container}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { borderRadius: radius.full, overflow: "hidden", backgroundColor: color.track },
  container: { margin: 0 },
  label: { paddingHorizontal: size.driverAction + space.sm },
});
