import RestLog from "@/app/(tabs)/rest-log";
import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t } from "@/locales/en/fatigue";

export const screens: ScreenDefinition[] = [
  { name: "RestLog", path: "/rest-log", title: t("restLog"), component: RestLog, tab: "timer" },
];
