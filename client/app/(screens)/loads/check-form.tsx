import { currentChecklist } from "@tjd/core/checklists/built-in";
import type { DriverJob } from "@tjd/core/contracts/jobs";
import type { OwnLoadCheck } from "@tjd/core/contracts/loads";
import { findFailures, type LoadSetting } from "@tjd/core/loads/failures";
import { changesReported, checkLoadPhotos } from "@tjd/core/loads/submission";
import { isRefusal } from "@tjd/core/refusals";
import type { Question } from "@tjd/core/checklists/answers";
import type { ReactNode } from "react";
import { useForm, useWatch, type Control } from "react-hook-form";
import Accordion from "@/components/Accordion";
import Button from "@/components/Button";
import ChecklistItems from "@/components/Checklists/ChecklistItems";
import { hasAnswer } from "@/components/Checklists/ChecklistItems/drafts";
import JobChanged from "@/components/Jobs/JobChanged";
import LoadFailures from "@/components/Loads/LoadFailures";
import StateNotice from "@/components/Loads/LoadStatus/StateNotice";
import PhotoField from "@/components/Media/PhotoField";
import Screen from "@/components/Screen";
import Section from "@/components/Section";
import Skeleton from "@/components/Skeleton";
import Text from "@/components/Text";
import { now } from "@/device/clock";
import { newId } from "@/device/ids";
import { lastPosition } from "@/device/location/last-position";
import { useChecklistDraft } from "@/hooks/checklists/use-checklist-draft";
import { heldJob } from "@/hooks/jobs/held-job";
import { useText } from "@/locales/en/loads";
import { enqueue } from "@/stores/outbox";
import { useWhileLeaving } from "@/stores/screen-sync";
import { useWorkset } from "@/stores/workset";
import {
  authorityOf,
  loadCheckPayload,
  regosOf,
  settingOf,
} from "@/sync/operations/load-check-payload";
import { submitLoadCheck } from "@/sync/operations/loads";
import { keysOf } from "@/sync/stored-file";
import { findingsOf, photosIn, startingValues, type CheckValues } from "./check-values";
import GoodsFields from "./goods-fields";
import JobHeading from "./job-heading";
import WeightFields, { confirmWeight } from "./weight-fields";

interface CheckFormProps {
  job: DriverJob;
  previous: OwnLoadCheck | undefined;
  /** Leaves the form, when the previous check still stands. */
  onKeep?(): void;
}

interface FailuresSoFarProps {
  control: Control<CheckValues>;
  questions: Question[];
  setting: LoadSetting;
}

function FailuresSoFar({ control, questions, setting }: FailuresSoFarProps): ReactNode {
  const t = useText();
  const values = useWatch({ control }) as CheckValues;
  const findings = findingsOf(values, questions);
  // Every weight is too light until it has been typed, and its source is asked next.
  const isWeighed = findings.weightKg > 0 && values.weightSource;
  const failures = findFailures(findings, setting).filter(
    ({ kind }) => isWeighed || kind !== "under_booked",
  );
  return <LoadFailures failures={failures} message={t("form.toPerson")} />;
}

export default function CheckForm({ job, previous, onKeep }: CheckFormProps): ReactNode {
  const t = useText();
  const workset = useWorkset((all) => all);
  const { items } = currentChecklist(workset.checklistTemplates, "load");
  const form = useForm<CheckValues>({ defaultValues: startingValues(job, items, previous) });
  const draftName = `load:${job.id}:${previous?.id ?? "first"}`;
  const draft = useChecklistDraft(draftName, form, "load", ({ answers }) => hasAnswer(answers));
  const { checklist } = draft;
  const questions = checklist.items;
  const { control } = form;
  const whileLeaving = useWhileLeaving();
  const setting = settingOf(workset, job, checklist, now());
  const isUnattended = workset.organisation.loadAutoApprove || authorityOf(workset, job.id);
  const unseen = heldJob(useWatch({ control, name: "jobSeen" }), job).changes;

  const submit = form.handleSubmit(async (values) => {
    // A check on the old booking could be approved on the device, against a change that it knows of.
    if (unseen.length > 0) throw new Error(t("form.takeUpFirst"));
    if (!(await confirmWeight(values.weightKg, setting))) return;
    const payload = loadCheckPayload(workset, job, {
      ...findingsOf(values, questions),
      ...photosIn(values, questions),
      begunOn: checklist,
      id: newId(),
      at: now(),
      position: lastPosition(),
      weightSource: values.weightSource,
    });
    const changes = changesReported(previous, payload.check);
    if (isRefusal(changes)) throw new Error(changes.reason);
    const label = t("form.outbox", { number: job.number });
    await whileLeaving(() => enqueue(submitLoadCheck, payload, label));
    await draft.clear();
  });

  return (
    <Screen
      title={t("title")}
      width="form"
      footer={
        <Button
          label={t(isUnattended ? "form.submit" : "form.send")}
          size="large"
          disabled={!draft.ready}
          onPress={submit}
        />
      }
    >
      <JobHeading job={job} detail={regosOf(workset, job).join(" + ")} />
      <JobChanged
        hint={t("form.changed")}
        changes={unseen}
        zone={job.timezone}
        action={{ label: t("form.takeUp"), onPress: () => form.setValue("jobSeen", job) }}
      />
      <StateNotice job={job} action={onKeep && { label: t("form.keep"), onPress: onKeep }} />
      {draft.ready ? (
        <>
          <Section title={t("photos")} hint={t(previous ? "form.newPhotoHint" : "form.photosHint")}>
            <PhotoField
              control={control}
              name="photos"
              label={t("photos")}
              hideLabel
              optional
              validate={(_, values) =>
                checkLoadPhotos(keysOf(photosIn(values, questions).files), [])?.reason
              }
            />
          </Section>
          <Section title={t("form.checklist")}>
            <Accordion title={t("form.standardsTitle")} icon="info">
              <Text>{t("form.standards")}</Text>
            </Accordion>
            <ChecklistItems control={control} questions={questions} />
          </Section>
          <WeightFields control={control} setting={setting} />
          <GoodsFields control={control} declared={job.dangerousGoods} />
          <FailuresSoFar control={control} questions={questions} setting={setting} />
        </>
      ) : (
        <Skeleton count={3} />
      )}
    </Screen>
  );
}
