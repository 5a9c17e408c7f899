import type { ReactNode } from "react";
import Pill from "@/components/Pill";
import { describeTimeLeft, type TimeLeft } from "@/utils/fatigue-standing";

export default function TimeLeftPill({ standing }: { standing: TimeLeft }): ReactNode {
  return <Pill {...describeTimeLeft(standing)} />;
}
