import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t } from "@/locales/en/loads-office";
import LoadReview from "./load-review";

export const screens: ScreenDefinition[] = [
  {
    name: "LoadReview",
    path: "/office/loads/:jobId",
    title: t("review.title"),
    component: LoadReview,
    right: "watch",
  },
];
