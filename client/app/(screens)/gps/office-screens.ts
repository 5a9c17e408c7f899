import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t } from "@/locales/en/gps";
import Trail from "./trail";

export const screens: ScreenDefinition[] = [
  { name: "Trail", path: "/office/trail/:shiftId", title: t("trail.title"), component: Trail },
];
