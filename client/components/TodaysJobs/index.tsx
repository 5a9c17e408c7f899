import { useNavigation } from "@react-navigation/native";
import type { DriverJob } from "@tjd/core/contracts/jobs";
import type { ReactElement, ReactNode } from "react";
import EmptyState from "@/components/EmptyState";
import JobCard from "@/components/JobCard";
import Section from "@/components/Section";
import { useOwnOffice } from "@/hooks/use-own-office";
import { useRun } from "@/hooks/use-run";
import { useText } from "@/locales/en/jobs";

/** The driver's run: what is due, then the children, then what is finished and what is still to come. */
export default function TodaysJobs({ children }: { children?: ReactNode }): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const { current, carriedOver, later, finishedToday } = useRun();
  const newJob = useOwnOffice("dispatch", t("run.newJob"), "/office/job-form");
  const card = (job: DriverJob, place?: number): ReactElement => (
    <JobCard
      key={job.id}
      job={job}
      place={place}
      carriedOver={place !== undefined && place <= carriedOver}
      onPress={() => navigation.navigate("JobDetail", { jobId: job.id })}
    />
  );
  return (
    <>
      <Section title={t("run.today")}>
        {current.map((job, index) => card(job, index + 1))}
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
        <Section title={t("run.finished")}>{finishedToday.map((job) => card(job))}</Section>
      )}
      {later.length > 0 && (
        <Section title={t("run.later")}>{later.map((job) => card(job))}</Section>
      )}
    </>
  );
}
