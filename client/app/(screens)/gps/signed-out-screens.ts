import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t } from "@/locales/en/location";
import Launch from "./launch";

export const screens: ScreenDefinition[] = [
  { name: "Launch", path: "/launch", title: t("welcome"), component: Launch },
];
