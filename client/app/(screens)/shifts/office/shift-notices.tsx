import { shiftsApi, type Shift } from "@tjd/core/contracts/shifts";
import { formatNumber } from "@tjd/core/fields/numbers";
import { canBeOverridden } from "@tjd/core/shifts/gate";
import { ODOMETER_FLAGS, queriedReading } from "@tjd/core/shifts/states";
import type { ReactElement } from "react";
import Button from "@/components/Button";
import Notice from "@/components/Notice";
import Row from "@/components/Row";
import OverrideButton from "@/components/Shifts/OverrideButton";
import ShiftBlocks from "@/components/Shifts/ShiftBlocks";
import { writeToServer } from "@/hooks/server/writes";
import { useText as useShiftText } from "@/locales/en/shifts";
import { useText } from "@/locales/en/shifts-office";

/** Whatever about a shift needs a person, each with its way through. */
export default function ShiftNotices({ shift }: { shift: Shift }): ReactElement {
  const t = useText();
  const shiftText = useShiftText();
  const { flags } = shift;
  const overridable = canBeOverridden(shift);
  const whenClosed = overridable ? "blocked.held" : "blocked.abandoned";

  return (
    <>
      {shift.blocks.length > 0 && (
        <Notice
          tone={overridable ? "danger" : "warning"}
          title={t(shift.status === "blocked" ? "blocked.title" : whenClosed)}
        >
          <ShiftBlocks blocks={shift.blocks} regos={shift.regos} />
          {overridable && <OverrideButton shift={shift} />}
        </Notice>
      )}
      {flags.includes("licence_expired") && (
        <Notice tone="danger" message={t("shift.unlicensed")} />
      )}
      {flags.includes("stale") && (
        <Notice tone="warning" title={t("shift.staleTitle")} message={t("shift.staleMessage")} />
      )}
      {flags.includes("conflict") && <Notice tone="warning" message={t("shift.conflict")} />}
      {shift.clockFlag && <Notice tone="warning" message={t(`shift.clock.${shift.clockFlag}`)} />}
      {ODOMETER_FLAGS.filter((reading) => flags.includes(reading)).map((reading) => (
        <Notice
          key={reading}
          tone="warning"
          title={shiftText(`flag.${reading}`)}
          message={t("shift.odometerMessage", { km: formatNumber(queriedReading(shift, reading)) })}
        >
          <Row wrap>
            {[true, false].map((confirmed) => (
              <Button
                key={String(confirmed)}
                variant="secondary"
                size="small"
                label={t(confirmed ? "shift.odometerRight" : "shift.odometerWrong")}
                onPress={() =>
                  writeToServer(shiftsApi.reviewOdometer, {
                    body: { shiftId: shift.id, reading, confirmed },
                  })
                }
                fit
              />
            ))}
          </Row>
        </Notice>
      ))}
    </>
  );
}
