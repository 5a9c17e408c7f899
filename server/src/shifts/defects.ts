import { can } from "@tjd/core/access/roles";
import type { Defect, NewDefect } from "@tjd/core/contracts/shifts";
import { refuse, type Refusal } from "@tjd/core/refusals";
import type { NewFault } from "@tjd/core/shifts/gate";
import type { z } from "zod";
import { audit } from "../audit/audit";
import { newId } from "../db/ids";
import { lockRow } from "../db/lock";
import { toFlag, toJson } from "../db/table";
import type { Write } from "../http/context";
import { receiptOf } from "../http/device-receipt";
import { attachFiles } from "../media/attachments";
import { findDefect, insertDefect } from "./defect-queries";
import { shiftAt } from "./queries";
import { regosAt } from "./regos";

interface Finding {
  id: string;
  shiftId: string | null;
  openedAt: number;
}

/** The caller holds the unit's lock and has attached the photos. */
export async function openDefect(write: Write, fault: NewFault, finding: Finding): Promise<void> {
  const { db, caller } = write;
  await insertDefect(db, {
    ...fault,
    ...finding,
    ...receiptOf(write, finding.openedAt),
    orgId: caller.orgId,
    critical: toFlag(fault.critical),
    photoKeys: toJson(fault.photoKeys),
    openedBy: caller.id,
  });
}

export async function reportDefect(
  write: Write,
  { id = newId(), openedAt = write.now, itemId = null, ...fault }: z.output<typeof NewDefect>,
): Promise<Defect | Refusal | undefined> {
  const unit = await lockRow(write, "vehicles", fault.vehicleId);
  if (unit?.orgId !== write.caller.orgId) return refuse("not_found", "Vehicle");
  const missingFile = await attachFiles(write, fault.photoKeys, { kind: "defect", id });
  if (missingFile) return missingFile;

  const shift = await shiftAt(write.db, write.caller.id, openedAt);
  await openDefect(write, { ...fault, itemId }, { id, shiftId: shift?.id ?? null, openedAt });
  if (can(write.caller, "comply")) {
    const rego = (await regosAt(write, [unit.id], openedAt))[unit.id]!;
    const after = { rego, text: fault.text, critical: fault.critical };
    await audit(write, { action: "reported", subjectKind: "defect", subjectId: id, after });
  }
  return findDefect(write, id);
}
