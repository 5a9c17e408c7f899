import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import Button from "@/components/Button";
import EmptyState from "@/components/EmptyState";
import Screen from "@/components/Screen";
import { useDriverJob, useReassignedJob } from "@/hooks/jobs/use-driver-job";
import { useRun } from "@/hooks/jobs/use-run";
import { useText } from "@/locales/en/jobs";
import JobScreen from "./driver/job-screen";
import ReassignedScreen from "./driver/reassigned-screen";

export default function JobDetail({ route }: ScreenProps<"JobDetail">): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const job = useDriverJob(route.params.jobId);
  const reassigned = useReassignedJob(route.params.jobId);
  const next = useRun().active;
  const home = { label: t("active.home"), onPress: () => navigation.navigate("Home") };

  if (reassigned) return <ReassignedScreen job={reassigned} />;
  if (!job) {
    return (
      <Screen title={t("job")}>
        <EmptyState
          art="route"
          title={t("detail.gone")}
          message={t("detail.goneHint")}
          action={home}
        />
      </Screen>
    );
  }
  const onward = next
    ? {
        label: t("detail.next", { customer: next.customer }),
        onPress: () => navigation.dispatch(StackActions.replace("JobDetail", { jobId: next.id })),
      }
    : home;
  return (
    <JobScreen
      job={job}
      title={t("name", { number: job.number })}
      afterwards={<Button {...onward} size="large" />}
      onDeclined={() => navigation.goBack()}
    />
  );
}
