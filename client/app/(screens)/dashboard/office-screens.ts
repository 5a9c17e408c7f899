import Dashboard from "@/app/(tabs)/dashboard";
import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t } from "@/locales/en/dashboard";

export const screens: ScreenDefinition[] = [
  { name: "Dashboard", path: "/office", title: t("title"), component: Dashboard, tab: "dashboard" },
];
