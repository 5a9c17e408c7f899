import type { Defect } from "@tjd/core/contracts/shifts";
import { isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import { blocksAfterClearing, blocksUnseen, isSameFault } from "@tjd/core/shifts/blocks";
import { checkCallerMayApprove } from "../accounts/approver";
import { audit } from "../audit/audit";
import { lockRow } from "../db/lock";
import { fromJson } from "../db/table";
import type { Write } from "../http/context";
import {
  defectsOpenAt,
  findDefect,
  lastClearance,
  markCleared,
  type Clearance,
} from "./defect-queries";
import { liftBlocks } from "./lifting";
import { blockedShifts, type NamedShiftRow } from "./queries";

async function liftCleared(
  write: Write,
  shift: NamedShiftRow,
  { byUserId, byName, note, at, ...defect }: Clearance,
  stillOpen: Defect[],
): Promise<NamedShiftRow> {
  const blocks = fromJson(shift.blocks);
  if (blocksAfterClearing(blocks, defect, stillOpen).length === blocks.length) return shift;
  const isOwn = byUserId === shift.driverId;
  return liftBlocks(write, shift, {
    route: isOwn ? "self" : "person",
    byUserId,
    byName,
    note,
    at,
    summary: "Overridden by clearing the defect",
    deed: isOwn ? null : `cleared “${defect.text}”, which no longer blocks your shift`,
    leaves: (all) => blocksAfterClearing(all, defect, stillOpen),
  });
}

async function lockShiftsWaitingOn(write: Write, defect: Defect): Promise<NamedShiftRow[]> {
  const waiting = async (): Promise<NamedShiftRow[]> =>
    (await blockedShifts(write.db, write.caller.orgId)).filter((shift) =>
      fromJson(shift.blocks).some((block) => isSameFault(block, defect)),
    );
  const lockDrivers = async (): Promise<void> => {
    for (const { driverId } of await waiting()) await lockRow(write, "users", driverId);
  };
  await lockDrivers();
  await lockRow(write, "vehicles", defect.vehicleId);
  // A check that held the unit until now may have added a driver.
  await lockDrivers();
  return waiting();
}

/** Also lifts this defect's block, and no other, from each shift that waits on it. */
export async function clearDefect(
  write: Write,
  id: string,
  note: string,
): Promise<Defect | Refusal | undefined> {
  const { db, caller, now } = write;
  const defect = await findDefect(write, id);
  if (!defect) return refuse("not_found", "Defect");
  const waiting = defect.critical ? await lockShiftsWaitingOn(write, defect) : [];
  if (waiting.some(({ driverId }) => driverId === caller.id)) {
    const approver = await checkCallerMayApprove(write, caller.id, "comply");
    if (isRefusal(approver)) return approver;
  }
  if (!(await markCleared(write, id, note))) return refuse("defect_already_cleared");

  const { vehicleId, text } = defect;
  await audit(write, {
    action: "cleared",
    subjectKind: "defect",
    subjectId: id,
    after: { rego: defect.vehicleRego, text, note },
  });
  const clearance = { vehicleId, text, byUserId: caller.id, byName: caller.name, note, at: now };
  const stillOpen = await defectsOpenAt(db, caller.orgId, [vehicleId], now);
  for (const shift of waiting) await liftCleared(write, shift, clearance, stillOpen);
  return findDefect(write, id);
}

/** A phone with no signal goes on failing an item for a defect that has since been cleared. */
export async function liftClearedUnheard(
  write: Write,
  checked: NamedShiftRow,
  checkedAt: number,
): Promise<NamedShiftRow> {
  const blocks = fromJson(checked.blocks);
  const unitIds = blocks.flatMap((block) => block.vehicleId ?? []);
  const open = await defectsOpenAt(write.db, checked.orgId, unitIds, write.now);
  let shift = checked;
  for (const { vehicleId, text } of blocksUnseen(blocks, open)) {
    const clearance = vehicleId && (await lastClearance(write.db, vehicleId, text));
    if (!clearance) continue;
    const at = Math.max(clearance.at, checkedAt);
    shift = await liftCleared(write, shift, { ...clearance, at }, open);
  }
  return shift;
}
