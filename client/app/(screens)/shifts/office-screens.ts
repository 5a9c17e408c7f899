import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t } from "@/locales/en/shifts-office";
import Defects from "./office/defects";
import OfficeShift from "./office/office-shift";
import Shifts from "./office/shifts";

export const screens: ScreenDefinition[] = [
  {
    name: "Shifts",
    path: "/office/shifts",
    title: t("list.title"),
    component: Shifts,
    right: "watch",
    tile: "badge",
  },
  {
    name: "OfficeShift",
    path: "/office/shifts/:shiftId",
    title: t("shift.title"),
    component: OfficeShift,
    right: "watch",
  },
  {
    name: "Defects",
    path: "/office/defects",
    title: t("defects.title"),
    component: Defects,
    right: "watch",
    tile: "build",
  },
];
