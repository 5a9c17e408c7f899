import { OPTIONS_PER_QUESTION } from "@tjd/core/inductions/content-rules";
import type { ReactNode } from "react";
import { useWatch, type UseFormReturn } from "react-hook-form";
import Button from "@/components/Button";
import Field from "@/components/Form/Field";
import Select from "@/components/Form/Select";
import IconButton from "@/components/IconButton";
import Row from "@/components/Row";
import Stack from "@/components/Stack";
import { useText } from "@/locales/en/inductions-office";
import type { EditorValues } from "./editor-values";

export default function QuestionFields({
  form,
  index,
}: {
  form: UseFormReturn<EditorValues>;
  index: number;
}): ReactNode {
  const t = useText();
  const { control } = form;
  const path = `questions.${index}` as const;
  const number = index + 1;
  const options = useWatch({ control, name: `${path}.options` }) ?? [];
  const setOptions = (next: string[]): void =>
    form.setValue(`${path}.options`, next, { shouldDirty: true });

  function removeOption(place: number): void {
    const answer = form.getValues(`${path}.answer`);
    if (answer !== null && answer >= place)
      form.setValue(`${path}.answer`, answer === place ? null : answer - 1);
    setOptions(options.filter((_, other) => other !== place));
  }

  return (
    <>
      <Field
        control={control}
        name={`${path}.text`}
        kind="multiline"
        label={t("editor.question", { number })}
      />
      {options.map((_, place) => (
        <Row key={`${place} of ${options.length}`} gap="xs" align="start">
          <Stack grow>
            <Field
              control={control}
              name={`${path}.options.${place}`}
              label={t("editor.option", { option: place + 1 })}
              accessibilityLabel={t("editor.optionOf", { number, option: place + 1 })}
            />
          </Stack>
          {options.length > OPTIONS_PER_QUESTION.least && (
            <IconButton
              icon="close"
              label={t("editor.removeOption", { number, option: place + 1 })}
              single
              onPress={() => removeOption(place)}
            />
          )}
        </Row>
      ))}
      {options.length < OPTIONS_PER_QUESTION.most && (
        <Button
          label={t("editor.addOption")}
          icon="add"
          variant="quiet"
          size="small"
          fit
          onPress={() => setOptions([...options, ""])}
        />
      )}
      <Select
        control={control}
        name={`${path}.answer`}
        label={t("editor.answer")}
        accessibilityLabel={t("editor.answerOf", { number })}
        options={options.map((option, value) => ({
          value,
          label: option || t("editor.option", { option: value + 1 }),
        }))}
      />
    </>
  );
}
