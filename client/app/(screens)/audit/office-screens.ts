import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t } from "@/locales/en/audit";
import { t as jobText } from "@/locales/en/jobs-office";
import AuditLog from "./audit-log";
import RefusedList from "./refused-list";

export const screens: ScreenDefinition[] = [
  {
    name: "AuditLog",
    path: "/office/audit",
    title: t("title"),
    component: AuditLog,
    right: "comply",
    tile: "history",
  },
  {
    name: "RefusedList",
    path: "/office/refused-records",
    title: jobText("refused.list"),
    component: RefusedList,
    right: "comply",
    tile: "block",
  },
];
