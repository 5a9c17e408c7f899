import { isSameFault } from "./blocks";
import type { Block, Fault } from "./gate";

/**
 * The blocks of a closed shift that nothing has dealt with. The driver's next check takes over a
 * fail about the driver, and one about a unit that it checked again. Any other lasts as its defect does.
 */
export function standingBlocks(
  blocks: readonly Block[],
  openDefects: readonly Fault[],
  nextUnitIds: readonly string[] | null,
): Block[] {
  return blocks.filter(({ vehicleId, text }) => {
    if (vehicleId === null) return nextUnitIds === null;
    if (nextUnitIds?.includes(vehicleId)) return false;
    return openDefects.some((one) => one.critical && isSameFault(one, { vehicleId, text }));
  });
}
