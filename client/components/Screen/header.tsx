import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Box from "@/components/Box";
import IconButton from "@/components/IconButton";
import Row from "@/components/Row";
import Text from "@/components/Text";
import { color, size, space } from "@/constants/theme";
import { useLayout } from "@/hooks/layout/use-layout";
import { useArea } from "@/hooks/navigation/use-area";
import { useText } from "@/locales/en/kit";

interface HeaderProps {
  title: string;
  /** Keeps the title in the middle when wide too, over a narrow page. */
  centred: boolean;
  left?: ReactNode;
  right?: ReactNode;
  onBack?: () => void;
}

export default function Header({ title, centred, left, right, onBack }: HeaderProps): ReactNode {
  const t = useText();
  const navigation = useNavigation();
  const { isWide, isDesktop, gutter } = useLayout();
  const state = navigation.getState();
  const { isListed } = useArea();
  const isInSidebar = isDesktop && state?.index === 1 && isListed(state.routes[1]?.name);
  const isPushed = state?.type === "stack" && navigation.canGoBack() && !isInSidebar;
  const back = (onBack || isPushed) && (
    <IconButton icon="arrow-back" label={t("back")} onPress={onBack ?? navigation.goBack} />
  );

  if (isWide && !centred) {
    return (
      <Box
        role="banner"
        style={[
          styles.header,
          styles.wide,
          { paddingLeft: back ? space.md : gutter, paddingRight: gutter },
        ]}
      >
        {back}
        <Text size="display" heading={1} lines={2} grow>
          {title}
        </Text>
        <Row gap="md">
          {left}
          {right}
        </Row>
      </Box>
    );
  }
  return (
    <Box role="banner" style={styles.header}>
      <Row style={styles.side}>
        <Row gap="none" style={styles.slot}>
          {back}
          {left}
        </Row>
      </Row>
      <Text size="bar" heading={1} align="center" lines={2} maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      <Row justify="end" style={styles.side}>
        <Row gap="none" justify="end" style={styles.slot}>
          {right}
        </Row>
      </Row>
    </Box>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: size.header,
    padding: space.xs,
    borderBottomWidth: 1,
    borderColor: color.rule,
  },
  wide: { minHeight: size.wideHeader, gap: space.md },
  // Equal shares of the spare width keep the title centred for as long as the slots' content allows.
  side: { flexGrow: 1, paddingHorizontal: 2 },
  slot: { minWidth: size.target },
});
