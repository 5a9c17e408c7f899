import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t } from "@/locales/en/checklists-office";
import ChecklistEditor from "./checklist-editor";
import Templates from "./templates";

export const screens: ScreenDefinition[] = [
  {
    name: "Templates",
    path: "/office/templates",
    title: t("title"),
    component: Templates,
    right: "comply",
    tile: "checklist",
  },
  {
    name: "ChecklistEditor",
    path: "/office/templates/checklist/:kind",
    title: t("editorTitle"),
    component: ChecklistEditor,
    right: "comply",
  },
];
