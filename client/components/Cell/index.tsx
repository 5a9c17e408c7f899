import type { ReactNode } from "react";
import Text, { type TextProps } from "@/components/Text";

export const isBlank = (value: ReactNode): boolean =>
  value === undefined || value === null || value === false || value === "";

/** Draws a string or number as text, and anything else as it is. */
export default function Cell({ children, ...text }: TextProps): ReactNode {
  if (isBlank(children)) return null;
  return typeof children === "object" ? children : <Text {...text}>{children}</Text>;
}
