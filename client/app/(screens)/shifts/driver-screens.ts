import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t } from "@/locales/en/shifts";
import ReportDefect from "./report-defect";
import ShiftChecklist from "./shift-checklist";
import TrailerSwap from "./trailer-swap";

export const screens: ScreenDefinition[] = [
  {
    name: "ShiftChecklist",
    path: "/shift-checklist",
    title: t("checklist.title"),
    component: ShiftChecklist,
  },
  { name: "TrailerSwap", path: "/trailers", title: t("swap.title"), component: TrailerSwap },
  {
    name: "ReportDefect",
    path: "/report-defect",
    title: t("defect.title"),
    component: ReportDefect,
    tile: "build",
  },
];
