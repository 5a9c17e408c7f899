import { use, useId, useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import IconButton from "@/components/IconButton";
import Frame, { UNDER_LABEL } from "@/components/Inputs/parts/frame";
import type { InputProps } from "@/components/Inputs/parts/props";
import { TextBoxContext } from "@/components/Sheet/text-box";
import Text from "@/components/Text";
import { color, space } from "@/constants/theme";
import { typeScale } from "@/constants/typography";
import { useText } from "@/locales/en/kit";
import { TEXT_KINDS, type TextKind } from "./kinds";

export interface TextInputProps extends InputProps {
  value: string;
  onChange: (text: string) => void;
  onBlur?: () => void;
  /** The keyboard's Enter or Go key. */
  onSubmit?: () => unknown;
  kind?: TextKind;
  placeholder?: string;
  /** A unit, such as "kg". */
  suffix?: string;
  autoFocus?: boolean;
  hideLabel?: boolean;
  /** For one of several boxes that share a message. */
  hideMessage?: boolean;
  left?: ReactNode;
  right?: ReactNode;
}

export default function TextInput({
  value,
  onChange,
  onBlur,
  onSubmit,
  kind = "text",
  placeholder,
  suffix,
  autoFocus,
  right,
  focusRef,
  ...frame
}: TextInputProps): ReactNode {
  const t = useText();
  const sheet = use(TextBoxContext);
  const messageId = useId();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const isSecret = kind === "password" || kind === "newPassword";
  const hasMessage = Boolean(frame.error || frame.hint) && !frame.hideMessage;

  const accessories = (
    <>
      {suffix ? (
        <Text tone="muted" style={styles.suffix}>
          {suffix}
        </Text>
      ) : null}
      {isSecret && (
        <IconButton
          icon={revealed ? "visibility-off" : "visibility"}
          label={t(revealed ? "field.hidePassword" : "field.showPassword")}
          tone="neutral"
          onPress={() => setRevealed(!revealed)}
        />
      )}
      {right}
    </>
  );
  return (
    <Frame {...frame} focused={focused} messageId={messageId} right={accessories}>
      <sheet.TextBox
        {...TEXT_KINDS[kind]}
        ref={focusRef}
        aria-label={frame.accessibilityLabel ?? frame.label}
        aria-invalid={Boolean(frame.error)}
        aria-describedby={hasMessage ? messageId : undefined}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        onSubmitEditing={onSubmit && (() => onSubmit())}
        enterKeyHint={onSubmit && "go"}
        secureTextEntry={isSecret && !revealed}
        readOnly={frame.disabled}
        autoFocus={autoFocus}
        placeholder={placeholder}
        placeholderTextColor={color.placeholder}
        style={[
          styles.input,
          kind === "multiline" ? styles.manyLines : frame.hideLabel ? styles.bare : styles.oneLine,
        ]}
      />
    </Frame>
  );
}

const styles = StyleSheet.create({
  input: { ...typeScale.lead, width: "100%", color: color.ink },
  oneLine: UNDER_LABEL,
  bare: { padding: space.md },
  manyLines: { minHeight: 80, paddingTop: 2, paddingBottom: space.sm, paddingHorizontal: space.md },
  suffix: { alignSelf: "flex-end", paddingRight: space.md, paddingBottom: space.sm },
});
