import { refuse, type Refusal } from "../refusals";
import { blocksUnseen, type FaultName } from "../shifts/blocks";
import type { Block } from "../shifts/gate";

/** What may have become of a check while its phone had no signal. */
export const SETTLED_OUTCOMES = ["approved", "rejected", "replaced", "voided", "ended"] as const;

interface Settled {
  outcome: (typeof SETTLED_OUTCOMES)[number];
  byName: string | null;
  note: string;
}

/** The units and blocks on an approver's screen as they issue a code for a shift. */
export interface Shown {
  unitIds: string[];
  blocks: Block[];
}

/**
 * A code overturns no decision. It may pass on an approval that the phone has not heard of, or
 * approve a load despite a change, which then goes to review.
 */
export function checkNotSettled(settled: Settled | undefined): Refusal | null {
  if (!settled || settled.outcome === "approved" || settled.outcome === "voided") return null;
  const { outcome, byName, note } = settled;
  const how = [outcome, byName && ` by ${byName}`, note && `: ${note}`];
  return refuse("code_check_settled", how.join(""));
}

/** A load check that has been voided, or has arrived with a failure, since its approver looked. */
export function hasWorsened(
  seenOutcome: Settled["outcome"] | null,
  { settled, missesFailure }: { settled?: Settled; missesFailure?: boolean },
): boolean {
  return !!missesFailure || (settled?.outcome === "voided" && seenOutcome !== "voided");
}

export function showsAllOf(shown: Shown, { unitIds, blocks }: Shown): boolean {
  return (
    unitIds.every((id) => shown.unitIds.includes(id)) &&
    blocksUnseen(blocks, shown.blocks).length === 0
  );
}

/**
 * A code covers what its approver was shown, and what only the driver could tell them about
 * themselves or those units.
 */
export function coveredByCode(shown: Shown | null, told: readonly FaultName[]): FaultName[] {
  if (!shown) return [...told];
  const named = [null, ...shown.unitIds];
  return [...shown.blocks, ...told.filter(({ vehicleId }) => named.includes(vehicleId))];
}
