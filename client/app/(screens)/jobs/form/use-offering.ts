import type { Job } from "@tjd/core/contracts/jobs";
import { partnersApi, type JobOffer } from "@tjd/core/contracts/partners";
import { isLive } from "@tjd/core/partners/offers";
import { api } from "@/config/api";
import { newId } from "@/device/ids";
import { useHasLeft } from "@/hooks/navigation/use-late-failure";
import { keepUnsaved } from "@/hooks/forms/use-saving";
import { writeToServer } from "@/hooks/server/writes";
import { t } from "@/locales/en/partners";
import { failedAs, isRefusedAs } from "@/sync/api-error";
import { errorText } from "@/utils/error-text";
import type { JobValues } from "./values";

export const jobFormKey = ({ id }: Job): string => `job:${id}`;

/** The id of each job's offer that got no answer. It outlives the form, as what was typed does. */
const unanswered = new Map<string, string>();

interface Offering {
  /** The offer that was made without hearing so, if there is one. */
  findUnanswered(job: Job): Promise<JobOffer | undefined>;
  /** Offers the job as the form says, or brings the offer that was `made` up to date. */
  send(job: Job, values: JobValues, made: JobOffer | undefined): Promise<void>;
}

/** The second half of a job form's save. After a failure the form carries on as an edit of the job. */
export function useOffering(carryOn: (job: Job, changes: Partial<JobValues>) => void): Offering {
  const hasLeft = useHasLeft();

  function stop(job: Job, changes: Partial<JobValues>, error: unknown): never {
    carryOn(job, changes);
    if (hasLeft()) keepUnsaved(jobFormKey(job), { changes, error });
    throw error;
  }

  async function offer(job: Job, { partnerOrgId, partnerNote }: JobValues): Promise<void> {
    if (!partnerOrgId) return;
    const { id: jobId, number } = job;
    const id = unanswered.get(jobId) ?? newId();
    const body = { id, jobId, toOrgId: partnerOrgId, note: partnerNote ?? "" };
    await writeToServer(partnersApi.offer, { body }).catch((cause: unknown) => {
      if (failedAs(cause, "unanswered")) {
        unanswered.set(jobId, id);
        stop(job, { partnerOrgId, partnerNote }, new Error(t("form.maybeOffered", { number })));
      }
      const problem = errorText(cause);
      stop(job, { partnerNote }, new Error(t("form.notOffered", { number, problem })));
    });
    unanswered.delete(jobId);
  }

  return {
    async findUnanswered(job) {
      const id = unanswered.get(job.id);
      if (!id) return undefined;
      return api.call(partnersApi.getOffer, { params: { id } }).catch((error: unknown) => {
        if (isRefusedAs(error, "not_found")) return undefined;
        throw error;
      });
    },

    async send(job, values, made) {
      if (!made) return offer(job, values);
      const { partnerOrgId, partnerNote } = values;
      if (made.toOrgId !== partnerOrgId || !isLive(made.status)) {
        unanswered.delete(job.id);
        const told = t("form.alreadyOffered", { number: job.number, name: made.partner.name });
        stop(job, { partnerNote }, new Error(told));
      }
      const note = partnerNote ?? "";
      if (note !== made.note) {
        await writeToServer(partnersApi.editOffer, {
          params: { id: made.id },
          body: { note },
        }).catch((error: unknown) => stop(job, { partnerOrgId, partnerNote }, error));
      }
      unanswered.delete(job.id);
    },
  };
}
