import { color, tones, type Tone } from "@/constants/theme";

export type InkTone = Tone | "muted" | "onDark";

export function inkOf(tone: InkTone | undefined): string {
  if (tone === undefined) return color.ink;
  return tone === "muted" || tone === "onDark" ? color[tone] : tones[tone].text;
}
