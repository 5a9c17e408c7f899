import type {
  Induction,
  InductionRecord,
  NewAttempt,
  NewInduction,
} from "@tjd/core/contracts/inductions";
import type { Person } from "../testing/person";

/** Questions whose right answer is always the second option. */
export function someQuestions(count: number): NonNullable<NewInduction["questions"]> {
  return Array.from({ length: count }, (_, place) => ({
    text: `Question ${place + 1}?`,
    options: ["No", "Yes"],
    answer: 1,
  }));
}

export function addInduction(
  office: Person,
  details: Partial<NewInduction> = {},
): Promise<Induction> {
  return office.post("/inductions", {
    title: "Depot safety",
    pages: ["Wear hi-vis in the yard."],
    questions: someQuestions(1),
    validMonths: 12,
    ...details,
  });
}

/** Answers the first `right` questions rightly and the rest wrongly. Default: all of them rightly. */
export function attempt(
  driver: Person,
  induction: Induction,
  { right = Infinity, ...details }: Partial<NewAttempt> & { right?: number } = {},
): Promise<InductionRecord> {
  const answers = induction.questions.map(({ answer = 0, options }, place) =>
    place < right ? answer : (answer + 1) % options.length,
  );
  return driver.post("/induction-records", { inductionId: induction.id, answers, ...details });
}

export function approve(office: Person, record: InductionRecord): Promise<InductionRecord> {
  return office.patch(`/induction-records/${record.id}`, { status: "approved" });
}
