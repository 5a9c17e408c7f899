import { useState, type ReactNode } from "react";
import { Animated, StyleSheet } from "react-native";
import Box from "@/components/Box";
import Icon, { type IconName } from "@/components/Icon";
import Stack from "@/components/Stack";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { color, radius, size, space } from "@/constants/theme";
import { useEased } from "@/hooks/layout/use-eased";

interface AccordionProps {
  title: string;
  icon?: IconName;
  right?: ReactNode;
  startOpen?: boolean;
  /** Holds it open, as when a field inside has an error. */
  forceOpen?: boolean;
  children: ReactNode;
}

export default function Accordion({
  title,
  icon,
  right,
  startOpen = false,
  forceOpen,
  children,
}: AccordionProps): ReactNode {
  const [chosen, setChosen] = useState(startOpen);
  if (forceOpen && !chosen) setChosen(true);
  const rotate = useEased(chosen).interpolate({
    inputRange: [0, 1],
    outputRange: ["0deg", "90deg"],
  });
  return (
    <Box style={styles.card}>
      <Touchable aria-expanded={chosen} onPress={() => setChosen(!chosen)} style={styles.head}>
        {icon && <Icon name={icon} />}
        <Text size="lead" weight="medium" grow>
          {title}
        </Text>
        {right}
        <Animated.View style={{ transform: [{ rotate }] }}>
          <Icon name="chevron-right" />
        </Animated.View>
      </Touchable>
      {chosen && <Stack style={styles.body}>{children}</Stack>}
    </Box>
  );
}

const styles = StyleSheet.create({
  card: {
    borderWidth: 1,
    borderColor: color.edge,
    borderRadius: radius.card,
    backgroundColor: color.card,
  },
  head: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    minHeight: size.input,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
  },
  body: { padding: space.md, borderTopWidth: 1, borderColor: color.rule },
});
