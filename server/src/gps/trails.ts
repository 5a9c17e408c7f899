import { Trail, type TrailCoverage } from "@tjd/core/contracts/gps";
import { POINT_BYTES, unpackPoints } from "@tjd/core/gps/packing";
import type { GpsPoint } from "@tjd/core/gps/point";
import type { Refusal } from "@tjd/core/refusals";
import { formatDateTime } from "@tjd/core/time/format";
import { iso } from "@tjd/core/time/iso";
import { MINUTE } from "@tjd/core/time/units";
import type { FastifyReply } from "fastify";
import { hash } from "node:crypto";
import { Readable } from "node:stream";
import { setImmediate as letOthersRun } from "node:timers/promises";
import { audit } from "../audit/audit";
import { callerHolds } from "../http/answer";
import { compiled } from "../http/compiled-schemas";
import type { Read } from "../http/context";
import { sendCsv, type CsvRow } from "../http/csv";
import { asExport, untilSentOrHungUp } from "../http/export-places";
import { breaksIn } from "./breaks";
import { markedTrack, trailCoverage, wholeTrail, type Coverage, type Track } from "./calculations";
import { storedPointsOf } from "./point-queries";
import { hasViewedSince, jobEventsIn, type TrackedShift } from "./shift-queries";
import { changesOf } from "./tracking-queries";

type AnyShift = Pick<TrackedShift, "id" | "driverId" | "startAt" | "endAt">;

// A screen left open asks again and again, and is still one look.
const ONE_VIEW = 15 * MINUTE;
const SLICE_BYTES = 500 * POINT_BYTES;
const TrailSummary = Trail.omit({ points: true });

const withIsoTimes = <Span extends { startAt: number; endAt: number }>(span: Span) => ({
  ...span,
  startAt: iso(span.startAt),
  endAt: iso(span.endAt),
});

async function trackOf(read: Read, shift: AnyShift): Promise<Track> {
  const stored = await storedPointsOf(read.db, read.env.dialect, shift);
  return { stored, changes: await changesOf(read.db, shift), shift, now: read.now };
}

async function* slicesOf(packed: Uint8Array): AsyncGenerator<GpsPoint[]> {
  for (let start = 0; start < packed.length; start += SLICE_BYTES) {
    await letOthersRun();
    yield unpackPoints(packed.subarray(start, start + SLICE_BYTES));
  }
}

function presentCoverage({ distanceKm, coveragePercent, gaps, noGps }: Coverage): TrailCoverage {
  return {
    distanceKm,
    coveragePercent,
    gaps: gaps.map(withIsoTimes),
    noGps: noGps.map(withIsoTimes),
  };
}

/** It names no place, and checks no rights: the caller decides who may know. */
export async function coverageOf(read: Read, shift: AnyShift): Promise<TrailCoverage> {
  const track = await trackOf(read, shift);
  return presentCoverage(await read.env.calculate(read.caller.orgId, trailCoverage, track));
}

function auditTrail(read: Read, shift: TrackedShift, action: string): Promise<void> {
  const after = { driver: shift.driverName, shiftStart: iso(shift.startAt) };
  return audit(read, { action, subjectKind: "trail", subjectId: shift.id, after });
}

/** A fortnight's trail is 40 MB of JSON, so it is written as the caller reads it. */
async function* trailJson(
  { id: shiftId, driverId }: AnyShift,
  summaryJson: string,
  packed: Uint8Array,
): AsyncGenerator<string> {
  yield `${summaryJson.slice(0, -1)},"points":[`;
  let separator = "";
  for await (const slice of slicesOf(packed)) {
    const points = slice.map(({ at, lat, lng, speedKmh, accuracyM }): Trail["points"][number] => ({
      id: `${shiftId}.${at}`,
      driverId,
      shiftId,
      at: iso(at),
      lat,
      lng,
      speedKmh,
      accuracyM,
    }));
    yield separator + JSON.stringify(compiled(Trail.shape.points).parse(points)).slice(1, -1);
    separator = ",";
  }
  yield "]}";
}

export async function sendTrail(
  read: Read,
  shift: TrackedShift,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const { env, caller, now } = read;
  if (shift.driverId !== caller.id && !(await hasViewedSince(read, shift.id, now - ONE_VIEW))) {
    await auditTrail(read, shift, "viewed");
  }
  const rests = await breaksIn(read, shift);
  const trail = await env.calculate(caller.orgId, wholeTrail, {
    ...(await trackOf(read, shift)),
    rests,
  });
  const summary: Omit<Trail, "points"> = {
    ...presentCoverage(trail),
    shift: { ...shift, startAt: iso(shift.startAt), endAt: iso(shift.endAt) },
    stops: trail.stops.map(withIsoTimes),
    marked: trail.marked,
    breaks: trail.breaks.map(({ startAt, endAt, movedAt }) => ({
      startAt: iso(startAt),
      endAt: iso(endAt),
      movedAt: iso(movedAt),
    })),
    jobEvents: await jobEventsIn(read.db, shift),
  };
  const summaryJson = JSON.stringify(compiled(TrailSummary).parse(summary));
  if (callerHolds(reply, summaryJson + hash("sha1", trail.points))) return reply.code(304).send();
  return reply
    .type("application/json; charset=utf-8")
    .send(Readable.from(trailJson(shift, summaryJson, trail.points), { objectMode: false }));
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

async function sendTrailCsv(
  read: Read,
  shift: TrackedShift,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const { env, caller } = read;
  await auditTrail(read, shift, "exported");
  const { points, marks } = await env.calculate(
    caller.orgId,
    markedTrack,
    await trackOf(read, shift),
  );
  async function* rows(): AsyncGenerator<CsvRow> {
    let place = 0;
    for await (const slice of slicesOf(points)) {
      for (const point of slice) {
        const mark = marks[place++] ?? null;
        yield [
          iso(point.at),
          mark === "misdated" ? null : formatDateTime(caller.timezone, point.at),
          shift.driverName,
          shift.vehicleRego,
          // With no true time, a point cannot be shown to lie inside the shift.
          ...(mark === "no_fix" || mark === "misdated" ? [null, null] : [point.lat, point.lng]),
          point.speedKmh,
          point.accuracyM,
          mark,
        ];
      }
    }
  }
  return sendCsv(reply, `trail-${shift.id}.csv`, CSV_COLUMNS, rows());
}

/** Marked points are listed with their mark, apart from those outside the shift. */
export function exportTrail(
  read: Read,
  shift: TrackedShift,
  reply: FastifyReply,
): Promise<Refusal | undefined> {
  return asExport(read, () => untilSentOrHungUp(reply, sendTrailCsv(read, shift, reply)));
}
