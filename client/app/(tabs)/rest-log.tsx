import { recordedOver } from "@tjd/core/fatigue/amendments";
import { findBreaches } from "@tjd/core/fatigue/breaches";
import { readBreach } from "@tjd/core/fatigue/log";
import { dateIn } from "@tjd/core/time/calendar";
import { DAY } from "@tjd/core/time/units";
import { useState, type ReactNode } from "react";
import Button from "@/components/Button";
import AmendmentSheet, {
  BLANK_AMENDMENT,
  type AmendmentStart,
  type AmendmentValues,
} from "@/components/Fatigue/AmendmentSheet";
import BreakButton from "@/components/Fatigue/BreakButton";
import FatigueGauge from "@/components/Fatigue/FatigueGauge";
import WorkRestHistory, { WEEK_DAYS } from "@/components/Fatigue/WorkRestHistory";
import WrittenDiarySwitch from "@/components/Fatigue/WrittenDiarySwitch";
import Screen from "@/components/Screen";
import { nowIso } from "@/device/clock";
import { newId } from "@/device/ids";
import { useOwnLog } from "@/hooks/fatigue/use-own-log";
import { useText } from "@/locales/en/fatigue";
import { enqueue, syncNow } from "@/stores/outbox";
import { useWorkset } from "@/stores/workset";
import { amendWorkRest } from "@/sync/operations/fatigue";

export default function RestLog(): ReactNode {
  const t = useText();
  const { now, ...log } = useOwnLog();
  const { user, fatigue } = useWorkset((workset) => workset);
  const [amending, setAmending] = useState<AmendmentStart | null>(null);

  // Counted here, so that they show with no signal. The cleared ones are on file.
  const breaches = [
    ...findBreaches(log.record, now, now - WEEK_DAYS * DAY),
    ...fatigue.breaches.filter(({ clearedBy }) => clearedBy).map(readBreach),
  ];
  function amend(values: AmendmentValues): Promise<void> {
    const madeAt = nowIso();
    const span = { start: Date.parse(values.startAt), end: Date.parse(values.endAt ?? madeAt) };
    const original = recordedOver(log.record, span);
    return enqueue(
      amendWorkRest,
      { ...values, id: newId(), madeAt, original },
      t("outbox.amendment"),
    );
  }

  return (
    <Screen title={t("restLog")} footer={<BreakButton offersOtherWork />} onRefresh={syncNow}>
      <FatigueGauge detailed />
      <WorkRestHistory
        log={log}
        breaches={breaches}
        movedRests={fatigue.movedRests}
        title={t("diary.title")}
        controls={
          <Button
            variant="quiet"
            size="small"
            icon="edit"
            fit
            label={t("actions.amend")}
            onPress={() => setAmending(BLANK_AMENDMENT)}
          />
        }
        lastDate={dateIn(fatigue.zone, now)}
        now={now}
        onAmend={setAmending}
      >
        <WrittenDiarySwitch
          driverId={user.id}
          label={t("limits.diary")}
          value={fatigue.writtenDiary}
        />
      </WorkRestHistory>
      {amending && (
        <AmendmentSheet
          driverId={user.id}
          zone={fatigue.zone}
          start={amending}
          onSave={amend}
          onClose={() => setAmending(null)}
        />
      )}
    </Screen>
  );
}
