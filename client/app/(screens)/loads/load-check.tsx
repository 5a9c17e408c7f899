import { useNavigation } from "@react-navigation/native";
import { canBeVoided } from "@tjd/core/loads/states";
import { checkLoadIsDue } from "@tjd/core/loads/submission";
import { useState, type ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import EmptyState from "@/components/EmptyState";
import Screen from "@/components/Screen";
import { useDriverJob } from "@/hooks/jobs/use-driver-job";
import { useText } from "@/locales/en/loads";
import { useWorkset } from "@/stores/workset";
import { currentCheckOf } from "@/sync/operations/loads";
import CheckForm from "./check-form";
import CheckOutcome from "./check-outcome";
import { useLeaveOnApproval } from "./use-leave-on-approval";

export default function LoadCheck({ route }: ScreenProps<"LoadCheck">): ReactNode {
  const { jobId } = route.params;
  const t = useText();
  const navigation = useNavigation();
  const job = useDriverJob(jobId);
  const latest = useWorkset((workset) => currentCheckOf(workset, jobId));
  const [redoneId, setRedoneId] = useState<string>();
  useLeaveOnApproval(jobId);

  const notDue = job && checkLoadIsDue(job.status);
  if (!job || notDue) {
    return (
      <Screen title={t("title")} width="form">
        <EmptyState
          art="truck"
          title={notDue ? notDue.reason : t("form.gone")}
          message={notDue ? undefined : t("form.goneHint")}
          action={{ label: t("form.home"), onPress: () => navigation.navigate("Home") }}
        />
      </Screen>
    );
  }

  const stands = latest !== undefined && canBeVoided(latest.state);
  if (stands && redoneId !== latest.id) {
    return <CheckOutcome job={job} check={latest} onRedo={() => setRedoneId(latest.id)} />;
  }
  return (
    <CheckForm
      key={latest?.id}
      job={job}
      previous={latest}
      onKeep={stands ? () => setRedoneId(undefined) : undefined}
    />
  );
}
