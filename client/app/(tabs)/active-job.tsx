import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import JobScreen from "@/app/(screens)/jobs/driver/job-screen";
import { useOwnOffice } from "@/components/Accounts/use-own-office";
import EmptyState from "@/components/EmptyState";
import FirstFew from "@/components/FirstFew";
import FreightToHandOver from "@/components/Jobs/FreightToHandOver";
import JobCard from "@/components/Jobs/JobCard";
import Screen from "@/components/Screen";
import Section from "@/components/Section";
import { useRun } from "@/hooks/jobs/use-run";
import { useText } from "@/locales/en/jobs";
import { syncNow } from "@/stores/outbox";

export default function ActiveJob(): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const { current, active: job } = useRun();
  const newJob = useOwnOffice("dispatch", t("run.newJob"), "/office/job-form");

  if (!job) {
    return (
      <Screen title={t("active.title")} onRefresh={syncNow}>
        <FreightToHandOver />
        <EmptyState
          art="truck"
          title={t("active.none")}
          message={t(newJob ? "run.newJobHint" : "active.noneHint")}
          action={newJob ?? { label: t("active.home"), onPress: () => navigation.navigate("Home") }}
        />
      </Screen>
    );
  }
  const others = current.filter((other) => other !== job);
  return (
    // Keyed, so that a half-confirmed step never carries over to the next job.
    <JobScreen
      key={job.id}
      job={job}
      title={t("name", { number: job.number })}
      above={<FreightToHandOver />}
    >
      {others.length > 0 && (
        <Section title={t("run.others")}>
          <FirstFew>
            {others.map((other) => (
              <JobCard
                key={other.id}
                job={other}
                onPress={() => navigation.navigate("JobDetail", { jobId: other.id })}
              />
            ))}
          </FirstFew>
        </Section>
      )}
    </JobScreen>
  );
}
