import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t } from "@/locales/en/loads";
import LoadCheck from "./load-check";

export const screens: ScreenDefinition[] = [
  { name: "LoadCheck", path: "/jobs/:jobId/load", title: t("title"), component: LoadCheck },
];
