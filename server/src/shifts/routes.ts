import { shiftsApi } from "@tjd/core/contracts/shifts";
import { photoKeysOf } from "../checklists/responses";
import { route, writeRoute, type Route } from "../http/route";
import { endShift } from "./end";
import { withNoGps } from "./no-gps-queries";
import { reviewReading } from "./odometer";
import { overrideShift } from "./override";
import { listShifts } from "./queries";
import { readShift } from "./reading";
import { withRegos } from "./regos";
import { startShift } from "./start";
import { swapTrailers } from "./trailers";

export const shiftRoutes: Route[] = [
  route(shiftsApi.list, {
    access: "signedIn",
    async handle(read, { query }) {
      const page = await listShifts(read, query);
      return { ...page, items: await withRegos(read, await withNoGps(read, page.items)) };
    },
  }),
  route(shiftsApi.get, {
    access: "signedIn",
    handle: (read, { params }) => readShift(read, params.id),
  }),
  writeRoute(shiftsApi.start, {
    access: ["drive"],
    evidence: ({ id, startAt, checklist }) => ({
      kind: "shift_checklist",
      at: startAt,
      shiftId: id,
      fileKeys: photoKeysOf(checklist.answers),
    }),
    keepsOwnEvidence: ["shift_unlicensed"],
    handle: (write, { body }) => startShift(write, body),
  }),
  writeRoute(shiftsApi.end, {
    access: ["drive", "decide"],
    evidence: ({ endAt }, { id }) => ({ kind: "shift_end", at: endAt, shiftId: id }),
    handle: (write, { params, body }) => endShift(write, params.id, body),
  }),
  writeRoute(shiftsApi.override, {
    access: ["drive", "decide"],
    evidence: ({ shiftId, at }) => ({ kind: "shift_override", at, shiftId }),
    handle: (write, { body }) => overrideShift(write, body),
  }),
  writeRoute(shiftsApi.swapTrailers, {
    access: ["drive"],
    evidence: ({ shiftId, at, checklist }) => ({
      kind: "trailer_swap",
      at,
      shiftId,
      fileKeys: photoKeysOf(checklist.answers),
    }),
    handle: (write, { body }) => swapTrailers(write, body),
  }),
  writeRoute(shiftsApi.reviewOdometer, {
    access: ["decide"],
    handle: (write, { body }) => reviewReading(write, body),
  }),
];
