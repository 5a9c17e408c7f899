import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import Overlays from "@/components/Overlays";
import { BannersContext } from "@/components/Screen";
import { color } from "@/constants/theme";
import { useText } from "@/locales/en/shell";
import BreakWarningStrip from "./break-warning-strip";
import ClockStrip from "./clock-strip";
import type { Linking } from "./links";
import SyncBanner from "./sync-banner";

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: color.page, primary: color.link, text: color.ink },
};

const banners = (): ReactElement => (
  <>
    <BreakWarningStrip />
    <SyncBanner />
    <ClockStrip />
  </>
);

interface ContainerProps {
  linking: Linking;
  children: ReactNode;
}

/** Each area has its own container, as only its own chunk knows its addresses. */
export default function Container({ linking, children }: ContainerProps): ReactElement {
  const t = useText();
  const formatter = (options?: { title?: string }) =>
    options?.title ? t("pageTitle", { title: options.title }) : t("appName");
  return (
    <NavigationContainer theme={theme} linking={linking} documentTitle={{ formatter }}>
      <BannersContext value={banners}>
        <Overlays>{children}</Overlays>
      </BannersContext>
    </NavigationContainer>
  );
}
