import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t } from "@/locales/en/accounts";
import { joiningLinks } from "./joining-links";
import Settings from "./settings";

export const screens: ScreenDefinition[] = [
  {
    name: "Settings",
    path: "/settings",
    title: t("settings.title"),
    component: Settings,
    tile: "settings",
  },
  ...joiningLinks,
];
