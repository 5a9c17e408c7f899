import type { ReactNode } from "react";
import SwitchInput from "@/components/Inputs/SwitchInput";
import { useFatigueSettings } from "@/hooks/fatigue/use-fatigue-settings";
import { useText } from "@/locales/en/fatigue";

interface WrittenDiarySwitchProps {
  driverId: string;
  label: string;
  value: boolean;
}

export default function WrittenDiarySwitch({
  driverId,
  ...input
}: WrittenDiarySwitchProps): ReactNode {
  const t = useText();
  const { change, saving } = useFatigueSettings(driverId);
  return (
    <SwitchInput
      {...input}
      hint={t("limits.diaryHint")}
      disabled={saving}
      onChange={(writtenDiary) => change({ writtenDiary })}
    />
  );
}
