import type { ChecklistResponse, ResponseQuery } from "@tjd/core/contracts/checklists";
import type { Page } from "@tjd/core/contracts/common";
import type { z } from "zod";
import { listOwnResponses, responsesBy } from "../checklists/response-queries";
import type { Read } from "../http/context";
import { findVisibleShift } from "../shifts/queries";
import { visibleChecks } from "./records";

/** Load checks and shift checks share one address. */
export async function listResponses(
  read: Read,
  { jobId, shiftId, ...page }: z.output<typeof ResponseQuery>,
): Promise<Page<ChecklistResponse> | undefined> {
  if (!jobId && !shiftId) return listOwnResponses(read, page);
  const items = jobId
    ? await visibleChecks(read, jobId)
    : (await findVisibleShift(read, shiftId!)) &&
      (await responsesBy(read.db, "shiftId", [shiftId!]));
  return items && { items, nextCursor: null };
}
