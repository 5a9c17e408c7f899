import type { Trail } from "@tjd/core/contracts/gps";
import type { ReactNode } from "react";
import IconText from "@/components/IconText";
import Meter from "@/components/Meter";
import Stack from "@/components/Stack";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/gps";

/** How much of a shift has positions, and the periods for which it is flagged "No GPS". */
export default function Coverage({
  coveragePercent,
  noGps,
}: Pick<Trail, "coveragePercent" | "noGps">): ReactNode {
  const t = useText();
  const { time } = useTimeText();
  return (
    <Stack gap="sm">
      <Meter
        label={t("coverage")}
        value={coveragePercent}
        max={100}
        tone={coveragePercent === 100 ? "brand" : "warning"}
        status={t("percent", { percent: coveragePercent })}
      />
      {noGps.map(({ startAt, endAt, cause }) => (
        <IconText key={startAt} icon="location-off" tone="warning">
          {t("noGpsPeriod", { from: time(startAt), to: time(endAt), cause: t(`cause.${cause}`) })}
        </IconText>
      ))}
    </Stack>
  );
}
