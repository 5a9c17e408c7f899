import type { FatigueBreach, FatigueFacts, WorkRestEntry, WorkRestLog } from "../contracts/fatigue";
import { parseIso } from "../time/iso";
import type { Breach } from "./breaches";
import { STANDARD_VERSION, type FatigueRecord, type LimitsVersion, type ShiftSpan } from "./record";
import { clipSpans } from "./spans";
import { workFrom, type Entry } from "./timeline";

export interface ReadEntry extends Entry {
  stored: WorkRestEntry;
}

/** A driver's log as the API gives it, read into what the rules take. */
export interface ReadLog {
  record: FatigueRecord;
  entries: ReadEntry[];
}

export function readLimits(changes: FatigueFacts["limits"]): LimitsVersion[] {
  return [
    STANDARD_VERSION,
    ...changes.map(({ from, limits }) => ({ from: Date.parse(from), limits })),
  ];
}

export function readLog({ workRest, fatigue }: WorkRestLog): ReadLog {
  const entries = workRest.map((stored) => ({
    kind: stored.kind,
    source: stored.source,
    startAt: Date.parse(stored.startAt),
    endAt: parseIso(stored.endAt),
    madeAt: Date.parse(stored.madeAt),
    stored,
  }));
  return { entries, record: recordFrom(entries, fatigue) };
}

/** `entries` are in order of arrival. */
export function recordFrom(entries: readonly Entry[], fatigue: FatigueFacts): FatigueRecord {
  const shifts: ShiftSpan[] = fatigue.shifts.map(({ workStartAt, endAt, lightVehicle }) => ({
    start: Date.parse(workStartAt),
    end: parseIso(endAt) ?? Infinity,
    lightVehicle,
  }));
  return {
    zone: fatigue.zone,
    work: clipSpans(workFrom(entries, shifts), Date.parse(fatigue.from), Infinity),
    company: readLimits(fatigue.limits),
    writtenDiary: fatigue.writtenDiary,
    knownSince: earliestKnown(parseIso(fatigue.knownSince), entries, shifts),
    shifts,
  };
}

function earliestKnown(
  known: number | null,
  entries: readonly Entry[],
  shifts: readonly ShiftSpan[],
): number | null {
  const starts = [...entries.map((entry) => entry.startAt), ...shifts.map((shift) => shift.start)];
  return starts.reduce<number | null>((first, at) => Math.min(first ?? at, at), known);
}

export function readBreach(stored: FatigueBreach): Breach & Pick<FatigueBreach, "clearedBy"> {
  const period = { start: Date.parse(stored.periodStart), end: Date.parse(stored.periodEnd) };
  return { ...stored, at: Date.parse(stored.at), period };
}
