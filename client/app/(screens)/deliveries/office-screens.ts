import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t } from "@/locales/en/deliveries-office";
import PaperProof from "./paper-proof";

export const screens: ScreenDefinition[] = [
  {
    name: "PaperProof",
    path: "/office/jobs/:jobId/paper-proof",
    title: t("paper.title"),
    component: PaperProof,
    right: "dispatch",
  },
];
