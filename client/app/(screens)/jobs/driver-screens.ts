import ActiveJob from "@/app/(tabs)/active-job";
import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t } from "@/locales/en/jobs";
import JobDetail from "./job-detail";

export const screens: ScreenDefinition[] = [
  {
    name: "ActiveJob",
    path: "/active-job",
    title: t("active.title"),
    component: ActiveJob,
    tab: "local-shipping",
  },
  { name: "JobDetail", path: "/jobs/:jobId", title: t("job"), component: JobDetail },
];
