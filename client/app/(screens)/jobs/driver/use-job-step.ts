import { useNavigation } from "@react-navigation/native";
import { licenceValidity } from "@tjd/core/compliance/licence";
import type { DriverJob } from "@tjd/core/contracts/jobs";
import { checkMove } from "@tjd/core/jobs/moves";
import { rightsOver } from "@tjd/core/jobs/rights";
import type { JobStatus } from "@tjd/core/jobs/states";
import type { Refusal } from "@tjd/core/refusals";
import { currentShift } from "@tjd/core/shifts/states";
import { dateIn } from "@tjd/core/time/calendar";
import { useState } from "react";
import { now } from "@/device/clock";
import { newJobRecord } from "@/hooks/jobs/job-record";
import { t } from "@/locales/en/jobs";
import { enqueue } from "@/stores/outbox";
import { useWhileLeaving } from "@/stores/screen-sync";
import { offerToEndBreak } from "@/stores/work-rest";
import { useWorkset } from "@/stores/workset";
import { takeStep } from "@/sync/operations/jobs";

export interface JobStep {
  /** Checks the step, and takes it unless it is refused or a shift should be offered first. */
  attempt: (to: JobStatus) => Promise<void>;
  /** Why the step last attempted is still refused. */
  refusal: Refusal | null;
  /** A step that waits on the driver's answer, as they have no shift. */
  unshifted: { carryOn: () => Promise<void>; dismiss: () => void } | null;
}

export function useJobStep(job: DriverJob): JobStep {
  const navigation = useNavigation();
  const { user, shifts, documents, organisation } = useWorkset((workset) => workset);
  const whileLeaving = useWhileLeaving();
  const [refused, setRefused] = useState<{ from: JobStatus; to: JobStatus }>();
  const [waiting, setWaiting] = useState<JobStatus>();
  const shift = currentShift(shifts);

  const check = (to: JobStatus): Refusal | null =>
    checkMove(job, { to }, rightsOver(job, user), {
      shiftBlocked: shift?.status === "blocked",
      licenceExpired:
        licenceValidity(documents, dateIn(organisation.timezone, now())).state === "expired",
    });

  const take = async (status: JobStatus): Promise<void> => {
    setWaiting(undefined);
    if (status !== "accepted") await offerToEndBreak();
    const label = t("step.queued", { number: job.number, status: t(`status.${status}`) });
    const save = (): Promise<void> => enqueue(takeStep, { ...newJobRecord(job), status }, label);
    if (status !== "at_drop") return save();
    await whileLeaving(() => save().then(() => navigation.navigate("Delivery", { jobId: job.id })));
  };

  const attempt = async (to: JobStatus): Promise<void> => {
    if (check(to)) setRefused({ from: job.status, to });
    else if (shift || to === "accepted") await take(to);
    else setWaiting(to);
  };

  return {
    attempt,
    refusal: refused?.from === job.status ? check(refused.to) : null,
    unshifted: waiting
      ? { carryOn: () => take(waiting), dismiss: () => setWaiting(undefined) }
      : null,
  };
}
