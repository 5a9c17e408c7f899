import { defineText } from "@/config/i18n";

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
  server: "The server",
  entry: "{{subject}}: {{action}}",
  change: "{{before}} → {{after}}",
  blank: "(none)",
  yes: "Yes",
  no: "No",
  history: "Show this record's history",
  oneRecord: "Showing the history of one record.",
  showAll: "Show all",
  empty: "Nothing is logged here",
  emptyHint: "Office changes, approvals and exports appear as they happen. Try a wider filter.",
});
