import { CLOCK_TOLERANCE } from "../time/device-clock";
import { mergeSpans, subtractSpans, type Span } from "./spans";

export const ENTRY_KINDS = ["work", "rest"] as const;
export type EntryKind = (typeof ENTRY_KINDS)[number];

/** Logged as it happened, declared for time outside shifts, or amended with a reason. */
export const RECORDED_KINDS = ["work", "rest", "unknown"] as const;

export const SHIFT_EDGES = ["start", "end"] as const;
export type ShiftEdge = (typeof SHIFT_EDGES)[number];

export const ENTRY_SOURCES = ["logged", "declared", "amended"] as const;
export type EntrySource = (typeof ENTRY_SOURCES)[number];

/** With no end, an entry switches between work and rest; with one, it records a past span. */
export interface Entry {
  kind: EntryKind;
  source: EntrySource;
  startAt: number;
  endAt: number | null;
  madeAt: number;
}

interface Switch {
  at: number;
  working: boolean;
}

/** An amendment with no end rewrites the past up to when it was made, and switches from there. */
const switchTime = (entry: Entry): number =>
  entry.source === "amended" ? entry.madeAt : entry.startAt;

export function spanOf(entry: Entry): Span {
  return { start: entry.startAt, end: entry.endAt ?? switchTime(entry) };
}

/** Rest cannot be taken ahead of time, so it counts only as far as when it was entered. */
function restTaken(entry: Entry): Span {
  const { start, end } = spanOf(entry);
  return { start, end: Math.min(end, entry.madeAt + CLOCK_TOLERANCE) };
}

function switchedWork(entries: readonly Entry[], shifts: readonly Span[]): Span[] {
  // The sort is stable, so at one instant a shift's start comes first and its end last.
  const switches: Switch[] = [
    ...shifts.map(({ start }) => ({ at: start, working: true })),
    ...entries
      .filter((entry) => entry.endAt === null)
      .map((entry) => ({ at: switchTime(entry), working: entry.kind === "work" })),
    ...shifts
      .filter(({ end }) => end < Infinity && !shifts.some((s) => s.start <= end && end < s.end))
      .map(({ end }) => ({ at: end, working: false })),
  ].sort((a, b) => a.at - b.at);

  return mergeSpans(
    switches.flatMap(({ at, working }, index) =>
      working ? [{ start: at, end: switches[index + 1]?.at ?? Infinity }] : [],
    ),
  );
}

/**
 * A driver's work, from their entries (in the order made) and their shifts. A shift is work
 * whenever the driver is not on a break. Entered work wins any overlap with rest, unless that
 * rest is a later amendment. Declared rest only confirms what the record already says.
 */
export function workFrom(entries: readonly Entry[], shifts: readonly Span[]): Span[] {
  const rests = entries.filter((entry) => entry.kind === "rest" && entry.source !== "declared");
  const enteredWork: Span[] = [];
  let amendedSince: Span[] = [];
  for (const entry of [...entries].reverse()) {
    if (entry.kind === "work") enteredWork.push(...subtractSpans([spanOf(entry)], amendedSince));
    else if (entry.source === "amended")
      amendedSince = mergeSpans([...amendedSince, spanOf(entry)]);
  }
  const switched = subtractSpans(switchedWork(entries, shifts), mergeSpans(rests.map(restTaken)));
  return mergeSpans([...switched, ...enteredWork]);
}
