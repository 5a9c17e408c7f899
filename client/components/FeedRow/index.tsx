import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Box from "@/components/Box";
import Icon, { type IconName } from "@/components/Icon";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import { Surface, SurfaceTitle } from "@/components/Touchable/surface";
import { color, radius, size, space, type Tone } from "@/constants/theme";
import { useTextScale } from "@/device/display/text-scale";

const WORDS_MIN_WIDTH = 150;

interface FeedRowProps {
  icon?: IconName;
  tone?: Tone;
  title: string;
  body?: string | null;
  time?: string | null;
  right?: ReactNode;
  unread?: boolean;
  onPress?: () => void;
  children?: ReactNode;
}

export default function FeedRow({
  icon,
  tone,
  title,
  body,
  time,
  right,
  unread,
  onPress,
  children,
}: FeedRowProps): ReactNode {
  const flexBasis = WORDS_MIN_WIDTH * useTextScale();
  return (
    <Surface onPress={onPress} style={[styles.row, unread && styles.unread]}>
      {icon && (
        <Box style={body || time || children ? styles.onFirstLine : undefined}>
          <Icon name={icon} tone={tone} />
        </Box>
      )}
      <Box style={styles.content}>
        <Stack gap="xs" style={[styles.words, { flexBasis }]}>
          <SurfaceTitle onPress={onPress}>
            <Text size="lead" weight={unread ? "semibold" : "medium"}>
              {title}
            </Text>
          </SurfaceTitle>
          {body ? <Text tone="neutral">{body}</Text> : null}
          {time ? (
            <Text size="caption" tone="muted" numeric>
              {time}
            </Text>
          ) : null}
          {children}
        </Stack>
        {right}
      </Box>
      {onPress && !right && <Icon name="chevron-right" tone="muted" />}
    </Surface>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: size.input,
    paddingVertical: space.md,
    // The wash reaches past the text, which stays in line with what is above it.
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
    borderBottomWidth: 1,
    borderColor: color.rule,
  },
  unread: { backgroundColor: color.wash, borderRadius: radius.card, borderColor: color.page },
  onFirstLine: { alignSelf: "flex-start" },
  content: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
  words: { flexGrow: 1, flexShrink: 1 },
});
