import { can } from "@tjd/core/access/roles";
import type { NewShiftOverride, Shift } from "@tjd/core/contracts/shifts";
import { atField, isRefusal, refuse, type Refusal } from "@tjd/core/refusals";
import { canBeOverridden } from "@tjd/core/shifts/gate";
import type { OverrideRoute } from "@tjd/core/shifts/states";
import { iso } from "@tjd/core/time/iso";
import type { z } from "zod";
import { checkCallerMayApprove } from "../accounts/approver";
import { audit } from "../audit/audit";
import { redeemCode } from "../read-back/service";
import { toJson } from "../db/table";
import type { Write } from "../http/context";
import { combinationTaken } from "./combination";
import { recordEvent } from "./event-queries";
import { alertAbout, raiseConflict } from "./flags";
import { lockShift } from "./locks";
import { presentShift, updateShift, type NamedShiftRow } from "./queries";

type Request = z.output<typeof NewShiftOverride>;

interface Authority {
  route: OverrideRoute;
  byUserId: string;
  byName: string;
  note: string;
}

const SUMMARIES: Record<OverrideRoute, string> = {
  person: "Overridden",
  code: "Overridden by read-back code",
  self: "Overridden, self-approved",
};

async function authorityFor(
  write: Write,
  shift: NamedShiftRow,
  { proof, note }: Request,
): Promise<Authority | Refusal> {
  const { caller, now } = write;
  const { driverId, checkId } = shift;
  if (proof && driverId === caller.id) {
    const code = await redeemCode(write, {
      driverId,
      subjectId: checkId,
      purposes: ["shift"],
      proof,
    });
    if (code)
      return { route: "code", byUserId: code.issuedBy, byName: code.issuedByName, note: code.note };
    const message = `${caller.name} entered an override code for ${shift.vehicleRego} that nobody issued`;
    await raiseConflict(write, shift, { occasion: `code ${checkId}`, at: now, message });
    return refuse("shift_code_not_issued");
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
  };
}

/** Opens this one shift. Its defects stay open, and so block the next. */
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
  const { route, byUserId, byName, note } = authority;
  const at = isOwn ? (request.at ?? now) : now;
  const shift = await updateShift(write.db, before, {
    status: before.status === "closed" ? "closed" : "open",
    blocks: toJson([]),
    override: toJson({ route, byName, note, at: iso(at) }),
  });

  await recordEvent(write, shift, {
    kind: "overridden",
    at,
    byUserId,
    summary: SUMMARIES[route],
    note,
  });
  await audit(write, {
    action: "overridden",
    subjectKind: "shift",
    subjectId: shift.id,
    before: { blocks: seen.blocks.map((block) => block.text) },
    after: { route, by: byName, note },
  });
  if (!isOwn) {
    const message = `${byName} overrode the block on your shift: ${note}`;
    await alertAbout(write, shift, {
      kind: "shift_changed",
      occasion: shift.checkId,
      audience: "driver",
      message,
    });
  }
  if (shift.status === "open") await combinationTaken(write, shift.driverId, seen, at);
  return presentShift(shift);
}
