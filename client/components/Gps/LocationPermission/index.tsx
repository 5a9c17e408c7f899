import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState, type ReactNode } from "react";
import Button from "@/components/Button";
import Card from "@/components/Card";
import IconText from "@/components/IconText";
import Notice from "@/components/Notice";
import Sheet from "@/components/Sheet";
import Text from "@/components/Text";
import { location } from "@/device/location";
import { useText } from "@/locales/en/location";
import { reportFault } from "@/stores/engine";
import { refreshPermission, useTracking } from "@/stores/tracking-state";
import { adviceFor } from "./advice";
import BrowserSteps from "./browser-steps";

const RECHECK_MS = 2_000;

const LOOKS = {
  always: { icon: "check-circle", tone: "success" },
  while_using: { icon: "location-on", tone: "brand" },
  denied: { icon: "location-off", tone: "danger" },
  not_asked: { icon: "help", tone: "neutral" },
} as const;

/** Why location is needed, how the permission stands, and the ways to change it. */
export default function LocationPermission(): ReactNode {
  const t = useText();
  const permission = useTracking((tracking) => tracking.permission);
  const [showsSteps, setShowsSteps] = useState(false);
  useFocusEffect(
    useCallback(() => {
      // The driver changes the permission somewhere else, and nothing announces it.
      const recheck = () => void refreshPermission().catch(reportFault);
      const timer = setInterval(recheck, RECHECK_MS);
      recheck();
      return () => clearInterval(timer);
    }, []),
  );

  async function ask(): Promise<void> {
    await location.askPermission();
    await refreshPermission();
  }

  return (
    <Card variant="outlined" title={t("heading")}>
      <Text size="lead" tone="neutral">
        {t("why")}
      </Text>
      {permission && (
        <>
          <IconText {...LOOKS[permission.level]} size="lead" weight="semibold">
            {t("levelLine", { level: t(`level.${permission.level}`) })}
          </IconText>
          {adviceFor(permission).map((advice) => (
            <Notice key={advice} tone="warning" message={t(`advice.${advice}`)} />
          ))}
          {permission.canAsk && (
            <Button
              label={t(permission.level === "while_using" ? "allowAlways" : "allow")}
              icon="my-location"
              onPress={ask}
            />
          )}
        </>
      )}
      <Button
        label={t("openSettings")}
        icon="settings"
        variant="secondary"
        onPress={location.openSettings ?? (() => setShowsSteps(true))}
      />
      <Text size="caption" tone="muted" align="center">
        {t("footnote")}
      </Text>
      <Sheet open={showsSteps} title={t("steps.title")} onClose={() => setShowsSteps(false)}>
        <BrowserSteps />
      </Sheet>
    </Card>
  );
}
