import { StackActions, useNavigation } from "@react-navigation/native";
import { jobsApi, type Job } from "@tjd/core/contracts/jobs";
import { api } from "@/config/api";
import { useDraftedEdit, type DraftedEdit } from "@/hooks/forms/use-drafted-edit";
import { useSubmit, type Submission } from "@/hooks/forms/use-submit";
import { useIfFocused } from "@/hooks/navigation/use-if-focused";
import { writeToServer } from "@/hooks/server/writes";
import { useTimeText } from "@/hooks/time/use-time-text";
import { t } from "@/locales/en/jobs-office";
import { toast } from "@/stores/toast";
import { differences, differs } from "@/utils/differences";
import { jobFormKey, useOffering } from "./use-offering";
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
  const requestFor = (job: Job): ReturnType<typeof requestOf> => requestOf(valuesOf(job, zone));
  useLateCrew(form, base ? {} : ownCrew);

  const offer = useOffering(edit.carryOn);

  /** An offer gives its job a new version, which is nobody else's change. */
  async function versionAfterOffer(job: Job): Promise<number> {
    const current = await fetchSaved(job.id);
    return (differs(requestFor(job), requestFor(current)) ? job : current).version;
  }

  const write = (values: JobValues, wasOffered: boolean): Promise<Job | undefined> =>
    edit.save(async (id) => {
      if (!base) return writeToServer(jobsApi.create, { body: { ...requestOf(values), id } });
      const changes = differences(requestFor(base), requestOf(values));
      const version = wasOffered ? await versionAfterOffer(base) : base.version;
      return writeToServer(jobsApi.edit, { params: { id }, body: { ...changes, version } });
    });

  async function save(values: JobValues): Promise<void> {
    const made = base && (await offer.findUnanswered(base));
    const job = await write(values, made !== undefined);
    if (!job) return;
    await offer.send(job, values, made);
    toast.success(t("form.saved", { number: job.number }));
    ifFocused(() => {
      if (opened) navigation.goBack();
      else navigation.dispatch(StackActions.replace("OfficeJob", { jobId: job.id }));
    });
  }

  const title = base ? t("form.edit", { number: base.number }) : t("form.create");
  return { ...edit, ...useSubmit(form, save, { title, key: opened && jobFormKey(opened) }) };
}
