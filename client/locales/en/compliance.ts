import { defineText } from "@/locales/i18n";

export const { useText, t } = defineText("compliance", {
  state: { current: "Current", due: "Due soon", expired: "Expired" },
  field: {
    number: "Number",
    licenceNumber: "Licence number",
    licenceState: "State",
    licenceClass: "Class",
    expiresAt: "Expiry date",
  },
  selfApproved: "Self-approved",
  warning: {
    missing: "No driver licence on file",
    missingHint: "You can still work. Send the office a photo of your licence.",
    expired: "{{name}} expired on {{date}}",
    due: "{{name}} expires on {{date}}",
    blocks: "You cannot start a shift until the office accepts a current licence.",
    waiting: "Your renewal is waiting for the office.",
    send: "Send my licence",
  },
  mine: {
    title: "My licence",
    licence: "Driver licence",
    missing: "Not on file",
    pendingTitle: "Waiting for the office",
    unsentTitle: "Not sent yet",
    pending: "The licence that expires on {{date}} counts once the office accepts it.",
    rejectedTitle: "Your renewal was not accepted",
    renew: "Send a new licence",
    renewHint: "The date on file counts until the office accepts the new one.",
    first: "Send your licence",
    firstHint: "It counts once the office has accepted it.",
    photos: "Licence, front and back",
    send: "Send licence",
    outbox: "Licence renewal",
    saved: "Licence saved",
  },
});
