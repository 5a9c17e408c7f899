import { z } from "zod";
import { LIMITS } from "../limits";
import {
  MAX_TRAILERS,
  ODOMETER_FLAGS,
  OVERRIDE_ROUTES,
  SHIFT_ENDINGS,
  SHIFT_EVENT_KINDS,
  SHIFT_FLAGS,
  SHIFT_STATUSES,
} from "../shifts/states";
import { ChecklistInput, ChecklistResponse } from "./checklists";
import { ReadBackProof, ShiftBlock } from "./read-back";
import {
  Id,
  IdParams,
  Instant,
  IsoTime,
  Line,
  Name,
  Note,
  pageOf,
  PageQuery,
  Reason,
  receiptFields,
} from "./common";
import type { Endpoints } from "./endpoint";
import { OdometerKm } from "./vehicles";

const Status = z.enum(SHIFT_STATUSES);
export const TrailerIds = z
  .array(Id)
  .max(MAX_TRAILERS, `A shift has at most ${MAX_TRAILERS} trailers`)
  .refine((ids) => new Set(ids).size === ids.length, "A trailer is named twice");

/** A shift as the driver's device holds it. */
export const OwnShift = z.object({
  id: z.string(),
  driverId: z.string(),
  vehicleId: z.string(),
  trailerIds: z.array(z.string()),
  startAt: IsoTime,
  /** Work begins with the pre-start check, so this is at or before `startAt`. */
  workStartAt: IsoTime,
  endAt: IsoTime.nullable(),
  startOdometer: z.number(),
  endOdometer: z.number().nullable(),
  status: Status,
  ending: z.enum(SHIFT_ENDINGS).nullable(),
  /** The last check made: the shift's own id at first, then that of each trailer swap. */
  checkId: z.string(),
  /** What has not been overridden. It stays on a shift that was closed while blocked. */
  blocks: z.array(ShiftBlock),
  /** The latest override. */
  override: z
    .object({
      route: z.enum(OVERRIDE_ROUTES),
      byName: z.string().nullable(),
      note: z.string(),
      at: IsoTime,
    })
    .nullable(),
  flags: z.array(z.enum(SHIFT_FLAGS)),
});
export type OwnShift = z.infer<typeof OwnShift>;

export const Shift = OwnShift.extend({
  driverName: z.string(),
  vehicleRego: z.string(),
  /** The rego that each unit then had, by its id. Only a read says. */
  regos: z.record(z.string(), z.string()).optional(),
  /** Readings that the office called wrong and has not corrected. Read with `odometerInForce`. */
  wrongReadings: z.array(z.enum(ODOMETER_FLAGS)).optional(),
  /** Location was off or not agreed to for some of it. Only the list says. */
  noGps: z.boolean().optional(),
  ...receiptFields,
});
export type Shift = z.infer<typeof Shift>;

export const ShiftEvent = z.object({
  id: z.string(),
  kind: z.enum(SHIFT_EVENT_KINDS),
  at: IsoTime,
  receivedAt: IsoTime,
  /** Null when the server noticed it. */
  byName: z.string().nullable(),
  summary: z.string(),
  note: z.string(),
});
export type ShiftEvent = z.infer<typeof ShiftEvent>;

export const ShiftDetail = Shift.extend({
  /** The driver's last job step between this shift's start and the next one's. */
  lastJobStepAt: IsoTime.nullable(),
  events: z.array(ShiftEvent),
  checklists: z.array(ChecklistResponse),
});
export type ShiftDetail = z.infer<typeof ShiftDetail>;

export const NewShift = z.object({
  id: Id.optional(),
  vehicleId: Id,
  trailerIds: TrailerIds.default([]),
  startAt: Instant,
  /** When the checklist was opened, or the start that the driver gave. */
  workStartAt: Instant.optional(),
  /** Says that the driver gave `workStartAt`, which makes it an amendment. */
  enteredStart: z.object({ openedAt: Instant, reason: Reason }).optional(),
  startOdometer: OdometerKm,
  checklist: ChecklistInput,
  /** The shift that this one takes over from, with no rest between. */
  replaces: z.object({ shiftId: Id, endOdometer: OdometerKm.nullish() }).optional(),
});
export type NewShift = z.input<typeof NewShift>;

/** With a `reason`, the time was typed afterwards, and may correct an earlier end. */
export const ShiftEnd = z.object({
  endAt: Instant,
  endOdometer: OdometerKm.nullish(),
  reason: Reason.optional(),
  /** The end that the caller saw, null for none, so that nobody corrects an end unawares. */
  previousEndAt: Instant.nullish(),
  /** When the driver typed it, if it then waited for signal. */
  madeAt: Instant.optional(),
});
export type ShiftEnd = z.input<typeof ShiftEnd>;

export const ShiftQuery = PageQuery.extend({
  status: Status.optional(),
  driverId: Id.optional(),
  vehicleId: Id.optional(),
});

/** Either an approver's `note`, or the `proof` of a code that one read back to the driver. */
export const NewShiftOverride = z.object({
  id: Id.optional(),
  shiftId: Id,
  /** The check whose blocks the approver saw. */
  checkId: Id.optional(),
  /** The blocks that they saw, as a phone with no signal may know of fewer. Only these are lifted. */
  blocks: z.array(ShiftBlock).optional(),
  note: Note.optional(),
  proof: ReadBackProof.optional(),
  at: Instant.optional(),
});

/** `trailerIds` is the whole new set; the checklist covers only those just coupled. */
export const NewTrailerSwap = z.object({
  id: Id.optional(),
  shiftId: Id,
  at: Instant,
  trailerIds: TrailerIds,
  /** Why a trailer that blocks the shift was dropped. With it, that trailer's blocks are lifted. */
  reason: Reason.optional(),
  checklist: ChecklistInput,
});

export const NewOdometerReview = z.object({
  shiftId: Id,
  reading: z.enum(ODOMETER_FLAGS),
  confirmed: z.boolean(),
  /** Replaces any reading, queried or not. It needs a `reason`. */
  correctedKm: OdometerKm.optional(),
  reason: Reason.optional(),
  /** The reading that the caller saw. */
  previousKm: OdometerKm.optional(),
});
export type NewOdometerReview = z.input<typeof NewOdometerReview>;

/** An open defect as every driver's device holds it. */
export const OpenDefect = z.object({
  id: z.string(),
  vehicleId: z.string(),
  itemId: z.string().nullable(),
  text: z.string(),
  note: z.string(),
  critical: z.boolean(),
  openedAt: IsoTime,
});
export type OpenDefect = z.infer<typeof OpenDefect>;

export const Defect = OpenDefect.extend({
  vehicleRego: z.string(),
  shiftId: z.string().nullable(),
  photoKeys: z.array(z.string()),
  openedByName: z.string(),
  clearedAt: IsoTime.nullable(),
  clearedByName: z.string().nullable(),
  clearedNote: z.string().nullable(),
});
export type Defect = z.infer<typeof Defect>;

export const NewDefect = z.object({
  id: Id.optional(),
  vehicleId: Id,
  itemId: Line.nullish(),
  text: Name,
  note: Note.default(""),
  critical: z.boolean(),
  photoKeys: z.array(Id).max(LIMITS.photosPerRecord).default([]),
  openedAt: Instant.optional(),
});
export type NewDefect = z.input<typeof NewDefect>;

export const DefectClearance = z.object({ clearedNote: Reason });

export const DefectQuery = PageQuery.extend({
  open: z.stringbool().optional(),
  vehicleId: Id.optional(),
  shiftId: Id.optional(),
});

export const shiftsFirm = { defects: z.array(OpenDefect) };
/** Unfinished shifts, the latest one and the last 28 days'. Read with `currentShift`. */
export const shiftsOwnWork = { shifts: z.array(OwnShift) };

export const shiftsApi = {
  listDefects: {
    method: "GET",
    path: "/defects",
    summary: "Defects, newest first: the firm's, or those that a driver opened",
    query: DefectQuery,
    answer: pageOf(Defect),
  },
  reportDefect: {
    method: "POST",
    path: "/defects",
    summary: "Report a defect on a vehicle or trailer",
    body: NewDefect,
    answer: Defect,
  },
  clearDefect: {
    method: "PATCH",
    path: "/defects/:id",
    summary: "Clear a defect with a note, which lifts its block from each waiting shift",
    params: IdParams,
    body: DefectClearance,
    answer: Defect,
  },
  list: {
    method: "GET",
    path: "/shifts",
    summary: "Shifts, newest first: the firm's, or a driver's own",
    query: ShiftQuery,
    answer: pageOf(Shift),
  },
  get: {
    method: "GET",
    path: "/shifts/:id",
    summary: "A shift with its history and checklists",
    params: IdParams,
    answer: ShiftDetail,
  },
  start: {
    method: "POST",
    path: "/shifts",
    summary: "Submit the checklist, which opens a shift or blocks it",
    body: NewShift,
    fieldsSince: { enteredStart: 2 },
    answer: Shift,
  },
  end: {
    method: "PATCH",
    path: "/shifts/:id",
    summary: "End a shift. With a reason, enter or correct its end afterwards",
    params: IdParams,
    body: ShiftEnd,
    fieldsSince: { madeAt: 2 },
    answer: Shift,
  },
  override: {
    method: "POST",
    path: "/shift-overrides",
    summary: "Open a blocked shift, with an approver's note or a code that one read back",
    body: NewShiftOverride,
    fieldsSince: { blocks: 2 },
    answer: Shift,
  },
  swapTrailers: {
    method: "POST",
    path: "/trailer-swaps",
    summary: "Change a shift's trailers, checking those just coupled",
    body: NewTrailerSwap,
    fieldsSince: { reason: 2 },
    answer: Shift,
  },
  reviewOdometer: {
    method: "POST",
    path: "/odometer-reviews",
    summary: "Confirm or reject a queried odometer reading, or correct any reading",
    body: NewOdometerReview,
    fieldsSince: { correctedKm: 2, reason: 2, previousKm: 2 },
    answer: Shift,
  },
} as const satisfies Endpoints;
