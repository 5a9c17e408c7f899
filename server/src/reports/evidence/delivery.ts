import type { Consignment, FailedDelivery, Proof } from "@tjd/core/contracts/deliveries";
import type { Job } from "@tjd/core/contracts/jobs";
import { EXCEPTION_PHRASES, FAILURE_PHRASES, type ProofState } from "@tjd/core/deliveries/outcomes";
import { formatKg } from "@tjd/core/fields/numbers";
import { isSubcontracted } from "@tjd/core/partners/offers";
import { inWords } from "@tjd/core/reports/values";
import type { Read } from "../../http/context";
import type { Block, Fact } from "../pdf/content";
import { numbered, photoBlock, type Labelled } from "./photos";
import { clockNote, lines, positionText, when } from "./wording";

const STATE_WARNINGS: Record<ProofState, string | null> = {
  applied: null,
  conflict:
    "Recorded, not applied: a dispatcher has not yet decided whether this completes the job.",
  accepted: "Accepted as delivered after it was first refused. Its notes say by whom, and why.",
  set_aside: "Recorded, not applied: a dispatcher decided that this does not complete the job.",
};

/** A job as it stands, in the shape that its records keep. */
export function consignmentOf(job: Job): Consignment {
  return {
    ...job,
    pickupAddress: job.pickup.address,
    dropAddress: job.drop.address,
    ownerName: isSubcontracted(job) ? job.ownerName : null,
    carrierName: job.assigneeName,
    regos: [job.vehicleRego ?? [], job.trailerRegos].flat(),
  };
}

function crewFacts({ carrierName, regos, driverName }: Consignment): Fact[] {
  return [
    ["Carried by", carrierName],
    ["Vehicle", regos.join(" + ")],
    ["Driver", driverName],
  ];
}

/** Never the pricing notes: these files go to customers and auditors. */
export function consignmentFacts(consignment: Consignment): Fact[] {
  const { loadDesc, weightKg, dangerousGoods } = consignment;
  return [
    ["Customer", consignment.customer],
    ["Reference", consignment.reference],
    ["Pickup", consignment.pickupAddress],
    ["Drop", consignment.dropAddress],
    ["Load", lines(loadDesc, formatKg(weightKg), dangerousGoods && "Dangerous goods")],
    ["Booked by", consignment.ownerName],
    ...crewFacts(consignment),
  ];
}

/** Where one of a job's attempts was made and by whom, which can differ from one to the next. */
export function attemptFacts({ consignment }: Proof | FailedDelivery): Fact[] {
  return [["Drop", consignment.dropAddress], ...crewFacts(consignment)];
}

function captureFacts(read: Read, capture: Proof | FailedDelivery): Fact[] {
  return [
    ["Time", lines(when(read, capture.at), clockNote(read, capture))],
    ["Position", positionText(capture) ?? "No position"],
    ["Recorded by", lines(capture.byName, capture.enteredByOffice && "Entered by office")],
    ["Note", capture.note],
  ];
}

function countText({ itemCount, consignment: { expectedItemCount } }: Proof): string {
  const booked = expectedItemCount === null ? "" : ` (${expectedItemCount} booked)`;
  return `${itemCount ?? "Not counted"}${booked}`;
}

export async function proofBlocks(read: Read, proof: Proof, first: Fact[] = []): Promise<Block[]> {
  const { signatureKey, exception } = proof;
  const warning = STATE_WARNINGS[proof.state];
  const signature: Labelled[] = signatureKey
    ? [[signatureKey, `Signature of ${proof.receiverName}`]]
    : [];
  return [
    ...(warning ? [{ text: warning, warning: true }] : []),
    {
      facts: [
        ...first,
        ["Received by", proof.receiverName],
        ["Signature", signatureKey ? null : "Not signed"],
        ["Items", countText(proof)],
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
    { facts: [...attemptFacts(failure), ...captureFacts(read, failure)] },
    await photoBlock(read, numbered(failure.photoKeys)),
  ];
}
