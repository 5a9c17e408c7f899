import type { Zone } from "../time/zones";
import { nightRestsIn, type NightRest } from "./night-rests";
import type { Count, RestKind, Rule } from "./rules";
import { mergeSpans, type Span } from "./spans";
import { tallyOf, type Tally } from "./tally";

/** A driver's work, indexed for one count. */
export interface Ledger {
  zone: Zone;
  work: Tally;
  /** Work with its pauses: what lies between one rest block and the next. */
  stretches: Tally;
  nightRests: NightRest[];
  /** The rests of a kind, in order. The driver is taken as fully rested before any work. */
  restsOf(kind: RestKind): Span[];
}

export function ledgerOf(work: readonly Span[], count: Count, zone: Zone): Ledger {
  const stretches = mergeSpans(work, count.restBlock);
  const blocks = stretches.map((stretch, index) => ({
    start: stretches[index - 1]?.end ?? -Infinity,
    end: stretch.start,
  }));

  const nightRests: NightRest[] = [];
  const rests = new Map<RestKind, Span[]>();
  if (count.rules.some((rule) => rule.rest === "night")) {
    const holdsNightRest = (block: Span): boolean => {
      if (block.start === -Infinity) return true;
      const held = nightRestsIn(zone, block.start, block.end);
      for (const rest of held) nightRests.push(rest);
      return held.length > 0;
    };
    rests.set("night", blocks.filter(holdsNightRest));
  }

  return {
    zone,
    work: tallyOf(work),
    stretches: tallyOf(stretches),
    nightRests,
    restsOf(kind) {
      if (typeof kind === "number" && !rests.has(kind)) {
        rests.set(
          kind,
          blocks.filter(({ start, end }) => end - start >= kind),
        );
      }
      return rests.get(kind)!;
    },
  };
}

/**
 * Where the rule's periods start, after `after`: at the end of each rest of its kind and, once a
 * whole period has passed without one, at the end of any rest block.
 */
export function periodStarts(ledger: Ledger, rule: Rule, after: number): number[] {
  const rests = ledger.restsOf(rule.rest);
  const starts: number[] = [];
  let next = 0;
  let lastRested = -Infinity;
  for (const { start } of ledger.stretches.spans) {
    if (start === rests[next]?.end) {
      lastRested = start;
      next++;
    }
    if (start > after && (start === lastRested || start >= lastRested + rule.period)) {
      starts.push(start);
    }
  }
  return starts;
}
