import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Text from "@/components/Text";
import { color } from "@/constants/theme";
import type { InputProps } from "./props";

/** The line under an input: its error, or else its hint. */
export default function Message({
  id,
  hint,
  error,
}: Pick<InputProps, "hint" | "error"> & { id?: string }): ReactNode {
  if (error)
    return (
      <Text key="error" id={id} role="alert" size="caption" weight="medium" style={styles.error}>
        {error}
      </Text>
    );
  return hint ? (
    <Text id={id} size="caption" tone="muted">
      {hint}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({ error: { color: color.error } });
