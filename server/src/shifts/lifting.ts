import type { Block } from "@tjd/core/shifts/gate";
import type { OverrideRoute } from "@tjd/core/shifts/states";
import { iso } from "@tjd/core/time/iso";
import { audit } from "../audit/audit";
import { toJson } from "../db/table";
import type { Write } from "../http/context";
import { combinationTaken } from "./combination";
import { recordEvent } from "./event-queries";
import { alertAbout } from "./flags";
import { describeBlocks } from "./inspection";
import { presentShift, updateShift, type NamedShiftRow } from "./queries";
import { regosAt } from "./regos";

export interface Authority {
  route: OverrideRoute;
  byUserId: string;
  byName: string;
  note: string;
}

interface Lifting extends Authority {
  at: number;
  summary: string;
  /** What the driver is told that the approver did. Null when they were party to it. */
  deed: string | null;
  /** Picks the blocks that the decision does not cover. */
  leaves(blocks: Block[]): Block[];
}

/** Records an override of some or all of a shift's blocks. The caller holds the driver's lock. */
export async function liftBlocks(
  write: Write,
  before: NamedShiftRow,
  { route, byUserId, byName, note, at, summary, deed, leaves }: Lifting,
): Promise<NamedShiftRow> {
  const seen = presentShift(before);
  const left = leaves(seen.blocks);
  const lifted = seen.blocks.filter((block) => !left.includes(block));
  const shift = await updateShift(write.db, before, {
    blocks: toJson(left),
    override: toJson({ route, byName, note, at: iso(at) }),
  });

  const unitIds = seen.blocks.flatMap((block) => block.vehicleId ?? []);
  const regos = left.length > 0 ? await regosAt(write, unitIds, at) : null;
  await recordEvent(write, shift, {
    kind: regos ? "partly_overridden" : "overridden",
    at,
    byUserId,
    summary: regos ? `${summary}, for ${describeBlocks(lifted, regos)} only` : summary,
    note,
  });
  await audit(write, {
    action: "overridden",
    subjectKind: "shift",
    subjectId: shift.id,
    before: { blocks: lifted.map((block) => block.text) },
    after: { route, by: byName, note },
  });
  const news = [
    regos && `Do not drive: you are still blocked by ${describeBlocks(left, regos)}.`,
    deed && `${byName} ${deed}: ${note}`,
  ].filter(Boolean);
  if (news.length > 0) {
    await alertAbout(write, shift, {
      kind: "shift_changed",
      occasion: left.length > 0 ? `${shift.checkId} leaves ${left.length}` : shift.checkId,
      audience: "driver",
      message: news.join(" "),
    });
  }
  if (shift.status === "open") await combinationTaken(write, shift.driverId, seen, at);
  return shift;
}
