import type { OwnShift } from "@tjd/core/contracts/shifts";
import { useImperativeHandle, useState, type ReactNode, type Ref } from "react";
import EndShiftSheet from "@/components/Shifts/EndShiftSheet";

export type OpenEnding = (ending: { shift: OwnShift; endedEarlier?: boolean }) => void;

/** Holds the end-of-shift sheet, so that opening and closing it does not draw Home again. */
export default function Ending({ ref }: { ref: Ref<OpenEnding> }): ReactNode {
  const [ending, setEnding] = useState<Parameters<OpenEnding>[0] | null>(null);
  useImperativeHandle(ref, () => setEnding, []);
  return ending && <EndShiftSheet {...ending} onClose={() => setEnding(null)} />;
}
