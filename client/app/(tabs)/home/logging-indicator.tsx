import type { ReactNode } from "react";
import IconText from "@/components/IconText";
import { useText } from "@/locales/en/location";
import { useTracking } from "@/stores/tracking";
import { isLogging } from "@/sync/gps/tracker";

/** One line for the top of Driver home. `LocationStatus`, further down, says more. */
export default function LoggingIndicator(): ReactNode {
  const t = useText();
  const { state, faulty } = useTracking();
  if (state === null) return null;
  if (state === "elsewhere")
    return (
      <IconText icon="devices" tone="info">
        {t("status.gpsElsewhere")}
      </IconText>
    );
  return isLogging(state) && !faulty ? (
    <IconText icon="my-location" tone="brand">
      {t("status.gpsOn")}
    </IconText>
  ) : (
    <IconText icon="location-off" tone="warning">
      {t("status.noGps")}
    </IconText>
  );
}
