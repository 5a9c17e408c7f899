import Jobs from "@/app/(tabs)/jobs";
import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t as jobText } from "@/locales/en/jobs";
import { t } from "@/locales/en/jobs-office";
import OfficeJob from "./office-job";

export const screens: ScreenDefinition[] = [
  {
    name: "Jobs",
    path: "/office/jobs",
    title: t("list.title"),
    component: Jobs,
    tab: "inventory-2",
  },
  { name: "OfficeJob", path: "/office/jobs/:jobId", title: jobText("job"), component: OfficeJob },
];
