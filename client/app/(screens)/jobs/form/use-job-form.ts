import { StackActions, useNavigation } from "@react-navigation/native";
import type { Job } from "@tjd/core/contracts/jobs";
import type { NewJobOffer } from "@tjd/core/contracts/partners";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { toast } from "@/components/Toast";
import { api } from "@/config/api";
import { newId } from "@/device/ids";
import { useDraft } from "@/hooks/use-draft";
import { useServerWrite } from "@/hooks/use-server-write";
import { useSubmit, type Submission } from "@/hooks/use-submit";
import { useTimeText } from "@/hooks/use-time-text";
import { t } from "@/locales/en/jobs-office";
import { t as partnerText } from "@/locales/en/partners";
import { ApiError } from "@/sync/api-error";
import { errorText } from "@/utils/error-text";
import { useLateCrew, useOwnCrew } from "./use-own-crew";
import { differences, requestOf, valuesOf, type JobField, type JobValues } from "./values";

interface JobFormState extends Submission {
  form: UseFormReturn<JobValues>;
  /** The copy of the job that the form's changes are measured against. */
  base: Job | undefined;
  /** After a stale edit: the fields that someone else changed. */
  overtaken: JobField[] | null;
  /** Set while the form holds changes from an earlier visit. */
  discardDraft: (() => Promise<void>) | null;
}

const draftNameOf = (job: Job | undefined): string =>
  job ? `job:${job.id}:${job.version}` : "job:new";

export function useJobForm(opened: Job | undefined): JobFormState {
  const navigation = useNavigation();
  const { zone } = useTimeText();
  const [base, setBase] = useState(opened);
  const [overtaken, setOvertaken] = useState<JobField[] | null>(null);
  const [discarded, setDiscarded] = useState(false);
  // Made once, so that saving again after a lost answer cannot create the job twice.
  const [id] = useState(newId);
  const [draftName, setDraftName] = useState(draftNameOf(opened));
  const ownCrew = useOwnCrew();
  const offeredCrew = base ? {} : ownCrew;
  const baseValues = { ...valuesOf(base, zone), ...offeredCrew };
  const form = useForm<JobValues>({ defaultValues: baseValues });
  const draft = useDraft(draftName, form);
  useLateCrew(form, offeredCrew);

  const write = useServerWrite((values: JobValues) => {
    if (!base) return api.post<Job>("/jobs", { ...requestOf(values), id });
    const changes = differences(requestOf(baseValues), requestOf(values));
    return api.patch<Job>(`/jobs/${base.id}`, { ...changes, version: base.version });
  });

  const writeOffer = useServerWrite((body: NewJobOffer) => api.post("/job-offers", body));

  /** The job is saved by now, so after a refusal the form stays open as an edit of it. */
  const offer = async (job: Job, toOrgId: string, partnerNote: string | null): Promise<void> => {
    try {
      await writeOffer.mutateAsync({ jobId: job.id, toOrgId, note: partnerNote ?? "" });
    } catch (cause) {
      setBase(job);
      setDraftName(draftNameOf(job));
      form.reset({ ...valuesOf(job, zone), partnerNote });
      const problem = errorText(cause);
      throw new Error(partnerText("form.notOffered", { number: job.number, problem }), { cause });
    }
  };

  /** Takes in the newer values, and keeps on top of them whatever was typed here. */
  const rebase = (newer: Job, typed: JobValues): void => {
    const newerValues = valuesOf(newer, zone);
    setOvertaken(Object.keys(differences(baseValues, newerValues)) as JobField[]);
    setBase(newer);
    form.reset({ ...newerValues, ...differences(baseValues, typed) });
  };

  const submission = useSubmit(form, async (values) => {
    try {
      const job = await write.mutateAsync(values);
      await draft.clear();
      if (values.partnerOrgId) await offer(job, values.partnerOrgId, values.partnerNote);
      toast.success(t("form.saved", { number: job.number }));
      if (opened) navigation.goBack();
      else navigation.dispatch(StackActions.replace("OfficeJob", { jobId: job.id }));
    } catch (error) {
      if (!(error instanceof ApiError) || error.code !== "stale_edit") throw error;
      rebase(error.current as Job, values);
    }
  });

  const discardDraft = async (): Promise<void> => {
    form.reset(baseValues);
    setDiscarded(true);
    await draft.clear();
  };
  return {
    ...submission,
    form,
    base,
    overtaken,
    discardDraft: draft.restored && !discarded ? discardDraft : null,
  };
}
