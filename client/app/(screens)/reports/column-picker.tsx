import { fieldsOf, maySeeField, type EntityName } from "@tjd/core/reports/catalogue";
import type { ReactNode } from "react";
import type { Control } from "react-hook-form";
import CheckboxGroup from "@/components/Form/CheckboxGroup";
import { t } from "@/locales/en/reports";
import { useUser } from "@/stores/session";
import type { ReportValues } from "./values";

export interface ReportPartProps {
  control: Control<ReportValues>;
  entity: EntityName;
}

export default function ColumnPicker({ control, entity }: ReportPartProps): ReactNode {
  const user = useUser();
  const options = fieldsOf(entity)
    .filter((field) => maySeeField(user, field))
    .map(({ key, label }) => ({ value: key, label }));
  return (
    <CheckboxGroup
      control={control}
      name="fields"
      label={t("form.fields")}
      hint={t("form.fieldsHint")}
      options={options}
      minWidth={136}
    />
  );
}
