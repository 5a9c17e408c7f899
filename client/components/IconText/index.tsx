import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Box from "@/components/Box";
import Icon, { type IconName } from "@/components/Icon";
import Row from "@/components/Row";
import Text, { type TextProps } from "@/components/Text";
import { size } from "@/constants/theme";

interface IconTextProps extends TextProps {
  icon: IconName;
}

export default function IconText({ icon, ...text }: IconTextProps): ReactNode {
  const isCaption = text.size === "caption";
  return (
    <Row gap={isCaption ? "xs" : "sm"} align="start">
      <Box style={!isCaption && styles.onFirstLine}>
        <Icon name={icon} size={size.tinyIcon} tone={text.tone} />
      </Box>
      <Text {...text} />
    </Row>
  );
}

const styles = StyleSheet.create({ onFirstLine: { paddingTop: 2 } });
