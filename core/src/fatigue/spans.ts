import { MINUTE } from "../time/units";

/** Half-open, `[start, end)`, in epoch milliseconds. Work that is still going ends at Infinity. */
export interface Span {
  start: number;
  end: number;
}

const QUARTER_HOUR = 15 * MINUTE;

export function covers({ start, end }: Span, at: number): boolean {
  return start <= at && at < end;
}

/** Joins spans, already in order, that overlap, touch or lie less than `bridge` apart. */
export function joinSpans(sorted: readonly Span[], bridge = 0): Span[] {
  const joined: Span[] = [];
  let last: Span | undefined;
  for (const { start, end } of sorted) {
    if (end <= start) continue;
    if (last && (start <= last.end || start - last.end < bridge))
      last.end = Math.max(last.end, end);
    else joined.push((last = { start, end }));
  }
  return joined;
}

export function mergeSpans(spans: readonly Span[]): Span[] {
  return joinSpans([...spans].sort((a, b) => a.start - b.start));
}

/** What is left of `spans` once `holes` are cut out. Both must be merged. */
export function subtractSpans(spans: readonly Span[], holes: readonly Span[]): Span[] {
  const left: Span[] = [];
  for (const span of spans) {
    let start = span.start;
    let index = firstEndingAfter(holes, start);
    for (; index < holes.length && holes[index]!.start < span.end; index++) {
      const hole = holes[index]!;
      if (hole.start > start) left.push({ start, end: hole.start });
      start = hole.end;
    }
    if (start < span.end) left.push({ start, end: span.end });
  }
  return left;
}

export function clipSpans(spans: readonly Span[], from: number, to: number): Span[] {
  return spans
    .filter(({ start, end }) => end > from && start < to)
    .map(({ start, end }) => ({ start: Math.max(start, from), end: Math.min(end, to) }));
}

export function totalOf(spans: readonly Span[]): number {
  return spans.reduce((total, { start, end }) => total + end - start, 0);
}

/** As a written diary records work. Every Australian zone shares UTC's quarter-hours. */
export function widenToQuarterHours(spans: readonly Span[]): Span[] {
  return joinSpans(
    spans.map(({ start, end }) => ({
      start: Math.floor(start / QUARTER_HOUR) * QUARTER_HOUR,
      end: Math.ceil(end / QUARTER_HOUR) * QUARTER_HOUR,
    })),
  );
}

/** The first index that passes, where every later index passes too; `length` when none does. */
export function firstIndex(length: number, passes: (index: number) => boolean): number {
  let low = 0;
  let high = length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (passes(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

export function firstEndingAfter(spans: readonly Span[], at: number): number {
  return firstIndex(spans.length, (index) => spans[index]!.end > at);
}

/** The first instant at or after `at` that a span covers, or Infinity. */
export function firstCovered(spans: readonly Span[], at: number): number {
  return Math.max(at, spans[firstEndingAfter(spans, at)]?.start ?? Infinity);
}
