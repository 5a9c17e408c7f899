import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t } from "@/locales/en/audit";
import AuditLog from "./audit-log";

export const screens: ScreenDefinition[] = [
  {
    name: "AuditLog",
    path: "/office/audit",
    title: t("title"),
    component: AuditLog,
    right: "comply",
    tile: "history",
  },
];
