import { dutyStateAt } from "@tjd/core/fatigue/gauge";
import { currentShift } from "@tjd/core/shifts/states";
import type { ReactNode } from "react";
import Button from "@/components/Button";
import { useOwnLog } from "@/hooks/fatigue/use-own-log";
import { useText } from "@/locales/en/fatigue";
import { startRest, startWork } from "@/stores/work-rest";
import { useWorkset } from "@/stores/workset";

interface BreakButtonProps {
  /** Off duty, offers to record work that has no shift, such as yard work. */
  offersOtherWork?: boolean;
}

export default function BreakButton({ offersOtherWork }: BreakButtonProps): ReactNode {
  const t = useText();
  const { record, now } = useOwnLog();
  const onShift = useWorkset((workset) => currentShift(workset.shifts) !== null);
  const state = dutyStateAt(record, now);

  if (state === "working") {
    const label = t(onShift ? "actions.startBreak" : "actions.stopWork");
    const variant = onShift ? "primary" : "secondary";
    return (
      <Button
        size="large"
        icon="free-breakfast"
        label={label}
        variant={variant}
        onPress={startRest}
      />
    );
  }
  if (state === "off" && !offersOtherWork) return null;
  const label = t(state === "break" ? "actions.endBreak" : "actions.otherWork");
  const variant = state === "break" ? "primary" : "secondary";
  return (
    <Button
      size="large"
      icon="play-arrow"
      label={label}
      variant={variant}
      onPress={() => startWork(label)}
    />
  );
}
