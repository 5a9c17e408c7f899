import More from "@/app/(tabs)/more";
import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t } from "@/locales/en/accounts";
import { joiningLinks } from "./joining-links";
import Settings from "./settings";

export const screens: ScreenDefinition[] = [
  { name: "More", path: "/more", title: t("more.title"), component: More, tab: "grid-view" },
  {
    name: "Settings",
    path: "/settings",
    title: t("settings.title"),
    component: Settings,
    tile: "settings",
  },
  ...joiningLinks,
];
