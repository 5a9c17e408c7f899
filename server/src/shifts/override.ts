import { can } from "@tjd/core/access/roles";
import type { NewShiftOverride, Shift } from "@tjd/core/contracts/shifts";
import { coveredByCode } from "@tjd/core/read-back/cover";
import { atField, isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import { blocksUnseen, type FaultName } from "@tjd/core/shifts/blocks";
import { canBeOverridden } from "@tjd/core/shifts/gate";
import type { OverrideRoute } from "@tjd/core/shifts/states";
import type { z } from "zod";
import { checkCallerMayApprove } from "../accounts/approver";
import { redeemCode } from "../read-back/service";
import { fromJson } from "../db/table";
import type { Write } from "../http/context";
import { isRecovering } from "../http/epoch";
import { toldByDriver } from "./code-requests";
import { raiseConflict } from "./flags";
import { liftBlocks, type Authority } from "./lifting";
import { lockShift } from "./locks";
import { presentShift, type NamedShiftRow } from "./queries";

type Request = z.output<typeof NewShiftOverride>;

const SUMMARIES: Record<OverrideRoute, string> = {
  person: "Overridden",
  code: "Overridden by read-back code",
  self: "Overridden, self-approved",
};

async function authorityFor(
  write: Write,
  shift: NamedShiftRow,
  { proof, note, blocks }: Request,
): Promise<(Authority & { covers: FaultName[] }) | Refusal> {
  const { caller, now } = write;
  const { driverId, checkId } = shift;
  if (proof && driverId === caller.id) {
    const code = await redeemCode(write, {
      driverId,
      subjectId: checkId,
      purposes: ["shift"],
      proof,
    });
    if (code) {
      const told = await toldByDriver(write, shift, code.issuedAt);
      const covers = coveredByCode(code.shown && fromJson(code.shown), told);
      const { issuedBy: byUserId, issuedByName: byName } = code;
      return { route: "code", byUserId, byName, note: code.note, covers };
    }
    const mayBeLost = isRecovering(write);
    const fault = mayBeLost ? "the restored backup has no record of" : "nobody issued";
    const message = `${caller.name} entered an override code for ${shift.vehicleRego} that ${fault}`;
    await raiseConflict(write, shift, { occasion: `code ${checkId}`, at: now, message });
    return refuse(mayBeLost ? "code_not_in_backup" : "shift_code_not_issued");
  }
  if (!can(caller, "decide")) return refuse("not_allowed");
  if (!note) return atField("note", refuse("reason_required"));
  const approver = await checkCallerMayApprove(write, driverId, "decide");
  if (isRefusal(approver)) return approver;
  return {
    route: approver.selfApproved ? "self" : "person",
    byUserId: caller.id,
    byName: caller.name,
    note,
    covers: blocks ?? fromJson(shift.blocks),
  };
}

/** Lifts what its approver saw from this one shift. Its defects stay open, and so block the next. */
export async function overrideShift(write: Write, request: Request): Promise<Shift | Refusal> {
  const { caller, now } = write;
  const before = await lockShift(write, request.shiftId);
  if (!before) return refuse("not_found", "Shift");
  const seen = presentShift(before);
  const isOwn = before.driverId === caller.id;
  // A driver's override may have been queued before the office got there, or closed the shift.
  if (isOwn && seen.blocks.length === 0) return seen;
  if (!isOwn && !canBeOverridden(seen)) return refuse("shift_not_blocked");
  if ((request.checkId ?? seen.checkId) !== seen.checkId)
    return { ...refuse("stale_edit"), current: seen };

  const authority = await authorityFor(write, before, request);
  if (isRefusal(authority)) return authority;
  const { covers, ...approver } = authority;
  if (blocksUnseen(seen.blocks, covers).length === seen.blocks.length)
    return refuse("shift_block_unseen");
  const shift = await liftBlocks(write, before, {
    ...approver,
    at: isOwn ? (request.at ?? now) : now,
    summary: SUMMARIES[approver.route],
    deed: isOwn ? null : "overrode the block on your shift",
    leaves: (blocks) => blocksUnseen(blocks, covers),
  });
  return presentShift(shift);
}
