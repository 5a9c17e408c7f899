import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import CountBadge from "@/components/CountBadge";
import Icon, { type IconName } from "@/components/Icon";
import type { InkTone } from "@/components/Text/ink";
import Touchable from "@/components/Touchable";
import { color, radius, size } from "@/constants/theme";
import { useBusyAction } from "@/hooks/input/use-busy-action";
import { useQueuePause } from "@/hooks/input/use-queue-pause";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  /** For one that saves or removes something, unlike Back or a stepper. */
  single?: boolean;
  badge?: number;
  outlined?: boolean;
  disabled?: boolean;
  tone?: InkTone;
}

export default function IconButton({
  icon,
  label,
  onPress,
  single,
  badge,
  outlined,
  disabled,
  tone,
}: IconButtonProps): ReactNode {
  const [, run] = useBusyAction(onPress);
  // Those with one icon are the rows of a list, which close up when one goes.
  const isPaused = useQueuePause(single ? icon : undefined);
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      aria-disabled={isPaused || undefined}
      onPress={isPaused ? undefined : run}
      single={single}
      feedback={tone === "onDark" ? "fade" : "wash"}
      style={[styles.button, outlined && styles.outlined, disabled && styles.disabled]}
    >
      <Icon name={icon} tone={tone} />
      <CountBadge count={badge} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
  outlined: { borderWidth: 1, borderColor: color.edge, backgroundColor: color.page },
  disabled: { opacity: 0.35 },
  badge: { position: "absolute", top: 3, right: 0 },
});
