import {
  checkAnswers,
  pairAnswers,
  recordedAnswers,
  type Answer,
  type Answered,
  type Question,
} from "@tjd/core/checklists/answers";
import type { Checklist, ChecklistItem, ChecklistKind } from "@tjd/core/checklists/template";
import { refuse, type Refusal } from "@tjd/core/refusals";
import type { Read, Write } from "../http/context";
import { insertResponse } from "./response-queries";
import { answeredChecklist } from "./templates";

export interface GivenAnswers {
  templateId?: string;
  templateVersion?: number;
  answers: Answer[];
}

export interface CompleteAnswers {
  checklist: Checklist;
  answered: Answered[];
}

/** Checks answers against the version that they were given to. It writes nothing. */
export async function readAnswers(
  read: Read,
  kind: ChecklistKind,
  given: GivenAnswers,
  ask: (items: ChecklistItem[]) => Question[] = (items) => items,
): Promise<CompleteAnswers | Refusal> {
  const checklist = await answeredChecklist(read, kind, given);
  if (!checklist) return refuse("not_found", "Checklist");
  const questions = ask(checklist.items);
  const refusal = checkAnswers(checklist.items, given.answers, questions);
  return refusal ?? { checklist, answered: pairAnswers(questions, given.answers) };
}

interface ResponseFacts {
  id: string;
  shiftId?: string | null;
  jobId?: string | null;
  submittedAt: number;
  unitOf?: (question: Question) => string | null;
}

/** The caller attaches the answers' photos, as it knows whose record they are. */
export function storeResponse(
  { db, caller }: Write,
  { checklist, answered }: CompleteAnswers,
  { unitOf, ...facts }: ResponseFacts,
): Promise<void> {
  const { id: templateId, version: templateVersion, kind } = checklist;
  const response = {
    ...facts,
    orgId: caller.orgId,
    userId: caller.id,
    kind,
    templateId,
    templateVersion,
  };
  return insertResponse(db, response, recordedAnswers(answered, unitOf));
}

export function photoKeysOf(answers: readonly Answer[]): string[] {
  return answers.flatMap((answer) => answer.photoKeys ?? []);
}
