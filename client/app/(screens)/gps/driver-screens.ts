import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t as gpsText } from "@/locales/en/gps";
import { t } from "@/locales/en/location";
import Location from "./location";
import Trail from "./trail";

export const screens: ScreenDefinition[] = [
  {
    name: "Location",
    path: "/location",
    title: t("title"),
    component: Location,
    tile: "my-location",
  },
  { name: "Trail", path: "/trail/:shiftId", title: gpsText("trail.title"), component: Trail },
];
