import { defineText } from "@/locales/i18n";

export const { useText, t } = defineText("outbox", {
  title: "Outbox",
  sendNow: "Send now",
  attention: {
    title: "Needs attention",
    hint: "These did not go through as you made them. Ring the office if you are unsure why.",
  },
  waiting: {
    title: "Waiting to send",
    hint: "Saved on this device. They go by themselves, with their original times.",
  },
  sent: "Sent",
  more: "Show more ({{count}})",
  empty: {
    title: "Everything is sent",
    message: "Work saved with no signal waits here. Last checked with the office {{ago}}.",
    check: "Check now",
  },
  state: {
    noSignal: "Waiting for signal",
    queued: "Queued",
    sending: "Sending",
    retrying: "Retry {{attempt}} of {{most}}",
    updateNeeded: "Update needed",
    serverBehind: "Waiting for server upgrade",
    failed: "Failed",
    refused: "Refused",
    fileMissing: "File missing",
    sent: "Sent",
  },
  savedAt: "Saved {{time}}",
  keptByServer: "The office has a copy of what you recorded.",
  stillOffline: "Still no connection. Everything stays saved on this device.",
  heldBy: "Goes after: {{label}}",
  updateNeeded: "A newer version of the app saved this. Update the app to send it.",
  serverBehind:
    "The office's server is older than this app, and would lose part of this. It stays saved here, and goes by itself once the server is upgraded. Tell the office.",
  tapToRetry: "Failed, tap to retry",
  sendAgain: "Send again",
  dismiss: {
    action: "Dismiss",
    title: "Dismiss this item?",
    kept: "It will be removed from this device. The office keeps its copy.",
    onlyCopy: "This is the only copy. It will be deleted with its files, and cannot be sent again.",
    fileMissing:
      "The file that was not sent will be deleted from this device. The office has the rest of the record, and will go on seeing “File missing”.",
  },
  files: {
    label: "Files",
    progress: "{{done}} of {{count}} sent",
    replace: "Replace {{name}}",
  },
  unreadable_one: "{{count}} saved item cannot be read",
  unreadable_other: "{{count}} saved items cannot be read",
  unreadableKept: "Nothing has been deleted. Tell the office, and do not clear this app's data.",
  eviction:
    "A browser can erase unsent items if the app goes unused for 7 days, or if you clear its data. Open the app with signal soon.",
});
