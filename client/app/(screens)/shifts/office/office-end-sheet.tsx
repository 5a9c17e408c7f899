import { shiftsApi, type ShiftDetail } from "@tjd/core/contracts/shifts";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import Button from "@/components/Button";
import FormError from "@/components/Form/FormError";
import Sheet from "@/components/Sheet";
import EnteredEndFields, { type EndValues } from "@/components/Shifts/EnteredEndFields";
import Text from "@/components/Text";
import { useSubmit } from "@/hooks/forms/use-submit";
import { useHasLeft } from "@/hooks/navigation/use-late-failure";
import { writeToServer } from "@/hooks/server/writes";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/shifts-office";
import { closeOrAsk } from "@/stores/questions";
import { toast } from "@/stores/toast";

interface OfficeEndSheetProps {
  shift: ShiftDetail;
  onClose: () => void;
}

export default function OfficeEndSheet({ shift, onClose }: OfficeEndSheetProps): ReactElement {
  const t = useText();
  const hasLeft = useHasLeft();
  const { dateTime } = useTimeText();
  const [previousEndAt] = useState(shift.endAt);
  const form = useForm<EndValues>({
    defaultValues: { endAt: shift.endAt, reason: null },
  });
  const { control } = form;
  const { isDirty } = form.formState;
  const title = t(previousEndAt ? "shift.correct" : "shift.end");

  async function save({ endAt, reason }: EndValues): Promise<void> {
    if (!endAt || !reason) return;
    const body = { endAt, reason, previousEndAt };
    await writeToServer(shiftsApi.end, { params: { id: shift.id }, body });
    toast.success(t("shift.endSaved"));
    if (!hasLeft()) onClose();
  }
  const { submit, busy, error } = useSubmit(form, save, { title, key: `shift-end:${shift.id}` });

  return (
    <Sheet
      open
      title={title}
      onClose={() => closeOrAsk(isDirty, onClose)}
      footer={
        <>
          <FormError error={error} />
          <Button label={t("shift.save")} busy={busy} onPress={submit} />
        </>
      }
    >
      <Text>{t("shift.endMeans")}</Text>
      <EnteredEndFields
        control={control}
        startAt={shift.startAt}
        hint={
          shift.lastJobStepAt
            ? t("shift.lastActivity", { when: dateTime(shift.lastJobStepAt) })
            : undefined
        }
      />
    </Sheet>
  );
}
