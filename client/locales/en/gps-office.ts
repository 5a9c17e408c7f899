import { defineText } from "@/locales/i18n";

export const { useText, t } = defineText("gps-office", {
  live: {
    map: "Live map of drivers",
    list: "Drivers on shift",
    search: "Find a driver or rego",
    emptyTitle: "Nobody is on shift",
    emptyBody: "A truck appears here when its driver starts a shift.",
    noMatch: "No driver or rego matches. Clear the search to see everyone.",
    who: "{{name}} · {{rego}}",
    live: "Live",
    historyIncomplete: "Hours unconfirmed",
    onBreak: "On a break",
    no_gps: "No GPS",
    no_contact: "No contact",
    noPosition: "No position yet",
    position: "Seen {{age}}",
    speed: "{{kmh}} km/h",
    lastHeard: "Last heard {{age}}",
    trail: "Trail of {{name}}",
  },
  advice: {
    title: "Before you track drivers",
    intro:
      "This app logs a driver’s location during shifts, once they have accepted its tracking notice. Their acceptance records that they agree to start at once. Your state may ask more of you:",
    nsw: "Give 14 days’ written notice (less by agreement, or before a new employee starts), and put a visible notice on each vehicle.",
    act: "Give notice, and consult your workers first.",
    vic: "Get each driver’s consent.",
    other: "Not confirmed here. Check your own surveillance law.",
    states: { nsw: "NSW", act: "ACT", vic: "Victoria", other: "Other states" },
    caveat: "This is a summary, not legal advice, and the law may have changed.",
  },
});
