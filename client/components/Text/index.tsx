import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { fontFamily, typeScale, type TextSize, type Weight } from "@/constants/typography";
import { styleTable } from "@/utils/style-table";
import BaseText from "./base";
import { inkOf, INKS, type InkTone } from "./ink";
import type { BaseTextProps } from "./props";

export interface TextProps extends BaseTextProps {
  size?: TextSize;
  weight?: Weight;
  tone?: InkTone;
  align?: "left" | "center" | "right";
  lines?: number;
  /** Figures of equal width, for times and weights. */
  numeric?: boolean;
  grow?: boolean;
  /** Announces the text as a heading, of level 2 unless one is given. */
  heading?: boolean | 1 | 2 | 3;
}

export default function Text({
  size = "body",
  weight,
  tone,
  align,
  lines,
  numeric,
  grow,
  heading,
  style,
  ...rest
}: TextProps): ReactNode {
  return (
    <BaseText
      numberOfLines={lines}
      allowFontScaling={size !== "tab"}
      {...(heading && { role: "heading", "aria-level": heading === true ? 2 : heading })}
      style={[
        styles.text,
        styles[size],
        weight && weights[weight],
        tone ? inks[tone] : styles.ink,
        align && aligned[align],
        numeric && styles.numeric,
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

const inks = styleTable(INKS, (color) => ({ color }));
const weights = styleTable(fontFamily, (fontFamily) => ({ fontFamily }));
const aligned = StyleSheet.create({
  left: { textAlign: "left" },
  center: { textAlign: "center" },
  right: { textAlign: "right" },
});
const styles = StyleSheet.create({
  ...typeScale,
  text: { flexShrink: 1, minWidth: 0, maxWidth: "100%" },
  ink: { color: inkOf(undefined) },
  numeric: { fontVariant: ["tabular-nums"] },
  grow: { flex: 1 },
});
