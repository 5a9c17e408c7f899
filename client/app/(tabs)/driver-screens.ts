import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t as accounts } from "@/locales/en/accounts";
import { t as fatigue } from "@/locales/en/fatigue";
import { t as jobs } from "@/locales/en/jobs";
import { t as shifts } from "@/locales/en/shifts";
import ActiveJob from "./active-job";
import Home from "./home";
import More from "./more";
import RestLog from "./rest-log";

export const screens: ScreenDefinition[] = [
  { name: "Home", path: "/home", title: shifts("home.title"), component: Home, tab: "home" },
  {
    name: "ActiveJob",
    path: "/active-job",
    title: jobs("active.title"),
    component: ActiveJob,
    tab: "local-shipping",
  },
  {
    name: "RestLog",
    path: "/rest-log",
    title: fatigue("restLog"),
    component: RestLog,
    tab: "timer",
  },
  { name: "More", path: "/more", title: accounts("more.title"), component: More, tab: "grid-view" },
];
