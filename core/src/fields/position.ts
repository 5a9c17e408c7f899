import { clean, problem, type Parsed } from "./parsed";

export interface Coordinates {
  lat: number;
  lng: number;
}

/** Where a device was when it made a record. */
export interface Position extends Coordinates {
  accuracyM: number | null;
}

/** 0,0 is what a receiver with no fix reports, so it never counts as a place. */
export function isPlace({ lat, lng }: Coordinates): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && !(lat === 0 && lng === 0);
}

/** Null for a record or an address that has none. */
export function coordinatesOf({
  lat,
  lng,
}: {
  lat: number | null;
  lng: number | null;
}): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

const DEGREES = String.raw`(-?\d{1,3}(?:\.\d+)?)°? ?`;
const PAIR = new RegExp(`^\\(?${DEGREES}([NS])?(?: ?[,;] ?| )${DEGREES}([EW])?\\)?$`);

/** "-27.47, 153.02", as map apps copy it, or "27.47° S, 153.02° E". */
export function parseCoordinates(typed: string): Parsed<Coordinates> {
  const text = typed.trim().toUpperCase().replace(/\s+/g, " ").replace(/[−–]/g, "-");
  const [, latText, northSouth, lngText, eastWest] = PAIR.exec(text) ?? [];
  if (!latText || !lngText) return problem("Enter latitude and longitude, such as -27.47, 153.02");
  const lat = northSouth === "S" ? -Math.abs(Number(latText)) : Number(latText);
  const lng = eastWest === "W" ? -Math.abs(Number(lngText)) : Number(lngText);
  if (Math.abs(lat) > 90) return problem("Put the latitude first, such as -27.47, 153.02");
  return isPlace({ lat, lng }) ? clean({ lat, lng }) : problem("That is not a real position");
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
