import { useForm, type UseFormReturn } from "react-hook-form";
import { useVisitDraft } from "@/hooks/forms/use-visit-draft";
import type { FormJob } from "@/hooks/jobs/held-job";
import type { FailureDetails } from "@/sync/operations/deliveries";
import { BLANK_PROOF, type ProofValues } from "./proof-fields";

export interface FailureValues extends FailureDetails, Pick<ProofValues, "begunOn"> {
  /** The proof's photos that were brought over, so that one taken out again stays out. */
  broughtOver: string[];
}

interface Drafted<Values extends object> {
  form: UseFormReturn<Values>;
  draft: ReturnType<typeof useVisitDraft>;
}

interface AttemptDrafts {
  proof: Drafted<ProofValues>;
  failure: Drafted<FailureValues>;
  /** Call this once either form has been queued. */
  endAttempt(): Promise<unknown>;
}

/** An attempt to deliver ends as a proof or as a failure, and the drafts of both end with it. */
export function useAttemptDrafts(jobId: string, job: FormJob | undefined): AttemptDrafts {
  const visit = { about: job?.drop?.address, since: job?.failedAt };
  const proofForm = useForm<ProofValues>({ defaultValues: { ...BLANK_PROOF, begunOn: job } });
  const proofDraft = useVisitDraft(`proof:${jobId}`, proofForm, visit);
  const failureForm = useForm<FailureValues>({
    defaultValues: { photos: [], note: null, broughtOver: [], begunOn: job },
  });
  const failureDraft = useVisitDraft(`failed-delivery:${jobId}`, failureForm, visit);
  return {
    proof: { form: proofForm, draft: proofDraft },
    failure: { form: failureForm, draft: failureDraft },
    endAttempt: () => Promise.all([proofDraft.clear(), failureDraft.clear()]),
  };
}
