import type { IconName } from "@/components/Icon";
import type { Tone } from "@/constants/theme";
import type { ShownState } from "@/hooks/loads/use-load-check";

export const STATE_LOOKS: Record<ShownState, { tone: Tone; icon: IconName }> = {
  unsent: { tone: "warning", icon: "cloud-off" },
  waiting: { tone: "warning", icon: "hourglass-top" },
  approved: { tone: "success", icon: "check-circle" },
  rejected: { tone: "danger", icon: "cancel" },
  replaced: { tone: "neutral", icon: "history" },
  voided: { tone: "warning", icon: "replay" },
};
