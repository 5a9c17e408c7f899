import type { CheckState } from "@tjd/core/loads/states";
import type { ReactNode } from "react";
import Pill from "@/components/Pill";
import { useText } from "@/locales/en/loads-office";
import { STATE_LOOKS } from "./looks";

export default function LoadStatePill({ state }: { state: CheckState }): ReactNode {
  const t = useText();
  return <Pill label={t(`state.${state}`)} {...STATE_LOOKS[state]} />;
}
