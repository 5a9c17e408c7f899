import { formatCoordinates } from "@tjd/core/fields/position";
import { describeClockFlag, type ClockFacts } from "@tjd/core/time/device-clock";
import { formatDateTime } from "@tjd/core/time/format";
import type { Read } from "../../http/context";

interface Placed {
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
}

type Part = string | false | null | undefined;

export const lines = (...parts: Part[]): string => parts.filter(Boolean).join("\n");

export function when({ caller }: Read, time: string): string {
  return formatDateTime(caller.timezone, Date.parse(time));
}

export function positionText({ lat, lng, accuracyM }: Placed): string | null {
  if (lat === null || lng === null) return null;
  const accuracy = accuracyM === null ? "" : ` (±${Math.round(accuracyM)} m)`;
  return formatCoordinates({ lat, lng }) + accuracy;
}

export function clockNote(read: Read, record: ClockFacts & { receivedAt: string }): string | null {
  return record.clockFlag && describeClockFlag(record, when(read, record.receivedAt));
}
