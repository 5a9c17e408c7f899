import type { OwnShift } from "@tjd/core/contracts/shifts";
import type { ReactElement } from "react";
import Pill from "@/components/Pill";
import { useText } from "@/locales/en/shifts";

const TONES = {
  open: "brand",
  blocked: "danger",
  closed: "neutral",
  abandoned: "warning",
} as const;

interface ShiftStatusPillProps {
  shift: Pick<OwnShift, "status" | "ending">;
}

export default function ShiftStatusPill({ shift }: ShiftStatusPillProps): ReactElement {
  const t = useText();
  const status = shift.ending === "abandoned" ? "abandoned" : shift.status;
  return <Pill tone={TONES[status]} label={t(`status.${status}`)} />;
}
