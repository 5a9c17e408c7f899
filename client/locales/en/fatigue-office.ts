import { defineText } from "@/locales/i18n";

export const { useText, t } = defineText("fatigueOffice", {
  list: {
    title: "Fatigue",
    limits: "Limits",
    show: "Show",
    onDuty: "On duty",
    all: "All drivers",
    search: "Search drivers",
    driver: "Driver",
    timeLeft: "Time left",
    state: "Now",
    stateSince: "{{state}} since {{time}}",
    nextLimit: "Next limit",
    nextStart: "{{limit}}. Can start again {{time}}",
    contact: "Last contact",
    never: "Never",
    emptyTitle: "No drivers yet",
    emptyMessage: "Add a driver under People, and their work and rest will show here.",
    noneOnDuty: "Nobody is on duty. Choose All drivers to see who is rested.",
    noMatch: "No driver has that name. Clear the search to see them all.",
  },
  driver: {
    title: "Work and rest",
    week: "{{from}} to {{to}}",
    earlier: "Earlier week",
    later: "Later week",
    silent:
      "No contact since {{time}}. Breaks taken since then have not arrived, so these figures are unconfirmed.",
    neverHeard: "This driver's phone has not been heard from, so these figures are unconfirmed.",
    settings: "How this driver is counted",
    base: "Base time zone",
    baseHint:
      "Days and night rests follow the base, wherever the truck is. Earlier days keep the base that they had.",
    firmZone: "The organisation's",
    diary: "Keeps a written work diary",
  },
  limits: {
    title: "Fatigue limits",
    intro:
      "Your own limits are counted beside standard hours, and drivers are warned for whichever leaves less. A change applies from now on and never rescores the past.",
    looser:
      "These are looser than standard hours. Standard hours are still counted, and still stop work first.",
    field: {
      workIn5h30Min: "Most work in 5.5 h",
      workIn8hMin: "Most work in 8 h",
      workIn11hMin: "Most work in 11 h",
      workIn24hMin: "Most work in 24 h",
      restIn24hMin: "Least unbroken rest in 24 h",
      restBlockMin: "Shortest break that counts",
    },
    standard: "Standard hours: {{time}}",
    rolling: "Count the 24 h of work in any window",
    rollingHint:
      "Stricter than the law, which counts from the end of a long rest. Fleets that run full 12 h days meet it often.",
    reason: "Reason for the change",
    save: "Save limits",
    saved: "Limits saved",
    reset: "Use standard hours",
    changes: "Changes",
    change: "{{name}}, {{time}}",
    rollingOff: "The 24 h of work is counted from the end of a long rest",
  },
});
