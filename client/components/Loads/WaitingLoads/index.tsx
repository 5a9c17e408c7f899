import { useNavigation } from "@react-navigation/native";
import { failuresAtDock } from "@tjd/core/loads/failures";
import type { ReactNode } from "react";
import Button from "@/components/Button";
import Card from "@/components/Card";
import FeedRow from "@/components/FeedRow";
import NotLoaded from "@/components/NotLoaded";
import Stack from "@/components/Stack";
import { useLoadCounts, useLoadQueue } from "@/hooks/loads/use-load-queue";
import { useText as useLoadText } from "@/locales/en/loads";
import { useText } from "@/locales/en/loads-office";
import WaitPill from "./WaitPill";

const MOST_ROWS = 4;

/** The dashboard's longest-waiting loads. It takes no room while nothing needs a person. */
export default function WaitingLoads(): ReactNode {
  const t = useText();
  const loadText = useLoadText();
  const navigation = useNavigation();
  const queue = useLoadQueue("waiting");
  const counts = useLoadCounts();
  const loads = queue.data ?? [];
  const { waiting = 0, review = 0 } = counts.data ?? {};
  const notLoaded = <NotLoaded title={t("dashboard.title")} queries={[queue, counts]} />;
  if (loads.length === 0 && review === 0) return notLoaded;

  return (
    <Card
      variant="outlined"
      title={t("dashboard.title")}
      right={
        <Button
          label={t("dashboard.all", { count: Math.max(waiting, loads.length) })}
          variant="quiet"
          size="small"
          fit
          onPress={() => navigation.navigate("Loads", { list: "waiting" })}
        />
      }
    >
      {notLoaded}
      <Stack gap="none">
        {loads
          .slice(0, MOST_ROWS)
          .map((load) => ({ ...load, failures: failuresAtDock(load.failures) }))
          .map(({ id, jobId, jobNumber, customer, driverName, failures, receivedAt }) => (
            <FeedRow
              key={id}
              icon={failures.length > 0 ? "error" : "fact-check"}
              tone={failures.length > 0 ? "danger" : undefined}
              title={loadText("jobLine", { number: jobNumber, customer })}
              body={`${driverName} · ${failures.length > 0 ? loadText("failed", { count: failures.length }) : t("allPassed")}`}
              right={<WaitPill since={receivedAt} />}
              onPress={() => navigation.navigate("LoadReview", { jobId })}
            />
          ))}
        {review > 0 ? (
          <FeedRow
            icon="visibility"
            title={t("dashboard.review", { count: review })}
            onPress={() => navigation.navigate("Loads", { list: "review" })}
          />
        ) : null}
      </Stack>
    </Card>
  );
}
