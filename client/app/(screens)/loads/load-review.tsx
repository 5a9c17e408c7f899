import { useIsFocused, useNavigation } from "@react-navigation/native";
import type { LoadHistory } from "@tjd/core/contracts/loads";
import { isFinished } from "@tjd/core/jobs/states";
import { currentCheck } from "@tjd/core/loads/states";
import { useState, type ReactNode } from "react";
import { Platform } from "react-native";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import EmptyState from "@/components/EmptyState";
import Grid from "@/components/Grid";
import IconButton from "@/components/IconButton";
import { shownPhotos } from "@/components/Loads/load-photos";
import FileViewer from "@/components/Media/FileViewer";
import Screen from "@/components/Screen";
import ServerData from "@/components/ServerData";
import Text from "@/components/Text";
import { useShortcuts } from "@/hooks/input/use-shortcuts";
import { useLayout } from "@/hooks/layout/use-layout";
import { useLoadHistory } from "@/hooks/loads/use-load-queue";
import { useText as useLoadText } from "@/locales/en/loads";
import { useText } from "@/locales/en/loads-office";
import AttemptCard from "./attempt-card";
import { DecisionBar, PhotoReviewBar } from "./decision-bar";
import JobHeading from "./job-heading";

const ATTEMPT_MIN_WIDTH = 380;

function Attempts({ history }: { history: LoadHistory }): ReactNode {
  const t = useText();
  const loadText = useLoadText();
  const [photoIndex, setPhotoIndex] = useState<number | null>(null);
  useShortcuts(useIsFocused() ? { p: () => setPhotoIndex(0) } : {}, "page");

  const latest = currentCheck(history.checks);
  if (!latest)
    return <EmptyState art="checklist" title={t("review.none")} message={t("review.noneHint")} />;
  const others = history.checks.filter((check) => check !== latest).reverse();
  const cards = [latest, ...others].map((check) => (
    <AttemptCard key={check.id} history={history} check={check} />
  ));
  return (
    <>
      <Grid minWidth={ATTEMPT_MIN_WIDTH} even={cards.length === 1}>
        {cards}
      </Grid>
      {photoIndex === null ? null : (
        <FileViewer
          label={loadText("attempt", { number: latest.attempt })}
          files={shownPhotos(history, latest)}
          index={photoIndex}
          onIndex={setPhotoIndex}
          onClose={() => setPhotoIndex(null)}
        />
      )}
    </>
  );
}

export default function LoadReview({ route }: ScreenProps<"LoadReview">): ReactNode {
  const { jobId } = route.params;
  const t = useText();
  const navigation = useNavigation();
  const { isWide } = useLayout();
  const query = useLoadHistory(jobId);
  const { job, checks = [], mayDecide } = query.data ?? {};
  const waiting =
    job && !isFinished(job.status) ? checks.find(({ state }) => state === "waiting") : undefined;
  const check = mayDecide
    ? (waiting ?? checks.find(({ awaitsReview }) => awaitsReview))
    : undefined;
  const Bar = waiting ? DecisionBar : PhotoReviewBar;

  return (
    <Screen
      title={t("review.title")}
      right={
        <IconButton
          icon="open-in-new"
          label={t("review.openJob")}
          onPress={() => navigation.navigate("OfficeJob", { jobId })}
        />
      }
      footer={
        job && check ? <Bar key={check.id} check={check} jobNumber={job.number} /> : undefined
      }
    >
      <ServerData query={query}>
        {(history) => (
          <>
            <JobHeading job={history.job} detail={history.job.pickupAddress} />
            {check && waiting && isWide && Platform.OS === "web" ? (
              <Text size="caption" tone="muted">
                {t("review.keys")}
              </Text>
            ) : null}
            <Attempts key={jobId} history={history} />
          </>
        )}
      </ServerData>
    </Screen>
  );
}
