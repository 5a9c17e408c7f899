import type { ReactNode } from "react";
import ExpiryPill from "@/components/Compliance/ExpiryPill";
import { AttemptPill } from "@/components/Inductions/AttemptsTable";
import InductionPill from "@/components/Inductions/InductionPill";
import Pill from "@/components/Pill";
import type { RegisterRow } from "@/hooks/compliance/use-register";
import { useText } from "@/locales/en/compliance-office";

export default function RegisterPill({ row: { item, record } }: { row: RegisterRow }): ReactNode {
  const t = useText();
  if (record?.progress) return <InductionPill progress={record.progress} />;
  if (record) return <AttemptPill record={record} />;
  const { status, state } = item;
  if (status === "current") return <ExpiryPill state={state} />;
  return <Pill label={t(`status.${status}`)} tone={status === "pending" ? "warning" : "neutral"} />;
}
