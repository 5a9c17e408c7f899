import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t } from "@/locales/en/inductions";
import Induction from "./induction";
import Inductions from "./inductions";

export const screens: ScreenDefinition[] = [
  {
    name: "Inductions",
    path: "/inductions",
    title: t("title"),
    component: Inductions,
    tile: "school",
  },
  { name: "Induction", path: "/inductions/:inductionId", title: t("one"), component: Induction },
];
