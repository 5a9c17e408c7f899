import { shiftsApi, type Shift } from "@tjd/core/contracts/shifts";
import { formatNumber } from "@tjd/core/fields/numbers";
import { queriedReading, type OdometerFlag } from "@tjd/core/shifts/states";
import { useState, type ReactElement } from "react";
import Button from "@/components/Button";
import Notice from "@/components/Notice";
import Row from "@/components/Row";
import { writeToServer } from "@/hooks/server/writes";
import { useText as useShiftText } from "@/locales/en/shifts";
import { useText } from "@/locales/en/shifts-office";
import OdometerSheet from "./odometer-sheet";

interface OdometerNoticeProps {
  shift: Shift;
  reading: OdometerFlag;
}

/** Draws nothing for a reading that counts. */
export default function OdometerNotice({ shift, reading }: OdometerNoticeProps): ReactElement {
  const t = useText();
  const shiftText = useShiftText();
  const [isCorrecting, setCorrecting] = useState(false);
  const previousKm = queriedReading(shift, reading);
  const km = formatNumber(previousKm);

  async function review(confirmed: boolean): Promise<void> {
    await writeToServer(shiftsApi.reviewOdometer, {
      body: { shiftId: shift.id, reading, confirmed, previousKm },
    });
    setCorrecting(!confirmed);
  }

  return (
    <>
      {shift.flags.includes(reading) && (
        <Notice
          tone="warning"
          title={shiftText(`flag.${reading}`)}
          message={t("shift.odometerMessage", { km })}
        >
          <Row wrap>
            {[true, false].map((confirmed) => (
              <Button
                key={String(confirmed)}
                queue="odometer"
                variant="secondary"
                size="small"
                label={t(confirmed ? "shift.odometerRight" : "shift.odometerWrong")}
                onPress={() => review(confirmed)}
                fit
              />
            ))}
          </Row>
        </Notice>
      )}
      {shift.wrongReadings?.includes(reading) && (
        <Notice
          tone="warning"
          title={t(`odometer.wrong.${reading}`)}
          message={t("odometer.wrongMessage", { km })}
          action={{ label: t("odometer.correctIt"), onPress: () => setCorrecting(true) }}
        />
      )}
      {isCorrecting && (
        <OdometerSheet shift={shift} reading={reading} onClose={() => setCorrecting(false)} />
      )}
    </>
  );
}
