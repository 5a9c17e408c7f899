import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t } from "@/locales/en/alerts";
import DriverAlerts from "./driver-alerts";

export const screens: ScreenDefinition[] = [
  {
    name: "Alerts",
    path: "/alerts",
    title: t("title"),
    component: DriverAlerts,
    tile: "notifications",
  },
];
