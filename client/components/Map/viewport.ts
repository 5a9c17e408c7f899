import type { Coordinates } from "@tjd/core/fields/position";
import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from "@tjd/core/gps/geometry";
import { clamp } from "@/utils/clamp";

export type Pixel = { x: number; y: number };
export type Size = { width: number; height: number };
/** `zoom` is Google's: the world is 256 × 2^zoom pixels wide, in Web Mercator. */
export type Camera = { centre: Coordinates; zoom: number };
export type Viewport = Camera & Size;

const MIN_ZOOM = 2;
export const MAX_ZOOM = 19;
const CLOSEST_FIT_ZOOM = 15;
const LAST_LATITUDE = 85;

const AUSTRALIA = [
  { lat: -10.7, lng: 113.2 },
  { lat: -43.6, lng: 153.6 },
];

const worldWidth = (zoom: number): number => 256 * 2 ** zoom;

/** The place on a world one unit wide and high. */
function toWorld({ lat, lng }: Coordinates): Pixel {
  const north = Math.asinh(
    Math.tan(clamp(lat, -LAST_LATITUDE, LAST_LATITUDE) * RADIANS_PER_DEGREE),
  );
  return { x: lng / 360 + 0.5, y: 0.5 - north / (2 * Math.PI) };
}

function fromWorld({ x, y }: Pixel): Coordinates {
  const lat = Math.atan(Math.sinh((0.5 - clamp(y, 0, 1)) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
  return { lat, lng: (clamp(x, 0, 1) - 0.5) * 360 };
}

export function projector(view: Viewport): (place: Coordinates) => Pixel {
  const centre = toWorld(view.centre);
  const scale = worldWidth(view.zoom);
  return (place) => {
    const { x, y } = toWorld(place);
    return {
      x: (x - centre.x) * scale + view.width / 2,
      y: (y - centre.y) * scale + view.height / 2,
    };
  };
}

/** The camera after its picture is dragged by so many pixels. */
export function dragged({ centre, zoom }: Camera, by: Pixel): Camera {
  const { x, y } = toWorld(centre);
  const scale = worldWidth(zoom);
  return { centre: fromWorld({ x: x - by.x / scale, y: y - by.y / scale }), zoom };
}

export function zoomed({ centre, zoom }: Camera, levels: number): Camera {
  return { centre, zoom: clamp(zoom + levels, MIN_ZOOM, MAX_ZOOM) };
}

/** The closest camera that shows every place, clear of the edges; with none, all of Australia. */
export function fitted(
  places: readonly Coordinates[],
  size: Size,
  closest = CLOSEST_FIT_ZOOM,
): Camera {
  let [left, right, top, bottom] = [1, 0, 1, 0];
  for (const place of places.length > 0 ? places : AUSTRALIA) {
    const { x, y } = toWorld(place);
    [left, right] = [Math.min(left, x), Math.max(right, x)];
    [top, bottom] = [Math.min(top, y), Math.max(bottom, y)];
  }
  const margin = places.length > 0 ? { x: 76, y: 56 } : { x: 24, y: 24 };
  const across = Math.max(1, size.width - 2 * margin.x) / (right - left);
  const down = Math.max(1, size.height - 2 * margin.y) / (bottom - top);
  return {
    centre: fromWorld({ x: (left + right) / 2, y: (top + bottom) / 2 }),
    zoom: clamp(Math.log2(Math.min(across, down) / worldWidth(0)), MIN_ZOOM, closest),
  };
}

export function zoomShowing(degreesAcross: number, width: number): number {
  return Math.log2((360 / degreesAcross) * (width / worldWidth(0)));
}

export function isInside({ x, y }: Pixel, { width, height }: Size, slack = 0): boolean {
  return x >= -slack && y >= -slack && x <= width + slack && y <= height + slack;
}

/** The largest of 1, 2, 5, 10, 20… (or 0.1, 0.2…) that is no more than `value`. */
function roundDown(value: number): number {
  const power = 10 ** Math.floor(Math.log10(value));
  return power * ([5, 2].find((step) => step * power <= value) ?? 1);
}

/** A round distance, and its length on the screen at the middle of the view. */
export function scaleBar(
  { centre, zoom }: Camera,
  longest: number,
): { metres: number; width: number } {
  const parallel = 2 * Math.PI * EARTH_RADIUS_M * Math.cos(centre.lat * RADIANS_PER_DEGREE);
  const metresPerPixel = parallel / worldWidth(zoom);
  const metres = roundDown(longest * metresPerPixel);
  return { metres, width: metres / metresPerPixel };
}

type GridLine = { position: number; label: string };

/** Lines of latitude and longitude at round intervals, at most `widest` pixels apart. */
export function gridLines(view: Viewport, widest: number): { lats: GridLine[]; lngs: GridLine[] } {
  const step = roundDown((widest * 360) / worldWidth(view.zoom));
  const decimals = Math.max(0, -Math.floor(Math.log10(step)));
  const project = projector(view);
  const northWest = dragged(view, { x: view.width / 2, y: view.height / 2 }).centre;
  const southEast = dragged(view, { x: -view.width / 2, y: -view.height / 2 }).centre;

  const between = (from: number, to: number): number[] => {
    const first = Math.ceil(from / step);
    return Array.from({ length: Math.floor(to / step) - first + 1 }, (_, i) => (first + i) * step);
  };
  const label = (degrees: number, [positive, negative]: string): string =>
    `${Math.abs(degrees).toFixed(decimals)}°${degrees < 0 ? negative : positive}`;

  return {
    lats: between(southEast.lat, northWest.lat).map((lat) => ({
      position: project({ lat, lng: 0 }).y,
      label: label(lat, "NS"),
    })),
    lngs: between(northWest.lng, southEast.lng).map((lng) => ({
      position: project({ lat: 0, lng }).x,
      label: label(lng, "EW"),
    })),
  };
}
