import type { CheckState } from "@tjd/core/loads/states";
import type { IconName } from "@/components/Icon";
import type { Tone } from "@/constants/theme";

/** "unsent" is a waiting check that is still in the outbox. */
export type ShownState = CheckState | "unsent";

export const STATE_LOOKS: Record<ShownState, { tone: Tone; icon: IconName }> = {
  unsent: { tone: "warning", icon: "cloud-off" },
  waiting: { tone: "warning", icon: "hourglass-top" },
  approved: { tone: "success", icon: "check-circle" },
  rejected: { tone: "danger", icon: "cancel" },
  replaced: { tone: "neutral", icon: "history" },
  voided: { tone: "warning", icon: "replay" },
};
