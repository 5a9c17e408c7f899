import type { BoardJob, JobOutlook } from "@tjd/core/contracts/scheduler";
import { isOnDriverPhone } from "@tjd/core/jobs/assignment";
import type { Outlook } from "@tjd/core/scheduler/outlook";
import { iso } from "@tjd/core/time/iso";
import { fromJson } from "../db/table";
import type { BoardJobRow } from "./queries";

export function presentOutlook({ endAt, breaks, flags, earliestStart }: Outlook): JobOutlook {
  return {
    endAt: iso(endAt),
    breaks: breaks.map(({ start, end }) => [iso(start), iso(end)]),
    flags,
    earliestStart: iso(earliestStart),
  };
}

/** Drafts and delivered jobs have no outlook. */
export function presentBoardJob(row: BoardJobRow, outlook?: Outlook): BoardJob {
  return {
    ...row,
    ...presentOutlook(
      outlook ?? { endAt: row.finishedAt, breaks: [], flags: [], earliestStart: null },
    ),
    trailerIds: fromJson(row.trailerIds),
    plannedStart: iso(row.plannedStart),
    windowStart: iso(row.windowStart),
    windowEnd: iso(row.windowEnd),
    onDriverPhone: isOnDriverPhone(row),
  };
}
