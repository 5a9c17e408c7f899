import { parseReason } from "@tjd/core/fields/text";
import { ASK_WHEN_WORK_BEGAN_AFTER } from "@tjd/core/shifts/work-start";
import { DAY, MINUTE } from "@tjd/core/time/units";
import type { ReactElement } from "react";
import { useWatch, type Control } from "react-hook-form";
import Button from "@/components/Button";
import { useBinding } from "@/components/Form/binding";
import DateTimeField from "@/components/Form/DateTimeField";
import Field from "@/components/Form/Field";
import IconText from "@/components/IconText";
import RadioInput from "@/components/Inputs/RadioInput";
import Row from "@/components/Row";
import { now as clockNow, nowIso } from "@/device/clock";
import { useNow } from "@/hooks/time/use-now";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/shifts";
import type { StartValues } from "./start-values";
import { choiceOf, type WorkBegan } from "./work-start-values";

interface WorkStartProps {
  control: Control<StartValues>;
  /** Changing vehicle, so earlier work is already on record. */
  onShift: boolean;
}

/**
 * Checking the truck is work, so the clock runs from when the checklist was opened, or before.
 * One that has been open a while may have been left, and only its driver knows.
 */
export default function WorkStart({ control, onShift }: WorkStartProps): ReactElement {
  const t = useText();
  const { time } = useTimeText();
  const now = useNow(MINUTE);
  const [openedAt, workBegan, workStartAt] = useWatch({
    control,
    name: ["openedAt", "workBegan", "workStartAt"],
  });
  const isOld = (at: string): boolean => now - Date.parse(at) > ASK_WHEN_WORK_BEGAN_AFTER;
  const choice = isOld(workBegan?.at ?? openedAt) ? null : choiceOf({ workBegan, workStartAt });
  const answer = useBinding({ control, name: "workBegan" }, (given) =>
    isOld(given?.at ?? openedAt) ? t("checklist.workBeganNeeded") : undefined,
  );
  const choose = (chosen: WorkBegan | null): void =>
    answer.onChange({ choice: chosen, at: nowIso() });

  function problemWith(at: string): string | undefined {
    if (Date.parse(at) > clockNow()) return t("checklist.workStartAhead");
    return Date.parse(openedAt) - Date.parse(at) > DAY
      ? t("checklist.workStartTooEarly")
      : undefined;
  }

  return (
    <>
      {isOld(openedAt) && (
        <RadioInput
          {...answer}
          label={t("checklist.workBegan")}
          hint={t(onShift ? "checklist.workBeganOnShift" : "checklist.workBeganHint")}
          options={[
            { value: "opened", label: t("checklist.beganOpened", { time: time(openedAt) }) },
            { value: "now", label: t("checklist.beganNow") },
            { value: "other", label: t("checklist.beganOther") },
          ]}
          value={choice}
          onChange={choose}
        />
      )}
      {!isOld(openedAt) && !onShift && choice === "opened" && (
        <Row justify="between" wrap>
          <IconText icon="schedule">
            {t("checklist.workStarted", { time: time(openedAt) })}
          </IconText>
          <Button
            variant="quiet"
            size="small"
            label={t("checklist.startedEarlier")}
            onPress={() => choose("other")}
            fit
          />
        </Row>
      )}
      {choice === "other" && (
        <DateTimeField
          control={control}
          name="workStartAt"
          label={t("checklist.workStartAt")}
          validate={(at) => at && problemWith(at)}
          optional={!isOld(openedAt)}
        />
      )}
      {choice === "other" && Boolean(workStartAt) && (
        <Field
          control={control}
          name="workStartReason"
          label={t("checklist.workStartReason")}
          hint={t("end.amends")}
          parse={parseReason}
        />
      )}
    </>
  );
}
