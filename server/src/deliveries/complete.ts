import { EXCEPTION_PHRASES } from "@tjd/core/deliveries/outcomes";
import { termsDisputed } from "@tjd/core/deliveries/rules";
import type { Row } from "../db/schema";
import type { Write } from "../http/context";
import { jobTitle, tellBothFirms } from "../jobs/alerts";
import { searchTextOf } from "../jobs/fields";
import type { JobChange, JobRow } from "../jobs/queries";
import { recordMove } from "../jobs/record-move";
import { jobAtVersion } from "../jobs/versions";
import { crewOf } from "./consignment";

const WITH_THE_DROP = ["dropLat", "dropLng", "dropContactName", "dropContactPhone"] as const;

/** What must change for the job to read as this proof delivered it: by whom, in what, and where. */
export async function changeToDelivered(
  { db }: Write,
  job: JobRow,
  proof: Row<"proofs">,
): Promise<JobChange> {
  const had = await jobAtVersion(db, job, proof.jobVersion);
  const disputed = termsDisputed(had, job);
  const terms = disputed.includes("dropAddress") ? [...disputed, ...WITH_THE_DROP] : disputed;
  const booking = Object.fromEntries(terms.map((term) => [term, had[term]]));
  const delivered = {
    ...booking,
    ...crewOf(proof, had),
    searchText: searchTextOf({ ...job, ...booking }),
  };
  return Object.fromEntries(
    Object.entries(delivered).filter(([column, value]) => value !== job[column as keyof JobRow]),
  );
}

/** Marks a locked job delivered, at its proof's original time. */
export async function completeJob(
  write: Write,
  before: JobRow,
  proof: Row<"proofs">,
  reason?: string,
): Promise<JobRow> {
  const { at, lat, lng, accuracyM, exception } = proof;
  const enteredByOffice = proof.enteredByOffice === 1 || proof.byUserId !== write.caller.id;
  const { job } = await recordMove(
    write,
    before,
    { status: "delivered", at, lat, lng, accuracyM, reason, enteredByOffice, madeOn: proof },
    {
      ...(await changeToDelivered(write, before, proof)),
      proofId: proof.id,
      deliveryProblem: exception,
    },
  );
  if (exception) {
    await tellBothFirms(write, job, {
      kind: "delivery_exception",
      occasion: proof.id,
      occurredAt: at,
      message:
        `${jobTitle(job)} was delivered ${EXCEPTION_PHRASES[exception]}. ${proof.note}`.trim(),
    });
  }
  return job;
}
