import type { Shift } from "@tjd/core/contracts/shifts";
import { formatKm } from "@tjd/core/fields/numbers";
import { formatDuration } from "@tjd/core/time/format";
import { MINUTE } from "@tjd/core/time/units";
import type { ReactElement } from "react";
import Pill from "@/components/Pill";
import Row from "@/components/Row";
import ShiftStatusPill from "@/components/Shifts/ShiftStatusPill";
import { useText as useShiftText } from "@/locales/en/shifts";

export function lengthText({ startAt, endAt }: Shift, now: number): string {
  const length = (endAt ? Date.parse(endAt) : now) - Date.parse(startAt);
  return formatDuration(Math.floor(Math.max(0, length) / MINUTE));
}

export function kmText(km: number | null): string | null {
  return km === null ? null : formatKm(km);
}

export function distanceText({ startOdometer, endOdometer }: Shift): string | null {
  return endOdometer !== null && endOdometer >= startOdometer
    ? kmText(endOdometer - startOdometer)
    : null;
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
    </Row>
  );
}
