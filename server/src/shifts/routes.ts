import { IdParams, pageOf } from "@tjd/core/contracts/common";
import {
  NewOdometerReview,
  NewShift,
  NewShiftOverride,
  NewTrailerSwap,
  Shift,
  ShiftDetail,
  ShiftEnd,
  ShiftQuery,
} from "@tjd/core/contracts/shifts";
import { photoKeysOf } from "../checklists/responses";
import { withNoGps } from "../gps/no-gps-queries";
import { route, writeRoute, type Route } from "../http/route";
import { endShift } from "./end";
import { reviewReading } from "./odometer";
import { overrideShift } from "./override";
import { listShifts } from "./queries";
import { readShift } from "./reading";
import { startShift } from "./start";
import { swapTrailers } from "./trailers";

export const shiftRoutes: Route[] = [
  route({
    method: "GET",
    url: "/shifts",
    summary: "Shifts, newest first: the firm's, or a driver's own",
    access: "signedIn",
    query: ShiftQuery,
    answer: pageOf(Shift),
    async handle(read, { query }) {
      const page = await listShifts(read, query);
      return { ...page, items: await withNoGps(read, page.items) };
    },
  }),
  route({
    method: "GET",
    url: "/shifts/:id",
    summary: "A shift with its history and checklists",
    access: "signedIn",
    params: IdParams,
    answer: ShiftDetail,
    handle: (read, { params }) => readShift(read, params.id),
  }),
  writeRoute({
    method: "POST",
    url: "/shifts",
    summary: "Submit the checklist, which opens a shift or blocks it",
    access: ["drive"],
    body: NewShift,
    answer: Shift,
    evidence: ({ id, startAt, checklist }) => ({
      kind: "shift_checklist",
      at: startAt,
      shiftId: id,
      fileKeys: photoKeysOf(checklist.answers),
    }),
    keepsOwnEvidence: ["shift_unlicensed"],
    handle: (write, { body }) => startShift(write, body),
  }),
  writeRoute({
    method: "PATCH",
    url: "/shifts/:id",
    summary: "End a shift. With a reason, enter or correct its end afterwards",
    access: ["drive", "decide"],
    params: IdParams,
    body: ShiftEnd,
    answer: Shift,
    evidence: ({ endAt }, { id }) => ({ kind: "shift_end", at: endAt, shiftId: id }),
    handle: (write, { params, body }) => endShift(write, params.id, body),
  }),
  writeRoute({
    method: "POST",
    url: "/shift-overrides",
    summary: "Open a blocked shift, with an approver's note or a code that one read back",
    access: ["drive", "decide"],
    body: NewShiftOverride,
    answer: Shift,
    evidence: ({ shiftId, at }) => ({ kind: "shift_override", at, shiftId }),
    handle: (write, { body }) => overrideShift(write, body),
  }),
  writeRoute({
    method: "POST",
    url: "/trailer-swaps",
    summary: "Change a shift's trailers, checking those just coupled",
    access: ["drive"],
    body: NewTrailerSwap,
    answer: Shift,
    evidence: ({ shiftId, at, checklist }) => ({
      kind: "trailer_swap",
      at,
      shiftId,
      fileKeys: photoKeysOf(checklist.answers),
    }),
    handle: (write, { body }) => swapTrailers(write, body),
  }),
  writeRoute({
    method: "POST",
    url: "/odometer-reviews",
    summary: "Confirm a queried odometer reading, which updates the vehicle, or reject it",
    access: ["decide"],
    body: NewOdometerReview,
    answer: Shift,
    handle: (write, { body }) => reviewReading(write, body),
  }),
];
