import { formatNumber, parseOdometerKm } from "@tjd/core/fields/numbers";
import type { ReactElement } from "react";
import type { Control, FieldValues, Path } from "react-hook-form";
import Field from "@/components/Form/Field";
import { useText } from "@/locales/en/shifts";
import { useFirm } from "@/stores/workset";

interface OdometerFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  label: string;
  /** Whose last reading to show under the field. */
  vehicleId?: string | null;
  optional?: boolean;
}

export default function OdometerField<Values extends FieldValues>({
  vehicleId,
  control,
  ...field
}: OdometerFieldProps<Values>): ReactElement {
  const t = useText();
  const last = useFirm((firm) => firm.vehicles.find(({ id }) => id === vehicleId)?.odometerKm);
  return (
    <Field<FieldValues, string>
      {...field}
      control={control as Control<FieldValues>}
      kind="integer"
      suffix="km"
      parse={parseOdometerKm}
      format={formatNumber}
      hint={last ? t("checklist.lastReading", { km: formatNumber(last) }) : undefined}
    />
  );
}
