import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import EmptyState from "@/components/EmptyState";
import FeedRow from "@/components/FeedRow";
import Section from "@/components/Section";
import Stack from "@/components/Stack";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/location";
import { useWorkset } from "@/stores/workset";

export default function OwnTrails(): ReactNode {
  const t = useText();
  const navigation = useNavigation();
  const { dateTime } = useTimeText();
  const shifts = useWorkset((workset) =>
    workset.shifts
      .filter(({ status }) => status !== "blocked")
      .sort((a, b) => b.startAt.localeCompare(a.startAt)),
  );
  return (
    <Section title={t("trails.title")} hint={t("trails.hint")}>
      {shifts.length === 0 && <EmptyState icon="route" message={t("trails.empty")} />}
      <Stack gap="none">
        {shifts.map(({ id, startAt, endAt }) => (
          <FeedRow
            key={id}
            icon="route"
            title={dateTime(startAt)}
            body={endAt ? t("trails.until", { time: dateTime(endAt) }) : t("trails.open")}
            onPress={() => navigation.navigate("Trail", { shiftId: id })}
          />
        ))}
      </Stack>
    </Section>
  );
}
