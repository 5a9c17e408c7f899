import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, type View } from "react-native";
import Gradient from "@/components/Gradient";
import Icon, { type IconName } from "@/components/Icon";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { color, gradient, radius, size as sizes, space } from "@/constants/theme";
import { useTextScale } from "@/device/display/text-scale";
import { useBusyAction } from "@/hooks/input/use-busy-action";
import { useQueuePause } from "@/hooks/input/use-queue-pause";

const LARGEST_WITH_ICON = 1.4;

const LABEL_TONE = {
  primary: undefined,
  secondary: undefined,
  danger: "onDark",
  quiet: "brand",
} as const;

export interface Action {
  label: string;
  icon?: IconName;
  onPress: () => unknown;
}

export interface ButtonProps extends Action {
  variant?: keyof typeof LABEL_TONE;
  size?: "small" | "regular" | "large";
  busy?: boolean;
  disabled?: boolean;
  /** No wider than its label, in a column that would stretch it. */
  fit?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
  /** Takes the keyboard's focus as it appears, in place of a control that has just gone. */
  takesFocus?: boolean;
  /** Names the queue or list whose item it decides. It takes no press just after that has moved. */
  queue?: string;
  accessibilityLabel?: string;
  testID?: string;
}

const focus = (view: View | null): void => view?.focus();

export default function Button({
  label,
  icon,
  onPress,
  variant = "primary",
  size = "regular",
  busy,
  disabled,
  fit,
  grow,
  takesFocus,
  queue,
  accessibilityLabel,
  testID,
}: ButtonProps): ReactNode {
  const [running, run] = useBusyAction(onPress);
  const isPaused = useQueuePause(queue);
  // Large text needs all of a shared row's width.
  const isTight = useTextScale() > LARGEST_WITH_ICON && grow;
  const isBusy = busy || running;
  const isOff = isBusy || disabled;
  const tone = isOff ? "muted" : LABEL_TONE[variant];
  return (
    <Touchable
      // Staying enabled while its own action runs keeps the keyboard's focus on the button.
      disabled={busy || disabled}
      aria-busy={isBusy}
      aria-label={accessibilityLabel}
      testID={testID}
      ref={takesFocus ? focus : undefined}
      aria-disabled={isPaused || undefined}
      onPress={isPaused ? undefined : run}
      single
      feedback={isOff || variant === "primary" || variant === "danger" ? "fade" : "wash"}
      style={[
        styles.button,
        styles[size],
        styles[variant],
        isOff && variant !== "quiet" && styles.off,
        fit && styles.fit,
        grow && styles.grow,
        isTight && styles.tight,
      ]}
    >
      {variant === "primary" && !isOff && (
        <Gradient colors={gradient.button} towards="right" style={styles.gradient} />
      )}
      {isBusy ? (
        <ActivityIndicator aria-hidden color={color.focus} />
      ) : (
        icon && !isTight && <Icon name={icon} size={sizes.smallIcon} tone={tone} />
      )}
      <Text size={size === "large" ? "lead" : "body"} weight="bold" tone={tone} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    maxWidth: "100%",
    paddingVertical: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.button,
  },
  small: { minHeight: sizes.target, paddingHorizontal: space.md },
  regular: { minHeight: sizes.button },
  large: { minHeight: sizes.driverAction },
  primary: { backgroundColor: gradient.button[0] },
  secondary: { borderWidth: 1, borderColor: color.focus, backgroundColor: color.page },
  danger: { backgroundColor: color.dangerFill },
  quiet: { paddingHorizontal: space.sm },
  off: { backgroundColor: color.track, borderColor: color.track },
  fit: { alignSelf: "flex-start" },
  grow: { flex: 1 },
  tight: { paddingHorizontal: space.xs },
  gradient: { ...StyleSheet.absoluteFill, borderRadius: radius.button },
});
