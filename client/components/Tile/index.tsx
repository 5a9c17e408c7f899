import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import CountBadge from "@/components/CountBadge";
import Icon, { type IconName } from "@/components/Icon";
import Row from "@/components/Row";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { color, radius, space, type Tone } from "@/constants/theme";

interface TileProps {
  icon: IconName;
  label: string;
  count?: number | string;
  badge?: number;
  tone?: Tone;
  onPress: () => void;
}

export default function Tile({ icon, label, count, badge, tone, onPress }: TileProps): ReactNode {
  const isCount = count !== undefined;
  return (
    <Touchable
      aria-label={isCount ? `${label}: ${count}` : undefined}
      onPress={() => onPress()}
      style={[styles.tile, isCount && styles.counted]}
    >
      <Row justify="between">
        {isCount && (
          <Text size="display" tone={tone} numeric>
            {count}
          </Text>
        )}
        <Icon name={icon} tone={tone} />
        {Boolean(badge) && <CountBadge count={badge} />}
      </Row>
      <Text size={isCount ? "body" : "lead"} weight={isCount ? "medium" : "bold"} tone="neutral">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    gap: space.sm,
    paddingVertical: 18,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: color.edge,
    borderRadius: radius.button,
    backgroundColor: color.page,
  },
  counted: { gap: space.xs, paddingVertical: space.md },
});
