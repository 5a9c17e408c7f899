import { refuse, type Refusal } from "../refusals";
import type { ChecklistItem } from "./template";

export const ANSWER_RESULTS = ["pass", "fail", "na"] as const;
export type AnswerResult = (typeof ANSWER_RESULTS)[number];

export interface Answer {
  itemId: string;
  /** Which trailer a trailer item is about. Left out, the answer covers every trailer. */
  trailerId?: string | null | undefined;
  result: AnswerResult;
  note?: string | null | undefined;
  photoKeys?: string[] | undefined;
  /** Filled in as a fail by an open defect, so it needs no photo and opens no second defect. */
  prefilled?: boolean | undefined;
}

/** An item as it is put to the driver: a trailer item is asked once for each trailer. */
export interface Question extends ChecklistItem {
  trailerId?: string | null;
}

export interface Answered {
  question: Question;
  answer: Answer;
}

export type AnswerFault = "unanswered" | "reason_needed" | "photo_needed";

export function questionKey(itemId: string, trailerId?: string | null): string {
  return trailerId ? `${itemId} ${trailerId}` : itemId;
}

/** The whole pre-start check of a vehicle, its trailers and its driver. */
export function shiftQuestions(items: ChecklistItem[], trailerIds: string[]): Question[] {
  const withoutTrailers = items.filter((item) => item.about !== "trailer");
  return [...withoutTrailers, ...trailerQuestions(items, trailerIds)];
}

export function trailerQuestions(items: ChecklistItem[], trailerIds: string[]): Question[] {
  const trailerItems = items.filter((item) => item.about === "trailer");
  return trailerIds.flatMap((trailerId) => trailerItems.map((item) => ({ ...item, trailerId })));
}

/** What an answer still lacks. A fail needs no note, and what does not apply needs no photo. */
export function answerFault(
  item: ChecklistItem,
  answer: Partial<Pick<Answer, "result" | "note" | "photoKeys" | "prefilled">> | undefined,
): AnswerFault | null {
  if (!answer?.result) return "unanswered";
  if (answer.result === "na") return item.critical && !answer.note?.trim() ? "reason_needed" : null;
  const hasEvidence =
    Boolean(answer.photoKeys?.length) || (answer.prefilled && answer.result === "fail");
  return item.photoRequired && !hasEvidence ? "photo_needed" : null;
}

/** Each question with its answer, in the checklist's order. Unanswered questions are left out. */
export function pairAnswers(questions: Question[], answers: Answer[]): Answered[] {
  const byKey = new Map(answers.map((one) => [questionKey(one.itemId, one.trailerId), one]));
  return questions.flatMap((question) => {
    const answer =
      byKey.get(questionKey(question.id, question.trailerId)) ?? byKey.get(question.id);
    return answer ? [{ question, answer }] : [];
  });
}

/** Refuses answers that leave a question open, or that name an item the checklist lacks. */
export function checkAnswers(
  items: ChecklistItem[],
  answers: Answer[],
  questions: Question[] = items,
): Refusal | null {
  const itemIds = new Set(items.map((item) => item.id));
  const stray = answers.find((answer) => !itemIds.has(answer.itemId));
  if (stray) return refuse("checklist_unknown_item", stray.itemId);

  const given = new Map(pairAnswers(questions, answers).map((one) => [one.question, one.answer]));
  for (const question of questions) {
    const fault = answerFault(question, given.get(question));
    if (fault) return refuse(`checklist_${fault}`, question.text);
  }
  return null;
}

/** Answers beside their wording, as the server records them. */
export function recordedAnswers(
  answered: Answered[],
  unitOf: (question: Question) => string | null = () => null,
) {
  return answered.map(({ question, answer }) => ({
    itemId: question.id,
    text: question.text,
    critical: question.critical,
    vehicleId: unitOf(question),
    vehicleRego: null,
    result: answer.result,
    note: answer.note ?? "",
    photoKeys: answer.photoKeys ?? [],
  }));
}
