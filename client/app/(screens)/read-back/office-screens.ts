import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t } from "@/locales/en/read-back";
import IssueCode from "./issue-code";

export const screens: ScreenDefinition[] = [
  {
    name: "IssueCode",
    path: "/office/issue-code",
    title: t("issue.title"),
    component: IssueCode,
    right: "decide",
    tile: "dialpad",
  },
];
