import { defineText } from "@/locales/i18n";

export const { useText } = defineText("edits", {
  restored: "Your unsaved changes were restored.",
  discard: "Discard them",
  earlier: {
    title: "An earlier entry was never sent",
    hint: "It is from {{visit}}. Filling in this form replaces it.",
    restore: "Bring it back",
  },
  stale: "Someone else changed this",
  staleHint: "Your changes are still in the form. Check these newer values, then save again.",
  noClash: "Your changes are still in the form, and nothing clashes with them. Save again.",
  alreadySaved: "This was already saved",
  alreadySavedHint:
    "An earlier save went through, and now holds these values. Save again to replace them with what is in the form.",
  saveAsNew: "Make this a separate one",
  blank: "None",
  yes: "Yes",
  no: "No",
});
