import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Button, { type Action } from "@/components/Button";
import Icon, { type IconName } from "@/components/Icon";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { space } from "@/constants/theme";
import Art, { type ArtName } from "./art";

interface EmptyStateProps {
  art?: ArtName;
  /** In place of `art`, for an empty list that shares its page. */
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Action;
}

export default function EmptyState({
  art,
  icon,
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <Stack gap={art ? "lg" : "sm"} align="center" style={art ? styles.page : styles.list}>
      {art ? <Art name={art} /> : icon && <Icon name={icon} size={40} tone="neutral" />}
      <Stack gap="xs" style={styles.words}>
        {title ? (
          <Text size={art ? "heading" : "lead"} weight="semibold" align="center">
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text size={art ? "lead" : "body"} tone="muted" align="center">
            {message}
          </Text>
        ) : null}
      </Stack>
      {action && <Button {...action} variant="secondary" />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  page: { paddingVertical: space.xxxl },
  list: { paddingVertical: space.xl },
  words: { width: "100%", maxWidth: 340 },
});
