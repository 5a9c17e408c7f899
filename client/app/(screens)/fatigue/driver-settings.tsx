import type { DriverLog } from "@tjd/core/contracts/fatigue";
import type { Zone } from "@tjd/core/time/zones";
import type { ReactNode } from "react";
import SelectInput from "@/components/Inputs/SelectInput";
import Section from "@/components/Section";
import WrittenDiarySwitch from "@/components/WrittenDiarySwitch";
import { useFatigueSettings } from "@/hooks/use-fatigue-settings";
import { useText } from "@/locales/en/fatigue-office";
import { ZONE_OPTIONS } from "@/utils/options";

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
