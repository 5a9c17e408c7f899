import { fatigueApi, type FatigueLimits } from "@tjd/core/contracts/fatigue";
import { areLooserThanStandard, LIMIT_FIELDS, limitParser } from "@tjd/core/fatigue/company-limits";
import { STANDARD_LIMITS, type CompanyLimits } from "@tjd/core/fatigue/rules";
import { formatDuration } from "@tjd/core/time/format";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import Button from "@/components/Button";
import Field from "@/components/Form/Field";
import FormError from "@/components/Form/FormError";
import Switch from "@/components/Form/Switch";
import Grid from "@/components/Grid";
import Notice from "@/components/Notice";
import Stack from "@/components/Stack";
import { useSubmit } from "@/hooks/forms/use-submit";
import { writeToServer } from "@/hooks/server/writes";
import { t as shared } from "@/locales/en/fatigue";
import { useText } from "@/locales/en/fatigue-office";
import { toast } from "@/stores/toast";

interface Values extends CompanyLimits {
  reason: string | null;
  version: number;
}

const valuesOf = ({ changes, version }: FatigueLimits): Values => ({
  ...(changes[0]?.limits ?? STANDARD_LIMITS),
  reason: null,
  version,
});

export default function LimitsForm({ limits }: { limits: FatigueLimits }): ReactNode {
  const t = useText();
  // Someone else's change shows in the fields that have not been edited here.
  const form = useForm<Values>({
    values: valuesOf(limits),
    resetOptions: { keepDirtyValues: true },
  });
  const { control } = form;
  const formName = { title: t("limits.save"), key: "fatigue-limits" };
  const { submit, busy, error } = useSubmit(
    form,
    async (values) => {
      const body = { ...values, reason: values.reason ?? "" };
      const saved = await writeToServer(fatigueApi.editLimits, { body });
      form.reset(valuesOf(saved), { keepDirtyValues: false });
      toast.success(t("limits.saved"));
    },
    formName,
  );
  const isLooser = useWatch({
    control,
    compute: (values: Values) => areLooserThanStandard(values),
  });

  function fillInStandard(): void {
    for (const field of [...LIMIT_FIELDS, "rolling24h"] as const) {
      form.setValue(field, STANDARD_LIMITS[field], { shouldDirty: true, shouldValidate: true });
    }
  }

  return (
    <Stack>
      <Grid minWidth={260}>
        {LIMIT_FIELDS.map((field) => (
          <Field
            key={field}
            control={control}
            name={field}
            label={t(`limits.field.${field}`)}
            hint={t("limits.standard", { time: formatDuration(STANDARD_LIMITS[field]) })}
            parse={limitParser(field)}
            format={formatDuration}
          />
        ))}
      </Grid>
      <Switch
        control={control}
        name="rolling24h"
        label={t("limits.rolling")}
        hint={t("limits.rollingHint")}
      />
      {isLooser && (
        <Notice tone="warning" title={shared("limits.custom")} message={t("limits.looser")} />
      )}
      <Field
        control={control}
        name="reason"
        kind="multiline"
        label={t("limits.reason")}
        optional={!isLooser}
      />
      <FormError error={error} />
      <Button label={t("limits.save")} busy={busy} onPress={submit} />
      <Button variant="quiet" label={t("limits.reset")} onPress={fillInStandard} />
    </Stack>
  );
}
