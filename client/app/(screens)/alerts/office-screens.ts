import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t } from "@/locales/en/alerts";
import OfficeAlerts from "./office-alerts";

export const screens: ScreenDefinition[] = [
  {
    name: "Alerts",
    path: "/office/alerts",
    title: t("title"),
    component: OfficeAlerts,
    tile: "notifications",
  },
];
