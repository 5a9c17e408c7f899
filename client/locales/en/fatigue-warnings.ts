import { defineText } from "@/locales/i18n";

export const { useText, t } = defineText("fatigueWarnings", {
  channel: "Break warnings",
  strip: {
    "30min": "30 min warning",
    "10min": "10 min warning",
    limit: "Work limit reached",
    stopBy: "Stop work by {{time}}",
    stopNow: "Stop and rest now",
  },
  browser: "In a browser, break warnings come only while this page stays open.",
  offTitle: "Break warnings are off",
  off: "This phone will not warn you while the app is out of sight. Allow notifications to hear them.",
  allow: "Allow notifications",
  on: "Break warnings are on. They sound 30 and 10 minutes before a limit, with or without signal.",
  exact: "Android may hold a break warning back unless Alarms and reminders is on for this app.",
  exactAction: "Check alarm setting",
});
