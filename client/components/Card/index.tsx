import type { ReactNode } from "react";
import { StyleSheet, type StyleProp, type ViewStyle } from "react-native";
import Row from "@/components/Row";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { Surface, SurfaceTitle } from "@/components/Touchable/surface";
import { color, radius, space, tones, type Tone } from "@/constants/theme";

interface CardProps {
  variant?: "filled" | "outlined";
  tone?: Tone;
  title?: string;
  right?: ReactNode;
  onPress?: () => void;
  /** Names a pressable card that has no title. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

export default function Card({
  variant = "filled",
  tone,
  title,
  right,
  onPress,
  accessibilityLabel,
  style,
  testID,
  children,
}: CardProps): ReactNode {
  const frame = [
    styles.card,
    styles[variant],
    tone && { backgroundColor: tones[tone].wash, borderColor: tones[tone].edge },
    style,
  ];
  if (onPress && !title) {
    return (
      <Touchable
        aria-label={accessibilityLabel}
        onPress={() => onPress()}
        style={frame}
        testID={testID}
      >
        {children}
      </Touchable>
    );
  }
  return (
    <Surface onPress={onPress} style={frame} testID={testID}>
      {title ? (
        <Row justify="between" wrap>
          <SurfaceTitle besideOthers onPress={onPress}>
            <Text
              size={variant === "outlined" ? "heading" : "lead"}
              weight={variant === "outlined" ? "semibold" : "bold"}
              heading={!onPress}
            >
              {title}
            </Text>
          </SurfaceTitle>
          {right}
        </Row>
      ) : null}
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: color.edge },
  filled: {
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: color.card,
  },
  outlined: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.sheet,
    backgroundColor: color.page,
  },
});
