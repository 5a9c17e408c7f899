import type { FailedDelivery, Proof } from "@tjd/core/contracts/deliveries";
import type { Job } from "@tjd/core/contracts/jobs";
import { EXCEPTION_PHRASES, FAILURE_PHRASES, type ProofState } from "@tjd/core/deliveries/outcomes";
import { formatKg } from "@tjd/core/fields/numbers";
import { isSubcontracted } from "@tjd/core/partners/offers";
import { inWords } from "@tjd/core/reports/values";
import type { Read } from "../../http/context";
import type { Block, Fact } from "../pdf/content";
import { numbered, photoBlock, type Labelled } from "./photos";
import { clockDoubt, lines, positionText, when } from "./wording";

const STATE_WARNINGS: Record<ProofState, string | null> = {
  applied: null,
  conflict:
    "Recorded, not applied: a dispatcher has not yet decided whether this completes the job.",
  accepted: "Accepted as delivered after it was first refused. Its notes say by whom, and why.",
  set_aside: "Recorded, not applied: a dispatcher decided that this does not complete the job.",
};

/** Never the pricing notes: these files go to customers and auditors. */
export function consignmentFacts(job: Job): Fact[] {
  return [
    ["Customer", job.customer],
    ["Reference", job.reference],
    ["Pickup", job.pickup.address],
    ["Drop", job.drop.address],
    ["Load", lines(job.loadDesc, formatKg(job.weightKg), job.dangerousGoods && "Dangerous goods")],
    ["Booked by", isSubcontracted(job) ? job.ownerName : null],
    ["Carried by", job.assigneeName],
    ["Vehicle", [job.vehicleRego, ...job.trailerRegos].filter(Boolean).join(" + ")],
  ];
}

function captureFacts(read: Read, capture: Proof | FailedDelivery): Fact[] {
  return [
    ["Time", lines(when(read, capture.at), clockDoubt(read, capture))],
    ["Position", positionText(capture) ?? "No position"],
    ["Recorded by", lines(capture.byName, capture.enteredByOffice && "Entered by office")],
    ["Note", capture.note],
  ];
}

function countText({ itemCount }: Proof, { expectedItemCount }: Job): string {
  const booked = expectedItemCount === null ? "" : ` (${expectedItemCount} booked)`;
  return `${itemCount ?? "Not counted"}${booked}`;
}

export async function proofBlocks(read: Read, job: Job, proof: Proof): Promise<Block[]> {
  const { signatureKey, exception } = proof;
  const warning = STATE_WARNINGS[proof.state];
  const signature: Labelled[] = signatureKey
    ? [[signatureKey, `Signature of ${proof.receiverName}`]]
    : [];
  return [
    ...(warning ? [{ text: warning, warning: true }] : []),
    {
      facts: [
        ["Received by", proof.receiverName],
        ["Signature", signatureKey ? null : "Not signed"],
        ["Items", countText(proof, job)],
        [
          "Condition",
          exception ? `Delivered ${EXCEPTION_PHRASES[exception]}` : "No exception recorded",
        ],
        ...captureFacts(read, proof),
        ["Refused because", proof.refusedReason],
      ],
    },
    {
      columns: ["Added", "Kind", "By", "Note"],
      rows: proof.notes.map((note) => [
        when(read, note.at),
        inWords(note.kind),
        note.byName,
        note.text,
      ]),
    },
    await photoBlock(read, [...signature, ...numbered(proof.photoKeys)]),
  ];
}

export async function failureBlocks(read: Read, failure: FailedDelivery): Promise<Block[]> {
  return [
    { subheading: `Could not deliver: ${FAILURE_PHRASES[failure.reason]}` },
    { facts: captureFacts(read, failure) },
    await photoBlock(read, numbered(failure.photoKeys)),
  ];
}
