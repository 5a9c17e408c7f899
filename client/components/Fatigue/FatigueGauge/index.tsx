import { isWorkingAt } from "@tjd/core/fatigue/warnings";
import type { ReactNode } from "react";
import BreakButton from "@/components/Fatigue/BreakButton";
import GaugeCard from "@/components/Fatigue/GaugeCard";
import RestDeclaration from "@/components/Fatigue/RestDeclaration";
import WarningStatus, { BrowserWarning } from "@/components/Fatigue/WarningStatus";
import Stack from "@/components/Stack";
import { useOwnLog } from "@/hooks/fatigue/use-own-log";
import { useCurrentShift } from "@/hooks/shifts/use-current-shift";
import { useIsTimeGuessed } from "@/hooks/time/use-is-time-guessed";

/** The signed-in driver's gauge, with whatever stops it from being trusted. */
export default function FatigueGauge({ detailed }: { detailed?: boolean }): ReactNode {
  const { record, now } = useOwnLog();
  const isTimeGuessed = useIsTimeGuessed();
  // Home offers to start a shift when there is none, so work with no shift needs its own stop.
  const isOtherWork = useCurrentShift() === null && isWorkingAt(record, now);
  return (
    <Stack>
      <GaugeCard record={record} now={now} detailed={detailed} silent={isTimeGuessed} />
      {isOtherWork && !detailed && <BreakButton />}
      <WarningStatus problemsOnly />
      {detailed && <BrowserWarning />}
      {detailed && <RestDeclaration historyOnly />}
    </Stack>
  );
}
