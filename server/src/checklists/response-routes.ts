import { ChecklistResponse, ResponseQuery } from "@tjd/core/contracts/checklists";
import { IdParams, pageOf, type Page } from "@tjd/core/contracts/common";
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
  route({
    method: "GET",
    url: "/checklist-responses",
    summary: "One job's or shift's responses in order, or the firm's or driver's, newest first",
    access: "signedIn",
    query: ResponseQuery,
    answer: pageOf(ChecklistResponse),
    handle: (read, { query }) => listResponses(read, query),
  }),
  route({
    method: "GET",
    url: "/checklist-responses/:id",
    summary: "One of the firm's responses, or of a driver's own",
    access: "signedIn",
    params: IdParams,
    answer: ChecklistResponse,
    handle: (read, { params }) => findOwnResponse(read, params.id),
  }),
];
