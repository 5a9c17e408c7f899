import { color, tones, type Tone } from "@/constants/theme";

export type InkTone = Tone | "muted" | "onDark";

export const INKS = {
  ...Object.fromEntries(Object.entries(tones).map(([tone, { text }]) => [tone, text])),
  muted: color.muted,
  onDark: color.onDark,
} as Record<InkTone, string>;

export function inkOf(tone: InkTone | undefined): string {
  return tone ? INKS[tone] : color.ink;
}
