import { ANSWER_RESULTS, type AnswerResult, type Question } from "@tjd/core/checklists/answers";
import { memo, type ReactElement } from "react";
import IconButton from "@/components/IconButton";
import type { InputProps } from "@/components/Inputs/parts/props";
import SegmentedInput from "@/components/Inputs/SegmentedInput";
import Row from "@/components/Row";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { useText } from "@/locales/en/checklists";

interface PromptProps extends Pick<InputProps, "error" | "focusRef"> {
  question: Question;
  value: AnswerResult | null;
  onChange: (result: AnswerResult) => void;
  onDetail: () => void;
}

/** A question with its Pass, Fail and N/A. */
function Prompt({ question, onDetail, ...input }: PromptProps): ReactElement {
  const t = useText();
  return (
    <>
      <Stack gap="xs">
        <Text size="lead" weight="semibold">
          {question.text}
        </Text>
        {question.help ? <Text tone="muted">{question.help}</Text> : null}
        {question.critical && (
          <Text size="caption" weight="semibold" tone="muted">
            {t("critical")}
          </Text>
        )}
      </Stack>
      <Row gap="sm" align="start">
        <Stack grow>
          <SegmentedInput
            {...input}
            label={question.text}
            hideLabel
            options={ANSWER_RESULTS.map((value) => ({
              value,
              label: t(`result.${value}`),
              tone: value === "fail" ? "danger" : undefined,
            }))}
          />
        </Stack>
        <IconButton
          icon="add-a-photo"
          label={t("addDetail", { item: question.text })}
          onPress={onDetail}
        />
      </Row>
    </>
  );
}

// A submit draws every field of the form again, twice.
export default memo(Prompt);
