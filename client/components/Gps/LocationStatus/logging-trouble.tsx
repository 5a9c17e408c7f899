import type { ReactNode } from "react";
import Notice from "@/components/Notice";
import { useText } from "@/locales/en/location";
import { checkTracking, useTracking } from "@/stores/tracking";

/** The reasons for not logging that neither the permission nor the notice explains. */
export default function LoggingTrouble(): ReactNode {
  const t = useText();
  const { state, faulty } = useTracking();
  if (state === null) return null;
  if (faulty)
    return <Notice tone="danger" title={t("status.faulty")} message={t("status.faultyBody")} />;
  if (state !== "elsewhere") return null;
  return (
    <Notice
      tone="info"
      icon="devices"
      title={t("status.elsewhere")}
      message={t("status.elsewhereBody")}
      action={{ label: t("status.takeOver"), onPress: () => checkTracking({ takeOver: true }) }}
    />
  );
}
