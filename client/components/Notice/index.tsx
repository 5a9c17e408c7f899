import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Box from "@/components/Box";
import Button, { type Action } from "@/components/Button";
import Icon, { type IconName } from "@/components/Icon";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { radius, size, space, tones, type Tone } from "@/constants/theme";
import Strip from "./strip";
import { TONE_ICON } from "./tone-icon";

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: Action;
  /** The thin band under the header. */
  strip?: boolean;
  children?: ReactNode;
}

export default function Notice({
  tone = "neutral",
  icon,
  title,
  message,
  action,
  strip,
  children,
}: NoticeProps): ReactNode {
  if (strip) return <Strip tone={tone} icon={icon} parts={[title, message]} action={action} />;
  return (
    <Box
      role={tone === "danger" ? "alert" : "status"}
      style={[styles.notice, { backgroundColor: tones[tone].wash, borderColor: tones[tone].edge }]}
    >
      <Icon name={icon ?? TONE_ICON[tone]} size={size.smallIcon} tone={tone} />
      <Stack gap="sm" grow>
        {title || message ? (
          <Stack gap="xs">
            {title ? (
              <Text size="lead" weight="semibold" tone={tone}>
                {title}
              </Text>
            ) : null}
            {message ? <Text tone={title ? undefined : tone}>{message}</Text> : null}
          </Stack>
        ) : null}
        {children}
        {action && <Button {...action} variant="secondary" size="small" fit />}
      </Stack>
    </Box>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.button,
  },
});
