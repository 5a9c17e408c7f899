import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import IconButton from "@/components/IconButton";
import Row from "@/components/Row";
import Text from "@/components/Text";
import { space } from "@/constants/theme";
import { useText } from "@/locales/en/kit";
import type { SheetProps } from "./props";

export default function Head({ title, onClose }: Pick<SheetProps, "title" | "onClose">): ReactNode {
  const t = useText();
  return (
    <Row gap="md" style={styles.head}>
      <Text size="title" heading grow maxFontSizeMultiplier={1.5}>
        {title}
      </Text>
      <IconButton icon="close" label={t("close")} outlined onPress={onClose} />
    </Row>
  );
}

const styles = StyleSheet.create({
  head: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
});
