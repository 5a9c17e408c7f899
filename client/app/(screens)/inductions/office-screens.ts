import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t } from "@/locales/en/inductions-office";
import InductionEditor from "./editor";
import InductionGrid from "./grid";
import InductionReview from "./review";
import InductionReviews from "./reviews";
import InductionTemplates from "./templates";

export const screens: ScreenDefinition[] = [
  {
    name: "InductionReviews",
    path: "/office/induction-reviews",
    title: t("reviews.title"),
    component: InductionReviews,
    right: "comply",
    tile: "rate-review",
  },
  {
    name: "InductionReview",
    path: "/office/induction-reviews/:recordId",
    title: t("review.title"),
    component: InductionReview,
  },
  {
    name: "InductionGrid",
    path: "/office/induction-status",
    title: t("grid.title"),
    component: InductionGrid,
    tile: "school",
  },
  {
    name: "InductionTemplates",
    path: "/office/inductions",
    title: t("templates.title"),
    component: InductionTemplates,
    right: "comply",
  },
  {
    name: "InductionEditor",
    path: "/office/induction-editor/:inductionId?",
    title: t("editor.edit"),
    component: InductionEditor,
    right: "comply",
  },
];
