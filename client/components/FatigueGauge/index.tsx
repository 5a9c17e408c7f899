import { isWorkingAt } from "@tjd/core/fatigue/warnings";
import type { ReactNode } from "react";
import BreakButton from "@/components/BreakButton";
import GaugeCard from "@/components/GaugeCard";
import RestDeclaration from "@/components/RestDeclaration";
import Stack from "@/components/Stack";
import WarningStatus, { BrowserWarning } from "@/components/WarningStatus";
import { useCurrentShift } from "@/hooks/use-current-shift";
import { useOwnLog } from "@/hooks/use-own-log";

/** The signed-in driver's gauge, with whatever stops it from being trusted. */
export default function FatigueGauge({ detailed }: { detailed?: boolean }): ReactNode {
  const { record, now } = useOwnLog();
  // Home offers to start a shift when there is none, so work with no shift needs its own stop.
  const isOtherWork = useCurrentShift() === null && isWorkingAt(record, now);
  return (
    <Stack>
      <GaugeCard record={record} now={now} detailed={detailed} />
      {isOtherWork && !detailed && <BreakButton />}
      <WarningStatus problemsOnly />
      {detailed && <BrowserWarning />}
      {detailed && <RestDeclaration historyOnly />}
    </Stack>
  );
}
