import { useNavigation } from "@react-navigation/native";
import type { Dashboard } from "@tjd/core/contracts/dashboard";
import { formatNumber } from "@tjd/core/fields/numbers";
import { isFinished, JOB_STEPS, type JobStatus } from "@tjd/core/jobs/states";
import type { ReactNode } from "react";
import Button from "@/components/Button";
import Grid from "@/components/Grid";
import type { IconName } from "@/components/Icon";
import Section from "@/components/Section";
import Tile from "@/components/Tile";
import { useText } from "@/locales/en/dashboard";
import { useText as useJobText } from "@/locales/en/jobs";

const ICONS: Record<(typeof JOB_STEPS)[number], IconName> = {
  draft: "edit-note",
  scheduled: "event",
  accepted: "thumb-up",
  at_pickup: "warehouse",
  loaded: "inventory-2",
  in_transit: "local-shipping",
  at_drop: "place",
  delivered: "check-circle",
};

export default function JobCounts({ jobCounts }: Pick<Dashboard, "jobCounts">): ReactNode {
  const t = useText();
  const jobText = useJobText();
  const navigation = useNavigation();
  const open = (status: JobStatus): void =>
    navigation.navigate("Jobs", {
      status,
      view: isFinished(status) ? "finished_today" : undefined,
    });
  const cancelled = jobCounts.cancelled > 0 && (
    <Button
      label={t("cancelledToday", { count: jobCounts.cancelled })}
      variant="quiet"
      size="small"
      onPress={() => open("cancelled")}
    />
  );
  return (
    <Section title={t("jobs")} right={cancelled}>
      <Grid minWidth={128} even>
        {JOB_STEPS.map((status) => (
          <Tile
            key={status}
            icon={ICONS[status]}
            label={status === "delivered" ? t("deliveredToday") : jobText(`status.${status}`)}
            count={formatNumber(jobCounts[status])}
            onPress={() => open(status)}
          />
        ))}
      </Grid>
    </Section>
  );
}
