import { defineText } from "@/locales/i18n";

export const { useText } = defineText("checklists", {
  result: { pass: "Pass", fail: "Fail", na: "N/A" },
  critical: "Critical",
  addDetail: "Add a note or photo: {{item}}",
  note: "Note",
  whatIsWrong: "What is wrong?",
  whyNotApplicable: "Why does it not apply?",
  photos: "Photos",
  prefilled: "An open defect fails this item until the office clears it.",
  fault: {
    unanswered: "Choose Pass, Fail or N/A",
    reason_needed: "Say why this critical item does not apply",
    photo_needed: "Add a photo of this item",
  },
});
