import { useNavigation } from "@react-navigation/native";
import { can } from "@tjd/core/access/roles";
import type { JobSummary } from "@tjd/core/contracts/jobs";
import { instantAt, plusDays } from "@tjd/core/time/calendar";
import { SECOND } from "@tjd/core/time/units";
import { useState, type ReactElement } from "react";
import JobFilters, { NO_FILTERS } from "@/app/(screens)/jobs/office/job-filters";
import JobTable from "@/app/(screens)/jobs/office/job-table";
import WaitingOffers from "@/app/(screens)/partners/waiting-offers";
import type { ScreenProps } from "@/app/navigation/screen-definition";
import EmptyState from "@/components/EmptyState";
import Screen from "@/components/Screen";
import ServerData from "@/components/ServerData";
import { moreOf, useServerList } from "@/hooks/use-server-list";
import { useTimeText } from "@/hooks/use-time-text";
import { useText } from "@/locales/en/jobs-office";
import { useUser } from "@/stores/session";

export default function Jobs({ route }: ScreenProps<"Jobs">): ReactElement {
  const t = useText();
  const navigation = useNavigation();
  const { zone } = useTimeText();
  const dispatches = can(useUser(), "dispatch");
  const [filters, setFilters] = useState(NO_FILTERS);
  // The status lives in the address, so that the dashboard's counts can link to it.
  const status = route.params?.status;
  const { view, search, driverId, from, to } = filters;

  const startOf = (date: string): string => new Date(instantAt(zone, date)).toISOString();
  const narrowing = {
    status,
    search: search.trim() || undefined,
    driverId: driverId ?? undefined,
    from: from ? startOf(from) : undefined,
    to: to ? startOf(plusDays(to, 1)) : undefined,
  };
  const jobs = useServerList<JobSummary>("/jobs", {
    params: view === "all" ? narrowing : { ...narrowing, view, order: "earliest" },
    pollMs: 15 * SECOND,
  });

  const add = dispatches
    ? ({
        label: t("list.add"),
        icon: "add",
        onPress: () => navigation.navigate("JobForm"),
      } as const)
    : undefined;
  const empty = (): ReactElement => {
    if (view === "unfinished" || Object.values(narrowing).some(Boolean)) {
      return <EmptyState icon="search" title={t("list.noMatch")} message={t("list.noMatchHint")} />;
    }
    if (view === "needs_action") {
      return <EmptyState art="done" title={t("list.calm")} message={t("list.calmHint")} />;
    }
    const hint = t(dispatches ? "list.noneHint" : "list.noneToWatch");
    return <EmptyState art="truck" title={t("list.none")} message={hint} />;
  };

  return (
    <Screen title={t("list.title")} width="full" action={add} onRefresh={jobs.refetch}>
      <WaitingOffers />
      <JobFilters
        filters={filters}
        onChange={(change) => setFilters((current) => ({ ...current, ...change }))}
        status={status}
        onStatus={(next) => navigation.setParams({ status: next })}
      />
      <ServerData query={jobs}>
        {(rows) => <JobTable jobs={rows} empty={empty()} onMore={moreOf(jobs)} />}
      </ServerData>
    </Screen>
  );
}
