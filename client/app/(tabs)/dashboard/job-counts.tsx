import { useNavigation } from "@react-navigation/native";
import type { Dashboard } from "@tjd/core/contracts/dashboard";
import { formatNumber } from "@tjd/core/fields/numbers";
import { JOB_STEPS } from "@tjd/core/jobs/states";
import type { ReactNode } from "react";
import Grid from "@/components/Grid";
import type { IconName } from "@/components/Icon";
import Section from "@/components/Section";
import Text from "@/components/Text";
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
  const cancelled = jobCounts.cancelled > 0 && (
    <Text tone="muted">{t("cancelledToday", { count: jobCounts.cancelled })}</Text>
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
            onPress={() => navigation.navigate("Jobs", { status })}
          />
        ))}
      </Grid>
    </Section>
  );
}
