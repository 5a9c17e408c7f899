import type { Job, JobHistoryEntry } from "@tjd/core/contracts/jobs";
import { missedChangesText } from "@tjd/core/jobs/versions";
import { refuse, type Refusal } from "@tjd/core/refusals";
import { inWords } from "@tjd/core/reports/values";
import type { FastifyReply } from "fastify";
import { audit } from "../../audit/audit";
import { listFailures, listProofs } from "../../deliveries/queries";
import type { Read } from "../../http/context";
import { findVisibleJob } from "../../jobs/access";
import { listEvents } from "../../jobs/event-queries";
import { presentJob } from "../../jobs/present";
import type { JobRow } from "../../jobs/queries";
import { listOffers } from "../../partners/offer-queries";
import type { Block } from "../pdf/content";
import { sendPdf } from "../pdf/send";
import { defectsOfTrip, shiftsOfTrip, tripOf } from "../queries/job-shifts";
import { changeBlocks, redFlagBlocks } from "./changes";
import { defectBlocks } from "./defects";
import {
  attemptFacts,
  consignmentFacts,
  consignmentOf,
  failureBlocks,
  proofBlocks,
} from "./delivery";
import { loadBlocks } from "./load";
import { offerBlocks } from "./offers";
import { everyPage } from "./pages";
import { refusedBlocks } from "./refused";
import { shiftBlocks } from "./shift";
import { clockNote, lines, positionText, when } from "./wording";

const NONE_REFUSED = "Nothing that this organisation's drivers sent for the job was refused.";

function eventRow(read: Read, event: JobHistoryEntry): string[] {
  const { kind, status, driverName, byName } = event;
  return [
    when(read, event.at),
    inWords(kind === "step" ? status : kind),
    lines(byName, event.byFirmName),
    positionText(event) ?? (event.noPosition ? "No position" : ""),
    lines(
      event.address,
      event.missedChanges.length > 0 &&
        `The driver did not have ${missedChangesText(event.missedChanges)}`,
      event.reason,
      kind === "undone" && `Back to: ${inWords(status)}`,
      driverName !== null && driverName !== byName && `Driver: ${driverName}`,
      event.enteredByOffice && "Entered by office",
      event.outsideShift && "Outside a shift",
      clockNote(read, event),
    ),
  ];
}

async function summaryBlocks(read: Read, row: JobRow, job: Job): Promise<Block[]> {
  const events = await everyPage((page) => listEvents(read, row, page));
  return [
    {
      facts: [
        ["Status", inWords(job.status)],
        ...consignmentFacts(consignmentOf(job)),
        ["Window", `${when(read, job.windowStart)} to ${when(read, job.windowEnd)}`],
        ["Planned start", when(read, job.plannedStart)],
        ["Load approval", inWords(job.loadApproval)],
      ],
    },
    { heading: "Events" },
    {
      columns: ["Time", "Event", "By", "Position", "Remarks"],
      rows: events.map((event) => eventRow(read, event)),
      ifEmpty: "The job has not been scheduled.",
    },
  ];
}

async function deliveryBlocks(read: Read, row: JobRow): Promise<Block[]> {
  const failures = await everyPage((page) => listFailures(read, row, page));
  const proofs = await everyPage((page) => listProofs(read, row, page));
  const blocks: Block[] = [{ heading: "Delivery" }];
  for (const failure of failures.reverse()) blocks.push(...(await failureBlocks(read, failure)));
  for (const proof of proofs.reverse())
    blocks.push(
      { subheading: "Proof of delivery" },
      ...(await proofBlocks(read, proof, attemptFacts(proof))),
    );
  return proofs.length > 0 ? blocks : [...blocks, { text: "No proof of delivery is on record." }];
}

async function carrierBlocks(read: Read, row: JobRow): Promise<Block[]> {
  const blocks: Block[] = [];
  const trip = await tripOf(read, row);
  const shifts = await shiftsOfTrip(read, trip);
  for (const shift of shifts) blocks.push(...(await shiftBlocks(read, shift)));
  if (row.assigneeOrgId !== read.caller.orgId) {
    const text =
      "Fatigue managed by partner. Its shift checklists, GPS records and refused records are its own.";
    return [...blocks, { heading: "Partner's shifts" }, { text }];
  }
  const text = "No shift is on record for this job, so it has no shift checklist or GPS coverage.";
  if (shifts.length === 0) blocks.push({ heading: "Shifts" }, { text });
  if (trip.length === 0) return blocks;
  const defects = await defectsOfTrip(read, trip, [row, ...shifts]);
  return [...blocks, ...(await defectBlocks(read, defects))];
}

export async function sendJobEvidence(
  read: Read,
  id: string,
  reply: FastifyReply,
): Promise<FastifyReply | Refusal> {
  const row = await findVisibleJob(read, id);
  if (!row) return refuse("not_found", "Job");
  const job = await presentJob(read, row);
  const after = { number: job.number, file: "Job evidence PDF" };
  await audit(read, { action: "exported", subjectKind: "job", subjectId: id, after });
  return sendPdf(read, reply, `job-${job.number}-evidence.pdf`, async () => ({
    title: `Evidence for job ${job.number}`,
    zone: read.caller.timezone,
    blocks: [
      ...(await summaryBlocks(read, row, job)),
      ...offerBlocks(read, await everyPage((page) => listOffers(read, { ...page, jobId: id }))),
      ...(await changeBlocks(read, row)),
      ...(await redFlagBlocks(read, row)),
      ...(await carrierBlocks(read, row)),
      ...(await loadBlocks(read, id)),
      ...(await deliveryBlocks(read, row)),
      ...(await refusedBlocks(read, { jobId: id }, { ifEmpty: NONE_REFUSED })),
    ],
  }));
}
