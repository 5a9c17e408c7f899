import Scheduler from "@/app/(tabs)/scheduler";
import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t } from "@/locales/en/scheduler";

export const screens: ScreenDefinition[] = [
  {
    name: "Scheduler",
    path: "/office/scheduler",
    title: t("title"),
    component: Scheduler,
    tab: "calendar-month",
  },
];
