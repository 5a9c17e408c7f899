import type { Question } from "@tjd/core/checklists/answers";
import type { ReactElement } from "react";
import type { Control, FieldValues } from "react-hook-form";
import Stack from "@/components/Stack";
import { draftKey } from "./drafts";
import QuestionCard from "./question-card";

interface ChecklistItemsProps<Values extends FieldValues> {
  control: Control<Values>;
  questions: Question[];
  /** Where the form holds its `AnswerDrafts`. */
  name?: string;
}

/** Each item is answered by hand: nothing is preselected, and there is no "pass all". */
export default function ChecklistItems<Values extends FieldValues>({
  control,
  questions,
  name = "answers",
}: ChecklistItemsProps<Values>): ReactElement {
  return (
    <Stack gap="md">
      {questions.map((question) => {
        const path = `${name}.${draftKey(question)}`;
        return (
          <QuestionCard
            key={path}
            control={control as Control<FieldValues>}
            path={path}
            question={question}
          />
        );
      })}
    </Stack>
  );
}
