import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t as jobText } from "@/locales/en/jobs";
import { t } from "@/locales/en/jobs-office";
import JobForm from "./job-form";
import OfficeJob from "./office-job";

export const screens: ScreenDefinition[] = [
  {
    name: "JobForm",
    path: "/office/job-form/:jobId?",
    title: t("form.title"),
    component: JobForm,
    right: "dispatch",
  },
  { name: "OfficeJob", path: "/office/jobs/:jobId", title: jobText("job"), component: OfficeJob },
];
