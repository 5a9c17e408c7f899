import type { Trail, TrailCoverage } from "@tjd/core/contracts/gps";
import { markPoints } from "@tjd/core/gps/marks";
import { movedDuring } from "@tjd/core/gps/movement";
import { buildTrail, type Trail as BuiltTrail } from "@tjd/core/gps/trail";
import { formatDateTime } from "@tjd/core/time/format";
import { iso } from "@tjd/core/time/iso";
import { MINUTE } from "@tjd/core/time/units";
import type { FastifyReply } from "fastify";
import { audit } from "../audit/audit";
import type { Read, Scope } from "../http/context";
import { sendCsv } from "../http/csv";
import { breaksIn } from "./breaks";
import { storedPointsOf } from "./point-queries";
import { hasViewedSince, jobEventsIn, type TrackedShift } from "./shift-queries";
import { changesOf } from "./tracking-queries";

type AnyShift = Pick<TrackedShift, "id" | "driverId" | "startAt" | "endAt">;

// A screen left open asks again and again, and is still one look.
const ONE_VIEW = 15 * MINUTE;

const withIsoTimes = <Span extends { startAt: number; endAt: number }>(span: Span) => ({
  ...span,
  startAt: iso(span.startAt),
  endAt: iso(span.endAt),
});

async function trailOf({ db, now }: Scope, shift: AnyShift): Promise<BuiltTrail> {
  return buildTrail(await storedPointsOf(db, shift), await changesOf(db, shift), shift, now);
}

function presentCoverage({ distanceKm, coveragePercent, gaps, noGps }: BuiltTrail): TrailCoverage {
  return {
    distanceKm,
    coveragePercent,
    gaps: gaps.map(withIsoTimes),
    noGps: noGps.map(withIsoTimes),
  };
}

/** It names no place, and checks no rights: the caller decides who may know. */
export async function coverageOf(scope: Scope, shift: AnyShift): Promise<TrailCoverage> {
  return presentCoverage(await trailOf(scope, shift));
}

function auditTrail(read: Read, shift: TrackedShift, action: string): Promise<void> {
  const after = { driver: shift.driverName, shiftStart: iso(shift.startAt) };
  return audit(read, { action, subjectKind: "trail", subjectId: shift.id, after });
}

export async function viewTrail(read: Read, shift: TrackedShift): Promise<Trail> {
  const { id: shiftId, driverId } = shift;
  if (driverId !== read.caller.id && !(await hasViewedSince(read, shiftId, read.now - ONE_VIEW))) {
    await auditTrail(read, shift, "viewed");
  }
  const trail = await trailOf(read, shift);
  return {
    ...presentCoverage(trail),
    shift: { ...shift, startAt: iso(shift.startAt), endAt: iso(shift.endAt) },
    points: trail.points.map(({ at, lat, lng, speedKmh, accuracyM }) => ({
      id: `${shiftId}.${at}`,
      driverId,
      shiftId,
      at: iso(at),
      lat,
      lng,
      speedKmh,
      accuracyM,
    })),
    stops: trail.stops.map(withIsoTimes),
    marked: trail.marked,
    breaks: (await breaksIn(read, shift)).map((rest) => ({
      startAt: iso(rest.startAt),
      endAt: iso(rest.endAt),
      movedAt: iso(movedDuring(trail.points, rest)),
    })),
    jobEvents: await jobEventsIn(read.db, shift),
  };
}

const CSV_COLUMNS = [
  "at",
  "localTime",
  "driver",
  "rego",
  "lat",
  "lng",
  "speedKmh",
  "accuracyM",
  "mark",
];

/** Marked points are listed with their mark, apart from those outside the shift. */
export async function exportTrail(
  read: Read,
  shift: TrackedShift,
  reply: FastifyReply,
): Promise<FastifyReply> {
  await auditTrail(read, shift, "exported");
  const marked = markPoints(await storedPointsOf(read.db, shift), shift, read.now);
  const rows = marked
    .filter(({ mark }) => mark !== "outside_shift")
    .map(({ point, mark }) => [
      iso(point.at),
      mark === "misdated" ? null : formatDateTime(read.caller.timezone, point.at),
      shift.driverName,
      shift.vehicleRego,
      // With no true time, a point cannot be shown to lie inside the shift.
      ...(mark === "no_fix" || mark === "misdated" ? [null, null] : [point.lat, point.lng]),
      point.speedKmh,
      point.accuracyM,
      mark,
    ]);
  return sendCsv(reply, `trail-${shift.id}.csv`, CSV_COLUMNS, rows);
}
