import type { User } from "@tjd/core/contracts/accounts";
import type { AuditFilter } from "@tjd/core/contracts/audit";
import { inWords } from "@tjd/core/reports/values";
import type { ReactElement } from "react";
import Accordion from "@/components/Accordion";
import Grid from "@/components/Grid";
import DateInput from "@/components/Inputs/DateInput";
import { namedOption } from "@/components/Inputs/options";
import SearchInput from "@/components/Inputs/SearchInput";
import SelectInput from "@/components/Inputs/SelectInput";
import Stack from "@/components/Stack";
import { useLayout } from "@/hooks/layout/use-layout";
import { t } from "@/locales/en/audit";

const SUBJECT_KINDS = [
  "job",
  "load_check",
  "shift",
  "defect",
  "shift checklist",
  "load checklist",
  "work and rest",
  "fatigue limits",
  "fatigue settings",
  "trail",
  "tracking notice",
  "compliance_item",
  "induction",
  "induction_record",
  "vehicle",
  "user",
  "organisation",
  "partner link",
  "alert",
  "read_back_code",
  "report",
  "audit log",
].map((value) => ({ value, label: inWords(value) }));

export const isBackwards = ({ from, to }: AuditFilter): boolean => !!from && !!to && to < from;

interface LogFiltersProps {
  filter: AuditFilter;
  people: User[];
  onChange: (change: AuditFilter) => void;
}

export default function LogFilters({ filter, people, onChange }: LogFiltersProps): ReactElement {
  const { isWide } = useLayout();
  const pickers = [
    <SelectInput
      key="kind"
      label={t("record")}
      placeholder={t("anything")}
      options={SUBJECT_KINDS}
      value={filter.subjectKind}
      onChange={(subjectKind) => onChange({ subjectKind })}
      onClear={() => onChange({ subjectKind: undefined })}
    />,
    <SelectInput
      key="who"
      label={t("who")}
      placeholder={t("anyone")}
      options={people.map(namedOption)}
      value={filter.userId}
      onChange={(userId) => onChange({ userId })}
      onClear={() => onChange({ userId: undefined })}
    />,
    ...(["from", "to"] as const).map((end) => (
      <DateInput
        key={end}
        label={t(end)}
        value={filter[end]}
        error={end === "to" && isBackwards(filter) ? t("backwards") : undefined}
        onChange={(date) => onChange({ [end]: date ?? undefined })}
      />
    )),
  ];

  return (
    <Stack>
      <SearchInput
        label={t("search")}
        onChange={(search) => onChange({ search: search || undefined })}
      />
      {isWide ? (
        <Grid minWidth={200}>{pickers}</Grid>
      ) : (
        <Accordion title={t("filters")} icon="filter-list">
          {pickers}
        </Accordion>
      )}
    </Stack>
  );
}
