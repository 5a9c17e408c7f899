import { z } from "zod";
import { WEIGHT_KG } from "../fields/numbers";
import { WORK_MINUTES } from "../jobs/fields";
import { JOB_STATUSES } from "../jobs/states";
import { FLAG_KINDS } from "../scheduler/flags";
import { MAX_TRAILERS } from "../shifts/states";
import { DateInput, Id, Instant, IsoTime, numberWithin } from "./common";
import type { Endpoints } from "./endpoint";

/** Worst first. */
const Flags = z.array(z.object({ kind: z.enum(FLAG_KINDS), text: z.string() }));

/** What is expected of a job if it runs as planned. */
export const JobOutlook = z.object({
  /** With the breaks that it needs. Null without a work duration. */
  endAt: IsoTime.nullable(),
  breaks: z.array(z.tuple([IsoTime, IsoTime])),
  flags: Flags,
  /** With a projected breach: the first start that avoids it, if any does. */
  earliestStart: IsoTime.nullable(),
});
export type JobOutlook = z.infer<typeof JobOutlook>;

export const BoardJob = JobOutlook.extend({
  id: z.string(),
  number: z.number(),
  version: z.number(),
  status: z.enum(JOB_STATUSES),
  customer: z.string(),
  driverId: z.string().nullable(),
  vehicleId: z.string().nullable(),
  trailerIds: z.array(z.string()),
  plannedStart: IsoTime,
  workMinutes: z.number().nullable(),
  windowStart: IsoTime,
  windowEnd: IsoTime,
  weightKg: z.number(),
  onDriverPhone: z.boolean(),
});
export type BoardJob = z.infer<typeof BoardJob>;

/** A driver or a powered vehicle, with what is wrong with it today. */
export const BoardRow = z.object({
  id: z.string(),
  name: z.string(),
  active: z.boolean(),
  flags: Flags,
});
export type BoardRow = z.infer<typeof BoardRow>;

export const Board = z.object({
  drivers: z.array(BoardRow),
  vehicles: z.array(BoardRow),
  /** Those planned for the period or running into it, then the earliest drafts of any date. */
  jobs: z.array(BoardJob),
  /** There are more drafts than `jobs` holds. */
  moreDrafts: z.boolean(),
});
export type Board = z.infer<typeof Board>;

export const BoardQuery = z.object({
  from: DateInput,
  days: z.coerce.number().int().min(1).max(7).default(7),
});

const asNumber = z.coerce.number<string | number>();

export const AssignmentQuery = z.object({
  /** Left out for a job that is not saved yet. */
  jobId: Id.optional(),
  driverId: Id,
  vehicleId: Id.optional(),
  /** With commas between. */
  trailerIds: z
    .string()
    .transform((ids) => ids.split(",").filter(Boolean))
    .pipe(z.array(Id).max(MAX_TRAILERS))
    .default([]),
  plannedStart: Instant,
  workMinutes: asNumber.pipe(numberWithin(WORK_MINUTES)).optional(),
  windowStart: Instant.optional(),
  windowEnd: Instant.optional(),
  weightKg: asNumber.pipe(numberWithin(WEIGHT_KG)).optional(),
});

export const AssignmentOutlook = JobOutlook.extend({
  /** Why it would be refused whatever the reason given. */
  refusal: z.string().nullable(),
});
export type AssignmentOutlook = z.infer<typeof AssignmentOutlook>;

export const schedulerApi = {
  board: {
    method: "GET",
    path: "/schedule",
    summary: "Up to a week of jobs with their drivers, vehicles and flags, and the drafts",
    query: BoardQuery,
    answer: Board,
  },
  checkAssignment: {
    method: "GET",
    path: "/schedule/check",
    summary: "The flags that an assignment would raise. Nothing is stored",
    query: AssignmentQuery,
    answer: AssignmentOutlook,
  },
} as const satisfies Endpoints;
