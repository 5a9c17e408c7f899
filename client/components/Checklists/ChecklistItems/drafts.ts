import {
  pairAnswers,
  questionKey,
  type Answer,
  type AnswerResult,
  type Question,
} from "@tjd/core/checklists/answers";
import type { RecordedAnswer } from "@tjd/core/contracts/checklists";
import { keysOf, type StoredFile } from "@/sync/stored-file";

/** An answer while the form is being filled in. */
export interface AnswerDraft {
  result?: AnswerResult | null;
  note?: string | null;
  photos?: StoredFile[];
}

export type AnswerDrafts = Record<string, AnswerDraft>;

/** A form path reads dots as nesting and a bare number as an array index, and item ids have both. */
export function draftKey(question: Question): string {
  const key = questionKey(question.id, question.trailerId);
  return `q${key.replace(/[^a-z0-9-]/gi, (mark) => `_${mark.charCodeAt(0)}_`)}`;
}

function blankDrafts(questions: Question[]): AnswerDrafts {
  return Object.fromEntries(
    questions.map((question) => [draftKey(question), { result: null, note: null, photos: [] }]),
  );
}

export function hasAnswer(drafts: AnswerDrafts): boolean {
  return Object.values(drafts).some(({ result, note, photos }) => result || note || photos?.length);
}

/** Starts from earlier answers to the same words. Their photos are not carried over. */
export function draftsFrom(questions: Question[], earlier: RecordedAnswer[]): AnswerDrafts {
  const answers = earlier.filter(({ itemId, text }) =>
    questions.some((question) => question.id === itemId && question.text === text),
  );
  const kept = pairAnswers(questions, answers).map(({ question, answer }) => [
    draftKey(question),
    { result: answer.result, note: answer.note || null, photos: [] },
  ]);
  return { ...blankDrafts(questions), ...Object.fromEntries(kept) };
}

export function toAnswers(questions: Question[], drafts: AnswerDrafts): Answer[] {
  return questions.flatMap((question) => {
    const { result, note, photos = [] } = drafts[draftKey(question)] ?? {};
    const { id: itemId, trailerId } = question;
    return result ? [{ itemId, trailerId, result, note, photoKeys: keysOf(photos) }] : [];
  });
}

export function draftFiles(questions: Question[], drafts: AnswerDrafts): StoredFile[] {
  return questions.flatMap((question) => drafts[draftKey(question)]?.photos ?? []);
}
