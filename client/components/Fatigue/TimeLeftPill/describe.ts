import type { FatigueStatus } from "@tjd/core/contracts/fatigue";
import type { GaugeLevel } from "@tjd/core/fatigue/gauge";
import { formatDuration } from "@tjd/core/time/format";
import type { Tone } from "@/constants/theme";
import { t } from "@/locales/en/fatigue";

const LEVEL_TONE: Record<GaugeLevel, Tone> = {
  ok: "brand",
  unknown: "neutral",
  warning: "warning",
  limit: "danger",
};

export type TimeLeft = Pick<FatigueStatus, "level" | "workLeftMin" | "silent">;

/** A driver's time left in a few words. A silent phone is never shown as all clear. */
export function describeTimeLeft({ level, workLeftMin, silent }: TimeLeft): {
  label: string;
  tone: Tone;
} {
  const time = formatDuration(workLeftMin);
  const tone = LEVEL_TONE[silent && level === "ok" ? "unknown" : level];
  if (level === "limit")
    return { tone, label: silent ? t("timeLeft.silentLimit") : t("level.limit") };
  if (silent) return { tone, label: t("timeLeft.silent", { time }) };
  return { tone, label: t(level === "unknown" ? "timeLeft.unknown" : "timeLeft.left", { time }) };
}
