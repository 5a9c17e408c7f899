import type { OwnShift } from "@tjd/core/contracts/shifts";
import { ASK_IF_ENDED_AFTER, currentShift } from "@tjd/core/shifts/states";
import { formatDuration } from "@tjd/core/time/format";
import { MINUTE } from "@tjd/core/time/units";
import type { ReactElement } from "react";
import Notice from "@/components/Notice";
import { useNow } from "@/hooks/time/use-now";
import { useTimeText } from "@/hooks/time/use-time-text";
import { useText } from "@/locales/en/shifts";
import { useWorkset } from "@/stores/workset";

interface ShiftWarningsProps {
  shift: OwnShift;
  onEnterEnd: (shift: OwnShift) => void;
}

export default function ShiftWarnings({ shift, onEnterEnd }: ShiftWarningsProps): ReactElement {
  const t = useText();
  const { dateTime } = useTimeText();
  const openFor = useNow(MINUTE) - Date.parse(shift.startAt);
  const other = useWorkset(({ shifts }) =>
    currentShift(shifts.filter(({ id }) => id !== shift.id)),
  );

  return (
    <>
      {shift.flags.includes("licence_expired") && (
        <Notice
          tone="danger"
          title={t("home.unlicensedTitle")}
          message={t("home.unlicensedMessage")}
        />
      )}
      {openFor >= ASK_IF_ENDED_AFTER && (
        <Notice
          tone="warning"
          title={t("home.staleTitle")}
          message={t("home.staleMessage", {
            duration: formatDuration(Math.floor(openFor / MINUTE)),
          })}
          action={{ label: t("home.staleAction"), onPress: () => onEnterEnd(shift) }}
        />
      )}
      {other && (
        <Notice
          tone="warning"
          title={t("home.conflictTitle")}
          message={t("home.conflictMessage", { when: dateTime(other.startAt) })}
          action={{ label: t("home.endOther"), onPress: () => onEnterEnd(other) }}
        />
      )}
    </>
  );
}
