import { accountsApi } from "@tjd/core/contracts/accounts";
import { JOB_STATUSES, type JobStatus } from "@tjd/core/jobs/states";
import type { CalendarDate } from "@tjd/core/time/calendar";
import type { ReactElement } from "react";
import Accordion from "@/components/Accordion";
import FilterTabs from "@/components/FilterTabs";
import Grid from "@/components/Grid";
import DateInput from "@/components/Inputs/DateInput";
import { namedOption } from "@/components/Inputs/options";
import SearchInput from "@/components/Inputs/SearchInput";
import SelectInput from "@/components/Inputs/SelectInput";
import Stack from "@/components/Stack";
import { useLayout } from "@/hooks/layout/use-layout";
import { useServerList } from "@/hooks/server/use-server-list";
import { useText as useJobText } from "@/locales/en/jobs";
import { useText } from "@/locales/en/jobs-office";

const VIEWS = ["unfinished", "needs_action", "all"] as const;

interface Filters {
  view?: (typeof VIEWS)[number];
  search: string;
  driverId: string | null;
  from: CalendarDate | null;
  to: CalendarDate | null;
}

export const NO_FILTERS: Filters = {
  search: "",
  driverId: null,
  from: null,
  to: null,
};

interface JobFiltersProps {
  filters: Required<Filters>;
  onChange: (change: Partial<Filters>) => void;
  status: JobStatus | undefined;
  onStatus: (status: JobStatus | undefined) => void;
}

export default function JobFilters(props: JobFiltersProps): ReactElement {
  const { filters, onChange, status, onStatus } = props;
  const t = useText();
  const jobText = useJobText();
  const { isWide } = useLayout();
  const drivers = useServerList(accountsApi.listUsers, {
    query: { role: "driver" },
    pollMs: false,
  });

  const search = (
    <SearchInput
      key="search"
      label={t("list.search")}
      onChange={(search) => onChange({ search })}
    />
  );
  const pickers = [
    <SelectInput
      key="status"
      label={t("list.status")}
      placeholder={t("list.anyStatus")}
      options={JOB_STATUSES.map((value) => ({ value, label: jobText(`status.${value}`) }))}
      value={status}
      onChange={onStatus}
      onClear={() => onStatus(undefined)}
    />,
    <SelectInput
      key="driver"
      label={t("list.driver")}
      placeholder={t("list.anyDriver")}
      options={(drivers.data ?? []).map(namedOption)}
      value={filters.driverId}
      onChange={(driverId) => onChange({ driverId })}
      onClear={() => onChange({ driverId: null })}
    />,
    ...(["from", "to"] as const).map((end) => (
      <DateInput
        key={end}
        label={t(`list.${end}`)}
        value={filters[end]}
        onChange={(date) => onChange({ [end]: date })}
      />
    )),
  ];

  return (
    <Stack>
      <FilterTabs
        label={t("list.views")}
        options={VIEWS.map((value) => ({ value, label: t(`list.${value}`) }))}
        value={filters.view}
        onChange={(view) => onChange({ view })}
      />
      {search}
      {isWide ? (
        <Grid minWidth={200}>{pickers}</Grid>
      ) : (
        <Accordion title={t("list.filters")} icon="filter-list" startOpen={status !== undefined}>
          {pickers}
        </Accordion>
      )}
    </Stack>
  );
}
