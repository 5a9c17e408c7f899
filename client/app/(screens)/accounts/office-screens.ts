import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t } from "@/locales/en/accounts";
import { t as office } from "@/locales/en/accounts-office";
import { joiningLinks } from "./joining-links";
import Organisation from "./organisation";
import People from "./people";
import Settings from "./settings";

export const screens: ScreenDefinition[] = [
  {
    name: "People",
    path: "/office/people",
    title: office("people.title"),
    component: People,
    right: "administer",
    tile: "group",
  },
  {
    name: "Organisation",
    path: "/office/organisation",
    title: office("organisation.title"),
    component: Organisation,
    right: "administer",
    tile: "business",
  },
  {
    name: "Settings",
    path: "/office/settings",
    title: t("settings.title"),
    component: Settings,
    tile: "settings",
  },
  ...joiningLinks,
];
