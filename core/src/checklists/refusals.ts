import type { RefusalEntries } from "../refusal-entry";

export const checklistRefusals = {
  checklist_unanswered: { status: 409, reason: (item: string) => `"${item}" is not answered` },
  checklist_reason_needed: {
    status: 409,
    reason: (item: string) => `Say why "${item}" does not apply`,
  },
  checklist_photo_needed: { status: 409, reason: (item: string) => `"${item}" needs a photo` },
  checklist_unknown_item: {
    status: 409,
    reason: (itemId: string) => `This version of the checklist has no item "${itemId}"`,
  },
} satisfies RefusalEntries;
