import { answerFault, type AnswerFault, type Question } from "@tjd/core/checklists/answers";
import { parseNote } from "@tjd/core/fields/text";
import { memo, useReducer, type ReactElement } from "react";
import { get, useController, useWatch, type Control, type FieldValues } from "react-hook-form";
import { shallow } from "zustand/shallow";
import Card from "@/components/Card";
import Field from "@/components/Form/Field";
import PhotoField from "@/components/Media/PhotoField";
import { useText } from "@/locales/en/checklists";
import { keysOf } from "@/sync/stored-file";
import type { AnswerDraft } from "./drafts";
import Prompt from "./prompt";

interface QuestionCardProps {
  control: Control<FieldValues>;
  path: string;
  question: Question;
}

/** A pass takes one tap. The note and photos open only when they are wanted. */
function QuestionCard({ control, path, question }: QuestionCardProps): ReactElement {
  const t = useText();
  const [askedForDetail, toggleDetail] = useReducer((asked: boolean) => !asked, false);
  const draft: AnswerDraft = useWatch({ control, name: path }) ?? {};

  const message = (fault: AnswerFault) => (_value: unknown, values: FieldValues) => {
    const { result, note, photos = [] }: AnswerDraft = get(values, path) ?? {};
    const answer = { result: result ?? undefined, note, photoKeys: keysOf(photos) };
    return answerFault(question, answer) === fault ? t(`fault.${fault}`) : undefined;
  };
  const { field, fieldState } = useController({
    control,
    name: `${path}.result`,
    rules: { validate: message("unanswered") },
  });

  const failed = draft.result === "fail";
  const needsReason = draft.result === "na" && question.critical;
  const needsPhoto = question.photoRequired && draft.result !== "na";
  const showsNote = askedForDetail || failed || needsReason || Boolean(draft.note);
  const showsPhotos = askedForDetail || failed || needsPhoto || Boolean(draft.photos?.length);
  const noteLabel = needsReason ? "whyNotApplicable" : failed ? "whatIsWrong" : "note";

  return (
    <Card tone={failed ? "danger" : undefined}>
      <Prompt
        question={question}
        value={field.value ?? null}
        onChange={field.onChange}
        error={fieldState.error?.message}
        focusRef={field.ref}
        onDetail={toggleDetail}
      />
      {showsNote && (
        <Field
          control={control}
          name={`${path}.note`}
          label={t(noteLabel)}
          kind="multiline"
          parse={parseNote}
          validate={message("reason_needed")}
          optional={!needsReason}
        />
      )}
      {showsPhotos && (
        <PhotoField
          control={control}
          name={`${path}.photos`}
          label={t("photos")}
          hideLabel={!needsPhoto}
          validate={message("photo_needed")}
          optional={!needsPhoto}
        />
      )}
    </Card>
  );
}

// Each card watches its own answer, so the rest of the form has no reason to draw it again.
export default memo(
  QuestionCard,
  (a, b) => a.control === b.control && a.path === b.path && shallow(a.question, b.question),
);
