import { DAY } from "@tjd/core/time/units";
import { useState, type ReactElement } from "react";
import { useWatch, type Control } from "react-hook-form";
import Button from "@/components/Button";
import DateTimeField from "@/components/Form/DateTimeField";
import IconText from "@/components/IconText";
import Row from "@/components/Row";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/shifts";
import type { StartValues } from "./start-values";

/** Checking the truck is work, so the clock runs from when the checklist was opened, or before. */
export default function WorkStart({ control }: { control: Control<StartValues> }): ReactElement {
  const t = useText();
  const { time } = useTimeText();
  const [openedAt, workStartAt] = useWatch({ control, name: ["openedAt", "workStartAt"] });
  const [isEarlier, setEarlier] = useState(false);

  function problemWith(at: string): string | undefined {
    const before = Date.parse(openedAt) - Date.parse(at);
    if (before < 0) return t("checklist.workStartLater", { time: time(openedAt) });
    return before > DAY ? t("checklist.workStartTooEarly") : undefined;
  }

  if (isEarlier || workStartAt) {
    return (
      <DateTimeField
        control={control}
        name="workStartAt"
        label={t("checklist.workStartAt")}
        validate={(at) => at && problemWith(at)}
        optional
      />
    );
  }
  return (
    <Row justify="between" wrap>
      <IconText icon="schedule">{t("checklist.workStarted", { time: time(openedAt) })}</IconText>
      <Button
        variant="quiet"
        size="small"
        label={t("checklist.startedEarlier")}
        onPress={() => setEarlier(true)}
        fit
      />
    </Row>
  );
}
