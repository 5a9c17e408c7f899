import { useNavigation } from "@react-navigation/native";
import type { DriverJob } from "@tjd/core/contracts/jobs";
import { memo, type ReactElement, type ReactNode } from "react";
import { useOwnOffice } from "@/components/Accounts/use-own-office";
import EmptyState from "@/components/EmptyState";
import FirstFew from "@/components/FirstFew";
import FreightToHandOver from "@/components/Jobs/FreightToHandOver";
import JobCard, { type JobCardProps } from "@/components/Jobs/JobCard";
import Section from "@/components/Section";
import { useRun } from "@/hooks/jobs/use-run";
import { useText } from "@/locales/en/jobs";

const DUE_AT_A_TIME = 10;

/** A step of one job, or a break, leaves the other cards as they are. */
const RunCard = memo(function RunCard(props: Omit<JobCardProps, "onPress">): ReactElement {
  const navigation = useNavigation();
  const open = (): void => navigation.navigate("JobDetail", { jobId: props.job.id });
  return <JobCard {...props} onPress={open} />;
});

/** The driver's run: what is due, then the children, then what is finished and what is still to come. */
export default function TodaysJobs({ children }: { children?: ReactNode }): ReactElement {
  const t = useText();
  const { current, carriedOver, later, finishedToday } = useRun();
  const newJob = useOwnOffice("dispatch", t("run.newJob"), "/office/job-form");
  const card = (job: DriverJob, place?: number): ReactElement => (
    <RunCard
      key={job.id}
      job={job}
      place={place}
      carriedOver={place !== undefined && place <= carriedOver}
    />
  );
  const due = current.map((job, index) => card(job, index + 1));
  return (
    <>
      <Section title={t("run.today")}>
        <FreightToHandOver />
        <FirstFew atATime={DUE_AT_A_TIME}>{due}</FirstFew>
        {current.length === 0 && (
          <EmptyState
            icon="local-shipping"
            title={t(finishedToday.length > 0 ? "run.allDone" : "run.none")}
            message={t(newJob ? "run.newJobHint" : "run.noneHint")}
            action={newJob}
          />
        )}
      </Section>
      {children}
      {finishedToday.length > 0 && (
        <Section title={t("run.finished")}>
          <FirstFew>{finishedToday.map((job) => card(job))}</FirstFew>
        </Section>
      )}
      {later.length > 0 && (
        <Section title={t("run.later")}>
          <FirstFew>{later.map((job) => card(job))}</FirstFew>
        </Section>
      )}
    </>
  );
}
