import type { Question } from "@tjd/core/checklists/answers";
import type { ChecklistItem } from "@tjd/core/checklists/template";
import { isRefusal, type Refusal } from "@tjd/core/refusals";
import { judgeInspection, unitAskedAbout, type Block, type NewFault } from "@tjd/core/shifts/gate";
import {
  photoKeysOf,
  readAnswers,
  storeResponse,
  type CompleteAnswers,
  type GivenAnswers,
} from "../checklists/responses";
import { newId } from "../db/ids";
import type { Write } from "../http/context";
import { attachFiles } from "../media/attachments";
import { defectsOpenAt } from "./defect-queries";
import { openDefect } from "./defects";
import { recordEvent } from "./event-queries";
import { alertAbout } from "./flags";
import type { Units } from "./locks";
import type { NamedShiftRow } from "./queries";

interface Check {
  shiftId: string;
  vehicleId: string;
  unitIds: string[];
  at: number;
  given: GivenAnswers;
  ask(items: ChecklistItem[]): Question[];
}

export interface Verdict {
  at: number;
  answers: CompleteAnswers;
  blocks: Block[];
  found: NewFault[];
}

/** Judges a check against the defects that the server knows, which may be more than the device did. */
export async function inspect(write: Write, check: Check): Promise<Verdict | Refusal> {
  const { shiftId, vehicleId, unitIds, at, given } = check;
  const answers = await readAnswers(write, "shift", given, check.ask);
  if (isRefusal(answers)) return answers;
  const missingFile = await attachFiles(write, photoKeysOf(given.answers), {
    kind: "shift",
    id: shiftId,
  });
  if (missingFile) return missingFile;

  const openDefects = await defectsOpenAt(write.db, write.caller.orgId, unitIds, at);
  return {
    at,
    answers,
    ...judgeInspection({ answered: answers.answered, vehicleId, unitIds, openDefects }),
  };
}

/** Stores the answers under the shift's `checkId`, opens their defects and announces any block. */
export async function recordVerdict(
  write: Write,
  shift: NamedShiftRow,
  units: Units,
  { at, answers, blocks, found }: Verdict,
): Promise<void> {
  const { id: shiftId, checkId, vehicleId } = shift;
  if (answers.answered.length > 0) {
    const unitOf = (question: Question): string | null => unitAskedAbout(question, vehicleId);
    await storeResponse(write, answers, { id: checkId, shiftId, submittedAt: at, unitOf });
  }
  const nameOf = (unitId: string | null): string => (unitId ? units.get(unitId)!.rego : "driver");
  for (const fault of found) {
    const finding = { id: newId(), rego: nameOf(fault.vehicleId), shiftId, openedAt: at };
    await openDefect(write, fault, { ...finding, announced: fault.critical });
  }
  if (blocks.length === 0) return;

  const causes = blocks.map((block) => `“${block.text}” (${nameOf(block.vehicleId)})`).join(", ");
  await recordEvent(write, shift, {
    kind: "blocked",
    at,
    byUserId: null,
    summary: "Blocked",
    note: causes,
  });
  await alertAbout(write, shift, {
    kind: "critical_fail",
    occasion: checkId,
    message: `${shift.driverName} is blocked by a critical fail: ${causes}`,
    occurredAt: at,
  });
}
