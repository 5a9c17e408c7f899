import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t } from "@/locales/en/jobs";
import JobDetail from "./job-detail";

export const screens: ScreenDefinition[] = [
  { name: "JobDetail", path: "/jobs/:jobId", title: t("job"), component: JobDetail },
];
