import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t } from "@/locales/en/held-work";
import HeldWork from "./held-work";

export const screens: ScreenDefinition[] = [
  {
    name: "HeldWork",
    path: "/office/held-work",
    title: t("title"),
    component: HeldWork,
    right: "comply",
    tile: "person-off",
  },
];
