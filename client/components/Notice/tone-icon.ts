import type { IconName } from "@/components/Icon";
import type { Tone } from "@/constants/theme";

export const TONE_ICON: Record<Tone, IconName> = {
  neutral: "info",
  info: "info",
  brand: "info",
  success: "check-circle",
  warning: "warning",
  danger: "error",
};
