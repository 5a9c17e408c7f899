import { useNavigation } from "@react-navigation/native";
import { createContext, use, type ReactNode, type Ref } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Box from "@/components/Box";
import Button, { type Action, type ButtonProps } from "@/components/Button";
import IconButton from "@/components/IconButton";
import { color, maxWidth, space } from "@/constants/theme";
import { useLayout } from "@/hooks/layout/use-layout";
import Header from "./header";
import Page from "./page";
import Scroller from "./scroller";
import type { PageScroll } from "./scroller-props";

/** Draws what the app shows under every header. */
export const BannersContext = createContext<() => ReactNode>(() => null);

interface ScreenProps {
  title: string;
  left?: ReactNode;
  right?: ReactNode;
  /** Replaces what Back does. */
  onBack?: () => void;
  /** The page's one primary action: in the header when wide, in the footer otherwise. */
  action?: Action & Pick<ButtonProps, "variant">;
  /** Like `action`, but only an icon in a phone's header, for a page with no height to spare. */
  shortcut?: Required<Action>;
  footer?: ReactNode;
  width?: keyof typeof maxWidth | "full";
  scroll?: boolean;
  /** Holds the page still, as while a finger draws on it. */
  scrollEnabled?: boolean;
  scrollRef?: Ref<PageScroll>;
  onRefresh?: () => unknown;
  children?: ReactNode;
}

export default function Screen({
  title,
  left,
  right,
  onBack,
  action,
  shortcut,
  footer,
  width = "page",
  scroll = true,
  scrollEnabled,
  scrollRef,
  onRefresh,
  children,
}: ScreenProps): ReactNode {
  const banners = use(BannersContext);
  const insets = useSafeAreaInsets();
  const { isWide, gutter } = useLayout();
  const isAboveTabBar = useNavigation().getState()?.type === "tab" && !isWide;

  const button = action && <Button {...action} />;
  const column = [
    styles.column,
    (width === "narrow" || !isWide) && styles.centred,
    { paddingHorizontal: gutter },
    width !== "full" && { maxWidth: maxWidth[width] + 2 * gutter },
  ];
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
  };

  return (
    <Page style={styles.page}>
      <Box style={[styles.fill, safeArea]}>
        <Header
          centred={width === "narrow"}
          title={title}
          left={left}
          right={
            <>
              {right}
              {shortcut && (isWide ? <Button {...shortcut} /> : <IconButton {...shortcut} />)}
              {isWide && button}
            </>
          }
          onBack={onBack}
        />
        <Box role="main" style={styles.fill}>
          {banners()}
          {scroll ? (
            <Scroller
              ref={scrollRef}
              enabled={scrollEnabled}
              onRefresh={onRefresh}
              contentStyle={[column, styles.content]}
            >
              {children}
            </Scroller>
          ) : (
            <Box style={[column, styles.fixed]}>{children}</Box>
          )}
          {footer || (button && !isWide) ? (
            <Box style={styles.footerRule}>
              <Box style={[column, styles.footer]}>
                <Box
                  style={[
                    styles.buttons,
                    isWide && (width === "page" || width === "full") && styles.buttonsAtRight,
                  ]}
                >
                  {footer}
                  {!isWide && button}
                </Box>
              </Box>
            </Box>
          ) : null}
        </Box>
      </Box>
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: color.page },
  fill: { flex: 1 },
  column: { width: "100%" },
  centred: { alignSelf: "center" },
  content: { gap: space.xl, paddingTop: space.xl, paddingBottom: space.xxxl },
  fixed: { flex: 1, gap: space.md, paddingVertical: space.md },
  footerRule: { borderTopWidth: 1, borderColor: color.rule },
  footer: { paddingVertical: space.md },
  buttons: { gap: space.sm },
  buttonsAtRight: { width: maxWidth.narrow, alignSelf: "flex-end" },
});
