import type { DriverLog } from "@tjd/core/contracts/fatigue";
import type { Zone } from "@tjd/core/time/zones";
import type { ReactNode } from "react";
import WrittenDiarySwitch from "@/components/Fatigue/WrittenDiarySwitch";
import { ZONE_OPTIONS } from "@/components/Inputs/options";
import SelectInput from "@/components/Inputs/SelectInput";
import Section from "@/components/Section";
import { useFatigueSettings } from "@/hooks/fatigue/use-fatigue-settings";
import { useText } from "@/locales/en/fatigue-office";

const FIRM = "firm";

export default function DriverSettings({ log }: { log: DriverLog }): ReactNode {
  const t = useText();
  const { driverId } = log.standing;
  const { change, saving } = useFatigueSettings(driverId);
  return (
    <Section title={t("driver.settings")}>
      <SelectInput<Zone | typeof FIRM>
        label={t("driver.base")}
        hint={t("driver.baseHint")}
        disabled={saving}
        value={log.baseZone ?? FIRM}
        onChange={(zone) => change({ baseZone: zone === FIRM ? null : zone })}
        options={[{ value: FIRM, label: t("driver.firmZone") }, ...ZONE_OPTIONS]}
      />
      <WrittenDiarySwitch
        driverId={driverId}
        label={t("driver.diary")}
        value={log.fatigue.writtenDiary}
      />
    </Section>
  );
}
