import type { OwnShift } from "@tjd/core/contracts/shifts";
import { isOnBoard } from "@tjd/core/jobs/states";
import { iso } from "@tjd/core/time/iso";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import Button from "@/components/Button";
import Notice from "@/components/Notice";
import Row from "@/components/Row";
import Sheet from "@/components/Sheet";
import EnteredEndFields, { type EndValues } from "@/components/Shifts/EnteredEndFields";
import OdometerField from "@/components/Shifts/OdometerField";
import { standsByReading } from "@/components/Shifts/OdometerField/doubt";
import Text from "@/components/Text";
import { now, nowIso } from "@/device/clock";
import { useText } from "@/locales/en/shifts";
import { enqueue } from "@/stores/outbox";
import { toast } from "@/stores/toast";
import { useWorkset } from "@/stores/workset";
import { endShift } from "@/sync/operations/shifts";

interface EndShiftSheetProps {
  /** A closed shift has its end time corrected instead. */
  shift: OwnShift;
  /** Opens asking when the shift ended, for one that was left running. */
  endedEarlier?: boolean;
  onClose: () => void;
  /** Called once the end is saved, after `onClose`. */
  onEnded?: () => void;
}

/** Open while it is mounted. */
export default function EndShiftSheet(props: EndShiftSheetProps): ReactElement {
  const { shift, onClose, onEnded } = props;
  const t = useText();
  const [isCorrection] = useState(shift.status === "closed");
  const [isTyped, setTyped] = useState(Boolean(props.endedEarlier) || isCorrection);
  const onBoard = useWorkset((workset) => workset.jobs.filter((job) => isOnBoard(job.status)));
  const { control, handleSubmit } = useForm<EndValues>({
    defaultValues: { endAt: shift.endAt, reason: null, endOdometer: null },
  });

  const submit = handleSubmit(async ({ endAt, reason, endOdometer }) => {
    if (!(await standsByReading(shift.vehicleId, endOdometer))) return;
    const stamped = iso(Math.max(now(), Date.parse(shift.startAt)));
    const end = endAt && reason ? { endAt, reason, madeAt: nowIso() } : { endAt: stamped };
    const finish = { ...end, shiftId: shift.id, previousEndAt: shift.endAt, endOdometer };
    await enqueue(endShift, finish, t("end.queued"));
    toast.success(t(isCorrection ? "end.corrected" : "end.saved"));
    onClose();
    onEnded?.();
  });

  return (
    <Sheet
      open
      title={t(isCorrection ? "end.correctTitle" : "end.title")}
      onClose={onClose}
      footer={
        <Row gap="md">
          <Button variant="secondary" size="large" label={t("end.cancel")} onPress={onClose} grow />
          <Button
            variant={isCorrection ? "primary" : "danger"}
            size="large"
            label={t(isCorrection ? "end.save" : "end.title")}
            onPress={submit}
            grow
          />
        </Row>
      }
    >
      {!isCorrection && <Text size="lead">{t("end.means")}</Text>}
      {!isCorrection && onBoard.length > 0 && (
        <Notice tone="warning" title={t("end.onBoardTitle")}>
          {onBoard.map(({ id, number, customer }) => (
            <Text key={id}>{t("end.onBoardJob", { number, customer })}</Text>
          ))}
        </Notice>
      )}
      {isTyped && <EnteredEndFields control={control} startAt={shift.startAt} />}
      {!isCorrection && (
        <OdometerField
          control={control}
          name="endOdometer"
          label={t("end.odometer")}
          vehicleId={shift.vehicleId}
          optional
        />
      )}
      {!isTyped && (
        <Button
          variant="quiet"
          icon="history"
          label={t("end.earlier")}
          onPress={() => setTyped(true)}
        />
      )}
    </Sheet>
  );
}
