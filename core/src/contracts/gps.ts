import { z } from "zod";
import { MARKS } from "../gps/point";
import { SILENCE_CAUSES, TRACKING_STATES } from "../gps/tracking";
import { JOB_STATUSES } from "../jobs/states";
import { LIMITS } from "../limits";
import { Id, IdParams, Instant, IsoTime, pageOf, Version } from "./common";
import type { Endpoints } from "./endpoint";

const State = z.enum(TRACKING_STATES);
const Cause = z.enum(SILENCE_CAUSES);
const place = { lat: z.number(), lng: z.number() };
const span = { startAt: IsoTime, endAt: IsoTime };

const Fix = z.object({
  at: IsoTime,
  ...place,
  speedKmh: z.number().nullable(),
  accuracyM: z.number().nullable(),
});
export type Fix = z.infer<typeof Fix>;

const GpsPoint = Fix.extend({ id: z.string(), driverId: z.string(), shiftId: z.string() });
type GpsPoint = z.infer<typeof GpsPoint>;

const SentPoint = Fix.partial({ speedKmh: true, accuracyM: true }).extend({
  mocked: z.boolean().optional(),
  misdated: z.boolean().optional(),
});

export const NewGpsBatch = z.object({
  shiftId: Id,
  // Documented but not checked here: `readPoint` marks a bad point rather than fail its batch.
  points: z
    .array(z.unknown().meta(z.toJSONSchema(SentPoint, { target: "openapi-3.0" })))
    .max(LIMITS.pointsPerBatch, `A batch holds at most ${LIMITS.pointsPerBatch} points`),
  /** When the device started or stopped logging, and why. */
  changes: z
    .array(z.object({ at: Instant, state: State, deviceId: Id }))
    .max(LIMITS.pointsPerBatch)
    .optional(),
});
export type NewGpsBatch = z.input<typeof NewGpsBatch>;

export const GpsBatchReceipt = z.object({ received: z.number() });
export type GpsBatchReceipt = z.infer<typeof GpsBatchReceipt>;

const Outage = z.object({ ...span, cause: Cause });

export const Trail = z.object({
  shift: z.object({
    id: z.string(),
    driverId: z.string(),
    driverName: z.string(),
    vehicleRego: z.string(),
    startAt: IsoTime,
    endAt: IsoTime.nullable(),
  }),
  /** Good points only, in time order. */
  points: z.array(GpsPoint),
  /** Includes the straight line across each gap. */
  distanceKm: z.number(),
  coveragePercent: z.number(),
  gaps: z.array(z.object({ ...span, cause: Cause.nullable(), distanceKm: z.number() })),
  stops: z.array(z.object({ ...span, ...place })),
  noGps: z.array(Outage),
  marked: z.partialRecord(z.enum(MARKS), z.number()),
  /** `movedAt` is set when the vehicle was driven during the break. */
  breaks: z.array(
    z.object({ startAt: IsoTime, endAt: IsoTime.nullable(), movedAt: IsoTime.nullable() }),
  ),
  jobEvents: z.array(
    z.object({
      jobId: z.string(),
      jobNumber: z.number(),
      status: z.enum(JOB_STATUSES),
      at: IsoTime,
      lat: z.number().nullable(),
      lng: z.number().nullable(),
    }),
  ),
});
export type Trail = z.infer<typeof Trail>;

export const TrailCoverage = Trail.pick({
  distanceKm: true,
  coveragePercent: true,
  gaps: true,
  noGps: true,
});
export type TrailCoverage = z.infer<typeof TrailCoverage>;

/** An open shift on the live map. `signalOf` turns these facts into live, no GPS or no contact. */
export const LivePosition = z.object({
  shiftId: z.string(),
  driverId: z.string(),
  driverName: z.string(),
  vehicleRego: z.string(),
  position: Fix.nullable(),
  contactAt: IsoTime.nullable(),
  state: State.nullable(),
});
export type LivePosition = z.infer<typeof LivePosition>;

export const NewNoticeAnswer = z.object({
  id: Id.optional(),
  version: Version,
  accepted: z.boolean(),
  at: Instant,
});

export const NoticeAnswer = z.object({
  id: z.string(),
  userId: z.string(),
  version: z.number(),
  accepted: z.boolean(),
  at: IsoTime,
});
export type NoticeAnswer = z.infer<typeof NoticeAnswer>;

export const gpsOwnWork = {
  tracking: z.object({
    /** The driver's latest answer to the tracking notice. */
    notice: NoticeAnswer.nullable(),
    /** The latest word from any of the driver's devices, so that only one of them logs. */
    lastChange: z
      .object({ shiftId: z.string(), deviceId: z.string(), at: IsoTime, state: State })
      .nullable(),
  }),
};

export const gpsApi = {
  sendBatch: {
    method: "POST",
    path: "/gps-batches",
    summary:
      "Store a shift's points, in any order. Repeats are harmless, and bad points are marked",
    body: NewGpsBatch,
    answer: GpsBatchReceipt,
  },
  livePositions: {
    method: "GET",
    path: "/live-positions",
    summary: "Every open shift's latest good position: the firm's, or a driver's own",
    answer: pageOf(LivePosition),
  },
  trail: {
    method: "GET",
    path: "/shifts/:id/trail",
    summary: "A shift's good points in time order, with its gaps, stops, breaks and job steps",
    params: IdParams,
    answer: Trail,
  },
  trailCsv: {
    method: "GET",
    path: "/shifts/:id/trail.csv",
    summary: "A shift's points as CSV, marked ones included",
    params: IdParams,
  },
  coverage: {
    method: "GET",
    path: "/shifts/:id/gps-coverage",
    summary: "How much of a shift has positions, without the positions",
    params: IdParams,
    answer: TrailCoverage,
  },
  answerNotice: {
    method: "POST",
    path: "/tracking-notice-answers",
    summary: "Accept or decline the location tracking notice",
    body: NewNoticeAnswer,
    answer: NoticeAnswer,
  },
} as const satisfies Endpoints;
