import { useNavigation } from "@react-navigation/native";
import type { DriverJob } from "@tjd/core/contracts/jobs";
import { mayDecline } from "@tjd/core/jobs/moves";
import { isFinished, isUnderWay } from "@tjd/core/jobs/states";
import type { ReactElement, ReactNode } from "react";
import Button from "@/components/Button";
import JobFacts from "@/components/Jobs/JobFacts";
import JobMap from "@/components/Jobs/JobMap";
import JobStops from "@/components/Jobs/JobStops";
import LoadStatus from "@/components/Loads/LoadStatus";
import Notice from "@/components/Notice";
import Screen from "@/components/Screen";
import { useReadLoadDecision } from "@/hooks/alerts/use-read-load-decision";
import { useLoadCheck } from "@/hooks/loads/use-load-check";
import { useText } from "@/locales/en/jobs";
import { syncNow } from "@/stores/outbox";
import JobHeading from "../job-heading";
import { askToDecline } from "./decline";
import JobNotices from "./job-notices";
import StepButtons from "./step-buttons";

interface JobScreenProps {
  job: DriverJob;
  title: string;
  above?: ReactNode;
  /** Takes the place of the step buttons once the job is finished. */
  afterwards?: ReactNode;
  onDeclined?: () => void;
  children?: ReactNode;
}

/** One job as its driver works it: Job detail, and the Active job tab. */
export default function JobScreen(props: JobScreenProps): ReactElement {
  const { job, title, above, afterwards, onDeclined, children } = props;
  const t = useText();
  const navigation = useNavigation();
  useReadLoadDecision(job.id);
  const hasConcern = useLoadCheck(job.id).latest?.check.decisions.some(
    ({ outcome }) => outcome === "concern",
  );
  const decline = async (): Promise<void> => {
    if (await askToDecline(job)) onDeclined?.();
  };
  // On the road, an approval is old news and the drop comes first.
  const isLoadCleared = isUnderWay(job.status) && job.loadApproval === "approved" && !hasConcern;
  return (
    <Screen
      title={title}
      width="form"
      onRefresh={syncNow}
      footer={isFinished(job.status) ? afterwards : <StepButtons job={job} />}
    >
      {above}
      <JobHeading job={job} />
      <JobNotices job={job} />
      {!isLoadCleared && <LoadStatus jobId={job.id} />}
      {job.instructions !== "" && (
        <Notice tone="info" title={t("facts.instructions")} message={job.instructions} />
      )}
      <JobStops job={job} />
      {isUnderWay(job.status) && (
        <Button
          label={t("step.failed")}
          icon="report-problem"
          variant="secondary"
          onPress={() => navigation.navigate("FailedDelivery", { jobId: job.id })}
        />
      )}
      <JobMap job={job} showDriver />
      <JobFacts job={job} />
      {isLoadCleared && <LoadStatus jobId={job.id} />}
      {mayDecline(job.status) && (
        <Button label={t("decline.action")} variant="secondary" onPress={decline} />
      )}
      {children}
    </Screen>
  );
}
