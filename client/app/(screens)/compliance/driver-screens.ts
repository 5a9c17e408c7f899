import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t } from "@/locales/en/compliance";
import MyLicence from "./my-licence";

export const screens: ScreenDefinition[] = [
  {
    name: "MyLicence",
    path: "/licence",
    title: t("mine.title"),
    component: MyLicence,
    tile: "badge",
  },
];
