import { useNavigation } from "@react-navigation/native";
import { jobsApi } from "@tjd/core/contracts/jobs";
import { instantAt, plusDays } from "@tjd/core/time/calendar";
import { SECOND } from "@tjd/core/time/units";
import type { ReactElement } from "react";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import EmptyState from "@/components/EmptyState";
import Screen from "@/components/Screen";
import ServerData from "@/components/ServerData";
import { moreOf, useServerList } from "@/hooks/server/use-server-list";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/jobs-office";
import { useNewJob } from "../use-new-job";
import { filtersIn } from "./filters";
import JobFilters from "./job-filters";
import JobTable from "./job-table";
import WaitingOffers from "./waiting-offers";

export default function Jobs({ route }: ScreenProps<"Jobs">): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const { zone } = useTimeText();
  const newJob = useNewJob();
  const filters = filtersIn(route.params);
  const { status, search, driverId, from, to } = filters;

  const startOf = (date: string): string => new Date(instantAt(zone, date)).toISOString();
  const narrowing = {
    status,
    search,
    driverId,
    from: from ? startOf(from) : undefined,
    to: to ? startOf(plusDays(to, 1)) : undefined,
  };
  const isNarrowed = Object.values(narrowing).some(Boolean);
  // Until a tab is chosen, the list leads with the work in hand and a search covers every job.
  const view = filters.view ?? (isNarrowed ? "all" : "unfinished");
  const jobs = useServerList(jobsApi.list, {
    query: view === "all" ? narrowing : { ...narrowing, view, order: "earliest" },
    pollMs: 15 * SECOND,
  });

  const empty = (): ReactElement => {
    if (isNarrowed) {
      return <EmptyState icon="search" title={t("list.noMatch")} message={t("list.noMatchHint")} />;
    }
    if (view === "needs_action") {
      return <EmptyState art="done" title={t("list.calm")} message={t("list.calmHint")} />;
    }
    if (view === "finished_today") {
      return (
        <EmptyState art="truck" title={t("list.noneToday")} message={t("list.noneTodayHint")} />
      );
    }
    const hint = t(newJob ? "list.noneHint" : "list.noneToWatch");
    const title = t(view === "all" ? "list.none" : "list.noneOpen");
    return <EmptyState art="truck" title={title} message={hint} />;
  };

  return (
    <Screen title={t("list.title")} width="full" action={newJob} onRefresh={jobs.refetch}>
      <WaitingOffers />
      <JobFilters
        filters={{ ...filters, view }}
        onChange={(change) => navigation.setParams(change)}
      />
      <ServerData query={jobs}>
        {(rows) => <JobTable jobs={rows} empty={empty()} onMore={moreOf(jobs)} />}
      </ServerData>
    </Screen>
  );
}
