import type { RecordedPart, ShiftAmendment, WorkRestLog } from "../contracts/fatigue";
import { iso, parseIso } from "../time/iso";
import { HOUR } from "../time/units";
import type { FatigueRecord } from "./record";
import { clipSpans, subtractSpans, type Span } from "./spans";
import { RECORDED_KINDS, type Entry, type EntryKind, type ShiftEdge } from "./timeline";

/** An amendment that took longer than this to arrive says so. */
export const LATE_AFTER = HOUR;

export interface ShiftTimeChange {
  edge: ShiftEdge;
  /** When the checklist was opened, or the earlier end. Null for a shift that was still open. */
  fromAt: number | null;
  toAt: number;
}

/** Any change that a person made to work and rest, over the time that it affects. */
export interface Amendment extends Span {
  id: string;
  change: { kind: EntryKind } | ShiftTimeChange;
  /** Null when it was not stored, and cannot be worked out. */
  original: (Span & Pick<RecordedPart, "kind">)[] | null;
  reason: string;
  byName: string;
  madeAt: number;
  /** When the server got it, if that was long after: only its maker's device vouches for `madeAt`. */
  receivedLateAt: number | null;
  selfApproved: boolean;
}

/** What the record says over a span, to be stored by the amendment that replaces it. */
export function recordedOver(
  record: Pick<FatigueRecord, "work" | "knownSince">,
  { start, end }: Span,
): RecordedPart[] {
  const work = clipSpans(record.work, start, end);
  const idle = subtractSpans([{ start, end }], work);
  const knownSince = record.knownSince ?? Infinity;
  const spans = {
    work,
    rest: clipSpans(idle, knownSince, Infinity),
    unknown: clipSpans(idle, -Infinity, knownSince),
  };
  return RECORDED_KINDS.flatMap((kind) => spans[kind].map((span) => ({ ...span, kind })))
    .filter((part) => part.start < part.end)
    .sort((a, b) => a.start - b.start)
    .map((part) => ({ kind: part.kind, startAt: iso(part.start), endAt: iso(part.end) }));
}

/** An open shift had run on until its end was entered. */
export function spanOfChange({ fromAt, toAt }: ShiftTimeChange, madeAt: number): Span {
  const was = fromAt ?? Math.max(madeAt, toAt);
  return { start: Math.min(was, toAt), end: Math.max(was, toAt) };
}

/** A shift's switches back to work, from an instant on. */
export function resumptionsFrom<Item extends Entry>(
  inShift: readonly Item[],
  from: number,
): Item[] {
  return inShift.filter(
    ({ kind, startAt, endAt }) => kind === "work" && endAt === null && startAt >= from,
  );
}

/**
 * An end replaces the shift's later returns to work, but only those on record: nobody has seen any
 * that sync afterwards. A start replaces only a time, as its shift is not on record yet.
 */
export function replacedBy(
  change: ShiftTimeChange & { madeAt: number },
  record: FatigueRecord,
  inShift: readonly (Entry & { id: string })[],
): { original: RecordedPart[]; replacedIds: string[] } {
  if (change.edge === "start") return { original: [], replacedIds: [] };
  return {
    original: recordedOver(record, spanOfChange(change, change.madeAt)),
    replacedIds: resumptionsFrom(inShift, change.toAt).map(({ id }) => id),
  };
}

function readOriginal(parts: RecordedPart[] | null | undefined): Amendment["original"] {
  if (!parts) return null;
  return parts.map(({ kind, startAt, endAt }) => ({
    kind,
    start: Date.parse(startAt),
    end: Date.parse(endAt),
  }));
}

function receivedLateAt(stored: Pick<ShiftAmendment, "madeAt" | "receivedAt">): number | null {
  const receivedAt = Date.parse(stored.receivedAt ?? stored.madeAt);
  return receivedAt - Date.parse(stored.madeAt) > LATE_AFTER ? receivedAt : null;
}

function readShiftAmendment(stored: ShiftAmendment): Amendment {
  const { id, edge, reason, byName, selfApproved } = stored;
  const change = { edge, fromAt: parseIso(stored.fromAt), toAt: Date.parse(stored.toAt) };
  const madeAt = Date.parse(stored.madeAt);
  const original = readOriginal(stored.original);
  return {
    ...spanOfChange(change, madeAt),
    id,
    change,
    original,
    reason,
    byName,
    madeAt,
    receivedLateAt: receivedLateAt(stored),
    selfApproved,
  };
}

/** Amended spans and entered shift times together, in the order made. */
export function readAmendments({ workRest, fatigue }: WorkRestLog): Amendment[] {
  const ofSpans = workRest
    .filter(({ source }) => source === "amended")
    .map((entry) => ({
      id: entry.id,
      start: Date.parse(entry.startAt),
      end: Date.parse(entry.endAt ?? entry.madeAt),
      change: { kind: entry.kind },
      original: readOriginal(entry.original),
      reason: entry.reason ?? "",
      byName: entry.byName ?? "",
      madeAt: Date.parse(entry.madeAt),
      receivedLateAt: receivedLateAt(entry),
      selfApproved: entry.selfApproved,
    }));
  const ofShifts = (fatigue.shiftAmendments ?? []).map(readShiftAmendment);
  return [...ofSpans, ...ofShifts].sort((a, b) => a.madeAt - b.madeAt);
}
