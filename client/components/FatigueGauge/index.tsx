import type { ReactNode } from "react";
import GaugeCard from "@/components/GaugeCard";
import RestDeclaration from "@/components/RestDeclaration";
import Stack from "@/components/Stack";
import WarningStatus from "@/components/WarningStatus";
import { useOwnLog } from "@/hooks/use-own-log";

/** The signed-in driver's gauge, with whatever stops it from being trusted. */
export default function FatigueGauge({ detailed }: { detailed?: boolean }): ReactNode {
  const { record, now } = useOwnLog();
  return (
    <Stack>
      <GaugeCard record={record} now={now} detailed={detailed} />
      <WarningStatus problemsOnly />
      <RestDeclaration historyOnly />
    </Stack>
  );
}
