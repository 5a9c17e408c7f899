import { shiftQuestions, type AnswerResult } from "@tjd/core/checklists/answers";
import { currentChecklist } from "@tjd/core/checklists/built-in";
import type { ChecklistKind } from "@tjd/core/checklists/template";
import type {
  ChecklistInput,
  ChecklistTemplate,
  NewChecklistTemplate,
} from "@tjd/core/contracts/checklists";
import type { Person } from "../testing/person";

export function publishChecklist(
  admin: Person,
  kind: ChecklistKind,
  items: NewChecklistTemplate["items"],
): Promise<ChecklistTemplate> {
  return admin.post("/checklist-templates", { kind, items });
}

export interface Answering {
  /** Ids of the items to fail. All others pass. */
  failing?: string[];
  trailerIds?: string[];
}

/** Answers to the firm's current checklist of that kind. */
export async function answerChecklist(
  driver: Person,
  kind: ChecklistKind,
  { failing = [], trailerIds = [] }: Answering = {},
): Promise<ChecklistInput> {
  const published = await driver.list<ChecklistTemplate>(
    `/checklist-templates?kind=${kind}&limit=1`,
  );
  const { id: templateId, version: templateVersion, items } = currentChecklist(published, kind);
  const answers = shiftQuestions(items, trailerIds).map(({ id: itemId, trailerId }) => {
    const result: AnswerResult = failing.includes(itemId) ? "fail" : "pass";
    return { itemId, trailerId, result };
  });
  return { templateId, templateVersion, answers };
}
