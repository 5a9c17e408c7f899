import type { Shift } from "@tjd/core/contracts/shifts";
import { canBeOverridden } from "@tjd/core/shifts/gate";
import { ODOMETER_FLAGS } from "@tjd/core/shifts/states";
import { describeCorrection } from "@tjd/core/time/device-clock";
import type { ReactElement } from "react";
import Notice from "@/components/Notice";
import OverrideButton from "@/components/Shifts/OverrideButton";
import ShiftBlocks from "@/components/Shifts/ShiftBlocks";
import { useText } from "@/locales/en/shifts-office";
import OdometerNotice from "./odometer-notice";

/** Whatever about a shift needs a person, each with its way through. */
export default function ShiftNotices({ shift }: { shift: Shift }): ReactElement {
  const t = useText();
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
      {shift.clockFlag === "corrected" ? (
        <Notice tone="info" message={describeCorrection(shift)} />
      ) : (
        shift.clockFlag && <Notice tone="warning" message={t(`shift.clock.${shift.clockFlag}`)} />
      )}
      {ODOMETER_FLAGS.map((reading) => (
        <OdometerNotice key={reading} shift={shift} reading={reading} />
      ))}
    </>
  );
}
