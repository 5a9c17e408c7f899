import { FLAG_LEVEL, type Flag, type FlagLevel } from "@tjd/core/scheduler/flags";
import type { IconName } from "@/components/Icon";
import type { Tone } from "@/constants/theme";

interface FlagLook {
  tone: Tone;
  icon: IconName;
}

const LOOKS: Record<FlagLevel, FlagLook> = {
  red: { tone: "danger", icon: "error" },
  amber: { tone: "warning", icon: "warning" },
  grey: { tone: "neutral", icon: "help" },
};

export const lookOf = (flag: Flag): FlagLook => LOOKS[FLAG_LEVEL[flag.kind]];
