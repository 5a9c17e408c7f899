import { useNavigation } from "@react-navigation/native";
import type { DriverJob } from "@tjd/core/contracts/jobs";
import { isRetry } from "@tjd/core/jobs/states";
import type { ReactElement } from "react";
import Notice from "@/components/Notice";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/jobs";

/** How the job ended, or why it has stopped. */
export default function JobNotices({ job }: { job: DriverJob }): ReactElement | null {
  const t = useText();
  const navigation = useNavigation();
  const { dateTime } = useTimeText(job.timezone);

  if (job.status === "delivered" && job.finishedAt) {
    return (
      <Notice tone="success" title={t("detail.delivered", { at: dateTime(job.finishedAt) })} />
    );
  }
  if (job.hasConflict) {
    return (
      <Notice tone="warning" title={t("detail.conflict")} message={t("detail.conflictHint")} />
    );
  }
  if (job.status === "cancelled") {
    return (
      <Notice
        tone="warning"
        title={t("detail.cancelled")}
        message={t("detail.cancelledHint")}
        action={{
          label: t("step.anyway"),
          onPress: () => navigation.navigate("Delivery", { jobId: job.id }),
        }}
      />
    );
  }
  if (job.deliveryProblem === "not_delivered") {
    return <Notice tone="warning" title={t("detail.failed")} message={t("detail.failedHint")} />;
  }
  return isRetry(job) ? (
    <Notice tone="info" title={t("detail.retry")} message={t("detail.retryHint")} />
  ) : null;
}
