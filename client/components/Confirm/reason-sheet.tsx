import { parseNote, parseReason } from "@tjd/core/fields/text";
import { useRef, useState, type ReactNode } from "react";
import { plainOption } from "@/components/Inputs/options";
import RadioInput from "@/components/Inputs/RadioInput";
import TextInput from "@/components/Inputs/TextInput";
import { useLateFailure } from "@/hooks/navigation/use-late-failure";
import { useText } from "@/locales/en/kit";
import { closeOrAsk } from "@/stores/questions";
import type { ReasonQuestion } from "@/stores/questions";
import QuestionSheet from "./question-sheet";

interface ReasonSheetProps {
  question: ReasonQuestion;
  answer: (agreed: boolean) => void;
}

export default function ReasonSheet({ question, answer }: ReasonSheetProps): ReactNode {
  const t = useText();
  const { label = t("reason"), choices = [], initial = "", optional } = question;
  const [text, setText] = useState(initial);
  const [problem, setProblem] = useState<string>();
  const [failure, setFailure] = useState<unknown>();
  const tellIfLeft = useLateFailure(question.title);
  const field = useRef<{ focus: () => void } | null>(null);

  const change = (next: string): void => {
    setText(next);
    setProblem(undefined);
  };
  const submit = async (): Promise<void> => {
    const reason = (optional ? parseNote : parseReason)(text);
    if (!reason.ok) {
      setProblem(reason.problem);
      // With large text the field can be out of sight. Waiting a frame brings its message too.
      requestAnimationFrame(() => field.current?.focus());
      return;
    }
    try {
      await question.onSubmit(reason.value);
      answer(true);
    } catch (error) {
      setFailure(error);
      tellIfLeft(error);
    }
  };
  const cancel = (): void =>
    void closeOrAsk(text !== "" && text !== initial && !choices.includes(text), () =>
      answer(false),
    );

  return (
    <QuestionSheet question={question} onCancel={cancel} onConfirm={submit} failure={failure}>
      {choices.length > 0 && (
        <RadioInput
          label={t("quickChoices")}
          hideLabel
          options={choices.map(plainOption)}
          value={text}
          onChange={change}
        />
      )}
      <TextInput
        kind="multiline"
        label={label}
        optional={optional}
        value={text}
        error={problem}
        focusRef={(control) => void (field.current = control)}
        onChange={change}
      />
    </QuestionSheet>
  );
}
