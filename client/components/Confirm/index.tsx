import type { ReactNode } from "react";
import { useQuestions } from "@/stores/questions";
import QuestionSheet from "./question-sheet";
import ReasonSheet from "./reason-sheet";

export default function ConfirmOutlet(): ReactNode {
  const { open } = useQuestions();
  return open.map(({ id, question, answer }) =>
    "onSubmit" in question ? (
      <ReasonSheet key={id} question={question} answer={answer} />
    ) : (
      <QuestionSheet
        key={id}
        question={question}
        onCancel={() => answer(false)}
        onConfirm={() => answer(true)}
      />
    ),
  );
}
