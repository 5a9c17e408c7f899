import type { DriverInduction, InductionFile } from "@tjd/core/contracts/inductions";
import type { Attachments } from "@/components/Media/AttachmentsField/attachments";

export type Material = Pick<DriverInduction, "pages" | "pageFiles" | "questions" | "slots">;

export interface AttemptValues {
  step: number;
  answers: (number | null)[];
  /** In the order of the slots. */
  uploads: Attachments[];
}

/** A page's index, or one of the two closing steps. */
type Step = number | "questions" | "uploads";

export function stepsOf({ pages, questions, slots }: Material): Step[] {
  return [
    ...pages.keys(),
    ...(questions.length > 0 ? ["questions" as const] : []),
    ...(slots.length > 0 ? ["uploads" as const] : []),
  ];
}

export function startingValues(
  { questions, slots }: Material,
  carriedOver: InductionFile[] = [],
): AttemptValues {
  const usable = carriedOver.filter(({ status }) => status === "pending" || status === "accepted");
  return {
    step: 0,
    answers: questions.map(() => null),
    uploads: slots.map(({ id }) => ({
      kept: usable.filter(({ slotId }) => slotId === id),
      added: [],
    })),
  };
}
