import type { Shift } from "@tjd/core/contracts/shifts";
import { formatKm } from "@tjd/core/fields/numbers";
import { odometerInForce } from "@tjd/core/shifts/readings";
import { formatDuration } from "@tjd/core/time/format";
import { MINUTE } from "@tjd/core/time/units";
import type { ReactElement } from "react";
import Pill from "@/components/Pill";
import Row from "@/components/Row";
import ShiftStatusPill from "@/components/Shifts/ShiftStatusPill";
import { useText as useShiftText } from "@/locales/en/shifts";
import { t } from "@/locales/en/shifts-office";

export function lengthText({ startAt, endAt }: Shift, now: number): string {
  const length = (endAt ? Date.parse(endAt) : now) - Date.parse(startAt);
  return formatDuration(Math.floor(Math.max(0, length) / MINUTE));
}

export function readingText(read: number | null, inForce: number | null): string | null {
  if (read === null) return null;
  return inForce === null ? t("odometer.uncounted", { km: formatKm(read) }) : formatKm(inForce);
}

export function distanceText(shift: Shift): string | null {
  const { distanceKm } = odometerInForce(shift);
  return distanceKm === null ? null : formatKm(distanceKm);
}

export function ShiftPills({ shift }: { shift: Shift }): ReactElement {
  const shiftText = useShiftText();
  return (
    <Row gap="xs" wrap>
      <ShiftStatusPill shift={shift} />
      {shift.noGps && <Pill tone="warning" label={shiftText("flag.no_gps")} />}
      {shift.flags.map((flag) => (
        <Pill
          key={flag}
          tone={flag === "licence_expired" ? "danger" : "warning"}
          label={shiftText(`flag.${flag}`)}
        />
      ))}
      {shift.wrongReadings?.map((reading) => (
        <Pill key={reading} tone="warning" label={t(`odometer.wrong.${reading}`)} />
      ))}
    </Row>
  );
}
