import { jobsApi, type Job } from "@tjd/core/contracts/jobs";
import { parseReason } from "@tjd/core/fields/text";
import type { ReactElement } from "react";
import Button from "@/components/Button";
import Field from "@/components/Form/Field";
import FormError from "@/components/Form/FormError";
import NewerValues from "@/components/NewerValues";
import Sheet from "@/components/Sheet";
import { useEdit } from "@/hooks/forms/use-edit";
import { useSubmit } from "@/hooks/forms/use-submit";
import { useHasLeft } from "@/hooks/navigation/use-late-failure";
import { writeToServer } from "@/hooks/server/writes";
import { useText } from "@/locales/en/jobs-office";
import { closeOrAsk } from "@/stores/questions";

interface PricingValues {
  pricingNotes: string | null;
  reason: string;
}

interface PricingSheetProps {
  job: Job;
  onClose: () => void;
}

const valuesOf = (job: Job): PricingValues => ({
  pricingNotes: job.pricingNotes || null,
  reason: "",
});

/** The one edit that a finished job takes. */
export default function PricingSheet({ job, onClose }: PricingSheetProps): ReactElement {
  const t = useText();
  const hasLeft = useHasLeft();
  const { form, base, overtaken, guard } = useEdit(job, valuesOf);
  const { isDirty } = form.formState;
  async function save({ pricingNotes, reason }: PricingValues): Promise<void> {
    const body = { pricingNotes: pricingNotes ?? "", reason, version: base.version };
    await guard(() => writeToServer(jobsApi.edit, { params: { id: job.id }, body }));
    if (!hasLeft()) onClose();
  }
  const formName = { title: t("pricing.edit"), key: `pricing:${job.id}` };
  const { submit, busy, error } = useSubmit(form, save, formName);
  return (
    <Sheet
      open
      title={t("pricing.edit")}
      onClose={() => void closeOrAsk(isDirty, onClose)}
      footer={
        <>
          <FormError error={error} />
          <Button label={t("pricing.save")} busy={busy} onPress={submit} />
        </>
      }
    >
      <NewerValues
        overtaken={overtaken}
        saved={{ pricingNotes: [t("field.pricingNotes"), base.pricingNotes] }}
      />
      <Field
        control={form.control}
        name="pricingNotes"
        label={t("field.pricingNotes")}
        hint={t("form.pricingHint")}
        kind="multiline"
        optional
      />
      <Field
        control={form.control}
        name="reason"
        label={t("pricing.reason")}
        hint={t("pricing.reasonHint")}
        kind="multiline"
        parse={parseReason}
      />
    </Sheet>
  );
}
