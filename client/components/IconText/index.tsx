import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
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
      <View style={!isCaption && styles.onFirstLine}>
        <Icon name={icon} size={size.tinyIcon} tone={text.tone} />
      </View>
      <Text {...text} />
    </Row>
  );
}

const styles = StyleSheet.create({ onFirstLine: { paddingTop: 2 } });
