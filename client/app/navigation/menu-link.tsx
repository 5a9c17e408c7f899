import { CommonActions, useLinkProps } from "@react-navigation/native";
import { selectionAsync } from "expo-haptics";
import { memo, type ReactElement } from "react";
import { Platform, StyleSheet, type GestureResponderEvent } from "react-native";
import Icon from "@/components/Icon";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { color, radius, size, space } from "@/constants/theme";
import { hasMouse } from "@/device/display/pointer";
import type { MenuItem } from "./menu";

interface MenuLinkProps {
  item: MenuItem;
  isActive: boolean;
  /** A block has its label under the icon, and a row beside it. */
  shape: "block" | "row";
}

function MenuLink({ item, isActive, shape }: MenuLinkProps): ReactElement {
  const action = CommonActions.navigate(item.name, undefined, { pop: true });
  const link = useLinkProps({ href: item.path, action });
  const isBlock = shape === "block";
  // To a browser these are links to pages; to a phone's screen reader they are tabs.
  const semantics = Platform.select({
    web: { "aria-current": isActive ? "page" : undefined } as object,
    default: {
      role: "tab",
      "aria-selected": isActive,
      onPress: (event: GestureResponderEvent) => {
        void selectionAsync();
        link.onPress(event);
      },
    },
  });
  return (
    <Touchable
      {...link}
      {...semantics}
      style={[styles.link, styles[shape], isActive && styles.active]}
    >
      <Icon name={item.icon} size={isBlock ? undefined : size.smallIcon} />
      <Text
        size={isBlock ? "tab" : "body"}
        weight={item.tab || isActive ? "semibold" : "medium"}
        align={isBlock ? "center" : "left"}
        maxFontSizeMultiplier={isBlock ? undefined : 1.4}
      >
        {item.title}
      </Text>
    </Touchable>
  );
}

export default memo(MenuLink);

const styles = StyleSheet.create({
  link: {
    alignItems: "center",
    borderWidth: 1,
    borderColor: color.clear,
    borderRadius: radius.tab,
  },
  block: {
    width: size.tabWidth,
    minHeight: size.tabHeight,
    flexShrink: 1,
    justifyContent: "center",
    gap: space.xs,
  },
  row: {
    flexDirection: "row",
    minHeight: hasMouse ? size.mouseRow : size.target,
    gap: space.md,
    paddingHorizontal: space.md,
  },
  active: { borderColor: color.ink },
});
