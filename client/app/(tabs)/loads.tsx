import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import EmptyState from "@/components/EmptyState";
import FilterTabs from "@/components/FilterTabs";
import Grid from "@/components/Grid";
import QueuedLoadCard from "@/components/Loads/WaitingLoads/QueuedLoadCard";
import Screen from "@/components/Screen";
import ServerData from "@/components/ServerData";
import ShowMore from "@/components/ShowMore";
import Text from "@/components/Text";
import { useFirstRows } from "@/hooks/layout/use-first-rows";
import { useLoadCounts, useLoadQueue } from "@/hooks/loads/use-load-queue";
import { moreOf } from "@/hooks/server/use-server-list";
import { useText } from "@/locales/en/loads-office";

const CARD_MIN_WIDTH = 380;
/** Each card fetches its photos. */
const CARDS_AT_A_TIME = 12;
const LISTS = ["waiting", "review"] as const;

export default function Loads({ route }: ScreenProps<"Loads">): ReactNode {
  const t = useText();
  const navigation = useNavigation();
  const list = route.params?.list === "review" ? "review" : "waiting";
  const queue = useLoadQueue(list);
  const cards = useFirstRows(queue.data ?? [], CARDS_AT_A_TIME);
  const counts = useLoadCounts().data;

  return (
    <Screen
      title={t("title")}
      width="page"
      action={{
        label: t("issueCode"),
        icon: "dialpad",
        variant: "secondary",
        onPress: () => navigation.navigate("IssueCode"),
      }}
      onRefresh={queue.refetch}
    >
      <FilterTabs
        label={t("lists.label")}
        options={LISTS.map((value) => ({
          value,
          label: t(`lists.${value}`),
          count: counts?.[value],
        }))}
        value={list}
        onChange={(next) => navigation.navigate("Loads", { list: next })}
      />
      <ServerData query={queue}>
        {(loads) =>
          loads.length === 0 ? (
            <EmptyState art="done" title={t(`empty.${list}`)} message={t(`empty.${list}Hint`)} />
          ) : (
            <>
              {list === "review" ? <Text tone="muted">{t("reviewHint")}</Text> : null}
              <Grid minWidth={CARD_MIN_WIDTH}>
                {cards.rows.map((load) => (
                  <QueuedLoadCard key={load.id} load={load} />
                ))}
              </Grid>
              <ShowMore onMore={cards.onMore ?? moreOf(queue)} />
            </>
          )
        }
      </ServerData>
    </Screen>
  );
}
