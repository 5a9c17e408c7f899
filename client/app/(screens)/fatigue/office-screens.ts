import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t } from "@/locales/en/fatigue-office";
import DriverFatigue from "./driver-fatigue";
import Fatigue from "./fatigue";
import FatigueLimits from "./fatigue-limits";

export const screens: ScreenDefinition[] = [
  {
    name: "Fatigue",
    path: "/office/fatigue",
    title: t("list.title"),
    component: Fatigue,
    right: "watch",
    tile: "timer",
  },
  {
    name: "FatigueLimits",
    path: "/office/fatigue-limits",
    title: t("limits.title"),
    component: FatigueLimits,
    right: "comply",
  },
  {
    name: "DriverFatigue",
    path: "/office/fatigue/:driverId",
    title: t("driver.title"),
    component: DriverFatigue,
    right: "watch",
  },
];
