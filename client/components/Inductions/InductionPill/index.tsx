import type { AttemptStage, InductionProgress, Validity } from "@tjd/core/inductions/progress";
import type { ReactNode } from "react";
import Pill, { type PillProps } from "@/components/Pill";
import type { Tone } from "@/constants/theme";
import { t } from "@/locales/en/inductions";

const VALIDITY_TONES: Record<Validity, Tone> = {
  missing: "warning",
  redo: "warning",
  current: "success",
  due: "warning",
  expired: "danger",
};
const STAGE_TONES: Record<AttemptStage, Tone> = {
  marking: "neutral",
  failed: "danger",
  pending: "warning",
  files_rejected: "danger",
  rejected: "danger",
  approved: "success",
  outdated: "warning",
  withdrawn: "neutral",
};

export const stageLook = (stage: AttemptStage): PillProps => ({
  label: t(`stage.${stage}`),
  tone: STAGE_TONES[stage],
});

export const validityLook = (validity: Validity): PillProps => ({
  label: t(`validity.${validity}`),
  tone: VALIDITY_TONES[validity],
});

/** While an approval holds it leads; otherwise the attempt under way says more. */
export function progressLook({ validity, underWay }: InductionProgress): PillProps {
  if (underWay && (validity === "missing" || validity === "redo")) return stageLook(underWay);
  return validityLook(validity);
}

export default function InductionPill({ progress }: { progress: InductionProgress }): ReactNode {
  return <Pill {...progressLook(progress)} />;
}
