import type { ReactNode } from "react";
import SegmentedInput from "@/components/Inputs/SegmentedInput";
import { openPath } from "@/device/address";
import { useArea } from "@/hooks/navigation/use-area";
import { useText } from "@/locales/en/shell";
import { setPreferences, type Area } from "@/stores/preferences";
import { useUser } from "@/stores/session";
import { AREA_HOME, hasBothAreas } from "./area-choice";

const AREAS: Area[] = ["driver", "office"];

/** Drive or Office, for someone who may do both. */
export default function AreaSwitch(): ReactNode {
  const t = useText();
  const user = useUser();
  const { area } = useArea();
  if (!hasBothAreas(user)) return null;

  const switchTo = (next: Area): void => {
    if (next === area) return;
    setPreferences(user.id, { area: next });
    openPath(AREA_HOME[next]);
  };
  const options = AREAS.map((value) => ({ value, label: t(`area.${value}`) }));
  return (
    <SegmentedInput
      label={t("area.label")}
      hideLabel
      options={options}
      value={area}
      onChange={switchTo}
    />
  );
}
