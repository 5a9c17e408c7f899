import { changeInWords } from "@tjd/core/jobs/changes";
import { iso } from "@tjd/core/time/iso";
import type { Read } from "../../http/context";
import type { JobRow } from "../../jobs/queries";
import { listRevisions } from "../../jobs/revisions";
import { redFlagsAnswered } from "../../scheduler/red-flag-queries";
import type { Block } from "../pdf/content";
import { lines, when } from "./wording";

const UNKNOWN = "Not recorded";

export async function changeBlocks(read: Read, job: JobRow): Promise<Block[]> {
  const rows = (await listRevisions(read, job)).flatMap(({ at, byName, byFirmName, changes }) =>
    changes.map((change) => {
      const { label, from, to } = changeInWords(change, read.caller.timezone);
      return [at ? when(read, at) : UNKNOWN, lines(byName ?? UNKNOWN, byFirmName), label, from, to];
    }),
  );
  const since =
    job.ownerOrgId === read.caller.orgId ? "it was booked" : "this organisation took it";
  return [
    { heading: "Changes to the booking and plan" },
    {
      columns: ["Time", "By", "What", "Old", "New"],
      rows,
      ifEmpty: `The job is unchanged since ${since}.`,
    },
  ];
}

/** The reader's firm's own, as they are about its drivers and trucks. */
export async function redFlagBlocks(read: Read, job: JobRow): Promise<Block[]> {
  const answered = await redFlagsAnswered(read, job.id);
  if (answered.length === 0) return [];
  return [
    { heading: "Scheduled despite red flags" },
    {
      columns: ["Time", "By", "Red flags", "Reason given"],
      rows: answered.map(({ at, byName, flags, reason }) => [
        when(read, iso(at)),
        byName,
        lines(...flags),
        reason,
      ]),
    },
  ];
}
