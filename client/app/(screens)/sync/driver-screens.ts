import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t } from "@/locales/en/outbox";
import Outbox from "./outbox";

export const screens: ScreenDefinition[] = [
  { name: "Outbox", path: "/outbox", title: t("title"), component: Outbox, tile: "cloud-upload" },
];
