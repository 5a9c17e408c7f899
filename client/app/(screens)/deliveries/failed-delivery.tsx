import { useNavigation } from "@react-navigation/native";
import { FAILED_DELIVERY_REASONS } from "@tjd/core/deliveries/outcomes";
import { checkFailedDelivery, failureNoteProblem } from "@tjd/core/deliveries/rules";
import { rightsOver } from "@tjd/core/jobs/rights";
import { refuse } from "@tjd/core/refusals";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import Button from "@/components/Button";
import Field from "@/components/Form/Field";
import RadioGroup from "@/components/Form/RadioGroup";
import PhotoField from "@/components/Media/PhotoField";
import Notice from "@/components/Notice";
import Screen from "@/components/Screen";
import Text from "@/components/Text";
import { useDraft } from "@/hooks/forms/use-draft";
import { newJobRecord } from "@/hooks/jobs/job-record";
import { useDriverJob } from "@/hooks/jobs/use-driver-job";
import { useText } from "@/locales/en/deliveries";
import { enqueue } from "@/stores/outbox";
import { useUser } from "@/stores/session";
import { toast } from "@/stores/toast";
import { failDelivery, type FailureDetails } from "@/sync/operations/deliveries";
import DropSummary from "./drop-summary";

export default function FailedDelivery({ route }: ScreenProps<"FailedDelivery">): ReactElement {
  const { jobId } = route.params;
  const t = useText();
  const navigation = useNavigation();
  const user = useUser();
  const job = useDriverJob(jobId);
  const form = useForm<FailureDetails>({ defaultValues: { photos: [], note: null } });
  const draft = useDraft(`failed-delivery:${jobId}`, form);
  const noteWanted = failureNoteProblem(useWatch({ control: form.control, name: "reason" }), "");
  const refusal = job
    ? checkFailedDelivery(job.status, rightsOver(job, user))
    : refuse("job_reassigned");

  const submit = form.handleSubmit(async (details) => {
    const label = job ? t("failure.queued", { number: job.number }) : t("failure.title");
    const record = newJobRecord({ id: jobId, version: job?.version });
    await enqueue(failDelivery, { ...record, ...details }, label);
    await draft.clear();
    if (refusal) toast.success(t("failure.saved"));
    navigation.goBack();
  });

  return (
    <Screen
      title={t("failure.title")}
      width="form"
      footer={
        <Button label={t("failure.submit")} size="large" disabled={!draft.ready} onPress={submit} />
      }
    >
      {job && <DropSummary job={job} />}
      {refusal ? (
        <Notice tone="warning" title={refusal.reason} message={t("failure.kept")} />
      ) : (
        <Text tone="muted">{t("failure.hint")}</Text>
      )}
      <RadioGroup
        control={form.control}
        name="reason"
        label={t("failure.reason")}
        options={FAILED_DELIVERY_REASONS.map((value) => ({ value, label: t(`reason.${value}`) }))}
      />
      <PhotoField control={form.control} name="photos" label={t("proof.photos")} optional />
      <Field
        control={form.control}
        name="note"
        label={noteWanted ?? t("proof.note")}
        kind="multiline"
        optional={!noteWanted}
      />
    </Screen>
  );
}
