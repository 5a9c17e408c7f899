import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t } from "@/locales/en/partners";
import Offer from "./offer";
import Offers from "./offers";
import Partners from "./partners";

export const screens: ScreenDefinition[] = [
  {
    name: "Offers",
    path: "/office/offers",
    title: t("queue.title"),
    component: Offers,
    tile: "move-to-inbox",
  },
  { name: "Offer", path: "/office/offers/:offerId", title: t("offer.title"), component: Offer },
  {
    name: "Partners",
    path: "/office/partners",
    title: t("links.title"),
    component: Partners,
    right: "administer",
    tile: "handshake",
  },
];
