import type { Question } from "@tjd/core/checklists/answers";
import type { ChecklistItem } from "@tjd/core/checklists/template";
import { isRefusal, type Refusal } from "@tjd/core/refusals";
import {
  blocksWithoutAnswers,
  judgeInspection,
  unitAskedAbout,
  type Block,
  type NewFault,
} from "@tjd/core/shifts/gate";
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
import type { NamedShiftRow } from "./queries";
import type { Regos } from "./regos";

interface Check {
  shiftId: string;
  vehicleId: string;
  unitIds: string[];
  at: number;
  given: GivenAnswers;
  ask(items: ChecklistItem[]): Question[];
}

interface Verdict {
  at: number;
  answers: CompleteAnswers;
  blocks: Block[];
  found: NewFault[];
  /** There were questions, and none was answered. */
  wasSkipped: boolean;
}

/** Judges a check against the defects that the server knows, which may be more than the device did. */
export async function inspect(write: Write, check: Check): Promise<Verdict | Refusal> {
  const { shiftId, vehicleId, unitIds, at, given } = check;
  const isBlank = given.answers.length === 0;
  const answers = await readAnswers(write, "shift", given, isBlank ? () => [] : check.ask);
  if (isRefusal(answers)) return answers;
  const missingFile = await attachFiles(write, photoKeysOf(given.answers), {
    kind: "shift",
    id: shiftId,
  });
  if (missingFile) return missingFile;

  const openDefects = await defectsOpenAt(write.db, write.caller.orgId, unitIds, at);
  const { answered, checklist } = answers;
  const { blocks, found } = judgeInspection({ answered, vehicleId, unitIds, openDefects });
  const skipped = isBlank ? check.ask(checklist.items) : [];
  return {
    at,
    answers,
    found,
    blocks: [...blocks, ...blocksWithoutAnswers(skipped, vehicleId)],
    wasSkipped: skipped.length > 0,
  };
}

export function describeBlocks(blocks: Block[], regos: Regos): string {
  return blocks
    .map(({ text, vehicleId }) => `“${text}” (${vehicleId ? regos[vehicleId] : "driver"})`)
    .join(", ");
}

/** Stores the answers under the shift's `checkId`, opens their defects and records any block. */
export async function recordVerdict(
  write: Write,
  shift: NamedShiftRow,
  regos: Regos,
  { at, answers, blocks, found, wasSkipped }: Verdict,
): Promise<void> {
  const { id: shiftId, checkId, vehicleId } = shift;
  if (wasSkipped || answers.answered.length > 0) {
    const unitOf = (question: Question): string | null => unitAskedAbout(question, vehicleId);
    await storeResponse(write, answers, { id: checkId, shiftId, submittedAt: at, unitOf });
  }
  for (const fault of found) await openDefect(write, fault, { id: newId(), shiftId, openedAt: at });
  if (blocks.length === 0) return;

  await recordEvent(write, shift, {
    kind: "blocked",
    at,
    byUserId: null,
    summary: "Blocked",
    note: describeBlocks(blocks, regos),
  });
}
