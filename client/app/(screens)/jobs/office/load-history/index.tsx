import { useNavigation } from "@react-navigation/native";
import { isFinished } from "@tjd/core/jobs/states";
import { currentCheck } from "@tjd/core/loads/states";
import { needsFreshCheck } from "@tjd/core/loads/voiding";
import type { ReactNode } from "react";
import Button from "@/components/Button";
import Card from "@/components/Card";
import { shownPhotos } from "@/components/Loads/load-photos";
import LoadDecisions from "@/components/Loads/LoadDecisions";
import LoadFailures from "@/components/Loads/LoadFailures";
import LoadStatePill from "@/components/Loads/LoadStatePill";
import FileThumbs from "@/components/Media/FileThumbs";
import Notice from "@/components/Notice";
import Section from "@/components/Section";
import ServerData from "@/components/ServerData";
import Text from "@/components/Text";
import { useLoadHistory } from "@/hooks/loads/use-load-queue";
import { useText as useLoadText } from "@/locales/en/loads";
import { useText } from "@/locales/en/loads-office";
import Authorities from "./authorities";

/** A job's load checks and pre-authorisations, on the office's job page. */
export default function LoadHistory({ jobId }: { jobId: string }): ReactNode {
  const t = useText();
  const loadText = useLoadText();
  const navigation = useNavigation();
  const query = useLoadHistory(jobId);

  return (
    <Section title={t("history.title")}>
      <ServerData query={query}>
        {(history) => {
          const { job, checks, authorities, mayDecide } = history;
          const latest = currentCheck(checks);
          const isOpen = mayDecide && !isFinished(job.status) && job.loadApproval !== "approved";
          const isWaiting = isOpen && latest?.state === "waiting";
          return (
            <>
              {needsFreshCheck(job) ? (
                <Notice tone="warning" message={t("history.freshCheck")} />
              ) : null}
              {latest ? (
                <Card
                  title={loadText("attempt", { number: latest.attempt })}
                  right={<LoadStatePill state={latest.state} />}
                >
                  <LoadFailures failures={latest.failures} answers={latest.answers} />
                  <FileThumbs label={loadText("photos")} files={shownPhotos(history, latest)} />
                  <LoadDecisions decisions={latest.decisions} />
                  <Button
                    label={
                      isWaiting ? t("history.decide") : t("history.open", { count: checks.length })
                    }
                    variant={isWaiting ? "primary" : "secondary"}
                    size="small"
                    fit
                    onPress={() => navigation.navigate("LoadReview", { jobId })}
                  />
                </Card>
              ) : (
                <Text tone="muted">{t("history.none")}</Text>
              )}
              <Authorities jobId={jobId} authorities={authorities} editable={isOpen} />
            </>
          );
        }}
      </ServerData>
    </Section>
  );
}
