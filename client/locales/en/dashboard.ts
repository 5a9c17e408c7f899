import { defineText } from "@/locales/i18n";

export const { useText, t } = defineText("dashboard", {
  title: "Dashboard",
  needsYou: "Needs attention",
  allClear: "No open alerts. Breaches, conflicts and delivery problems appear here.",
  moreAlerts: "More are waiting",
  allAlerts: "All alerts",
  jobs: "Jobs",
  deliveredToday: "Delivered today",
  cancelledToday: "{{count}} cancelled today",
  map: "On the road",
  reviews: {
    title: "Waiting for review",
    renewal: "Licence renewal",
    induction: "Induction: {{title}}",
  },
  fatigue: {
    title: "Fatigue",
    all: "All drivers",
    none: "Nobody is working",
    noneHint: "Drivers appear here during a shift, least time left first.",
  },
  steps: {
    title: "First steps",
    progress: "{{done}} of {{total}} done",
    done: "Done",
    vehicle: "Add a vehicle",
    vehicleHint: "Drivers pick it when they start a shift.",
    driver: "Invite a driver",
    driverHint: "You hand them a link or a code. No mail is sent.",
    checklist: "Review the shift checklist",
    checklistHint: "A built-in one is used until you publish your own.",
    job: "Create a job",
    jobHint: "Give it a driver and a vehicle, and it goes to their phone.",
  },
});
