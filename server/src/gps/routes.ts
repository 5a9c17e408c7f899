import { gpsApi } from "@tjd/core/contracts/gps";
import { refuse, type Refusal } from "@tjd/core/refusals";
import type { Read } from "../http/context";
import { route, writeRoute, type Route } from "../http/route";
import { findVisibleShift } from "../shifts/queries";
import { receiveBatch } from "./batches";
import { livePositions } from "./live";
import { answerNotice } from "./notice";
import type { TrackedShift } from "./shift-queries";
import { coverageOf, exportTrail, sendTrail } from "./trails";

async function withShift<Result>(
  read: Read,
  id: string,
  use: (shift: TrackedShift) => Promise<Result>,
): Promise<Result | Refusal> {
  const shift = await findVisibleShift(read, id);
  return shift ? use(shift) : refuse("not_found", "Shift");
}

export const gpsRoutes: Route[] = [
  route(gpsApi.sendBatch, {
    access: ["drive"],
    takesOutbox: true,
    handle: (read, { body }) => receiveBatch(read, body),
  }),
  route(gpsApi.livePositions, {
    access: "signedIn",
    handle: livePositions,
  }),
  route(gpsApi.trail, {
    access: "signedIn",
    handle: (read, { params, reply }) =>
      withShift(read, params.id, (shift) => sendTrail(read, shift, reply)),
  }),
  route(gpsApi.trailCsv, {
    access: "signedIn",
    handle: (read, { params, reply }) =>
      withShift(read, params.id, (shift) => exportTrail(read, shift, reply)),
  }),
  route(gpsApi.coverage, {
    access: "signedIn",
    handle: (read, { params }) => withShift(read, params.id, (shift) => coverageOf(read, shift)),
  }),
  writeRoute(gpsApi.answerNotice, {
    access: ["drive"],
    evidence: ({ at }) => ({ kind: "tracking notice answer", at }),
    handle: (write, { body }) => answerNotice(write, body),
  }),
];
