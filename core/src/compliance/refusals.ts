import type { RefusalEntries } from "../refusal-entry";

export const complianceRefusals = {
  wrong_document_subject: {
    status: 400,
    reason: (kind: string, subjects: string) => `${kind} can only belong to a ${subjects}`,
  },
  odometer_not_maintenance: { status: 400, reason: "Only maintenance falls due by odometer" },
  expiry_required: {
    status: 400,
    reason: "Enter the date, or for maintenance the odometer reading, at which it falls due",
  },
  licence_photo_required: { status: 400, reason: "Add a photo of the licence" },
  renewal_decided: { status: 409, reason: "This renewal has already been decided" },
  renewal_withdrawn: { status: 409, reason: "This renewal has been withdrawn" },
  not_a_renewal: {
    status: 400,
    reason: "A renewal must be of the same kind, and for the same person, vehicle or firm",
  },
  document_not_current: { status: 409, reason: "This item is no longer in the register" },
} satisfies RefusalEntries;
