import { StackActions, useNavigation } from "@react-navigation/native";
import { checkProof } from "@tjd/core/deliveries/rules";
import { rightsOver } from "@tjd/core/jobs/rights";
import { refuse } from "@tjd/core/refusals";
import { useRef, useState, type ReactElement } from "react";
import { Controller, useWatch } from "react-hook-form";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import Button from "@/components/Button";
import EarlierVisit from "@/components/EarlierVisit";
import EmptyState from "@/components/EmptyState";
import DropSummary from "@/components/Jobs/DropSummary";
import JobChanged from "@/components/Jobs/JobChanged";
import PhotoField from "@/components/Media/PhotoField";
import Notice from "@/components/Notice";
import Screen from "@/components/Screen";
import Skeleton from "@/components/Skeleton";
import { heldJob } from "@/hooks/jobs/held-job";
import { useDriverJob, useReassignedJob } from "@/hooks/jobs/use-driver-job";
import { useText } from "@/locales/en/deliveries";
import { enqueue } from "@/stores/outbox";
import { useWhileLeaving } from "@/stores/screen-sync";
import { useUser } from "@/stores/session";
import { toast } from "@/stores/toast";
import { offerToEndBreak } from "@/stores/work-rest";
import { deliver } from "@/sync/operations/deliveries";
import { useAttemptDrafts } from "./drafts";
import { newDropRecord } from "./drop-record";
import ProofFields, { confirmCount, exceptionIn, type ProofValues } from "./proof-fields";
import SignatureField from "./signature-field";

export default function Delivery({ route }: ScreenProps<"Delivery">): ReactElement {
  const { jobId } = route.params;
  const t = useText();
  const navigation = useNavigation();
  const user = useUser();
  const own = useDriverJob(jobId);
  const latest = useReassignedJob(jobId) ?? own;
  const { proof, endAttempt } = useAttemptDrafts(jobId, latest);
  const { form, draft } = proof;
  const [begunOn, signed] = useWatch({ control: form.control, name: ["begunOn", "signature"] });
  const { job, changes } = heldJob(begunOn, latest);
  const whileLeaving = useWhileLeaving();
  const [signing, setSigning] = useState(false);
  const [isSaving, setSaving] = useState(false);
  const signatureSaved = useRef<Promise<void>>(null);
  // A job delivered elsewhere while this form is open must not take the driver's entry away.
  const [wasDelivered] = useState(own?.status === "delivered");

  if (wasDelivered && draft.ready && !draft.restored) {
    return (
      <Screen title={t("proof.title")}>
        <EmptyState
          art="done"
          title={t("proof.done")}
          message={t("proof.doneHint")}
          action={{ label: t("proof.back"), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  const expected = job?.expectedItemCount ?? null;
  const gate = own ? checkProof(own, rightsOver(own, user)) : refuse("job_reassigned");
  const isGated = gate !== null && !isSaving;

  const save = async (values: ProofValues): Promise<void> => {
    const { receiverName, signature, photos, itemCount, note } = values;
    const exception = exceptionIn(values, expected);
    await offerToEndBreak();
    const record = newDropRecord(jobId, job?.version);
    await enqueue(
      deliver,
      { ...record, receiverName, signature, photos, itemCount, exception, note },
      job ? t("proof.queued", { number: job.number }) : t("proof.title"),
    );
    await endAttempt();
    // Job detail says so itself, where a toast would cover the pending count. Active job moves on.
    const returnsToJob = job && navigation.getState()?.routes.at(-2)?.name === "JobDetail";
    if (!returnsToJob) toast.success(t("proof.saved"));
    navigation.goBack();
  };
  const takeUpChanges = async (): Promise<void> => {
    await signatureSaved.current;
    form.setValue("signature", null);
    form.setValue("begunOn", latest);
  };
  const submit = async (): Promise<void> => {
    await signatureSaved.current;
    await form.handleSubmit(async (values) => {
      if (!(await confirmCount(values, expected))) return;
      setSaving(true);
      await whileLeaving(() => save(values)).catch((failure: unknown) => {
        setSaving(false);
        throw failure;
      });
    })();
  };

  return (
    <Screen
      title={t("proof.title")}
      width="form"
      scrollEnabled={!signing}
      footer={
        <Button
          label={t(isGated ? "proof.anyway" : "proof.submit")}
          size="large"
          disabled={!draft.ready}
          onPress={submit}
        />
      }
    >
      {job && <DropSummary job={job} />}
      <JobChanged
        hint={t("changed.hint")}
        changes={changes}
        zone={job?.timezone}
        action={{
          label: t(signed ? "changed.signAgain" : "changed.takeUp"),
          onPress: takeUpChanges,
        }}
      />
      {isGated && <Notice tone="warning" title={gate.reason} message={t("proof.kept")} />}
      {draft.restored && <Notice tone="info" message={t("proof.restored")} />}
      <EarlierVisit draft={draft.earlier} />
      {draft.ready ? (
        <ProofFields key={draft.fieldsKey} control={form.control} expected={expected}>
          <Controller
            control={form.control}
            name="signature"
            render={({ field }) => (
              <SignatureField
                key={begunOn?.version}
                value={field.value}
                onChange={field.onChange}
                onTouch={setSigning}
                onSaving={(saved) => (signatureSaved.current = saved)}
              />
            )}
          />
          <PhotoField control={form.control} name="photos" label={t("proof.photos")} optional />
        </ProofFields>
      ) : (
        <Skeleton count={2} />
      )}
      {gate === null && draft.ready && (
        <Button
          label={t("failure.title")}
          icon="report-problem"
          variant="secondary"
          onPress={() => navigation.dispatch(StackActions.replace("FailedDelivery", { jobId }))}
        />
      )}
    </Screen>
  );
}
