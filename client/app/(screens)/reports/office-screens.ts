import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t } from "@/locales/en/reports";
import Reports from "./reports";

export const screens: ScreenDefinition[] = [
  {
    name: "Reports",
    path: "/office/reports",
    title: t("title"),
    component: Reports,
    tile: "table-chart",
  },
];
