import { pairAnswers, type Question } from "@tjd/core/checklists/answers";
import {
  draftFiles,
  toAnswers,
  type AnswerDrafts,
} from "@/components/Checklists/ChecklistItems/drafts";
import { finishCheck, type CheckPlan, type ShiftCheck } from "@/sync/operations/shift-check";

/** Answers by vehicle, so that picking another truck never inherits the last one's passes. */
export type AnswersByVehicle = Record<string, AnswerDrafts>;

/** The questions that no open defect has answered. */
export function openQuestions({ questions, prefilled }: CheckPlan): Question[] {
  const answered = new Set(pairAnswers(questions, prefilled).map(({ question }) => question));
  return questions.filter((question) => !answered.has(question));
}

export function checkFrom(plan: CheckPlan, answers: AnswersByVehicle, at: string): ShiftCheck {
  const questions = openQuestions(plan);
  const drafts = answers[plan.vehicleId] ?? {};
  return finishCheck(plan, {
    answers: toAnswers(questions, drafts),
    photos: draftFiles(questions, drafts),
    at,
  });
}
