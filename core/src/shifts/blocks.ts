import type { Block } from "./gate";
import type { ShiftEventKind, ShiftStatus } from "./states";

/** A block, a defect and an answer are about one fault when their unit and words agree. */
export type FaultName = Pick<Block, "vehicleId" | "text">;

export function isSameFault(one: FaultName, other: FaultName): boolean {
  return one.vehicleId === other.vehicleId && one.text === other.text;
}

export function shiftStatus(shift: {
  endAt: number | string | null;
  blocks: readonly Block[];
}): ShiftStatus {
  if (shift.endAt !== null) return "closed";
  return shift.blocks.length > 0 ? "blocked" : "open";
}

/** A decision covers what its maker saw. These are the blocks that it leaves. */
export function blocksUnseen(blocks: readonly Block[], seen: readonly FaultName[]): Block[] {
  return blocks.filter((block) => !seen.some((fault) => isSameFault(block, fault)));
}

/** Two defects in the same words have a block each, so one stays for each that is still open. */
export function blocksAfterClearing(
  blocks: readonly Block[],
  cleared: FaultName,
  openDefects: readonly (FaultName & { critical: boolean })[],
): Block[] {
  const twins = openDefects.filter((one) => one.critical && isSameFault(one, cleared));
  const lifted = blocks.filter((block) => isSameFault(block, cleared)).slice(twins.length);
  return blocks.filter((block) => !lifted.includes(block));
}

/** A trailer that is dropped with a reason takes its blocks with it. */
export function blocksAfterDropping(
  shift: { vehicleId: string; blocks: readonly Block[] },
  { trailerIds, reason }: { trailerIds: readonly string[]; reason?: string | undefined },
): Block[] {
  const remaining = [null, shift.vehicleId, ...trailerIds];
  return shift.blocks.filter(({ vehicleId }) => !reason || remaining.includes(vehicleId));
}

export function failedTrailers(shift: { vehicleId: string; blocks: readonly Block[] }): string[] {
  const unitIds = new Set(shift.blocks.flatMap((block) => block.vehicleId ?? []));
  return [...unitIds].filter((id) => id !== shift.vehicleId);
}

/**
 * Whether a shift's history, in the order received, has it blocked at that instant. An override is
 * stamped by another clock than the driver's, so it also covers the wait before it.
 */
export function isBlockedAt(
  events: readonly { kind: ShiftEventKind; at: string }[],
  at: number,
): boolean {
  let isBlocked = false;
  for (const event of events) {
    const hadHappened = Date.parse(event.at) <= at;
    if (event.kind === "blocked") isBlocked ||= hadHappened;
    if (event.kind === "unblocked" && isBlocked && !hadHappened) return true;
    if (event.kind === "unblocked" || event.kind === "overridden") isBlocked = false;
  }
  return isBlocked;
}
