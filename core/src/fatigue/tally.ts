import { firstEndingAfter, firstIndex, type Span } from "./spans";

/** Merged spans with running totals, so that no sum needs a walk through them. */
export interface Tally {
  spans: readonly Span[];
  /** `before[i]` is the time in the spans before span `i`; the last item is the whole. */
  before: number[];
}

export function tallyOf(spans: readonly Span[]): Tally {
  const before = [0];
  let total = 0;
  for (const { start, end } of spans) before.push((total += end - start));
  return { spans, before };
}

export function totalUntil({ spans, before }: Tally, at: number): number {
  const index = firstEndingAfter(spans, at);
  return before[index]! + Math.max(0, at - (spans[index]?.start ?? Infinity));
}

export function totalBetween(tally: Tally, from: number, to: number): number {
  return totalUntil(tally, to) - totalUntil(tally, from);
}

/** The first covered instant that has `total` covered before it, or Infinity. */
export function instantPast({ spans, before }: Tally, total: number): number {
  const index = firstIndex(spans.length, (candidate) => before[candidate + 1]! > total);
  const span = spans[index];
  return span ? span.start + total - before[index]! : Infinity;
}
