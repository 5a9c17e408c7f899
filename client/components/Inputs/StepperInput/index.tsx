import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import IconButton from "@/components/IconButton";
import type { InputProps } from "@/components/Inputs/parts/props";
import TextInput from "@/components/Inputs/TextInput";
import Row from "@/components/Row";
import { space } from "@/constants/theme";
import { useText } from "@/locales/en/kit";
import { clamp } from "@/utils/clamp";

export interface StepperInputProps extends InputProps {
  value: number | null | undefined;
  onChange: (value: number | null) => void;
  min?: number;
  max?: number;
}

export const STEPPER_MAX = 999_999;

/** Blank is not zero. */
export default function StepperInput({
  value = null,
  onChange,
  min = 0,
  max = STEPPER_MAX,
  ...input
}: StepperInputProps): ReactNode {
  const t = useText();
  const type = (text: string): void => {
    const digits = text.replace(/[\s,]/g, "");
    if (/^\d{0,9}$/.test(digits)) onChange(digits === "" ? null : Number(digits));
  };
  const step = (by: number): void => onChange(clamp((value ?? 0) + by, min, max));
  const steps = (
    <Row style={styles.steps}>
      <IconButton
        icon="remove"
        label={t("field.fewer")}
        outlined
        disabled={input.disabled || value === null || value <= min}
        onPress={() => step(-1)}
      />
      <IconButton
        icon="add"
        label={t("field.more")}
        outlined
        disabled={input.disabled || (value ?? 0) >= max}
        onPress={() => step(1)}
      />
    </Row>
  );
  return (
    <TextInput
      {...input}
      kind="integer"
      value={value === null ? "" : String(value)}
      onChange={type}
      right={steps}
    />
  );
}

const styles = StyleSheet.create({ steps: { padding: space.xs } });
