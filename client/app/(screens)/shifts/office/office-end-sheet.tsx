import { shiftsApi, type ShiftDetail, type ShiftEnd } from "@tjd/core/contracts/shifts";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import Button from "@/components/Button";
import FormError from "@/components/Form/FormError";
import Sheet from "@/components/Sheet";
import EnteredEndFields, { type EndValues } from "@/components/Shifts/EnteredEndFields";
import Text from "@/components/Text";
import { useWriteState, writeToServer } from "@/hooks/server/writes";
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
  const { dateTime } = useTimeText();
  const [previousEndAt] = useState(shift.endAt);
  const { control, handleSubmit, formState } = useForm<EndValues>({
    defaultValues: { endAt: shift.endAt, reason: null },
  });
  const { isDirty } = formState;
  const save = useWriteState((body: ShiftEnd) =>
    writeToServer(shiftsApi.end, { params: { id: shift.id }, body }),
  );

  const submit = handleSubmit(({ endAt, reason }) => {
    if (!endAt || !reason) return;
    const onSuccess = (): void => {
      toast.success(t("shift.endSaved"));
      onClose();
    };
    save.mutate({ endAt, reason, previousEndAt }, { onSuccess });
  });

  return (
    <Sheet
      open
      title={t(previousEndAt ? "shift.correct" : "shift.end")}
      onClose={() => closeOrAsk(isDirty, onClose)}
      footer={
        <>
          <FormError error={save.error} />
          <Button label={t("shift.save")} busy={save.isPending} onPress={submit} />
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
