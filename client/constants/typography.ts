import { Platform, type TextStyle } from "react-native";

const isWeb = Platform.OS === "web";

// A browser draws the system face until Inter has arrived.
const family = (name: string): string => (isWeb ? `${name}, system-ui, sans-serif` : name);

export const fontFamily = {
  regular: family("Inter_400Regular"),
  medium: family("Inter_500Medium"),
  semibold: family("Inter_600SemiBold"),
  bold: family("Inter_700Bold"),
} as const;

export type Weight = keyof typeof fontFamily;

// Phones scale text by themselves; a browser applies the reader's text size only to rem lengths.
const scalable = (points: number): number => (isWeb ? (`${points / 16}rem` as never) : points);

const role = (fontSize: number, lineHeight: number, weight: Weight): TextStyle => ({
  fontSize: scalable(fontSize),
  lineHeight: scalable(lineHeight),
  fontFamily: fontFamily[weight],
});

export const typeScale = {
  display: role(24, 30, "semibold"),
  title: role(21, 26, "semibold"),
  heading: role(19, 24, "semibold"),
  bar: role(18, 23, "medium"),
  lead: role(16, 21, "regular"),
  body: role(14, 19, "regular"),
  caption: role(12, 16, "regular"),
  // Only for labels under an icon in a bar of fixed width. A phone's own bars do not scale either.
  tab: { fontSize: 12, lineHeight: 16, fontFamily: fontFamily.semibold },
  // Only for count badges, which must stay smaller than the icon that they mark.
  micro: role(10, 13, "bold"),
} as const;

export type TextSize = keyof typeof typeScale;
