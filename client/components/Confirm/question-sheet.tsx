import type { ReactNode } from "react";
import Button from "@/components/Button";
import ButtonPair from "@/components/ButtonPair";
import FormError from "@/components/Form/FormError";
import Sheet from "@/components/Sheet";
import Text from "@/components/Text";
import { useText } from "@/locales/en/kit";
import type { Question } from "@/stores/questions";

interface QuestionSheetProps {
  question: Question;
  onCancel: () => void;
  onConfirm: () => unknown;
  /** Shown by the buttons, which stay in view when the rest scrolls. */
  failure?: unknown;
  children?: ReactNode;
}

export default function QuestionSheet({
  question,
  onCancel,
  onConfirm,
  failure,
  children,
}: QuestionSheetProps): ReactNode {
  const t = useText();
  const footer = (
    <>
      <FormError error={failure} />
      <ButtonPair>
        <Button
          label={question.cancelLabel ?? t("goBack")}
          variant="secondary"
          size="large"
          onPress={onCancel}
        />
        <Button
          label={question.confirmLabel}
          variant={question.danger ? "danger" : "primary"}
          size="large"
          onPress={onConfirm}
        />
      </ButtonPair>
    </>
  );
  return (
    <Sheet open title={question.title} onClose={onCancel} footer={footer}>
      {question.message ? (
        <Text size="lead" tone="neutral">
          {question.message}
        </Text>
      ) : null}
      {children}
    </Sheet>
  );
}
