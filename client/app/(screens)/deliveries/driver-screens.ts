import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t } from "@/locales/en/deliveries";
import Delivery from "./delivery";
import FailedDelivery from "./failed-delivery";

export const screens: ScreenDefinition[] = [
  { name: "Delivery", path: "/jobs/:jobId/delivery", title: t("proof.title"), component: Delivery },
  {
    name: "FailedDelivery",
    path: "/jobs/:jobId/not-delivered",
    title: t("failure.title"),
    component: FailedDelivery,
  },
];
