import { defineText } from "@/locales/i18n";

export const { t } = defineText("audit", {
  title: "Audit log",
  when: "{{city}} time",
  who: "Who",
  what: "What",
  details: "Details",
  anyone: "Anyone",
  anything: "Any record",
  record: "Kind of record",
  recordId: "Record id",
  about: "About",
  search: "Search jobs, names, regos, words",
  filters: "Filters",
  from: "From",
  to: "To",
  backwards: "Must not be before From",
  export: "Export CSV",
  fileName: "audit-log.csv",
  history: "Show this record's history",
  oneRecord: "Showing the history of one record.",
  showAll: "Show all",
  empty: "No entries match",
  emptyHint:
    "Office changes, approvals and exports appear as they happen. Try fewer words or a wider filter.",
});
