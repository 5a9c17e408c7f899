import { defineText } from "@/locales/i18n";

export const { useText, t } = defineText("deliveries-office", {
  state: {
    applied: "No exception noted",
    conflict: "Needs a decision",
    accepted: "Accepted as delivered",
    set_aside: "Kept, not applied",
  },
  proof: {
    receiver: "Received by",
    signature: "Signature",
    unsigned: "Not signed",
    count: "Items",
    uncounted: "Not counted",
    ofBooked: "{{counted}} of {{expected}} booked",
  },
  capture: {
    at: "When",
    drop: "Drop",
    by: "Recorded by",
    driver: "Driver",
    carrier: "Carried by",
    units: "Vehicle",
    where: "Position",
    accuracy: "{{coordinates}}, within {{metres}} m",
    refused: "Conflict",
  },
  dispute: {
    title: "The booking has changed",
    dropAddress: "The drop was {{had}}, and is now {{now}}.",
    loadDesc: "The load was {{had}}, and is now {{now}}.",
    expectedItemCount: "The item count was {{had}}, and is now {{now}}.",
    unset: "not set",
  },
  note: {
    add: "Add a note",
    hint: "A proof of delivery is never changed. Your note is shown with it.",
    label: "Note",
    correction: "Note",
    byline: "{{at}} · {{name}}",
    accepted: "Accepted as delivered",
    set_aside: "Set aside",
  },
  settle: {
    accept: "Accept as delivered",
    acceptHint: "The job becomes delivered, with this proof's time, drop, items, driver and truck.",
    unapproved:
      "The job becomes delivered, with this proof's time, drop, items, driver and truck. Unless that driver's load was approved, the missed approval stays on the record.",
    replace: "Use this proof",
    replaceHint:
      "The job takes this proof's time, count and condition. The paper proof stays on record.",
    keep: "Keep as is",
    keepHint: "The job does not change. The proof stays on record.",
  },
  paper: {
    title: "Paper proof of delivery",
    hint: "This completes job {{number}}, labelled “Entered by office”.",
    at: "Delivered at",
    scans: "Scan or photos",
  },
});
