import { StackActions, useNavigation } from "@react-navigation/native";
import { jobsApi, type Job } from "@tjd/core/contracts/jobs";
import { partnersApi } from "@tjd/core/contracts/partners";
import { api } from "@/config/api";
import { useDraftedEdit, type DraftedEdit } from "@/hooks/forms/use-drafted-edit";
import { useSubmit, type Submission } from "@/hooks/forms/use-submit";
import { useIfFocused } from "@/hooks/navigation/use-if-focused";
import { writeToServer } from "@/hooks/server/writes";
import { useTimeText } from "@/hooks/time/use-time-text";
import { t } from "@/locales/en/jobs-office";
import { t as partnerText } from "@/locales/en/partners";
import { toast } from "@/stores/toast";
import { differences } from "@/utils/differences";
import { errorText } from "@/utils/error-text";
import { useLateCrew, useOwnCrew } from "./use-own-crew";
import { requestOf, valuesOf, type JobValues } from "./values";

export function useJobForm(opened: Job | undefined): DraftedEdit<Job, JobValues> & Submission {
  const navigation = useNavigation();
  const ifFocused = useIfFocused();
  const { zone } = useTimeText();
  const ownCrew = useOwnCrew();
  const fetchSaved = (id: string): Promise<Job> => api.call(jobsApi.get, { params: { id } });
  const edit = useDraftedEdit({ name: "job", fetchSaved }, opened, (job) => ({
    ...valuesOf(job, zone),
    ...(!job && ownCrew),
  }));
  const { form, base } = edit;
  useLateCrew(form, base ? {} : ownCrew);

  const write = (values: JobValues): Promise<Job | undefined> =>
    edit.save((id) => {
      if (!base) return writeToServer(jobsApi.create, { body: { ...requestOf(values), id } });
      const changes = differences(requestOf(valuesOf(base, zone)), requestOf(values));
      return writeToServer(jobsApi.edit, {
        params: { id },
        body: { ...changes, version: base.version },
      });
    });

  /** The job is saved by now, so after a refusal the form stays open as an edit of it. */
  const offer = async (job: Job, toOrgId: string, partnerNote: string | null): Promise<void> => {
    try {
      await writeToServer(partnersApi.offer, {
        body: { jobId: job.id, toOrgId, note: partnerNote ?? "" },
      });
    } catch (cause) {
      edit.carryOn(job, { partnerNote });
      const problem = errorText(cause);
      throw new Error(partnerText("form.notOffered", { number: job.number, problem }), { cause });
    }
  };

  const submission = useSubmit(form, async (values) => {
    const job = await write(values);
    if (!job) return;
    if (values.partnerOrgId) await offer(job, values.partnerOrgId, values.partnerNote);
    toast.success(t("form.saved", { number: job.number }));
    ifFocused(() => {
      if (opened) navigation.goBack();
      else navigation.dispatch(StackActions.replace("OfficeJob", { jobId: job.id }));
    });
  });

  return { ...edit, ...submission };
}
