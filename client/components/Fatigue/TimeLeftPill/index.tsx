import type { ReactNode } from "react";
import Pill from "@/components/Pill";
import { describeTimeLeft, type TimeLeft } from "./describe";

export default function TimeLeftPill({ fatigueStatus }: { fatigueStatus: TimeLeft }): ReactNode {
  return <Pill {...describeTimeLeft(fatigueStatus)} />;
}
