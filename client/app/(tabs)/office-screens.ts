import type { ScreenDefinition } from "@/app/navigation/screen-definition";
import { t as accounts } from "@/locales/en/accounts";
import { t as dashboard } from "@/locales/en/dashboard";
import { t as jobs } from "@/locales/en/jobs-office";
import { t as loads } from "@/locales/en/loads-office";
import { t as scheduler } from "@/locales/en/scheduler";
import Dashboard from "./dashboard";
import Jobs from "./jobs";
import Loads from "./loads";
import More from "./more";
import Scheduler from "./scheduler";

export const screens: ScreenDefinition[] = [
  {
    name: "Dashboard",
    path: "/office",
    title: dashboard("title"),
    component: Dashboard,
    tab: "dashboard",
  },
  {
    name: "Scheduler",
    path: "/office/scheduler",
    title: scheduler("title"),
    component: Scheduler,
    tab: "calendar-month",
  },
  {
    name: "Jobs",
    path: "/office/jobs",
    title: jobs("list.title"),
    component: Jobs,
    tab: "inventory-2",
  },
  {
    name: "Loads",
    path: "/office/loads",
    title: loads("title"),
    component: Loads,
    right: "decide",
    tab: "fact-check",
  },
  {
    name: "OfficeMore",
    path: "/office/more",
    title: accounts("more.title"),
    component: More,
    tab: "grid-view",
  },
];
