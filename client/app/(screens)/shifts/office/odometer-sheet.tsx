import { shiftsApi, type Shift } from "@tjd/core/contracts/shifts";
import { formatKm } from "@tjd/core/fields/numbers";
import { parseReason } from "@tjd/core/fields/text";
import { READING_FIELDS } from "@tjd/core/shifts/readings";
import { ODOMETER_FLAGS, queriedReading, type OdometerFlag } from "@tjd/core/shifts/states";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import Button from "@/components/Button";
import Field from "@/components/Form/Field";
import FormError from "@/components/Form/FormError";
import RadioGroup from "@/components/Form/RadioGroup";
import Sheet from "@/components/Sheet";
import OdometerField from "@/components/Shifts/OdometerField";
import { useSubmit } from "@/hooks/forms/use-submit";
import { useHasLeft } from "@/hooks/navigation/use-late-failure";
import { writeToServer } from "@/hooks/server/writes";
import { useText } from "@/locales/en/shifts-office";
import { closeOrAsk } from "@/stores/questions";
import { toast } from "@/stores/toast";

interface OdometerSheetProps {
  shift: Shift;
  reading: OdometerFlag;
  onClose: () => void;
}

interface Values {
  reading: OdometerFlag;
  correctedKm: number | null;
  reason: string | null;
}

export default function OdometerSheet({
  shift,
  reading,
  onClose,
}: OdometerSheetProps): ReactElement {
  const t = useText();
  const hasLeft = useHasLeft();
  const [seen] = useState(shift);
  const form = useForm<Values>({ defaultValues: { reading, correctedKm: null, reason: null } });
  const {
    control,
    formState: { isDirty },
  } = form;
  async function save({ correctedKm, reason, ...chosen }: Values): Promise<void> {
    if (correctedKm === null || !reason) return;
    const previousKm = queriedReading(seen, chosen.reading);
    await writeToServer(shiftsApi.reviewOdometer, {
      body: { ...chosen, shiftId: seen.id, confirmed: false, correctedKm, reason, previousKm },
    });
    toast.success(t("odometer.saved"));
    if (!hasLeft()) onClose();
  }
  const formName = { title: t("odometer.correct"), key: `odometer:${seen.id}:${reading}` };
  const { submit, busy, error } = useSubmit(form, save, formName);

  return (
    <Sheet
      open
      title={t("odometer.correct")}
      onClose={() => closeOrAsk(isDirty, onClose)}
      footer={
        <>
          <FormError error={error} />
          <Button label={t("shift.save")} busy={busy} onPress={submit} />
        </>
      }
    >
      <RadioGroup
        control={control}
        name="reading"
        label={t("odometer.which")}
        options={ODOMETER_FLAGS.filter((value) => seen[READING_FIELDS[value]] !== null).map(
          (value) => ({
            value,
            label: `${t(`shift.${READING_FIELDS[value]}`)}: ${formatKm(queriedReading(seen, value))}`,
          }),
        )}
      />
      <OdometerField
        control={control}
        name="correctedKm"
        label={t("odometer.right")}
        vehicleId={seen.vehicleId}
      />
      <Field
        control={control}
        name="reason"
        label={t("odometer.reason")}
        hint={t("odometer.kept")}
        kind="multiline"
        parse={parseReason}
      />
    </Sheet>
  );
}
