import { nightRestsIn, type NightRest } from "./night-rests";
import type { Rulebook, RestKind, Rule } from "./rules";
import { settingsAt, type SettingsHistory } from "./settings";
import { firstEndingAfter, firstIndex, joinSpans, type Span } from "./spans";
import { tallyOf, type Tally } from "./tally";

/** A driver's work, indexed for one rulebook. */
export interface Ledger {
  settings: SettingsHistory;
  work: Tally;
  /** Work with its pauses: what lies between one rest block and the next. */
  stretches: Tally;
  nightRests: NightRest[];
  /** The rests of a kind, in order. The driver is taken as fully rested before any work. */
  restsOf(kind: RestKind): Span[];
}

export function ledgerOf(
  work: readonly Span[],
  rulebook: Rulebook,
  settings: SettingsHistory,
): Ledger {
  const stretches = joinSpans(work, rulebook.restBlock);
  const blocks = stretches.map((stretch, index) => ({
    start: stretches[index - 1]?.end ?? -Infinity,
    end: stretch.start,
  }));

  const nightRests: NightRest[] = [];
  const rests = new Map<RestKind, Span[]>();
  if (rulebook.rules.some((rule) => rule.rest === "night")) {
    const holdsNightRest = (block: Span): boolean => {
      if (block.start === -Infinity) return true;
      const held = nightRestsIn(settingsAt(settings, block.start).zone, block.start, block.end);
      for (const rest of held) nightRests.push(rest);
      return held.length > 0;
    };
    rests.set("night", blocks.filter(holdsNightRest));
  }

  return {
    settings,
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
  const { spans } = ledger.stretches;
  const starts: number[] = [];
  let next = firstEndingAfter(rests, after);
  let lastRested = rests[next - 1]?.end ?? -Infinity;
  let index = firstIndex(spans.length, (candidate) => spans[candidate]!.start > after);
  for (; index < spans.length; index++) {
    const { start } = spans[index]!;
    if (start === rests[next]?.end) lastRested = rests[next++]!.end;
    if (start === lastRested || start >= lastRested + rule.period) starts.push(start);
  }
  return starts;
}
