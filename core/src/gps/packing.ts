import type { GpsPoint } from "./point";

// A stored point, little-endian. This is a permanent format: add a new one rather than change it.
const AT = 0; // float64 epoch ms, so that a fix dated decades off still fits
const LAT = 8; // int32, in 1e-7 degrees (about 1 cm)
const LNG = 12;
const SPEED = 16; // uint16, in tenths
const ACCURACY = 18;
const FLAGS = 20;
export const POINT_BYTES = 21;

const MOCKED = 1;
const MISDATED = 2;
const UNITS_PER_DEGREE = 1e7;
const UNKNOWN = 0xffff;

const toTenths = (value: number | null): number =>
  value === null ? UNKNOWN : Math.min(Math.round(value * 10), UNKNOWN - 1);

const fromTenths = (tenths: number): number | null => (tenths === UNKNOWN ? null : tenths / 10);

/** Packs into `bytes`, which a server may take from a pool; every byte is overwritten. */
export function packPoints<Bytes extends Uint8Array>(
  points: readonly GpsPoint[],
  bytes: Bytes,
): Bytes {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let start = 0;
  for (const point of points) {
    view.setFloat64(start + AT, point.at, true);
    view.setInt32(start + LAT, Math.round(point.lat * UNITS_PER_DEGREE), true);
    view.setInt32(start + LNG, Math.round(point.lng * UNITS_PER_DEGREE), true);
    view.setUint16(start + SPEED, toTenths(point.speedKmh), true);
    view.setUint16(start + ACCURACY, toTenths(point.accuracyM), true);
    view.setUint8(start + FLAGS, (point.mocked ? MOCKED : 0) | (point.misdated ? MISDATED : 0));
    start += POINT_BYTES;
  }
  return bytes;
}

export function unpackPoints(bytes: Uint8Array): GpsPoint[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const points: GpsPoint[] = [];
  for (let start = 0; start < bytes.byteLength; start += POINT_BYTES) {
    const flags = view.getUint8(start + FLAGS);
    points.push({
      at: view.getFloat64(start + AT, true),
      lat: view.getInt32(start + LAT, true) / UNITS_PER_DEGREE,
      lng: view.getInt32(start + LNG, true) / UNITS_PER_DEGREE,
      speedKmh: fromTenths(view.getUint16(start + SPEED, true)),
      accuracyM: fromTenths(view.getUint16(start + ACCURACY, true)),
      mocked: (flags & MOCKED) !== 0,
      misdated: (flags & MISDATED) !== 0,
    });
  }
  return points;
}
