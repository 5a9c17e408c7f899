import { parseWeightKg } from "@tjd/core/fields/numbers";
import { parseItemCount } from "@tjd/core/jobs/fields";
import type { ReactElement } from "react";
import type { Control } from "react-hook-form";
import Columns from "@/components/Columns";
import Field from "@/components/Form/Field";
import Switch from "@/components/Form/Switch";
import Section from "@/components/Section";
import { useText } from "@/locales/en/jobs-office";
import type { JobValues } from "./values";

export default function LoadFields({ control }: { control: Control<JobValues> }): ReactElement {
  const t = useText();
  return (
    <Section title={t("form.load")}>
      <Field control={control} name="loadDesc" label={t("field.loadDesc")} kind="multiline" />
      <Columns gap="md" minWidth={140}>
        <Field
          control={control}
          name="weightKg"
          label={t("field.weightKg")}
          kind="decimal"
          parse={parseWeightKg}
          suffix="kg"
        />
        <Field
          control={control}
          name="expectedItemCount"
          label={t("field.expectedItemCount")}
          kind="integer"
          parse={parseItemCount}
          optional
        />
      </Columns>
      <Switch control={control} name="dangerousGoods" label={t("field.dangerousGoods")} />
    </Section>
  );
}
