import type { FatigueBreach, FatigueFacts, WorkRestEntry, WorkRestLog } from "../contracts/fatigue";
import { parseIso } from "../time/iso";
import { readAmendments, type Amendment } from "./amendments";
import type { Breach } from "./breaches";
import { withoutMisdated, type ReceivedEntry } from "./misdated";
import { STANDARD_VERSION, type FatigueRecord, type LimitsVersion, type ShiftSpan } from "./record";
import { clipSpans, covers } from "./spans";
import { workFrom, type Entry } from "./timeline";

export interface ReadEntry extends ReceivedEntry {
  stored: WorkRestEntry;
}

/** A driver's log as the API gives it, read into what the rules take. */
export interface ReadLog {
  record: FatigueRecord;
  entries: ReadEntry[];
  amendments: Amendment[];
}

export function readLimits(changes: FatigueFacts["limits"]): LimitsVersion[] {
  return [
    STANDARD_VERSION,
    ...changes.map(({ from, limits }) => ({ from: Date.parse(from), limits })),
  ];
}

export function readLog({ workRest, fatigue }: WorkRestLog): ReadLog {
  const entries = workRest.map((stored) => ({
    id: stored.id,
    kind: stored.kind,
    source: stored.source,
    startAt: Date.parse(stored.startAt),
    endAt: parseIso(stored.endAt),
    madeAt: Date.parse(stored.madeAt),
    receivedAt: Date.parse(stored.receivedAt),
    clockOffsetMs: stored.clockOffsetMs,
    stored,
  }));
  return {
    entries: withoutMisdated(entries),
    record: recordFrom(entries, fatigue),
    amendments: readAmendments({ workRest, fatigue }),
  };
}

/** `received` is in order of arrival. */
export function recordFrom(
  received: readonly ReceivedEntry[],
  fatigue: FatigueFacts,
): FatigueRecord {
  const shifts: ShiftSpan[] = fatigue.shifts.map((shift) => ({
    start: Date.parse(shift.workStartAt),
    end: parseIso(shift.countsUntil ?? shift.endAt) ?? Infinity,
    lightVehicle: shift.lightVehicle,
  }));
  // A return to work that an entered end replaced counts again if the end is moved back past it.
  const replaced = new Set(fatigue.shiftAmendments?.flatMap(({ replacedIds }) => replacedIds));
  const entries = withoutMisdated(received).filter(
    ({ id, startAt }) => !replaced.has(id) || shifts.some((shift) => covers(shift, startAt)),
  );
  return {
    zone: fatigue.zone,
    work: clipSpans(workFrom(entries, shifts), Date.parse(fatigue.from), Infinity),
    company: readLimits(fatigue.limits),
    writtenDiary: fatigue.writtenDiary,
    formerSettings: (fatigue.formerSettings ?? []).map((former) => ({
      ...former,
      until: Date.parse(former.until),
    })),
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
