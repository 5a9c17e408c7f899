import type { DriverJob } from "@tjd/core/contracts/jobs";
import { newJobRecord } from "@/hooks/jobs/job-record";
import { t } from "@/locales/en/jobs";
import { enqueue } from "@/stores/outbox";
import { askReason } from "@/stores/questions";
import { declineJob } from "@/sync/operations/jobs";

/** Resolves true once the job has been declined. */
export function askToDecline(job: DriverJob): Promise<boolean> {
  const { number } = job;
  return askReason({
    title: t("decline.title", { number }),
    message: t("decline.message"),
    label: t("decline.reason"),
    choices: [t("decline.hours"), t("decline.vehicle"), t("decline.unwell"), t("decline.window")],
    confirmLabel: t("decline.confirm"),
    danger: true,
    onSubmit: (reason) =>
      enqueue(declineJob, { ...newJobRecord(job), reason }, t("decline.queued", { number })),
  });
}
