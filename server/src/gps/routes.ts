import { IdParams, pageOf } from "@tjd/core/contracts/common";
import {
  GpsBatchReceipt,
  LivePosition,
  NewGpsBatch,
  NewNoticeAnswer,
  NoticeAnswer,
  Trail,
  TrailCoverage,
} from "@tjd/core/contracts/gps";
import { refuse, type Refusal } from "@tjd/core/refusals";
import type { Read } from "../http/context";
import { route, writeRoute, type Route } from "../http/route";
import { findVisibleShift } from "../shifts/queries";
import { storeBatch } from "./batches";
import { livePositions } from "./live";
import { answerNotice } from "./notice";
import type { TrackedShift } from "./shift-queries";
import { coverageOf, exportTrail, viewTrail } from "./trails";

async function withShift<Result>(
  read: Read,
  id: string,
  use: (shift: TrackedShift) => Promise<Result>,
): Promise<Result | Refusal> {
  const shift = await findVisibleShift(read, id);
  return shift ? use(shift) : refuse("not_found", "Shift");
}

export const gpsRoutes: Route[] = [
  route({
    method: "POST",
    url: "/gps-batches",
    summary:
      "Store a shift's points, in any order. Repeats are harmless, and bad points are marked",
    access: ["drive"],
    body: NewGpsBatch,
    answer: GpsBatchReceipt,
    // `storeBatch` judges each point by its own time.
    capturedAt: () => 0,
    handle: (read, { body }) => storeBatch(read, body),
  }),
  route({
    method: "GET",
    url: "/live-positions",
    summary: "Every open shift's latest good position: the firm's, or a driver's own",
    access: "signedIn",
    answer: pageOf(LivePosition),
    handle: livePositions,
  }),
  route({
    method: "GET",
    url: "/shifts/:id/trail",
    summary: "A shift's good points in time order, with its gaps, stops, breaks and job steps",
    access: "signedIn",
    params: IdParams,
    answer: Trail,
    handle: (read, { params }) => withShift(read, params.id, (shift) => viewTrail(read, shift)),
  }),
  route({
    method: "GET",
    url: "/shifts/:id/trail.csv",
    summary: "A shift's points as CSV, marked ones included",
    access: "signedIn",
    params: IdParams,
    handle: (read, { params, reply }) =>
      withShift(read, params.id, (shift) => exportTrail(read, shift, reply)),
  }),
  route({
    method: "GET",
    url: "/shifts/:id/gps-coverage",
    summary: "How much of a shift has positions, without the positions",
    access: "signedIn",
    params: IdParams,
    answer: TrailCoverage,
    handle: (read, { params }) => withShift(read, params.id, (shift) => coverageOf(read, shift)),
  }),
  writeRoute({
    method: "POST",
    url: "/tracking-notice-answers",
    summary: "Accept or decline the location tracking notice",
    access: ["drive"],
    body: NewNoticeAnswer,
    answer: NoticeAnswer,
    evidence: ({ at }) => ({ kind: "tracking notice answer", at }),
    handle: (write, { body }) => answerNotice(write, body),
  }),
];
