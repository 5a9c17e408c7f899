import { goodPoints, markPoints } from "@tjd/core/gps/marks";
import { MOVING_FOR_MS, MOVING_KMH, movedDuring } from "@tjd/core/gps/movement";
import { distinctInOrder, type GpsPoint } from "@tjd/core/gps/point";
import { iso } from "@tjd/core/time/iso";
import { MINUTE } from "@tjd/core/time/units";
import { raiseAlert } from "../alerts/raise";
import { insertMovedRest } from "../fatigue/moved-rest-queries";
import { eachApart, stepsApart } from "../http/apart";
import type { Scope, Work } from "../http/context";
import { transact } from "../http/transact";
import { unmarkedRunningBreaks } from "./break-queries";
import { breaksIn, type Rest } from "./breaks";
import { insertTrack, recentPointsOf, shiftIdsWithBatches, takePointsOf } from "./point-queries";
import { closedShiftsWithBatches, type TrackedShift } from "./shift-queries";

type MovedRest = { startAt: number; movedAt: number };

function movedAmong(
  rests: Rest[],
  points: GpsPoint[],
  shift: TrackedShift,
  now: number,
): MovedRest[] {
  const good = rests.length > 0 ? goodPoints(markPoints(points, shift, now)) : [];
  return rests.flatMap((rest) => {
    const movedAt = movedDuring(good, rest);
    return movedAt === null ? [] : [{ startAt: rest.startAt, movedAt }];
  });
}

/** It only asks a person to look: GPS never edits work or rest. */
async function markForReview(
  work: Work,
  shift: TrackedShift,
  { startAt, movedAt }: MovedRest,
): Promise<void> {
  const { orgId, driverId, driverName, vehicleRego } = shift;
  await insertMovedRest(work.db, { driverId, startAt, movedAt });
  await raiseAlert(work, {
    kind: "rest_review",
    refId: shift.id,
    occasion: iso(startAt),
    orgId,
    driverId,
    shiftId: shift.id,
    audience: "both",
    message: `${vehicleRego} moved above ${MOVING_KMH} km/h for ${MOVING_FOR_MS / MINUTE} minutes during a break logged by ${driverName}`,
    detail: { restStartAt: iso(startAt), movedAt: iso(movedAt) },
    occurredAt: movedAt,
  });
}

async function watchRunningBreaks(scope: Scope): Promise<void> {
  const resting = await unmarkedRunningBreaks(scope.db, scope.now - MOVING_FOR_MS);
  await eachApart(resting, async (shift) => {
    const points = await recentPointsOf(scope.db, shift, shift.restStartAt);
    const [moved] = movedAmong(
      [{ startAt: shift.restStartAt, endAt: null }],
      points,
      shift,
      scope.now,
    );
    if (moved) await transact(scope, (work) => markForReview(work, shift, moved));
  });
}

/** Merges a closed shift's rows into one, and checks the breaks whose points came late. */
async function closeTrack(work: Work, shift: TrackedShift): Promise<void> {
  const points = distinctInOrder(await takePointsOf(work.db, shift));
  if (points.length === 0) return;
  await insertTrack(work.db, shift.id, points);
  for (const moved of movedAmong(await breaksIn(work, shift), points, shift, work.now)) {
    await markForReview(work, shift, moved);
  }
}

async function closeTracks(scope: Scope): Promise<void> {
  const closed = await closedShiftsWithBatches(scope.db, await shiftIdsWithBatches(scope.db));
  await eachApart(closed, (shift) => transact(scope, (work) => closeTrack(work, shift)));
}

export const sweepGps = stepsApart(watchRunningBreaks, closeTracks);
