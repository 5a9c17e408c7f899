import { checklistsApi, ChecklistResponse, ResponseQuery } from "@tjd/core/contracts/checklists";
import { type Page } from "@tjd/core/contracts/common";
import type { z } from "zod";
import type { Read } from "../http/context";
import { route, type Route } from "../http/route";
import { visibleChecks } from "../loads/records";
import { findVisibleShift } from "../shifts/queries";
import { findOwnResponse, listOwnResponses, responsesBy } from "./response-queries";

async function listResponses(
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

export const responseRoutes: Route[] = [
  route(checklistsApi.listResponses, {
    access: "signedIn",
    handle: (read, { query }) => listResponses(read, query),
  }),
  route(checklistsApi.getResponse, {
    access: "signedIn",
    handle: (read, { params }) => findOwnResponse(read, params.id),
  }),
];
