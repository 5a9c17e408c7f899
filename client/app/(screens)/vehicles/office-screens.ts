import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t } from "@/locales/en/vehicles";
import Vehicles from "./vehicles";

export const screens: ScreenDefinition[] = [
  {
    name: "Vehicles",
    path: "/office/vehicles",
    title: t("title"),
    component: Vehicles,
    right: "watch",
    tile: "local-shipping",
  },
];
