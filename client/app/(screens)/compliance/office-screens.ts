import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t } from "@/locales/en/compliance-office";
import Register from "./register";

export const screens: ScreenDefinition[] = [
  {
    name: "Register",
    path: "/office/register",
    title: t("title"),
    component: Register,
    tile: "verified-user",
  },
];
