import type { Answer, Answered, Question } from "../checklists/answers";

export const BLOCK_CAUSES = ["failed_item", "open_defect", "earlier_attempt"] as const;

/** One reason why a shift may not run. */
export interface Block {
  cause: (typeof BLOCK_CAUSES)[number];
  text: string;
  /** The vehicle or trailer at fault; null when it is about the driver. */
  vehicleId: string | null;
}

/** A defect as the gate sees it. One reported by hand may belong to no checklist item. */
export interface Fault {
  vehicleId: string;
  itemId: string | null;
  text: string;
  critical: boolean;
}

export interface NewFault extends Fault {
  note: string;
  photoKeys: string[];
}

interface Inspection {
  answered: Answered[];
  vehicleId: string;
  /** The units being checked: all of them at the start, only those just coupled at a swap. */
  unitIds: readonly string[];
  openDefects: readonly Fault[];
}

export function unitAskedAbout(question: Question, vehicleId: string): string | null {
  return question.about === "driver" ? null : (question.trailerId ?? vehicleId);
}

function isOnItem(defect: Fault, question: Question, vehicleId: string): boolean {
  return defect.itemId === question.id && defect.vehicleId === unitAskedAbout(question, vehicleId);
}

/** A defect keeps its own words: once its item is reworded, that is another question. */
function answers(defect: Fault, question: Question, vehicleId: string): boolean {
  return isOnItem(defect, question, vehicleId) && defect.text === question.text;
}

/** An open critical defect fails its question for every later driver. */
export function prefilledFails(
  questions: Question[],
  vehicleId: string,
  openDefects: readonly Fault[],
): Answer[] {
  const grounding = openDefects.filter((defect) => defect.critical);
  return questions
    .filter((one) => grounding.some((defect) => answers(defect, one, vehicleId)))
    .map(({ id, trailerId }) => ({ itemId: id, trailerId, result: "fail", prefilled: true }));
}

export function defectBlocks(openDefects: readonly Fault[]): Block[] {
  return openDefects
    .filter((defect) => defect.critical)
    .map(({ text, vehicleId }) => ({ cause: "open_defect", text, vehicleId }));
}

/** What blocks the shift after a check, and which defects the check opens. */
export function judgeInspection(inspection: Inspection): { blocks: Block[]; found: NewFault[] } {
  const known = inspection.openDefects.filter((one) => inspection.unitIds.includes(one.vehicleId));
  const grounding = known.filter((defect) => defect.critical);
  const blocks = defectBlocks(known);
  const found: NewFault[] = [];

  for (const { question, answer } of inspection.answered) {
    if (answer.result !== "fail") continue;
    const { id: itemId, text, critical } = question;
    const vehicleId = unitAskedAbout(question, inspection.vehicleId);
    // A fail that the device filled in repeats a defect, and finds nothing new under any wording.
    const covers = answer.prefilled ? isOnItem : answers;
    // An item made critical since its defect was opened needs a critical defect of its own.
    const alreadyOpen = (critical ? grounding : known).some((defect) =>
      covers(defect, question, inspection.vehicleId),
    );
    if (alreadyOpen) continue;
    if (critical) blocks.push({ cause: "failed_item", text, vehicleId });
    if (vehicleId === null || answer.prefilled) continue;
    const { note, photoKeys = [] } = answer;
    found.push({ vehicleId, itemId, text, critical, note: note ?? "", photoKeys });
  }
  return { blocks, found };
}

/** A checklist sent with no answers passes nothing, so a person must open a shift that it could block. */
export function blocksWithoutAnswers(questions: readonly Question[], vehicleId: string): Block[] {
  return questions.some((question) => question.critical)
    ? [{ cause: "failed_item", text: "Critical items left unanswered", vehicleId }]
    : [];
}

/** A fail about the driver follows them from one attempt to the next until it is overridden. */
export function withDriverHolds(blocks: Block[], previous: Block[]): Block[] {
  const failedAgain = new Set(driverBlocks(blocks).map((block) => block.text));
  const carried = driverBlocks(previous)
    .filter((block) => !failedAgain.has(block.text))
    .map((block): Block => ({ ...block, cause: "earlier_attempt" }));
  return [...blocks, ...carried];
}

export function driverBlocks(blocks: Block[]): Block[] {
  return blocks.filter((block) => block.vehicleId === null);
}

/** A closed shift can still be overridden, to lift a fail about the driver. */
export function canBeOverridden(shift: { status: string; blocks: Block[] }): boolean {
  return shift.status === "blocked" || driverBlocks(shift.blocks).length > 0;
}
