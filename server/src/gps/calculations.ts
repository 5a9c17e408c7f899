// Points cross between threads packed, as cloning them one by one costs more than judging them.
import { markPoints, type ShiftSpan } from "@tjd/core/gps/marks";
import { movedDuring } from "@tjd/core/gps/movement";
import { packPoints, POINT_BYTES, unpackPoints } from "@tjd/core/gps/packing";
import type { GpsPoint, Mark } from "@tjd/core/gps/point";
import type { TrackingChange } from "@tjd/core/gps/tracking";
import { buildTrail, type Trail } from "@tjd/core/gps/trail";
import type { Calculation } from "../http/calculation";
import type { Rest } from "./breaks";

export interface Track {
  stored: Uint8Array;
  changes: TrackingChange[];
  shift: ShiftSpan;
  now: number;
}

export type Coverage = Omit<Trail, "points">;

interface WholeTrail extends Coverage {
  points: Uint8Array;
  breaks: (Rest & { movedAt: number | null })[];
}

const packed = (points: GpsPoint[]): Uint8Array =>
  packPoints(points, new Uint8Array(points.length * POINT_BYTES));

const trailOf = ({ stored, changes, shift, now }: Track): Trail =>
  buildTrail(unpackPoints(stored), changes, shift, now);

export const trailCoverage: Calculation<Track, Coverage> = {
  name: "trail coverage",
  run(track) {
    const { points: _points, ...coverage } = trailOf(track);
    return coverage;
  },
};

export const wholeTrail: Calculation<Track & { rests: Rest[] }, WholeTrail> = {
  name: "whole trail",
  run(track) {
    const { points, ...coverage } = trailOf(track);
    const breaks = track.rests.map((rest) => ({ ...rest, movedAt: movedDuring(points, rest) }));
    return { ...coverage, breaks, points: packed(points) };
  },
};

/** Every point with its mark, apart from those outside the shift. */
export const markedTrack: Calculation<Track, { points: Uint8Array; marks: (Mark | null)[] }> = {
  name: "marked track",
  run({ stored, shift, now }) {
    const judged = markPoints(unpackPoints(stored), shift, now);
    const listed = judged.filter(({ mark }) => mark !== "outside_shift");
    return {
      points: packed(listed.map(({ point }) => point)),
      marks: listed.map(({ mark }) => mark),
    };
  },
};
