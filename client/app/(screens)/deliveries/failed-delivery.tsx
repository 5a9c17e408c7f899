import { useNavigation } from "@react-navigation/native";
import { FAILED_DELIVERY_REASONS } from "@tjd/core/deliveries/outcomes";
import { checkFailedDelivery, failureNoteProblem } from "@tjd/core/deliveries/rules";
import { rightsOver } from "@tjd/core/jobs/rights";
import { LIMITS } from "@tjd/core/limits";
import { refuse } from "@tjd/core/refusals";
import { Fragment, useEffect, type ReactElement } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import Button from "@/components/Button";
import EarlierVisit from "@/components/EarlierVisit";
import Field from "@/components/Form/Field";
import RadioGroup from "@/components/Form/RadioGroup";
import DropSummary from "@/components/Jobs/DropSummary";
import JobChanged from "@/components/Jobs/JobChanged";
import PhotoField from "@/components/Media/PhotoField";
import Notice from "@/components/Notice";
import Screen from "@/components/Screen";
import Text from "@/components/Text";
import { heldJob } from "@/hooks/jobs/held-job";
import { useDriverJob, useReassignedJob } from "@/hooks/jobs/use-driver-job";
import { useText } from "@/locales/en/deliveries";
import { enqueue } from "@/stores/outbox";
import { useUser } from "@/stores/session";
import { toast } from "@/stores/toast";
import { failDelivery } from "@/sync/operations/deliveries";
import { keysOf } from "@/sync/stored-file";
import { useAttemptDrafts, type FailureValues } from "./drafts";
import { newDropRecord } from "./drop-record";
import type { ProofValues } from "./proof-fields";

/** The photos and note of a proof that was begun are about this attempt. */
function bringOver(
  { photos, note, begunOn }: ProofValues,
  form: UseFormReturn<FailureValues>,
): void {
  const failure = form.getValues();
  const added = photos
    .filter(({ key }) => !failure.broughtOver.includes(key))
    .slice(0, LIMITS.photosPerRecord - failure.photos.length);
  form.setValue("photos", [...failure.photos, ...added]);
  form.setValue("broughtOver", [...failure.broughtOver, ...keysOf(added)]);
  if (added.length > 0) form.setValue("begunOn", begunOn);
  if (note && !failure.note) form.setValue("note", note);
}

export default function FailedDelivery({ route }: ScreenProps<"FailedDelivery">): ReactElement {
  const { jobId } = route.params;
  const t = useText();
  const navigation = useNavigation();
  const user = useUser();
  const own = useDriverJob(jobId);
  const latest = useReassignedJob(jobId) ?? own;
  const { proof, failure, endAttempt } = useAttemptDrafts(jobId, latest);
  const { form, draft } = failure;
  const { job, changes } = heldJob(useWatch({ control: form.control, name: "begunOn" }), latest);
  const ready = draft.ready && proof.draft.ready;
  useEffect(() => {
    if (ready) bringOver(proof.form.getValues(), form);
  }, [ready, proof.form, form]);
  const noteWanted = failureNoteProblem(useWatch({ control: form.control, name: "reason" }), "");
  const refusal = own
    ? checkFailedDelivery(own.status, rightsOver(own, user))
    : refuse("job_reassigned");

  const submit = form.handleSubmit(async ({ reason, photos, note }) => {
    const label = job ? t("failure.queued", { number: job.number }) : t("failure.title");
    const record = newDropRecord(jobId, job?.version);
    await enqueue(failDelivery, { ...record, reason, photos, note }, label);
    await endAttempt();
    if (refusal) toast.success(t("failure.saved"));
    navigation.goBack();
  });

  return (
    <Screen
      title={t("failure.title")}
      width="form"
      footer={
        <Button label={t("failure.submit")} size="large" disabled={!ready} onPress={submit} />
      }
    >
      {job && <DropSummary job={job} />}
      <JobChanged
        hint={t("changed.hint")}
        changes={changes}
        zone={job?.timezone}
        action={{ label: t("changed.takeUp"), onPress: () => form.setValue("begunOn", latest) }}
      />
      {refusal ? (
        <Notice tone="warning" title={refusal.reason} message={t("failure.kept")} />
      ) : (
        <Text tone="muted">{t("failure.hint")}</Text>
      )}
      <EarlierVisit draft={draft.earlier} />
      <Fragment key={draft.fieldsKey}>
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
      </Fragment>
    </Screen>
  );
}
