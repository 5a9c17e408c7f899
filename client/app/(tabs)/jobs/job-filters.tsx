import { accountsApi } from "@tjd/core/contracts/accounts";
import { JOB_STATUSES } from "@tjd/core/jobs/states";
import type { ReactElement } from "react";
import Accordion from "@/components/Accordion";
import FilterTabs from "@/components/FilterTabs";
import Grid from "@/components/Grid";
import DateInput from "@/components/Inputs/DateInput";
import { namedOption } from "@/components/Inputs/options";
import SearchInput from "@/components/Inputs/SearchInput";
import SelectInput from "@/components/Inputs/SelectInput";
import JobStatusPill from "@/components/Jobs/JobStatusPill";
import Stack from "@/components/Stack";
import { useLayout } from "@/hooks/layout/use-layout";
import { useServerList } from "@/hooks/server/use-server-list";
import { useText as useJobText } from "@/locales/en/jobs";
import { useText } from "@/locales/en/jobs-office";
import { VIEWS, type Filters, type View } from "./filters";

interface JobFiltersProps {
  filters: Filters & { view: View };
  onChange: (change: Filters) => void;
}

export default function JobFilters({ filters, onChange }: JobFiltersProps): ReactElement {
  const { status, driverId, from, to } = filters;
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
      value={filters.search}
      onChange={(search) => onChange({ search: search || undefined })}
    />
  );
  const pickers = [
    <SelectInput
      key="status"
      label={t("list.status")}
      placeholder={t("list.anyStatus")}
      options={JOB_STATUSES.map((value) => ({ value, label: jobText(`status.${value}`) }))}
      value={status}
      onChange={(next) => onChange({ status: next })}
      onClear={() => onChange({ status: undefined })}
    />,
    <SelectInput
      key="driver"
      label={t("list.driver")}
      placeholder={t("list.anyDriver")}
      options={(drivers.data ?? []).map(namedOption)}
      value={driverId}
      onChange={(next) => onChange({ driverId: next })}
      onClear={() => onChange({ driverId: undefined })}
    />,
    ...(["from", "to"] as const).map((end) => (
      <DateInput
        key={end}
        label={t(`list.${end}`)}
        value={filters[end] ?? null}
        onChange={(date) => onChange({ [end]: date ?? undefined })}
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
        <Accordion
          title={t("list.filters")}
          icon="filter-list"
          right={status && <JobStatusPill status={status} />}
          startOpen={[driverId, from, to].some(Boolean)}
        >
          {pickers}
        </Accordion>
      )}
    </Stack>
  );
}
