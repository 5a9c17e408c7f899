import { useState, type ReactNode } from "react";
import Button from "@/components/Button";
import Row from "@/components/Row";
import { useText } from "@/locales/en/kit";
import Rail from "./rail";

interface SwipeButtonProps {
  label: string;
  onConfirm: () => unknown;
  disabled?: boolean;
}

/** A step that must not happen by accident: swipe, or tap and then confirm. */
export default function SwipeButton({ label, onConfirm, disabled }: SwipeButtonProps): ReactNode {
  const t = useText();
  // Held by label, so that a tap on one step never confirms the step that replaces it.
  const [tapped, setTapped] = useState<string>();

  if (tapped !== label || disabled) {
    return (
      <Rail label={label} disabled={disabled} onSwipe={onConfirm} onTap={() => setTapped(label)} />
    );
  }
  const confirm = async (): Promise<void> => {
    try {
      await onConfirm();
    } finally {
      setTapped(undefined);
    }
  };
  return (
    <Row gap="md" align="stretch">
      <Button
        label={t("notYet")}
        variant="secondary"
        size="large"
        onPress={() => setTapped(undefined)}
      />
      <Button
        label={t("confirmStep", { step: label })}
        size="large"
        grow
        takesFocus
        onPress={confirm}
      />
    </Row>
  );
}
